"""Runs SQL as the operator's role, as the database console would."""

from typing import Any

from sqlalchemy import Engine


def run_operator_sql(engine: Engine, sql: str) -> list[dict[str, Any]]:
    with engine.begin() as connection:
        connection.exec_driver_sql("SET LOCAL ROLE medivi_operator")
        result = connection.exec_driver_sql(sql.replace("%", "%%"))
        return [row._asdict() for row in result] if result.returns_rows else []
