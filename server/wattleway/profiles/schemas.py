from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wattleway.core.schemas import Ability, ApiModel, ErrorResponse, NonNegativeInt32, UtcDatetime


class Units(StrEnum):
    KILOMETERS = "km"
    MILES = "mi"


class ProfileUpdate(ApiModel):
    """An omitted field keeps its stored value; null clears it."""

    weight_kg: Annotated[float, Field(ge=30, le=250)] | None = None
    ability: Ability | None = None
    units: Units = Units.KILOMETERS
    weekly_goal_m: NonNegativeInt32 | None = None
    updated_at: UtcDatetime | None = Field(
        default=None, description="The time of the edit. Without it, the edit counts as the latest."
    )


class Profile(ApiModel):
    user_id: UUID
    email: str | None
    weight_kg: float | None
    ability: Ability | None = Field(description="Null until the rider has chosen one.")
    units: Units
    weekly_goal_m: int | None
    created_at: UtcDatetime
    updated_at: UtcDatetime = Field(description="The Unix epoch until the first edit.")


class ProfileConflict(ErrorResponse):
    current: Profile
