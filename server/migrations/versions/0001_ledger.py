"""Create the ledger and the constraints that protect it."""

from alembic import op

revision = "0001"
down_revision = None

_TABLES = """
CREATE TABLE ledger_accounts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind text NOT NULL CONSTRAINT kind_is_known CHECK (kind IN ('wallet', 'card', 'pharmacy')),
    balance bigint NOT NULL,
    per_tx_limit bigint,
    daily_limit bigint,
    monthly_limit bigint,
    is_locked boolean NOT NULL,
    CONSTRAINT balance_is_not_negative CHECK (balance >= 0 OR kind = 'pharmacy')
) WITH (fillfactor = 80);

CREATE TABLE transactions (
    id uuid PRIMARY KEY,
    reference text NOT NULL UNIQUE,
    type text NOT NULL,
    status text NOT NULL CONSTRAINT status_is_known
        CHECK (status IN ('pending', 'success', 'failed', 'reversed')),
    amount bigint NOT NULL CONSTRAINT amount_is_positive CHECK (amount > 0),
    note text NOT NULL,
    initiator_account_id bigint REFERENCES ledger_accounts,
    source text NOT NULL,
    source_account_id bigint REFERENCES ledger_accounts,
    source_ref text NOT NULL,
    source_name text NOT NULL,
    source_detail text,
    dest_type text NOT NULL,
    dest_account_id bigint REFERENCES ledger_accounts,
    dest_ref text NOT NULL,
    dest_name text NOT NULL,
    dest_detail text,
    dest_bank_bin text,
    pharmacy_id uuid,
    gateway_ref text,
    failure_reason text,
    expires_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT accounts_differ CHECK (source_account_id <> dest_account_id)
);
CREATE INDEX ON transactions (initiator_account_id, created_at);
CREATE INDEX ON transactions (source_account_id) WHERE status = 'pending';
CREATE UNIQUE INDEX bank_reference_is_credited_once ON transactions (source_ref)
    WHERE source = 'bankTransfer' AND status <> 'reversed';

CREATE TABLE ledger_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    transaction_id uuid NOT NULL REFERENCES transactions,
    posting text NOT NULL,
    account_id bigint REFERENCES ledger_accounts,
    system_account text,
    amount bigint NOT NULL CONSTRAINT amount_is_not_zero CHECK (amount <> 0),
    created_at timestamptz NOT NULL,
    CONSTRAINT entry_has_one_account CHECK (num_nonnulls(account_id, system_account) = 1)
);
CREATE UNIQUE INDEX posting_occurs_once ON ledger_entries (transaction_id, posting, (amount > 0));
CREATE INDEX ON ledger_entries (account_id, id);

CREATE TABLE statement_rows (
    id bigint GENERATED ALWAYS AS IDENTITY,
    account_id bigint NOT NULL REFERENCES ledger_accounts,
    transaction_id uuid NOT NULL REFERENCES transactions,
    direction text NOT NULL,
    type text NOT NULL,
    source text NOT NULL,
    day date NOT NULL,
    balance_after bigint,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (transaction_id, account_id)
);
CREATE INDEX ON statement_rows (account_id, day, id);
CREATE INDEX ON statement_rows (account_id, type, day, id);
CREATE INDEX ON statement_rows (account_id, type, day, id) WHERE source = 'bankCard';

CREATE TABLE daily_totals (
    account_id bigint NOT NULL REFERENCES ledger_accounts,
    day date NOT NULL,
    type text NOT NULL,
    source text NOT NULL,
    money_in bigint NOT NULL,
    money_out bigint NOT NULL,
    credit_count bigint NOT NULL,
    PRIMARY KEY (account_id, day, type, source)
) WITH (fillfactor = 80);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    key uuid NOT NULL,
    request_digest bytea,
    transaction_id uuid REFERENCES transactions,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
"""

_TRIGGERS = """
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is not allowed', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'integrity_constraint_violation';
END $$;

CREATE TRIGGER entries_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER transactions_are_kept BEFORE DELETE OR TRUNCATE OR UPDATE OF amount ON transactions
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE FUNCTION check_postings_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (
        SELECT FROM new_entries GROUP BY transaction_id, posting HAVING sum(amount) <> 0
    ) THEN
        RAISE EXCEPTION 'the entries of a posting must sum to zero'
            USING ERRCODE = 'check_violation';
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER postings_sum_to_zero AFTER INSERT ON ledger_entries
    REFERENCING NEW TABLE AS new_entries
    FOR EACH STATEMENT EXECUTE FUNCTION check_postings_balance();

CREATE FUNCTION refuse_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'status cannot change from % to %', OLD.status, NEW.status
        USING ERRCODE = 'check_violation';
END $$;

CREATE TRIGGER status_moves_forward BEFORE UPDATE OF status ON transactions FOR EACH ROW
    WHEN (OLD.status <> NEW.status AND (OLD.status, NEW.status) NOT IN (
        ('pending', 'success'), ('pending', 'failed'), ('success', 'reversed')
    ))
    EXECUTE FUNCTION refuse_status_change();
"""


def upgrade() -> None:
    op.execute(_TABLES)
    op.execute(_TRIGGERS)
