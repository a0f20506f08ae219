"""The smoothed heights along a route."""

from dataclasses import dataclass

import numpy as np

from wattleway.routing.arrays import FloatArray
from wattleway.routing.route import Route
from wattleway.routing.schemas import ElevationPoint

# Smaller gaps, such as a boardwalk over void cells, are interpolated.
MIN_COVERED_SHARE = 0.95
SAMPLE_SPACING_M = 20.0
# A triangular window of 100 m. Tiles hold whole metres, whose steps would add up to a false climb.
SMOOTHING_WEIGHTS = np.array([1, 2, 3, 2, 1]) / 9
MAX_PROFILE_POINT_COUNT = 200
# A smaller undulation is within the error of the tiles.
MIN_HEIGHT_CHANGE_M = 2.0


@dataclass(frozen=True)
class Terrain:
    """Evenly spaced samples from the start of a route to its end."""

    distances_m: FloatArray
    elevations_m: FloatArray

    @property
    def ascent_m(self) -> float:
        ascent_m, reference_m = 0.0, float(self.elevations_m[0])
        for elevation_m in self.elevations_m.tolist():
            if abs(elevation_m - reference_m) >= MIN_HEIGHT_CHANGE_M:
                ascent_m += max(elevation_m - reference_m, 0)
                reference_m = elevation_m
        return ascent_m

    def measure_gradients(self, boundaries_m: FloatArray) -> FloatArray:
        """Return the rise over run between consecutive distances."""
        elevations_m = np.interp(boundaries_m, self.distances_m, self.elevations_m)
        return np.diff(elevations_m) / np.diff(boundaries_m)

    def create_profile(self) -> list[ElevationPoint]:
        point_count = min(len(self.distances_m), MAX_PROFILE_POINT_COUNT)
        distances_m = np.linspace(0, self.distances_m[-1], point_count)
        elevations_m = np.interp(distances_m, self.distances_m, self.elevations_m).round(1)
        return [
            ElevationPoint(distance_m=round(distance_m), elevation_m=elevation_m)
            for distance_m, elevation_m in np.column_stack((distances_m, elevations_m)).tolist()
        ]


def sample_terrain(route: Route) -> Terrain | None:
    """Return None where elevation does not cover the route: a partial climb would mislead."""
    sample_count = int(route.distance_m / SAMPLE_SPACING_M) + 2
    distances_m = np.linspace(0, route.distance_m, sample_count)
    elevations_m = np.interp(distances_m, route.distances_m, route.elevations_m)
    is_known = ~np.isnan(elevations_m)
    if is_known.mean() < MIN_COVERED_SHARE:
        return None
    elevations_m = np.interp(distances_m, distances_m[is_known], elevations_m[is_known])
    # Odd reflection continues the slope past each end, so smoothing keeps the ends' heights.
    padded = np.pad(elevations_m, len(SMOOTHING_WEIGHTS) // 2, "reflect", reflect_type="odd")
    return Terrain(distances_m, np.convolve(padded, SMOOTHING_WEIGHTS, "valid").astype(float))
