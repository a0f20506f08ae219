import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.places.helpers import NEWCASTLE, find_names, find_places
from wattleway.core.geo import Coordinate
from wattleway.places.localities import list_nsw_localities
from wattleway.places.search import candidates
from wattleway.places.text import normalize_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("  sYDNEY   town HALL ", "Sydney Town Hall", id="case and spacing"),
        pytest.param("marrick", "Marrickville", id="incomplete word"),
        pytest.param("syd opera", "Sydney Opera House", id="shortened first word"),
        pytest.param("opera house", "Sydney Opera House", id="city left out"),
        pytest.param("paramatta", "Parramatta", id="missing letter"),
        pytest.param("bodni", "Bondi", id="swapped letters"),
        pytest.param("wooloomoloo", "Woolloomooloo", id="two missing letters"),
        pytest.param("marickv", "Marrickville", id="typo in an incomplete word"),
        pytest.param("st vincents hospital", "St Vincent\u2019s Hospital", id="no apostrophe"),
        pytest.param("brighton le sands", "Brighton-Le-Sands", id="spaces for hyphens"),
        pytest.param("mount kuringgai", "Mount Kuring-Gai", id="no hyphen"),
        pytest.param("cafe lumiere", "Café Lumière", id="no accents"),
        pytest.param("lanecove", "Lane Cove", id="missing space"),
        pytest.param("north bridge", "Northbridge", id="extra space"),
        pytest.param("Mt Druitt", "Mount Druitt", id="Mt"),
        pytest.param("saint leonards", "St Leonards", id="Saint"),
        pytest.param("king st", "King Street", id="St"),
        pytest.param("Newtown, N.S.W. 2042, Australia", "Newtown", id="state and postcode"),
        pytest.param("uni of nsw", "University of New South Wales", id="NSW in the name"),
        pytest.param("UNSW", "University of New South Wales", id="mapped acronym"),
        pytest.param("uts", "University of Technology Sydney", id="unmapped acronym"),
        pytest.param("anz stadium", "Accor Stadium", id="former name"),
        pytest.param("central train station", "Central Station", id="category words"),
        pytest.param("bike shop", "Spokes", id="category alone"),
        pytest.param("7 eleven", "7-Eleven", id="number in the name"),
        pytest.param("🚲 newtown", "Newtown", id="emoji"),
        pytest.param("Sydney Opera House, Bennelong Point", "Sydney Opera House", id="extra words"),
    ],
)
def test_first_suggestion_is_the_intended_place(indexed_session, query, expected_name):
    assert find_names(indexed_session, query)[0] == expected_name


def test_nearest_of_equally_named_streets_is_first(indexed_session):
    assert find_places(indexed_session, "king st", NEWCASTLE)[0].suburb == "Newcastle"


@pytest.mark.parametrize("query", ["king st newtown", "king st newt", "newtown king street"])
def test_typed_suburb_outranks_distance(indexed_session, query):
    place = find_places(indexed_session, query, NEWCASTLE)[0]

    assert (place.name, place.suburb) == ("King Street", "Newtown")


@pytest.mark.parametrize("suffix", ["near me", "nearby"])
def test_proximity_suffix_does_not_change_the_suggestions(indexed_session, suffix):
    assert find_names(indexed_session, f"park {suffix}") == find_names(indexed_session, "park")


def test_neighbouring_suburb_finds_the_place(indexed_session):
    assert find_names(indexed_session, "lumiere erskineville")[0] == "Café Lumière"


@pytest.mark.parametrize(
    "query",
    [
        "12 King St Newtown",
        "3/12 King St Newtown NSW 2042",
        "Unit 3, 12 King Street, Newtown",
        "12b king st",
        "12 kin",
    ],
)
def test_mapped_house_number_gives_the_address(indexed_session, query):
    place = find_places(indexed_session, query)[0]

    assert (place.name, place.kind, place.suburb) == ("12 King Street", "address", "Newtown")
    assert (place.lat, place.lon) == (-33.8921, 151.1861)


@pytest.mark.parametrize(
    ("number", "expected_name"),
    [
        pytest.param("204", "200-206 King Street", id="inside a range"),
        pytest.param("203", "King Street", id="opposite a range"),
        pytest.param("501a", "501A King Street", id="first of a list"),
        pytest.param("503", "503 King Street", id="last of a list"),
        pytest.param("999", "King Street", id="unmapped"),
    ],
)
def test_house_number_resolves_to_its_lot_or_the_street(indexed_session, number, expected_name):
    assert find_names(indexed_session, f"{number} king st newtown")[0] == expected_name


def test_unmapped_house_number_is_positioned_at_a_neighbour(indexed_session):
    place = find_places(indexed_session, "16 king st newtown")[0]

    assert (place.kind, place.lat, place.lon) == ("street", -33.8921, 151.1861)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("dubb", "Dubbo", id="important"),
        pytest.param("spok", "Spokes", id="nearby"),
        pytest.param("melbourne st", "Melbourne Street", id="fully named"),
    ],
)
def test_query_of_common_words_finds_the_place(indexed_session, monkeypatch, query, expected_name):
    monkeypatch.setattr(candidates, "MAX_SELECTIVE_PLACE_COUNT", 0)
    monkeypatch.setitem(candidates.FIXED_PARAMETERS, "nearest_place_count", 5)

    assert find_names(indexed_session, query)[0] == expected_name


@given(locality=st.sampled_from(list_nsw_localities()))
def test_bundled_locality_is_first_for_its_own_name(indexed_session, locality):
    names = find_names(indexed_session, locality.name, Coordinate(locality.lat, locality.lon))

    assert normalize_name(names[0]) == normalize_name(locality.name)


@given(query=st.text(max_size=120) | st.text("kings t12/-':*&|\\", max_size=20))
def test_any_text_gives_at_most_eight_distinct_places(indexed_session, query):
    ids = [place.id for place in find_places(indexed_session, query)]

    assert len(set(ids)) == len(ids) <= 8
