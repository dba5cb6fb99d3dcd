"""Create the operator's role, command table, and wallet functions and views."""

from alembic import op

from medivi.operator.ddl import create_operator_function, create_operator_view

revision = "0003"
down_revision = "0002"

_COMMAND_QUEUE = """
-- Roles belong to the cluster, so another database may have created this one, even concurrently.
DO $$ BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'medivi_operator') THEN
        CREATE ROLE medivi_operator NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

CREATE SCHEMA operator;
GRANT USAGE ON SCHEMA operator TO medivi_operator;

CREATE TABLE operator_commands (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL,
    arguments jsonb NOT NULL,
    requested_by text NOT NULL DEFAULT session_user,
    status text NOT NULL DEFAULT 'pending',
    outcome text,
    created_at timestamptz NOT NULL DEFAULT now(),
    finished_at timestamptz
);
CREATE INDEX ON operator_commands (id) WHERE status = 'pending';

CREATE FUNCTION check_operator_argument(is_valid boolean, condition text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    IF is_valid IS NOT TRUE THEN
        RAISE EXCEPTION 'invalid argument: expected %', condition
            USING ERRCODE = 'invalid_parameter_value';
    END IF;
END $$;

CREATE FUNCTION queue_operator_command(command_name text, command_arguments jsonb) RETURNS bigint
LANGUAGE sql AS $$
    INSERT INTO public.operator_commands (name, arguments)
    VALUES (command_name, command_arguments) RETURNING id
$$;
REVOKE ALL ON FUNCTION queue_operator_command FROM PUBLIC;
"""


def upgrade() -> None:
    op.execute(_COMMAND_QUEUE)
    create_operator_view("command_log", "SELECT * FROM operator_commands")
    create_operator_view(
        "wallets",
        """
        SELECT account_no, phone, full_name, balance, per_tx_limit, daily_limit, monthly_limit,
               is_locked, users.created_at
        FROM wallets
        JOIN users ON users.id = wallets.user_id
        JOIN ledger_accounts ON ledger_accounts.id = wallets.account_id
        """,
    )
    create_operator_view(
        "transactions",
        """
        SELECT reference, type, status, amount, source, source_ref, source_name, dest_type,
               dest_ref, dest_name, note, gateway_ref, failure_reason, expires_at, created_at
        FROM transactions
        """,
    )
    create_operator_function(
        "credit_topup",
        {"account_no": "text", "amount": "bigint", "bank_reference": "text"},
        ["amount BETWEEN 1 AND 1000000000000", "length(bank_reference) <= 100"],
    )
    create_operator_function(
        "set_wallet_limits",
        {
            "account_no": "text",
            "per_tx_limit": "bigint",
            "daily_limit": "bigint",
            "monthly_limit": "bigint",
        },
        ["least(per_tx_limit, daily_limit, monthly_limit) > 0"],
    )
    create_operator_function("lock_wallet", {"account_no": "text"})
    create_operator_function("unlock_wallet", {"account_no": "text"})
    create_operator_function("reverse_transaction", {"reference": "text"})
