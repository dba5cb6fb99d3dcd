from sqlalchemy import inspect

from medivi.database import Base


def test_models_have_the_migrated_columns(server):
    inspector = inspect(server.runtime.engine)

    migrated_columns = {
        (table_name, column["name"], column["nullable"])
        for table_name in Base.metadata.tables
        for column in inspector.get_columns(table_name)
    }

    assert migrated_columns == {
        (table.name, column.name, column.nullable)
        for table in Base.metadata.tables.values()
        for column in table.columns
    }
