"""The database rejects malformed content with a message that names the cause."""

import re
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy.exc import IntegrityError

from tests.content.editing import (
    CARD,
    IMAGE_URL,
    JPEG,
    PNG,
    QUESTION,
    SVG,
    insert_badge,
    insert_image,
    insert_lesson,
    insert_topic,
    run_sql,
)
from wattleway.learning.schemas import LessonCard, LessonQuestion

JSON_VALUES = st.sampled_from(
    [None, True, -1, 0, 1.0, 0.5, "", "1", "law", [], ["a", "b"], ["a", 1], {}]
)
SVG_WITH_REMOTE_IMAGE = SVG.replace(b"<circle", b'<image href="https://example.com/a.png"/><circle')


@pytest.fixture(autouse=True)
def topic(session):
    insert_topic(session)


def expect_rejection(message):
    return pytest.raises(IntegrityError, match=re.escape(message))


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"id": "bells/horns"}, "id must be 1 to 80 letters"),
        ({"title": " "}, "lesson bells: title must be text that is not blank"),
        ({"topic_id": "missing"}, 'is not present in table "topics"'),
        ({"route_features": ["roundabouts"]}, "route_features may list only shared_path"),
        ({"cards": []}, "cards must be a JSON array with at least 1 card"),
        ({"cards": CARD}, "cards must be a JSON array"),
        ({"questions": QUESTION}, "questions must be a JSON array"),
        ({"questions": []}, "a quiz must have 1 to 5 questions, not 0"),
        ({"questions": [QUESTION] * 6}, "a quiz must have 1 to 5 questions, not 6"),
    ],
)
def test_malformed_lesson_is_rejected(session, overrides, message):
    with expect_rejection(message):
        insert_lesson(session, **overrides)


@pytest.mark.parametrize(
    ("card", "message"),
    [
        ("Ring your bell.", "must be a JSON object"),
        ({"heading": "Bells"}, "text must be text that is not blank"),
        (CARD | {"heading": 7}, "heading must be text"),
        (CARD | {"kind": "rule"}, "kind must be law or advice"),
        (CARD | {"imageUrl": IMAGE_URL}, 'unknown key "imageUrl"'),
        (CARD | {"image_url": "/images/missing.svg"}, 'image_url "/images/missing.svg" must be'),
        (CARD | {"image_url": "https://example.com/a.png"}, 'image_url "https://example.com'),
    ],
)
def test_malformed_card_is_rejected_with_its_number(session, card, message):
    with expect_rejection(f"lesson bells, card 2: {message}"):
        insert_lesson(session, cards=[CARD, card])


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"prompt": None}, "prompt must be text"),
        ({"options": "Yes, No"}, "options must be a JSON array"),
        ({"options": ["Yes"]}, "options must have at least 2 items"),
        ({"options": ["Yes", 2]}, "each option must be text"),
        ({"options": ["Yes", "Yes"]}, "options must differ"),
        ({"image_url": "bell.svg"}, 'image_url "bell.svg" must be /images/'),
    ],
)
def test_malformed_question_is_rejected_with_its_number(session, overrides, message):
    with expect_rejection(f"lesson bells, question 2: {message}"):
        insert_lesson(session, questions=[QUESTION, QUESTION | overrides])


@pytest.mark.parametrize("correct_index", [-1, 2, 0.5, "1", None])
def test_correct_index_outside_the_options_is_rejected(session, correct_index):
    with expect_rejection("question 1: correct_index must be an integer from 0 to 1"):
        insert_lesson(session, questions=[QUESTION | {"correct_index": correct_index}])


@given(
    card=st.dictionaries(st.sampled_from(list(LessonCard.model_fields)), JSON_VALUES, max_size=1),
    question=st.dictionaries(
        st.sampled_from(list(LessonQuestion.model_fields)), JSON_VALUES, max_size=1
    ),
)
def test_api_serves_any_lesson_that_the_database_accepts(client, session, card, question):
    run_sql(session, "DELETE FROM lessons")
    with suppress(IntegrityError):
        insert_lesson(session, cards=[CARD | card], questions=[QUESTION | question])
    session.rollback()

    assert client.get("/lessons").status_code == 200


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"name": ""}, "name must be text that is not blank"),
        ({"description": None}, "description must be text that is not blank"),
        ({"criterion_type": "streak"}, "criterion_type must be one of ride_count"),
        ({"criterion_type": "topic_complete"}, "criterion_type topic_complete requires a topic_id"),
        ({"topic_id": "basics"}, "only criterion_type topic_complete takes a topic_id"),
        ({"threshold": 0}, "threshold must be a number above 0"),
        ({"threshold": None}, "threshold must be a number above 0"),
        ({"threshold": float("nan")}, "threshold must be a number above 0"),
        ({"threshold": 2.5}, "threshold must be an integer for criterion_type ride_count"),
    ],
)
def test_malformed_badge_is_rejected(session, overrides, message):
    with expect_rejection(f"badge first-ride: {message}"):
        insert_badge(session, **overrides)


