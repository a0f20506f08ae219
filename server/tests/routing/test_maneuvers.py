import pytest

from tests.routing.osm_maps import Way
from tests.routing.routers import list_turns

START = (0, -300)


def create_street(name, *points):
    return Way(list(points), f"highway=residential, name={name}")


FIRST_STREET = create_street("First Street", START, (0, 0))


def test_maneuvers_give_the_position_and_the_distance_to_the_next(create_router):
    router = create_router(FIRST_STREET, create_street("Café Lane", (0, 0), (100, 0), (200, 0)))

    maneuvers = router.find_easy_option(START, (200, 0)).maneuvers

    assert [
        (item.kind, item.street_name, item.coordinate_index, item.distance_m) for item in maneuvers
    ] == [
        ("depart", "First Street", 0, 300),
        ("right", "Café Lane", 1, 200),
        ("arrive", "Café Lane", 3, 0),
    ]


@pytest.mark.parametrize(
    ("destination", "expected_kind"),
    [
        ((0, 200), "continue"),
        ((-140, 200), "slight_left"),
        ((-200, 0), "left"),
        ((-140, -200), "sharp_left"),
        ((140, 200), "slight_right"),
        ((200, 0), "right"),
        ((140, -200), "sharp_right"),
        ((30, -200), "u_turn"),
    ],
)
def test_kind_follows_the_angle_of_the_turn(create_router, destination, expected_kind):
    router = create_router(FIRST_STREET, create_street("Second Street", (0, 0), destination))

    assert list_turns(router.find_easy_option(START, destination)) == [
        (expected_kind, "Second Street")
    ]


def test_bend_has_no_maneuver(create_router):
    router = create_router(FIRST_STREET, create_street("First Street", (0, 0), (200, 0)))

    assert list_turns(router.find_easy_option(START, (200, 0))) == []


def test_bend_past_a_driveway_has_no_maneuver(create_router):
    driveway = Way([(0, 0), (0, 50)], "highway=service, service=driveway")
    router = create_router(FIRST_STREET, create_street("First Street", (0, 0), (200, 0)), driveway)

    assert list_turns(router.find_easy_option(START, (200, 0))) == []


def test_turn_to_stay_on_a_street_is_given_where_another_goes_straight_on(create_router):
    router = create_router(
        create_street("First Street", START, (0, 0), (200, 0)),
        create_street("Second Street", (0, 0), (0, 200)),
    )

    assert list_turns(router.find_easy_option(START, (200, 0))) == [("right", "First Street")]


def test_straight_through_crossroads_has_no_maneuver(create_router):
    router = create_router(
        create_street("First Street", START, (0, 0), (0, 300)),
        create_street("Cross Street", (-200, 0), (0, 0), (200, 0)),
    )

    assert list_turns(router.find_easy_option(START, (0, 300))) == []


def test_10_m_kerb_ramp_is_part_of_the_turn(create_router):
    router = create_router(
        FIRST_STREET,
        Way([(0, 0), (-7, 7)], "highway=footway"),
        Way([(-7, 7), (-300, 7)], "highway=cycleway, name=Bay Run"),
    )

    assert list_turns(router.find_easy_option(START, (-300, 7))) == [("left", "Bay Run")]


def test_short_change_of_name_has_no_maneuver(create_router):
    router = create_router(
        FIRST_STREET,
        create_street("Creek Bridge", (0, 0), (0, 40)),
        create_street("First Street", (0, 40), (0, 300)),
    )

    assert list_turns(router.find_easy_option(START, (0, 300))) == []


def test_fork_of_a_cycleway_gives_the_side_to_keep(create_router):
    router = create_router(
        Way([START, (0, 0), (-50, 200)], "highway=cycleway"),
        Way([(0, 0), (50, 200)], "highway=cycleway"),
    )

    assert list_turns(router.find_easy_option(START, (50, 200))) == [("slight_right", None)]


def test_unnamed_cycleway_takes_the_name_of_the_street_beside_it(create_router):
    router = create_router(
        create_street("First Street", START, (0, -10), (0, 0)),
        Way([(0, 0), (500, 0)], "highway=primary, name=Main Road"),
        Way([(0, -10), (500, -10)], "highway=cycleway"),
    )

    turn = router.find_easy_option(START, (500, -10)).maneuvers[1]

    assert (turn.street_name, turn.road_type) == ("Main Road", "cycleway")


@pytest.mark.parametrize(
    ("destination", "exit_number", "street_name"),
    [((-300, 0), 1, "West Street"), ((0, 300), 2, "North Street"), ((300, 0), 3, "East Street")],
)
def test_roundabout_is_one_maneuver_that_counts_street_exits(
    create_router, destination, exit_number, street_name
):
    ring = [(0, -15), (-11, -11), (-15, 0), (-11, 11), (0, 15), (15, 0), (0, -15)]
    router = create_router(
        Way(ring, "highway=residential, junction=roundabout"),
        create_street("South Street", START, (0, -15)),
        Way([(-11, -11), (-40, -40)], "highway=service, service=driveway"),
        create_street("West Street", (-15, 0), (-300, 0)),
        Way([(-300, 0), (-100, 100), (-11, 11)], "highway=residential, oneway=yes"),
        create_street("North Street", (0, 15), (0, 300)),
        create_street("East Street", (15, 0), (300, 0)),
    )

    _, turn, _ = router.find_easy_option(START, destination).maneuvers

    assert (turn.kind, turn.roundabout_exit, turn.street_name) == (
        "roundabout",
        exit_number,
        street_name,
    )
