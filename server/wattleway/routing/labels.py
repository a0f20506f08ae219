"""Selects the routes to show, and labels them."""

from collections.abc import Sequence

import numpy as np

from wattleway.routing.arrays import IndexArray
from wattleway.routing.network import EdgeFlag, RoadClass, has_flag
from wattleway.routing.route import Route
from wattleway.routing.schemas import RouteLabel

MAX_OVERLAP = 0.9
# Relative to the easy route, which is the longest one shown.
MAX_ALTERNATIVE_LENGTH_RATIO = 1.05
MAX_SIMILAR_STRESS_RATIO = 1.25
MIN_BUSY_DIFFERENCE_M = 50.0


def label_routes(candidates: Sequence[Route]) -> dict[RouteLabel, Route]:
    """Return up to three distinct routes, each shorter and more stressful than the one before."""
    candidates = [
        route
        for route in candidates
        if not any(_is_dominated(route, other) for other in candidates)
    ]
    easy = min(candidates, key=lambda route: (route.stress, route.turn_count, route.distance_m))
    shorter_routes = [route for route in candidates if _is_shorter_and_distinct(route, easy)]
    if not shorter_routes:
        return {RouteLabel.EASY: easy}

    direct = min(shorter_routes, key=lambda route: route.distance_m)
    compromises = [
        route
        for route in shorter_routes
        if route.stress <= direct.stress and _is_shorter_and_distinct(direct, route)
    ]
    if not compromises:
        return {RouteLabel.EASY: easy, RouteLabel.DIRECT: direct}

    balanced = min(compromises, key=lambda route: route.stress)
    return {RouteLabel.EASY: easy, RouteLabel.BALANCED: balanced, RouteLabel.DIRECT: direct}


def add_alternative(routes: dict[RouteLabel, Route], alternative: Route) -> dict[RouteLabel, Route]:
    """Relabel `routes` with `alternative` if it is worth a card of its own."""
    if alternative.distance_m > MAX_ALTERNATIVE_LENGTH_RATIO * routes[RouteLabel.EASY].distance_m:
        return routes
    relabelled_routes = label_routes([*routes.values(), alternative])
    return relabelled_routes if len(relabelled_routes) > len(routes) else routes


def _measure_overlap(first: Route, second: Route) -> float:
    """Return the shared length divided by the length of the shorter route."""
    shorter, longer = sorted((first, second), key=lambda route: route.distance_m)
    is_shared = np.isin(_list_undirected_edges(shorter), _list_undirected_edges(longer))
    return float(shorter.edge_lengths_m[is_shared].sum() / shorter.distance_m)


def _is_dominated(route: Route, other: Route) -> bool:
    """Return whether `other` has similar stress and is better in the figures that a card shows.

    A card does not show stress, so a rider would see no reason for the gentler label of `route`.
    """
    extra_busy_m = route.measure_class_length_m(RoadClass.BUSY)
    extra_busy_m -= other.measure_class_length_m(RoadClass.BUSY)
    return (
        other.distance_m < route.distance_m
        and extra_busy_m >= MIN_BUSY_DIFFERENCE_M
        and other.stress <= MAX_SIMILAR_STRESS_RATIO * route.stress
        and other.uncontrolled_crossing_count <= route.uncontrolled_crossing_count
        and _measure_walked_or_unsealed_m(other) <= _measure_walked_or_unsealed_m(route)
    )


def _measure_walked_or_unsealed_m(route: Route) -> int:
    unsealed_m = float(route.edge_lengths_m[has_flag(route.edges, EdgeFlag.UNSEALED)].sum())
    return round(route.measure_class_length_m(RoadClass.WALK) + unsealed_m)


def _is_shorter_and_distinct(route: Route, other: Route) -> bool:
    is_shorter = round(route.distance_m) < round(other.distance_m)
    return is_shorter and _measure_overlap(route, other) <= MAX_OVERLAP


def _list_undirected_edges(route: Route) -> IndexArray:
    return np.asarray(np.minimum(route.edge_indices, route.edges["reverse_edge"]))
