"""The NSW bounding box and `lat,lon` query parameters."""

from typing import NamedTuple

from wattleway.core.errors import InvalidRequestError, OutsideNswError

NSW_MIN_LAT = -37.6
NSW_MAX_LAT = -28.1
NSW_MIN_LON = 140.9
NSW_MAX_LON = 153.7


class Coordinate(NamedTuple):
    lat: float
    lon: float


def is_in_nsw_bounding_box(coordinate: Coordinate) -> bool:
    return (
        NSW_MIN_LAT <= coordinate.lat <= NSW_MAX_LAT
        and NSW_MIN_LON <= coordinate.lon <= NSW_MAX_LON
    )


def parse_coordinate(text: str, *, parameter_name: str) -> Coordinate:
    """Parse `lat,lon` in decimal degrees, anywhere on Earth."""
    message = f"{parameter_name} must be lat,lon in decimal degrees, such as -33.87,151.21"
    try:
        lat, lon = map(float, text.split(","))
    except ValueError:
        raise InvalidRequestError(message) from None
    if not (-90 <= lat <= 90 and -180 <= lon <= 180):
        raise InvalidRequestError(message)
    return Coordinate(lat, lon)


def parse_nsw_coordinate(text: str, *, parameter_name: str) -> Coordinate:
    """Parse `lat,lon`, and raise `OutsideNswError` if it is outside the bounding box."""
    coordinate = parse_coordinate(text, parameter_name=parameter_name)
    if not is_in_nsw_bounding_box(coordinate):
        raise OutsideNswError
    return coordinate
