from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.helpers import advance_clock, wait_until
from wattleway.auth.models import EmailCode, RefreshToken
from wattleway.auth.purge import purge_expired_rows
from wattleway.core.rate_limits import RateLimitCounter

EXPIRING_MODELS = [EmailCode, RateLimitCounter, RefreshToken]


@pytest.fixture(autouse=True)
def pending_code(client, rider):
    client.post("/auth/email/request", json={"email": rider.email})


def list_models_with_rows(session):
    return [
        model
        for model in EXPIRING_MODELS
        if session.scalar(select(func.count()).select_from(model))
    ]


@pytest.mark.parametrize(
    ("age", "expected_models"),
    [
        (timedelta(minutes=5), EXPIRING_MODELS),
        (timedelta(minutes=10), [RateLimitCounter, RefreshToken]),
        (timedelta(hours=1), [RefreshToken]),
        (timedelta(days=90), []),
    ],
)
def test_purge_deletes_only_expired_rows(engine, session, age, expected_models):
    with advance_clock(age):
        purge_expired_rows(engine)

    assert list_models_with_rows(session) == expected_models


def test_running_app_schedules_the_purge(create_client, session):
    with advance_clock(timedelta(days=90)):
        create_client()
        wait_until(lambda: RateLimitCounter not in list_models_with_rows(session))

    assert list_models_with_rows(session) == []
