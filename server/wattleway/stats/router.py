from fastapi import APIRouter, Depends

from wattleway.core.dependencies import SessionDep, create_client_limiter
from wattleway.core.errors import describe_errors
from wattleway.core.rate_limits import RateLimit
from wattleway.stats import service
from wattleway.stats.schemas import UsageReport

limit_stats_reports = create_client_limiter(
    lambda settings: RateLimit("stats", settings.stats_reports_per_client_per_minute)
)

router = APIRouter(
    tags=["stats"], dependencies=[Depends(limit_stats_reports)], responses=describe_errors(429)
)


@router.post("/stats", status_code=204)
def report_usage(body: UsageReport, session: SessionDep) -> None:
    """Adds anonymous event counts to today's totals."""
    service.add_usage_counts(session, counts=body.counts)
