from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wattleway.stats.models import UsageCount
from wattleway.stats.schemas import UsageEvent


def add_usage_counts(session: Session, *, counts: dict[UsageEvent, int]) -> None:
    today = datetime.now(UTC).date()
    # Sorted, so that concurrent reports lock rows in the same order and cannot deadlock.
    for event, event_count in sorted(counts.items()):
        session.execute(
            insert(UsageCount)
            .values(day=today, event=event, event_count=event_count)
            .on_conflict_do_update(
                index_elements=[UsageCount.day, UsageCount.event],
                set_={"event_count": UsageCount.event_count + event_count},
            )
        )
    session.commit()
