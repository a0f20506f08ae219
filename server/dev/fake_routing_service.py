"""Sample routes for a checkout with no map data. They follow no real street."""

import hashlib
from dataclasses import dataclass

import numpy as np

from wattleway.core.geo import Coordinate
from wattleway.core.schemas import LineString
from wattleway.routing.arrays import FloatArray
from wattleway.routing.geometry import measure_bearings, measure_distances
from wattleway.routing.schemas import (
    ABILITY_BY_LABEL,
    ElevationPoint,
    Maneuver,
    ManeuverKind,
    RoadSegment,
    RoadType,
    RouteFeature,
    RouteLabel,
    RouteOption,
    RouteWarning,
    WarningKind,
)

SPEED_M_PER_S = 4.4
STREET_NAME_BY_ROAD_TYPE = {
    RoadType.CYCLEWAY: "Sample Cycleway",
    RoadType.QUIET: "Sample Street",
    RoadType.MODERATE: "Sample Avenue",
    RoadType.BUSY: "Sample Road",
    RoadType.WALK: "Sample Walk",
}
WARNING_KIND_BY_ROAD_TYPE = {RoadType.BUSY: WarningKind.BUSY_ROAD, RoadType.WALK: WarningKind.WALK}
FEATURE_BY_ROAD_TYPE = {
    RoadType.CYCLEWAY: RouteFeature.SHARED_PATH,
    RoadType.QUIET: RouteFeature.ROUNDABOUT,
    RoadType.MODERATE: RouteFeature.BIKE_LANE,
    RoadType.BUSY: RouteFeature.BUSY_ROAD,
    RoadType.WALK: RouteFeature.FOOTPATH,
}


@dataclass(frozen=True)
class SampleRoute:
    label: RouteLabel
    # The sideways offset of each inner vertex, as a share of the straight-line distance.
    offsets: tuple[float, ...]
    road_types: tuple[RoadType, ...]


SAMPLE_ROUTES = (
    SampleRoute(
        RouteLabel.EASY,
        (0.2, 0.12, 0.28, 0.14),
        (RoadType.QUIET, RoadType.CYCLEWAY, RoadType.QUIET, RoadType.CYCLEWAY, RoadType.QUIET),
    ),
    SampleRoute(
        RouteLabel.BALANCED,
        (-0.14, -0.06, -0.16),
        (RoadType.QUIET, RoadType.MODERATE, RoadType.CYCLEWAY, RoadType.WALK),
    ),
    SampleRoute(
        RouteLabel.DIRECT, (0.05, -0.04), (RoadType.QUIET, RoadType.BUSY, RoadType.MODERATE)
    ),
)


class FakeRoutingService:
    def find_route_options(self, start: Coordinate, destination: Coordinate) -> list[RouteOption]:
        if start == destination:
            return []
        return [create_option(sample, start, destination) for sample in SAMPLE_ROUTES]


def create_option(sample: SampleRoute, start: Coordinate, destination: Coordinate) -> RouteOption:
    line = create_line(sample, start, destination)
    segments = [
        RoadSegment(
            road_type=road_type,
            start_index=index,
            end_index=index + 1,
            distance_m=int(measure_distances(line[index], line[index + 1])),
        )
        for index, road_type in enumerate(sample.road_types)
    ]
    distance_m = sum(segment.distance_m for segment in segments)
    ascent_m = distance_m // 200
    return RouteOption(
        id=f"sample-{hashlib.sha256(line.tobytes()).hexdigest()[:9]}",
        label=sample.label,
        suited_to=ABILITY_BY_LABEL[sample.label],
        distance_m=distance_m,
        duration_s=round(distance_m / SPEED_M_PER_S),
        geometry=LineString(type="LineString", coordinates=line.tolist()),
        ascent_m=ascent_m,
        elevation_profile=[
            ElevationPoint(
                distance_m=round(share * distance_m),
                elevation_m=round(10 + ascent_m * np.sin(share * np.pi) ** 2, 1),
            )
            for share in np.linspace(0, 1, 41)
        ],
        road_segments=segments,
        warnings=create_warnings(segments),
        maneuvers=create_maneuvers(line, segments),
        features=sorted({FEATURE_BY_ROAD_TYPE[road_type] for road_type in sample.road_types}),
    )


def create_line(sample: SampleRoute, start: Coordinate, destination: Coordinate) -> FloatArray:
    offsets = (0, *sample.offsets, 0)
    straight_line = np.linspace(
        (start.lon, start.lat), (destination.lon, destination.lat), len(offsets)
    )
    perpendicular = (start.lat - destination.lat, destination.lon - start.lon)
    return np.asarray(straight_line + np.outer(offsets, perpendicular), float).round(6)


def create_warnings(segments: list[RoadSegment]) -> list[RouteWarning]:
    return [
        RouteWarning(
            kind=WARNING_KIND_BY_ROAD_TYPE[segment.road_type],
            distance_m=segment.distance_m,
            count=1,
            street_names=[STREET_NAME_BY_ROAD_TYPE[segment.road_type]],
        )
        for segment in segments
        if segment.road_type in WARNING_KIND_BY_ROAD_TYPE
    ]


def create_maneuvers(line: FloatArray, segments: list[RoadSegment]) -> list[Maneuver]:
    bearing_changes = np.diff(measure_bearings(line[:-1], line[1:])) % 360
    turns = [ManeuverKind.RIGHT if turn < 180 else ManeuverKind.LEFT for turn in bearing_changes]
    maneuvers = [
        Maneuver(
            kind=kind,
            street_name=STREET_NAME_BY_ROAD_TYPE[segment.road_type],
            road_type=segment.road_type,
            roundabout_exit=None,
            coordinate_index=segment.start_index,
            distance_m=segment.distance_m,
        )
        for kind, segment in zip([ManeuverKind.DEPART, *turns], segments, strict=True)
    ]
    arrival = {"kind": ManeuverKind.ARRIVE, "coordinate_index": len(segments), "distance_m": 0}
    return [*maneuvers, maneuvers[-1].model_copy(update=arrival)]
