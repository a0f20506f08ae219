"""Response shapes of `GET /places`."""

from enum import StrEnum

from pydantic import BaseModel, Field


class PlaceKind(StrEnum):
    SUBURB = "suburb"
    TOWN = "town"
    STREET = "street"
    ADDRESS = "address"
    STATION = "station"
    WHARF = "wharf"
    PARK = "park"
    BEACH = "beach"
    SCHOOL = "school"
    UNIVERSITY = "university"
    HOSPITAL = "hospital"
    SHOP = "shop"
    BIKE_SHOP = "bike_shop"
    FOOD = "food"
    SPORT = "sport"
    ACCOMMODATION = "accommodation"
    LANDMARK = "landmark"
    OTHER = "other"


class PlaceSuggestion(BaseModel):
    id: str = Field(description="Stable for as long as the name, kind and position stay the same.")
    name: str
    kind: PlaceKind
    suburb: str | None = Field(
        description="The locality of the place. For a suburb or hamlet, its city or nearest town."
    )
    lat: float
    lon: float
