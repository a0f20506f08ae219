from datetime import date
from enum import StrEnum

from pydantic import Field

from wattleway.core.schemas import ApiModel, UtcDatetime

PASS_MARK_PERCENT = 80


class Topic(ApiModel):
    id: str
    title: str
    order: int
    image_url: str | None


class CardKind(StrEnum):
    LAW = "law"
    ADVICE = "advice"


class LessonCard(ApiModel):
    text: str = Field(description="Plain text, with a blank line between paragraphs")
    heading: str | None
    kind: CardKind | None
    image_url: str | None
    image_alt: str | None


class LessonQuestion(ApiModel):
    prompt: str
    options: list[str]
    correct_index: int
    explanation: str | None
    image_url: str | None
    image_alt: str | None


class Lesson(ApiModel):
    id: str
    topic_id: str
    title: str
    order: int
    cards: list[LessonCard]
    questions: list[LessonQuestion]
    rules: str | None = Field(description="The rules and sources that the lesson relies on")
    facts_date: date | None = Field(description="When the lesson's facts were compiled")
    route_features: list[str] = Field(description="RouteFeature values that link to this lesson")
    updated_at: UtcDatetime


class LessonChanges(ApiModel):
    lessons: list[Lesson] = Field(description="The current lessons that changed after `since`")
    all_lesson_ids: list[str] = Field(description="Every current lesson; any other is removed")
    cursor: int = Field(description="The next request's `since`")


class LessonProgressUpsert(ApiModel):
    completed_at: UtcDatetime
    best_score: int = Field(ge=PASS_MARK_PERCENT, le=100, description="A passing percentage")


class LessonProgress(LessonProgressUpsert):
    lesson_id: str
