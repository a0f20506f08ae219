import threading
from concurrent.futures import ThreadPoolExecutor, as_completed
from itertools import islice

import pytest

SHORT_TRIP = {"from": "-33.87,151.21", "to": "-33.82,151.0"}
CROSS_STATE_TRIP = {"from": "-33.87,151.21", "to": "-31.95,141.45"}
# More than the 40 threads that the other endpoints share.
REQUEST_COUNT = 50
MAX_PENDING_COUNT = 10
TIMEOUT_SECONDS = 60


class BlockingRoutingService:
    """Blocks each search that ends in the west of the state until `release_event` is set."""

    def __init__(self):
        self.release_event = threading.Event()

    def find_route_options(self, _start, destination):
        # A timeout sets the event too, so a starved request fails its test instead of hanging.
        if destination.lon < 150 and not self.release_event.wait(TIMEOUT_SECONDS):
            self.release_event.set()
        return []


@pytest.fixture
def routing_service():
    return BlockingRoutingService()


@pytest.fixture
def client(create_client, routing_service):
    return create_client(routing_service=routing_service)


@pytest.fixture
def refused_responses(client, routing_service):
    """Keep the queue full of cross-state searches, and yield the responses that it refused."""
    with ThreadPoolExecutor(REQUEST_COUNT) as executor:
        futures = [
            executor.submit(client.get, "/routes", params=CROSS_STATE_TRIP)
            for _ in range(REQUEST_COUNT)
        ]
        refused = islice(as_completed(futures), REQUEST_COUNT - MAX_PENDING_COUNT)
        yield [future.result() for future in refused]
        routing_service.release_event.set()


def test_search_beyond_a_full_queue_returns_503(refused_responses):
    assert {response.status_code for response in refused_responses} == {503}


@pytest.mark.usefixtures("refused_responses")
def test_short_search_finishes_while_cross_state_searches_are_pending(client, routing_service):
    client.get("/routes", params=SHORT_TRIP).raise_for_status()

    assert not routing_service.release_event.is_set()


@pytest.mark.usefixtures("refused_responses")
def test_sign_in_and_sync_finish_while_cross_state_searches_are_pending(
    client, sign_in, routing_service
):
    client.get("/rides", headers=sign_in("rider@example.com").headers).raise_for_status()

    assert not routing_service.release_event.is_set()
