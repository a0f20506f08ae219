from datetime import UTC, datetime, timedelta

import pytest

from tests.content.editing import (
    IMAGE_URL,
    SVG,
    get_ids,
    insert_badge,
    insert_image,
    insert_topic,
)
from wattleway.badges.schemas import CriterionType

NEW_YEAR = datetime(2026, 1, 1, tzinfo=UTC)
NEW_YEAR_JSON = "2026-01-01T00:00:00.000Z"


def test_guest_gets_every_field_of_a_published_badge(client, session):
    insert_badge(session, published_at=NEW_YEAR)

    assert client.get("/badges").json() == [
        {
            "id": "first-ride",
            "name": "First ride",
            "description": "Record a ride.",
            "icon_url": None,
            "published_at": NEW_YEAR_JSON,
            "criterion_type": "ride_count",
            "threshold": 1,
            "topic_id": None,
            "archived_at": None,
        }
    ]


def test_every_criterion_type_can_be_published(client, session):
    insert_topic(session)
    for criterion_type in CriterionType:
        topic_id = "basics" if criterion_type == "topic_complete" else None
        insert_badge(session, id=criterion_type, criterion_type=criterion_type, topic_id=topic_id)

    assert set(get_ids(client.get("/badges").json())) == set(CriterionType)


def test_badge_is_hidden_before_published_at(client, session):
    insert_badge(session, published_at=datetime.now(UTC) + timedelta(hours=1))

    assert client.get("/badges").json() == []


def test_archived_badge_is_listed_with_archived_at(client, session):
    insert_badge(session, archived_at=NEW_YEAR)

    [badge] = client.get("/badges").json()

    assert badge["archived_at"] == NEW_YEAR_JSON


def test_badge_of_an_archived_topic_is_archived(client, session):
    insert_topic(session, archived_at=NEW_YEAR)
    insert_badge(session, criterion_type="topic_complete", topic_id="basics")

    [badge] = client.get("/badges").json()

    assert badge["archived_at"] == NEW_YEAR_JSON


def test_icon_url_resolves_to_the_image(client, session):
    insert_image(session)
    insert_badge(session, icon_url=IMAGE_URL)

    [badge] = client.get("/badges").json()

    assert client.get(badge["icon_url"]).content == SVG


@pytest.mark.parametrize("icon_url", ["", "/images/missing.svg", f"https://example.com{IMAGE_URL}"])
def test_unusable_icon_url_becomes_null(client, session, icon_url):
    insert_image(session)
    insert_badge(session, icon_url=icon_url)

    [badge] = client.get("/badges").json()

    assert badge["icon_url"] is None
