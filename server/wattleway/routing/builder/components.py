"""Finds the parts of the network in which every edge can be reached from every other."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, RecordArray
from wattleway.routing.builder.topology import Topology
from wattleway.routing.network import NO_COMPONENT, EdgeFlag, has_flag, is_road, list_exits

MAX_GAP_M = 150.0


def assign_components(topology: Topology, ferry_coordinates: FloatArray) -> None:
    """Set `component` on the edges of the main network and of islands, else NO_COMPONENT.

    An island is far from the main network, and has a street or a ferry. Any other part is a gated
    area or a gap in the map, such as a car park with no mapped entrance. A rider there can reach
    the main network, so routes start from it.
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
    islands = np.setdiff1d(
        other_components[is_public_street | _is_near(topology, others, ferry_coordinates)],
        other_components[_is_near(topology, others, main_coordinates)],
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


def _is_near(topology: Topology, edges: RecordArray, coordinates: FloatArray) -> BoolArray:
    """Return whether each edge ends within MAX_GAP_M of one of `coordinates`."""
    edge_ends = topology.project(topology.node_coordinates[edges["end_node"]])
    distances_m, _ = KDTree(topology.project(coordinates)).query(edge_ends)
    return np.asarray(distances_m <= MAX_GAP_M)
