"""The response of `GET /routes`. It holds data only: the app writes all wording for riders."""

from enum import StrEnum

from pydantic import Field

from wattleway.core.schemas import Ability, ApiModel, LineString


class RouteLabel(StrEnum):
    EASY = "easy"
    BALANCED = "balanced"
    DIRECT = "direct"


ABILITY_BY_LABEL = {
    RouteLabel.EASY: Ability.BEGINNER,
    RouteLabel.BALANCED: Ability.INTERMEDIATE,
    RouteLabel.DIRECT: Ability.CONFIDENT,
}


class RoadType(StrEnum):
    CYCLEWAY = "cycleway"
    QUIET = "quiet"
    MODERATE = "moderate"
    BUSY = "busy"
    WALK = "walk"


class WarningKind(StrEnum):
    BUSY_ROAD = "busy_road"
    MOTORWAY = "motorway"
    STEPS = "steps"
    WALK = "walk"
    UNSEALED = "unsealed"
    STEEP_CLIMB = "steep_climb"
    UNCONTROLLED_CROSSING = "uncontrolled_crossing"


class ManeuverKind(StrEnum):
    DEPART = "depart"
    CONTINUE = "continue"
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SHARP_LEFT = "sharp_left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    SHARP_RIGHT = "sharp_right"
    U_TURN = "u_turn"
    ROUNDABOUT = "roundabout"
    ARRIVE = "arrive"


class RouteFeature(StrEnum):
    """Something on the route that a lesson covers."""

    SHARED_PATH = "shared_path"
    BIKE_LANE = "bike_lane"
    ROUNDABOUT = "roundabout"
    TRAFFIC_SIGNALS = "traffic_signals"
    BUSY_ROAD = "busy_road"
    FOOTPATH = "footpath"


class ElevationPoint(ApiModel):
    distance_m: int = Field(description="Distance from the start")
    elevation_m: float


class RoadSegment(ApiModel):
    """A run of one road type. Each segment starts at the coordinate where the last one ends."""

    road_type: RoadType
    start_index: int = Field(description="Index into geometry.coordinates")
    end_index: int = Field(description="Index into geometry.coordinates, inclusive")
    distance_m: int


class RouteWarning(ApiModel):
    kind: WarningKind
    distance_m: int = Field(description="Total length; 0 for uncontrolled_crossing")
    count: int = Field(description="Number of separate sections or crossings")
    street_names: list[str] = Field(description="Up to three, longest first; may be empty")


class Maneuver(ApiModel):
    kind: ManeuverKind
    street_name: str | None = Field(description="The way that follows the maneuver")
    road_type: RoadType = Field(description="The type of the way that follows the maneuver")
    roundabout_exit: int | None = Field(description="Counted from 1; set for kind=roundabout")
    coordinate_index: int = Field(description="Index into geometry.coordinates")
    distance_m: int = Field(description="Distance to the next maneuver; 0 for kind=arrive")


class RouteOption(ApiModel):
    id: str = Field(description="A hash of the geometry")
    label: RouteLabel
    suited_to: Ability
    distance_m: int
    duration_s: int
    geometry: LineString
    ascent_m: int | None = Field(description="Null where elevation does not cover the route")
    elevation_profile: list[ElevationPoint] = Field(description="At most 200 evenly spaced points")
    road_segments: list[RoadSegment]
    warnings: list[RouteWarning] = Field(description="At most one of each kind")
    maneuvers: list[Maneuver] = Field(description="Starts with depart and ends with arrive")
    features: list[RouteFeature]
