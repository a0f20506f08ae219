"""`GET /places` with no map data: only the bundled localities are indexed."""

import pytest

from wattleway.places.seed import seed_places


@pytest.fixture(autouse=True)
def seed_index(session):
    seed_places(session)


def test_guest_finds_a_suburb(client):
    place = client.get("/places", params={"q": "Parramatta"}).json()[0]

    assert place == {
        "id": place["id"],
        "name": "Parramatta",
        "kind": "suburb",
        "suburb": "Sydney",
        "lat": -33.8178,
        "lon": 151.00348,
    }


def test_country_town_has_no_suburb(client):
    place = client.get("/places", params={"q": "broken hill"}).json()[0]

    assert (place["name"], place["kind"], place["suburb"]) == ("Broken Hill", "town", None)


def test_one_letter_gives_eight_suggestions(client):
    assert len(client.get("/places", params={"q": "b"}).json()) == 8


def test_melbourne_gets_the_nsw_only_message(client):
    response = client.get("/places", params={"q": "Melbourne"})

    assert response.status_code == 422
    assert response.json() == {
        "code": "outside_nsw",
        "message": "Routes are available within New South Wales only.",
    }


@pytest.mark.parametrize(
    ("near", "expected_name"), [("-33.895,151.18", "Newtown"), ("-32.93,151.78", "Newcastle")]
)
def test_near_ranks_the_closer_place_first(client, near, expected_name):
    response = client.get("/places", params={"q": "new", "near": near})

    assert response.json()[0]["name"] == expected_name


def test_near_outside_nsw_is_ignored(client):
    response = client.get("/places", params={"q": "new", "near": "-37.81,144.96"})

    assert response.json() == client.get("/places", params={"q": "new"}).json()


def test_malformed_near_is_refused_by_name(client):
    response = client.get("/places", params={"q": "new", "near": "here"})

    assert response.status_code == 422
    assert response.json()["message"].startswith("near must be lat,lon")


@pytest.mark.parametrize(("length", "expected_status"), [(120, 200), (121, 422)])
def test_query_is_limited_to_120_characters(client, length, expected_status):
    assert client.get("/places", params={"q": "x" * length}).status_code == expected_status


@pytest.mark.parametrize("query", ["", "   ", "%", "_", "🚲", "\x00", "':* & !(", "zzqxv"])
def test_query_with_no_matching_word_gives_an_empty_list(client, query):
    assert client.get("/places", params={"q": query}).json() == []
