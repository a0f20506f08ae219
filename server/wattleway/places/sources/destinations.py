"""Builds a record for each station, park, shop and other named destination."""

import math
import re

from wattleway.places.schemas import PlaceKind
from wattleway.places.sources.categories import BRIDGE, Category, find_category
from wattleway.places.sources.duplicates import merge_duplicates
from wattleway.places.sources.features import ExtractFeatures, Feature
from wattleway.places.sources.records import PlaceRecord
from wattleway.places.sources.spatial import find_nearest
from wattleway.places.sources.streets import is_road
from wattleway.places.text import ABBREVIATIONS, split_words

WIKIDATA_IMPORTANCE = 0.12
IMPORTANCE_PER_AREA_MAGNITUDE = 0.04
MAX_AREA_IMPORTANCE = 0.08
MIN_ACRONYM_IMPORTANCE = 0.45
MIN_ACRONYM_LENGTH = 3
# The middle of a larger area can be beyond the 2 km within which a route must end.
MIN_REMOTE_AREA_HECTARES = 500

# Two branches of a chain can be a block apart; the parts of one park or campus are further.
BRANCH_KINDS = {PlaceKind.SHOP, PlaceKind.FOOD, PlaceKind.OTHER}
BRANCH_MERGE_RADIUS_KM = 0.25
MERGE_RADIUS_KM = 1.5

_BERTH_SUFFIX = re.compile(r"(,? (Side [A-Z]|No\. [0-9] Wharf|[0-9][A-Z]?))+$")
_STATION_CODE_SUFFIX = re.compile(r" \([A-Z]{3}\)$")
_TRANSPORT_WORD = re.compile(r"\b(station|interchange|light rail|wharf|jetty|ferry|punt)\b", re.I)


def build_destinations(features: ExtractFeatures) -> list[PlaceRecord]:
    records: list[PlaceRecord] = []
    remote_records = []
    for feature in features.points_and_areas:
        if feature.has_name() and (category := find_category(feature.tags)):
            records.append(_create_record(feature, category))
            if feature.area_hectares >= MIN_REMOTE_AREA_HECTARES:
                remote_records.append(records[-1])
    _move_to_nearest_road(remote_records, list(filter(is_road, features.lines)))
    records += [
        _create_record(line._replace(tags={"name": line.tags["bridge:name"]}), BRIDGE)
        for line in features.lines
        if "bridge:name" in line.tags
    ]
    records.sort(key=lambda record: -record.importance)
    return merge_duplicates(records, _get_merge_radius_km)


def _create_record(feature: Feature, category: Category) -> PlaceRecord:
    area_importance = IMPORTANCE_PER_AREA_MAGNITUDE * math.log10(1 + feature.area_hectares)
    importance = category.importance + min(area_importance, MAX_AREA_IMPORTANCE)
    if "wikidata" in feature.tags:
        importance += WIKIDATA_IMPORTANCE

    name = feature.tags["name"]
    alternative_names = feature.list_alternative_names()
    if category.name_suffix:
        name = _STATION_CODE_SUFFIX.sub("", _BERTH_SUFFIX.sub("", name)).replace(
            ", Wharf", " Wharf"
        )
        if not _TRANSPORT_WORD.search(name):
            name = f"{name} {category.name_suffix}"
    elif importance >= MIN_ACRONYM_IMPORTANCE and category.kind is not PlaceKind.SUBURB:
        alternative_names += _list_acronyms(name, category.kind)
    return PlaceRecord(
        name,
        category.kind,
        feature.lat,
        feature.lon,
        importance,
        alternative_names,
        category.keywords,
        street=feature.tags.get("addr:street"),
    )


def _list_acronyms(name: str, kind: PlaceKind) -> list[str]:
    """Return the initials of `name`, which the map seldom has: UTS, SCG, RPAH and RPA."""
    initials = "".join(word if word == "nsw" else word[0] for word in split_words(name))
    acronyms = [initials, initials[:-1]] if kind is PlaceKind.HOSPITAL else [initials]
    return [
        acronym
        for acronym in acronyms
        if len(acronym) >= MIN_ACRONYM_LENGTH and acronym not in ABBREVIATIONS
    ]


def _move_to_nearest_road(records: list[PlaceRecord], roads: list[Feature]) -> None:
    if not roads:
        return
    _, indices = find_nearest(records, roads)
    for record, index in zip(records, indices[:, 0], strict=True):
        record.lat, record.lon = roads[index].lat, roads[index].lon


def _get_merge_radius_km(record: PlaceRecord) -> float:
    return BRANCH_MERGE_RADIUS_KM if record.kind in BRANCH_KINDS else MERGE_RADIUS_KM
