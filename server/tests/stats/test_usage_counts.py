from datetime import timedelta

import pytest
from sqlalchemy import inspect, text

from tests.helpers import advance_clock, get_error, run_concurrently


@pytest.fixture
def post_counts(client):
    return lambda counts: client.post("/stats", json={"counts": counts})


def get_totals(session):
    query = text("SELECT event, sum(event_count) FROM usage_counts GROUP BY event")
    return dict(session.execute(query).all())


def test_reports_without_a_token_add_up(post_counts, session):
    post_counts({"app_opened": 2, "ride_saved": 1})
    post_counts({"app_opened": 3})

    assert get_totals(session) == {"app_opened": 5, "ride_saved": 1}


def test_each_day_has_its_own_counter(post_counts, session):
    post_counts({"app_opened": 2})
    with advance_clock(timedelta(days=1)):
        post_counts({"app_opened": 3})

    counts = session.scalars(text("SELECT event_count FROM usage_counts ORDER BY day")).all()

    assert counts == [2, 3]


def test_concurrent_reports_lose_no_count(post_counts, session):
    reports = [{"app_opened": 1, "ride_saved": 1}, {"ride_saved": 1, "app_opened": 1}] * 4

    run_concurrently(post_counts, reports)

    assert get_totals(session) == {"app_opened": 8, "ride_saved": 8}


@pytest.mark.parametrize("counts", [{"sam@example.com": 1}, {"app_opened": -1}])
def test_unknown_event_or_negative_count_is_refused(post_counts, counts):
    assert get_error(post_counts(counts)) == (422, "invalid_request")


def test_table_has_no_column_that_can_identify_a_rider(engine):
    column_names = [column["name"] for column in inspect(engine).get_columns("usage_counts")]

    assert column_names == ["day", "event", "event_count"]
