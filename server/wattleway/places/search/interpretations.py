"""The ways to read a query. A cost is subtracted from the score of a result that relies on it."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from wattleway.places.search.spelling import find_corrections, find_respacings
from wattleway.places.text import expand_abbreviations

MIN_INNER_PREFIX_LENGTH = 3
LAST_WORD_PREFIX_COST = 0.1
INNER_WORD_PREFIX_COST = 0.25
VARIANT_COST = 0.08
TYPO_COST = 0.25
EDIT_COST = 0.1
RESPACING_COST = 0.15
ADDRESS_COST = 0.1
IGNORED_SUFFIX_COST = 0.2

# Meanings that `expand_abbreviations` cannot choose between.
AMBIGUOUS_WORDS = {"st": ["saint", "street"], "saint": ["street"], "pt": ["port"]}

_HOUSE_NUMBER = re.compile(r"[0-9]{1,5}[a-z]?")
_OPTIONAL_SUFFIX = re.compile(r"n|nsw?|aus|australia|cbd|[0-9]{1,4}")


@dataclass(frozen=True, slots=True)
class Term:
    """One typed word, and the indexed words that it can stand for."""

    text: str
    word_costs: Mapping[str, float]
    is_prefix: bool
    is_last: bool

    def get_cost(self, word: str) -> float | None:
        """Return the cost of reading this term as `word`, or None if they do not match."""
        cost = self.word_costs.get(word)
        if self.is_prefix and word.startswith(self.text):
            prefix_cost = LAST_WORD_PREFIX_COST if self.is_last else INNER_WORD_PREFIX_COST
            return prefix_cost if cost is None else min(cost, prefix_cost)
        return cost


@dataclass(frozen=True, slots=True)
class Interpretation:
    terms: Sequence[Term]
    cost: float
    # When set, `terms` describe a street.
    house_number: str | None = None


def list_interpretations(session: Session, words: Sequence[str]) -> list[Interpretation]:
    """Read `words` as a name, as an address, and with their spacing corrected."""
    core_words = strip_optional_suffix(words)
    corrections = find_corrections(session, core_words)
    cost = IGNORED_SUFFIX_COST if len(core_words) < len(words) else 0
    interpretations = [Interpretation(_create_terms(core_words, corrections), cost)]

    if len(core_words) < len(words):
        # The suffix may belong to the name: "Art Gallery of NSW", "Pier 2".
        terms = _create_terms(words[: len(core_words) + 1], corrections)
        interpretations.append(Interpretation(terms, 0))

    number_indices = [
        index for index, word in enumerate(core_words[:-1]) if _HOUSE_NUMBER.fullmatch(word)
    ]
    if number_indices:
        # Anything before the last number is a unit, a level or a business: "3/12 King St".
        house_number, *street_words = core_words[number_indices[-1] :]
        terms = _create_terms(street_words, corrections)
        interpretations.append(Interpretation(terms, cost + ADDRESS_COST, house_number))

    interpretations += [
        Interpretation(_create_terms(respaced_words, corrections), cost + RESPACING_COST)
        for respaced_words in find_respacings(session, core_words)
    ]
    return interpretations


def strip_optional_suffix(words: Sequence[str]) -> Sequence[str]:
    """Remove a trailing state, postcode and country, keeping at least one word."""
    end = len(words)
    while end > 1 and _OPTIONAL_SUFFIX.fullmatch(words[end - 1]):
        end -= 1
    return words[:end]


def _create_terms(words: Sequence[str], corrections: Mapping[str, Mapping[str, int]]) -> list[Term]:
    terms = []
    for index, full_word in enumerate(expand_abbreviations(words)):
        word = words[index]
        word_costs = {
            correction: TYPO_COST + EDIT_COST * edit_count
            for correction, edit_count in corrections.get(word, {}).items()
        }
        is_last = index == len(words) - 1
        word_costs |= dict.fromkeys(_list_variants(word, is_last), VARIANT_COST)
        word_costs[full_word] = 0
        is_prefix = is_last or len(word) >= MIN_INNER_PREFIX_LENGTH
        terms.append(Term(word, word_costs, is_prefix, is_last))
    return terms


def _list_variants(word: str, is_last: bool) -> list[str]:
    """Return the other meanings of an abbreviation, or the word with its final "s" toggled."""
    if word in AMBIGUOUS_WORDS and not is_last:
        return AMBIGUOUS_WORDS[word]
    if len(word) <= MIN_INNER_PREFIX_LENGTH:
        return []
    return [word.removesuffix("s") if word.endswith("s") else f"{word}s"]
