"""Rates how hard it is to cross the busy road at each node."""

import numpy as np
from scipy.spatial import KDTree

from wattleway.routing.arrays import BoolArray
from wattleway.routing.builder.extract import TaggedNodes
from wattleway.routing.builder.topology import Topology
from wattleway.routing.network import EdgeFlag, RoadClass, has_flag

# Signals are mapped at the stop lines, up to this far from the junction that they control.
SIGNAL_RADIUS_M = 28.0
ZEBRA_RADIUS_M = 8.0
# Traffic gives way at a zebra crossing only to a rider who dismounts.
ZEBRA_FACTOR = 0.6
# Of crossing, or turning right across, a two-way busy road with nothing to stop its traffic.
CROSSING_STRESS = 1250.0
HEAVY_TRAFFIC_FACTOR = 1.6
# A divided road is crossed at two nodes, with a refuge between them.
ONEWAY_FACTOR = 0.6


def rate_crossings(topology: Topology, tagged_nodes: TaggedNodes) -> None:
    """Set the fields of every node that describe its traffic and its traffic controls."""
    nodes, edges = topology.nodes, topology.edges
    nodes["has_signals"] = topology.create_node_mask(tagged_nodes.signals)

    is_busy = (edges["road_class"] == RoadClass.BUSY) & topology.has_traffic
    is_oneway = topology.has_traffic != topology.has_traffic[edges["reverse_edge"]]
    is_reverse_busy = is_busy[edges["reverse_edge"]]
    # A road with a cycle track is left out, or riding the track would count as crossing the road.
    has_track = edges["road_class"] == RoadClass.CYCLEWAY
    is_busy_arm = (is_busy | is_reverse_busy) & ~has_track & ~has_track[edges["reverse_edge"]]
    arms = edges[is_busy_arm]
    factors = np.where(has_flag(arms, EdgeFlag.HEAVY_TRAFFIC), HEAVY_TRAFFIC_FACTOR, 1.0)
    factors[is_oneway[is_busy_arm]] *= ONEWAY_FACTOR
    nodes["busy_arm_count"] = np.bincount(arms["end_node"], minlength=len(nodes))
    np.maximum.at(nodes["crossing_stress"], arms["end_node"], CROSSING_STRESS * factors)

    # A zebra crossing on a side street does not stop the traffic on the busy road.
    is_zebra = topology.create_node_mask(tagged_nodes.zebra_crossings) & (
        nodes["busy_arm_count"] > 0
    )
    nodes["has_zebra_crossing"] = _find_nodes_near(topology, is_zebra, ZEBRA_RADIUS_M)
    nodes["crossing_stress"][nodes["has_zebra_crossing"]] *= ZEBRA_FACTOR
    nodes["crossing_stress"][_find_nodes_near(topology, nodes["has_signals"], SIGNAL_RADIUS_M)] = 0


def _find_nodes_near(topology: Topology, node_mask: BoolArray, radius_m: float) -> BoolArray:
    points = topology.project(topology.node_coordinates)
    distances_m, _ = KDTree(points[node_mask]).query(points, distance_upper_bound=radius_m)
    return np.asarray(np.isfinite(distances_m))
