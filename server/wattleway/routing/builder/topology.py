"""Splits ways into nodes and directed edges. GDAL gives no node ids, so ways join by coordinate."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, RecordArray
from wattleway.routing.builder.extract import Ways
from wattleway.routing.geometry import (
    METERS_PER_DEGREE,
    interpolate_points,
    measure_bearings,
    measure_cumulative_distances,
)
from wattleway.routing.network import (
    COORDINATE_UNITS_PER_DEGREE,
    EDGE_DTYPE,
    NODE_DTYPE,
    list_vertices,
)

NO_NODE = -1
# Long enough to ignore a kink in the last metres before a junction.
BEARING_BASELINE_M = 12.0


@dataclass(frozen=True)
class Topology:
    """The graph under construction. Later build steps fill in the fields of its records."""

    nodes: RecordArray
    edges: RecordArray
    # One value for each node, ascending.
    node_keys: NDArray[np.uint64]
    # One value for each edge.
    is_permitted: BoolArray
    has_traffic: BoolArray
    # One value for each vertex. A difference of distances has meaning within one way only.
    coordinates: FloatArray
    distances_m: FloatArray

    @property
    def start_nodes(self) -> IndexArray:
        return np.asarray(self.edges["end_node"][self.edges["reverse_edge"]])

    @cached_property
    def node_coordinates(self) -> FloatArray:
        return np.asarray(self.coordinates[self.edges["first_vertex"][self.nodes["first_edge"]]])

    def find_nodes(self, coordinates: FloatArray) -> IndexArray:
        """Return the node at each coordinate, or NO_NODE."""
        indices, is_found = _search_keys(self.node_keys, coordinates)
        return np.where(is_found, indices, NO_NODE)

    def find_adjacent_nodes(self, coordinates: FloatArray) -> IndexArray:
        """Return an end of a permitted edge that has a vertex at each coordinate, or NO_NODE."""
        is_forward = self.edges["first_vertex"] < self.edges["last_vertex"]
        is_usable = self.is_permitted | self.is_permitted[self.edges["reverse_edge"]]
        edges = self.edges[is_forward & is_usable]
        edge_indices, vertices = list_vertices(edges)
        vertex_keys = _encode_z_order(self.coordinates[vertices])
        order = np.argsort(vertex_keys)
        indices, is_found = _search_keys(vertex_keys[order], coordinates)
        return np.where(is_found, edges["end_node"][edge_indices[order[indices]]], NO_NODE)

    def create_node_mask(self, coordinates: FloatArray) -> BoolArray:
        """Return whether each node is at one of `coordinates`."""
        return np.isin(np.arange(len(self.nodes)), self.find_nodes(coordinates))

    def project(self, coordinates: FloatArray) -> FloatArray:
        """Convert to metres on a plane: exact at the median latitude, within 7% across NSW."""
        longitude_scale = np.cos(np.radians(np.median(self.node_coordinates[:, 1])))
        return np.asarray(coordinates * (longitude_scale, 1) * METERS_PER_DEGREE)


def build_topology(ways: Ways, split_coordinates: FloatArray) -> Topology:
    """Split each way at its junctions and at `split_coordinates`."""
    vertex_keys = _encode_z_order(ways.coordinates)
    node_vertices = _find_node_vertices(ways, vertex_keys, _encode_z_order(split_coordinates))
    node_keys, node_indices = np.unique(vertex_keys[node_vertices], return_inverse=True)

    # Positions in node_vertices: every forward edge, then every backward edge.
    piece_starts = np.flatnonzero(np.diff(ways.way_indices[node_vertices]) == 0)
    starts = np.concatenate((piece_starts, piece_starts + 1))
    ends = np.concatenate((piece_starts + 1, piece_starts))
    way_indices = ways.way_indices[node_vertices[starts]]
    directions = ways.directions[way_indices, (starts > ends).astype(int)]
    distances_m = measure_cumulative_distances(ways.coordinates)
    order = np.argsort(node_indices[starts], kind="stable")

    edges = np.zeros(len(starts), EDGE_DTYPE)
    edges["first_vertex"], edges["last_vertex"] = node_vertices[starts], node_vertices[ends]
    edges["end_node"] = node_indices[ends]
    # Before sorting, an edge's reverse is half the array away; argsort(order) is its sorted index.
    edges["reverse_edge"] = np.roll(np.argsort(order), len(piece_starts))
    edges["name_index"] = ways.name_indices[way_indices]
    edges["road_class"], edges["flags"] = directions["road_class"], directions["flags"]
    _measure_edges(edges, ways.coordinates, distances_m)

    nodes = np.zeros(len(node_keys), NODE_DTYPE)
    nodes["edge_count"] = np.bincount(node_indices[starts])
    nodes["first_edge"] = np.cumsum(nodes["edge_count"]) - nodes["edge_count"]
    return Topology(
        nodes=nodes,
        edges=edges[order],
        node_keys=node_keys,
        is_permitted=directions["is_permitted"][order],
        has_traffic=directions["has_traffic"][order],
        coordinates=ways.coordinates,
        distances_m=distances_m,
    )


def convert_to_coordinate_units(coordinates: FloatArray) -> NDArray[np.int32]:
    return np.round(coordinates * COORDINATE_UNITS_PER_DEGREE).astype(np.int32)


def _encode_z_order(coordinates: FloatArray) -> NDArray[np.uint64]:
    """Interleave the bits of longitude and latitude. Equal keys mean equal coordinates."""
    bits = convert_to_coordinate_units(coordinates).astype(np.uint32).astype(np.uint64)
    for shift, mask in (
        (16, 0x0000FFFF0000FFFF),
        (8, 0x00FF00FF00FF00FF),
        (4, 0x0F0F0F0F0F0F0F0F),
        (2, 0x3333333333333333),
        (1, 0x5555555555555555),
    ):
        bits |= bits << np.uint64(shift)
        bits &= np.uint64(mask)
    return bits[:, 0] | bits[:, 1] << np.uint64(1)


def _search_keys(
    sorted_keys: NDArray[np.uint64], coordinates: FloatArray
) -> tuple[IndexArray, BoolArray]:
    """Return each coordinate's index in `sorted_keys`, and whether its key is at that index."""
    keys = _encode_z_order(coordinates)
    indices = np.searchsorted(sorted_keys, keys).clip(max=len(sorted_keys) - 1)
    return indices, sorted_keys[indices] == keys


