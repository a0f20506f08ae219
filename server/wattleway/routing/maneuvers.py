"""Turn-by-turn directions, merged as a person would give them."""

from dataclasses import dataclass, replace
from itertools import pairwise

import numpy as np

from wattleway.routing.arrays import FloatArray, find_true_runs
from wattleway.routing.decisions import Decisions, classify_way_kinds, find_decisions, identify_ways
from wattleway.routing.geometry import interpolate_points, measure_bearings, subtract_bearings
from wattleway.routing.network import NO_NAME, EdgeFlag, RoadClass, RoadNetwork, has_flag, is_road
from wattleway.routing.route import Route
from wattleway.routing.schemas import Maneuver, ManeuverKind

# Decisions this close together, such as both ends of a kerb ramp, are one maneuver.
MERGE_DISTANCE_M = 20.0
MAX_MERGED_LENGTH_M = 50.0
# A way that is entered straight on and left within this distance needs no mention.
MIN_CONTINUE_LENGTH_M = 60.0
# The largest angle of each kind of turn, with its left and right form.
TURN_KINDS = (
    (25, ManeuverKind.CONTINUE, ManeuverKind.CONTINUE),
    (50, ManeuverKind.SLIGHT_LEFT, ManeuverKind.SLIGHT_RIGHT),
    (130, ManeuverKind.LEFT, ManeuverKind.RIGHT),
    (np.inf, ManeuverKind.SHARP_LEFT, ManeuverKind.SHARP_RIGHT),
)
MIN_U_TURN_DEGREES = 165


@dataclass(frozen=True)
class Turn:
    """Starts where the route's edge `first_edge` does, and leads onto its edge `exit_edge`."""

    first_edge: int
    exit_edge: int
    # CONTINUE for a turn whose angle is not classified yet.
    kind: ManeuverKind
    roundabout_exit: int | None = None


def list_maneuvers(network: RoadNetwork, route: Route) -> list[Maneuver]:
    decisions = find_decisions(network, route)
    boundaries_m = route.edge_boundaries_m.tolist()
    departure, *turns = _merge_turns(_list_turns(route, decisions), boundaries_m)
    turns = [
        replace(turn, kind=_classify_turn(route, turn, angle, decisions))
        for turn, angle in zip(turns, _measure_angles(route, turns), strict=True)
    ]
    arrival = Turn(len(route.edges), len(route.edges) - 1, ManeuverKind.ARRIVE)
    turns = _drop_needless_turns(route, [departure, *turns, arrival], boundaries_m)
    starts_m = [round(boundaries_m[turn.first_edge]) for turn in turns]
    return [
        Maneuver(
            kind=turn.kind,
            street_name=network.get_name(route.edges["name_index"][turn.exit_edge]),
            road_type=route.get_road_type(turn.exit_edge),
            roundabout_exit=turn.roundabout_exit,
            coordinate_index=int(route.edge_boundaries[turn.first_edge]),
            distance_m=end_m - start_m,
        )
        for turn, start_m, end_m in zip(turns, starts_m, starts_m[1:] + starts_m[-1:], strict=True)
    ]


def _list_turns(route: Route, decisions: Decisions) -> list[Turn]:
    """Return the departure, each roundabout and each other decision, in order."""
    turns = [Turn(0, 0, ManeuverKind.DEPART)]
    is_decision = decisions.is_decision.copy()
    for first_edge, exit_edge in find_true_runs(has_flag(route.edges, EdgeFlag.ROUNDABOUT)):
        if first_edge > 0 and exit_edge < len(route.edges):
            exit_number = 1 + int(decisions.has_side_street[first_edge : exit_edge - 1].sum())
            turns.append(Turn(first_edge, exit_edge, ManeuverKind.ROUNDABOUT, exit_number))
            is_decision[first_edge - 1 : exit_edge] = False
    is_reversal = route.is_reversal
    for junction in np.flatnonzero(is_decision).tolist():
        kind = ManeuverKind.U_TURN if is_reversal[junction] else ManeuverKind.CONTINUE
        turns.append(Turn(junction + 1, junction + 1, kind))
    return sorted(turns, key=lambda turn: turn.first_edge)


