from itertools import permutations

import pytest

from tests.routing.osm_maps import Node, Relation, Way, create_detour

WEST, EAST = (-100, 0), (110, 0)
THROUGH_DISTANCE_M, DETOUR_DISTANCE_M = 210, 1200


def create_shortcut(tags):
    """Return a street from WEST to EAST with a 10 m section that a 1 km detour avoids."""
    return (
        Way([WEST, (0, 0)]),
        Way([(0, 0), (5, 0), (10, 0)], f"highway=residential, {tags}"),
        Way([(10, 0), EAST]),
        create_detour(0, 10, 1000),
    )


@pytest.mark.parametrize("tags", ["access=private", "access=no", "vehicle=private", "bicycle=no"])
def test_routes_detour_around_a_closed_way(create_router, tags):
    router = create_router(*create_shortcut(tags))

    assert router.list_distances(WEST, EAST) == [DETOUR_DISTANCE_M]


@pytest.mark.parametrize("tags", ["access=private", "vehicle=private"])
def test_bicycle_permission_overrides_a_general_access_tag(create_router, tags):
    router = create_router(*create_shortcut(f"{tags}, bicycle=yes"))

    assert router.list_distances(WEST, EAST) == [THROUGH_DISTANCE_M]


@pytest.mark.parametrize(
    "tags",
    [
        "barrier=gate, bicycle=no",
        "barrier=gate, access=private",
        "barrier=gate, locked=yes",
        "barrier=stile",
    ],
)
def test_routes_detour_around_an_impassable_barrier(create_router, tags):
    router = create_router(*create_shortcut(""), Node((5, 0), tags))

    assert router.list_distances(WEST, EAST) == [DETOUR_DISTANCE_M]


@pytest.mark.parametrize(
    "tags", ["barrier=gate", "barrier=bollard", "barrier=gate, access=private, bicycle=yes"]
)
def test_routes_pass_an_open_barrier(create_router, tags):
    router = create_router(*create_shortcut(""), Node((5, 0), tags))

    assert router.list_distances(WEST, EAST) == [THROUGH_DISTANCE_M]


def test_oneway_street_is_ridden_forwards(create_router):
    router = create_router(*create_shortcut("oneway=yes"))

    assert router.list_distances(WEST, EAST) == [THROUGH_DISTANCE_M]


@pytest.mark.parametrize(
    "tags",
    [
        "oneway=yes",
        "oneway=yes, cycleway:left=track",
        "oneway=yes, cycleway:left=separate, cycleway:left:oneway=no",
        "oneway:bicycle=yes",
        "junction=roundabout",
    ],
)
def test_oneway_street_is_not_ridden_backwards(create_router, tags):
    router = create_router(*create_shortcut(tags))

    assert router.list_distances(EAST, WEST) == [DETOUR_DISTANCE_M]


@pytest.mark.parametrize(
    "tags",
    [
        "oneway=yes, cycleway:left=track, oneway:bicycle=no",
        "oneway=yes, cycleway=opposite_lane",
        "oneway=yes, cycleway:right=lane, cycleway:right:oneway=-1",
        "oneway=-1",
    ],
)
def test_contraflow_is_ridden_backwards(create_router, tags):
    router = create_router(*create_shortcut(tags))

    assert router.list_distances(EAST, WEST) == [THROUGH_DISTANCE_M]


SOUTH_END, EAST_END = (0, -100), (100, 0)
TURN_DISTANCE_M, AROUND_BLOCK_DISTANCE_M = 200, 400


def create_restricted_junction(tags, roles=("from", "via", "to"), to_point=EAST_END):
    """Return a block whose south-west corner restricts the traffic from SOUTH_END."""
    ways = {point: Way([(0, 0), point]) for point in (SOUTH_END, EAST_END, (0, 100))}
    members = {"from": ways[SOUTH_END], "via": (0, 0), "to": ways[to_point]}
    return (
        *ways.values(),
        Way([(0, 100), (100, 100), EAST_END]),
        Relation([(role, members[role]) for role in roles], f"type=restriction, {tags}"),
    )


@pytest.mark.parametrize("roles", list(permutations(("from", "via", "to"))), ids="-".join)
def test_no_right_turn_is_obeyed_in_any_member_order(create_router, roles):
    router = create_router(*create_restricted_junction("restriction=no_right_turn", roles))

    assert router.list_distances(SOUTH_END, EAST_END) == [AROUND_BLOCK_DISTANCE_M]


def test_no_right_turn_leaves_the_opposite_left_turn_open(create_router):
    router = create_router(*create_restricted_junction("restriction=no_right_turn"))

    assert router.list_distances(EAST_END, SOUTH_END) == [TURN_DISTANCE_M]


def test_only_straight_on_forbids_the_other_turns(create_router):
    router = create_router(
        *create_restricted_junction("restriction=only_straight_on", to_point=(0, 100))
    )

    assert router.list_distances(SOUTH_END, EAST_END) == [AROUND_BLOCK_DISTANCE_M]


def test_restriction_at_some_hours_is_always_obeyed(create_router):
    tags = "restriction:conditional=no_right_turn @ (Mo-Fr 06:00-10:00)"
    router = create_router(*create_restricted_junction(tags))

    assert router.list_distances(SOUTH_END, EAST_END) == [AROUND_BLOCK_DISTANCE_M]


def test_restriction_that_excepts_bicycles_is_ignored(create_router):
    router = create_router(
        *create_restricted_junction("restriction=no_right_turn, except=bus;bicycle")
    )

    assert router.list_distances(SOUTH_END, EAST_END) == [TURN_DISTANCE_M]
