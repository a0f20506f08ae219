from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.helpers import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "content", "expected"),
    [
        pytest.param("GET", "/unknown", None, (404, "not_found"), id="unknown path"),
        pytest.param("DELETE", "/health", None, (405, "method_not_allowed"), id="wrong method"),
        pytest.param("POST", "/stats", b"{", (422, "invalid_request"), id="truncated JSON"),
        pytest.param("POST", "/stats", b'"\xff"', (400, "invalid_request"), id="invalid UTF-8"),
        pytest.param("POST", "/stats", b"[" * 200_000, (400, "invalid_request"), id="deep JSON"),
    ],
)
def test_framework_errors_have_a_code_and_a_message(client, method, path, content, expected):
    response = client.request(method, path, content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected
    assert response.json().keys() == {"code", "message"}


def test_unexpected_exception_returns_500_without_its_message(client):
    @client.app.get("/failure")
    def raise_error():
        raise RuntimeError("private detail")

    response = TestClient(client.app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error"}


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_body_is_limited_to_256_kib(client, extra_bytes, expected_status):
    content = b'{"counts": {}}'.ljust(256 * 1024 + extra_bytes)

    response = client.post("/stats", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_chunked_body_above_the_limit_is_refused(client):
    response = client.post("/stats", content=iter([b" " * 100_000] * 3), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_ride_above_16_mib_is_refused_by_its_content_length(client, rider):
    headers = rider.headers | {"Content-Length": str(16 * 1024 * 1024 + 1)}

    response = client.put(f"/rides/{uuid4()}", json={}, headers=headers)

    assert get_error(response) == (413, "body_too_large")
