"""Turns a trip's routes into the ride that a phone would have recorded."""

from datetime import timedelta

import numpy as np
from numpy.random import Generator

from dev.sample_rider.schedule import Trip
from wattleway.core.schemas import LineString
from wattleway.rides.schemas import RideUpsert
from wattleway.routing.arrays import FloatArray
from wattleway.routing.geometry import (
    interpolate_points,
    measure_cumulative_distances,
    measure_distances,
)
from wattleway.routing.schemas import RouteOption

WEIGHT_KG = 74
POINT_SPACING_M = 20
# About one red light in 1.3 km.
STOP_PROBABILITY_PER_POINT = 0.015
PAUSE_SECONDS = 45 * 60


def simulate_leg(route: RouteOption, random: Generator) -> tuple[FloatArray, FloatArray]:
    """Return evenly spaced points, and the speed at each relative to the cruising speed."""
    line = np.array(route.geometry.coordinates)
    line_offsets_m = measure_cumulative_distances(line)
    offsets_m = np.arange(0, line_offsets_m[-1], POINT_SPACING_M)

    noise_offsets_m = offsets_m[::20]
    noise = np.interp(offsets_m, noise_offsets_m, random.normal(0, 0.12, len(noise_offsets_m)))
    gradients = np.zeros_like(offsets_m)
    if route.elevation_profile:
        profile = np.array([(p.distance_m, p.elevation_m) for p in route.elevation_profile])
        gradients = np.gradient(np.interp(offsets_m, profile[:, 0], profile[:, 1]), offsets_m)
    speed_factors = np.clip(np.exp(noise - 9 * gradients), 0.4, 1.9)
    return interpolate_points(line, line_offsets_m, offsets_m), speed_factors


def estimate_kcal(speed_kmh: float, moving_seconds: int) -> int:
    """Mirror the app's rule in lib/rides/ride-metrics.ts."""
    met = np.select([speed_kmh < 16, speed_kmh < 19, speed_kmh <= 22], [4, 6.8, 8], default=10)
    return round(float(met) * WEIGHT_KG * moving_seconds / 3600)


def accumulate_steps(steps: FloatArray) -> list[float]:
    return [0.0, *np.cumsum(steps).round(1).tolist()]


def simulate_ride(trip: Trip, routes: list[RouteOption]) -> RideUpsert:
    """Return a ride with one segment for each of `routes`."""
    random = np.random.default_rng(int(trip.started_at.timestamp()))
    leg_points, leg_factors = zip(*(simulate_leg(route, random) for route in routes), strict=True)
    points = np.concatenate(leg_points)
    start_indices = np.cumsum([0, *map(len, leg_points[:-1])])
    is_pause = np.isin(np.arange(1, len(points)), start_indices)
    is_stop = random.random(len(is_pause)) < STOP_PROBABILITY_PER_POINT

    steps_m = np.where(is_pause, 0, measure_distances(points[:-1], points[1:]))
    speeds_kmh = random.uniform(16, 22) * np.concatenate(leg_factors)[1:]
    moving_steps_s = 3.6 * steps_m / np.where(is_stop, 7, speeds_kmh)
    elapsed_steps_s = moving_steps_s + is_stop * random.uniform(15, 70, len(is_stop))
    time_offsets_s = accumulate_steps(elapsed_steps_s + is_pause * PAUSE_SECONDS)

    distance_m, moving_seconds = round(steps_m.sum()), round(moving_steps_s.sum())
    speed_kmh = 3.6 * distance_m / moving_seconds
    ended_at = trip.started_at + timedelta(seconds=time_offsets_s[-1])
    return RideUpsert(
        title=trip.title,
        started_at=trip.started_at,
        ended_at=ended_at,
        updated_at=ended_at,
        distance_m=distance_m,
        moving_seconds=moving_seconds,
        elapsed_seconds=round(elapsed_steps_s.sum()),
        avg_speed_kmh=speed_kmh,
        kcal=estimate_kcal(speed_kmh, moving_seconds),
        is_weight_assumed=False,
        co2_saved_g=round(distance_m * 0.17),
        track=LineString(type="LineString", coordinates=points.round(6).tolist()),
        segment_start_indices=start_indices.tolist(),
        time_offsets_s=time_offsets_s,
        distance_offsets_m=accumulate_steps(steps_m),
        moving_offsets_s=accumulate_steps(moving_steps_s),
    )
