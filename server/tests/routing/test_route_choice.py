import pytest

from tests.routing.osm_maps import Node, Relation, Way, create_detour
from tests.routing.routers import get_warnings


def test_every_route_takes_a_300_m_ramp_instead_of_20_m_of_steps(create_router):
    router = create_router(
        Way([(0, 0), (20, 0)], "highway=steps"), create_detour(0, 20, 300, "highway=cycleway")
    )

    assert router.list_distances((0, 0), (20, 0)) == [300]


def test_every_route_takes_a_250_m_street_instead_of_100_m_of_footway(create_router):
    router = create_router(Way([(0, 0), (100, 0)], "highway=footway"), create_detour(0, 100, 250))

    assert router.list_distances((0, 0), (100, 0)) == [250]


def test_footway_with_bicycle_permission_is_ridden(create_router):
    router = create_router(
        Way([(0, 0), (100, 0)], "highway=footway, bicycle=yes"), create_detour(0, 100, 250)
    )

    assert router.list_distances((0, 0), (100, 0)) == [100]


def test_easy_takes_a_longer_cycleway_and_direct_takes_the_trunk_road(create_router):
    router = create_router(
        Way([(0, 0), (2000, 0)], "highway=trunk"), create_detour(0, 2000, 2600, "highway=cycleway")
    )

    options = router.find_options((0, 0), (2000, 0))

    assert [(option.label, option.distance_m) for option in options] == [
        ("easy", 2600),
        ("direct", 2000),
    ]


def test_easy_prefers_a_slightly_longer_cycleway_to_a_quiet_street(create_router):
    router = create_router(
        Way([(0, 0), (4000, 0)]), create_detour(0, 4000, 4300, "highway=cycleway")
    )

    assert router.find_easy_option((0, 0), (4000, 0)).distance_m == 4300


@pytest.mark.parametrize(
    "tags",
    [
        "highway=service, service=parking_aisle",
        "highway=track",
        "highway=path",
        "highway=cycleway, surface=gravel",
    ],
)
def test_easy_takes_a_street_instead_of_a_rough_or_awkward_shortcut(create_router, tags):
    router = create_router(Way([(0, 0), (500, 0)], tags), create_detour(0, 500, 800))

    assert router.find_easy_option((0, 0), (500, 0)).distance_m == 800


def test_easy_prefers_a_signed_bike_route(create_router):
    signed_street = create_detour(0, 2000, 2260)
    router = create_router(
        signed_street,
        create_detour(0, 2000, 2200, side=-1),
        Relation([("", signed_street)], "type=route, route=bicycle"),
    )

    assert router.find_easy_option((0, 0), (2000, 0)).distance_m == 2260


def test_easy_detours_to_cross_a_busy_road_at_signals(create_router):
    router = create_router(
        Way([(200, -100), (200, 0), (200, 200), (200, 300)], "highway=primary"),
        Way([(0, 0), (200, 0), (400, 0)]),
        Way([(0, 0), (0, 200), (200, 200), (400, 200), (400, 0)]),
        Node((200, 200), "highway=traffic_signals"),
    )

    assert router.list_distances((0, 0), (400, 0)) == [800, 400]


def test_direct_stays_on_the_highway_instead_of_a_longer_back_road(create_router):
    router = create_router(
        Way([(0, 0), (20_000, 0)], "highway=secondary"),
        create_detour(0, 20_000, 22_000, "highway=unclassified"),
    )

    assert router.list_distances((0, 0), (20_000, 0))[-1] == 20_000


def test_motorway_without_bicycle_permission_is_not_used(create_router):
    router = create_router(*create_link("highway=motorway, oneway=no"))

    assert router.find_options((0, 0), (1200, 0)) == []


@pytest.mark.parametrize("permission", ["yes", "designated"])
def test_motorway_with_bicycle_permission_is_used_with_a_warning(create_router, permission):
    router = create_router(*create_link(f"highway=motorway, oneway=no, bicycle={permission}"))

    option = router.find_easy_option((0, 0), (1200, 0))

    assert get_warnings(option)["motorway"].distance_m == 1000


def test_ferry_is_not_used(create_router):
    router = create_router(*create_link("route=ferry, bicycle=yes"))

    assert router.find_options((0, 0), (1200, 0)) == []


def create_link(tags):
    """Return two streets, and a way with `tags` that is the only link between them."""
    return Way([(0, 0), (100, 0)]), Way([(100, 0), (1100, 0)], tags), Way([(1100, 0), (1200, 0)])
