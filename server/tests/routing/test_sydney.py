"""Well-known trips on the central Sydney extract."""

import pytest

from wattleway.core.geo import Coordinate
from wattleway.routing.builder.pipeline import build_road_network
from wattleway.routing.network_file import save_road_network
from wattleway.routing.service import load_routing_service

TOWN_HALL = Coordinate(-33.8732, 151.2069)
NORTH_SYDNEY = Coordinate(-33.8390, 151.2072)
ROZELLE = Coordinate(-33.8617, 151.1705)
PARRAMATTA = Coordinate(-33.8150, 151.0011)
COCKATOO_ISLAND = Coordinate(-33.8475, 151.1720)


@pytest.fixture(scope="module")
def service(dev_data_directory, tmp_path_factory):
    map_directory, directory = dev_data_directory / "map-data", tmp_path_factory.mktemp("sydney")
    network = build_road_network(
        map_directory / "sydney-central.osm.pbf", map_directory / "elevation", print
    )
    save_road_network(network, directory)
    return load_routing_service(directory)


@pytest.mark.parametrize(
    ("destination", "path_name"),
    [
        (NORTH_SYDNEY, "Harbour Bridge Cycleway"),
        (ROZELLE, "ANZAC Bridge Shared Pedestrian and Bicycle Path"),
    ],
)
def test_easy_route_takes_the_bridge_cycleway(service, destination, path_name):
    easy, *_ = service.find_route_options(TOWN_HALL, destination)

    assert path_name in [maneuver.street_name for maneuver in easy.maneuvers]


def test_parramatta_has_three_routes(service):
    assert len(service.find_route_options(TOWN_HALL, PARRAMATTA)) == 3


def test_easy_route_to_parramatta_is_under_3_percent_busy_road(service):
    easy, *_ = service.find_route_options(TOWN_HALL, PARRAMATTA)

    busy_m = sum(
        segment.distance_m for segment in easy.road_segments if segment.road_type == "busy"
    )
    assert busy_m < 0.03 * easy.distance_m


def test_cockatoo_island_has_no_route_to_the_city(service):
    assert service.find_route_options(COCKATOO_ISLAND, TOWN_HALL) == []
