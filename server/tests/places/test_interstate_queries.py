import pytest

from tests.places.helpers import find_names
from wattleway.core.errors import OutsideNswError


@pytest.mark.parametrize(
    "query",
    [
        "Melbourne",
        "melbourne, australia",
        "Federation Square Melbourne",
        "Melbourne Airport",
        "King Street Melbourne",
        "Flinders Street Station, Melbourne",
        "Melborne",
        "Federation Square Melborne",
        "Canbera",
        "goldcoast",
        "Canberra",
        "Perth",
        "Gold Coast",
        "Surfers Paradise",
        "Richmond VIC 3121",
        "Richmond, Melbourne",
    ],
)
def test_interstate_query_is_refused(indexed_session, query):
    with pytest.raises(OutsideNswError):
        find_names(indexed_session, query)


@pytest.mark.parametrize(
    "query",
    [
        "Melbourne Street",
        "Melborne Street",
        "melbourn",
        "melbourne s",
        "5 Melbourne St",
        "Melbourne St, Sydney",
    ],
)
def test_nsw_street_named_after_an_interstate_city_is_found(indexed_session, query):
    assert "Melbourne Street" in find_names(indexed_session, query)


@pytest.mark.parametrize("name", ["Richmond", "Burwood", "Gladstone"])
def test_nsw_locality_with_an_interstate_namesake_is_found(indexed_session, name):
    assert find_names(indexed_session, name)[0] == name


def test_interstate_city_that_starts_a_nsw_locality_is_completed(indexed_session):
    assert find_names(indexed_session, "Warwick")[0] == "Warwick Farm"
