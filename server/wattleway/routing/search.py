"""Edge-based graph searches, compiled by numba.

A search labels edges, not nodes, so that a turn can have a cost or be forbidden. The label of an
edge is the cost at its start, after the turn onto it.

numba's cache does not notice a change in another file, so functions that call each other stay in
this module.
"""

from heapq import heappop, heappush
from typing import NamedTuple

import numpy as np
from numba import njit
from numpy.typing import NDArray

from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, RecordArray
from wattleway.routing.network import EdgeFlag, RoadClass
from wattleway.routing.profiles import CROSSING_STRESS, CostProfile

NO_EDGE = -1
MAX_STRAIGHT_DEGREES = 25
MIN_FULL_TURN_DEGREES = 60
MIN_SHARP_TURN_DEGREES = 135
MIN_SIDE_TURN_DEGREES = 45
# Joining a busy road needs a gap in the near stream of traffic only.
MERGE_CONFLICT = 0.4
CROSSING_CONFLICT = 1.0
PENALTY_FACTOR = 1.35


class Graph(NamedTuple):
    nodes: RecordArray
    edges: RecordArray
    edge_costs: NDArray[np.float32]
    profile: CostProfile


class Landmarks(NamedTuple):
    costs: NDArray[np.uint16]
    units: NDArray[np.float32]


class EdgePosition(NamedTuple):
    edge: int
    # The share of the edge's length that lies before the position.
    fraction: float


# One point, as a position on each direction of its edge.
Endpoint = tuple[EdgePosition, EdgePosition]


class Workspace(NamedTuple):
    """Per-edge state that searches reuse. `labels` is all infinite between searches."""

    labels: NDArray[np.float32]
    parents: NDArray[np.int32]
    is_penalized: BoolArray


@njit(inline="always")
def _get_turn_angle(incoming: np.void, outgoing: np.void) -> int:
    return int((outgoing["start_bearing"] - incoming["end_bearing"] + 540) % 360 - 180)


@njit(cache=True)
def _get_traffic_conflict(incoming: np.void, node: np.void, outgoing: np.void) -> float:
    """Return the share of the node's busy traffic that the turn crosses. Traffic keeps left."""
    is_on_busy_road = incoming["road_class"] == RoadClass.BUSY.value
    enters_busy_road = outgoing["road_class"] == RoadClass.BUSY.value
    if not is_on_busy_road and not enters_busy_road:
        return CROSSING_CONFLICT
    if not (incoming["flags"] | outgoing["flags"]) & EdgeFlag.ROUNDABOUT.value:
        angle = _get_turn_angle(incoming, outgoing)
        other_arm_count = node["busy_arm_count"] - is_on_busy_road - enters_busy_road
        if angle >= MIN_SIDE_TURN_DEGREES and other_arm_count >= 1:
            return CROSSING_CONFLICT
        if angle > -MIN_SIDE_TURN_DEGREES and other_arm_count >= 2 and not is_on_busy_road:
            return CROSSING_CONFLICT
    return 0.0 if is_on_busy_road else MERGE_CONFLICT


@njit(cache=True)
def get_turn_cost(
    incoming: np.void, node: np.void, outgoing: np.void, profile: CostProfile
) -> float:
    angle = abs(_get_turn_angle(incoming, outgoing))
    sharpness = (angle - MAX_STRAIGHT_DEGREES) / (MIN_FULL_TURN_DEGREES - MAX_STRAIGHT_DEGREES)
    cost = profile.turn_cost * (min(max(sharpness, 0.0), 1.0) + (angle >= MIN_SHARP_TURN_DEGREES))
    if node["has_signals"]:
        cost += profile.signal_cost
    if node["crossing_difficulty"] > 0:
        conflict = _get_traffic_conflict(incoming, node, outgoing)
        cost += profile.traffic_weight * CROSSING_STRESS * node["crossing_difficulty"] * conflict
    return cost


@njit(cache=True)
def list_traffic_conflicts(path_edges: RecordArray, junctions: RecordArray) -> FloatArray:
    """Return the conflict with uncontrolled busy traffic at each junction of a path."""
    conflicts = np.zeros(len(junctions))
    for index, node in enumerate(junctions):
        if node["crossing_difficulty"] > 0:
            conflicts[index] = _get_traffic_conflict(path_edges[index], node, path_edges[index + 1])
    return conflicts


@njit(inline="always")
def _is_turn_forbidden(incoming: np.void, node: np.void, outgoing_index: int) -> bool:
    return bool(incoming["forbidden_turns"] >> (outgoing_index - node["first_edge"]) & 1)


