"""Reads the named and addressed features of an extract."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import compress
from pathlib import Path
from typing import NamedTuple

import numpy as np
import shapely

from wattleway.core.geo import Coordinate, is_in_nsw_bounding_box
from wattleway.osm.reader import Layer, read_layer
from wattleway.places.localities import NSW, list_australian_localities
from wattleway.places.sources.categories import CATEGORY_KEYS
from wattleway.places.sources.spatial import find_nearest

ALTERNATIVE_NAME_KEYS = (
    "alt_name",
    "short_name",
    "official_name",
    "loc_name",
    "old_name",
    "name:en",
)
TAG_KEYS = sorted(
    {
        *("name", "bridge:name", *ALTERNATIVE_NAME_KEYS),
        *("addr:housenumber", "addr:street", "highway", *CATEGORY_KEYS),
        *("admin_level", "ISO3166-2", "wikidata"),
    }
)
FEATURE_CONDITION = " OR ".join(
    f'"{key}" IS NOT NULL' for key in ("name", "bridge:name", "addr:housenumber")
)
HECTARES_PER_SQUARE_DEGREE = 1.03e6
COORDINATE_DECIMAL_COUNT = 6


class Feature(NamedTuple):
    tags: dict[str, str]
    lat: float
    lon: float
    polygon: shapely.Geometry | None

    @property
    def area_hectares(self) -> float:
        return self.polygon.area * HECTARES_PER_SQUARE_DEGREE if self.polygon else 0

    def has_name(self) -> bool:
        """Return False also for a label such as "12" or "B", on a golf hole or a block."""
        return sum(map(str.isalpha, self.tags.get("name", ""))) > 1

    def list_alternative_names(self) -> list[str]:
        values = [self.tags[key] for key in ALTERNATIVE_NAME_KEYS if key in self.tags]
        return [name for value in values for name in value.split(";")]


@dataclass(frozen=True)
class ExtractFeatures:
    points_and_areas: list[Feature]
    lines: list[Feature]


def read_nsw_features(extract_path: Path) -> ExtractFeatures:
    """Read the features inside NSW, each reduced to one point."""
    areas = read_layer(extract_path, "multipolygons", TAG_KEYS, where=FEATURE_CONDITION)
    state_outline = next(iter(areas.geometries[areas.tags["ISO3166-2"] == "AU-NSW"]), None)
    points = read_layer(extract_path, "points", TAG_KEYS, where=FEATURE_CONDITION)
    lines = read_layer(extract_path, "lines", TAG_KEYS, where=FEATURE_CONDITION)
    return ExtractFeatures(
        points_and_areas=_filter_to_nsw(
            [*_iter_features(points), *_iter_features(areas)], state_outline
        ),
        lines=_filter_to_nsw(list(_iter_features(lines)), state_outline),
    )


def _iter_features(layer: Layer) -> Iterator[Feature]:
    dimensions = shapely.get_dimensions(layer.geometries)
    points = shapely.point_on_surface(layer.geometries)
    # For a line, point_on_surface gives a vertex, which is often a junction with another street.
    is_line = dimensions == 1
    points[is_line] = shapely.line_interpolate_point(
        layer.geometries[is_line], 0.5, normalized=True
    )
    lats = np.round(shapely.get_y(points), COORDINATE_DECIMAL_COUNT).tolist()
    lons = np.round(shapely.get_x(points), COORDINATE_DECIMAL_COUNT).tolist()
    polygons = np.where(dimensions == 2, layer.geometries, np.array(None))
    return map(Feature, layer.iter_tags(), lats, lons, polygons)


def _filter_to_nsw(
    features: list[Feature], state_outline: shapely.Geometry | None
) -> list[Feature]:
    features = [
        feature
        for feature in features
        if is_in_nsw_bounding_box(Coordinate(feature.lat, feature.lon))
    ]
    if state_outline is None:
        # An extract that cuts through the state has no outline. The nearest locality decides.
        localities = list_australian_localities()
        _, indices = find_nearest(features, localities)
        is_inside = [localities[index].state == NSW for index in indices[:, 0]]
    else:
        shapely.prepare(state_outline)
        lons, lats = [feature.lon for feature in features], [feature.lat for feature in features]
        is_inside = shapely.contains_xy(state_outline, lons, lats)
    return list(compress(features, is_inside))
