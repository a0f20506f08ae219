"""Finds a typed house number among a street's mapped ones."""

import re
from collections.abc import Collection

MAX_NEIGHBOUR_NUMBER_DIFFERENCE = 40

_DIGITS = re.compile(r"[0-9]+")


def find_house_number(typed_number: str, mapped_numbers: Collection[str]) -> str | None:
    """Return the same number, else one on the same lot: 12 for 12A, or 10-14 for 12."""
    if typed_number.upper() in mapped_numbers:
        return typed_number.upper()
    number = _parse_range(typed_number).start
    same_lot_numbers = [mapped for mapped in mapped_numbers if number in _parse_range(mapped)]
    return min(same_lot_numbers, key=lambda mapped: (len(mapped), mapped), default=None)


def find_neighbouring_number(typed_number: str, mapped_numbers: Collection[str]) -> str | None:
    """Return the closest number on the same side of the street, if it is a few doors away."""
    number = _parse_range(typed_number).start
    differences = {mapped: abs(_parse_range(mapped).start - number) for mapped in mapped_numbers}
    neighbours = [
        mapped
        for mapped, difference in differences.items()
        if difference % 2 == 0 and difference <= MAX_NEIGHBOUR_NUMBER_DIFFERENCE
    ]
    return min(neighbours, key=lambda mapped: differences[mapped], default=None)


def _parse_range(house_number: str) -> range:
    """Return the numbers that `house_number` covers on its side of the street."""
    numbers = [int(digits) for digits in _DIGITS.findall(house_number)]
    return range(numbers[0], numbers[-1] + 1, 2)