@njit(inline="always")
def _bound_cost_between(landmarks: Landmarks, edge: int, target_edge: int) -> float:
    """Return a lower bound from the triangle inequality (ALT), less one unit for rounding."""
    bound = np.float32(0)
    for index in range(len(landmarks.units)):
        cost = np.float32(landmarks.costs[edge, index])
        target_cost = np.float32(landmarks.costs[target_edge, index]) + np.float32(1)
        bound = max(bound, (cost - target_cost) * landmarks.units[index])
    return float(bound)


@njit(inline="always")
def _get_edge_cost(graph: Graph, workspace: Workspace, edge: int) -> float:
    return float(graph.edge_costs[edge] * (PENALTY_FACTOR if workspace.is_penalized[edge] else 1))


@njit(cache=True)
def _trace_path(parents: NDArray[np.int32], previous_edge: int, last_edge: int) -> IndexArray:
    path = [last_edge]
    while previous_edge != NO_EDGE:
        path.append(previous_edge)
        previous_edge = parents[previous_edge]
    return np.array(path[::-1])


@njit(cache=True, nogil=True)
def find_cheapest_path(
    graph: Graph, landmarks: Landmarks, workspace: Workspace, start: Endpoint, target: Endpoint
) -> tuple[float, IndexArray]:
    """Run A* and return the cost and the edges. Both endpoints must be in one component."""
    labels, parents, _ = workspace
    best_cost, best_previous_edge, best_last_edge = np.inf, NO_EDGE, NO_EDGE
    labelled_edges = [start[0].edge, start[1].edge]
    # Entries are (lower bound of the total cost, edge, label). This one ends an exhausted search.
    queue = [(np.float32(np.inf), np.int32(NO_EDGE), np.float32(0))]
    for edge, fraction in start:
        edge_cost = _get_edge_cost(graph, workspace, edge)
        if edge_cost < np.inf:
            labels[edge], parents[edge] = -fraction * edge_cost, NO_EDGE
            heappush(queue, (np.float32(0), np.int32(edge), labels[edge]))
            for position in target:
                if position.edge == edge and position.fraction >= fraction:
                    best_cost, best_last_edge = (position.fraction - fraction) * edge_cost, edge

    while queue[0][0] < best_cost:
        _, current, label = heappop(queue)
        if label > labels[current]:
            continue
        incoming = graph.edges[current]
        node = graph.nodes[incoming["end_node"]]
        node_cost = label + _get_edge_cost(graph, workspace, current)
        for edge in range(node["first_edge"], node["first_edge"] + node["edge_count"]):
            if _is_turn_forbidden(incoming, node, edge):
                continue
            cost = node_cost + get_turn_cost(incoming, node, graph.edges[edge], graph.profile)
            for position in target:
                if position.edge == edge:
                    total_cost = cost + position.fraction * _get_edge_cost(graph, workspace, edge)
                    if total_cost < best_cost:
                        best_cost, best_previous_edge, best_last_edge = total_cost, current, edge
            if np.float32(cost) < labels[edge]:
                labels[edge], parents[edge] = cost, current
                labelled_edges.append(edge)
                remainder = min(
                    _bound_cost_between(landmarks, edge, target[0].edge),
                    _bound_cost_between(landmarks, edge, target[1].edge),
                )
                heappush(queue, (np.float32(cost + remainder), np.int32(edge), labels[edge]))

    for edge in labelled_edges:
        labels[edge] = np.inf
    return best_cost, _trace_path(parents, best_previous_edge, best_last_edge)


@njit(cache=True, nogil=True)
def compute_costs_to_edge(graph: Graph, target_edge: int) -> FloatArray:
    """Run Dijkstra backwards; return the cost from each edge's start to that of `target_edge`."""
    costs = np.full(len(graph.edges), np.inf)
    costs[target_edge] = 0.0
    queue = [(0.0, target_edge)]
    while queue:
        cost, current = heappop(queue)
        if cost > costs[current]:
            continue
        outgoing = graph.edges[current]
        node = graph.nodes[graph.edges[outgoing["reverse_edge"]]["end_node"]]
        for exit_edge in range(node["first_edge"], node["first_edge"] + node["edge_count"]):
            edge = np.int64(graph.edges[exit_edge]["reverse_edge"])
            incoming = graph.edges[edge]
            if _is_turn_forbidden(incoming, node, current):
                continue
            turn_cost = get_turn_cost(incoming, node, outgoing, graph.profile)
            new_cost = graph.edge_costs[edge] + turn_cost + cost
            if new_cost < costs[edge]:
                costs[edge] = new_cost
                heappush(queue, (new_cost, edge))
    return costs
