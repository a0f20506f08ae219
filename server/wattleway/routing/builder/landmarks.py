"""Precomputes the cost from every edge to a few landmarks, which gives A* its lower bounds.

A landmark helps most when it lies beyond the destination. One ring of them surrounds the whole
network, and another the densest city, where searches are the most common and the most costly.
"""

import os
from concurrent.futures import ThreadPoolExecutor
from itertools import product
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from wattleway.routing.arrays import FloatArray
from wattleway.routing.builder.topology import Topology
from wattleway.routing.network import LANDMARK_COUNT, NO_COMPONENT
from wattleway.routing.profiles import COST_PROFILES, CostProfile
from wattleway.routing.search import Graph, compute_costs_to_edge

CITY_LANDMARK_COUNT = 10
STATE_LANDMARK_COUNT = LANDMARK_COUNT - CITY_LANDMARK_COUNT
CITY_RADIUS_M = 28_000
MAX_CITY_COST = 200_000.0
DENSITY_CELL_SIZE_M = 20_000
MAX_STORED_COST = np.iinfo(np.uint16).max
# Each thread holds about 80 MB on the state network.
MAX_THREAD_COUNT = 4


class Landmark(NamedTuple):
    edge: int
    # Larger costs are clipped, which keeps the bounds valid and the 16-bit values precise.
    max_cost: float


def compute_landmark_costs(
    topology: Topology, edge_costs: NDArray[np.float32]
) -> tuple[NDArray[np.uint16], NDArray[np.float32]]:
    """Return the `landmark_costs` and `landmark_units` of a RoadNetwork."""
    landmarks = _select_landmarks(topology)
    stored_costs = np.empty((*edge_costs.shape, len(landmarks)), np.uint16)
    units = np.empty((len(COST_PROFILES), len(landmarks)), np.float32)

    def store_costs(profile: CostProfile, index: int) -> None:
        graph = Graph(topology.nodes, topology.edges, edge_costs[profile.array_index], profile)
        costs = compute_costs_to_edge(graph, *landmarks[index])
        unit = np.ceil(costs.max(initial=1, where=np.isfinite(costs)) / MAX_STORED_COST)
        stored_costs[profile.array_index, :, index] = np.minimum(costs / unit, MAX_STORED_COST)
        units[profile.array_index, index] = unit

    with ThreadPoolExecutor(min(os.cpu_count() or 1, MAX_THREAD_COUNT)) as executor:
        tasks = product(COST_PROFILES, range(len(landmarks)))
        for future in [executor.submit(store_costs, *task) for task in tasks]:
            future.result()
    return stored_costs, units


def _select_landmarks(topology: Topology) -> list[Landmark]:
    edges = topology.edges
    components = edges["component"]
    is_main = components == np.bincount(components[components != NO_COMPONENT]).argmax()
    state_edges = np.flatnonzero(is_main)
    points = topology.project(topology.coordinates[edges["first_vertex"][state_edges]])
    city_offsets = points - _find_densest_point(points)
    is_in_city = np.hypot(*city_offsets.T) <= CITY_RADIUS_M
    state_offsets = points - (points.min(axis=0) + points.max(axis=0)) / 2
    city_ring = state_edges[is_in_city][_select_ring(city_offsets[is_in_city], CITY_LANDMARK_COUNT)]
    state_ring = state_edges[_select_ring(state_offsets, STATE_LANDMARK_COUNT)]
    return [
        *(Landmark(edge, MAX_CITY_COST) for edge in city_ring),
        *(Landmark(edge, np.inf) for edge in state_ring),
    ]


def _find_densest_point(points: FloatArray) -> FloatArray:
    columns, rows = ((points - points.min(axis=0)) // DENSITY_CELL_SIZE_M).astype(int).T
    cells = columns * (rows.max() + 1) + rows
    return np.asarray(points[cells == np.bincount(cells).argmax()].mean(axis=0))


def _select_ring(offsets: FloatArray, count: int) -> list[int]:
    """Return the index of the outermost offset in each of `count` directions."""
    indices = []
    for angle in np.linspace(0, 2 * np.pi, count, endpoint=False):
        outward_m = offsets @ (np.cos(angle), np.sin(angle))
        sideways_m = offsets @ (-np.sin(angle), np.cos(angle))
        indices.append(int(np.argmax(outward_m - np.abs(sideways_m))))
    return indices
