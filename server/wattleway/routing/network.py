"""The road network: a directed graph in flat arrays.

A way is split at its junctions (nodes). Each piece gives two edges, one for each direction, which
share the vertices of its geometry. Edges are sorted by start node, and nodes along a Z-order
curve, so that neighbours on the ground are neighbours in memory.

A change to these arrays, or to the costs in them, needs a new `FORMAT_VERSION`.
"""

from dataclasses import dataclass
from enum import IntEnum, IntFlag, auto

import numpy as np
from numpy.typing import NDArray

from wattleway.routing.arrays import BoolArray, IndexArray, RecordArray, enumerate_ranges

FORMAT_VERSION = 3

# OpenStreetMap's own precision, so that a coordinate identifies a node.
COORDINATE_UNITS_PER_DEGREE = 10_000_000
EDGES_PER_BLOCK = 256
LANDMARK_COUNT = 16
# The component of an edge that is prohibited, or not connected to a usable network.
NO_COMPONENT = -1
NO_NAME = 0


class RoadClass(IntEnum):
    """The stored form of `schemas.RoadType`, with the same member names."""

    CYCLEWAY = 0
    QUIET = 1
    MODERATE = 2
    BUSY = 3
    WALK = 4


class EdgeFlag(IntFlag):
    NONE = 0
    BIKE_LANE = auto()
    BRIDGE = auto()
    CAR_PARK = auto()
    HEAVY_TRAFFIC = auto()
    MOTORWAY = auto()
    ROUNDABOUT = auto()
    SERVICE_ROAD = auto()
    SHARED_PATH = auto()
    SIGNED_ROUTE = auto()
    STEPS = auto()
    TRAIL = auto()
    TUNNEL = auto()
    UNSEALED = auto()
    UNKNOWN_SURFACE = auto()


NODE_DTYPE = np.dtype(
    [
        ("first_edge", "i4"),
        ("edge_count", "i2"),
        # How many of the ways that meet here are busy roads, counting each side of the node.
        ("busy_arm_count", "i1"),
        ("has_signals", "?"),
        ("has_zebra_crossing", "?"),
        # Of crossing the busy road here. 0 where there is none, or signals control it.
        ("crossing_stress", "f4"),
    ],
    align=True,
)

EDGE_DTYPE = np.dtype(
    [
        ("end_node", "i4"),
        ("reverse_edge", "i4"),
        # Inclusive. last_vertex is the smaller one for an edge against the way's direction.
        ("first_vertex", "i4"),
        ("last_vertex", "i4"),
        ("name_index", "i4"),
        ("component", "i4"),
        # Bit n forbids the turn onto the nth edge that leaves end_node.
        ("forbidden_turns", "i4"),
        ("length_m", "f4"),
        ("stress", "f4"),
        ("start_bearing", "i2"),
        ("end_bearing", "i2"),
        ("flags", "u2"),
        ("road_class", "u1"),
    ],
    align=True,
)


@dataclass(frozen=True)
class RoadNetwork:
    nodes: RecordArray
    edges: RecordArray
    # [vertex, longitude or latitude], in coordinate units.
    vertex_coordinates: NDArray[np.int32]
    # NaN where elevation is unknown.
    vertex_elevations_m: NDArray[np.float32]
    # [block, west south east north]: the bounding box of each EDGES_PER_BLOCK edges.
    block_bounds: NDArray[np.int32]
    # [profile, edge]. Infinite for an edge with NO_COMPONENT.
    edge_costs: NDArray[np.float32]
    # [profile, edge, landmark]: the cost from the edge's start to the landmark, in landmark units.
    landmark_costs: NDArray[np.uint16]
    # [profile, landmark]
    landmark_units: NDArray[np.float32]
    name_bytes: NDArray[np.uint8]
    name_offsets: NDArray[np.int64]

    def get_name(self, name_index: int) -> str | None:
        start, end = self.name_offsets[name_index : name_index + 2]
        return self.name_bytes[start:end].tobytes().decode() or None


def has_flag(edges: RecordArray, flags: EdgeFlag) -> BoolArray:
    """Return whether each edge has any of `flags`."""
    return np.asarray(edges["flags"] & flags.value, dtype=bool)


def is_road(edges: RecordArray) -> BoolArray:
    """Return whether each edge is neither a cycleway nor walked."""
    road_classes = edges["road_class"]
    return np.asarray((road_classes != RoadClass.CYCLEWAY) & (road_classes != RoadClass.WALK))


def list_exits(nodes: RecordArray) -> tuple[IndexArray, IndexArray]:
    """Return two parallel arrays: an index into `nodes`, and an edge that leaves that node."""
    node_indices, exit_offsets = enumerate_ranges(nodes["edge_count"])
    return node_indices, nodes["first_edge"][node_indices] + exit_offsets


def list_vertices(edges: RecordArray) -> tuple[IndexArray, IndexArray]:
    """Return two parallel arrays: an index into `edges`, and each of its vertices in order."""
    spans = edges["last_vertex"] - edges["first_vertex"]
    edge_indices, offsets = enumerate_ranges(np.abs(spans) + 1)
    steps = np.sign(spans)[edge_indices]
    return edge_indices, edges["first_vertex"][edge_indices] + offsets * steps