@pytest.mark.parametrize(
    ("statement", "message"),
    [
        ("UPDATE topics SET title = ''", "topic basics: title must be text"),
        ("UPDATE topics SET image_url = 'a.svg'", 'topic basics: image_url "a.svg" must be'),
        ("UPDATE lessons SET id = 'horns'", "id cannot change"),
        ("UPDATE lessons SET facts_date = '20270-01-08'", "facts_date must have a year from"),
        ("UPDATE badges SET published_at = '-infinity'", "published_at must have a year from"),
    ],
)
def test_malformed_update_is_rejected(session, statement, message):
    insert_lesson(session)
    insert_badge(session)

    with expect_rejection(message):
        run_sql(session, statement)


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"name": "bell.gif"}, "then .svg, .png, .jpg or .jpeg"),
        ({"name": "my bell.svg"}, "name must be 1 to 80 letters"),
        ({"name": "bell.png", "data": JPEG}, "data is not a PNG file"),
        ({"name": "bell.jpg", "data": PNG}, "data is not a JPEG file"),
        ({"name": "bell.png", "data": PNG.ljust(1_000_001)}, "1000000 bytes, not 1000001"),
        ({"data": PNG}, "data is not an SVG file"),
        ({"data": b'<svg width="9" height="9"/>'}, "with a viewBox"),
        ({"data": SVG.removesuffix(b"</svg>")}, "data is not well-formed XML"),
        ({"data": SVG_WITH_REMOTE_IMAGE}, "an href must not refer to another file or host"),
    ],
)
def test_malformed_image_is_rejected(session, overrides, message):
    with expect_rejection(message):
        insert_image(session, **overrides)


def create_svg(element):
    return SVG.replace(b"<circle", f"{element}<circle".encode())


@pytest.mark.parametrize(
    "element",
    [
        pytest.param('<path d="L1 1"/>', id="no initial move"),
        pytest.param('<path d="M1 1 C2 2 3 3"/>', id="missing arguments"),
        pytest.param('<path d="M1 1 LNaN 2"/>', id="not a number"),
        pytest.param('<path d="M1,,1"/>', id="two commas"),
        pytest.param('<path d="M1 1h2z 3"/>', id="number after close"),
        pytest.param('<polygon points="1,1 2,2 3"/>', id="odd coordinate count"),
    ],
)
def test_svg_with_invalid_path_data_is_rejected(session, element):
    with expect_rejection("image bell.svg: invalid path data"):
        insert_image(session, data=create_svg(element))


def test_svg_with_a_style_sheet_is_rejected(session):
    with expect_rejection("image bell.svg: a <style> element is not supported"):
        insert_image(session, data=create_svg("<style>path { fill: red }</style>"))


@pytest.mark.parametrize(
    "element",
    [
        pytest.param('<path d="m.5.5-1e-3+2a1 1 0 011 1Z"/>', id="minified"),
        pytest.param('<path d=" M 1,1&#10;\tQ 2 , 2 3,3 T 4,4 "/>', id="whitespace"),
        pytest.param('<path d=""/>', id="empty"),
        pytest.param('<polyline points="1,1 2,2"/>', id="points"),
    ],
)
def test_svg_with_valid_path_data_is_served(client, session, element):
    insert_image(session, data=create_svg(element))

    assert client.get(IMAGE_URL).content == create_svg(element)


@pytest.mark.parametrize("prefix", ["\ufeff", "\r\n"], ids=["byte order mark", "line break"])
def test_prefix_before_the_xml_declaration_is_removed(client, session, prefix):
    document = b'<?xml version="1.0" encoding="UTF-8"?>' + SVG

    insert_image(session, data=prefix.encode() + document)

    assert client.get(IMAGE_URL).content == document


@pytest.mark.parametrize("statement", ["DELETE FROM images", "UPDATE images SET name = 'horn.svg'"])
def test_image_in_use_cannot_be_deleted_or_renamed(session, statement):
    insert_image(session)
    insert_topic(session, id="gear", image_url=IMAGE_URL)
    insert_lesson(session, cards=[CARD | {"image_url": IMAGE_URL}])

    with expect_rejection("while it is used by topic gear, lesson bells"):
        run_sql(session, statement)
