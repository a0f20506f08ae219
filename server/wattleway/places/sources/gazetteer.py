"""The localities of NSW, and the rules that say which of them a position belongs to."""

import math
from collections.abc import Sequence

import numpy as np
import shapely

from wattleway.places.localities import Locality, list_nsw_localities
from wattleway.places.schemas import PlaceKind
from wattleway.places.sources.duplicates import merge_duplicates
from wattleway.places.sources.features import Feature, SuburbBoundary
from wattleway.places.sources.records import PlaceRecord
from wattleway.places.sources.spatial import Position, convert_to_cartesian_km, find_nearest
from wattleway.places.text import normalize_name

CITY_IMPORTANCE = 0.9
TOWN_IMPORTANCE = 0.8
SUBURB_IMPORTANCE = 0.65
VILLAGE_IMPORTANCE = 0.6
IMPORTANCE_BY_PLACE_TAG = {
    "city": CITY_IMPORTANCE,
    "town": TOWN_IMPORTANCE,
    "suburb": SUBURB_IMPORTANCE,
    "village": VILLAGE_IMPORTANCE,
    "hamlet": 0.42,
    "locality": 0.3,
}
MERGE_RADIUS_KM = 15

MIN_CITY_POPULATION = 30_000
MIN_CITY_RADIUS_KM = 9
# Gives Sydney a radius of 37 km.
CITY_RADIUS_KM_PER_ROOT_POPULATION = 0.016
MAX_TOWN_DISTANCE_KM = 40

# A hamlet or locality takes a position from a town only when it is this many times nearer.
MINOR_LOCALITY_DISTANCE_FACTOR = 2.5
NEIGHBOUR_COUNT = 4
MAX_NEIGHBOUR_EXTRA_DISTANCE_KM = 1.5


class Gazetteer:
    """The bundled localities, merged with the localities and suburb boundaries of an extract."""

    def __init__(
        self, features: Sequence[Feature] = (), boundaries: Sequence[SuburbBoundary] = ()
    ) -> None:
        boundary_records = [_create_boundary_record(boundary) for boundary in boundaries]
        # In order of preference: a mapper puts a place's node in its centre.
        records = [
            *sorted(_create_mapped_records(features), key=lambda record: -record.importance),
            *boundary_records,
            *map(_create_bundled_record, list_nsw_localities()),
        ]
        self.localities = merge_duplicates(records, lambda _: MERGE_RADIUS_KM)
        _assign_cities(self.localities)
        self._polygons = [boundary.polygon for boundary in boundaries]
        self._polygon_locality_indices = self._find_namesake_indices(boundary_records)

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

    def _find_namesake_indices(self, records: Sequence[PlaceRecord]) -> list[int]:
        """Return the index of the locality that each of `records` was merged into."""
        names = np.array([normalize_name(locality.name) for locality in self.localities])
        points = convert_to_cartesian_km(self.localities)
        indices = []
        for record, point in zip(records, convert_to_cartesian_km(records), strict=True):
            namesakes = np.flatnonzero(names == normalize_name(record.name))
            distances_km = np.linalg.norm(points[namesakes] - point, axis=1)
            indices.append(int(namesakes[distances_km.argmin()]))
        return indices


def _create_mapped_records(features: Sequence[Feature]) -> list[PlaceRecord]:
    return [
        PlaceRecord(
            name=feature.tags["name"],
            kind=PlaceKind.SUBURB if feature.tags["place"] == "suburb" else PlaceKind.TOWN,
            lat=feature.lat,
            lon=feature.lon,
            importance=IMPORTANCE_BY_PLACE_TAG[feature.tags["place"]],
            alternative_names=feature.list_alternative_names(),
        )
        for feature in features
        if feature.tags.get("place") in IMPORTANCE_BY_PLACE_TAG and "name" in feature.tags
    ]


def _create_boundary_record(boundary: SuburbBoundary) -> PlaceRecord:
    point = shapely.point_on_surface(boundary.polygon)
    return PlaceRecord(boundary.name, PlaceKind.SUBURB, point.y, point.x, SUBURB_IMPORTANCE)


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
