import pytest

from tests.rides.ride_bodies import create_ride_body


class RideClient:
    """The ride endpoints, called as one rider."""

    def __init__(self, client, rider):
        self.client = client
        self.headers = rider.headers

    def put_ride(self, ride_id, **overrides):
        body = create_ride_body(**overrides)
        return self.client.put(f"/rides/{ride_id}", json=body, headers=self.headers)

    def delete_ride(self, ride_id):
        return self.client.delete(f"/rides/{ride_id}", headers=self.headers)

    def get_page(self, since=0):
        response = self.client.get("/rides", params={"since": since}, headers=self.headers)
        return response.raise_for_status().json()

    def list_pages(self, since=0):
        pages = [self.get_page(since)]
        while pages[-1]["has_more"]:
            pages.append(self.get_page(pages[-1]["cursor"]))
        return pages

    def list_titles(self, since=0):
        return [ride["title"] for page in self.list_pages(since) for ride in page["rides"]]


@pytest.fixture
def api(client, rider):
    return RideClient(client, rider)


@pytest.fixture
def other_api(client, other_rider):
    return RideClient(client, other_rider)
