"""Reads the ways and the tagged nodes that routing needs."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
import shapely
from numpy.typing import NDArray

from wattleway.core.geo import NSW_MAX_LAT, NSW_MAX_LON, NSW_MIN_LAT, NSW_MIN_LON
from wattleway.osm.reader import ExtractError, Layer, read_layer
from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, RecordArray
from wattleway.routing.builder.access import Tags, has_traffic_in_direction, is_impassable_barrier
from wattleway.routing.builder.classification import WAY_TAG_KEYS, classify_way
from wattleway.routing.network import EdgeFlag, RoadClass

NSW_BOX = shapely.box(NSW_MIN_LON, NSW_MIN_LAT, NSW_MAX_LON, NSW_MAX_LAT)
NODE_TAG_KEYS = (
    *("highway", "crossing", "crossing:markings", "crossing:signals"),
    *("barrier", "access", "vehicle", "bicycle", "locked"),
)
DIRECTION_DTYPE = np.dtype(
    [("is_permitted", "?"), ("road_class", "u1"), ("flags", "u2"), ("has_traffic", "?")]
)


@dataclass(frozen=True)
class Ways:
    # One value for each vertex, way after way.
    coordinates: FloatArray
    way_indices: IndexArray
    # [way, forward or backward]
    directions: RecordArray
    # For each way, an index into `names`, which starts with the empty name.
    name_indices: IndexArray
    names: list[str]
    ferry_coordinates: FloatArray
    # The highways that are left out, such as private roads, as Shapely lines.
    omitted_lines: NDArray[np.object_]


@dataclass(frozen=True)
class TaggedNodes:
    """Coordinates of the nodes that affect a route."""

    barriers: FloatArray
    signals: FloatArray
    zebra_crossings: FloatArray


def read_ways(extract_path: Path) -> Ways:
    layer = read_layer(
        extract_path,
        "lines",
        (*WAY_TAG_KEYS, "name", "ref", "route"),
        where="highway IS NOT NULL OR route = 'ferry'",
        area_keys=(),
    )
    directions = _classify_directions(layer)
    has_length = shapely.length(layer.geometries) > 0
    is_permitted = has_length & directions["is_permitted"].any(axis=1)
    if not any(NSW_BOX.intersects(line) for line in layer.geometries[is_permitted]):
        raise ExtractError(
            f"extract_path={extract_path} contains no routable ways in New South Wales"
        )
    # A busy road that is closed to bicycles stays, because routes cross it.
    is_kept = is_permitted | (has_length & (directions["road_class"] == RoadClass.BUSY).any(axis=1))
    is_ferry = layer.tags["route"] == "ferry"
    is_omitted = ~is_kept & ~is_ferry & (layer.tags["highway"] != "proposed")
    lines, directions = layer.geometries[is_kept], directions[is_kept]
    directions["flags"][_find_signed_routes(extract_path, lines)] |= EdgeFlag.SIGNED_ROUTE.value

    index_by_name = {"": 0}
    name_indices = [
        index_by_name.setdefault(name or ref or "", len(index_by_name))
        for name, ref in zip(layer.tags["name"][is_kept], layer.tags["ref"][is_kept], strict=True)
    ]
    coordinates, way_indices = shapely.get_coordinates(lines, return_index=True)
    is_distinct = np.append(
        True, np.diff(coordinates, axis=0).any(axis=1) | (np.diff(way_indices) > 0)
    )
    return Ways(
        coordinates=coordinates[is_distinct],
        way_indices=way_indices[is_distinct],
        directions=directions,
        name_indices=np.array(name_indices),
        names=list(index_by_name),
        ferry_coordinates=shapely.get_coordinates(layer.geometries[is_ferry]),
        omitted_lines=layer.geometries[is_omitted],
    )


def read_tagged_nodes(extract_path: Path) -> TaggedNodes:
    layer = read_layer(
        extract_path,
        "points",
        NODE_TAG_KEYS,
        where="barrier IS NOT NULL OR crossing IS NOT NULL"
        " OR highway IN ('traffic_signals', 'crossing')",
    )
    node_tags = list(layer.iter_tags())
    coordinates = shapely.get_coordinates(layer.geometries)
    return TaggedNodes(
        barriers=coordinates[[is_impassable_barrier(tags) for tags in node_tags]],
        signals=coordinates[[_has_signals(tags) for tags in node_tags]],
        zebra_crossings=coordinates[[_is_zebra_crossing(tags) for tags in node_tags]],
    )


def _classify_directions(layer: Layer) -> RecordArray:
    # A state has about fifty ways for each distinct combination of tags.
    @cache
    def classify_values(values: tuple[str | None, ...]) -> bytes:
        tags = {
            key: value for key, value in zip(WAY_TAG_KEYS, values, strict=True) if value is not None
        }
        directions = [
            (
                *classify_way(tags, is_forward=is_forward),
                has_traffic_in_direction(tags, is_forward=is_forward),
            )
            for is_forward in (True, False)
        ]
        return np.array(directions, DIRECTION_DTYPE).tobytes()

    rows = zip(*(layer.tags[key] for key in WAY_TAG_KEYS), strict=True)
    return np.frombuffer(b"".join(map(classify_values, rows)), DIRECTION_DTYPE).reshape(-1, 2)


def _find_signed_routes(extract_path: Path, lines: NDArray[np.object_]) -> BoolArray:
    """Return whether each line is in a bicycle route relation, which GDAL gives as geometry."""
    routes = read_layer(
        extract_path,
        "multilinestrings",
        ("route", "state"),
        where="route = 'bicycle' AND (state IS NULL OR state <> 'proposed')",
    )
    members = set(shapely.to_wkb(shapely.get_parts(routes.geometries)))
    return np.array([line in members for line in shapely.to_wkb(lines)])


def _has_signals(tags: Tags) -> bool:
    return (
        "traffic_signals" in (tags.get("highway"), tags.get("crossing"))
        or tags.get("crossing:signals") == "yes"
    )


def _is_zebra_crossing(tags: Tags) -> bool:
    return tags.get("crossing") in {"zebra", "marked"} or tags.get("crossing:markings") == "zebra"
