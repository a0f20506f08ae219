from pathlib import Path

import numpy as np
import pytest
from sqlalchemy.exc import OperationalError

from dev.databases import replace_database_name
from tests.routing.osm_maps import Node, Way, to_coordinate, write_osm_file, write_tile
from wattleway.core.database import create_database_engine
from wattleway.map_build import build_map
from wattleway.osm.reader import ExtractError
from wattleway.routing.network_file import FILE_NAME, RoadNetworkError
from wattleway.routing.service import load_routing_service

TRIP = (to_coordinate((0, 0)), to_coordinate((900, 0)))


def write_extract(directory, street_name, length_m):
    street = Way([(0, 0), (length_m, 0)], f"highway=residential, name={street_name}")
    return write_osm_file(directory / "map.osm", [street])


def measure_trip(service):
    return service.find_route_options(*TRIP)[0].distance_m


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "network"


@pytest.fixture
def rebuild_map(tmp_path, output_directory, engine):
    """Build a map of the 500 m Banksia Street, and return a function that builds another."""

    def build(extract_path, elevation_directory=None, engine=engine):
        build_map(
            extract_path,
            elevation_directory=elevation_directory,
            output_directory=output_directory,
            engine=engine,
        )

    build(write_extract(tmp_path, "Banksia Street", 500))
    return build


def test_build_replaces_the_network(rebuild_map, tmp_path, output_directory):
    rebuild_map(write_extract(tmp_path, "Waratah Street", 900))

    assert measure_trip(load_routing_service(output_directory)) == 900


@pytest.mark.usefixtures("rebuild_map")
def test_build_indexes_places(client):
    places = client.get("/places", params={"q": "Banksia Street"}).json()

    assert places[0]["name"] == "Banksia Street"


def test_extract_with_missing_nodes_and_members_builds(rebuild_map, output_directory):
    rebuild_map(Path(__file__).with_name("incomplete_extract.osm"))

    assert measure_trip(load_routing_service(output_directory)) == 900


def test_running_service_keeps_its_network_during_a_rebuild(
    rebuild_map, tmp_path, output_directory
):
    service = load_routing_service(output_directory)

    rebuild_map(write_extract(tmp_path, "Waratah Street", 900))

    assert measure_trip(service) == 500


BAD_EXTRACTS = {
    "missing": (lambda path: path.unlink(), "is not a file"),
    "truncated": (lambda path: path.write_bytes(path.read_bytes()[:-30]), "is not a complete"),
    "another format": (lambda path: path.write_text("<html></html>"), "is not a complete"),
    "empty": (lambda path: path.write_text(""), r"supported file format\.$"),
    "another state": (
        lambda path: path.write_text(path.read_text().replace('lon="151.', 'lon="115.')),
        "contains no routable ways in New South Wales",
    ),
    "no highways": (
        lambda path: write_osm_file(path, [Node((0, 0), "place=town")]),
        "contains no routable ways",
    ),
}


@pytest.mark.parametrize(("damage_file", "message"), BAD_EXTRACTS.values(), ids=BAD_EXTRACTS)
def test_bad_extract_is_refused_and_leaves_the_previous_network(
    rebuild_map, tmp_path, output_directory, damage_file, message
):
    extract_path = write_extract(tmp_path, "Waratah Street", 900)
    damage_file(extract_path)

    with pytest.raises(ExtractError, match=message):
        rebuild_map(extract_path)

    assert measure_trip(load_routing_service(output_directory)) == 500


def test_truncated_pbf_is_refused(rebuild_map, tmp_path, dev_data_directory):
    content = (dev_data_directory / "map-data" / "sydney-central.osm.pbf").read_bytes()
    extract_path = tmp_path / "truncated.osm.pbf"
    extract_path.write_bytes(content[:-10])

    with pytest.raises(ExtractError, match="is not a complete"):
        rebuild_map(extract_path)


def test_failed_place_index_leaves_the_previous_network(
    rebuild_map, tmp_path, output_directory, database_url
):
    broken_engine = create_database_engine(replace_database_name(database_url, "wattleway_absent"))

    with pytest.raises(OperationalError):
        rebuild_map(write_extract(tmp_path, "Waratah Street", 900), engine=broken_engine)

    assert measure_trip(load_routing_service(output_directory)) == 500


def test_elevation_directory_without_tiles_is_refused(rebuild_map, tmp_path):
    with pytest.raises(ExtractError, match="contains no tile"):
        rebuild_map(tmp_path / "map.osm", tmp_path / "absent")


def test_truncated_tile_is_refused(rebuild_map, tmp_path):
    [tile_path] = write_tile(tmp_path, lambda east_m, _: 0 * east_m).glob("*.hgt.gz")
    tile_path.write_bytes(tile_path.read_bytes()[:100])

    with pytest.raises(ExtractError, match=r"is not a complete \.hgt tile"):
        rebuild_map(tmp_path / "map.osm", tmp_path)


def test_truncated_tile_with_a_square_number_of_heights_is_refused(rebuild_map, tmp_path):
    np.zeros((1000, 1000), ">i2").tofile(tmp_path / "S34E151.hgt")

    with pytest.raises(ExtractError, match="byte_count=2000000"):
        rebuild_map(tmp_path / "map.osm", tmp_path)


def test_tiles_of_another_region_are_refused(rebuild_map, tmp_path):
    np.zeros((1201, 1201), ">i2").tofile(tmp_path / "N34E151.hgt")

    with pytest.raises(ExtractError, match="has no tile that covers"):
        rebuild_map(tmp_path / "map.osm", tmp_path)


@pytest.mark.parametrize("row_count", [1201, 3601])
def test_uncompressed_tile_gives_heights(rebuild_map, tmp_path, output_directory, row_count):
    np.full((row_count, row_count), 42, ">i2").tofile(tmp_path / "S34E151.hgt")

    rebuild_map(tmp_path / "map.osm", tmp_path)

    [option] = load_routing_service(output_directory).find_route_options(*TRIP)
    assert option.elevation_profile[0].elevation_m == 42


def test_missing_network_is_refused_with_the_build_command(output_directory):
    with pytest.raises(RoadNetworkError, match="is missing; build it with `npm run map:build"):
        load_routing_service(output_directory)


@pytest.mark.usefixtures("rebuild_map")
def test_truncated_network_is_refused(output_directory):
    path = output_directory / FILE_NAME
    path.write_bytes(path.read_bytes()[:-4])

    with pytest.raises(RoadNetworkError, match="is incomplete"):
        load_routing_service(output_directory)


def test_network_of_another_format_version_is_refused(tmp_path):
    with (tmp_path / FILE_NAME).open("wb") as file:
        np.save(file, [0])

    with pytest.raises(RoadNetworkError, match="has format_version=0"):
        load_routing_service(tmp_path)
