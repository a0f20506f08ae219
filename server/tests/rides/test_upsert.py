from uuid import uuid4

import pytest

from tests.helpers import get_error, run_concurrently
from tests.rides.ride_bodies import OPTIONAL_FIELDS, create_ride_body, create_track

RIDE_ID = "0b9d6c1e-52f1-4c57-9a55-1f6a1c3e7d20"


def test_every_field_round_trips(api, rider):
    expected = create_ride_body(
        id=RIDE_ID, user_id=str(rider.user_id), status="saved", **OPTIONAL_FIELDS
    )

    response = api.put_ride(RIDE_ID, **OPTIONAL_FIELDS)

    assert response.json() == expected
    assert api.get_page()["rides"] == [expected]


def test_omitted_optional_fields_are_null(api):
    api.put_ride(RIDE_ID)

    [ride] = api.get_page()["rides"]

    assert ride.items() >= dict.fromkeys(OPTIONAL_FIELDS).items()


def test_newer_updated_at_replaces_the_ride(api):
    api.put_ride(RIDE_ID)

    api.put_ride(RIDE_ID, title="Renamed", updated_at="2027-01-04T08:00:00.501Z")

    assert api.list_titles() == ["Renamed"]


def test_newer_upload_clears_the_optional_fields_that_it_omits(api):
    api.put_ride(RIDE_ID, **OPTIONAL_FIELDS)

    api.put_ride(RIDE_ID, updated_at="2027-01-05T00:00:00Z")

    assert api.get_page()["rides"][0].items() >= dict.fromkeys(OPTIONAL_FIELDS).items()


def test_equal_updated_at_succeeds_without_a_change(api):
    api.put_ride(RIDE_ID)
    expected_page = api.get_page()

    response = api.put_ride(RIDE_ID, title="Renamed", updated_at="2027-01-04T19:00:00.5+11:00")

    assert response.json() == expected_page["rides"][0]
    assert api.get_page() == expected_page


def test_older_updated_at_returns_409_with_the_stored_ride(api):
    stored_ride = api.put_ride(RIDE_ID).json()

    response = api.put_ride(RIDE_ID, title="Stale", updated_at="2027-01-04T08:00:00.499Z")

    assert get_error(response) == (409, "conflict")
    assert response.json()["current"] == stored_ride


def test_concurrent_identical_uploads_store_one_ride(api):
    responses = run_concurrently(api.put_ride, [RIDE_ID] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert api.list_titles() == ["Morning ride"]


def test_latest_of_concurrent_edits_wins(api):
    run_concurrently(
        lambda day: api.put_ride(RIDE_ID, title=f"Day {day}", updated_at=f"2027-02-0{day}T00:00Z"),
        range(1, 9),
    )

    assert api.list_titles() == ["Day 8"]


def test_ride_id_of_another_rider_returns_404(api, other_api):
    other_api.put_ride(RIDE_ID)

    response = api.put_ride(RIDE_ID, title="Renamed", updated_at="2030-01-01T00:00:00Z")

    assert get_error(response) == (404, "not_found")
    assert other_api.list_titles() == ["Morning ride"]


def test_concurrent_uploads_of_one_id_by_two_riders_have_one_owner(api, other_api):
    responses = run_concurrently(lambda each_api: each_api.put_ride(RIDE_ID), [api, other_api])

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_ids_in_the_body_are_ignored(api, rider, other_rider):
    api.put_ride(RIDE_ID, id=str(uuid4()), user_id=str(other_rider.user_id))

    [ride] = api.get_page()["rides"]

    assert (ride["id"], ride["user_id"]) == (RIDE_ID, str(rider.user_id))


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"ended_at": "2027-01-04T06:40:00Z"}, id="clock stepped back"),
        pytest.param({"started_at": "1970-01-01T00:00:00+11:00"}, id="clock reset"),
        pytest.param({"updated_at": "2099-01-01T00:00:00Z"}, id="clock ahead"),
        pytest.param({"avg_speed_kmh": 120, "moving_seconds": 99_999}, id="implausible metrics"),
    ],
)
def test_implausible_ride_is_accepted(api, overrides):
    assert api.put_ride(RIDE_ID, **overrides).status_code == 200


@pytest.mark.parametrize("title", ["🚲" * 60, "'); DROP TABLE rides; -- <b>%s</b> \\"])
def test_title_is_stored_verbatim(api, title):
    api.put_ride(RIDE_ID, title=title)

    assert api.list_titles() == [title]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "x" * 61),
        ("title", "a\0b"),
        ("started_at", "2027-01-04T07:00:00"),
        ("updated_at", "9999-12-31T23:59:59-12:00"),
        ("distance_m", -1),
        ("kcal", 2**31),
        ("status", "recording"),
        ("track", create_track(1)),
        ("track", {"type": "LineString", "coordinates": [[-33.8, 151.2], [-33.9, 151.3]]}),
        ("time_offsets_s", [0, 1]),
        ("segment_start_indices", [0, 3]),
    ],
)
def test_malformed_field_returns_422_that_names_it(api, field_name, value):
    response = api.put_ride(RIDE_ID, **{field_name: value})

    assert get_error(response) == (422, "invalid_request")
    assert field_name in response.json()["message"]


def test_longest_track_fits_the_body_limit_at_full_precision(api):
    track = {"type": "LineString", "coordinates": [[151 + 1 / 3, -33 - 1 / 3]] * 150_000}
    offsets = [100_000 + 1 / 3] * 150_000

    api.put_ride(
        RIDE_ID,
        track=track,
        time_offsets_s=offsets,
        distance_offsets_m=offsets,
        moving_offsets_s=offsets,
    ).raise_for_status()

    assert api.get_page()["rides"][0]["track"] == track


def test_track_above_the_limit_is_refused(api):
    response = api.put_ride(RIDE_ID, track=create_track(150_001))

    assert get_error(response) == (422, "track_too_long")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_body_is_not_parsed_without_a_valid_access_token(client, headers):
    response = client.put(
        f"/rides/{RIDE_ID}", content=b"{", headers=headers | {"Content-Type": "application/json"}
    )

    assert get_error(response) == (401, "unauthorized")
