from types import SimpleNamespace

import pytest


@pytest.fixture
def records(farrier):
    """A client with one record of each entity under it."""
    client = farrier.create("client")
    horse = farrier.create("horse", clientId=client["id"])
    visit = farrier.create("visit", horseId=horse["id"])
    return SimpleNamespace(
        client=client,
        horse=horse,
        visit=visit,
        shoe_config=farrier.create("shoeConfig", horseId=horse["id"]),
        appointment=farrier.create("appointment", clientId=client["id"], horseIds=[horse["id"]]),
        photo=farrier.create("photo", horseId=horse["id"], visitId=visit["id"]),
    )
