import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.content.editing import insert_lesson, insert_topic, run_sql
from tests.helpers import get_error


@pytest.fixture(autouse=True)
def lesson(session):
    insert_topic(session)
    insert_lesson(session, id="bells")


def create_progress(day=5, best_score=80):
    return {
        "lesson_id": "bells",
        "completed_at": f"2026-03-{day:02}T08:00:00.000Z",
        "best_score": best_score,
    }


def put_progress(client, rider, progress):
    return client.put(f"/progress/{progress['lesson_id']}", json=progress, headers=rider.headers)


def get_progress(client, rider):
    return client.get("/progress", headers=rider.headers).json()


def test_passed_quiz_is_listed(client, rider):
    put_progress(client, rider, create_progress())

    assert get_progress(client, rider) == [create_progress()]


@settings(max_examples=20)
@given(results=st.lists(st.tuples(st.integers(1, 28), st.integers(80, 100)), min_size=1))
def test_results_merge_to_the_earliest_date_and_highest_score(client, session, rider, results):
    run_sql(session, "DELETE FROM lesson_progress")

    responses = [put_progress(client, rider, create_progress(*result)) for result in results]

    days, scores = zip(*results, strict=True)
    assert responses[-1].json() == create_progress(min(days), max(scores))


@pytest.mark.parametrize("best_score", [79, 101])
def test_score_that_is_not_a_passing_percentage_returns_422(client, rider, best_score):
    response = put_progress(client, rider, create_progress(best_score=best_score))

    assert get_error(response) == (422, "invalid_request")


def test_result_for_an_archived_lesson_is_accepted(client, session, rider):
    run_sql(session, "UPDATE lessons SET archived_at = now()")

    put_progress(client, rider, create_progress())

    assert get_progress(client, rider) == [create_progress()]


def test_result_does_not_wait_for_an_uncommitted_edit(client, session, rider):
    # If the request waited, the timeout would end this session and the commit would raise.
    session.execute(text("SET LOCAL idle_in_transaction_session_timeout = '30s'"))
    session.execute(text("UPDATE lessons SET title = 'Horns'"))

    response = put_progress(client, rider, create_progress())
    session.commit()

    assert response.json() == create_progress()


def test_result_for_an_unknown_lesson_returns_404(client, rider):
    response = put_progress(client, rider, create_progress() | {"lesson_id": "missing"})

    assert get_error(response) == (404, "not_found")


def test_progress_of_another_rider_is_not_listed(client, rider, other_rider):
    put_progress(client, other_rider, create_progress())

    assert get_progress(client, rider) == []


@pytest.mark.parametrize(("method", "path"), [("GET", "/progress"), ("PUT", "/progress/bells")])
def test_guest_gets_401(client, method, path):
    assert get_error(client.request(method, path)) == (401, "unauthorized")


def test_completed_lesson_cannot_be_deleted(client, session, rider):
    put_progress(client, rider, create_progress())

    with pytest.raises(IntegrityError, match="bells: a rider has completed it; set archived_at"):
        run_sql(session, "DELETE FROM lessons")


def test_account_deletion_removes_progress(client, session, rider):
    put_progress(client, rider, create_progress()).raise_for_status()

    client.delete("/me", headers=rider.headers)

    assert session.scalar(text("SELECT count(*) FROM lesson_progress")) == 0
