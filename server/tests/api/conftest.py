"""Fixtures for the tests that cover every operation of the API."""

import pytest

from tests.rides.ride_bodies import OPTIONAL_FIELDS, create_ride_body
from wattleway.core.settings import Settings
from wattleway.database_setup import migrate_and_seed

TIMESTAMP = "2027-01-04T08:00:00Z"
RIDE_PATH = {"ride_id": "3d1f5b7e-7a52-4d0b-b6a1-2c9e8f4a6d33"}
PROFILE_BODY = {
    "weight_kg": 70,
    "ability": "beginner",
    "units": "km",
    "weekly_goal_m": 20_000,
    "updated_at": TIMESTAMP,
}


@pytest.fixture
def client(create_client, engine):
    """A client on a seeded database, with rate limits that no test reaches."""
    migrate_and_seed(engine)
    return create_client(
        **{name: 1_000_000 for name in Settings.model_fields if name.endswith(("_minute", "_hour"))}
    )


@pytest.fixture
def valid_inputs(client, rider, mail_sender):
    """The path parameters, query parameters and body of one valid request, by operation id."""
    client.post("/auth/email/request", json={"email": rider.email})
    code = mail_sender.find_latest_message().code
    badge = client.get("/badges").json()[0]
    image_name, image_version = badge["icon_url"].removeprefix("/images/").split("?v=")
    lesson_id = client.get("/lessons").json()["all_lesson_ids"][0]
    return {
        "request_email_code": {"body": {"email": rider.email}},
        "verify_email_code": {"body": {"email": rider.email, "code": code}},
        "sign_in_with_platform": {
            "body": {"provider": "apple", "id_token": f"dev:{rider.email}", "nonce": "n"}
        },
        "refresh_tokens": {"body": {"refresh_token": rider.refresh_token}},
        "sign_out": {"body": {"refresh_token": rider.refresh_token}},
        "update_profile": {"body": PROFILE_BODY},
        "list_rides": {"query": {"since": 0}},
        "upsert_ride": {"path": RIDE_PATH, "body": create_ride_body(**OPTIONAL_FIELDS)},
        "delete_ride": {"path": RIDE_PATH},
        "find_routes": {"query": {"from": "-33.87,151.21", "to": "-33.81,151.0"}},
        "search_places": {"query": {"q": "Parramatta", "near": "-33.87,151.21"}},
        "list_lessons": {"query": {"since": 0}},
        "merge_progress": {
            "path": {"lesson_id": lesson_id},
            "body": {"completed_at": TIMESTAMP, "best_score": 80},
        },
        "merge_user_badges": {"body": [{"badge_id": badge["id"], "earned_at": TIMESTAMP}]},
        "get_image": {"path": {"name": image_name}, "query": {"v": image_version}},
        "report_usage": {"body": {"counts": {"app_opened": 1}}},
    }
