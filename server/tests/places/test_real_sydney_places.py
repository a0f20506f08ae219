"""Ranking among the real, competing names of central Sydney."""

import pytest

from tests.places.helpers import find_places


@pytest.fixture(scope="module")
def extract_path(dev_data_directory):
    return dev_data_directory / "map-data" / "sydney-central.osm.pbf"


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_suburb"),
    [
        ("Sydney Town Hall", "Sydney Town Hall", "Sydney"),
        ("Parramatta", "Parramatta", "Sydney"),
        ("central", "Central Station", "Haymarket"),
        ("UNSW", "University of New South Wales", "Kensington"),
        ("st leonards", "St Leonards", "Sydney"),
        ("george st", "George Street", "Sydney"),
        ("3/12 King St Newtown NSW 2042", "King Street", "Newtown"),
        ("manley", "Manly", "Sydney"),
        ("harbour bridge", "Sydney Harbour Bridge", "Milsons Point"),
        ("s", "Sydney", None),
    ],
)
def test_first_suggestion_in_sydney(indexed_session, query, expected_name, expected_suburb):
    place = find_places(indexed_session, query)[0]

    assert (place.name, place.suburb) == (expected_name, expected_suburb)
