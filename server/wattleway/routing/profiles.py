"""The three cost profiles. A cost is in metres of flat cycleway."""

from typing import NamedTuple


class CostProfile(NamedTuple):
    # The position of the profile's costs in the road network's arrays.
    array_index: int
    traffic_weight: float
    obstacle_weight: float
    steepness_weight: float
    cost_per_ascent_m: float
    turn_cost: float
    signal_cost: float
    # Lets a route to an address on a busy road end on the footpath or in a side street.
    busy_snap_penalty_m: float = 0.0


EASY_PROFILE = CostProfile(
    array_index=0,
    traffic_weight=1.0,
    obstacle_weight=1.0,
    steepness_weight=1.0,
    cost_per_ascent_m=10.0,
    turn_cost=155.0,
    signal_cost=10.0,
    busy_snap_penalty_m=45.0,
)
BALANCED_PROFILE = CostProfile(
    array_index=1,
    traffic_weight=0.17,
    obstacle_weight=0.7,
    steepness_weight=0.3,
    cost_per_ascent_m=5.0,
    turn_cost=60.0,
    signal_cost=10.0,
)
DIRECT_PROFILE = CostProfile(
    array_index=2,
    traffic_weight=0.035,
    obstacle_weight=0.6,
    steepness_weight=0.1,
    cost_per_ascent_m=2.0,
    turn_cost=25.0,
    signal_cost=5.0,
)
COST_PROFILES = (EASY_PROFILE, BALANCED_PROFILE, DIRECT_PROFILE)
