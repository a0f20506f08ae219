"""Builds a RoadNetwork from an OpenStreetMap extract and elevation tiles."""

from collections.abc import Callable
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from wattleway.osm.reader import ExtractError
from wattleway.routing.arrays import RecordArray
from wattleway.routing.builder.components import assign_components
from wattleway.routing.builder.costs import compute_edge_costs
from wattleway.routing.builder.crossings import rate_crossings
from wattleway.routing.builder.elevation import compute_vertex_elevations, find_tiles
from wattleway.routing.builder.extract import read_tagged_nodes, read_ways
from wattleway.routing.builder.landmarks import compute_landmark_costs
from wattleway.routing.builder.restrictions import forbid_turns, read_turn_restrictions
from wattleway.routing.builder.sidepaths import name_sidepaths
from wattleway.routing.builder.topology import build_topology, convert_to_coordinate_units
from wattleway.routing.network import EDGES_PER_BLOCK, NO_COMPONENT, RoadNetwork, list_vertices


def build_road_network(
    extract_path: Path, elevation_directory: Path | None, report_step: Callable[[str], None]
) -> RoadNetwork:
    tile_paths = find_tiles(elevation_directory) if elevation_directory else {}
    report_step("Reading ways")
    ways = read_ways(extract_path)
    tagged = read_tagged_nodes(extract_path)

    report_step("Joining ways at junctions")
    split_coordinates = np.concatenate((tagged.barriers, tagged.signals, tagged.zebra_crossings))
    topology = build_topology(ways, split_coordinates)
    rate_crossings(topology, tagged)

    report_step("Applying turn restrictions")
    forbid_turns(topology, read_turn_restrictions(extract_path), tagged.barriers)
    assign_components(topology, ways)
    if (topology.edges["component"] == NO_COMPONENT).all():
        raise ExtractError(f"extract_path={extract_path} contains no connected routable ways")

    report_step("Naming paths beside streets")
    name_sidepaths(topology)

    report_step("Computing elevations and costs")
    elevations_m = compute_vertex_elevations(topology, tile_paths)
    if tile_paths and np.isnan(elevations_m).all():
        raise ExtractError(
            f"elevation_directory={elevation_directory} has no tile that covers"
            f" extract_path={extract_path}"
        )
    edge_costs = compute_edge_costs(topology, elevations_m)

    report_step("Computing landmark costs")
    landmark_costs, landmark_units = compute_landmark_costs(topology, edge_costs)
    vertex_coordinates = convert_to_coordinate_units(topology.coordinates)
    encoded_names = [name.encode() for name in ways.names]
    return RoadNetwork(
        nodes=topology.nodes,
        edges=topology.edges,
        vertex_coordinates=vertex_coordinates,
        vertex_elevations_m=elevations_m.astype(np.float32),
        block_bounds=_compute_block_bounds(topology.edges, vertex_coordinates),
        edge_costs=edge_costs,
        landmark_costs=landmark_costs,
        landmark_units=landmark_units,
        name_bytes=np.frombuffer(b"".join(encoded_names), np.uint8),
        name_offsets=np.cumsum([0, *map(len, encoded_names)]),
    )


def _compute_block_bounds(
    edges: RecordArray, vertex_coordinates: NDArray[np.int32]
) -> NDArray[np.int32]:
    bounds = []
    for start in range(0, len(edges), EDGES_PER_BLOCK):
        _, vertices = list_vertices(edges[start : start + EDGES_PER_BLOCK])
        x, y = vertex_coordinates[vertices].T
        bounds.append((x.min(), y.min(), x.max(), y.max()))
    return np.array(bounds, np.int32)
