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


def test_every_reference_to_an_upload_is_indexed(server):
    """Otherwise each deleted upload scans the referring table."""
    inspector = inspect(server.runtime.engine)

    unindexed_columns = [
        (table_name, key["constrained_columns"])
        for table_name in inspector.get_table_names()
        for key in inspector.get_foreign_keys(table_name)
        if key["referred_table"] == "uploads"
        and key["constrained_columns"]
        not in [index["column_names"] for index in inspector.get_indexes(table_name)]
    ]

    assert unindexed_columns == []
