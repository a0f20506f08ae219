"""Finds the point of the network where a route starts or ends."""

import math

import numpy as np
from numpy.typing import NDArray

from wattleway.core.geo import Coordinate
from wattleway.routing.arrays import RecordArray
from wattleway.routing.compilation import compile_function, compile_inline
from wattleway.routing.geometry import METERS_PER_DEGREE
from wattleway.routing.network import (
    COORDINATE_UNITS_PER_DEGREE,
    EDGES_PER_BLOCK,
    NO_COMPONENT,
    EdgeFlag,
    RoadClass,
    RoadNetwork,
)
from wattleway.routing.profiles import CostProfile
from wattleway.routing.search import NO_EDGE, EdgePosition, Endpoint

MAX_SNAP_DISTANCE_M = 2000.0
# A rider on a footpath starts on the street beside it, without walking to the next kerb ramp.
FOOTPATH_OR_CAR_PARK_PENALTY_M = 30.0
# A point that is near one of these on the map is usually above it, below it or behind a fence.
SEPARATED_FLAGS = (EdgeFlag.BRIDGE | EdgeFlag.TUNNEL | EdgeFlag.MOTORWAY).value
SEPARATED_PENALTY_M = 50.0


def snap_to_network(
    network: RoadNetwork, point: Coordinate, profile: CostProfile
) -> Endpoint | None:
    """Return the nearest point of a connected, permitted edge within MAX_SNAP_DISTANCE_M."""
    edge, fraction = _find_nearest_edge(
        network.edges,
        network.vertex_coordinates,
        network.block_bounds,
        Coordinate(float(point.lat), float(point.lon)),
        profile,
    )
    if edge == NO_EDGE:
        return None
    position = EdgePosition(edge, fraction)
    reverse_edge = int(network.edges["reverse_edge"][edge])
    if network.edges["component"][reverse_edge] != network.edges["component"][edge]:
        return position, position
    return position, EdgePosition(reverse_edge, 1 - fraction)


@compile_inline
def _project(origin: Coordinate, x: int, y: int) -> tuple[float, float]:
    """Convert coordinate units to metres east and north of `origin`."""
    east_degrees = x / COORDINATE_UNITS_PER_DEGREE - origin.lon
    north_degrees = y / COORDINATE_UNITS_PER_DEGREE - origin.lat
    east_m = east_degrees * METERS_PER_DEGREE * math.cos(math.radians(origin.lat))
    return east_m, north_degrees * METERS_PER_DEGREE


@compile_function
def _list_nearby_blocks(
    block_bounds: NDArray[np.int32], point: Coordinate
) -> list[tuple[float, int]]:
    """Return the distance and index of each block within the snap distance, nearest first."""
    blocks = []
    for block in range(len(block_bounds)):
        west, south = _project(point, block_bounds[block, 0], block_bounds[block, 1])
        east, north = _project(point, block_bounds[block, 2], block_bounds[block, 3])
        distance_m = math.sqrt(max(west, -east, 0.0) ** 2 + max(south, -north, 0.0) ** 2)
        if distance_m <= MAX_SNAP_DISTANCE_M:
            blocks.append((distance_m, block))
    return sorted(blocks)


@compile_inline
def _locate_on_line(line: NDArray[np.int32], point: Coordinate) -> tuple[float, float]:
    """Return the distance to the nearest point of `line`, and that point's share of its length."""
    best_distance_m, best_offset_m, line_length_m = np.inf, 0.0, 0.0
    for index in range(len(line) - 1):
        x, y = _project(point, line[index, 0], line[index, 1])
        end_x, end_y = _project(point, line[index + 1, 0], line[index + 1, 1])
        dx, dy = end_x - x, end_y - y
        length_m = math.sqrt(dx**2 + dy**2)
        share = min(max(-(x * dx + y * dy) / length_m**2, 0.0), 1.0)
        distance_m = math.sqrt((x + share * dx) ** 2 + (y + share * dy) ** 2)
        if distance_m < best_distance_m:
            best_distance_m, best_offset_m = distance_m, line_length_m + share * length_m
        line_length_m += length_m
    return best_distance_m, best_offset_m / line_length_m


@compile_inline
def _get_snap_penalty_m(edge: np.void, profile: CostProfile) -> float:
    penalty_m = SEPARATED_PENALTY_M if edge["flags"] & SEPARATED_FLAGS else 0.0
    if edge["road_class"] == RoadClass.WALK.value or edge["flags"] & EdgeFlag.CAR_PARK.value:
        penalty_m += FOOTPATH_OR_CAR_PARK_PENALTY_M
    if edge["road_class"] == RoadClass.BUSY.value:
        penalty_m += profile.busy_snap_penalty_m
    return penalty_m


@compile_function
def _find_nearest_edge(
    edges: RecordArray,
    vertex_coordinates: NDArray[np.int32],
    block_bounds: NDArray[np.int32],
    point: Coordinate,
    profile: CostProfile,
) -> tuple[int, float]:
    best_score, best_edge, best_fraction = np.inf, NO_EDGE, 0.0
    for block_distance_m, block in _list_nearby_blocks(block_bounds, point):
        if block_distance_m > best_score:
            break
        for index in range(block * EDGES_PER_BLOCK, min((block + 1) * EDGES_PER_BLOCK, len(edges))):
            edge = edges[index]
            if edge["component"] == NO_COMPONENT:
                continue
            first, last = edge["first_vertex"], edge["last_vertex"]
            line = vertex_coordinates[min(first, last) : max(first, last) + 1]
            distance_m, fraction = _locate_on_line(line, point)
            score = distance_m + _get_snap_penalty_m(edge, profile)
            if distance_m <= MAX_SNAP_DISTANCE_M and score < best_score:
                best_score, best_edge = score, index
                best_fraction = fraction if first < last else 1 - fraction
    return best_edge, best_fraction
