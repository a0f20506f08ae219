"""The routing service that `create_app` takes."""

from typing import Protocol

from wattleway.core.geo import Coordinate
from wattleway.routing.schemas import RouteOption


class RoutingService(Protocol):
    def find_route_options(self, start: Coordinate, destination: Coordinate) -> list[RouteOption]:
        """Return up to three options, in the order easy, balanced, direct. Thread-safe."""
        ...
