import random
from uuid import UUID, uuid4

from sqlalchemy import text

from tests.helpers import run_concurrently
from tests.rides.ride_bodies import create_track


def test_pull_without_changes_returns_the_same_cursor(api):
    api.put_ride(uuid4())
    cursor = api.get_page()["cursor"]

    page = api.get_page(cursor)

    assert page == {"rides": [], "deleted_ids": [], "cursor": cursor, "has_more": False}


def test_empty_since_pulls_from_the_beginning(api):
    api.put_ride(uuid4())

    assert api.list_titles(since="") == ["Morning ride"]


def test_late_upload_of_an_old_ride_is_pulled(api):
    api.put_ride(uuid4(), title="Tuesday", updated_at="2027-01-05T08:00:00Z")
    cursor = api.get_page()["cursor"]

    api.put_ride(uuid4(), title="Monday", updated_at="2027-01-04T08:00:00Z")

    assert api.list_titles(cursor) == ["Monday"]


def test_pull_excludes_changes_of_other_riders(api, other_api):
    other_api.put_ride(uuid4(), title="Other")
    other_api.delete_ride(uuid4())
    api.put_ride(uuid4(), title="Own")

    assert (api.list_titles(), api.get_page()["deleted_ids"]) == (["Own"], [])


def test_cursor_ahead_of_a_restored_database_pulls_from_the_beginning(api):
    api.put_ride(uuid4())

    assert api.list_titles(since=api.get_page()["cursor"] + 1) == ["Morning ride"]


def test_cursor_from_before_a_restore_misses_no_later_upload(api, session):
    api.put_ride(uuid4(), title="Not in the backup")
    cursor = api.get_page()["cursor"]
    session.execute(text("DELETE FROM rides; UPDATE users SET ride_revision = 0"))
    session.commit()

    api.put_ride(uuid4(), title="After the restore")

    assert api.list_titles(cursor) == ["After the restore"]


def test_page_holds_at_most_100_changes(api):
    for _ in range(51):
        api.put_ride(uuid4())
        api.delete_ride(uuid4())

    pages = api.list_pages()

    assert [len(page["rides"]) + len(page["deleted_ids"]) for page in pages] == [100, 2]


def test_page_is_bounded_by_its_point_count(api):
    for point_count in [9000, 9000, 9000, 30_000, 10]:
        api.put_ride(uuid4(), track=create_track(point_count))

    assert [len(page["rides"]) for page in api.list_pages()] == [2, 1, 1, 1]


def test_page_is_compressed(api, client, rider):
    api.put_ride(uuid4(), track=create_track(1000))

    assert client.get("/rides", headers=rider.headers).headers["Content-Encoding"] == "gzip"


def test_replica_that_pulls_during_concurrent_writes_misses_no_change(api):
    replica = {}
    cursor = 0

    def pull_changes():
        nonlocal cursor
        for page in api.list_pages(cursor):
            replica.update({ride["id"]: ride for ride in page["rides"]})
            for ride_id in page["deleted_ids"]:
                replica.pop(ride_id, None)
            cursor = page["cursor"]

    def run_client(client_index):
        generator = random.Random(client_index)
        for _ in range(30):
            ride_id = UUID(int=generator.randrange(60))
            if client_index == 0:
                pull_changes()
            elif generator.random() < 0.2:
                api.delete_ride(ride_id)
            else:
                api.put_ride(ride_id, updated_at=f"{generator.randrange(2000, 2100)}-01-01T00:00Z")

    run_concurrently(run_client, range(5))
    pull_changes()

    assert replica == {ride["id"]: ride for ride in api.get_page()["rides"]}
