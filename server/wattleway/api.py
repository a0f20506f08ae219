"""Mounts every subject's router, for guests or for signed-in riders."""

from fastapi import APIRouter, Depends, FastAPI
from starlette.types import Lifespan

from wattleway.auth.dependencies import authenticate_rider
from wattleway.auth.router import router as auth_router
from wattleway.badges.router import badges_router, user_badges_router
from wattleway.core.errors import describe_errors
from wattleway.core.health import router as health_router
from wattleway.images.router import router as images_router
from wattleway.learning.router import course_router, progress_router
from wattleway.places.router import router as places_router
from wattleway.profiles.router import router as profiles_router
from wattleway.rides.router import router as rides_router
from wattleway.routing.router import router as routing_router
from wattleway.stats.router import router as stats_router

public_router = APIRouter()
public_router.include_router(health_router)
public_router.include_router(auth_router)
public_router.include_router(places_router)
public_router.include_router(routing_router)
public_router.include_router(stats_router)
public_router.include_router(badges_router)
public_router.include_router(course_router)
public_router.include_router(images_router)

signed_in_router = APIRouter(
    dependencies=[Depends(authenticate_rider)], responses=describe_errors(401, 429)
)
signed_in_router.include_router(profiles_router)
signed_in_router.include_router(rides_router)
signed_in_router.include_router(user_badges_router)
signed_in_router.include_router(progress_router)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the application with its routes and no services, which is enough for OpenAPI."""
    api = FastAPI(
        title="Wattleway API",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # Both documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        responses=describe_errors(422, 503),
    )
    api.include_router(public_router)
    api.include_router(signed_in_router)
    return api