def _find_node_vertices(
    ways: Ways, vertex_keys: NDArray[np.uint64], split_keys: NDArray[np.uint64]
) -> IndexArray:
    """Return the vertices that end a way, are shared, or have one of `split_keys`."""
    _, key_indices, key_counts = np.unique(
        np.concatenate((vertex_keys, split_keys)), return_inverse=True, return_counts=True
    )
    is_shared = key_counts[key_indices[: len(vertex_keys)]] > 1
    is_way_boundary = np.diff(ways.way_indices, prepend=-1, append=-1) != 0
    return np.flatnonzero(is_shared | is_way_boundary[:-1] | is_way_boundary[1:])


def _measure_edges(edges: RecordArray, coordinates: FloatArray, distances_m: FloatArray) -> None:
    starts_m, ends_m = distances_m[edges["first_vertex"]], distances_m[edges["last_vertex"]]
    baselines_m = np.clip(ends_m - starts_m, -BEARING_BASELINE_M, BEARING_BASELINE_M)
    after_start = interpolate_points(coordinates, distances_m, starts_m + baselines_m)
    before_end = interpolate_points(coordinates, distances_m, ends_m - baselines_m)
    edges["length_m"] = np.abs(ends_m - starts_m)
    edges["start_bearing"] = measure_bearings(
        coordinates[edges["first_vertex"]], after_start
    ).round()
    edges["end_bearing"] = measure_bearings(before_end, coordinates[edges["last_vertex"]]).round()
