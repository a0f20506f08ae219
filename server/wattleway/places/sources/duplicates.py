"""Merges the records that describe one place, such as a school's node, grounds and building."""

import math
from collections import defaultdict
from collections.abc import Callable, Sequence

from wattleway.places.sources.records import PlaceRecord
from wattleway.places.sources.spatial import convert_to_cartesian_km
from wattleway.places.text import normalize_name


def merge_duplicates(
    records: Sequence[PlaceRecord], get_radius_km: Callable[[PlaceRecord], float]
) -> list[PlaceRecord]:
    """Merge each record into an earlier one of the same name whose radius reaches it."""
    kept_by_name: dict[str, list[tuple[PlaceRecord, list[float]]]] = defaultdict(list)
    for record, point in zip(records, convert_to_cartesian_km(records).tolist(), strict=True):
        namesakes = kept_by_name[normalize_name(record.name)]
        for kept, kept_point in namesakes:
            if math.dist(point, kept_point) <= get_radius_km(kept):
                kept.alternative_names = [*kept.alternative_names, *record.alternative_names]
                kept.importance = max(kept.importance, record.importance)
                kept.population = max(kept.population, record.population)
                break
        else:
            namesakes.append((record, point))
    return [record for namesakes in kept_by_name.values() for record, _ in namesakes]
