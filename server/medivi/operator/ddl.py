"""Creates the operator's functions and views. Released migrations call this: keep its output."""

from collections.abc import Mapping, Sequence

from alembic import op


def create_operator_function(
    name: str, parameters: Mapping[str, str], checks: Sequence[str] = ()
) -> None:
    """Create `operator.<name>`, which queues the command `name` and returns the command's ID.

    `parameters` maps each name to its SQL type. An argument may not be null or blank, and must
    satisfy each SQL condition in `checks`.
    """
    conditions = [*(f"btrim({parameter}::text) <> ''" for parameter in parameters), *checks]
    assertions = "\n".join(
        f"PERFORM public.check_operator_argument({condition}, $text${condition}$text$);"
        for condition in conditions
    )
    signature = ", ".join(f"{parameter} {sql_type}" for parameter, sql_type in parameters.items())
    arguments = ", ".join(f"'{parameter}', {parameter}" for parameter in parameters)
    op.execute(f"""
        CREATE FUNCTION operator.{name}({signature}) RETURNS bigint
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $body$
        BEGIN
            {assertions}
            RETURN public.queue_operator_command('{name}', jsonb_build_object({arguments}));
        END $body$;
        REVOKE ALL ON FUNCTION operator.{name} FROM PUBLIC;
        GRANT EXECUTE ON FUNCTION operator.{name} TO medivi_operator;
    """)


def create_operator_view(name: str, query: str) -> None:
    op.execute(f"""
        CREATE VIEW operator.{name} AS {query};
        GRANT SELECT ON operator.{name} TO medivi_operator;
    """)
