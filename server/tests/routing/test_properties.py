"""Invariants on seeded random street grids."""

import random
from concurrent.futures import ThreadPoolExecutor
from itertools import combinations, pairwise, product

import numpy as np
import pytest
import shapely
from scipy.sparse import dok_array
from scipy.sparse.csgraph import dijkstra

from tests.routing.osm_maps import (
    METERS_PER_DEGREE_EAST,
    METERS_PER_DEGREE_NORTH,
    Node,
    Way,
    to_coordinate,
)
from tests.routing.routers import MapRouter
from wattleway.core.geo import Coordinate
from wattleway.routing.finder import RouteFinder
from wattleway.routing.labels import label_routes
from wattleway.routing.network import COORDINATE_UNITS_PER_DEGREE, NO_COMPONENT, RoadClass
from wattleway.routing.profiles import COST_PROFILES
from wattleway.routing.search import get_turn_cost
from wattleway.routing.snapping import snap_to_network

GRID_SIZE = 14
BLOCK_LENGTH_M = 100
TRIP_COUNT = 60
WAY_TAGS = (
    *["highway=residential"] * 3,
    *["highway=residential, oneway=yes", "highway=tertiary, oneway=-1", "highway=tertiary"],
    *[
        "highway=cycleway",
        "highway=secondary",
        "highway=primary",
        "highway=footway",
        "highway=track",
    ],
)
NODE_TAGS = ("highway=traffic_signals", "crossing=zebra", "barrier=gate, bicycle=no")


@pytest.fixture(scope="module", params=[1, 2, 3])
def router(request, tmp_path_factory):
    generator = random.Random(request.param)
    points = {
        cell: tuple(index * BLOCK_LENGTH_M + generator.randint(-20, 20) for index in cell)
        for cell in product(range(GRID_SIZE), repeat=2)
    }
    ways = [
        Way([points[column, row], points[neighbour]], f"{generator.choice(WAY_TAGS)}, name={name}")
        for column, row in points
        for neighbour, name in (
            ((column + 1, row), f"Row {row}"),
            ((column, row + 1), f"Column {column}"),
        )
        if neighbour in points and generator.random() < 0.9
    ]
    nodes = [
        Node(point, generator.choice(NODE_TAGS))
        for point in generator.sample([*points.values()], 30)
    ]
    return MapRouter(
        tmp_path_factory.mktemp("grid"),
        [*ways, *nodes],
        lambda east_m, north_m: 40 + 20 * np.sin(east_m / 250) * np.cos(north_m / 300),
    )


@pytest.fixture(scope="module")
def trips():
    return np.random.default_rng(0).uniform(0, (GRID_SIZE - 1) * BLOCK_LENGTH_M, (TRIP_COUNT, 2, 2))


@pytest.fixture(scope="module")
def option_lists(router, trips):
    return [router.find_options(*trip) for trip in trips]


@pytest.fixture(scope="module")
def options(option_lists):
    return [option for option_list in option_lists for option in option_list]


def build_turn_matrix(network, profile):
    """Return the cost from the start of each edge to the start of each edge that may follow it."""
    matrix = dok_array((len(network.edges), len(network.edges)))
    for incoming, edge in enumerate(network.edges):
        node = network.nodes[edge["end_node"]]
        for offset in range(node["edge_count"]):
            outgoing = node["first_edge"] + offset
            if not edge["forbidden_turns"] >> offset & 1:
                turn_cost = get_turn_cost(edge, node, network.edges[outgoing], profile)
                matrix[incoming, outgoing] = (
                    network.edge_costs[profile.array_index, incoming] + turn_cost
                )
    return matrix


