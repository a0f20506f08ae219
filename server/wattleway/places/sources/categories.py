"""Maps the OpenStreetMap tags of a destination to its kind, importance and keywords."""

from collections.abc import Mapping
from typing import NamedTuple

from wattleway.places.schemas import PlaceKind

ANY_VALUE = "*"


class Category(NamedTuple):
    kind: PlaceKind
    importance: float
    # Words that a rider may add to the name, or type in place of it.
    keywords: str = ""
    # OpenStreetMap calls Redfern Station "Redfern".
    name_suffix: str = ""


BRIDGE = Category(PlaceKind.LANDMARK, 0.4, "bridge")

# (key, space-separated values, category). The first matching rule applies; None skips the feature.
RULES: list[tuple[str, str, Category | None]] = [
    ("station", "light_rail", Category(PlaceKind.STATION, 0.4, "station tram stop", "Light Rail")),
    ("railway", "tram_stop", Category(PlaceKind.STATION, 0.4, "station tram stop", "Light Rail")),
    (
        "railway",
        "station halt",
        Category(PlaceKind.STATION, 0.55, "station train railway metro", "Station"),
    ),
    ("amenity", "ferry_terminal", Category(PlaceKind.WHARF, 0.45, "ferry wharf", "Wharf")),
    ("amenity", "bus_station", Category(PlaceKind.STATION, 0.3, "bus station interchange")),
    ("aeroway", "aerodrome terminal", Category(PlaceKind.LANDMARK, 0.35, "airport")),
    ("amenity", "university", Category(PlaceKind.UNIVERSITY, 0.45, "university campus")),
    ("amenity", "college", Category(PlaceKind.UNIVERSITY, 0.3, "college campus")),
    ("amenity", "school", Category(PlaceKind.SCHOOL, 0.3, "school")),
    ("amenity", "kindergarten childcare", Category(PlaceKind.SCHOOL, 0.15, "preschool childcare")),
    ("amenity", "hospital", Category(PlaceKind.HOSPITAL, 0.45, "hospital")),
    ("natural", "beach", Category(PlaceKind.BEACH, 0.5, "beach")),
    ("leisure", "park nature_reserve", Category(PlaceKind.PARK, 0.32, "park")),
    ("boundary", "national_park protected_area", Category(PlaceKind.PARK, 0.3, "park")),
    ("leisure", "garden dog_park", Category(PlaceKind.PARK, 0.28)),
    ("leisure", "playground", Category(PlaceKind.PARK, 0.18, "playground")),
    ("landuse", "recreation_ground village_green", Category(PlaceKind.PARK, 0.28, "park")),
    ("tourism", "picnic_site", Category(PlaceKind.PARK, 0.22, "picnic")),
    ("shop", "bicycle", Category(PlaceKind.BIKE_SHOP, 0.28, "bike bicycle shop store repair")),
    ("amenity", "bicycle_rental", Category(PlaceKind.BIKE_SHOP, 0.22, "bike bicycle hire rental")),
    ("shop", "mall", Category(PlaceKind.SHOP, 0.42, "shopping centre mall shops")),
    ("shop", "supermarket", Category(PlaceKind.SHOP, 0.26, "supermarket")),
    ("amenity", "marketplace", Category(PlaceKind.SHOP, 0.35, "market")),
    ("amenity", "pharmacy", Category(PlaceKind.SHOP, 0.18, "pharmacy chemist")),
    ("leisure", "stadium", Category(PlaceKind.SPORT, 0.45, "stadium")),
    (
        "leisure",
        "swimming_pool swimming_area water_park",
        Category(PlaceKind.SPORT, 0.3, "swimming pool"),
    ),
    ("sport", "swimming", Category(PlaceKind.SPORT, 0.3, "swimming pool")),
    ("leisure", "sports_centre sports_hall golf_course track", Category(PlaceKind.SPORT, 0.26)),
    ("leisure", "fitness_centre", Category(PlaceKind.SPORT, 0.18, "gym")),
    ("tourism", "zoo aquarium theme_park", Category(PlaceKind.LANDMARK, 0.5)),
    ("tourism", "museum", Category(PlaceKind.LANDMARK, 0.4, "museum")),
    ("tourism", "attraction", Category(PlaceKind.LANDMARK, 0.4)),
    ("tourism", "viewpoint", Category(PlaceKind.LANDMARK, 0.3, "lookout")),
    ("tourism", "gallery", Category(PlaceKind.LANDMARK, 0.3, "art gallery")),
    ("amenity", "library", Category(PlaceKind.LANDMARK, 0.35, "library")),
    ("amenity", "townhall theatre cinema arts_centre", Category(PlaceKind.LANDMARK, 0.35)),
    ("amenity", "place_of_worship", Category(PlaceKind.LANDMARK, 0.2)),
    ("man_made", "bridge", BRIDGE),
    ("man_made", "lighthouse", Category(PlaceKind.LANDMARK, 0.35, "lighthouse")),
    ("place", "borough quarter neighbourhood", Category(PlaceKind.SUBURB, 0.5)),
    ("place", "square island", Category(PlaceKind.LANDMARK, 0.35)),
    ("natural", "peak cape bay water", Category(PlaceKind.LANDMARK, 0.24)),
    ("amenity", "cafe", Category(PlaceKind.FOOD, 0.18, "cafe coffee")),
    ("amenity", "pub bar biergarten", Category(PlaceKind.FOOD, 0.2, "pub bar")),
    ("amenity", "restaurant", Category(PlaceKind.FOOD, 0.18, "restaurant")),
    ("amenity", "fast_food ice_cream food_court", Category(PlaceKind.FOOD, 0.17)),
    ("shop", "bakery", Category(PlaceKind.FOOD, 0.18, "bakery")),
    (
        "tourism",
        "hotel motel hostel guest_house",
        Category(PlaceKind.ACCOMMODATION, 0.2, "hotel motel"),
    ),
    (
        "tourism",
        "camp_site caravan_site",
        Category(PlaceKind.ACCOMMODATION, 0.2, "camping campground"),
    ),
    ("tourism", "apartment chalet alpine_hut", Category(PlaceKind.ACCOMMODATION, 0.15)),
    ("shop", ANY_VALUE, Category(PlaceKind.SHOP, 0.16)),
    ("leisure", "pitch", Category(PlaceKind.SPORT, 0.2)),
    ("sport", ANY_VALUE, Category(PlaceKind.SPORT, 0.2)),
    ("man_made", "pier", Category(PlaceKind.WHARF, 0.22)),
    # Signs, stops and street furniture carry the name of somewhere else.
    ("tourism", "information", None),
    ("highway", "bus_stop", None),
    ("railway", ANY_VALUE, None),
    ("public_transport", ANY_VALUE, None),
    ("amenity", "atm bbq bench bicycle_parking drinking_water parking_entrance", None),
    ("amenity", "parking_space post_box shelter telephone toilets waste_basket", None),
    ("amenity", "parking", Category(PlaceKind.OTHER, 0.05, "parking")),
    ("amenity", ANY_VALUE, Category(PlaceKind.OTHER, 0.17)),
    ("historic", ANY_VALUE, Category(PlaceKind.LANDMARK, 0.15)),
    ("tourism", ANY_VALUE, Category(PlaceKind.LANDMARK, 0.12)),
    ("man_made", "tower observatory", Category(PlaceKind.LANDMARK, 0.2)),
    ("landuse", "cemetery retail commercial", Category(PlaceKind.OTHER, 0.14)),
    ("leisure", ANY_VALUE, Category(PlaceKind.OTHER, 0.14)),
    ("healthcare", ANY_VALUE, Category(PlaceKind.OTHER, 0.14)),
    ("office", ANY_VALUE, Category(PlaceKind.OTHER, 0.14)),
    ("craft", ANY_VALUE, Category(PlaceKind.OTHER, 0.14)),
    ("club", ANY_VALUE, Category(PlaceKind.OTHER, 0.17)),
    ("building", ANY_VALUE, Category(PlaceKind.OTHER, 0.05)),
]

CATEGORY_KEYS = {key for key, _, _ in RULES}

_RULE_INDICES = {
    (key, value): index for index, (key, values, _) in enumerate(RULES) for value in values.split()
}


def find_category(tags: Mapping[str, str]) -> Category | None:
    rule_indices = [
        _RULE_INDICES[tag]
        for key, value in tags.items()
        for tag in ((key, value), (key, ANY_VALUE))
        if tag in _RULE_INDICES
    ]
    return RULES[min(rule_indices)][2] if rule_indices else None
