"""Ride bodies.

Validation covers structure and storage limits only. A refused ride can never leave the phone, so
implausible metrics and timestamps from a wrong clock are accepted.
"""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from wattleway.core.schemas import (
    ApiModel,
    ErrorResponse,
    LineString,
    NonNegativeInt32,
    SafeText,
    UtcDatetime,
)

Offsets = Annotated[list[float], Field(fail_fast=True)]
Indices = Annotated[list[NonNegativeInt32], Field(fail_fast=True)]


class RideBase(ApiModel):
    title: Annotated[SafeText, Field(max_length=60)]
    started_at: UtcDatetime
    ended_at: UtcDatetime
    moving_seconds: NonNegativeInt32
    distance_m: NonNegativeInt32
    avg_speed_kmh: Annotated[float, Field(ge=0)]
    kcal: NonNegativeInt32
    co2_saved_g: NonNegativeInt32
    track: LineString
    updated_at: UtcDatetime


class RideUpsert(RideBase):
    """A whole ride. Its id comes from the path and its owner from the access token."""

    status: Literal["saved"] = "saved"
    route_option_id: Annotated[SafeText, Field(max_length=200)] | None = None
    elapsed_seconds: NonNegativeInt32 | None = None
    is_weight_assumed: bool | None = None
    segment_start_indices: Indices | None = Field(
        default=None, description="The index of each coordinate that starts a segment."
    )
    time_offsets_s: Offsets | None = Field(
        default=None, description="Seconds since `started_at` at each coordinate."
    )
    distance_offsets_m: Offsets | None = Field(
        default=None, description="Cumulative counted distance at each coordinate."
    )
    moving_offsets_s: Offsets | None = Field(
        default=None, description="Cumulative moving time at each coordinate."
    )

    @model_validator(mode="after")
    def validate_arrays_against_track(self) -> Self:
        point_count = len(self.track.coordinates)
        for field_name in ("time_offsets_s", "distance_offsets_m", "moving_offsets_s"):
            offsets = getattr(self, field_name)
            if offsets is not None and len(offsets) != point_count:
                raise ValueError(
                    f"{field_name} has {len(offsets)} values for {point_count} coordinates"
                )
        if any(index >= point_count for index in self.segment_start_indices or []):
            raise ValueError(f"segment_start_indices must be less than {point_count}")
        return self


class Ride(RideBase):
    """A stored ride. A field that the upload omitted is null."""

    id: UUID
    user_id: UUID
    status: Literal["saved"]
    route_option_id: str | None
    elapsed_seconds: int | None
    is_weight_assumed: bool | None
    segment_start_indices: list[int] | None
    time_offsets_s: list[float] | None
    distance_offsets_m: list[float] | None
    moving_offsets_s: list[float] | None


class RidePage(ApiModel):
    rides: list[Ride]
    deleted_ids: list[UUID]
    cursor: int = Field(description="The `since` value of the next request.")
    has_more: bool


class RideConflict(ErrorResponse):
    current: Ride
