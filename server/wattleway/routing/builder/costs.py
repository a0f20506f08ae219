"""Computes each edge's stress and its cost in each profile, in metres of flat cycleway."""

import numpy as np
from numpy.typing import NDArray

from wattleway.routing.arrays import FloatArray, RecordArray
from wattleway.routing.builder.topology import Topology
from wattleway.routing.geometry import measure_bearings, subtract_bearings
from wattleway.routing.network import NO_COMPONENT, EdgeFlag, RoadClass, has_flag
from wattleway.routing.profiles import COST_PROFILES
from wattleway.routing.search import MIN_SIDE_TURN_DEGREES

TRAFFIC_STRESS_PER_M = {
    RoadClass.CYCLEWAY: 0.0,
    RoadClass.QUIET: 0.25,
    RoadClass.MODERATE: 0.9,
    RoadClass.BUSY: 6.5,
    RoadClass.WALK: 0.0,
}
TRAFFIC_FACTOR_BY_FLAG = {
    EdgeFlag.HEAVY_TRAFFIC: 1.5,
    EdgeFlag.BIKE_LANE: 0.7,
    EdgeFlag.SIGNED_ROUTE: 0.7,
}

WALK_STRESS_PER_M = 8.5
# A footway this long between junctions is usually a bush walk. Each further metre counts double.
MAX_FOOTPATH_LENGTH_M = 200.0
# A moderate road this long between junctions, with no mapped surface, is often a gravel back road.
MAX_TOWN_BLOCK_LENGTH_M = 400.0
BACK_ROAD_STRESS_PER_M = 1.5
OBSTACLE_STRESS_PER_M = {
    EdgeFlag.STEPS: 60.0,
    EdgeFlag.UNSEALED: 2.5,
    EdgeFlag.TRAIL: 5.5,
    EdgeFlag.CAR_PARK: 2.0,
    EdgeFlag.MOTORWAY: 0.5,
    EdgeFlag.SERVICE_ROAD: 0.3,
}

# Each metre of height beyond these gradients adds stress.
MAX_COMFORTABLE_CLIMB_GRADIENT = 0.05
MAX_COMFORTABLE_DESCENT_GRADIENT = 0.08
STRESS_PER_STEEP_ASCENT_M = 50.0
STRESS_PER_STEEP_DESCENT_M = 20.0
# A steeper value is an error of the elevation model, such as a path at the foot of a cliff.
MAX_PLAUSIBLE_GRADIENT = 0.2

# Labels rank routes by traffic. Other stress counts enough to keep a bush track or a steep
# shortcut from being labelled easy.
NON_TRAFFIC_WEIGHT = 0.5

# A corner within an edge slows the rider, but needs no decision.
CORNER_SHARE_OF_TURN_COST = 0.6


def compute_edge_costs(topology: Topology, elevations_m: FloatArray) -> NDArray[np.float32]:
    """Set `stress` on every edge, and return the costs as [profile, edge]."""
    edges = topology.edges
    traffic_stress = _compute_traffic_stress(edges)
    obstacle_stress = _compute_obstacle_stress(edges)
    ascents_m, steepness_stress = _measure_hills(topology, elevations_m)
    corner_counts = _count_corners(topology)
    edges["stress"] = traffic_stress + NON_TRAFFIC_WEIGHT * (obstacle_stress + steepness_stress)
    costs = [
        edges["length_m"]
        + profile.traffic_weight * traffic_stress
        + profile.obstacle_weight * obstacle_stress
        + profile.steepness_weight * steepness_stress
        + profile.cost_per_ascent_m * ascents_m
        + profile.turn_cost * CORNER_SHARE_OF_TURN_COST * corner_counts
        for profile in COST_PROFILES
    ]
    return np.where(edges["component"] == NO_COMPONENT, np.inf, costs).astype(np.float32)


def _compute_traffic_stress(edges: RecordArray) -> FloatArray:
    stress_by_class = np.array([TRAFFIC_STRESS_PER_M[road_class] for road_class in RoadClass])
    stress: FloatArray = stress_by_class[edges["road_class"]] * edges["length_m"]
    for flag, factor in TRAFFIC_FACTOR_BY_FLAG.items():
        stress[has_flag(edges, flag)] *= factor
    return stress


def _compute_obstacle_stress(edges: RecordArray) -> FloatArray:
    walked_m = edges["length_m"] * (edges["road_class"] == RoadClass.WALK)
    stress = WALK_STRESS_PER_M * (walked_m + np.maximum(walked_m - MAX_FOOTPATH_LENGTH_M, 0))
    is_moderate = edges["road_class"] == RoadClass.MODERATE
    back_road_m = edges["length_m"] * (is_moderate & has_flag(edges, EdgeFlag.UNKNOWN_SURFACE))
    stress += BACK_ROAD_STRESS_PER_M * np.maximum(back_road_m - MAX_TOWN_BLOCK_LENGTH_M, 0)
    for flag, stress_per_m in OBSTACLE_STRESS_PER_M.items():
        stress += stress_per_m * edges["length_m"] * has_flag(edges, flag)
    return np.asarray(stress, float)


def _measure_hills(topology: Topology, elevations_m: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return each edge's ascent and steepness stress. Unknown elevation counts as flat."""
    lengths_m = np.diff(topology.distances_m)
    max_rises_m = MAX_PLAUSIBLE_GRADIENT * lengths_m
    rises_m = np.nan_to_num(np.diff(elevations_m)).clip(-max_rises_m, max_rises_m)

    def sum_rise_beyond(gradient: float) -> FloatArray:
        forward, backward = (
            np.append(0, np.cumsum(np.maximum(sign * rises_m - gradient * lengths_m, 0)))
            for sign in (1, -1)
        )
        first, last = topology.edges["first_vertex"], topology.edges["last_vertex"]
        totals: FloatArray = np.where(
            first < last, forward[last] - forward[first], backward[first] - backward[last]
        )
        return totals

    steep_ascents_m = sum_rise_beyond(MAX_COMFORTABLE_CLIMB_GRADIENT)
    # An edge descends as much as its reverse climbs.
    reverse_edges = topology.edges["reverse_edge"]
    steep_descents_m = sum_rise_beyond(MAX_COMFORTABLE_DESCENT_GRADIENT)[reverse_edges]
    return sum_rise_beyond(0), (
        STRESS_PER_STEEP_ASCENT_M * steep_ascents_m + STRESS_PER_STEEP_DESCENT_M * steep_descents_m
    )


def _count_corners(topology: Topology) -> FloatArray:
    bearings = measure_bearings(topology.coordinates[:-1], topology.coordinates[1:])
    is_corner = np.abs(subtract_bearings(bearings[1:], bearings[:-1])) >= MIN_SIDE_TURN_DEGREES
    # totals[n] counts the corners up to and including vertex n.
    totals = np.append(0, np.cumsum(is_corner))
    first, last = topology.edges["first_vertex"], topology.edges["last_vertex"]
    return np.asarray(totals[np.maximum(first, last) - 1] - totals[np.minimum(first, last)], float)
