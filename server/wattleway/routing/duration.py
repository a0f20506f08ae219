"""One speed model for every label, so that the times of the cards are comparable."""

import numpy as np

from wattleway.routing.network import EdgeFlag, RoadClass, has_flag
from wattleway.routing.route import Route
from wattleway.routing.terrain import Terrain

SPEED_KMH_BY_GRADIENT = {-0.06: 30.0, -0.03: 25.0, 0.0: 19.0, 0.03: 13.5, 0.06: 9.0, 0.12: 5.0}
MAX_SPEED_KMH_BY_FLAG = {EdgeFlag.SHARED_PATH: 20.0, EdgeFlag.UNSEALED: 13.0, EdgeFlag.STEPS: 1.5}
WALKING_SPEED_KMH = 4.5
SECONDS_PER_SIGNAL = 20
SECONDS_PER_CROSSING = 15
SECONDS_PER_TURN = 3


def estimate_duration_s(route: Route, terrain: Terrain | None) -> int:
    boundaries_m = route.edge_boundaries_m
    gradients = terrain.measure_gradients(boundaries_m) if terrain else np.zeros(len(route.edges))
    speeds_kmh = np.interp(
        gradients, list(SPEED_KMH_BY_GRADIENT), list(SPEED_KMH_BY_GRADIENT.values())
    )
    speeds_kmh[route.edges["road_class"] == RoadClass.WALK] = WALKING_SPEED_KMH
    for flag, max_speed_kmh in MAX_SPEED_KMH_BY_FLAG.items():
        np.minimum(speeds_kmh, max_speed_kmh, out=speeds_kmh, where=has_flag(route.edges, flag))
    moving_s = float((route.edge_lengths_m / (speeds_kmh / 3.6)).sum())
    return round(
        moving_s
        + SECONDS_PER_SIGNAL * route.count_intersections(route.junctions["has_signals"])
        + SECONDS_PER_CROSSING * route.uncontrolled_crossing_count
        + SECONDS_PER_TURN * route.turn_count
    )
