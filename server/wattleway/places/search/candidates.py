"""Fetches the places that could match a query. `ranking.py` then scores each of them."""

import math
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, and_, cast, func, null, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session
from sqlalchemy.sql.expression import case

from wattleway.core.geo import Coordinate
from wattleway.places.models import LOCALITY_LEXEME_PREFIX, Place
from wattleway.places.schemas import PlaceKind
from wattleway.places.search.interpretations import Interpretation, Term
from wattleway.places.text import list_phrases

MAX_FULL_MATCH_TERM_COUNT = 10
MAX_SCANNED_ROW_COUNT = 2500
MAX_CANDIDATE_COUNT = 100
MIN_STATEWIDE_IMPORTANCE = 0.55
LOCAL_RADIUS_DEGREES = 0.02

DISTANCE_WEIGHT = 0.1
DISTANCE_SCALE_DEGREES = 0.02
# Without the rider's position, places in Sydney, where most riders are, get a slight preference.
DEFAULT_ORIGIN = Coordinate(-33.87, 151.21)
DEFAULT_ORIGIN_DISTANCE_WEIGHT = 0.03

# Estimates of the text match, which decide only which rows become candidates.
WHOLE_NAME_BONUS = 0.3
NAME_PREFIX_BONUS = 0.2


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
    scanned_row_count: int


def find_full_matches(
    session: Session, interpretation: Interpretation, near: Coordinate | None
) -> list[Candidate]:
    """Find places that match every term, and at least one term by name or keyword."""
    if len(interpretation.terms) > MAX_FULL_MATCH_TERM_COUNT:
        return []
    is_match = Place.lexemes.bool_op("@@")(cast(_format_tsquery(interpretation), TSQUERY))
    candidates = _fetch_candidates(session, is_match, interpretation, near, MAX_SCANNED_ROW_COUNT)
    if not candidates or candidates[0].scanned_row_count < MAX_SCANNED_ROW_COUNT:
        return candidates

    # A query such as "s" matches half the index. Only these rows can rank among its best.
    origin = near or DEFAULT_ORIGIN
    is_contender = or_(
        Place.importance >= MIN_STATEWIDE_IMPORTANCE,
        _build_whole_name_condition(interpretation),
        and_(
            Place.lat.between(origin.lat - LOCAL_RADIUS_DEGREES, origin.lat + LOCAL_RADIUS_DEGREES),
            Place.lon.between(origin.lon - LOCAL_RADIUS_DEGREES, origin.lon + LOCAL_RADIUS_DEGREES),
        ),
    )
    return candidates + _fetch_candidates(session, is_match & is_contender, interpretation, near)


def find_partial_matches(
    session: Session, interpretation: Interpretation, near: Coordinate | None
) -> list[Candidate]:
    """Find places whose whole name is a part of the query."""
    condition = _build_whole_name_condition(interpretation)
    return _fetch_candidates(session, condition, interpretation, near)


def _fetch_candidates(
    session: Session,
    condition: ColumnElement[bool],
    interpretation: Interpretation,
    near: Coordinate | None,
    max_scanned_row_count: int | None = None,
) -> list[Candidate]:
    if interpretation.house_number:
        condition &= Place.kind == PlaceKind.STREET
    matches = (
        select(
            Place,
            _build_prior_score(near).label("prior_score"),
            _build_match_estimate(interpretation).label("match_estimate"),
        )
        .where(condition)
        .limit(max_scanned_row_count)
        .subquery()
    )
    statement = (
        select(
            *matches.c["id", "name", "kind", "suburb", "lat", "lon", "search_names", "keywords"],
            func.tsvector_to_array(matches.c.lexemes),
            matches.c.addresses if interpretation.house_number else null(),
            matches.c.prior_score,
            func.count().over(),
        )
        .order_by((matches.c.prior_score + matches.c.match_estimate).desc(), matches.c.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    return [Candidate(*row) for row in session.execute(statement)]


def _build_prior_score(near: Coordinate | None) -> ColumnElement[float]:
    origin = near or DEFAULT_ORIGIN
    weight = DISTANCE_WEIGHT if near else DEFAULT_ORIGIN_DISTANCE_WEIGHT
    north = Place.lat - origin.lat
    east = (Place.lon - origin.lon) * math.cos(math.radians(origin.lat))
    distance_degrees = func.sqrt(north * north + east * east)
    return Place.importance - weight * func.ln(1 + distance_degrees / DISTANCE_SCALE_DEGREES)


def _build_match_estimate(interpretation: Interpretation) -> ColumnElement[Any]:
    has_prefix = Place.search_names[1].startswith(interpretation.terms[0].text)
    has_whole_name = _build_whole_name_condition(interpretation)
    prefix_bonus = case((has_prefix, NAME_PREFIX_BONUS), else_=0.0)
    return prefix_bonus + case((has_whole_name, WHOLE_NAME_BONUS), else_=0.0)


def _build_whole_name_condition(interpretation: Interpretation) -> ColumnElement[bool]:
    phrases = list_phrases([term.text for term in interpretation.terms])
    return Place.search_names.bool_op("&&")(phrases)


def _format_tsquery(interpretation: Interpretation) -> str:
    """Words are alphanumeric (see `split_words`), so none of them can hold tsquery syntax."""
    terms = interpretation.terms
    clauses = [" | ".join(_format_alternatives(term, "", term.is_prefix) for term in terms)]
    if len(terms) > 1:
        clauses += [
            f"{_format_alternatives(term, '', term.is_prefix)}"
            f" | {_format_alternatives(term, LOCALITY_LEXEME_PREFIX, term.is_last)}"
            for term in terms
        ]
    return " & ".join(f"({clause})" for clause in clauses)


def _format_alternatives(term: Term, lexeme_prefix: str, is_prefix: bool) -> str:
    alternatives = [f"'{lexeme_prefix}{word}'" for word in term.word_costs]
    if is_prefix:
        alternatives.append(f"'{lexeme_prefix}{term.text}':*")
    return " | ".join(alternatives)
