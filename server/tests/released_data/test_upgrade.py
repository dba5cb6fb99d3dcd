"""A database that a release stored opens whole after `alembic upgrade head`."""

import os
from pathlib import Path

import psycopg
import pytest
from psycopg import sql

from medivi.auth.models import User
from medivi.auth.sessions import start_session
from medivi.hashing import verify_pin
from medivi.ledger.reconciliation import find_discrepancies
from medivi.token_devices.models import TokenDevice
from medivi_dev.customers import PIN
from medivi_dev.databases import prepare_database
from medivi_dev.environment import get_database_url
from medivi_dev.seed.logins import CUSTOMER
from tests.support.clients import ApiClient
from tests.support.server import Server

REVISIONS_BY_RELEASE = {"1.0.0": "0011"}
DATABASE_URL = get_database_url(f"_test_upgrade_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")


def list_columns_by_table():
    with psycopg.connect(DATABASE_URL) as connection:
        rows = connection.execute("""
            SELECT table_name, array_agg(column_name::text) FROM information_schema.columns
            WHERE table_schema = 'public' AND table_name <> 'alembic_version' GROUP BY table_name
        """)
        return dict(rows.fetchall())


def read_tables(columns_by_table):
    with psycopg.connect(DATABASE_URL) as connection:
        return {
            table_name: connection.execute(
                sql.SQL("SELECT ROW({})::text FROM {} ORDER BY 1").format(
                    sql.SQL(", ").join(map(sql.Identifier, columns)), sql.Identifier(table_name)
                )
            ).fetchall()
            for table_name, columns in columns_by_table.items()
        }


@pytest.fixture(scope="module", params=REVISIONS_BY_RELEASE)
def released_snapshot(request):
    """Load the release's data, and return its columns and rows."""
    prepare_database(DATABASE_URL, reset=True, revision=REVISIONS_BY_RELEASE[request.param])
    with psycopg.connect(DATABASE_URL) as connection:
        connection.execute(Path(__file__).with_name(f"{request.param}.sql").read_bytes())
    columns_by_table = list_columns_by_table()
    return columns_by_table, read_tables(columns_by_table)


@pytest.fixture(scope="module")
def upgraded_server(released_snapshot, tmp_path_factory):
    prepare_database(DATABASE_URL, reset=False)
    server = Server(DATABASE_URL, tmp_path_factory.mktemp("uploads"))
    yield server
    server.runtime.engine.dispose()


@pytest.fixture
def user(upgraded_server):
    return upgraded_server.list_rows(User, User.phone == CUSTOMER.phone)[0]


@pytest.fixture
def client(upgraded_server, user):
    """Signed in for one test; the released session ID is then restored."""
    with upgraded_server.app.app_context(), upgraded_server.open_context() as context:
        session_token = start_session(context, user.id)
    yield ApiClient(upgraded_server.app, session_token)
    with upgraded_server.open_context() as context:
        context.session.get_one(User, user.id).session_id = user.session_id


def test_every_row_is_unchanged(released_snapshot, upgraded_server):
    columns_by_table, released_rows = released_snapshot

    assert read_tables(columns_by_table) == released_rows


def test_ledger_reconciles(upgraded_server):
    assert upgraded_server.run_job(find_discrepancies) == []


def test_pin_still_verifies(upgraded_server, user):
    (device,) = upgraded_server.list_rows(TokenDevice, TokenDevice.user_id == user.id)

    assert verify_pin(upgraded_server.runtime.settings, PIN, device.pin_hash)


def test_statement_lists_every_transaction(client):
    assert len(client.get("/transactions?limit=100").json["items"]) == 29


def test_unread_notifications_stay_unread(client):
    assert client.get("/notifications/unread-count").json["count"] == 3
