"""Writes small `.osm` files and `.hgt` tiles. A point is metres east and north of ORIGIN."""

import gzip
import math
from dataclasses import dataclass
from xml.etree import ElementTree

import numpy as np

from wattleway.core.geo import Coordinate

ORIGIN = Coordinate(lat=-33.5, lon=151.5)
METERS_PER_DEGREE_NORTH = 111_195
METERS_PER_DEGREE_EAST = METERS_PER_DEGREE_NORTH * math.cos(math.radians(ORIGIN.lat))


@dataclass(frozen=True, eq=False)
class Node:
    point: tuple
    tags: str


@dataclass(frozen=True, eq=False)
class Way:
    points: list
    # Comma-separated, such as "highway=cycleway, name=Bay Run".
    tags: str = "highway=residential"


@dataclass(frozen=True, eq=False)
class Relation:
    # Pairs of a role and a Way or point.
    members: list
    tags: str


def to_coordinate(point):
    east_m, north_m = point
    return Coordinate(
        lat=ORIGIN.lat + north_m / METERS_PER_DEGREE_NORTH,
        lon=ORIGIN.lon + east_m / METERS_PER_DEGREE_EAST,
    )


def parse_tags(text):
    return dict(tag.split("=") for tag in text.split(", ") if tag)


def create_detour(start_east_m, end_east_m, length_m, tags="highway=residential", side=1):
    """Return three sides of a rectangle that join two points of the east axis."""
    north_m = side * (length_m - (end_east_m - start_east_m)) / 2
    return Way(
        [(start_east_m, 0), (start_east_m, north_m), (end_east_m, north_m), (end_east_m, 0)], tags
    )


def write_osm_file(path, elements):
    ways = [element for element in elements if isinstance(element, Way)]
    node_tags = {element.point: element.tags for element in elements if isinstance(element, Node)}
    points = dict.fromkeys([*(point for way in ways for point in way.points), *node_tags])
    # Real ids exceed 32 bits.
    ids = {key: str(2**33 + index) for index, key in enumerate([*points, *elements])}
    root = ElementTree.Element("osm", version="0.6")

    def add_element(kind, key, tags, **attributes):
        element = ElementTree.SubElement(root, kind, id=ids[key], **attributes)
        for tag_key, value in parse_tags(tags).items():
            ElementTree.SubElement(element, "tag", k=tag_key, v=value)
        return element

    for point in points:
        lat, lon = to_coordinate(point)
        add_element("node", point, node_tags.get(point, ""), lat=f"{lat:.7f}", lon=f"{lon:.7f}")
    for way in ways:
        element = add_element("way", way, way.tags)
        for point in way.points:
            ElementTree.SubElement(element, "nd", ref=ids[point])
    for relation in (element for element in elements if isinstance(element, Relation)):
        element = add_element("relation", relation, relation.tags)
        for role, member in relation.members:
            kind = "way" if isinstance(member, Way) else "node"
            ElementTree.SubElement(element, "member", type=kind, ref=ids[member], role=role)
    ElementTree.ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)
    return path


def write_tile(directory, get_height_m):
    """Write the 3 arc-second tile around ORIGIN from a function of arrays east_m and north_m."""
    offsets = np.linspace(-0.5, 0.5, 1201)
    grid = np.meshgrid(offsets * METERS_PER_DEGREE_EAST, -offsets * METERS_PER_DEGREE_NORTH)
    heights = get_height_m(*grid).round().astype(">i2")
    (directory / "S34E151.hgt.gz").write_bytes(gzip.compress(heights.tobytes(), compresslevel=1))
    return directory
