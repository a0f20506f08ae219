from tests.routing.osm_maps import Node, Way, create_detour

MAIN_ROAD = Way([(0, 0), (3000, 0)], "highway=secondary")
SIGNALS = [Node(point, "highway=traffic_signals") for point in MAIN_ROAD.points]


def summarize_options(options):
    return [(option.label, option.suited_to, option.distance_m) for option in options]


def test_three_distinct_routes_are_labelled_from_least_stress_to_shortest(create_router):
    router = create_router(
        MAIN_ROAD,
        *SIGNALS,
        create_detour(0, 3000, 3800, "highway=tertiary, surface=asphalt"),
        create_detour(0, 3000, 5000, "highway=cycleway", side=-1),
    )

    assert summarize_options(router.find_options((0, 0), (3000, 0))) == [
        ("easy", "beginner", 5000),
        ("balanced", "intermediate", 3800),
        ("direct", "confident", 3000),
    ]


def test_route_that_is_easiest_and_shortest_is_the_only_option(create_router):
    router = create_router(Way(MAIN_ROAD.points, "highway=cycleway"), create_detour(0, 3000, 3200))

    assert summarize_options(router.find_options((0, 0), (3000, 0))) == [("easy", "beginner", 3000)]


def test_alternative_is_found_when_two_profiles_agree(create_router):
    router = create_router(
        MAIN_ROAD,
        *SIGNALS,
        create_detour(0, 3000, 3800),
        create_detour(0, 3000, 3900, "highway=cycleway", side=-1),
    )

    assert router.list_distances((0, 0), (3000, 0)) == [3900, 3800, 3000]


def create_bypass_after_street(street_length_m):
    """Return a street that leads to 300 m of main road, which a cycleway bypasses."""
    return (
        Way([(-street_length_m, 0), (0, 0)]),
        Way([(0, 0), (300, 0)], "highway=secondary"),
        create_detour(0, 300, 600, "highway=cycleway"),
    )


def test_route_that_overlaps_easy_by_just_under_90_percent_is_kept(create_router):
    router = create_router(*create_bypass_after_street(2690))

    assert router.list_distances((-2690, 0), (300, 0)) == [3290, 2990]


def test_route_that_overlaps_easy_by_just_over_90_percent_is_dropped(create_router):
    router = create_router(*create_bypass_after_street(2710))

    assert router.list_distances((-2710, 0), (300, 0)) == [3310]


def create_cycleway_with_busy_section():
    """Return a 1,400 m detour from (0, 0) to (1000, 0), with 100 m of busy road."""
    return (
        Way([(0, 0), (0, 200), (450, 200)], "highway=cycleway"),
        Way([(450, 200), (550, 200)], "highway=secondary"),
        Way([(550, 200), (1000, 200), (1000, 0)], "highway=cycleway"),
        Node((450, 200), "highway=traffic_signals"),
    )


def create_streets(link_tags):
    """Return a 1,360 m detour with a 20 m link, and slightly more stress than the cycleway."""
    return (
        Way([(0, 0), (0, -180), (430, -180)]),
        Way([(430, -180), (450, -180)], link_tags),
        Way([(450, -180), (1000, -180)], "highway=tertiary, surface=asphalt"),
        Way([(1000, -180), (1000, 0)]),
    )


def test_longer_route_with_more_busy_road_and_similar_stress_is_dropped(create_router):
    router = create_router(
        *create_cycleway_with_busy_section(), *create_streets("highway=tertiary")
    )

    assert summarize_options(router.find_options((0, 0), (1000, 0))) == [("easy", "beginner", 1360)]


def test_longer_route_with_more_busy_road_is_easy_where_it_avoids_walking(create_router):
    router = create_router(*create_cycleway_with_busy_section(), *create_streets("highway=footway"))

    assert router.list_distances((0, 0), (1000, 0)) == [1400, 1360]
