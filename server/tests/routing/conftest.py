import pytest

from tests.routing.routers import MapRouter


@pytest.fixture
def create_router(tmp_path):
    return lambda *elements, get_height_m=None: MapRouter(tmp_path, elements, get_height_m)
