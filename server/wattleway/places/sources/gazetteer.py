"""The localities of NSW, and the rules that say which of them a position belongs to."""

import math
from collections import defaultdict
from collections.abc import Sequence

import numpy as np
import shapely

from wattleway.places.localities import Locality, list_nsw_localities
from wattleway.places.schemas import PlaceKind
from wattleway.places.sources.duplicates import merge_duplicates
from wattleway.places.sources.features import Feature
from wattleway.places.sources.records import PlaceRecord
from wattleway.places.sources.spatial import Position, find_nearest
from wattleway.places.text import normalize_name

CITY_IMPORTANCE = 0.9
TOWN_IMPORTANCE = 0.8
SUBURB_IMPORTANCE = 0.65
VILLAGE_IMPORTANCE = 0.6
HAMLET_IMPORTANCE = 0.42
IMPORTANCE_BY_PLACE_TAG = {
    "city": CITY_IMPORTANCE,
    "town": TOWN_IMPORTANCE,
    "suburb": SUBURB_IMPORTANCE,
    "village": VILLAGE_IMPORTANCE,
    "hamlet": HAMLET_IMPORTANCE,
    "locality": 0.3,
}
# Older extracts have Australian suburbs at level 10.
SUBURB_ADMIN_LEVELS = ("9", "10")
MERGE_RADIUS_KM = 15
MAX_BOUNDARY_DISTANCE_DEGREES = 0.1

MIN_CITY_POPULATION = 30_000
MIN_CITY_RADIUS_KM = 9
# Gives Sydney a radius of 37 km.
CITY_RADIUS_KM_PER_ROOT_POPULATION = 0.016
MAX_TOWN_DISTANCE_KM = 15

# A hamlet or locality takes a position from a town only when it is this many times nearer.
MINOR_LOCALITY_DISTANCE_FACTOR = 2.5
NEIGHBOUR_COUNT = 4
MAX_NEIGHBOUR_EXTRA_DISTANCE_KM = 1.5


class Gazetteer:
    """The bundled localities, merged with the localities and suburb boundaries of an extract."""

    def __init__(self, features: Sequence[Feature] = ()) -> None:
        mapped = list(filter(_is_locality, features))
        boundaries = [feature for feature in mapped if feature.polygon]
        nodes = [_create_mapped_record(feature) for feature in mapped if not feature.polygon]
        nodes.sort(key=lambda record: -record.importance)
        bundled = list(map(_create_bundled_record, list_nsw_localities()))
        self.localities = merge_duplicates(nodes + bundled, lambda _: MERGE_RADIUS_KM)
        # Where boundaries overlap, the last one wins.
        boundaries.sort(key=lambda boundary: -boundary.area_hectares)
        self._polygons = [boundary.polygon for boundary in boundaries]
        self._polygon_locality_indices = self._add_boundaries(boundaries)
        _assign_cities(self.localities)

    def find_suburb_indices(self, positions: Sequence[Position]) -> list[int]:
        """Return the locality whose boundary contains each position, or else the nearest one."""
        distances_km, neighbours = find_nearest(positions, self.localities, NEIGHBOUR_COUNT)
        is_minor = np.array([record.importance < VILLAGE_IMPORTANCE for record in self.localities])
        distances_km[is_minor[neighbours]] *= MINOR_LOCALITY_DISTANCE_FACTOR
        indices = neighbours[np.arange(len(positions)), distances_km.argmin(axis=1)]
        if self._polygons and positions:
            points = shapely.points([(position.lon, position.lat) for position in positions])
            polygon_indices, point_indices = shapely.STRtree(points).query(self._polygons, "covers")
            indices[point_indices] = np.take(self._polygon_locality_indices, polygon_indices)
        return list(map(int, indices))

    def assign_localities(self, records: Sequence[PlaceRecord]) -> None:
        """Set the suburb, city and nearby localities of streets and destinations."""
        distances_km, neighbours = find_nearest(records, self.localities, NEIGHBOUR_COUNT)
        is_nearby = distances_km <= distances_km[:, :1] + MAX_NEIGHBOUR_EXTRA_DISTANCE_KM
        for row, suburb_index in enumerate(self.find_suburb_indices(records)):
            record, suburb = records[row], self.localities[suburb_index]
            record.suburb = suburb.name
            record.city = suburb.city
            record.nearby_localities = [
                self.localities[index].name for index in neighbours[row, is_nearby[row]]
            ]

    def _add_boundaries(self, boundaries: Sequence[Feature]) -> list[int]:
        """Return the index of each boundary's locality, adding a locality where there is none."""
        indices_by_name = defaultdict(list)
        for index, locality in enumerate(self.localities):
            indices_by_name[normalize_name(locality.name)].append(index)
        boundary_indices = []
        for boundary in boundaries:
            namesakes = indices_by_name[normalize_name(boundary.tags["name"])]
            owners = [index for index in namesakes if _is_near(self.localities[index], boundary)]
            if not owners:
                owners = [len(self.localities)]
                namesakes += owners
                self.localities.append(_create_mapped_record(boundary))
            boundary_indices.append(owners[0])
        return boundary_indices


