"""Corrections of spelling and spacing, from the words of the index."""

from collections.abc import Sequence

from rapidfuzz.distance import OSA
from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from wattleway.places.models import PlaceWord
from wattleway.places.text import ABBREVIATIONS

MIN_CORRECTED_LENGTH = 4
# A word may have one edit for each of these lengths that it reaches.
EDIT_LENGTH_THRESHOLDS = (MIN_CORRECTED_LENGTH, 7, 11)
# A rarer word may be a typo even though the index has it: "Manley" is a street, "Manly" a suburb.
MIN_COMMON_WORD_PLACE_COUNT = 30
MAX_CORRECTED_WORD_COUNT = 3
MAX_SIMILAR_WORD_COUNT = 40
MAX_CORRECTION_COUNT = 5
MAX_RESPACING_COUNT = 2
# Each respacing is another search, and a longer query is usually pasted.
MAX_RESPACED_WORD_COUNT = 6


def find_corrections(session: Session, words: Sequence[str]) -> dict[str, dict[str, int]]:
    """Return `{word: {correction: edit count}}` for the words that may be misspelt."""
    long_words = [word for word in words if len(word) >= MIN_CORRECTED_LENGTH and word.isalpha()]
    place_counts = _get_place_counts(session, long_words)
    rare_words = [
        word
        for word in dict.fromkeys(long_words)
        if place_counts.get(word, 0) < MIN_COMMON_WORD_PLACE_COUNT and word not in ABBREVIATIONS
    ]
    return {
        word: _find_similar_words(session, word, may_be_incomplete=word == words[-1])
        for word in rare_words[:MAX_CORRECTED_WORD_COUNT]
    }


def find_respacings(session: Session, words: Sequence[str]) -> list[list[str]]:
    """Return `words` with one space removed ("north bridge") or added ("lanecove")."""
    if len(words) > MAX_RESPACED_WORD_COUNT:
        return []
    joins = [(index, 2, [words[index] + words[index + 1]]) for index in range(len(words) - 1)]
    splits = [
        (index, 1, [word[:offset], word[offset:]])
        for index, word in enumerate(words)
        if not word.isdigit()
        for offset in range(1, len(word) - 1)
    ]
    new_words = [word for _, _, replacement in joins + splits for word in replacement]
    place_counts = _get_place_counts(session, [*words, *new_words])
    place_counts |= dict.fromkeys(ABBREVIATIONS, MIN_COMMON_WORD_PLACE_COUNT)
    edits = joins + [split for split in splits if words[split[0]] not in place_counts]
    respacings = [
        (place_count, [*words[:index], *replacement, *words[index + replaced_count :]])
        for index, replaced_count, replacement in edits
        if (place_count := min(place_counts.get(word, 0) for word in replacement))
    ]
    return [respacing for _, respacing in sorted(respacings, reverse=True)[:MAX_RESPACING_COUNT]]


def is_indexed_prefix(session: Session, word: str) -> bool:
    """Return whether `word` is a word of the index, or the start of one."""
    return bool(session.scalar(select(exists().where(PlaceWord.word.startswith(word)))))


def _get_place_counts(session: Session, words: Sequence[str]) -> dict[str, int]:
    statement = select(PlaceWord.word, PlaceWord.place_count).where(PlaceWord.word.in_(words))
    return dict(session.execute(statement).all()) if words else {}


def _find_similar_words(session: Session, word: str, *, may_be_incomplete: bool) -> dict[str, int]:
    statement = (
        select(PlaceWord.word, PlaceWord.place_count)
        .where(PlaceWord.word.bool_op("%")(word))
        .order_by(func.similarity(PlaceWord.word, word).desc(), PlaceWord.word)
        .limit(MAX_SIMILAR_WORD_COUNT)
    )
    place_counts = dict(session.execute(statement).all())
    # Swapping two letters of a short word changes most of its trigrams.
    place_counts |= _get_place_counts(session, _list_transpositions(word))
    max_edit_count = sum(len(word) >= length for length in EDIT_LENGTH_THRESHOLDS)
    ranked_words = sorted(
        (edit_count, -place_count, other)
        for other, place_count in place_counts.items()
        if 0 < (edit_count := _count_edits(word, other, may_be_incomplete)) <= max_edit_count
    )
    return {other: edit_count for edit_count, _, other in ranked_words[:MAX_CORRECTION_COUNT]}


def _list_transpositions(word: str) -> list[str]:
    return [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]


def _count_edits(word: str, other: str, may_be_incomplete: bool) -> int:
    """Return the edit distance. Completing an incomplete `word` counts as one edit."""
    lengths = range(len(word) - 1, len(word) + 2) if may_be_incomplete else ()
    prefix_distances = [OSA.distance(word, other[:length]) + 1 for length in lengths]
    return min([OSA.distance(word, other), *prefix_distances])
