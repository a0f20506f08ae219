"""Builds a routing service from map elements, and summarises its options."""

from tests.routing.osm_maps import to_coordinate, write_osm_file, write_tile
from wattleway.routing.builder.pipeline import build_road_network
from wattleway.routing.network_file import load_road_network, save_road_network
from wattleway.routing.service import load_routing_service


class MapRouter:
    def __init__(self, directory, elements, get_height_m=None):
        extract_path = write_osm_file(directory / "map.osm", elements)
        elevation_directory = write_tile(directory, get_height_m) if get_height_m else None
        save_road_network(build_road_network(extract_path, elevation_directory, print), directory)
        self.network = load_road_network(directory)
        self.service = load_routing_service(directory)

    def find_options(self, start, destination):
        return self.service.find_route_options(to_coordinate(start), to_coordinate(destination))

    def find_easy_option(self, start, destination):
        return self.find_options(start, destination)[0]

    def list_distances(self, start, destination):
        return [option.distance_m for option in self.find_options(start, destination)]


def get_warnings(option):
    return {warning.kind: warning for warning in option.warnings}


def list_turns(option):
    """Return the kind and street of each maneuver between the departure and the arrival."""
    return [(maneuver.kind, maneuver.street_name) for maneuver in option.maneuvers[1:-1]]