def list_edge_midpoints(network):
    """Return the midpoint of each edge that has no snap penalty."""
    edges = network.edges
    edges = edges[
        (edges["component"] != NO_COMPONENT) & (edges["road_class"] <= RoadClass.MODERATE)
    ]
    ends = network.vertex_coordinates[np.stack((edges["first_vertex"], edges["last_vertex"]))]
    midpoints = np.unique(ends.mean(axis=0), axis=0) / COORDINATE_UNITS_PER_DEGREE
    return [Coordinate(lat, lon) for lon, lat in midpoints]


def create_line(option):
    return shapely.LineString(
        np.multiply(option.geometry.coordinates, (METERS_PER_DEGREE_EAST, METERS_PER_DEGREE_NORTH))
    )


@pytest.mark.parametrize("profile", COST_PROFILES, ids=["easy", "balanced", "direct"])
def test_search_finds_the_cost_that_dijkstra_finds(router, profile):
    network, generator = router.network, random.Random(0)
    edge_costs, matrix = (
        network.edge_costs[profile.array_index],
        build_turn_matrix(network, profile),
    )
    cheapest_costs = dijkstra(matrix)
    midpoints = list_edge_midpoints(network)

    for _ in range(TRIP_COUNT):
        trip = generator.sample(midpoints, 2)
        ends = [snap_to_network(network, point, profile) for point in trip]
        # Dijkstra's costs run between the starts of edges, and a trip between their midpoints.
        expected_cost = min(
            cheapest_costs[first.edge, last.edge]
            + (edge_costs[last.edge] - edge_costs[first.edge]) / 2
            for first, last in product(*ends)
        )

        path = RouteFinder(network).find_route(*trip, profile).edge_indices

        cost = sum(matrix[turn] for turn in pairwise(path))
        cost += (edge_costs[path[-1]] - edge_costs[path[0]]) / 2
        assert cost == pytest.approx(expected_cost, abs=0.5)


def test_each_labelled_route_is_at_least_as_stressful_as_the_one_before(router, trips):
    finder = RouteFinder(router.network)
    for trip in trips:
        candidates = [
            finder.find_route(*map(to_coordinate, trip), profile) for profile in COST_PROFILES
        ]

        stresses = [route.stress for route in label_routes(candidates).values()]

        assert stresses == sorted(stresses)


def test_labels_are_easy_then_direct_with_balanced_only_between_them(option_lists):
    label_lists = {tuple(option.label for option in option_list) for option_list in option_lists}

    assert label_lists == {("easy",), ("easy", "direct"), ("easy", "balanced", "direct")}


def test_each_option_is_shorter_than_the_one_before(option_lists):
    for option_list in option_lists:
        assert all(first.distance_m > second.distance_m for first, second in pairwise(option_list))


def test_no_two_options_overlap_by_more_than_90_percent(option_lists):
    for option_list in option_lists:
        for longer, shorter in combinations(map(create_line, option_list), 2):
            assert shorter.intersection(longer.buffer(0.2)).length <= 0.9 * shorter.length + 2


def test_distance_is_the_length_of_the_geometry(options):
    for option in options:
        assert option.distance_m == pytest.approx(create_line(option).length, abs=2)


def test_road_segments_cover_the_geometry_without_gaps(options):
    for option in options:
        starts = [segment.start_index for segment in option.road_segments]
        ends = [segment.end_index for segment in option.road_segments]

        assert [*starts, len(option.geometry.coordinates) - 1] == [0, *ends]


@pytest.mark.parametrize("field_name", ["road_segments", "maneuvers"])
def test_parts_add_up_to_the_distance(options, field_name):
    for option in options:
        assert sum(part.distance_m for part in getattr(option, field_name)) == option.distance_m


def test_maneuvers_are_in_order_along_the_geometry(options):
    for option in options:
        indices = [maneuver.coordinate_index for maneuver in option.maneuvers]

        assert indices == sorted({0, *indices, len(option.geometry.coordinates) - 1})


def test_concurrent_searches_give_the_results_of_sequential_ones(router, trips, option_lists):
    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(lambda trip: router.find_options(*trip), trips))

    assert results == option_lists
