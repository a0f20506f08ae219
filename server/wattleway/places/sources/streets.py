"""Builds one record for each street in each suburb, with the street's addresses."""

import math
import re
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from statistics import fmean

from wattleway.places.schemas import PlaceKind
from wattleway.places.sources.features import ExtractFeatures, Feature
from wattleway.places.sources.gazetteer import Gazetteer
from wattleway.places.sources.records import PlaceRecord
from wattleway.places.text import normalize_name

MINOR_STREET_IMPORTANCE = 0.18
# Motorways and their ramps are left out: nobody rides to one.
IMPORTANCE_BY_HIGHWAY = {
    **dict.fromkeys(["trunk", "primary"], 0.28),
    **dict.fromkeys(["secondary", "pedestrian", "cycleway"], 0.27),
    "tertiary": 0.25,
    **dict.fromkeys(["residential", "unclassified", "living_street", "road"], 0.23),
    **dict.fromkeys(["service", "track", "path", "footway"], MINOR_STREET_IMPORTANCE),
}
# A main street is split into many ways, at each change of lanes or speed limit.
IMPORTANCE_PER_WAY_COUNT_MAGNITUDE = 0.06

# The end of a value, after any unit: "3/12", "Shop 2, 10-14".
_HOUSE_NUMBER = re.compile(r"[0-9]+[A-Z]?(-[0-9]+[A-Z]?)?$")

# A normalised street name, and the index of its suburb in the gazetteer.
StreetKey = tuple[str, int]


def is_road(feature: Feature) -> bool:
    """Return whether `feature` is more than a track, a path or a driveway."""
    return IMPORTANCE_BY_HIGHWAY.get(feature.tags.get("highway", ""), 0) > MINOR_STREET_IMPORTANCE


def _is_street(feature: Feature) -> bool:
    return feature.has_name() and feature.tags.get("highway") in IMPORTANCE_BY_HIGHWAY


def build_streets(features: ExtractFeatures, gazetteer: Gazetteer) -> list[PlaceRecord]:
    ways = list(filter(_is_street, features.lines))
    streets = {
        key: _create_street(group)
        for key, group in _group_by_street(ways, "name", gazetteer).items()
    }
    addresses = [
        feature
        for feature in features.points_and_areas
        if "addr:housenumber" in feature.tags and "addr:street" in feature.tags
    ]
    for key, group in _group_by_street(addresses, "addr:street", gazetteer).items():
        if key not in streets:
            # A road along a boundary has addresses in both suburbs, and its ways in one.
            centre = _find_central_feature(group)
            streets[key] = PlaceRecord(
                centre.tags["addr:street"],
                PlaceKind.STREET,
                centre.lat,
                centre.lon,
                MINOR_STREET_IMPORTANCE,
            )
        streets[key].addresses = {
            house_number: (address.lat, address.lon)
            for address in group
            for house_number in _parse_house_numbers(address.tags["addr:housenumber"])
        }
    return list(streets.values())


def _group_by_street(
    features: Sequence[Feature], name_key: str, gazetteer: Gazetteer
) -> dict[StreetKey, list[Feature]]:
    normalize_street_name = cache(normalize_name)
    groups = defaultdict(list)
    for feature, suburb_index in zip(
        features, gazetteer.find_suburb_indices(features), strict=True
    ):
        groups[normalize_street_name(feature.tags[name_key]), suburb_index].append(feature)
    return groups


def _create_street(ways: Sequence[Feature]) -> PlaceRecord:
    centre = _find_central_feature(ways)
    class_importance = max(IMPORTANCE_BY_HIGHWAY[way.tags["highway"]] for way in ways)
    return PlaceRecord(
        name=centre.tags["name"],
        kind=PlaceKind.STREET,
        lat=centre.lat,
        lon=centre.lon,
        importance=class_importance + IMPORTANCE_PER_WAY_COUNT_MAGNITUDE * math.log10(len(ways)),
        alternative_names=[name for way in ways for name in way.list_alternative_names()],
    )


def _find_central_feature(features: Sequence[Feature]) -> Feature:
    lat = fmean([feature.lat for feature in features])
    lon = fmean([feature.lon for feature in features])
    return min(features, key=lambda feature: (feature.lat - lat) ** 2 + (feature.lon - lon) ** 2)


def _parse_house_numbers(tag_value: str) -> list[str]:
    values = tag_value.upper().replace(" ", "").split(";")
    return [match[0] for value in values if (match := _HOUSE_NUMBER.search(value))]
