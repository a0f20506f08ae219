"""What the index makes of the features of an extract."""

import pytest

from tests.places.helpers import find_names, find_places


@pytest.mark.parametrize(
    ("name", "expected_kind"),
    [
        ("Central Station", "station"),
        ("Circular Quay Wharf", "wharf"),
        ("Victoria Park", "park"),
        ("Anzac Bridge", "landmark"),
        ("Spokes", "bike_shop"),
        ("Newtown", "suburb"),
        ("Parramatta", "suburb"),
        ("Gladstone", "town"),
    ],
)
def test_place_has_one_row_with_its_kind(indexed_session, name, expected_kind):
    kinds = [place.kind for place in find_places(indexed_session, name) if place.name == name]

    assert kinds == [expected_kind]


def test_street_has_one_row_for_each_suburb(indexed_session):
    places = find_places(indexed_session, "King Street")

    assert [place.suburb for place in places] == ["Sydney", "Newtown", "Newcastle"]


def test_branches_of_a_chain_stay_separate(indexed_session):
    assert find_names(indexed_session, "7-Eleven") == ["7-Eleven", "7-Eleven"]


def test_boundary_decides_the_suburb(indexed_session):
    assert find_places(indexed_session, "Café Lumière")[0].suburb == "Newtown"


def test_mapped_position_replaces_the_bundled_one(indexed_session):
    place = find_places(indexed_session, "Parramatta")[0]

    assert (place.lat, place.lon) == (-33.814, 151.0027)


def test_address_on_an_unmapped_street_is_found(indexed_session):
    assert find_names(indexed_session, "7 unmapped cl") == ["7 Unmapped Close"]


@pytest.mark.parametrize("name", ["Western Distributor", "Victoria Park 2 km"])
def test_motorways_and_signs_are_not_destinations(indexed_session, name):
    assert name not in find_names(indexed_session, name)
