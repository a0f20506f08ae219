"""Edge-based graph searches, compiled by numba.

A search labels edges, not nodes, so that a turn can have a cost or be forbidden. A label is the
cost from the route's start to the edge's start, or from there to the target.

numba's cache does not notice a change in another file, so functions that call each other stay in
this module, and cost parameters arrive as arguments.
"""

from heapq import heappop, heappush
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, RecordArray
from wattleway.routing.compilation import compile_function, compile_inline
from wattleway.routing.network import LANDMARK_COUNT, EdgeFlag, RoadClass
from wattleway.routing.profiles import CostProfile

NO_EDGE = -1
FORWARD, BACKWARD = 0, 1
EDGE_BITS = 32
EDGE_MASK = (1 << EDGE_BITS) - 1
# Stays in each queue, and stops a search that has no edge left.
SENTINEL_ENTRY = 1 << 61
MAX_PATH_COST = 1e8

MAX_STRAIGHT_DEGREES = 25
MIN_FULL_TURN_DEGREES = 60
MIN_SHARP_TURN_DEGREES = 135
MIN_SIDE_TURN_DEGREES = 45
# Joining a busy road needs a gap in the near stream of traffic only.
MERGE_CONFLICT = 0.4
CROSSING_CONFLICT = 1.0
# The extra cost of an edge that a search for an alternative should avoid.
PENALTY_SHARE = 0.35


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


# One point, as a position on each direction of its edge. On a one-way edge both are equal.
Endpoint = tuple[EdgePosition, EdgePosition]
# The start and the target.
Endpoints = tuple[Endpoint, Endpoint]


class Turn(NamedTuple):
    incoming: int
    outgoing: int
    cost: float


class Workspace(NamedTuple):
    """Per-edge state that searches reuse. `labels` is all infinite between searches."""

    # [edge, FORWARD or BACKWARD]
    labels: NDArray[np.float32]
    parents: NDArray[np.int32]
    is_penalized: BoolArray


@compile_inline
def _get_turn_angle(incoming: np.void, outgoing: np.void) -> int:
    return int((outgoing["start_bearing"] - incoming["end_bearing"] + 540) % 360 - 180)


@compile_inline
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


@compile_inline
def get_turn_cost(
    incoming: np.void, node: np.void, outgoing: np.void, profile: CostProfile
) -> float:
    angle = abs(_get_turn_angle(incoming, outgoing))
    sharpness = (angle - MAX_STRAIGHT_DEGREES) / (MIN_FULL_TURN_DEGREES - MAX_STRAIGHT_DEGREES)
    cost = profile.turn_cost * (min(max(sharpness, 0.0), 1.0) + (angle >= MIN_SHARP_TURN_DEGREES))
    if node["has_signals"]:
        cost += profile.signal_cost
    if node["crossing_stress"] > 0:
        conflict = _get_traffic_conflict(incoming, node, outgoing)
        cost += profile.traffic_weight * node["crossing_stress"] * conflict
    return cost


@compile_function
def list_traffic_conflicts(path_edges: RecordArray, junctions: RecordArray) -> FloatArray:
    """Return the conflict with uncontrolled busy traffic at each junction of a path."""
    conflicts = np.zeros(len(junctions))
    for index, node in enumerate(junctions):
        if node["crossing_stress"] > 0:
            conflicts[index] = _get_traffic_conflict(path_edges[index], node, path_edges[index + 1])
    return conflicts


@compile_inline
def _get_junction(graph: Graph, edge: int, side: int) -> np.void:
    """Return the node at the end of `edge` for FORWARD, and at its start for BACKWARD."""
    arriving_edge = edge if side == FORWARD else graph.edges[edge]["reverse_edge"]
    node: np.void = graph.nodes[graph.edges[arriving_edge]["end_node"]]
    return node


@compile_inline
def _get_turn(graph: Graph, edge: int, side: int, node: np.void, exit_index: int) -> Turn:
    """Return a turn at `node`: off `edge` for FORWARD, and onto it for BACKWARD."""
    exit_edge = node["first_edge"] + exit_index
    incoming = edge if side == FORWARD else graph.edges[exit_edge]["reverse_edge"]
    outgoing = exit_edge if side == FORWARD else edge
    records = graph.edges[incoming], graph.edges[outgoing]
    if records[0]["forbidden_turns"] >> (outgoing - node["first_edge"]) & 1:
        return Turn(incoming, outgoing, np.inf)
    return Turn(incoming, outgoing, get_turn_cost(records[0], node, records[1], graph.profile))


@compile_inline
def _get_potential(landmarks: Landmarks, edge: int, side: int, ends: Endpoints) -> float:
    """Return half the lower bound to this side's goal, less half that from its origin.

    The bounds come from the triangle inequality (ALT). Their average gives both sides the same
    reduced costs, so the search can stop as a bidirectional Dijkstra does.
    """
    costs, units = landmarks
    from_start = to_target = np.float32(0)
    for index in range(LANDMARK_COUNT):
        cost = np.float32(costs[edge, index])
        start_cost = np.float32(costs[ends[FORWARD][0].edge, index])
        target_cost = np.float32(costs[ends[BACKWARD][0].edge, index])
        from_start = max(from_start, (start_cost - cost) * units[index])
        to_target = max(to_target, (cost - target_cost) * units[index])
    return float(to_target - from_start) * (0.5 if side == FORWARD else -0.5)


