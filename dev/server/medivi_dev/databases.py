"""Creates and migrates the databases of development, tests and benchmarks."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

import medivi

SERVER_DIRECTORY = Path(medivi.__file__).parents[1]


def _connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to {make_url(database_url)}: start PostgreSQL or set DATABASE_URL.\n"
            f"{error}"
        ) from None


def prepare_database(database_url: str, *, reset: bool, revision: str = "head") -> None:
    """Create the database if it is missing, after dropping it if `reset`, and migrate it."""
    name = str(make_url(database_url).database)
    identifier = sql.Identifier(name)
    with _connect_to_server(database_url) as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(identifier))
    config = Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )
    command.upgrade(config, revision)
