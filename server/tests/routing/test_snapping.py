import pytest

from tests.routing.osm_maps import Way, create_detour, to_coordinate

STREET = Way([(0, 0), (3000, 0)])
ISLAND_STREET = Way([(0, 500), (400, 500)])


def approximate_position(point):
    lat, lon = to_coordinate(point)
    return pytest.approx((lon, lat), abs=2e-6)


def test_start_beside_an_isolated_car_park_routes_from_the_street(create_router):
    car_park = Way([(1450, 45), (1550, 45)], "highway=service, service=parking_aisle")
    router = create_router(STREET, car_park)

    option = router.find_easy_option((1500, 40), (3000, 0))

    assert option.geometry.coordinates[0] == approximate_position((1500, 0))


def test_start_in_a_street_beyond_a_gap_in_the_map_routes_from_the_main_network(create_router):
    router = create_router(STREET, Way([(0, 60), (0, 300)]))

    assert router.list_distances((0, 200), (1000, 0)) == [1000]


@pytest.mark.parametrize("tags", ["highway=service, access=private", "highway=construction"])
def test_start_beyond_a_long_closed_road_routes_from_the_public_street(create_router, tags):
    closed_ways = Way([(0, 0), (0, 250)], tags), Way([(0, 250), (0, 500)], tags)
    router = create_router(Way([(-50, 0), *STREET.points]), *closed_ways, ISLAND_STREET)

    assert router.list_distances((0, 500), (1000, 0)) == [1000]


def test_start_on_an_island_with_a_proposed_bridge_has_no_route(create_router):
    router = create_router(STREET, ISLAND_STREET, Way([(0, 0), (0, 500)], "highway=proposed"))

    assert router.find_options((0, 500), (1000, 0)) == []


def test_start_on_a_remote_unconnected_path_routes_from_the_street(create_router):
    router = create_router(STREET, Way(ISLAND_STREET.points, "highway=footway"))

    assert router.list_distances((0, 500), (1000, 0)) == [1000]


def test_start_on_an_island_with_no_bridge_has_no_route(create_router):
    router = create_router(STREET, ISLAND_STREET)

    assert router.find_options((0, 500), (1000, 0)) == []


def test_start_on_an_island_with_only_footpaths_and_a_ferry_has_no_route(create_router):
    ferry = Way([(0, 0), (0, 500)], "route=ferry")
    router = create_router(STREET, Way(ISLAND_STREET.points, "highway=footway"), ferry)

    assert router.find_options((200, 500), (1000, 0)) == []


def test_trip_within_an_island_has_a_route(create_router):
    router = create_router(STREET, ISLAND_STREET, Way([(400, 500), (400, 600)]))

    assert router.list_distances((0, 500), (400, 600)) == [500]


@pytest.mark.parametrize(("start", "destination"), [((1000, 0), (1400, 0)), ((1400, 0), (1000, 0))])
def test_trip_within_one_edge_is_the_part_between_its_ends(create_router, start, destination):
    [option] = create_router(STREET).find_options(start, destination)

    assert option.geometry.coordinates == [
        approximate_position(start),
        approximate_position(destination),
    ]


def test_destination_behind_the_start_on_a_oneway_edge_goes_around_the_block(create_router):
    oneway_street = Way([(0, 0), (300, 0)], "highway=residential, oneway=yes")
    router = create_router(oneway_street, create_detour(0, 300, 500))

    assert router.list_distances((200, 0), (100, 0)) == [700]


def test_destination_behind_the_start_on_a_closed_oneway_loop_completes_the_loop(create_router):
    loop = [(0, 0), (300, 0), (300, 100), (0, 100), (0, 0)]
    router = create_router(Way(loop, "highway=cycleway, oneway=yes"), Way([(0, 0), (0, -90)]))

    assert router.list_distances((200, 0), (100, 0)) == [700]


def test_start_within_2_km_of_a_street_has_a_route(create_router):
    assert create_router(STREET).list_distances((0, 1990), (1000, 0)) == [1000]


def test_start_beyond_2_km_of_any_street_has_no_route(create_router):
    assert create_router(STREET).find_options((0, 2010), (1000, 0)) == []


def test_points_that_snap_to_the_same_position_have_no_route(create_router):
    assert create_router(STREET).find_options((500, 10), (500, -10)) == []


def test_start_on_a_footpath_routes_from_the_street_beside_it(create_router):
    router = create_router(STREET, create_detour(0, 3000, 3016, "highway=footway"))

    assert router.list_distances((1000, 8), (2000, 0)) == [1000]


def test_easy_route_to_an_address_on_a_busy_road_ends_on_its_footpath(create_router):
    router = create_router(
        Way([(0, 500), (0, 10), (0, 0)]),
        Way([(0, 0), (300, 0)], "highway=primary"),
        Way([(0, 10), (300, 10)], "highway=footway"),
    )

    option = router.find_easy_option((0, 500), (80, 20))

    assert [segment.road_type for segment in option.road_segments] == ["quiet", "walk"]


def test_start_above_a_tunnel_routes_from_the_street(create_router):
    router = create_router(STREET, create_detour(0, 3000, 3060, "highway=cycleway, tunnel=yes"))

    assert router.list_distances((1000, 30), (2000, 0)) == [1000]
