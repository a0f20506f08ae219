"""Endpoints for the browser preview and the browser tests, for loopback clients only."""

import sqlite3
from contextlib import closing
from dataclasses import dataclass
from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, Any

from fastapi import APIRouter, Depends, FastAPI, Request, Response
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field

from dev.fake_mail_sender import FakeMailSender, SentMessage
from wattleway.core.errors import NotFoundError
from wattleway.core.schemas import NonNegativeInt32
from wattleway.places.localities import list_nsw_localities

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


@dataclass(frozen=True)
class DevState:
    mail_sender: FakeMailSender
    basemap_path: Path
    has_road_network: bool


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError("/dev endpoints answer loopback clients only")


async def get_dev_state(request: Request) -> DevState:
    state: DevState = request.app.state.dev_state
    return state


DevStateDep = Annotated[DevState, Depends(get_dev_state)]
ZoomLevel = Annotated[int, Field(ge=0, le=24)]

router = APIRouter(
    prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False
)


@router.get("/status")
def get_status(state: DevStateDep) -> dict[str, bool | SentMessage | None]:
    return {
        "has_road_network": state.has_road_network,
        "has_basemap": state.basemap_path.is_file(),
        "latest_mail": state.mail_sender.find_latest_message(""),
    }


@router.get("/mail/latest")
def get_latest_message(state: DevStateDep, email: str = "") -> SentMessage:
    message = state.mail_sender.find_latest_message(email)
    if message is None:
        raise NotFoundError("No sign-in code has been sent")
    return message


@router.get("/basemap/{z}/{x}/{y}")
def get_basemap_tile(
    z: ZoomLevel, x: NonNegativeInt32, y: NonNegativeInt32, state: DevStateDep
) -> Response:
    if not state.basemap_path.is_file():
        return Response(status_code=204)
    # `immutable` stops SQLite from writing lock and journal files into a read-only directory.
    database_uri = f"{state.basemap_path.as_uri()}?mode=ro&immutable=1"
    with closing(sqlite3.connect(database_uri, uri=True)) as connection:
        row = connection.execute(
            "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
            # MBTiles counts rows from the south, and XYZ from the north.
            (z, x, 2**z - 1 - y),
        ).fetchone()
    if row is None:
        return Response(status_code=204)
    return Response(
        row[0],
        media_type="application/vnd.mapbox-vector-tile",
        headers={"Content-Encoding": "gzip", "Cache-Control": "max-age=86400"},
    )


@router.get("/localities")
def get_localities() -> dict[str, Any]:
    features = [
        {
            "type": "Feature",
            "geometry": {"type": "Point", "coordinates": [locality.lon, locality.lat]},
            "properties": {"name": locality.name, "population": locality.population},
        }
        for locality in list_nsw_localities()
    ]
    return {"type": "FeatureCollection", "features": features}


def add_preview_support(app: FastAPI, state: DevState) -> None:
    """Mount the /dev endpoints, and allow cross-origin requests from pages on loopback."""
    app.state.dev_state = state
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
