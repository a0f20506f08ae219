"""Place search: interpret the query, fetch candidates from PostgreSQL, and rank them."""

from sqlalchemy.orm import Session

from wattleway.core.errors import OutsideNswError
from wattleway.core.geo import Coordinate, is_in_nsw_bounding_box
from wattleway.places.schemas import PlaceSuggestion
from wattleway.places.search.candidates import find_full_matches, find_partial_matches
from wattleway.places.search.interpretations import list_interpretations
from wattleway.places.search.interstate import correct_city_name, is_interstate_query
from wattleway.places.search.ranking import score_candidate, select_suggestions
from wattleway.places.text import split_words

# Without a match this good, places that explain only a part of the query compete too.
MAX_GOOD_MATCH_COST = 0.8


def search_places(
    session: Session, *, query: str, near: Coordinate | None
) -> list[PlaceSuggestion]:
    """Return suggestions, best first, or raise `OutsideNswError` for an interstate query."""
    words = split_words(query)
    if not words:
        return []
    if near and not is_in_nsw_bounding_box(near):
        near = None

    interpretations = list_interpretations(session, words)
    results = [
        score_candidate(candidate, interpretation)
        for interpretation in interpretations
        for candidate in find_full_matches(session, interpretation, near)
    ]
    if is_interstate_query([correct_city_name(session, word) for word in words], results):
        raise OutsideNswError
    if all(result.match_cost > MAX_GOOD_MATCH_COST for result in results):
        results += [
            score_candidate(candidate, interpretation)
            for interpretation in interpretations
            for candidate in find_partial_matches(session, interpretation, near)
        ]
    return select_suggestions(results)
