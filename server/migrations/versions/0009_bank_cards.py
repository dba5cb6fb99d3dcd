"""Create gateway orders and the card book, with the operator's view and function."""

from alembic import op

from medivi.operator.ddl import create_operator_function, create_operator_view

revision = "0009"
down_revision = "0008"

_TABLES = """
CREATE TABLE bank_card_orders (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    user_id uuid NOT NULL REFERENCES users,
    device_id text NOT NULL,
    saved_card_id uuid,
    widget_attributes json,
    is_processing boolean NOT NULL,
    has_amount_mismatch boolean NOT NULL,
    late_top_up_id uuid REFERENCES transactions,
    expires_at timestamptz NOT NULL,
    next_query_at timestamptz
);
CREATE INDEX ON bank_card_orders (next_query_at) WHERE next_query_at IS NOT NULL;

CREATE TABLE saved_bank_cards (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    bank_bin text NOT NULL CONSTRAINT bank_bin_has_six_digits CHECK (bank_bin ~ '^[0-9]{6}$'),
    bank_name text NOT NULL,
    masked_pan text NOT NULL
        CONSTRAINT pan_is_masked CHECK (masked_pan ~ '^[0-9]{4} [^0-9]+ [0-9]{4}$'),
    gateway_token_ref text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, bank_bin, masked_pan)
);
CREATE INDEX ON saved_bank_cards (gateway_token_ref);

CREATE TABLE card_token_deletions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    gateway_token_ref text NOT NULL,
    next_attempt_at timestamptz NOT NULL
);
"""


def upgrade() -> None:
    op.execute(_TABLES)
    create_operator_view(
        "unresolved_bank_card_payments",
        """
        SELECT transactions.reference, transactions.amount, transactions.status,
            transactions.created_at, replace(transaction_id::text, '-', '') AS gateway_order_id,
            is_processing, has_amount_mismatch
        FROM bank_card_orders
        JOIN transactions ON transactions.id = transaction_id
        WHERE next_query_at IS NOT NULL AND (
            has_amount_mismatch OR (status = 'pending' AND bank_card_orders.expires_at < now())
        )
        """,
    )
    create_operator_function("close_bank_card_order", {"reference": "text"})
