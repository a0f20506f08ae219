import pytest

from tests.content.editing import IMAGE_URL, JPEG, PNG, SVG, insert_image, insert_topic
from tests.helpers import get_error


@pytest.mark.parametrize(
    ("name", "data", "media_type"),
    [
        ("bell.svg", SVG, "image/svg+xml"),
        ("bell.png", PNG, "image/png"),
        ("bell.jpg", JPEG, "image/jpeg"),
        ("bell.jpeg", JPEG, "image/jpeg"),
    ],
    ids=["svg", "png", "jpg", "jpeg"],
)
def test_guest_gets_the_image_with_its_media_type(client, session, name, data, media_type):
    insert_image(session, name=name, data=data)

    response = client.get(f"/images/{name}")

    assert (response.content, response.headers["Content-Type"]) == (data, media_type)


def test_svg_response_forbids_scripts_and_sniffing(client, session):
    insert_image(session)

    headers = client.get(IMAGE_URL).headers

    assert headers["Content-Security-Policy"] == "default-src 'none'; sandbox"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_url_with_the_current_version_is_immutable(client, session):
    insert_image(session)
    insert_topic(session, image_url=IMAGE_URL)
    [topic] = client.get("/topics").json()

    assert "immutable" in client.get(topic["image_url"]).headers["Cache-Control"]


def test_url_with_a_stale_version_returns_the_current_image_uncached(client, session):
    insert_image(session)

    response = client.get(f"{IMAGE_URL}?v=stale")

    assert (response.content, response.headers["Cache-Control"]) == (SVG, "no-cache")


def test_unknown_image_returns_404(client):
    assert get_error(client.get("/images/missing.svg")) == (404, "not_found")


def test_name_with_nul_returns_422(client):
    assert get_error(client.get("/images/bell%00.svg")) == (422, "invalid_request")
