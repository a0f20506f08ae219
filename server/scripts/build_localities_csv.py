"""Writes the bundled list of Australian localities from GeoNames' `cities500.txt` (CC BY 4.0).

Run from `server/`: `python -m scripts.build_localities_csv PATH/cities500.txt`.
"""

import csv
import re
from dataclasses import astuple, fields
from pathlib import Path

import typer

from wattleway.places.localities import LOCALITIES_PATH, Locality

# Column indices of https://download.geonames.org/export/dump/readme.txt
NAME, LAT, LON, FEATURE_CODE, COUNTRY_CODE, ADMIN1_CODE, POPULATION = 1, 4, 5, 7, 8, 10, 14
SUBURB_FEATURE_CODE = "PPLX"
STATES_BY_ADMIN1_CODE = {
    "01": "ACT",
    "02": "NSW",
    "03": "NT",
    "04": "QLD",
    "05": "SA",
    "06": "TAS",
    "07": "VIC",
    "08": "WA",
}


def parse_locality(row: list[str]) -> Locality:
    name = re.sub(r"\b(Saint|St\.) ", "St ", row[NAME])
    return Locality(
        state=STATES_BY_ADMIN1_CODE[row[ADMIN1_CODE]],
        name=name.replace("Central Business District", "CBD"),
        lat=float(row[LAT]),
        lon=float(row[LON]),
        population=int(row[POPULATION]),
        is_suburb=row[FEATURE_CODE] == SUBURB_FEATURE_CODE,
    )


def build_localities_csv(geonames_path: Path, output_path: Path = LOCALITIES_PATH) -> None:
    with geonames_path.open(encoding="utf-8", newline="") as geonames_file:
        rows = csv.reader(geonames_file, delimiter="\t", quoting=csv.QUOTE_NONE)
        localities = [parse_locality(row) for row in rows if row[COUNTRY_CODE] == "AU"]
    if not localities:
        raise typer.BadParameter(f"geonames_path={geonames_path} has no Australian rows")
    with output_path.open("w", encoding="utf-8", newline="") as output_file:
        writer = csv.writer(output_file, lineterminator="\n")
        writer.writerow(field.name for field in fields(Locality))
        writer.writerows(sorted(map(astuple, localities)))
    typer.echo(f"Wrote {len(localities)} localities to {output_path}")


if __name__ == "__main__":
    typer.run(build_localities_csv)
