"""Fetches the places that could match a query. `ranking.py` then scores each of them."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from wattleway.core.geo import Coordinate
from wattleway.places.models import LOCATION_LEXEME_PREFIX
from wattleway.places.search.interpretations import Interpretation, Term
from wattleway.places.text import list_phrases

MAX_FULL_MATCH_TERM_COUNT = 10
# A term that matches more places, such as "street" or "s", is too slow to look up in the index.
MAX_SELECTIVE_PLACE_COUNT = 7000
LAST_CODE_POINT = "\U0010ffff"

DISTANCE_WEIGHT = 0.1
# Without the rider's position, places in Sydney, where most riders are, get a slight preference.
DEFAULT_ORIGIN = Coordinate(-33.87, 151.21)
DEFAULT_ORIGIN_DISTANCE_WEIGHT = 0.03

FIXED_PARAMETERS = {
    "candidate_count": 80,
    "nearest_place_count": 2000,
    "min_statewide_importance": 0.55,
    "distance_scale_degrees": 0.02,
    # Estimates of the text match, which decide only which rows become candidates.
    "whole_name_bonus": 0.3,
    "name_prefix_bonus": 0.2,
}


class Candidate(NamedTuple):
    id: str
    name: str
    kind: str
    suburb: str | None
    lat: float
    lon: float
    search_names: list[str]
    keywords: str
    lexemes: list[str]
    addresses: dict[str, list[float]] | None
    # Importance less the cost of distance.
    prior_score: float


def _select_best(rows_sql: str) -> TextClause:
    return text(f"""
        SELECT id, name, kind, suburb, lat, lon, search_names, keywords,
            tsvector_to_array(lexemes), CASE WHEN :is_address THEN addresses END, prior_score
        FROM ({rows_sql}) AS matches, LATERAL (
            SELECT importance - :distance_weight * ln(
                1 + (point((lon - :lon) * cosd(:lat), lat) <-> point(0, :lat))
                    / :distance_scale_degrees
            ) AS prior_score
        ) AS scores
        WHERE kind = 'street' OR NOT :is_address
        ORDER BY prior_score
            + :whole_name_bonus * CAST(search_names && :phrases AS int)
            + :name_prefix_bonus * CAST(starts_with(search_names[1], :first_word) AS int) DESC, id
        LIMIT :candidate_count
    """)


# ts_match_vq is the function behind @@. Unlike the operator, it never uses the index.
SELECTIVE_SEARCH = _select_best("""
    SELECT * FROM places
    WHERE lexemes @@ CAST(:index_query AS tsquery) AND ts_match_vq(lexemes, CAST(:query AS tsquery))
""")
# With no selective term, only an important, a nearby or a fully named place can rank well.
BROAD_SEARCH = _select_best("""
    SELECT * FROM (
        SELECT * FROM places
        WHERE importance >= :min_statewide_importance OR search_names && :phrases
        UNION ALL
        (SELECT * FROM places ORDER BY point(lon, lat) <-> point(:lon, :lat)
            LIMIT :nearest_place_count)
    ) AS shortlist
    WHERE ts_match_vq(lexemes, CAST(:query AS tsquery))
""")
# One matching word is evidence enough only for a locality.
PARTIAL_SEARCH = _select_best("""
    SELECT * FROM places
    WHERE search_names && :phrases
        AND (kind IN ('suburb', 'town') OR search_names && :multiword_phrases)
""")
PLACE_COUNTS = text("""
    SELECT (
        SELECT coalesce(sum(place_count), 0) FROM place_words
        WHERE word = ANY(string_to_array(words, ' ')) OR word BETWEEN range_start AND range_end
    )
    FROM unnest(CAST(:words AS text[]), CAST(:range_starts AS text[]), CAST(:range_ends AS text[]))
        WITH ORDINALITY AS terms(words, range_start, range_end)
    ORDER BY ordinality
""")


def find_full_matches(
    session: Session, interpretation: Interpretation, near: Coordinate | None
) -> list[Candidate]:
    """Find places that match every term, and at least one term by name or keyword."""
    terms = interpretation.terms
    if len(terms) > MAX_FULL_MATCH_TERM_COUNT:
        return []
    place_counts = _count_places(session, terms)
    if not all(place_counts):
        return []
    name_clauses = [_format_clause(term, "", term.is_prefix) for term in terms]
    clauses = name_clauses
    if len(terms) > 1:
        clauses = [
            f"({name_clause} | {_format_clause(term, LOCATION_LEXEME_PREFIX, term.is_last)})"
            for term, name_clause in zip(terms, name_clauses, strict=True)
        ]
    selective_clauses = [
        clause
        for clause, place_count in zip(clauses, place_counts, strict=True)
        if place_count <= MAX_SELECTIVE_PLACE_COUNT
    ]
    parameters = _build_parameters(interpretation, near) | {
        "query": " & ".join([*clauses, f"({' | '.join(name_clauses)})"]),
        "index_query": " & ".join(selective_clauses),
    }
    statement = SELECTIVE_SEARCH if selective_clauses else BROAD_SEARCH
    return [Candidate(*row) for row in session.execute(statement, parameters)]


def find_partial_matches(
    session: Session, interpretation: Interpretation, near: Coordinate | None
) -> list[Candidate]:
    """Find places whose whole name is a part of the query."""
    parameters = _build_parameters(interpretation, near)
    return [Candidate(*row) for row in session.execute(PARTIAL_SEARCH, parameters)]


def _count_places(session: Session, terms: Sequence[Term]) -> Sequence[int]:
    """Return, for each of `terms`, an upper bound on the number of places that it matches."""
    parameters = {
        "words": [" ".join(term.word_costs) for term in terms],
        "range_starts": [term.text for term in terms],
        "range_ends": [term.text + (LAST_CODE_POINT if term.is_prefix else "") for term in terms],
    }
    return session.scalars(PLACE_COUNTS, parameters).all()


def _build_parameters(interpretation: Interpretation, near: Coordinate | None) -> dict[str, object]:
    words = [term.text for term in interpretation.terms]
    phrases = list_phrases(words)
    return {
        **FIXED_PARAMETERS,
        **(near or DEFAULT_ORIGIN)._asdict(),
        "distance_weight": DISTANCE_WEIGHT if near else DEFAULT_ORIGIN_DISTANCE_WEIGHT,
        "is_address": interpretation.house_number is not None,
        "first_word": words[0],
        "phrases": phrases,
        "multiword_phrases": [phrase for phrase in phrases if " " in phrase],
    }


def _format_clause(term: Term, lexeme_prefix: str, is_prefix: bool) -> str:
    """Return a tsquery. Words are alphanumeric (see `split_words`), so they need no escaping."""
    alternatives = [f"'{lexeme_prefix}{word}'" for word in term.word_costs]
    if is_prefix:
        alternatives.append(f"'{lexeme_prefix}{term.text}':*")
    return f"({' | '.join(alternatives)})"
