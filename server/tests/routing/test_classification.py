import pytest

from tests.routing.osm_maps import parse_tags
from wattleway.routing.builder.classification import classify_way
from wattleway.routing.network import EdgeFlag, RoadClass


@pytest.mark.parametrize(
    ("tags", "expected_class"),
    [
        ("highway=cycleway", RoadClass.CYCLEWAY),
        ("highway=footway, bicycle=designated", RoadClass.CYCLEWAY),
        ("highway=primary, cycleway=track", RoadClass.CYCLEWAY),
        ("highway=residential", RoadClass.QUIET),
        ("highway=residential, maxspeed=AU:urban", RoadClass.QUIET),
        ("highway=unclassified, maxspeed=50", RoadClass.QUIET),
        ("highway=tertiary, maxspeed=30", RoadClass.QUIET),
        ("highway=tertiary", RoadClass.MODERATE),
        ("highway=unclassified", RoadClass.MODERATE),
        ("highway=residential, lanes=4", RoadClass.MODERATE),
        ("highway=secondary_link", RoadClass.BUSY),
        ("highway=secondary, cycleway=lane", RoadClass.BUSY),
        ("highway=residential, maxspeed=60", RoadClass.BUSY),
        ("highway=tertiary, maxspeed=40;60", RoadClass.BUSY),
        ("highway=footway", RoadClass.WALK),
        ("highway=pedestrian, bicycle=no", RoadClass.WALK),
        ("highway=path, foot=designated", RoadClass.WALK),
        ("highway=cycleway, bicycle=dismount", RoadClass.WALK),
        ("highway=steps, bicycle=yes", RoadClass.WALK),
        ("highway=service, access=private, foot=yes", RoadClass.WALK),
    ],
)
def test_road_class_follows_the_tags(tags, expected_class):
    assert classify_way(parse_tags(tags), is_forward=True).road_class == expected_class


@pytest.mark.parametrize(
    "tags",
    [
        "highway=construction",
        "highway=proposed, bicycle=designated",
        "highway=busway",
        "highway=motorway_link",
        "highway=primary, bicycle=use_sidepath",
        "highway=footway, access=private",
        "highway=footway, indoor=yes",
        "highway=steps, conveying=forward",
        "highway=path, sac_scale=mountain_hiking",
        "highway=pedestrian, area=yes",
        "highway=primary, oneway=reversible",
    ],
)
def test_way_is_not_permitted(tags):
    assert not classify_way(parse_tags(tags), is_forward=True).is_permitted


@pytest.mark.parametrize(
    ("is_forward", "expected_class"), [(True, RoadClass.CYCLEWAY), (False, RoadClass.BUSY)]
)
def test_left_hand_track_serves_the_forward_direction_only(is_forward, expected_class):
    tags = parse_tags("highway=primary, cycleway:left=track")

    assert classify_way(tags, is_forward=is_forward).road_class == expected_class


@pytest.mark.parametrize(
    ("tags", "is_unsealed"),
    [
        ("highway=track", True),
        ("highway=path, bicycle=designated", True),
        ("highway=residential, surface=fine_gravel", True),
        ("highway=path, surface=ground;rock", True),
        ("highway=track, surface=asphalt", False),
        ("highway=cycleway", False),
    ],
)
def test_unsealed_flag_follows_the_surface_or_the_kind_of_way(tags, is_unsealed):
    flags = classify_way(parse_tags(tags), is_forward=True).flags

    assert (EdgeFlag.UNSEALED in flags) == is_unsealed
