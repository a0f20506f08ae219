"""Recognises a query for a place in another state, from the bundled localities."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from rapidfuzz.distance import OSA
from sqlalchemy.orm import Session

from wattleway.places.localities import NSW, list_australian_localities, list_nsw_localities
from wattleway.places.schemas import PlaceKind
from wattleway.places.search.interpretations import strip_optional_suffix
from wattleway.places.search.ranking import Result
from wattleway.places.search.spelling import is_indexed_prefix
from wattleway.places.text import list_phrases, normalize_name

MIN_CITY_POPULATION = 10_000
# A word one edit from a smaller city, or from a shorter name, is as likely a misspelt NSW name.
MIN_CORRECTED_CITY_POPULATION = 100_000
MIN_CORRECTED_CITY_NAME_LENGTH = 6
# What people write after a locality to say which state it is in.
STATE_QUALIFIERS = {
    "ACT": ("act", "australian capital territory", "canberra"),
    "NT": ("nt", "northern territory", "darwin"),
    "QLD": ("qld", "queensland", "brisbane"),
    "SA": ("sa", "south australia", "adelaide"),
    "TAS": ("tas", "tasmania", "hobart"),
    "VIC": ("vic", "victoria", "melbourne"),
    "WA": ("wa", "western australia", "perth"),
}


class _Names(NamedTuple):
    nsw_localities: set[str]
    interstate_localities: set[str]
    interstate_cities: set[str]
    # Each interstate locality followed by its state: "richmond vic", "richmond victoria".
    qualified_localities: set[str]


def correct_city_name(session: Session, word: str) -> str:
    """Return the major interstate city that `word` misspells, or else `word`."""
    for city in _list_correctable_cities():
        if OSA.distance(word, city) == 1 and not is_indexed_prefix(session, word):
            return city
    return word


def is_interstate_query(words: Sequence[str], full_matches: Sequence[Result]) -> bool:
    """Return whether `words` name an interstate city or state, and nothing in NSW."""
    names = _load_names()
    if _ends_with_any(words, names.qualified_localities):
        return True
    if not full_matches and normalize_name(" ".join(words)) in names.interstate_localities:
        return True
    phrases = set(list_phrases(words))
    cities = phrases & names.interstate_cities
    if not cities or "nsw" in words:
        return False
    if phrases & names.nsw_localities:
        # Flinders is a NSW suburb, but not in "Flinders Street Station, Melbourne".
        return not full_matches and _ends_with_any(words, cities)
    city_word_count = max(len(city.split()) for city in cities)
    return not any(_is_named_in_query(result, phrases, city_word_count) for result in full_matches)


def _ends_with_any(words: Sequence[str], phrases: set[str]) -> bool:
    return any(
        normalize_name(" ".join(variant[start:])) in phrases
        for variant in (words, strip_optional_suffix(words))
        for start in range(len(variant))
    )


def _is_named_in_query(result: Result, phrases: set[str], city_word_count: int) -> bool:
    """Return whether the query starts a longer name ("Melbourne St") or names a NSW village."""
    is_locality = result.candidate.kind in (PlaceKind.SUBURB, PlaceKind.TOWN)
    return result.leading_word_count > city_word_count or (
        is_locality and result.candidate.search_names[0] in phrases
    )


@cache
def _list_correctable_cities() -> list[str]:
    return [
        normalize_name(locality.name)
        for locality in list_australian_localities()
        if locality.state != NSW
        and locality.population >= MIN_CORRECTED_CITY_POPULATION
        and len(locality.name) >= MIN_CORRECTED_CITY_NAME_LENGTH
    ]


@cache
def _load_names() -> _Names:
    nsw_names = {normalize_name(locality.name) for locality in list_nsw_localities()}
    # "Warwick" is a city in Queensland, but here it is more often the start of "Warwick Farm".
    nsw_first_words = {name.split()[0] for name in nsw_names}
    names = _Names(nsw_names, set(), set(), set())
    for locality in list_australian_localities():
        if locality.state == NSW:
            continue
        name = normalize_name(locality.name)
        names.interstate_localities.add(name)
        for qualifier in STATE_QUALIFIERS[locality.state]:
            names.qualified_localities.add(f"{name} {qualifier}")
        is_city = locality.population >= MIN_CITY_POPULATION and not locality.is_suburb
        if is_city and name not in nsw_first_words:
            names.interstate_cities.add(name)
    return names
