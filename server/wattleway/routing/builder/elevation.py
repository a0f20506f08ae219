"""Gives each vertex a height from SRTM-format `.hgt` or `.hgt.gz` tiles."""

import gzip
import re
import zlib
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import map_coordinates
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, laplacian
from scipy.sparse.linalg import spsolve

from wattleway.osm.reader import ExtractError
from wattleway.routing.arrays import FloatArray, enumerate_ranges
from wattleway.routing.builder.topology import Topology
from wattleway.routing.network import EdgeFlag, has_flag

TILE_NAME_PATTERN = re.compile(r"([NS])(\d\d)([EW])(\d{3})\.hgt(\.gz)?", re.IGNORECASE)
VOID_HEIGHT = -32768
# 3 and 1 arc-second tiles are squares of 16-bit heights.
ROW_COUNT_BY_BYTE_COUNT = {2 * row_count**2: row_count for row_count in (1201, 3601)}

# Keyed by the longitude and latitude of the tile's south-west corner.
TilePaths = dict[tuple[int, int], Path]


def find_tiles(elevation_directory: Path) -> TilePaths:
    tile_paths = {}
    for path in sorted(elevation_directory.glob("*")):
        if match := TILE_NAME_PATTERN.fullmatch(path.name):
            south = int(match[2]) * (1 if match[1] in "Nn" else -1)
            west = int(match[4]) * (1 if match[3] in "Ee" else -1)
            tile_paths[west, south] = path
    if not tile_paths:
        raise ExtractError(
            f"elevation_directory={elevation_directory} contains no tile"
            " with a name such as S34E151.hgt or S34E151.hgt.gz"
        )
    return tile_paths


def compute_vertex_elevations(topology: Topology, tile_paths: TilePaths) -> FloatArray:
    """Return metres above sea level, or NaN where no tile has a height."""
    elevations_m = np.full(len(topology.coordinates), np.nan)
    wests, souths = np.floor(topology.coordinates).astype(np.int16).T
    for (west, south), path in tile_paths.items():
        vertices = np.flatnonzero((wests == west) & (souths == south))
        if len(vertices) > 0:
            offsets = topology.coordinates[vertices] - (west, south)
            elevations_m[vertices] = _sample_tile(_read_tile(path), offsets)
    _interpolate_structures(topology, elevations_m)
    return elevations_m


def _read_tile(path: Path) -> NDArray[np.int16]:
    message = f"tile_path={path} is not a complete .hgt tile"
    try:
        content = path.read_bytes()
        if path.suffix.lower() == ".gz":
            content = gzip.decompress(content)
    except (OSError, EOFError, zlib.error) as error:
        raise ExtractError(f"{message}: {error}") from error
    row_count = ROW_COUNT_BY_BYTE_COUNT.get(len(content))
    if row_count is None:
        raise ExtractError(f"{message}: byte_count={len(content)} is not that of 1201 or 3601 rows")
    return np.frombuffer(content, ">i2").reshape(row_count, row_count).astype(np.int16)


def _sample_tile(heights: NDArray[np.int16], offsets: FloatArray) -> FloatArray:
    """Interpolate bilinearly between the cells that are not void. Row 0 is the northern edge."""
    cells = np.array([1 - offsets[:, 1], offsets[:, 0]]) * (len(heights) - 1)
    is_known = (heights != VOID_HEIGHT).astype(np.int16)
    totals = map_coordinates(heights * is_known, cells, output=float, order=1)
    weights = map_coordinates(is_known, cells, output=float, order=1)
    return np.asarray(totals / np.where(weights > 0, weights, np.nan))


def _interpolate_structures(topology: Topology, elevations_m: FloatArray) -> None:
    """Replace the ground heights along bridges and tunnels with a slope between their ends."""
    edges = topology.edges
    is_structure = has_flag(edges, EdgeFlag.BRIDGE | EdgeFlag.TUNNEL)
    structures = edges[is_structure & (edges["first_vertex"] < edges["last_vertex"])]
    if len(structures) == 0:
        return
    edge_indices, offsets = enumerate_ranges(structures["last_vertex"] - structures["first_vertex"])
    starts = structures["first_vertex"][edge_indices] + offsets
    vertices = np.concatenate((starts, starts + 1))
    # Ways that meet have a vertex each at the junction; a point stands for all of them.
    coordinates, first_indices, points = np.unique(
        topology.coordinates[vertices], axis=0, return_index=True, return_inverse=True
    )
    is_on_ground = np.isin(topology.find_nodes(coordinates), edges["end_node"][~is_structure])
    heights_m = np.where(is_on_ground, elevations_m[vertices[first_indices]], np.nan)
    weights = csr_array(
        (
            1 / (topology.distances_m[starts + 1] - topology.distances_m[starts]),
            np.split(points, 2),
        ),
        shape=(len(coordinates), len(coordinates)),
    )
    elevations_m[vertices] = _fill_from_neighbours(heights_m, weights + weights.T)[points]


def _fill_from_neighbours(values: FloatArray, weights: csr_array) -> FloatArray:
    """Make each NaN the weighted mean of its neighbours: linear interpolation on a graph."""
    is_known = ~np.isnan(values)
    _, groups = connected_components(weights, directed=False)
    is_solvable = ~is_known & np.isin(groups, groups[is_known])
    filled = values.copy()
    if is_solvable.any():
        equations = laplacian(weights).tocsr()[is_solvable]
        constants = -equations[:, is_known] @ values[is_known]
        filled[is_solvable] = spsolve(equations[:, is_solvable], constants)
    return filled
