"""`GET /routes`."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from wattleway.core.dependencies import create_client_limiter
from wattleway.core.errors import describe_errors
from wattleway.core.geo import parse_nsw_coordinate
from wattleway.core.rate_limits import RateLimit
from wattleway.routing.schemas import RouteOption
from wattleway.routing.search_queue import SearchQueue

router = APIRouter(tags=["routing"])

limit_route_searches = create_client_limiter(
    lambda settings: RateLimit("route_search", settings.route_searches_per_client_per_minute)
)


@router.get("/routes", dependencies=[Depends(limit_route_searches)], responses=describe_errors(429))
async def find_routes(
    request: Request,
    start: Annotated[str, Query(alias="from", description="lat,lon")],
    destination: Annotated[str, Query(alias="to", description="lat,lon")],
) -> list[RouteOption]:
    """Find up to three bike routes, in the order easy, balanced, direct; empty if there is none."""
    search_queue: SearchQueue = request.app.state.route_search_queue
    return await search_queue.find_route_options(
        parse_nsw_coordinate(start, parameter_name="from"),
        parse_nsw_coordinate(destination, parameter_name="to"),
    )
