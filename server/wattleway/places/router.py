from typing import Annotated

from fastapi import APIRouter, Depends, Query

from wattleway.core.dependencies import SessionDep, create_client_limiter
from wattleway.core.errors import describe_errors
from wattleway.core.geo import parse_coordinate
from wattleway.core.rate_limits import RateLimit
from wattleway.places import service
from wattleway.places.schemas import PlaceSuggestion

MAX_QUERY_LENGTH = 120

limit_place_searches = create_client_limiter(
    lambda settings: RateLimit("place_search", settings.place_searches_per_client_per_minute)
)

router = APIRouter(
    tags=["places"], dependencies=[Depends(limit_place_searches)], responses=describe_errors(429)
)


@router.get("/places")
def search_places(
    session: SessionDep,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH, description="The text typed so far.")],
    near: Annotated[
        str | None, Query(description="`lat,lon` to rank by. Ignored outside NSW.")
    ] = None,
) -> list[PlaceSuggestion]:
    """Suggests up to 8 places in NSW, best first. An interstate city gives 422 `outside_nsw`."""
    coordinate = parse_coordinate(near, parameter_name="near") if near else None
    return service.search_places(session, query=q, near=coordinate)
