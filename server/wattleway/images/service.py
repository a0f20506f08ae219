from sqlalchemy import select
from sqlalchemy.orm import Session

from wattleway.core.errors import NotFoundError
from wattleway.images.models import ImageRow

IMAGE_URL_PREFIX = "/images/"

VersionedUrls = dict[str | None, str]


def get_image(session: Session, *, name: str) -> ImageRow:
    image = session.get(ImageRow, name)
    if image is None:
        raise NotFoundError(f"No image has name={name}")
    return image


def load_versioned_urls(session: Session) -> VersionedUrls:
    """Map each image's stored URL to one that changes with its content.

    Phones cache images by URL. Any other URL is absent, so none on another host reaches a phone.
    """
    return {
        f"{IMAGE_URL_PREFIX}{name}": f"{IMAGE_URL_PREFIX}{name}?v={version}"
        for name, version in session.execute(select(ImageRow.name, ImageRow.version))
    }
