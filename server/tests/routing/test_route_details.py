import pytest

from tests.routing.osm_maps import Node, Way
from tests.routing.routers import get_warnings

MIXED_WAYS = (
    Way([(0, 0), (100, 0), (200, 0)], "highway=cycleway"),
    Way([(200, 0), (300, 0)], "highway=secondary, name=Short Road, cycleway=lane"),
    Way([(300, 0), (320, 0)], "highway=steps"),
    Way([(320, 0), (620, 0)], "highway=primary, name=Long Road"),
    Way([(620, 0), (1000, 0)], "highway=residential, surface=gravel"),
)
WEST, EAST, SOUTH, NORTH = (-200, 0), (200, 0), (0, -200), (0, 200)
CROSSROADS = (
    Way([WEST, (0, 0), EAST]),
    Way([SOUTH, (0, 0), NORTH], "highway=primary, name=Main Road"),
)


@pytest.fixture
def mixed_option(create_router):
    return create_router(*MIXED_WAYS).find_easy_option((0, 0), (1000, 0))


def test_road_segments_follow_the_ways(mixed_option):
    segments = [tuple(segment.model_dump().values()) for segment in mixed_option.road_segments]

    assert segments == [
        ("cycleway", 0, 2, 200),
        ("busy", 2, 3, 100),
        ("walk", 3, 4, 20),
        ("busy", 4, 5, 300),
        ("quiet", 5, 6, 380),
    ]


def test_busy_road_warning_totals_its_sections_and_names_the_longest_first(mixed_option):
    warning = get_warnings(mixed_option)["busy_road"]

    assert (warning.distance_m, warning.count, warning.street_names) == (
        400,
        2,
        ["Long Road", "Short Road"],
    )


@pytest.mark.parametrize(("kind", "distance_m"), [("steps", 20), ("walk", 20), ("unsealed", 380)])
def test_easy_route_warns_of_an_obstacle_that_it_cannot_avoid(mixed_option, kind, distance_m):
    assert get_warnings(mixed_option)[kind].distance_m == distance_m


def test_features_list_what_the_route_passes(mixed_option):
    assert mixed_option.features == ["shared_path", "bike_lane", "busy_road", "footpath"]


def test_quiet_street_has_no_warnings(create_router):
    assert create_router(Way([WEST, EAST])).find_easy_option(WEST, EAST).warnings == []


def test_uncontrolled_crossing_warning_names_the_busy_road(create_router):
    option = create_router(*CROSSROADS).find_easy_option(WEST, EAST)

    assert get_warnings(option)["uncontrolled_crossing"].street_names == ["Main Road"]


def test_divided_road_counts_as_one_crossing(create_router):
    router = create_router(
        Way([WEST, (0, 0), (15, 0), EAST]),
        Way([SOUTH, (0, 0), NORTH], "highway=primary, oneway=yes"),
        Way([NORTH, (15, 0), SOUTH], "highway=primary, oneway=yes"),
    )

    assert get_warnings(router.find_easy_option(WEST, EAST))["uncontrolled_crossing"].count == 1


@pytest.mark.parametrize(
    "tags",
    ["highway=traffic_signals", "crossing=zebra", "crossing=uncontrolled, crossing:markings=zebra"],
)
def test_controlled_crossing_has_no_warning(create_router, tags):
    router = create_router(*CROSSROADS, Node((0, 0), tags))

    assert router.find_easy_option(WEST, EAST).warnings == []


@pytest.mark.parametrize(
    ("start", "destination", "is_right_turn"),
    [(SOUTH, EAST, True), (WEST, SOUTH, True), (SOUTH, WEST, False), (WEST, NORTH, False)],
)
def test_only_a_right_turn_crosses_busy_traffic(create_router, start, destination, is_right_turn):
    option = create_router(*CROSSROADS).find_easy_option(start, destination)

    assert ("uncontrolled_crossing" in get_warnings(option)) == is_right_turn


@pytest.mark.parametrize(
    ("tags", "speed_kmh"),
    [("highway=residential", 19), ("highway=track", 13), ("highway=footway", 4.5)],
)
def test_duration_follows_the_speed_of_the_way(create_router, tags, speed_kmh):
    option = create_router(Way([(0, 0), (1000, 0)], tags)).find_easy_option((0, 0), (1000, 0))

    assert option.duration_s == round(3600 / speed_kmh)


def test_signals_of_one_intersection_add_one_wait(create_router):
    signals = [Node(point, "highway=traffic_signals") for point in ((500, 0), (520, 0))]
    router = create_router(Way([(0, 0), (500, 0), (520, 0), (1900, 0)]), *signals)

    assert router.find_easy_option((0, 0), (1900, 0)).duration_s == 360 + 20


def test_id_is_equal_for_the_same_geometry(create_router):
    router = create_router(*CROSSROADS)

    assert router.find_easy_option(WEST, EAST).id == router.find_easy_option((-250, 0), EAST).id


def test_id_differs_for_another_geometry(create_router):
    router = create_router(*CROSSROADS)

    assert router.find_easy_option(WEST, EAST).id != router.find_easy_option(EAST, WEST).id
