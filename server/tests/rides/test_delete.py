from sqlalchemy import text

from tests.helpers import get_error, run_concurrently

RIDE_ID = "6f0c8a53-0d0e-4a0c-8f43-9f0f3b5b8a11"


def test_delete_erases_the_row_with_the_track(api, session):
    api.put_ride(RIDE_ID)

    api.delete_ride(RIDE_ID)

    assert session.scalar(text("SELECT count(*) FROM rides")) == 0


def test_pull_carries_a_deletion_to_another_phone(api):
    api.put_ride(RIDE_ID)
    cursor = api.get_page()["cursor"]

    api.delete_ride(RIDE_ID)

    page = api.get_page(cursor)
    assert (page["rides"], page["deleted_ids"]) == ([], [RIDE_ID])


def test_delete_is_idempotent(api):
    api.put_ride(RIDE_ID)
    api.delete_ride(RIDE_ID)
    expected_page = api.get_page()

    assert api.delete_ride(RIDE_ID).status_code == 204
    assert api.get_page() == expected_page


def test_later_edit_of_a_deleted_ride_returns_410(api):
    api.put_ride(RIDE_ID)
    api.delete_ride(RIDE_ID)

    response = api.put_ride(RIDE_ID, updated_at="2030-01-01T00:00:00Z")

    assert get_error(response) == (410, "ride_deleted")


def test_upload_that_arrives_after_its_deletion_returns_410(api):
    api.delete_ride(RIDE_ID)

    assert get_error(api.put_ride(RIDE_ID)) == (410, "ride_deleted")


def test_deletion_wins_over_concurrent_uploads(api):
    run_concurrently(lambda send: send(RIDE_ID), [api.put_ride, api.delete_ride] * 3)

    page = api.get_page()
    assert (page["rides"], page["deleted_ids"]) == ([], [RIDE_ID])


def test_delete_of_another_riders_ride_returns_404(api, other_api):
    other_api.put_ride(RIDE_ID)

    assert get_error(api.delete_ride(RIDE_ID)) == (404, "not_found")
    assert other_api.list_titles() == ["Morning ride"]
