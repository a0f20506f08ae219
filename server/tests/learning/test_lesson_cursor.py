import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from tests.content.editing import (
    CARD,
    IMAGE_URL,
    OTHER_SVG,
    QUESTION,
    get_ids,
    insert_image,
    insert_lesson,
    insert_topic,
    run_sql,
)
from tests.helpers import get_error

ALL_LESSON_IDS = ["plain", "card-image", "question-image"]


@pytest.fixture(autouse=True)
def lessons(session):
    image = {"image_url": IMAGE_URL}
    insert_image(session)
    insert_topic(session)
    insert_lesson(session, id="plain", order=1)
    insert_lesson(session, id="card-image", order=2, cards=[CARD | image])
    insert_lesson(session, id="question-image", order=3, questions=[QUESTION, QUESTION | image])


@pytest.fixture
def cursor(client):
    return pull_lessons(client)["cursor"]


def pull_lessons(client, since=0):
    return client.get("/lessons", params={"since": since}).json()


def test_pull_without_changes_returns_only_the_ids(client, cursor):
    changes = pull_lessons(client, cursor)

    assert changes == {"lessons": [], "all_lesson_ids": ALL_LESSON_IDS, "cursor": cursor}


def test_pull_returns_only_the_edited_lesson(client, session, cursor):
    run_sql(session, "UPDATE lessons SET title = 'Horns' WHERE id = 'plain'")

    assert get_ids(pull_lessons(client, cursor)["lessons"]) == ["plain"]


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM lessons",
        "UPDATE lessons SET archived_at = now()",
        "UPDATE topics SET archived_at = now()",
    ],
)
def test_removed_lessons_leave_the_id_list(client, session, cursor, statement):
    run_sql(session, statement)

    changes = pull_lessons(client, cursor)

    assert (changes["lessons"], changes["all_lesson_ids"]) == ([], [])


@pytest.mark.parametrize("table_name", ["lessons", "topics"])
def test_unarchived_lessons_are_sent_again(client, session, table_name):
    run_sql(session, f"UPDATE {table_name} SET archived_at = now()")
    cursor = pull_lessons(client)["cursor"]

    run_sql(session, f"UPDATE {table_name} SET archived_at = NULL")

    assert get_ids(pull_lessons(client, cursor)["lessons"]) == ALL_LESSON_IDS


def test_changed_image_resends_the_lessons_that_use_it(client, session, cursor):
    run_sql(session, "UPDATE images SET data = :data", data=OTHER_SVG)

    assert get_ids(pull_lessons(client, cursor)["lessons"]) == ["card-image", "question-image"]


def test_changed_image_gets_a_new_url(client, session):
    [old_card] = pull_lessons(client)["lessons"][1]["cards"]

    run_sql(session, "UPDATE images SET data = :data", data=OTHER_SVG)

    [new_card] = pull_lessons(client)["lessons"][1]["cards"]
    assert new_card["image_url"] != old_card["image_url"]
    assert client.get(new_card["image_url"]).content == OTHER_SVG


def test_edit_that_commits_after_a_pull_is_in_the_next_pull(client, session):
    session.execute(text("UPDATE lessons SET title = 'Horns' WHERE id = 'plain'"))
    cursor = pull_lessons(client)["cursor"]

    session.commit()

    assert get_ids(pull_lessons(client, cursor)["lessons"]) == ["plain"]


def test_later_edit_cannot_advance_the_cursor_past_an_uncommitted_edit(engine, session):
    session.execute(text("UPDATE lessons SET title = 'Slow' WHERE id = 'plain'"))

    with engine.connect() as connection:
        connection.execute(text("SET LOCAL lock_timeout = '50ms'"))
        with pytest.raises(OperationalError, match="lock timeout"):
            connection.execute(text("UPDATE lessons SET title = 'Fast' WHERE id = 'card-image'"))


def test_cursor_ahead_of_a_restored_database_returns_every_lesson(client, cursor):
    assert get_ids(pull_lessons(client, cursor + 1)["lessons"]) == ALL_LESSON_IDS


@pytest.mark.parametrize("since", ["-1", "yesterday", str(2**63)])
def test_invalid_cursor_returns_422(client, since):
    assert get_error(client.get("/lessons", params={"since": since})) == (422, "invalid_request")
