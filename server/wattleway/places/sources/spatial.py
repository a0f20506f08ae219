"""Distances and nearest neighbours, in kilometres."""

from collections.abc import Sequence
from typing import Protocol

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

EARTH_RADIUS_KM = 6371.0


class Position(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lon(self) -> float: ...


def convert_to_cartesian_km(positions: Sequence[Position]) -> NDArray[np.float64]:
    """Return Earth-centred coordinates, between which straight lines approximate distances."""
    lats = np.radians([position.lat for position in positions])
    lons = np.radians([position.lon for position in positions])
    unit_vectors = [np.cos(lats) * np.cos(lons), np.cos(lats) * np.sin(lons), np.sin(lats)]
    return EARTH_RADIUS_KM * np.column_stack(unit_vectors)


def find_nearest(
    positions: Sequence[Position], targets: Sequence[Position], neighbour_count: int = 1
) -> tuple[NDArray[np.float64], NDArray[np.intp]]:
    """Return distances and indices into `targets`: a row for each position, nearest first."""
    ranks = list(range(1, min(neighbour_count, len(targets)) + 1))
    tree = KDTree(convert_to_cartesian_km(targets))
    distances_km, indices = tree.query(convert_to_cartesian_km(positions), k=ranks)
    return distances_km, indices
