import pytest

from dev.fake_routing_service import FakeRoutingService
from tests.routing.osm_maps import Way

SYDNEY, PARRAMATTA, MELBOURNE = "-33.8732,151.2069", "-33.815,151.0011", "-37.8136,144.9631"


@pytest.fixture
def client(create_client, create_router):
    return create_client(routing_service=create_router(Way([(0, 0), (500, 0)])).service)


def request_routes(client, start, destination):
    return client.get("/routes", params={"from": start, "to": destination})


def test_guest_gets_a_route_in_longitude_latitude_order_at_6_decimal_places(client):
    response = request_routes(client, "-33.5,151.5", "-33.5,151.50123456")

    assert response.json()[0]["geometry"] == {
        "type": "LineString",
        "coordinates": [[151.5, -33.5], [151.501235, -33.5]],
    }


def test_trip_with_no_route_returns_an_empty_list(client):
    response = request_routes(client, SYDNEY, PARRAMATTA)

    assert (response.status_code, response.json()) == (200, [])


@pytest.mark.parametrize("trip", [(SYDNEY, MELBOURNE), (MELBOURNE, SYDNEY)])
def test_point_outside_nsw_returns_422(client, trip):
    response = request_routes(client, *trip)

    assert (response.status_code, response.json()["code"]) == (422, "outside_nsw")


def test_corners_of_the_bounding_box_are_accepted(client):
    assert request_routes(client, "-37.6,140.9", "-28.1,153.7").status_code == 200


@pytest.mark.parametrize("start", ["", "Sydney", "-33.87", "nan,nan", "151.2,-33.87"])
def test_malformed_point_returns_422(client, start):
    response = request_routes(client, start, PARRAMATTA)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_search_above_the_rate_limit_returns_429(create_client):
    client = create_client(
        routing_service=FakeRoutingService(), route_searches_per_client_per_minute=1
    )
    request_routes(client, SYDNEY, PARRAMATTA)

    assert request_routes(client, SYDNEY, PARRAMATTA).status_code == 429


def test_fake_service_returns_three_labels_from_longest_to_shortest(create_client):
    client = create_client(routing_service=FakeRoutingService())

    options = request_routes(client, SYDNEY, PARRAMATTA).json()

    options.sort(key=lambda option: -option["distance_m"])
    assert [option["label"] for option in options] == ["easy", "balanced", "direct"]
