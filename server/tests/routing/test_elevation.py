import numpy as np
import pytest

from tests.routing.osm_maps import Way, create_detour
from tests.routing.routers import get_warnings

VOID_HEIGHT = -32768
START, END = (0, 0), (1000, 0)


def create_straight_way(start_east_m, end_east_m, tags="highway=residential"):
    return Way([(east_m, 0) for east_m in range(start_east_m, end_east_m + 1, 50)], tags)


def create_slope(gradient):
    return lambda east_m, _north_m: np.clip(100 + gradient * east_m, 0, 2000)


def test_ascent_is_null_without_tiles(create_router):
    option = create_router(create_straight_way(0, 1000)).find_easy_option(START, END)

    assert (option.ascent_m, option.elevation_profile) == (None, [])


def test_ascent_is_null_where_heights_cover_half_of_the_route(create_router):
    router = create_router(
        create_straight_way(0, 1000),
        get_height_m=lambda east_m, _: np.where(east_m < 500, 20, VOID_HEIGHT),
    )

    assert router.find_easy_option(START, END).ascent_m is None


@pytest.mark.parametrize(("gradient", "ascent_m"), [(0.04, 40), (0, 0), (-0.04, 0)])
def test_ascent_counts_height_gained(create_router, gradient, ascent_m):
    router = create_router(create_straight_way(0, 1000), get_height_m=create_slope(gradient))

    assert router.find_easy_option(START, END).ascent_m == pytest.approx(ascent_m, abs=2)


def test_tile_rows_run_from_north_to_south(create_router):
    router = create_router(
        Way([START, (0, 1000)]), get_height_m=lambda _, north_m: np.clip(north_m / 20, 0, 100)
    )

    summit = router.find_easy_option(START, (0, 1000)).elevation_profile[-1]

    assert (summit.distance_m, summit.elevation_m) == pytest.approx((1000, 50), abs=1)


def test_profile_of_a_long_route_has_200_points(create_router):
    router = create_router(create_straight_way(0, 20_000), get_height_m=create_slope(0.01))

    assert len(router.find_easy_option(START, (20_000, 0)).elevation_profile) == 200


@pytest.mark.parametrize(
    ("structure", "ground_height_m"), [("bridge", 0), ("tunnel", 150), ("bridge", VOID_HEIGHT)]
)
def test_structure_of_two_ways_ignores_the_ground(create_router, structure, ground_height_m):
    router = create_router(
        create_straight_way(0, 200),
        create_straight_way(200, 500, f"highway=residential, {structure}=yes"),
        create_straight_way(500, 800, f"highway=residential, {structure}=yes"),
        create_straight_way(800, 1000),
        get_height_m=lambda east_m, _: np.where(abs(east_m - 500) < 200, ground_height_m, 50),
    )

    profile = router.find_easy_option(START, END).elevation_profile

    assert {point.elevation_m for point in profile} == {50}


def test_easy_goes_around_a_steep_hill_that_direct_climbs(create_router):
    router = create_router(
        create_straight_way(0, 1000),
        create_detour(0, 1000, 2000),
        get_height_m=lambda east_m, north_m: np.maximum(
            60 - 0.15 * np.hypot(east_m - 500, north_m), 0
        ),
    )

    assert router.list_distances(START, END) == [2000, 1000]


@pytest.mark.parametrize(
    ("gradient", "is_steep_climb"), [(0.1, True), (0.05, False), (-0.1, False)]
)
def test_only_a_steep_climb_has_a_warning(create_router, gradient, is_steep_climb):
    router = create_router(create_straight_way(0, 1000), get_height_m=create_slope(gradient))

    assert ("steep_climb" in get_warnings(router.find_easy_option(START, END))) == is_steep_climb


def test_climb_takes_more_than_twice_as_long_as_its_descent(create_router):
    router = create_router(create_straight_way(0, 1000), get_height_m=create_slope(0.05))

    climb, descent = router.find_easy_option(START, END), router.find_easy_option(END, START)

    assert climb.duration_s > 2 * descent.duration_s
