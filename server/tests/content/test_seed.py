import pytest
from sqlalchemy.orm import Session

from tests.content.editing import IMAGE_URL, OTHER_SVG, SVG, get_ids, insert_badge, run_sql
from tests.helpers import run_concurrently
from wattleway.content.seed import seed_content

TOPIC_TOML = """
id = "basics"
title = "Basics"
order = 1
"""
LESSON_TOML = """
[[lessons]]
id = "{lesson_id}"
title = "A lesson"
cards = [{{ text = "A card" }}]
questions = [{{ prompt = "A question", options = ["Yes", "No"], correct_index = 0 }}]
"""
BADGES_TOML = """
[[badges]]
id = "first-ride"
name = "Bundled name"
description = "Record a ride."
criterion_type = "ride_count"
threshold = 1
"""


def write_topic(content_directory, *lesson_ids):
    lessons = "".join(LESSON_TOML.format(lesson_id=lesson_id) for lesson_id in lesson_ids)
    (content_directory / "topics" / "basics.toml").write_text(TOPIC_TOML + lessons)


@pytest.fixture
def content_directory(tmp_path):
    (tmp_path / "topics").mkdir()
    (tmp_path / "images").mkdir()
    (tmp_path / "images" / "bell.svg").write_bytes(SVG)
    (tmp_path / "badges.toml").write_text(BADGES_TOML)
    write_topic(tmp_path, "horns")
    return tmp_path


def get_all_content(client):
    return [client.get(path).text for path in ("/topics", "/lessons", "/badges", IMAGE_URL)]


def test_second_seed_changes_nothing(client, session, content_directory):
    seed_content(session, content_directory)
    expected_content = get_all_content(client)

    seed_content(session, content_directory)

    assert get_all_content(client) == expected_content


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE topics SET title = 'Edited'",
        "UPDATE lessons SET title = 'Edited'",
        "UPDATE badges SET archived_at = now()",
        f"UPDATE images SET data = '{OTHER_SVG.decode()}'",
        "DELETE FROM lessons; DELETE FROM topics",
        "DELETE FROM badges",
        "DELETE FROM images",
    ],
)
def test_seed_keeps_an_editors_change(client, session, content_directory, statement):
    seed_content(session, content_directory)
    run_sql(session, statement)
    expected_content = get_all_content(client)

    seed_content(session, content_directory)

    assert get_all_content(client) == expected_content


def test_seed_keeps_an_editors_row_that_has_a_bundled_id(client, session, content_directory):
    insert_badge(session, id="first-ride", name="Edited name")

    seed_content(session, content_directory)

    assert [badge["name"] for badge in client.get("/badges").json()] == ["Edited name"]


def test_seed_adds_the_lesson_of_a_later_release(client, session, content_directory):
    seed_content(session, content_directory)
    write_topic(content_directory, "horns", "bells")

    seed_content(session, content_directory)

    assert client.get("/lessons").json()["all_lesson_ids"] == ["horns", "bells"]


def test_new_lesson_of_a_deleted_topic_is_skipped_with_a_warning(
    client, session, content_directory, caplog
):
    seed_content(session, content_directory)
    run_sql(session, "DELETE FROM lessons; DELETE FROM topics")
    write_topic(content_directory, "horns", "bells")

    seed_content(session, content_directory)

    assert client.get("/topics").json() == []
    assert "Skipped bundled row bells of table lessons" in caplog.text


def test_concurrent_seeds_insert_each_row_once(client, engine, content_directory):
    def seed_in_new_session(_index):
        with Session(engine) as session:
            seed_content(session, content_directory)

    run_concurrently(seed_in_new_session, range(3))

    assert get_ids(client.get("/lessons").json()["lessons"]) == ["horns"]
