import pytest

from wattleway.core.errors import InvalidRequestError, OutsideNswError
from wattleway.core.geo import Coordinate, parse_nsw_coordinate


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" -33.87, 151.21 ", Coordinate(-33.87, 151.21)),
        ("-37.6,140.9", Coordinate(-37.6, 140.9)),
        ("-28.1,153.7", Coordinate(-28.1, 153.7)),
    ],
)
def test_coordinate_inside_or_on_the_bounding_box_is_parsed(text, expected):
    assert parse_nsw_coordinate(text, parameter_name="to") == expected


@pytest.mark.parametrize("text", ["-37.61,145", "-28.09,153", "-33,140.89", "-33,153.71"])
def test_coordinate_outside_the_bounding_box_is_refused(text):
    with pytest.raises(OutsideNswError):
        parse_nsw_coordinate(text, parameter_name="to")


@pytest.mark.parametrize("text", ["", "-33", "-33,151,0", "a,b", "nan,nan", "-33,inf", "151,-33"])
def test_malformed_coordinate_error_names_the_parameter(text):
    with pytest.raises(InvalidRequestError, match=r"^to must be lat,lon"):
        parse_nsw_coordinate(text, parameter_name="to")
