"""Finds the parts of the network in which every edge can be reached from every other."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from wattleway.routing.arrays import BoolArray, IndexArray
from wattleway.routing.builder.topology import Topology
from wattleway.routing.network import NO_COMPONENT, list_exits

# A part closer than this to the main network is a gated area or a gap in the map, such as a car
# park with no mapped entrance. A rider there can reach the street, so routes start from it.
MIN_ISLAND_GAP_M = 150.0


def assign_components(topology: Topology) -> None:
    """Set `component` on the edges of the main network and of islands, else NO_COMPONENT."""
    edges = topology.edges
    components = _find_strong_components(topology)
    # A prohibited edge, or a one-way edge with no way back, is alone in its component.
    is_connected = np.bincount(components)[components] > 1
    lengths_m = np.bincount(components, weights=edges["length_m"] * is_connected)
    is_main = is_connected & (components == lengths_m.argmax())
    is_island = _find_islands(topology, components, is_main, is_connected & ~is_main)
    edges["component"] = np.where(is_main | is_island, components, NO_COMPONENT)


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


def _find_islands(
    topology: Topology, components: IndexArray, is_main: BoolArray, is_candidate: BoolArray
) -> BoolArray:
    edges = topology.edges
    points = topology.project(topology.node_coordinates)
    main_nodes = KDTree(points[np.unique(edges["end_node"][is_main])])
    gaps_m, _ = main_nodes.query(points[edges["end_node"][is_candidate]])
    nearby_components = components[is_candidate][gaps_m < MIN_ISLAND_GAP_M]
    return is_candidate & ~np.isin(components, nearby_components)