def _merge_turns(turns: list[Turn], boundaries_m: list[float]) -> list[Turn]:
    merged = turns[:1]
    for turn in turns[1:]:
        previous, start_m = merged[-1], boundaries_m[turn.first_edge]
        if (
            turn.kind is ManeuverKind.CONTINUE
            and previous.kind is not ManeuverKind.U_TURN
            and start_m - boundaries_m[previous.exit_edge] < MERGE_DISTANCE_M
            and start_m - boundaries_m[previous.first_edge] < MAX_MERGED_LENGTH_M
        ):
            merged[-1] = replace(previous, exit_edge=turn.exit_edge)
        else:
            merged.append(turn)
    return merged


def _measure_angles(route: Route, turns: list[Turn]) -> FloatArray:
    """Return the change of direction from just before each turn to just after it.

    A right turn is positive. A hairpin can exceed 180 degrees, and keeps its side.
    """
    starts_m = route.edge_boundaries_m[[turn.first_edge for turn in turns]]
    ends_m = route.edge_boundaries_m[[turn.exit_edge for turn in turns]]
    # A direction is measured no further than the neighbouring turn.
    before_m = np.maximum(starts_m - MERGE_DISTANCE_M, np.append(0, ends_m[:-1]))
    after_m = np.minimum(ends_m + MERGE_DISTANCE_M, np.append(starts_m[1:], route.distance_m))
    before, start, end, after = interpolate_points(
        route.coordinates, route.distances_m, [before_m, starts_m, ends_m, after_m]
    )
    incoming, outgoing = measure_bearings(before, start), measure_bearings(end, after)
    middle = np.where(ends_m > starts_m, measure_bearings(start, end), incoming)
    return subtract_bearings(middle, incoming) + subtract_bearings(outgoing, middle)


def _classify_turn(route: Route, turn: Turn, angle: float, decisions: Decisions) -> ManeuverKind:
    if turn.kind is not ManeuverKind.CONTINUE:
        return turn.kind
    if abs(angle) >= MIN_U_TURN_DEGREES and _stays_on_road(route, turn):
        return ManeuverKind.U_TURN
    kind = next(
        right if angle > 0 else left
        for max_degrees, left, right in TURN_KINDS
        if abs(angle) <= max_degrees
    )
    fork_side = decisions.fork_sides[turn.first_edge - 1 : turn.exit_edge].sum()
    if kind is ManeuverKind.CONTINUE and fork_side != 0:
        return ManeuverKind.SLIGHT_RIGHT if fork_side > 0 else ManeuverKind.SLIGHT_LEFT
    return kind


def _stays_on_road(route: Route, turn: Turn) -> bool:
    edges = route.edges[[turn.first_edge - 1, turn.exit_edge]]
    incoming_name, outgoing_name = edges["name_index"]
    return bool(is_road(edges).all() and incoming_name == outgoing_name)


def _drop_needless_turns(route: Route, turns: list[Turn], boundaries_m: list[float]) -> list[Turn]:
    """Drop each `continue` that tells the rider nothing, and a turn just before the arrival."""
    way_ids = identify_ways(route.edges).tolist()
    way_kinds = classify_way_kinds(route.edges).tolist()
    is_named = (route.edges["name_index"] != NO_NAME).tolist()
    kept = turns[:1]
    for turn, next_turn in pairwise(turns[1:]):
        edge, previous_edge = turn.exit_edge, kept[-1].exit_edge
        if boundaries_m[-1] - boundaries_m[turn.first_edge] < MERGE_DISTANCE_M:
            break
        is_same_kind = way_kinds[edge] == way_kinds[previous_edge]
        is_new_way = not is_same_kind or (
            is_named[edge] and way_ids[edge] != way_ids[previous_edge]
        )
        is_long = boundaries_m[next_turn.first_edge] - boundaries_m[edge] >= MIN_CONTINUE_LENGTH_M
        follows_link = (
            not is_named[previous_edge]
            and boundaries_m[edge] - boundaries_m[previous_edge] < MIN_CONTINUE_LENGTH_M
        )
        if turn.kind is not ManeuverKind.CONTINUE:
            kept.append(turn)
        elif is_same_kind and follows_link:
            kept[-1] = replace(kept[-1], exit_edge=edge)
        elif is_new_way and (is_long or way_kinds[edge] == RoadClass.WALK):
            kept.append(turn)
    return [*kept, turns[-1]]