def _is_locality(feature: Feature) -> bool:
    is_boundary = feature.tags.get("admin_level") in SUBURB_ADMIN_LEVELS
    return (
        is_boundary or feature.tags.get("place") in IMPORTANCE_BY_PLACE_TAG
    ) and feature.has_name()


def _is_near(locality: PlaceRecord, boundary: Feature) -> bool:
    point = shapely.Point(locality.lon, locality.lat)
    return bool(point.distance(boundary.polygon) <= MAX_BOUNDARY_DISTANCE_DEGREES)


def _create_mapped_record(feature: Feature) -> PlaceRecord:
    place_tag = feature.tags.get("place", "")
    is_town = place_tag in IMPORTANCE_BY_PLACE_TAG and place_tag != "suburb"
    return PlaceRecord(
        name=feature.tags["name"],
        kind=PlaceKind.TOWN if is_town else PlaceKind.SUBURB,
        lat=feature.lat,
        lon=feature.lon,
        importance=IMPORTANCE_BY_PLACE_TAG.get(place_tag, HAMLET_IMPORTANCE),
        alternative_names=feature.list_alternative_names(),
    )


def _create_bundled_record(locality: Locality) -> PlaceRecord:
    # From 0.62 for 500 people to 0.79 for 50,000.
    importance = 0.39 + 0.085 * math.log10(max(locality.population, 500))
    if locality.population >= MIN_CITY_POPULATION and not locality.is_suburb:
        importance = max(importance, CITY_IMPORTANCE)
    kind = PlaceKind.SUBURB if locality.is_suburb else PlaceKind.TOWN
    return PlaceRecord(
        locality.name, kind, locality.lat, locality.lon, importance, population=locality.population
    )


def _assign_cities(localities: Sequence[PlaceRecord]) -> None:
    """Make each locality a suburb of the city around it, or else attach it to the nearest town."""
    towns = [record for record in localities if record.importance >= TOWN_IMPORTANCE]
    cities = [record for record in towns if record.importance >= CITY_IMPORTANCE]
    populations = [city.population for city in cities]
    radii_km = np.maximum(
        MIN_CITY_RADIUS_KM, CITY_RADIUS_KM_PER_ROOT_POPULATION * np.sqrt(populations)
    )
    city_distances_km, city_indices = find_nearest(localities, cities, NEIGHBOUR_COUNT)
    town_distances_km, town_indices = find_nearest(localities, towns)
    for row, record in enumerate(localities):
        is_inside = city_distances_km[row] <= radii_km[city_indices[row]]
        if record.importance >= CITY_IMPORTANCE:
            continue
        if is_inside.any():
            record.kind = PlaceKind.SUBURB
            record.city = cities[city_indices[row, is_inside.argmax()]].name
        elif 0 < town_distances_km[row, 0] <= MAX_TOWN_DISTANCE_KM:
            record.city = towns[town_indices[row, 0]].name
        if record.kind is PlaceKind.SUBURB or record.importance < VILLAGE_IMPORTANCE:
            record.suburb = record.city
