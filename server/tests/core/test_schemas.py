import pytest
from pydantic import TypeAdapter, ValidationError

from wattleway.core.schemas import UtcDatetime

DATETIME_ADAPTER = TypeAdapter(UtcDatetime)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2027-01-04T19:00:00.123456+11:00", "2027-01-04T08:00:00.123Z"),
        ("1900-01-01T00:00:00Z", "1900-01-01T00:00:00.000Z"),
        ("9000-01-01T11:00:00+11:00", "9000-01-01T00:00:00.000Z"),
    ],
)
def test_time_is_serialised_in_utc_with_milliseconds(text, expected):
    value = DATETIME_ADAPTER.validate_python(text)

    assert DATETIME_ADAPTER.dump_python(value, mode="json") == expected


@pytest.mark.parametrize("text", ["1900-01-01T00:00:00+11:00", "9000-01-01T00:00:00-11:00"])
def test_time_that_its_offset_moves_out_of_range_is_refused(text):
    with pytest.raises(ValidationError, match="time must be from 1900"):
        DATETIME_ADAPTER.validate_python(text)
