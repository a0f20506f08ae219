import pytest
from sqlalchemy.orm import Session

from tests.places.helpers import SYDNEY_EXTRACT_PATH
from wattleway.places.indexing import replace_place_index


@pytest.fixture(scope="module")
def extract_path():
    return SYDNEY_EXTRACT_PATH


@pytest.fixture(scope="module")
def indexed_session(migrated_engine, extract_path):
    """A session on the index of `extract_path`, built once for a module of read-only tests."""
    with Session(migrated_engine) as session:
        replace_place_index(session, extract_path)
        yield session
