from enum import StrEnum

from pydantic import Field

from wattleway.core.schemas import ApiModel, SafeText, UtcDatetime


class CriterionType(StrEnum):
    RIDE_COUNT = "ride_count"
    TOTAL_KM = "total_km"
    SINGLE_RIDE_KM = "single_ride_km"
    TOTAL_CO2_KG = "total_co2_kg"
    LESSON_COUNT = "lesson_count"
    TOPIC_COMPLETE = "topic_complete"


class Badge(ApiModel):
    id: str
    name: str
    description: str
    icon_url: str | None = Field(description="Null selects the artwork of the criterion type")
    published_at: UtcDatetime
    criterion_type: CriterionType
    threshold: float
    topic_id: str | None
    archived_at: UtcDatetime | None = Field(
        description="Set when the badge or its topic is retired: only its earners see it"
    )


class UserBadge(ApiModel):
    badge_id: SafeText
    earned_at: UtcDatetime
