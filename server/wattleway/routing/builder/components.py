"""Finds the parts of the network in which every edge can be reached from every other."""

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, RecordArray
from wattleway.routing.builder.extract import Ways
from wattleway.routing.builder.topology import NO_NODE, Topology
from wattleway.routing.network import NO_COMPONENT, EdgeFlag, has_flag, is_road, list_exits

MAX_GAP_M = 150.0


def assign_components(topology: Topology, ways: Ways) -> None:
    """Set `component` on the edges of the main network and of islands, else NO_COMPONENT.

    An island is far from the main network, has no private road to it, and has a street or a ferry.
    Any other part is a gated area or a gap in the map, such as a car park with no mapped entrance.
    A rider there can reach the main network, so routes start from it.
    """
    edges = topology.edges
    components = _find_strong_components(topology)
    # A prohibited edge, or a one-way edge with no way back, is alone in its component.
    is_connected = np.bincount(components)[components] > 1
    lengths_m = np.bincount(components, weights=edges["length_m"] * is_connected)
    is_main = is_connected & (components == lengths_m.argmax())

    others, other_components = edges[is_connected & ~is_main], components[is_connected & ~is_main]
    main_coordinates = topology.node_coordinates[np.unique(edges["end_node"][is_main])]
    is_public_street = is_road(others) & ~has_flag(others, EdgeFlag.SERVICE_ROAD | EdgeFlag.TRAIL)
    node_groups = _group_linked_nodes(topology, ways)
    is_linked = np.isin(node_groups[others["end_node"]], node_groups[edges["end_node"][is_main]])
    islands = np.setdiff1d(
        other_components[is_public_street | _is_near(topology, others, ways.ferry_coordinates)],
        other_components[is_linked | _is_near(topology, others, main_coordinates)],
    )
    edges["component"] = np.where(is_main | np.isin(components, islands), components, NO_COMPONENT)


def _find_strong_components(topology: Topology) -> IndexArray:
    edges = topology.edges
    end_nodes = topology.nodes[edges["end_node"]]
    incoming, outgoing = list_exits(end_nodes)
    exit_offsets = outgoing - end_nodes["first_edge"][incoming]
    is_allowed = (edges["forbidden_turns"][incoming] >> exit_offsets) & 1 == 0
    turns = csr_array(
        (is_allowed[is_allowed], (incoming[is_allowed], outgoing[is_allowed])),
        shape=(len(edges), len(edges)),
    )
    return np.asarray(connected_components(turns, connection="strong")[1])


def _group_linked_nodes(topology: Topology, ways: Ways) -> IndexArray:
    """Return equal numbers for nodes that permitted or omitted ways join, in either direction."""
    node_count = len(topology.nodes)
    coordinates, line_indices = shapely.get_coordinates(ways.omitted_lines, return_index=True)
    # A vertex that is not on the network is numbered after the nodes.
    _, point_indices = np.unique(coordinates, axis=0, return_inverse=True)
    nodes = topology.find_adjacent_nodes(coordinates)
    points = np.where(nodes == NO_NODE, node_count + point_indices, nodes)
    is_segment = np.diff(line_indices) == 0
    starts = np.append(topology.start_nodes[topology.is_permitted], points[:-1][is_segment])
    ends = np.append(topology.edges["end_node"][topology.is_permitted], points[1:][is_segment])
    size = node_count + len(coordinates)
    links = csr_array((np.ones(len(starts), bool), (starts, ends)), shape=(size, size))
    return np.asarray(connected_components(links, directed=False)[1][:node_count])


def _is_near(topology: Topology, edges: RecordArray, coordinates: FloatArray) -> BoolArray:
    """Return whether each edge ends within MAX_GAP_M of one of `coordinates`."""
    edge_ends = topology.project(topology.node_coordinates[edges["end_node"]])
    distances_m, _ = KDTree(topology.project(coordinates)).query(edge_ends)
    return np.asarray(distances_m <= MAX_GAP_M)
