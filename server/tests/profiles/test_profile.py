import pytest

EDIT = {
    "weight_kg": 72.5,
    "ability": "beginner",
    "units": "mi",
    "weekly_goal_m": 50_000,
    "updated_at": "2027-01-04T08:00:00.250Z",
}


@pytest.fixture
def put_profile(client, rider):
    return lambda body: client.put("/me", json=body, headers=rider.headers)


@pytest.fixture
def get_profile(client, rider):
    return lambda: client.get("/me", headers=rider.headers).json()


def test_new_profile_has_no_answers_and_uses_kilometers(get_profile, rider):
    profile = get_profile()

    assert profile == {
        "user_id": str(rider.user_id),
        "email": "rider@example.com",
        "weight_kg": None,
        "ability": None,
        "units": "km",
        "weekly_goal_m": None,
        "created_at": profile["created_at"],
        "updated_at": "1970-01-01T00:00:00.000Z",
    }


def test_put_stores_every_field(put_profile, get_profile):
    put_profile(EDIT)

    assert get_profile().items() >= EDIT.items()


def test_first_edit_wins_with_a_clock_that_is_years_slow(put_profile):
    response = put_profile(EDIT | {"updated_at": "2001-01-01T00:00:00Z"})

    assert response.json()["weight_kg"] == 72.5


def test_put_with_older_updated_at_returns_409_with_the_stored_profile(put_profile, get_profile):
    put_profile(EDIT)

    response = put_profile(EDIT | {"weight_kg": 90, "updated_at": "2027-01-04T08:00:00.249Z"})

    assert (response.status_code, response.json()["code"]) == (409, "conflict")
    assert response.json()["current"] == get_profile()


def test_put_with_equal_updated_at_succeeds_without_a_change(put_profile):
    put_profile(EDIT)

    response = put_profile(EDIT | {"weight_kg": 90})

    assert (response.status_code, response.json()["weight_kg"]) == (200, 72.5)


def test_put_without_updated_at_wins_over_an_edit_dated_in_the_future(put_profile):
    put_profile(EDIT | {"updated_at": "2999-01-01T00:00:00Z"})

    response = put_profile({"weight_kg": 80, "ability": "confident"})

    assert (response.json()["weight_kg"], response.json()["ability"]) == (80, "confident")


def test_omitted_fields_keep_their_values(put_profile):
    put_profile(EDIT)

    response = put_profile({"weight_kg": 80, "ability": "confident"})

    assert (response.json()["units"], response.json()["weekly_goal_m"]) == ("mi", 50_000)


def test_null_clears_the_weight(put_profile):
    put_profile(EDIT)

    assert put_profile({"weight_kg": None}).json()["weight_kg"] is None


@pytest.mark.parametrize(
    ("weight_kg", "expected_status"), [(29.9, 422), (30, 200), (250, 200), (250.1, 422)]
)
def test_weight_must_be_from_30_to_250_kg(put_profile, weight_kg, expected_status):
    assert put_profile({"weight_kg": weight_kg}).status_code == expected_status


def test_user_id_in_the_body_cannot_select_another_profile(client, put_profile, other_rider):
    put_profile(EDIT | {"user_id": str(other_rider.user_id)})

    assert client.get("/me", headers=other_rider.headers).json()["weight_kg"] is None
