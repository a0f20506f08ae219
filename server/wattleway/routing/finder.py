"""Runs route searches on a road network."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from queue import Empty, LifoQueue

import numpy as np

from wattleway.core.geo import Coordinate
from wattleway.routing.network import RoadNetwork
from wattleway.routing.profiles import CostProfile
from wattleway.routing.route import Route, create_route
from wattleway.routing.search import Graph, Landmarks, Workspace, find_cheapest_path
from wattleway.routing.snapping import snap_to_network


class RouteFinder:
    """Thread-safe. It keeps one workspace for each search that has run concurrently."""

    def __init__(self, network: RoadNetwork) -> None:
        self._network = network
        self._idle_workspaces: LifoQueue[Workspace] = LifoQueue()

    def find_route(
        self,
        start: Coordinate,
        destination: Coordinate,
        profile: CostProfile,
        penalized_routes: Sequence[Route] = (),
    ) -> Route | None:
        """Return the cheapest route, where the edges of `penalized_routes` cost more."""
        network, index = self._network, profile.array_index
        source = snap_to_network(network, start, profile)
        target = snap_to_network(network, destination, profile)
        components = network.edges["component"]
        if not source or not target or components[source[0].edge] != components[target[0].edge]:
            return None
        graph = Graph(network.nodes, network.edges, network.edge_costs[index], profile)
        landmarks = Landmarks(network.landmark_costs[index], network.landmark_units[index])
        with self._acquire_workspace(penalized_routes) as workspace:
            path = find_cheapest_path(graph, landmarks, workspace, (source, target))
        return create_route(network, path, source, target)

    @contextmanager
    def _acquire_workspace(self, penalized_routes: Sequence[Route]) -> Iterator[Workspace]:
        try:
            workspace = self._idle_workspaces.get_nowait()
        except Empty:
            workspace = _create_workspace(len(self._network.edges))
        for route in penalized_routes:
            workspace.is_penalized[route.edge_indices] = True
        yield workspace
        # Not in a finally block: a search that raised leaves its workspace unusable.
        for route in penalized_routes:
            workspace.is_penalized[route.edge_indices] = False
        self._idle_workspaces.put(workspace)


def _create_workspace(edge_count: int) -> Workspace:
    return Workspace(
        labels=np.full((edge_count, 2), np.inf, np.float32),
        parents=np.empty((edge_count, 2), np.int32),
        is_penalized=np.zeros(edge_count, bool),
    )
