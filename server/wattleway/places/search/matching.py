"""Measures how well a query's terms describe one place. A perfect match costs 0."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from wattleway.places.models import LOCATION_LEXEME_PREFIX
from wattleway.places.search.candidates import Candidate
from wattleway.places.search.interpretations import Term
from wattleway.places.text import normalize_name

# For each term that is not in the name.
KEYWORD_COST = 0.05
NEARBY_LOCALITY_COST = 0.35
UNMATCHED_TERM_COST = 0.6
# For each word of the suburb, so that "Hamilton" means Hamilton before Hamilton South.
SUBURB_WORD_COST = 0.04

ALTERNATIVE_NAME_COST = 0.06
INCOMPLETE_NAME_COST = 0.2
OMITTED_WORD_COST = 0.04
OMITTED_FIRST_WORD_COST = 0.15
WORD_ORDER_COST = 0.15
CATEGORY_COST = 0.22


class Match(NamedTuple):
    cost: float
    # How many words the query and the name share from their starts.
    leading_word_count: int


def match_candidate(terms: Sequence[Term], candidate: Candidate) -> Match:
    """Return the best match of `terms` with any name of `candidate`, or with its category."""
    keywords = candidate.keywords.split()
    context_costs = _list_context_costs(terms, candidate, keywords)
    matches = [
        _match_name(terms, name.split(), context_costs, ALTERNATIVE_NAME_COST if index else 0)
        for index, name in enumerate(candidate.search_names)
    ]
    if any(term.text in keywords for term in terms):
        matches.append(Match(CATEGORY_COST + sum(context_costs), leading_word_count=0))
    return min(matches)


def _list_context_costs(
    terms: Sequence[Term], candidate: Candidate, keywords: Sequence[str]
) -> list[float]:
    """Return what each term costs if it is read as the place's category or location."""
    contexts = [(KEYWORD_COST, keywords)]
    if len(terms) > 1:
        locality_words = [
            lexeme.removeprefix(LOCATION_LEXEME_PREFIX)
            for lexeme in candidate.lexemes
            if lexeme.startswith(LOCATION_LEXEME_PREFIX)
        ]
        suburb_words = normalize_name(candidate.suburb or "").split()
        contexts.append((SUBURB_WORD_COST * len(suburb_words), suburb_words))
        contexts.append((NEARBY_LOCALITY_COST, locality_words))
    return [
        min(
            (
                context_cost + word_cost
                for context_cost, words in contexts
                for word_cost, _ in _list_word_matches(term, words)
            ),
            default=UNMATCHED_TERM_COST,
        )
        for term in terms
    ]


def _match_name(
    terms: Sequence[Term], words: Sequence[str], context_costs: Sequence[float], cost: float
) -> Match:
    matched_indices: list[int] = []
    leading_word_count = 0
    for term_index, term in enumerate(terms):
        options = [
            match for match in _list_word_matches(term, words) if match[1] not in matched_indices
        ]
        if not options:
            cost += context_costs[term_index]
            continue
        word_cost, word_index = min(options)
        cost += word_cost
        matched_indices.append(word_index)
        if word_index == term_index == leading_word_count:
            leading_word_count += 1

    # As sets, so that "Wagga" is the whole of "Wagga Wagga".
    if omitted_word_count := len(set(words) - {words[index] for index in matched_indices}):
        cost += INCOMPLETE_NAME_COST + OMITTED_WORD_COST * omitted_word_count
    if 0 not in matched_indices:
        cost += OMITTED_FIRST_WORD_COST
    if matched_indices != sorted(matched_indices):
        cost += WORD_ORDER_COST
    return Match(cost, leading_word_count)


def _list_word_matches(term: Term, words: Iterable[str]) -> list[tuple[float, int]]:
    """Return `(cost, index)` for each of `words` that `term` matches."""
    return [
        (cost, index)
        for index, word in enumerate(words)
        if (cost := term.get_cost(word)) is not None
    ]
