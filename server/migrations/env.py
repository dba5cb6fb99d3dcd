"""Runs the migrations on `DATABASE_URL`, in one transaction."""

import os

from alembic import context

from medivi.database import create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection)
    context.run_migrations()
engine.dispose()
