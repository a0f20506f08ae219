"""The routing service that searches a stored road network."""

from pathlib import Path

from wattleway.core.geo import Coordinate
from wattleway.routing.finder import RouteFinder
from wattleway.routing.labels import label_routes
from wattleway.routing.network import (
    COORDINATE_UNITS_PER_DEGREE,
    NO_COMPONENT,
    RoadNetwork,
)
from wattleway.routing.network_file import load_road_network
from wattleway.routing.options import create_route_option
from wattleway.routing.profiles import BALANCED_PROFILE, COST_PROFILES
from wattleway.routing.schemas import RouteLabel, RouteOption
from wattleway.routing.snapping import snap_to_network


class NetworkRoutingService:
    def __init__(self, network: RoadNetwork) -> None:
        self._network = network
        self._finder = RouteFinder(network)

    def find_route_options(self, start: Coordinate, destination: Coordinate) -> list[RouteOption]:
        source = snap_to_network(self._network, start)
        target = snap_to_network(self._network, destination)
        if source is None or target is None:
            return []
        candidates = [
            route
            for profile in COST_PROFILES
            if (route := self._finder.find_route(source, target, profile))
        ]
        if not candidates:
            return []
        routes = label_routes(candidates)
        if len(routes) < len(RouteLabel):
            shown_routes = list(routes.values())
            alternative = self._finder.find_route(source, target, BALANCED_PROFILE, shown_routes)
            routes = label_routes([*candidates, alternative]) if alternative else routes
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
