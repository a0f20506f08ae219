"""Schema types that several subjects share."""

import re
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

MAX_INT32 = 2**31 - 1
MAX_JSON_INTEGER = 2**53 - 1
MIN_DATETIME = datetime(1900, 1, 1, tzinfo=UTC)
MAX_DATETIME = datetime(9000, 1, 1, tzinfo=UTC)
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def validate_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("text must not contain NUL or an unpaired surrogate")
    return text


def normalize_datetime(value: datetime) -> datetime:
    if not MIN_DATETIME <= value <= MAX_DATETIME:
        raise ValueError(f"time must be from {MIN_DATETIME} to {MAX_DATETIME}")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_datetime(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


# Text that PostgreSQL can store.
SafeText = Annotated[str, AfterValidator(validate_text)]

# An instant with the precision and format of JavaScript's `Date.toISOString()`, so that a value
# from the app returns unchanged.
UtcDatetime = Annotated[
    AwareDatetime,
    AfterValidator(normalize_datetime),
    PlainSerializer(format_datetime, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

NonNegativeInt32 = Annotated[int, Field(ge=0, le=MAX_INT32)]

# The `since` query parameter. An empty value means 0, the beginning.
Cursor = Annotated[int, Field(ge=0, le=MAX_JSON_INTEGER), BeforeValidator(lambda value: value or 0)]

Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]


class ApiModel(BaseModel):
    """Base of request and response bodies. Unknown fields are ignored, for newer clients."""

    model_config = ConfigDict(from_attributes=True, allow_inf_nan=False)


class ErrorResponse(ApiModel):
    code: str
    message: str


class Ability(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    CONFIDENT = "confident"


class LineString(ApiModel):
    """A GeoJSON LineString of `[longitude, latitude]` positions."""

    type: Literal["LineString"]
    coordinates: Annotated[list[tuple[Longitude, Latitude]], Field(min_length=2, fail_fast=True)]
