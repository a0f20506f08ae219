from pathlib import Path

from wattleway.core.geo import Coordinate
from wattleway.places.service import search_places

EXTRACT_DIRECTORY = Path(__file__).with_name("extracts")
SYDNEY_EXTRACT_PATH = EXTRACT_DIRECTORY / "sydney.osm"
SYDNEY = Coordinate(-33.8732, 151.2062)
NEWCASTLE = Coordinate(-32.927, 151.776)


def find_places(session, query, near=SYDNEY):
    return search_places(session, query=query, near=near)


def find_names(session, query, near=SYDNEY):
    return [place.name for place in find_places(session, query, near)]
