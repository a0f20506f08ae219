from pathlib import PurePosixPath

from fastapi import APIRouter, Response

from wattleway.core.dependencies import SessionDep
from wattleway.core.errors import describe_errors
from wattleway.core.schemas import SafeText
from wattleway.images import service

MEDIA_TYPE_BY_SUFFIX = {
    ".svg": "image/svg+xml",
    ".png": "image/png",
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
}
# A browser that opens an SVG directly would otherwise run its scripts on the API's origin.
SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/images", tags=["images"])


@router.get(
    "/{name}",
    response_class=Response,
    responses=describe_errors(404)
    | {200: {"content": {media_type: {} for media_type in MEDIA_TYPE_BY_SUFFIX.values()}}},
)
def get_image(name: SafeText, session: SessionDep, v: str | None = None) -> Response:
    """Returns the current image. The response is cacheable only when `v` is its version."""
    image = service.get_image(session, name=name)
    cache_control = "public, max-age=31536000, immutable" if v == image.version else "no-cache"
    return Response(
        image.data,
        media_type=MEDIA_TYPE_BY_SUFFIX[PurePosixPath(name).suffix],
        headers=SECURITY_HEADERS | {"Cache-Control": cache_control},
    )
