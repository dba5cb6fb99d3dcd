"""Create the tables of health cards, and the operator's functions and view."""

from alembic import op

from medivi.operator.ddl import create_operator_function, create_operator_view

revision = "0006"
down_revision = "0005"

_TABLES = """
CREATE TABLE health_cards (
    id uuid PRIMARY KEY,
    account_id bigint NOT NULL UNIQUE REFERENCES ledger_accounts,
    card_no text NOT NULL UNIQUE CONSTRAINT card_no_has_16_digits CHECK (card_no ~ '^[0-9]{16}$'),
    uid bytea NOT NULL UNIQUE CONSTRAINT uid_has_7_bytes CHECK (length(uid) = 7),
    holder_name text NOT NULL,
    holder_phone text NOT NULL,
    password_hash text NOT NULL,
    password_fail_count bigint NOT NULL,
    status text NOT NULL CONSTRAINT status_is_known CHECK (status IN ('active', 'locked')),
    linked_wallet_id uuid REFERENCES wallets,
    linked_at timestamptz,
    on_card_version bigint,
    exported_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT link_has_time CHECK ((linked_wallet_id IS NULL) = (linked_at IS NULL))
);
-- Partial, so that PostgreSQL does not treat a link as a key update, which would block transfers.
CREATE UNIQUE INDEX wallet_links_one_card ON health_cards (linked_wallet_id)
    WHERE linked_wallet_id IS NOT NULL;
CREATE INDEX ON health_cards (holder_phone);

CREATE TABLE card_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    card_id uuid NOT NULL REFERENCES health_cards,
    kind text NOT NULL,
    type text NOT NULL,
    amount bigint,
    transaction_id uuid UNIQUE REFERENCES transactions,
    at timestamptz NOT NULL,
    CONSTRAINT financial_event_has_transaction
        CHECK (num_nonnulls(amount, transaction_id) = CASE kind WHEN 'financial' THEN 2 ELSE 0 END)
);
CREATE INDEX ON card_events (card_id, kind, id);

CREATE TABLE card_taps (
    id uuid PRIMARY KEY,
    card_id uuid NOT NULL REFERENCES health_cards,
    user_id uuid NOT NULL REFERENCES users,
    operation text NOT NULL,
    rnd_a bytea NOT NULL,
    rnd_b bytea NOT NULL,
    is_used boolean NOT NULL,
    transaction_identifier bytea,
    write_command_count bigint NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON card_taps (expires_at);

CREATE OR REPLACE VIEW account_members AS
    SELECT account_id, user_id FROM wallets
    UNION ALL
    SELECT pharmacies.account_id, users.id
    FROM pharmacies
    JOIN pharmacy_staff ON pharmacy_staff.pharmacy_id = pharmacies.id
    JOIN users ON users.phone = pharmacy_staff.phone
    UNION ALL
    SELECT health_cards.account_id, wallets.user_id
    FROM health_cards JOIN wallets ON wallets.id = health_cards.linked_wallet_id;
"""


def upgrade() -> None:
    op.execute(_TABLES)
    create_operator_view(
        "health_cards",
        """
        SELECT card_no, upper(encode(uid, 'hex')) AS uid, holder_name, holder_phone, status,
               password_fail_count, balance, per_tx_limit, daily_limit,
               wallets.account_no AS linked_account_no, exported_at, health_cards.created_at
        FROM health_cards
        JOIN ledger_accounts ON ledger_accounts.id = health_cards.account_id
        LEFT JOIN wallets ON wallets.id = health_cards.linked_wallet_id
        """,
    )
    create_operator_function(
        "issue_health_card", {"uid": "text", "holder_name": "text", "holder_phone": "text"}
    )
    create_operator_function("lock_health_card", {"card_no": "text"})
    create_operator_function("unlock_health_card", {"card_no": "text"})
    create_operator_function("reset_health_card_password", {"card_no": "text"})
    create_operator_function("replace_health_card", {"card_no": "text", "new_uid": "text"})
