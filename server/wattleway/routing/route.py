"""A path through the network, cut at its two endpoints."""

from dataclasses import dataclass

import numpy as np

from wattleway.routing.arrays import BoolArray, FloatArray, IndexArray, RecordArray
from wattleway.routing.geometry import (
    interpolate_points,
    measure_cumulative_distances,
    subtract_bearings,
)
from wattleway.routing.network import (
    COORDINATE_UNITS_PER_DEGREE,
    RoadClass,
    RoadNetwork,
    list_vertices,
)
from wattleway.routing.schemas import RoadType
from wattleway.routing.search import (
    CROSSING_CONFLICT,
    MIN_SIDE_TURN_DEGREES,
    Endpoint,
    list_traffic_conflicts,
)

# A vertex this close to an endpoint is replaced by the endpoint.
ENDPOINT_TOLERANCE_M = 0.2
MIN_ROUTE_LENGTH_M = 1.0
MAX_INTERSECTION_WIDTH_M = 40.0


@dataclass(frozen=True, eq=False)
class Route:
    # One value for each point of the line.
    coordinates: FloatArray
    distances_m: FloatArray
    elevations_m: FloatArray
    # One value for each edge.
    edge_indices: IndexArray
    edges: RecordArray
    # Edge n runs from point edge_boundaries[n] to point edge_boundaries[n + 1].
    edge_boundaries: IndexArray
    # One value for each junction. Junction n joins edges n and n + 1.
    junctions: RecordArray
    traffic_conflicts: FloatArray

    @property
    def distance_m(self) -> float:
        return float(self.distances_m[-1])

    @property
    def edge_boundaries_m(self) -> FloatArray:
        return self.distances_m[self.edge_boundaries]

    @property
    def edge_lengths_m(self) -> FloatArray:
        """The first and last edge count only the part that is ridden."""
        return np.diff(self.edge_boundaries_m)

    @property
    def junction_distances_m(self) -> FloatArray:
        return self.edge_boundaries_m[1:-1]

    @property
    def is_uncontrolled_crossing(self) -> BoolArray:
        is_crossing = self.traffic_conflicts >= CROSSING_CONFLICT
        return np.asarray(is_crossing & ~self.junctions["has_zebra_crossing"])

    @property
    def is_reversal(self) -> BoolArray:
        """Whether the route leaves each junction along the way that it arrived on."""
        return np.asarray(self.edges["reverse_edge"][:-1] == self.edge_indices[1:])

    @property
    def turn_angles(self) -> FloatArray:
        return subtract_bearings(self.edges["start_bearing"][1:], self.edges["end_bearing"][:-1])

    @property
    def turn_count(self) -> int:
        return int(np.count_nonzero(np.abs(self.turn_angles) >= MIN_SIDE_TURN_DEGREES))

    @property
    def uncontrolled_crossing_count(self) -> int:
        return self.count_intersections(self.is_uncontrolled_crossing)

    @property
    def stress(self) -> float:
        edge_stress = self.edges["stress"] * self.edge_lengths_m / self.edges["length_m"]
        crossing_stress = self.traffic_conflicts * self.junctions["crossing_stress"]
        return float(edge_stress.sum() + crossing_stress.sum())

    def get_road_type(self, edge_position: int) -> RoadType:
        return RoadType[RoadClass(self.edges["road_class"][edge_position]).name]

    def measure_class_length_m(self, road_class: RoadClass) -> float:
        return float(self.edge_lengths_m[self.edges["road_class"] == road_class].sum())

    def count_intersections(self, junction_mask: BoolArray) -> int:
        """Count the selected junctions, taking those of one intersection together."""
        gaps_m = np.diff(self.junction_distances_m[junction_mask], prepend=-np.inf)
        return int(np.count_nonzero(gaps_m > MAX_INTERSECTION_WIDTH_M))


def create_route(
    network: RoadNetwork, path: IndexArray, start: Endpoint, destination: Endpoint
) -> Route | None:
    """Return the part of the edges in `path` between the endpoints, or None if it has no length."""
    path_positions, vertices = list_vertices(network.edges[path])
    line = network.vertex_coordinates[vertices] / COORDINATE_UNITS_PER_DEGREE
    distances_m = measure_cumulative_distances(line)
    is_edge_end = np.diff(path_positions, append=-1) != 0
    boundaries_m = np.append(0, distances_m[is_edge_end])
    # An endpoint pairs each direction of its edge with a fraction of that edge.
    start_fraction, end_fraction = dict(start)[path[0]], dict(destination)[path[-1]]
    start_m = np.interp(start_fraction, (0, 1), boundaries_m[:2])
    end_m = np.interp(end_fraction, (0, 1), boundaries_m[-2:])
    if end_m - start_m < MIN_ROUTE_LENGTH_M:
        return None

    lower_m, upper_m = start_m + ENDPOINT_TOLERANCE_M, end_m - ENDPOINT_TOLERANCE_M
    inner_distances_m = distances_m[(distances_m > lower_m) & (distances_m < upper_m)]
    points_m = np.concatenate(([start_m], np.unique(inner_distances_m), [end_m]))
    is_ridden = (boundaries_m[1:] > lower_m) & (boundaries_m[:-1] < upper_m)
    junction_points = np.searchsorted(points_m, boundaries_m[1:][is_ridden][:-1])
    edge_boundaries = np.concatenate(([0], junction_points, [len(points_m) - 1]))
    edges = network.edges[path[is_ridden]]
    junctions = network.nodes[edges["end_node"][:-1]]
    return Route(
        coordinates=interpolate_points(line, distances_m, points_m),
        distances_m=points_m - start_m,
        elevations_m=np.interp(points_m, distances_m, network.vertex_elevations_m[vertices]),
        edge_indices=path[is_ridden],
        edges=edges,
        edge_boundaries=edge_boundaries,
        junctions=junctions,
        traffic_conflicts=list_traffic_conflicts(edges, junctions),
    )
