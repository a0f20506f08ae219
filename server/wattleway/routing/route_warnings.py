"""What a rider should know about a route before setting off."""

from itertools import islice

import numpy as np

from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, find_true_runs
from wattleway.routing.network import EdgeFlag, RoadClass, RoadNetwork, has_flag, list_exits
from wattleway.routing.route import Route
from wattleway.routing.schemas import RouteWarning, WarningKind
from wattleway.routing.terrain import Terrain

MAX_STREET_NAME_COUNT = 3
MIN_STEEP_GRADIENT = 0.08
MIN_STEEP_LENGTH_M = 50.0


def list_warnings(
    network: RoadNetwork, route: Route, terrain: Terrain | None
) -> list[RouteWarning]:
    edge_masks = {
        WarningKind.BUSY_ROAD: route.edges["road_class"] == RoadClass.BUSY,
        WarningKind.MOTORWAY: has_flag(route.edges, EdgeFlag.MOTORWAY),
        WarningKind.STEPS: has_flag(route.edges, EdgeFlag.STEPS),
        WarningKind.WALK: route.edges["road_class"] == RoadClass.WALK,
        WarningKind.UNSEALED: has_flag(route.edges, EdgeFlag.UNSEALED),
    }
    warnings = [
        _describe_edges(network, route, kind, mask)
        for kind, mask in edge_masks.items()
        if mask.any()
    ]
    if terrain:
        warnings.append(_describe_steep_climbs(network, route, terrain))
    warnings.append(_describe_crossings(network, route))
    return [warning for warning in warnings if warning.count > 0]


def _describe_edges(
    network: RoadNetwork, route: Route, kind: WarningKind, mask: BoolArray
) -> RouteWarning:
    lengths_m = route.edge_lengths_m[mask]
    return RouteWarning(
        kind=kind,
        distance_m=max(round(lengths_m.sum()), 1),
        count=len(find_true_runs(mask)),
        street_names=_rank_names(network, route.edges["name_index"][mask], lengths_m),
    )


def _describe_steep_climbs(network: RoadNetwork, route: Route, terrain: Terrain) -> RouteWarning:
    distances_m = terrain.distances_m
    is_steep = terrain.measure_gradients(distances_m) >= MIN_STEEP_GRADIENT
    # [climb, start or end]
    climbs_m = distances_m[np.array(find_true_runs(is_steep), int).reshape(-1, 2)]
    climbs_m = climbs_m[np.ptp(climbs_m, axis=1) >= MIN_STEEP_LENGTH_M]
    lengths_m = np.ptp(climbs_m, axis=1)
    middle_edges = route.edges[np.searchsorted(route.junction_distances_m, climbs_m.mean(axis=1))]
    return RouteWarning(
        kind=WarningKind.STEEP_CLIMB,
        distance_m=round(lengths_m.sum()),
        count=len(climbs_m),
        street_names=_rank_names(network, middle_edges["name_index"], lengths_m),
    )


def _describe_crossings(network: RoadNetwork, route: Route) -> RouteWarning:
    _, exits = list_exits(route.junctions[route.is_uncontrolled_crossing])
    arms = network.edges[exits]
    name_indices = arms["name_index"][arms["road_class"] == RoadClass.BUSY]
    return RouteWarning(
        kind=WarningKind.UNCONTROLLED_CROSSING,
        distance_m=0,
        count=route.uncontrolled_crossing_count,
        street_names=_rank_names(network, name_indices, np.ones(len(name_indices))),
    )


def _rank_names(network: RoadNetwork, name_indices: IndexArray, weights: FloatArray) -> list[str]:
    distinct_indices, positions = np.unique(name_indices, return_inverse=True)
    order = np.argsort(-np.bincount(positions, weights), kind="stable")
    names = filter(None, map(network.get_name, distinct_indices[order]))
    return list(islice(names, MAX_STREET_NAME_COUNT))
