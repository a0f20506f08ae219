"""Decides from OpenStreetMap tags where, and in which direction, a bicycle may go."""

from collections.abc import Mapping
from enum import Enum, auto

Tags = Mapping[str, str]

PERMITTED_VALUES = {"yes", "designated", "permissive", "destination", "official"}
# Values that neither grant nor refuse access. Every value in neither set refuses it.
NEUTRAL_VALUES = {"", "unknown", "customers", "discouraged"}

MAIN_HIGHWAYS = {"motorway", "trunk", "primary", "secondary"}
LOCAL_HIGHWAYS = {"tertiary", "unclassified", "residential", "living_street", "service", "road"}
ROAD_HIGHWAYS = MAIN_HIGHWAYS | LOCAL_HIGHWAYS | {"busway"}
FOOT_HIGHWAYS = {"footway", "pedestrian", "bridleway", "steps"}
TRAIL_HIGHWAYS = {"path", "track"}
ROUTABLE_HIGHWAYS = ROAD_HIGHWAYS | FOOT_HIGHWAYS | TRAIL_HIGHWAYS | {"cycleway"}

CYCLEWAY_KEYS = ("cycleway", "cycleway:both", "cycleway:left", "cycleway:right")
IMPASSABLE_BARRIERS = {
    "fence",
    "full-height_turnstile",
    "kissing_gate",
    "stile",
    "ticket_gate",
    "turnstile",
    "wall",
}


class Access(Enum):
    RIDE = auto()
    WALK = auto()
    PROHIBITED = auto()


def get_highway(tags: Tags) -> str:
    return tags.get("highway", "").removesuffix("_link")


def is_set(tags: Tags, key: str) -> bool:
    return tags.get(key, "no") != "no"


def is_roundabout(tags: Tags) -> bool:
    return tags.get("junction") in {"roundabout", "circular"}


def has_bicycle_permission(tags: Tags) -> bool:
    return tags.get("bicycle") in PERMITTED_VALUES


def get_access(tags: Tags, *, is_forward: bool) -> Access:
    access = _get_undirected_access(tags)
    if access is Access.RIDE and not _may_ride_in_direction(tags, is_forward=is_forward):
        return Access.PROHIBITED
    return access


def has_traffic_in_direction(tags: Tags, *, is_forward: bool) -> bool:
    is_implied_oneway = is_roundabout(tags) or tags.get("highway") == "motorway"
    oneway = tags.get("oneway", "yes" if is_implied_oneway else "no")
    return _oneway_allows(oneway, is_forward=is_forward)


def list_cycleway_values(tags: Tags, *, is_forward: bool) -> set[str]:
    """Return the values, such as `lane` and `track`, of the cycleways that serve a direction."""
    is_with_traffic = has_traffic_in_direction(tags, is_forward=is_forward)
    is_oneway = not has_traffic_in_direction(tags, is_forward=not is_forward)
    # Traffic keeps left, so the right-hand cycleway of a two-way road runs backward.
    far_side_key = "cycleway:right" if is_forward else "cycleway:left"
    values = set()
    for key in tags.keys() & CYCLEWAY_KEYS:
        if tags[key].startswith("opposite"):
            serves_direction = not is_with_traffic
        elif f"{key}:oneway" in tags:
            serves_direction = _oneway_allows(tags[f"{key}:oneway"], is_forward=is_forward)
        else:
            serves_direction = is_with_traffic and (is_oneway or key != far_side_key)
        if serves_direction:
            values.add(tags[key].removeprefix("opposite_"))
    return values - {"no", "none", "separate"}


def is_impassable_barrier(tags: Tags) -> bool:
    if "barrier" not in tags or has_bicycle_permission(tags) or tags.get("bicycle") == "dismount":
        return False
    return (
        _is_refused(tags, "bicycle", "vehicle", "access")
        or tags["barrier"] in IMPASSABLE_BARRIERS
        or tags.get("locked") == "yes"
    )


def _get_undirected_access(tags: Tags) -> Access:
    highway = get_highway(tags)
    # An area is mapped by its outline, which is no line to ride. A conveying way is an escalator.
    if highway not in ROUTABLE_HIGHWAYS or is_set(tags, "area") or is_set(tags, "conveying"):
        return Access.PROHIBITED
    if has_bicycle_permission(tags):
        return Access.WALK if highway == "steps" else Access.RIDE
    if highway in {"motorway", "busway"} or _is_unfit_for_bicycles(tags):
        return Access.PROHIBITED
    is_footpath = highway in FOOT_HIGHWAYS or (
        highway == "path" and (tags.get("foot") == "designated" or "sac_scale" in tags)
    )
    if not is_footpath and not _is_refused(tags, "bicycle", "vehicle", "access"):
        return Access.RIDE
    return Access.WALK if _may_walk_bicycle(tags) else Access.PROHIBITED


def _is_unfit_for_bicycles(tags: Tags) -> bool:
    return (
        is_set(tags, "indoor")
        or tags.get("sac_scale", "hiking") not in {"hiking", "strolling"}
        or tags.get("smoothness") == "impassable"
    )


def _may_walk_bicycle(tags: Tags) -> bool:
    if _is_refused(tags, "foot", "access"):
        return False
    if get_highway(tags) in FOOT_HIGHWAYS | {"path"} or tags.get("bicycle") == "dismount":
        return True
    return tags.get("foot") in PERMITTED_VALUES and "bicycle" not in tags


def _may_ride_in_direction(tags: Tags, *, is_forward: bool) -> bool:
    if tags.get("bicycle:forward" if is_forward else "bicycle:backward") in {"no", "dismount"}:
        return False
    if tags.get("oneway:bicycle") in {"yes", "no", "-1"}:
        return _oneway_allows(tags["oneway:bicycle"], is_forward=is_forward)
    return has_traffic_in_direction(tags, is_forward=is_forward) or bool(
        list_cycleway_values(tags, is_forward=is_forward)
    )


def _oneway_allows(oneway: str, *, is_forward: bool) -> bool:
    refusing_values = {"-1", "reverse"} if is_forward else {"yes", "true", "1"}
    # The direction of a reversible way depends on the time of day.
    return oneway not in refusing_values and oneway != "reversible"


def _is_refused(tags: Tags, *keys: str) -> bool:
    """Apply the first of `keys` that is present, so list the most specific key first."""
    value = next((tags[key] for key in keys if key in tags), "")
    return value not in PERMITTED_VALUES and value not in NEUTRAL_VALUES
