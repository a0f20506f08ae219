from enum import StrEnum
from typing import Annotated

from pydantic import Field

from wattleway.core.schemas import ApiModel


class UsageEvent(StrEnum):
    APP_OPENED = "app_opened"
    ROUTE_SEARCHED = "route_searched"
    RIDE_STARTED = "ride_started"
    RIDE_SAVED = "ride_saved"
    LESSON_COMPLETED = "lesson_completed"
    BADGE_EARNED = "badge_earned"
    GPX_EXPORTED = "gpx_exported"


class UsageReport(ApiModel):
    counts: dict[UsageEvent, Annotated[int, Field(ge=0, le=10_000)]]
