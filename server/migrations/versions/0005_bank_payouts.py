"""Create bank payouts, and the operator's view and function for unknown outcomes."""

from alembic import op

from medivi.operator.ddl import create_operator_function, create_operator_view

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE bank_payouts (
            transaction_id uuid PRIMARY KEY REFERENCES transactions,
            order_expires_at timestamptz NOT NULL,
            next_query_at timestamptz
        );
        CREATE INDEX ON bank_payouts (next_query_at) WHERE next_query_at IS NOT NULL;
    """)
    create_operator_view(
        "overdue_bank_payouts",
        """
        SELECT reference, type, amount, source_ref, source_name, dest_type, dest_bank_bin,
               dest_ref, dest_name, created_at
        FROM bank_payouts JOIN transactions ON transactions.id = transaction_id
        WHERE next_query_at IS NOT NULL AND created_at < now() - interval '1 day'
        ORDER BY created_at
        """,
    )
    create_operator_function(
        "settle_bank_payout",
        {"reference": "text", "outcome": "text", "bank_reference": "text"},
        ["outcome IN ('succeeded', 'failed')", "length(bank_reference) <= 100"],
    )