@compile_inline
def _pack_entry(key: float, edge: int) -> int:
    """Return a queue entry. A heap of integers is about a third faster than one of tuples."""
    return int(key) << EDGE_BITS | edge


@compile_inline
def _get_edge_cost(graph: Graph, workspace: Workspace, edge: int) -> float:
    return float(graph.edge_costs[edge] * (1 + PENALTY_SHARE * workspace.is_penalized[edge]))


@compile_function
def _create_queue(
    graph: Graph, landmarks: Landmarks, workspace: Workspace, ends: Endpoints, side: int
) -> list[int]:
    queue = [SENTINEL_ENTRY]
    for edge, fraction in ends[side]:
        # The endpoint is past the start of its edge, so the forward label is negative.
        label = fraction * _get_edge_cost(graph, workspace, edge) * (-1 if side == FORWARD else 1)
        workspace.labels[edge, side], workspace.parents[edge, side] = label, NO_EDGE
        heappush(queue, _pack_entry(label + _get_potential(landmarks, edge, side, ends), edge))
    return queue


@compile_function
def _find_path_within_edge(graph: Graph, workspace: Workspace, ends: Endpoints) -> Turn:
    """Return the path with no turn, if the target is ahead of the start on one edge."""
    for start in ends[FORWARD]:
        for target in ends[BACKWARD]:
            if start.edge == target.edge and start.fraction <= target.fraction:
                edge_cost = _get_edge_cost(graph, workspace, start.edge)
                return Turn(start.edge, NO_EDGE, (target.fraction - start.fraction) * edge_cost)
    return Turn(NO_EDGE, NO_EDGE, MAX_PATH_COST)


@compile_function
def _trace_parents(workspace: Workspace, edge: int, side: int) -> list[int]:
    path = []
    while edge != NO_EDGE:
        path.append(edge)
        edge = workspace.parents[edge, side]
    return path


@compile_function
def find_cheapest_path(
    graph: Graph, landmarks: Landmarks, workspace: Workspace, ends: Endpoints
) -> IndexArray:
    """Run bidirectional A* between the start and the target, and return the path's edges."""
    labels, parents, _ = workspace
    forward_queue = _create_queue(graph, landmarks, workspace, ends, FORWARD)
    backward_queue = _create_queue(graph, landmarks, workspace, ends, BACKWARD)
    labelled_edges = [position.edge for position in ends[FORWARD] + ends[BACKWARD]]
    # The turn where the two sides meet, with the cost of the whole path.
    best = _find_path_within_edge(graph, workspace, ends)
    # Landmark costs and queue keys are rounded.
    tolerance = landmarks.units.max() + 2

    while (forward_queue[0] + backward_queue[0]) >> EDGE_BITS < best.cost + tolerance:
        side = FORWARD if len(forward_queue) <= len(backward_queue) else BACKWARD
        queue = forward_queue if side == FORWARD else backward_queue
        current = heappop(queue) & EDGE_MASK
        node = _get_junction(graph, current, side)
        for exit_index in range(node["edge_count"]):
            incoming, outgoing, turn_cost = _get_turn(graph, current, side, node, exit_index)
            if turn_cost == np.inf:
                continue
            edge = outgoing if side == FORWARD else incoming
            cost = labels[current, side] + _get_edge_cost(graph, workspace, incoming) + turn_cost
            if cost + labels[edge, 1 - side] < best.cost:
                best = Turn(incoming, outgoing, cost + labels[edge, 1 - side])
            if np.float32(cost) < labels[edge, side]:
                labels[edge, side], parents[edge, side] = cost, current
                labelled_edges.append(edge)
                key = cost + _get_potential(landmarks, edge, side, ends)
                heappush(queue, _pack_entry(key, edge))

    for edge in labelled_edges:
        labels[edge, FORWARD] = labels[edge, BACKWARD] = np.inf
    forward_path = _trace_parents(workspace, best.incoming, FORWARD)[::-1]
    return np.array(forward_path + _trace_parents(workspace, best.outgoing, BACKWARD))


@compile_function
def compute_costs_to_edge(graph: Graph, target_edge: int, max_cost: float) -> FloatArray:
    """Run Dijkstra backwards: the cost from each edge to `target_edge`, clipped at `max_cost`."""
    costs = np.full(len(graph.edges), max_cost)
    costs[target_edge] = 0.0
    queue = [_pack_entry(0.0, target_edge)]
    while queue:
        current = heappop(queue) & EDGE_MASK
        node = _get_junction(graph, current, BACKWARD)
        for exit_index in range(node["edge_count"]):
            edge, _, turn_cost = _get_turn(graph, current, BACKWARD, node, exit_index)
            cost = graph.edge_costs[edge] + turn_cost + costs[current]
            if cost < costs[edge]:
                costs[edge] = cost
                heappush(queue, _pack_entry(cost, edge))
    return costs
