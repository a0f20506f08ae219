import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.content.editing import insert_badge, run_sql
from tests.helpers import get_error, run_concurrently


@pytest.fixture(autouse=True)
def badges(session):
    insert_badge(session, id="first-ride")
    insert_badge(session, id="ten-rides", threshold=10)


def create_user_badge(badge_id="first-ride", day=5):
    return {"badge_id": badge_id, "earned_at": f"2026-03-{day:02}T08:00:00.000Z"}


def put_user_badges(client, rider, *user_badges):
    return client.put("/user-badges", json=user_badges, headers=rider.headers)


def get_user_badges(client, rider):
    return client.get("/user-badges", headers=rider.headers).json()


def test_put_adds_to_the_badges_already_earned(client, rider):
    put_user_badges(client, rider, create_user_badge("first-ride"))

    response = put_user_badges(client, rider, create_user_badge("ten-rides"))

    assert response.json() == [create_user_badge("first-ride"), create_user_badge("ten-rides")]


def test_empty_put_revokes_nothing(client, rider):
    put_user_badges(client, rider, create_user_badge())

    assert put_user_badges(client, rider).json() == [create_user_badge()]


@pytest.mark.parametrize("days", [(3, 9), (9, 3)])
def test_earliest_date_wins_in_either_order(client, rider, days):
    for day in days:
        put_user_badges(client, rider, create_user_badge(day=day))

    assert get_user_badges(client, rider) == [create_user_badge(day=3)]


def test_duplicates_in_one_request_keep_the_earliest_date(client, rider):
    response = put_user_badges(client, rider, *(create_user_badge(day=day) for day in (9, 3, 6)))

    assert response.json() == [create_user_badge(day=3)]


def test_concurrent_puts_keep_the_earliest_date(client, rider):
    run_concurrently(
        lambda day: put_user_badges(client, rider, create_user_badge(day=day)).raise_for_status(),
        [6, 5, 2, 4],
    )

    assert get_user_badges(client, rider) == [create_user_badge(day=2)]


def test_archived_badge_is_accepted(client, session, rider):
    run_sql(session, "UPDATE badges SET archived_at = now()")

    assert put_user_badges(client, rider, create_user_badge()).json() == [create_user_badge()]


def test_unknown_badge_is_skipped_and_the_others_are_stored(client, rider):
    response = put_user_badges(client, rider, create_user_badge("deleted"), create_user_badge())

    assert response.json() == [create_user_badge()]


def test_request_above_the_badge_limit_returns_422(client, rider):
    response = put_user_badges(client, rider, *[create_user_badge()] * 1001)

    assert get_error(response) == (422, "invalid_request")


def test_badges_of_another_rider_are_not_listed(client, rider, other_rider):
    put_user_badges(client, other_rider, create_user_badge())

    assert get_user_badges(client, rider) == []


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_guest_gets_401(client, method):
    assert get_error(client.request(method, "/user-badges")) == (401, "unauthorized")


def test_earned_badge_cannot_be_deleted(client, session, rider):
    put_user_badges(client, rider, create_user_badge())

    with pytest.raises(IntegrityError, match="first-ride: a rider has earned it; set archived_at"):
        run_sql(session, "DELETE FROM badges")


def test_account_deletion_removes_earned_badges(client, session, rider):
    put_user_badges(client, rider, create_user_badge()).raise_for_status()

    client.delete("/me", headers=rider.headers)

    assert session.scalar(text("SELECT count(*) FROM user_badges")) == 0
