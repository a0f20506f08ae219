"""The bundled list of Australian localities, from GeoNames. See `localities.csv.license`."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

LOCALITIES_PATH = Path(__file__).with_name("localities.csv")
NSW = "NSW"


@dataclass(frozen=True, slots=True)
class Locality:
    state: str
    name: str
    lat: float
    lon: float
    population: int
    is_suburb: bool


@cache
def list_australian_localities() -> tuple[Locality, ...]:
    with LOCALITIES_PATH.open(encoding="utf-8", newline="") as localities_file:
        return tuple(
            Locality(
                state=row["state"],
                name=row["name"],
                lat=float(row["lat"]),
                lon=float(row["lon"]),
                population=int(row["population"]),
                is_suburb=row["is_suburb"] == "True",
            )
            for row in csv.DictReader(localities_file)
        )


def list_nsw_localities() -> list[Locality]:
    return [locality for locality in list_australian_localities() if locality.state == NSW]
