"""Walks the database's schema, so that a new table fails here until it is classified."""

from sqlalchemy import inspect, text

from tests.api.operations import call_operation
from tests.helpers import get_error, run_concurrently

TABLES_WITHOUT_RIDER_DATA = {
    "alembic_version",
    "badges",
    "content_revision",
    "images",
    "lessons",
    "place_words",
    "places",
    # Keyed hashes that expire within an hour. Deleting them would reset the limits.
    "rate_limit_counters",
    "seeded_rows",
    "topics",
    "usage_counts",
}
WRITE_OPERATION_IDS = [
    "sign_in_with_platform",
    "refresh_tokens",
    "update_profile",
    "upsert_ride",
    "merge_progress",
    "merge_user_badges",
]


def count_rider_rows(engine):
    with engine.connect() as connection:
        return {
            name: connection.scalar(text(f"SELECT count(*) FROM {name}"))
            for name in inspect(connection).get_table_names()
            if name not in TABLES_WITHOUT_RIDER_DATA
        }


def test_deletion_empties_every_table_of_rider_data(client, engine, rider, valid_inputs):
    for operation_id in WRITE_OPERATION_IDS:
        call_operation(client, operation_id, valid_inputs[operation_id], rider.headers)
    client.delete("/rides/9a7e1c52-3b64-4f0d-8c21-5d6e7f8a9b0c", headers=rider.headers)
    assert [name for name, row_count in count_rider_rows(engine).items() if row_count == 0] == []

    client.delete("/me", headers=rider.headers)

    assert [name for name, row_count in count_rider_rows(engine).items() if row_count > 0] == []


def test_deletion_keeps_the_rows_of_other_riders(client, engine, rider, valid_inputs, sign_in):
    for operation_id in WRITE_OPERATION_IDS:
        call_operation(client, operation_id, valid_inputs[operation_id], rider.headers)
    expected_counts = count_rider_rows(engine)

    client.delete("/me", headers=sign_in("kim@example.com").headers)

    assert count_rider_rows(engine) == expected_counts


def test_access_token_of_a_deleted_account_returns_401(client, rider):
    client.delete("/me", headers=rider.headers)

    assert get_error(client.get("/rides", headers=rider.headers)) == (401, "unauthorized")


def test_address_of_a_deleted_account_gets_a_new_account(client, rider, sign_in):
    client.delete("/me", headers=rider.headers)

    assert sign_in(rider.email).user_id != rider.user_id


def test_writes_concurrent_with_deletion_succeed_or_return_401(client, rider, valid_inputs):
    responses = run_concurrently(
        lambda name: call_operation(client, name, valid_inputs.get(name, {}), rider.headers),
        ["delete_account", "delete_account", *WRITE_OPERATION_IDS],
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
