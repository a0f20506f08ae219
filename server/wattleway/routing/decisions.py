"""Finds the junctions of a route at which a rider may need an instruction."""

from dataclasses import dataclass

import numpy as np

from wattleway.routing.arrays import BoolArray, IndexArray, RecordArray
from wattleway.routing.geometry import subtract_bearings
from wattleway.routing.network import (
    NO_COMPONENT,
    EdgeFlag,
    RoadClass,
    RoadNetwork,
    has_flag,
    is_road,
    list_exits,
)
from wattleway.routing.route import Route

MIN_TURN_DEGREES = 40
# Another exit can be mistaken for the route unless it turns at least this much further.
MIN_OBVIOUS_DEGREES = 15


@dataclass(frozen=True)
class Decisions:
    """One value for each junction of a route."""

    is_decision: BoolArray
    # -1 to keep left at a fork, 1 to keep right, and 0 where there is no fork.
    fork_sides: IndexArray
    # Whether a street that the route does not take leaves the junction.
    has_side_street: BoolArray


def classify_way_kinds(edges: RecordArray) -> IndexArray:
    """Return the road class of each cycleway and footpath, and QUIET for every road."""
    return np.where(is_road(edges), RoadClass.QUIET.value, edges["road_class"])


def identify_ways(edges: RecordArray) -> IndexArray:
    """Return equal numbers for edges that a rider sees as one way: same name, same kind of way."""
    return np.asarray(edges["name_index"] * len(RoadClass) + classify_way_kinds(edges))


def find_decisions(network: RoadNetwork, route: Route) -> Decisions:
    junctions, exits = _list_other_exits(network, route)
    incoming, outgoing = route.edges[junctions], route.edges[junctions + 1]
    route_angles = route.turn_angles[junctions]
    exit_angles = subtract_bearings(exits["start_bearing"], incoming["end_bearing"])

    is_mistakable = (_rank_prominence(exits) >= _rank_prominence(outgoing)) & (
        np.abs(exit_angles) < np.abs(route_angles) + MIN_OBVIOUS_DEGREES
    )
    is_turn = np.abs(route_angles) >= MIN_TURN_DEGREES
    continues_way = identify_ways(exits) == identify_ways(incoming)
    is_fork = is_mistakable & ~is_turn & continues_way
    fork_sides = np.zeros(len(route.junctions), int)
    fork_sides[junctions[is_fork]] = np.sign(route_angles - exit_angles)[is_fork]

    is_decision = (np.diff(identify_ways(route.edges)) != 0) | route.is_reversal
    is_decision[junctions[is_fork | (is_turn & (is_mistakable | continues_way))]] = True
    is_side_street = is_road(exits) & ~has_flag(exits, EdgeFlag.CAR_PARK | EdgeFlag.TRAIL)
    return Decisions(
        is_decision=is_decision,
        fork_sides=fork_sides,
        has_side_street=np.isin(np.arange(len(route.junctions)), junctions[is_side_street]),
    )


def _list_other_exits(network: RoadNetwork, route: Route) -> tuple[IndexArray, RecordArray]:
    """Return two parallel arrays: a junction, and a permitted exit that the route passes there."""
    junctions, exit_indices = list_exits(route.junctions)
    exits = network.edges[exit_indices]
    is_other = (
        (exits["component"] != NO_COMPONENT)
        & (exits["reverse_edge"] != route.edge_indices[junctions])
        & (exit_indices != route.edge_indices[junctions + 1])
    )
    return junctions[is_other], exits[is_other]


def _rank_prominence(edges: RecordArray) -> IndexArray:
    """Return 0 for a footpath, 1 for a driveway, lane or trail, and 2 for a street or cycleway."""
    is_minor = has_flag(edges, EdgeFlag.SERVICE_ROAD | EdgeFlag.TRAIL)
    return np.where(edges["road_class"] == RoadClass.WALK, 0, 2 - is_minor)
