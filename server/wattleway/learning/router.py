from fastapi import APIRouter

from wattleway.auth.dependencies import CurrentUserId
from wattleway.core.dependencies import SessionDep
from wattleway.core.errors import describe_errors
from wattleway.core.schemas import Cursor, SafeText
from wattleway.learning import service
from wattleway.learning.schemas import LessonChanges, LessonProgress, LessonProgressUpsert, Topic

course_router = APIRouter(tags=["learning"])
progress_router = APIRouter(prefix="/progress", tags=["learning"])


@course_router.get("/topics")
def list_topics(session: SessionDep) -> list[Topic]:
    """Returns the topics that are not archived, in order."""
    return service.list_topics(session)


@course_router.get("/lessons")
def list_lessons(session: SessionDep, since: Cursor = 0) -> LessonChanges:
    """Returns the lessons whose text, topic or images changed after the cursor `since`."""
    return service.list_lessons(session, since=since)


@progress_router.get("")
def list_progress(session: SessionDep, user_id: CurrentUserId) -> list[LessonProgress]:
    """Returns the rider's completed lessons, archived ones included."""
    return service.list_progress(session, user_id=user_id)


@progress_router.put("/{lesson_id}", responses=describe_errors(404))
def merge_progress(
    lesson_id: SafeText, body: LessonProgressUpsert, session: SessionDep, user_id: CurrentUserId
) -> LessonProgress:
    """Records a passed quiz, keeping the earliest date and the highest score."""
    return service.merge_progress(session, user_id=user_id, lesson_id=lesson_id, progress=body)
