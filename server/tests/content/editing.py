"""Writes content as an editor does: directly to the database, with only the required columns."""

from sqlalchemy import insert, text

from wattleway.models import metadata

SVG = b'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><circle r="4"/></svg>'
OTHER_SVG = SVG.replace(b'r="4"', b'r="5"')
PNG = b"\x89PNG\r\n\x1a\n" + bytes(16)
JPEG = b"\xff\xd8\xff\xe0" + bytes(16)
IMAGE_URL = "/images/bell.svg"
CARD = {"text": "Ring your bell."}
QUESTION = {"prompt": "What do you ring?", "options": ["A bell", "A friend"], "correct_index": 0}


def run_sql(session, statement, **parameters):
    session.execute(text(statement), parameters)
    session.commit()


def insert_row(session, table_name, values):
    session.execute(insert(metadata.tables[table_name]).values(values))
    session.commit()


def insert_image(session, **overrides):
    insert_row(session, "images", {"name": "bell.svg", "data": SVG} | overrides)


def insert_topic(session, **overrides):
    insert_row(session, "topics", {"id": "basics", "title": "Basics", "order": 1} | overrides)


def insert_lesson(session, **overrides):
    lesson = {
        "id": "bells",
        "topic_id": "basics",
        "title": "Bells",
        "order": 1,
        "cards": [CARD],
        "questions": [QUESTION],
    }
    insert_row(session, "lessons", lesson | overrides)


def insert_badge(session, **overrides):
    badge = {
        "id": "first-ride",
        "name": "First ride",
        "description": "Record a ride.",
        "criterion_type": "ride_count",
        "threshold": 1,
    }
    insert_row(session, "badges", badge | overrides)


def get_ids(items):
    return [item["id"] for item in items]
