"""Names each unnamed cycleway or footpath after the street that it runs beside."""

import numpy as np
import shapely
from numpy.typing import NDArray

from wattleway.routing.arrays import RecordArray
from wattleway.routing.builder.topology import Topology
from wattleway.routing.network import NO_NAME, EdgeFlag, has_flag, is_road, list_vertices

MAX_STREET_DISTANCE_M = 20.0
MIN_PATH_LENGTH_M = 15.0
# The sine of the largest angle between a path and the street beside it.
MAX_DIVERGENCE = 0.35
SAMPLE_FRACTIONS = (0.2, 0.5, 0.8)


def name_sidepaths(topology: Topology) -> None:
    edges = topology.edges
    is_forward = edges["first_vertex"] < edges["last_vertex"]
    is_path = ~is_road(edges)
    is_named = edges["name_index"] != NO_NAME
    streets = edges[
        is_forward & is_named & ~is_path & ~has_flag(edges, EdgeFlag.TUNNEL | EdgeFlag.MOTORWAY)
    ]
    path_indices = np.flatnonzero(
        is_forward & is_path & ~is_named & (edges["length_m"] >= MIN_PATH_LENGTH_M)
    )
    paths = edges[path_indices]
    if len(streets) == 0 or len(paths) == 0:
        return

    samples = shapely.line_interpolate_point(
        _create_lines(topology, paths)[:, np.newaxis], SAMPLE_FRACTIONS, normalized=True
    )
    street_tree = shapely.STRtree(_create_lines(topology, streets))
    (sample_indices, street_indices), nearest_distances_m = street_tree.query_nearest(
        samples.ravel(), MAX_STREET_DISTANCE_M, return_distance=True, all_matches=False
    )
    names, distances_m = np.full(samples.shape, NO_NAME), np.zeros(samples.shape)
    sampled_paths = paths[sample_indices // len(SAMPLE_FRACTIONS)]
    nearest_streets = streets[street_indices]
    is_same_level = has_flag(sampled_paths, EdgeFlag.BRIDGE) == has_flag(
        nearest_streets, EdgeFlag.BRIDGE
    )
    names.flat[sample_indices] = np.where(is_same_level, nearest_streets["name_index"], NO_NAME)
    distances_m.flat[sample_indices] = nearest_distances_m

    sampled_lengths_m = paths["length_m"] * np.ptp(SAMPLE_FRACTIONS)
    is_parallel = np.ptp(distances_m, axis=1) <= MAX_DIVERGENCE * sampled_lengths_m
    has_one_street = np.ptp(names, axis=1) == 0
    path_names = np.where(is_parallel & has_one_street, names[:, 0], NO_NAME)
    edges["name_index"][path_indices] = edges["name_index"][paths["reverse_edge"]] = path_names


def _create_lines(topology: Topology, edges: RecordArray) -> NDArray[np.object_]:
    edge_indices, vertices = list_vertices(edges)
    points = topology.project(topology.coordinates[vertices])
    return np.asarray(shapely.linestrings(points, indices=edge_indices))
