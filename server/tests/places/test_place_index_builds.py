import pytest
from sqlalchemy import event, text
from sqlalchemy.orm import Session

from tests.places.helpers import EXTRACT_DIRECTORY, SYDNEY_EXTRACT_PATH, find_names, find_places
from wattleway.osm.reader import ExtractError
from wattleway.places.indexing import replace_place_index
from wattleway.places.seed import seed_places

BORDER_EXTRACT_PATH = EXTRACT_DIRECTORY / "border_with_outline.osm"


@pytest.mark.parametrize("file_name", ["border_with_outline.osm", "border_with_broken_outline.osm"])
def test_places_across_the_border_are_left_out(session, file_name):
    replace_place_index(session, EXTRACT_DIRECTORY / file_name)

    assert find_names(session, "riverbank cafe") == ["Riverbank Cafe North"]


def test_suburb_boundaries_across_the_border_are_left_out(session):
    replace_place_index(session, BORDER_EXTRACT_PATH)

    assert find_names(session, "Gateway Island") == []


def test_large_locality_has_one_row_at_its_node(session):
    replace_place_index(session, BORDER_EXTRACT_PATH)

    places = find_places(session, "Saltbush Plain")

    assert [(place.lat, place.lon) for place in places] == [(-33.02, 143.02)]


def test_large_park_is_positioned_on_a_road(session):
    replace_place_index(session, BORDER_EXTRACT_PATH)

    place = find_places(session, "Mungo National Park")[0]

    assert (place.lat, place.lon) == (-33.01, 143.02)


def test_bundled_towns_beyond_the_extract_stay_searchable(session):
    replace_place_index(session, BORDER_EXTRACT_PATH)

    assert find_names(session, "Byron Bay")[0] == "Byron Bay"


def test_build_removes_the_places_of_the_previous_extract(session):
    replace_place_index(session, SYDNEY_EXTRACT_PATH)

    replace_place_index(session, BORDER_EXTRACT_PATH)

    assert "Spokes" not in find_names(session, "Spokes")


def test_ids_survive_a_rebuild(session):
    replace_place_index(session, SYDNEY_EXTRACT_PATH)
    place_id = find_places(session, "Spokes")[0].id

    replace_place_index(session, SYDNEY_EXTRACT_PATH)

    assert find_places(session, "Spokes")[0].id == place_id


def test_search_uses_the_previous_index_until_a_build_commits(engine, session):
    replace_place_index(session, SYDNEY_EXTRACT_PATH)
    names_during_build = []

    @event.listens_for(session, "before_commit")
    def search_in_another_session(_session):
        with Session(engine) as reader:
            reader.execute(text("SET LOCAL lock_timeout = '2s'"))
            names_during_build.extend(find_names(reader, "Spokes"))

    replace_place_index(session, BORDER_EXTRACT_PATH)

    assert "Spokes" in names_during_build


def test_truncated_extract_keeps_the_previous_index(session, tmp_path):
    replace_place_index(session, SYDNEY_EXTRACT_PATH)
    truncated_path = tmp_path / "truncated.osm"
    truncated_path.write_bytes(BORDER_EXTRACT_PATH.read_bytes()[:1000])

    with pytest.raises(ExtractError):
        replace_place_index(session, truncated_path)

    assert "Spokes" in find_names(session, "Spokes")


def test_seeding_keeps_an_index_built_from_an_extract(session):
    replace_place_index(session, SYDNEY_EXTRACT_PATH)

    seed_places(session)

    assert "Spokes" in find_names(session, "Spokes")


def test_invalid_polygon_is_indexed(session):
    replace_place_index(session, EXTRACT_DIRECTORY / "self_intersecting_park.osm")

    assert find_names(session, "Hourglass Reserve") == ["Hourglass Reserve"]


def test_extract_with_no_names_gives_the_bundled_localities(session, tmp_path):
    extract_path = tmp_path / "unnamed.osm"
    extract_path.write_text('<osm version="0.6"><node id="1" lat="-33.8" lon="151.0"/></osm>')

    replace_place_index(session, extract_path)

    assert find_names(session, "Dubbo")[0] == "Dubbo"
