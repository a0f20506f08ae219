"""Reads turn restrictions through a node, and sets each edge's forbidden turns."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import shapely

from wattleway.osm.reader import read_layer
from wattleway.routing.arrays import FloatArray
from wattleway.routing.builder.topology import NO_NODE, Topology
from wattleway.routing.geometry import subtract_bearings
from wattleway.routing.network import RoadClass

ALL_TURNS = -1
# Most specific first. A restriction that applies at some hours is treated as permanent.
RESTRICTION_KEYS = ("restriction:bicycle", "restriction", "restriction:conditional")


@dataclass(frozen=True)
class TurnRestriction:
    # Such as no_right_turn or only_straight_on.
    kind: str
    via: FloatArray
    # The coordinates of the two ways, in the relation's order. GDAL does not give their roles.
    lines: tuple[FloatArray, ...]


def read_turn_restrictions(extract_path: Path) -> Iterator[TurnRestriction]:
    layer = read_layer(
        extract_path,
        "other_relations",
        ("type", "except", *RESTRICTION_KEYS),
        where="type IN ('restriction', 'restriction:bicycle')",
        area_keys=(),
    )
    for geometry, tags in zip(layer.geometries, layer.iter_tags(), strict=True):
        kind = next((tags[key] for key in RESTRICTION_KEYS if key in tags), "")
        if not kind.startswith(("no_", "only_")) or "bicycle" in tags.get("except", ""):
            continue
        members = [shapely.get_coordinates(part) for part in shapely.get_parts(geometry)]
        points = [member[0] for member in members if len(member) == 1]
        lines = tuple(member for member in members if len(member) > 1)
        if len(points) == 1 and len(lines) == 2:
            yield TurnRestriction(kind.partition("@")[0].strip(), points[0], lines)


def forbid_turns(
    topology: Topology, restrictions: Iterator[TurnRestriction], barriers: FloatArray
) -> None:
    """Forbid turns onto prohibited edges, through barriers and against restrictions.

    A U-turn is allowed at a dead end, and away from junctions on a quiet street or a path.
    """
    nodes, edges, start_nodes = topology.nodes, topology.edges, topology.start_nodes
    exit_bits = 1 << (np.arange(len(edges)) - nodes["first_edge"][start_nodes])
    permitted_exits = np.zeros(len(nodes), np.int64)
    np.add.at(permitted_exits, start_nodes, exit_bits * topology.is_permitted)

    u_turns = permitted_exits[edges["end_node"]] & exit_bits[edges["reverse_edge"]]
    allowed_turns = permitted_exits[edges["end_node"]] & ~u_turns
    allowed_turns[topology.create_node_mask(barriers)[edges["end_node"]]] = 0
    for restriction in restrictions:
        if turn := _find_restricted_turn(topology, restriction):
            incoming, outgoing = turn
            is_mandatory = restriction.kind.startswith("only_")
            allowed_turns[incoming] &= exit_bits[outgoing] if is_mandatory else ~exit_bits[outgoing]
    is_junction = nodes["edge_count"][edges["end_node"]] > 2
    is_in_traffic = np.isin(edges["road_class"], (RoadClass.MODERATE, RoadClass.BUSY))
    allowed_turns |= u_turns * ((allowed_turns == 0) | ~(is_junction | is_in_traffic))
    edges["forbidden_turns"] = np.where(topology.is_permitted, ~allowed_turns, ALL_TURNS)


def _find_restricted_turn(
    topology: Topology, restriction: TurnRestriction
) -> tuple[int, int] | None:
    """Return the incoming and outgoing edge, or None if a member is not in the network.

    Of the two possible turns, this takes the one that traffic can make, then the one to the side
    that the restriction names, then the one in the relation's order.
    """
    [node] = topology.find_nodes(restriction.via[np.newaxis])
    if node == NO_NODE:
        return None
    first, second = (_find_exit(topology, node, line) for line in restriction.lines)
    if first is None or second is None:
        return None
    edges = topology.edges
    # The sign of the turn angle that the restriction names, or 0 for straight on and U-turns.
    side = ("right" in restriction.kind) - ("left" in restriction.kind)

    def rate_turn(turn: tuple[int, int]) -> tuple[bool, bool]:
        angle = subtract_bearings(edges["start_bearing"][turn[1]], edges["end_bearing"][turn[0]])
        return bool(topology.has_traffic[list(turn)].all()), bool(angle * side > 0)

    reverse_edges = edges["reverse_edge"]
    return max((reverse_edges[first], second), (reverse_edges[second], first), key=rate_turn)


def _find_exit(topology: Topology, node_index: int, line: FloatArray) -> int | None:
    """Return the edge that leaves the node along `line`."""
    node = topology.nodes[node_index]
    for edge_index in range(node["first_edge"], node["first_edge"] + node["edge_count"]):
        edge = topology.edges[edge_index]
        second_vertex = edge["first_vertex"] + np.sign(edge["last_vertex"] - edge["first_vertex"])
        if (line == topology.coordinates[second_vertex]).all(axis=1).any():
            return edge_index
    return None
