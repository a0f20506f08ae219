from datetime import UTC, datetime
from unittest.mock import ANY

from tests.content.editing import CARD, QUESTION, get_ids, insert_lesson, insert_topic
from wattleway.routing.schemas import RouteFeature


def get_lessons(client):
    return client.get("/lessons").json()["lessons"]


def test_guest_gets_topics_in_order(client, session):
    insert_topic(session, id="advanced", title="Advanced", order=2)
    insert_topic(session, id="basics", title="Basics", order=1)

    assert client.get("/topics").json() == [
        {"id": "basics", "title": "Basics", "order": 1, "image_url": None},
        {"id": "advanced", "title": "Advanced", "order": 2, "image_url": None},
    ]


def test_archived_topic_is_not_listed(client, session):
    insert_topic(session, archived_at=datetime.now(UTC))

    assert client.get("/topics").json() == []


def test_empty_course_has_cursor_0(client):
    assert client.get("/lessons").json() == {"lessons": [], "all_lesson_ids": [], "cursor": 0}


def test_omitted_lesson_fields_are_returned_as_null(client, session):
    insert_topic(session)
    insert_lesson(session)

    assert get_lessons(client) == [
        {
            "id": "bells",
            "topic_id": "basics",
            "title": "Bells",
            "order": 1,
            "cards": [CARD | {"heading": None, "kind": None, "image_url": None, "image_alt": None}],
            "questions": [QUESTION | {"explanation": None, "image_url": None, "image_alt": None}],
            "rules": None,
            "facts_date": None,
            "route_features": [],
            "updated_at": ANY,
        }
    ]


def test_lessons_are_sorted_by_topic_and_then_by_order(client, session):
    insert_topic(session, id="advanced", order=2)
    insert_topic(session, id="basics", order=1)
    insert_lesson(session, id="a", topic_id="advanced", order=1)
    insert_lesson(session, id="b", topic_id="basics", order=2)
    insert_lesson(session, id="c", topic_id="basics", order=1)

    assert get_ids(get_lessons(client)) == ["c", "b", "a"]


def test_lesson_accepts_every_route_feature(client, session):
    insert_topic(session)
    insert_lesson(session, route_features=[feature.value for feature in RouteFeature])

    assert get_lessons(client)[0]["route_features"] == list(RouteFeature)


def test_database_stamps_updated_at(client, session):
    insert_topic(session)
    insert_lesson(session, updated_at=datetime(2001, 1, 1, tzinfo=UTC))

    assert datetime.fromisoformat(get_lessons(client)[0]["updated_at"]).year > 2001
