"""Finds a typed house number among a street's mapped ones."""

import re
from collections.abc import Collection

_DIGITS = re.compile(r"[0-9]+")


def find_house_number(typed_number: str, mapped_numbers: Collection[str]) -> str | None:
    """Return the same number, else one on the same lot: 12 for 12A, or 10-14 for 12."""
    if typed_number.upper() in mapped_numbers:
        return typed_number.upper()
    number = _parse_range(typed_number).start
    same_lot_numbers = [mapped for mapped in mapped_numbers if number in _parse_range(mapped)]
    return min(same_lot_numbers, key=lambda mapped: (len(mapped), mapped), default=None)


def _parse_range(house_number: str) -> range:
    """Return the numbers that `house_number` covers on its side of the street."""
    numbers = [int(digits) for digits in _DIGITS.findall(house_number)]
    return range(numbers[0], numbers[-1] + 1, 2)
