"""Describes a route as the RouteOption that the app shows."""

import hashlib

from wattleway.core.schemas import LineString
from wattleway.routing.arrays import find_runs
from wattleway.routing.duration import estimate_duration_s
from wattleway.routing.maneuvers import list_maneuvers
from wattleway.routing.network import EdgeFlag, RoadClass, RoadNetwork, has_flag
from wattleway.routing.route import Route
from wattleway.routing.route_warnings import list_warnings
from wattleway.routing.schemas import (
    ABILITY_BY_LABEL,
    RoadSegment,
    RouteFeature,
    RouteLabel,
    RouteOption,
)
from wattleway.routing.terrain import sample_terrain

COORDINATE_DECIMAL_PLACES = 6
ID_SIZE_BYTES = 8


def create_route_option(network: RoadNetwork, route: Route, label: RouteLabel) -> RouteOption:
    coordinates = route.coordinates.round(COORDINATE_DECIMAL_PLACES)
    terrain = sample_terrain(route)
    return RouteOption(
        id=hashlib.blake2b(coordinates.tobytes(), digest_size=ID_SIZE_BYTES).hexdigest(),
        label=label,
        suited_to=ABILITY_BY_LABEL[label],
        distance_m=round(route.distance_m),
        duration_s=estimate_duration_s(route, terrain),
        geometry=LineString(type="LineString", coordinates=coordinates.tolist()),
        ascent_m=round(terrain.ascent_m) if terrain else None,
        elevation_profile=terrain.create_profile() if terrain else [],
        road_segments=_list_road_segments(route),
        warnings=list_warnings(network, route, terrain),
        maneuvers=list_maneuvers(network, route),
        features=_list_features(route),
    )


def _list_road_segments(route: Route) -> list[RoadSegment]:
    indices = route.edge_boundaries.tolist()
    # Rounding the boundaries, not the lengths, makes the segments add up to the route's distance.
    boundaries_m = route.edge_boundaries_m.round().astype(int).tolist()
    return [
        RoadSegment(
            road_type=route.get_road_type(start),
            start_index=indices[start],
            end_index=indices[end],
            distance_m=boundaries_m[end] - boundaries_m[start],
        )
        for start, end in find_runs(route.edges["road_class"])
    ]


def _list_features(route: Route) -> list[RouteFeature]:
    masks = {
        RouteFeature.SHARED_PATH: has_flag(route.edges, EdgeFlag.SHARED_PATH),
        RouteFeature.BIKE_LANE: has_flag(route.edges, EdgeFlag.BIKE_LANE),
        RouteFeature.ROUNDABOUT: has_flag(route.edges, EdgeFlag.ROUNDABOUT),
        RouteFeature.TRAFFIC_SIGNALS: route.junctions["has_signals"],
        RouteFeature.BUSY_ROAD: route.edges["road_class"] == RoadClass.BUSY,
        RouteFeature.FOOTPATH: route.edges["road_class"] == RoadClass.WALK,
    }
    return [feature for feature, mask in masks.items() if mask.any()]
