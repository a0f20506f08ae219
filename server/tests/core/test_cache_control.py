import pytest


@pytest.mark.parametrize("path", ["/me", "/rides", "/places?q=newtown", "/unknown"])
def test_response_is_not_cacheable_by_default(client, rider, path):
    assert client.get(path, headers=rider.headers).headers["Cache-Control"] == "no-store"
