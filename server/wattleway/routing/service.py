"""The routing service that searches a stored road network."""

from pathlib import Path

from wattleway.core.geo import Coordinate
from wattleway.routing.finder import RouteFinder
from wattleway.routing.labels import add_alternative, label_routes
from wattleway.routing.network import COORDINATE_UNITS_PER_DEGREE, NO_COMPONENT, RoadNetwork
from wattleway.routing.network_file import load_road_network
from wattleway.routing.options import create_route_option
from wattleway.routing.profiles import BALANCED_PROFILE, COST_PROFILES, DIRECT_PROFILE, EASY_PROFILE
from wattleway.routing.schemas import RouteLabel, RouteOption

ALTERNATIVE_PROFILES = (BALANCED_PROFILE, EASY_PROFILE, DIRECT_PROFILE)


class NetworkRoutingService:
    def __init__(self, network: RoadNetwork) -> None:
        self._network = network
        self._finder = RouteFinder(network)

    def find_route_options(self, start: Coordinate, destination: Coordinate) -> list[RouteOption]:
        candidates = [
            route
            for profile in COST_PROFILES
            if (route := self._finder.find_route(start, destination, profile))
        ]
        if not candidates:
            return []
        routes = label_routes(candidates)
        for profile in ALTERNATIVE_PROFILES:
            if len(routes) == len(RouteLabel):
                break
            shown_routes = list(routes.values())
            if alternative := self._finder.find_route(start, destination, profile, shown_routes):
                routes = add_alternative(routes, alternative)
        return [create_route_option(self._network, route, label) for label, route in routes.items()]


def load_routing_service(directory: Path) -> NetworkRoutingService:
    """Map the network and run one search, so that no request waits for numba to compile."""
    network = load_road_network(directory)
    service = NetworkRoutingService(network)
    edge = next(edge for edge in network.edges if edge["component"] != NO_COMPONENT)
    ends = network.vertex_coordinates[[edge["first_vertex"], edge["last_vertex"]]]
    service.find_route_options(
        *(Coordinate(lat, lon) for lon, lat in ends / COORDINATE_UNITS_PER_DEGREE)
    )
    return service
