"""Each run has its own migrated database, and each test starts with no rows."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.adapters import create_dev_adapters
from dev.api import add_dev_routes
from dev.prepare_database import drop_database, prepare_database
from dev.settings import create_dev_settings, get_database_url
from pritchel.app import create_app
from pritchel.database import Base, build_engine_url, create_database_engine
from tests.support.clock import FakeClock
from tests.support.device import sign_up


@pytest.fixture(scope="session")
def database_url():
    url = build_engine_url(get_database_url()).set(database=f"pritchel_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url, engine, tmp_path):
    """Override this fixture with `settings.model_copy(update=...)` to change a setting."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return create_dev_settings(database_url, tmp_path)


@pytest.fixture
def adapters(tmp_path, clock):
    """Override this fixture with `dataclasses.replace(adapters, ...)` to swap an adapter."""
    return create_dev_adapters(tmp_path, clock)


@pytest.fixture
def app(settings, adapters):
    app = create_app(settings, adapters)
    add_dev_routes(app)
    return app


@pytest.fixture
def api(app):
    """An HTTP client with no session."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def context(app, api):
    return app.state.context


@pytest.fixture
def farrier(api, clock):
    """A device that is signed in to a new account, on the first day of its trial."""
    return sign_up(api, clock, "sam@example.com")


@pytest.fixture
def other_farrier(api, clock):
    return sign_up(api, clock, "alex@example.com")
