"""Distances and bearings between `[longitude, latitude]` points, on a locally flat Earth."""

import numpy as np
from numpy.typing import ArrayLike

from wattleway.routing.arrays import FloatArray

METERS_PER_DEGREE = 111_195.0


def measure_offsets(starts: ArrayLike, ends: ArrayLike) -> tuple[FloatArray, FloatArray]:
    """Return the metres east and north from each start to its end."""
    starts, ends = np.asarray(starts), np.asarray(ends)
    offsets = (ends - starts) * METERS_PER_DEGREE
    mean_latitudes = np.radians(starts[..., 1] + ends[..., 1]) / 2
    return offsets[..., 0] * np.cos(mean_latitudes), offsets[..., 1]


def measure_distances(starts: ArrayLike, ends: ArrayLike) -> FloatArray:
    return np.hypot(*measure_offsets(starts, ends))


def measure_bearings(starts: ArrayLike, ends: ArrayLike) -> FloatArray:
    """Return degrees clockwise from north, from -180 to 180."""
    return np.degrees(np.arctan2(*measure_offsets(starts, ends)))


def measure_cumulative_distances(line: FloatArray) -> FloatArray:
    """Return the distance along `line` to each of its points."""
    return np.concatenate(([0.0], np.cumsum(measure_distances(line[:-1], line[1:]))))


def subtract_bearings(after: ArrayLike, before: ArrayLike) -> FloatArray:
    """Return the turn angle in degrees, from -180 to 180. A right turn is positive."""
    return np.asarray((np.subtract(after, before) + 180.0) % 360 - 180)


def interpolate_points(line: FloatArray, distances_m: FloatArray, at_m: ArrayLike) -> FloatArray:
    """Return the points at distances `at_m` along a line with cumulative `distances_m`."""
    at_m = np.asarray(at_m)
    return np.stack([np.interp(at_m, distances_m, axis) for axis in line.T], axis=-1)
