"""Scores candidates by text match, importance and distance, and selects the suggestions."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from wattleway.places.schemas import PlaceKind, PlaceSuggestion
from wattleway.places.search.candidates import Candidate
from wattleway.places.search.house_numbers import find_house_number, find_neighbouring_number
from wattleway.places.search.interpretations import Interpretation
from wattleway.places.search.matching import match_candidate

MAX_SUGGESTION_COUNT = 8
MAPPED_ADDRESS_BONUS = 0.15
# Keeps one long road or one chain of shops from filling the list.
REPEATED_NAME_COST = 0.06
# A text match this much worse than the first suggestion's is noise.
MAX_EXTRA_MATCH_COST = 0.55


class Result(NamedTuple):
    candidate: Candidate
    match_cost: float
    leading_word_count: int

    @property
    def score(self) -> float:
        return self.candidate.prior_score - self.match_cost


def score_candidate(candidate: Candidate, interpretation: Interpretation) -> Result:
    """Score `candidate`. A street that has the typed house number becomes that address."""
    match = match_candidate(interpretation.terms, candidate)
    match_cost = interpretation.cost + match.cost
    candidate = _apply_house_number(candidate, interpretation.house_number)
    if candidate.kind == PlaceKind.ADDRESS:
        match_cost -= MAPPED_ADDRESS_BONUS
    return Result(candidate, match_cost, match.leading_word_count)


def select_suggestions(results: Sequence[Result]) -> list[PlaceSuggestion]:
    ranked_results = sorted(results, key=lambda result: -result.score)
    name_counts: Counter[str] = Counter()
    scored_candidates: dict[str, tuple[float, Candidate]] = {}
    for result in ranked_results:
        candidate = result.candidate
        is_noise = result.match_cost > ranked_results[0].match_cost + MAX_EXTRA_MATCH_COST
        if is_noise or candidate.id in scored_candidates:
            continue
        score = result.score - REPEATED_NAME_COST * name_counts[candidate.name]
        scored_candidates[candidate.id] = (score, candidate)
        name_counts[candidate.name] += 1
    best_first = sorted(scored_candidates.values(), key=lambda pair: -pair[0])
    return [
        PlaceSuggestion.model_validate(candidate, from_attributes=True)
        for _, candidate in best_first[:MAX_SUGGESTION_COUNT]
    ]


def _apply_house_number(street: Candidate, typed_number: str | None) -> Candidate:
    """Return the address, else the street positioned near that number, else `street` itself."""
    if not typed_number or not street.addresses:
        return street
    if number := find_house_number(typed_number, street.addresses):
        place = street._replace(name=f"{number} {street.name}", kind=PlaceKind.ADDRESS)
    elif number := find_neighbouring_number(typed_number, street.addresses):
        place = street
    else:
        return street
    lat, lon = street.addresses[number]
    return place._replace(id=f"{street.id}-{number}", lat=lat, lon=lon)
