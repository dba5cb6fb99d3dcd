"""Every test runs on real PostgreSQL, in a migrated database that is emptied before it."""

import os

import pytest
import time_machine

from medivi.clock import get_now
from medivi.logs import configure_logging
from medivi_dev.databases import prepare_database
from medivi_dev.environment import get_database_url
from tests.support.server import Server


@pytest.fixture(scope="session")
def shared_server(tmp_path_factory):
    database_url = get_database_url(f"_test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    prepare_database(database_url, reset=True)
    return Server(database_url, tmp_path_factory.mktemp("uploads"))


@pytest.fixture
def server(shared_server):
    configure_logging("info")
    shared_server.reset()
    return shared_server


@pytest.fixture
def context(server):
    with server.app.app_context(), server.open_context() as context:
        yield context


@pytest.fixture
def customer(server):
    return server.create_customer(balance=1_000_000)


@pytest.fixture
def pharmacy(server):
    return server.create_pharmacy()


@pytest.fixture
def fake_bank(server):
    return server.fakes.bank


@pytest.fixture
def fake_gateway(server):
    return server.fakes.gateway


@pytest.fixture
def clock():
    """A stopped clock; move it with `clock.shift(timedelta(...))` or `clock.move_to(instant)`."""
    with time_machine.travel(get_now().timestamp(), tick=False) as traveller:
        yield traveller
