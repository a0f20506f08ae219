"""A place on its way into the index."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from wattleway.places.schemas import PlaceKind


@dataclass(slots=True)
class PlaceRecord:
    name: str
    kind: PlaceKind
    lat: float
    lon: float
    importance: float
    alternative_names: Sequence[str] = ()
    keywords: str = ""
    addresses: dict[str, tuple[float, float]] = field(default_factory=dict)
    population: int = 0
    street: str | None = None
    suburb: str | None = None
    city: str | None = None
    # Other localities that a rider might give as the place's suburb.
    nearby_localities: Sequence[str] = ()
