import pytest

from tests.routing.osm_maps import Relation, Way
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
        ((30, -200), "sharp_right"),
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


def test_crossing_to_the_other_carriageway_is_a_u_turn(create_router):
    loop = [START, (0, 0), (0, 300), (10, 300), (10, 0), (10, -300), START]
    router = create_router(
        Way(loop, "highway=residential, oneway=yes, name=First Street"),
        Way([(0, 0), (10, 0)]),
    )

    assert list_turns(router.find_easy_option((0, -200), (10, -200))) == [
        ("u_turn", "First Street")
    ]


def test_left_turn_of_more_than_180_degrees_is_to_the_left(create_router):
    router = create_router(
        FIRST_STREET,
        Way([(0, 0), (-18, 0)], "highway=cycleway"),
        Way([(-18, 0), (42, -150)], "highway=cycleway, name=Bay Run"),
    )

    assert list_turns(router.find_easy_option(START, (42, -150))) == [("sharp_left", "Bay Run")]


@pytest.mark.parametrize("dead_end_length_m", [8, 80])
def test_u_turn_at_a_dead_end_is_given(create_router, dead_end_length_m):
    second_street = create_street("Second Street", (0, 0), (300, 0))
    members = [("from", FIRST_STREET), ("via", (0, 0)), ("to", second_street)]
    router = create_router(
        FIRST_STREET,
        second_street,
        create_street("Second Street", (0, 0), (-dead_end_length_m, 0)),
        Relation(members, "type=restriction, restriction=no_right_turn"),
    )

    assert list_turns(router.find_easy_option(START, (300, 0))) == [
        ("left", "Second Street"),
        ("u_turn", "Second Street"),
    ]
