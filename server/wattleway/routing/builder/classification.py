"""Classifies each direction of a way from its OpenStreetMap tags."""

import re
from typing import NamedTuple

from wattleway.routing.builder.access import (
    CYCLEWAY_KEYS,
    MAIN_HIGHWAYS,
    ROAD_HIGHWAYS,
    TRAIL_HIGHWAYS,
    Access,
    Tags,
    get_access,
    get_highway,
    has_bicycle_permission,
    is_roundabout,
    is_set,
    list_cycleway_values,
)
from wattleway.routing.network import EdgeFlag, RoadClass

# Every key that this module and `access` read from a way.
WAY_TAG_KEYS = (
    *("highway", "service", "junction", "maxspeed", "lanes", "bridge", "tunnel", "lcn"),
    *("access", "vehicle", "foot", "bicycle", "bicycle:forward", "bicycle:backward"),
    *("oneway", "oneway:bicycle", "segregated", "area", "indoor", "conveying"),
    *("surface", "smoothness", "sac_scale", "mtb:scale"),
    *CYCLEWAY_KEYS,
    *(f"{key}:oneway" for key in CYCLEWAY_KEYS),
)

MAX_CALM_SPEED_KMH = 30
MIN_BUSY_SPEED_KMH = 60
MIN_HEAVY_TRAFFIC_SPEED_KMH = 70
MIN_MULTILANE_COUNT = 3
UNSEALED_SURFACE_PATTERN = re.compile(
    "unpaved|gravel|dirt|ground|grass|sand|earth|rock|mud|compacted|woodchips|pebble|clay|stepping"
)


class WayClass(NamedTuple):
    is_permitted: bool
    road_class: RoadClass
    flags: EdgeFlag


def classify_way(tags: Tags, *, is_forward: bool) -> WayClass:
    access = get_access(tags, is_forward=is_forward)
    cycleway_values = list_cycleway_values(tags, is_forward=is_forward)
    if access is Access.WALK:
        road_class = RoadClass.WALK
    elif "track" in cycleway_values or _is_bike_path(tags):
        road_class = RoadClass.CYCLEWAY
    else:
        road_class = _classify_traffic(tags)
    flags = _get_way_flags(tags)
    if "lane" in cycleway_values:
        flags |= EdgeFlag.BIKE_LANE
    if access is Access.RIDE and _is_shared_path(tags):
        flags |= EdgeFlag.SHARED_PATH
    return WayClass(access is not Access.PROHIBITED, road_class, flags)


def _classify_traffic(tags: Tags) -> RoadClass:
    highway = get_highway(tags)
    speed_kmh = _parse_number(tags, "maxspeed")
    if highway not in ROAD_HIGHWAYS:
        return RoadClass.QUIET
    if highway in MAIN_HIGHWAYS or speed_kmh >= MIN_BUSY_SPEED_KMH:
        return RoadClass.BUSY
    if 0 < speed_kmh <= MAX_CALM_SPEED_KMH:
        return RoadClass.QUIET
    # An unclassified road with no mapped limit is usually a country road.
    may_be_fast = highway in {"unclassified", "road"} and speed_kmh == 0
    is_multilane = _parse_number(tags, "lanes") >= MIN_MULTILANE_COUNT
    if highway in {"tertiary", "busway"} or may_be_fast or is_multilane:
        return RoadClass.MODERATE
    return RoadClass.QUIET


def _get_way_flags(tags: Tags) -> EdgeFlag:
    highway = get_highway(tags)
    is_fast = _parse_number(tags, "maxspeed") >= MIN_HEAVY_TRAFFIC_SPEED_KMH
    conditions = {
        EdgeFlag.BRIDGE: is_set(tags, "bridge"),
        EdgeFlag.CAR_PARK: _is_car_park_or_driveway(tags),
        EdgeFlag.HEAVY_TRAFFIC: highway in {"motorway", "trunk", "primary"} or is_fast,
        EdgeFlag.MOTORWAY: highway == "motorway",
        EdgeFlag.ROUNDABOUT: is_roundabout(tags),
        EdgeFlag.SERVICE_ROAD: highway == "service" and not has_bicycle_permission(tags),
        EdgeFlag.SIGNED_ROUTE: tags.get("lcn") == "yes",
        EdgeFlag.STEPS: highway == "steps",
        EdgeFlag.TRAIL: _is_trail(tags),
        EdgeFlag.TUNNEL: tags.get("tunnel", "no") not in {"no", "building_passage"},
        EdgeFlag.UNSEALED: _is_unsealed(tags),
        EdgeFlag.UNKNOWN_SURFACE: "surface" not in tags,
    }
    return EdgeFlag(sum(flag for flag, condition in conditions.items() if condition))


def _is_bike_path(tags: Tags) -> bool:
    highway = get_highway(tags)
    is_path = highway not in ROAD_HIGHWAYS and highway != "track"
    return highway == "cycleway" or (is_path and has_bicycle_permission(tags))


def _is_shared_path(tags: Tags) -> bool:
    return _is_bike_path(tags) and tags.get("foot") != "no" and tags.get("segregated") != "yes"


def _is_car_park_or_driveway(tags: Tags) -> bool:
    return not has_bicycle_permission(tags) and (
        tags.get("service") in {"parking_aisle", "parking", "driveway", "drive-through"}
        or tags.get("access") == "customers"
    )


def _is_trail(tags: Tags) -> bool:
    """Return whether the way is a mountain bike trail, or a track not known to suit bicycles."""
    is_unconfirmed = get_highway(tags) in TRAIL_HIGHWAYS and not has_bicycle_permission(tags)
    return is_unconfirmed or _parse_number(tags, "mtb:scale") > 0


def _is_unsealed(tags: Tags) -> bool:
    if "surface" not in tags:
        return get_highway(tags) in TRAIL_HIGHWAYS
    return UNSEALED_SURFACE_PATTERN.search(tags["surface"]) is not None


def _parse_number(tags: Tags, key: str) -> int:
    """Return the largest integer in a value such as `60` or `40;60`, or 0 if there is none."""
    return max(map(int, re.findall(r"[0-9]+", tags.get(key, ""))), default=0)
