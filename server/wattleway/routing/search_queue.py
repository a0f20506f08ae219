"""Bounds the CPU that route searches take from one worker."""

from dataclasses import dataclass

from anyio import CapacityLimiter, to_thread

from wattleway.core.errors import ServiceUnavailableError
from wattleway.core.geo import Coordinate
from wattleway.routing.geometry import measure_distances
from wattleway.routing.protocols import RoutingService
from wattleway.routing.schemas import RouteOption

MAX_SHORT_TRIP_M = 60_000


@dataclass
class SearchPool:
    limiter: CapacityLimiter
    max_pending_count: int
    pending_count: int = 0


class SearchQueue:
    """Runs searches on threads that no other endpoint needs, with long trips in their own pool.

    A queued search holds no thread. A full pool refuses at once, well before the app's timeout.
    """

    def __init__(self, routing_service: RoutingService) -> None:
        self._routing_service = routing_service
        self._short_trip_pool = SearchPool(CapacityLimiter(2), max_pending_count=100)
        self._long_trip_pool = SearchPool(CapacityLimiter(1), max_pending_count=10)

    async def find_route_options(
        self, start: Coordinate, destination: Coordinate
    ) -> list[RouteOption]:
        distance_m = measure_distances((start.lon, start.lat), (destination.lon, destination.lat))
        pool = self._short_trip_pool if distance_m <= MAX_SHORT_TRIP_M else self._long_trip_pool
        if pool.pending_count >= pool.max_pending_count:
            raise ServiceUnavailableError("Too many route searches are pending; retry later")
        pool.pending_count += 1
        try:
            return await to_thread.run_sync(
                self._routing_service.find_route_options, start, destination, limiter=pool.limiter
            )
        finally:
            pool.pending_count -= 1
