"""Create users, wallets, tokens, pharmacies, notifications and the mail outbox."""

from alembic import op

revision = "0002"
down_revision = "0001"

_USERS = """
CREATE TABLE users (
    id uuid PRIMARY KEY,
    phone text NOT NULL UNIQUE,
    full_name text,
    national_id text UNIQUE,
    language text NOT NULL,
    session_id uuid,
    created_at timestamptz NOT NULL
);

CREATE TABLE otp_challenges (
    phone text NOT NULL,
    purpose text NOT NULL,
    code_digest bytea NOT NULL,
    failed_count bigint NOT NULL,
    resend_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (phone, purpose)
);

CREATE TABLE rate_limit_windows (
    key text PRIMARY KEY,
    request_count bigint NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE wallets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    account_id bigint NOT NULL UNIQUE REFERENCES ledger_accounts,
    account_no text NOT NULL UNIQUE
);

CREATE TABLE token_devices (
    user_id uuid PRIMARY KEY REFERENCES users,
    device_id text NOT NULL,
    secret_ref text NOT NULL,
    pin_hash text NOT NULL,
    spent_time_steps bigint[] NOT NULL,
    failed_count bigint NOT NULL,
    locked_until timestamptz,
    restricted_since timestamptz,
    restricted_until timestamptz,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 80);
"""

_PHARMACIES = """
CREATE TABLE pharmacies (
    id uuid PRIMARY KEY,
    code text NOT NULL UNIQUE,
    account_id bigint NOT NULL UNIQUE REFERENCES ledger_accounts,
    status text NOT NULL CONSTRAINT status_is_known
        CHECK (status IN ('pending', 'approved', 'rejected', 'suspended')),
    name text NOT NULL,
    address text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    province_code text NOT NULL,
    bank_bin text NOT NULL,
    bank_account_no text NOT NULL,
    bank_account_holder text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON pharmacies (bank_bin, bank_account_no);

CREATE TABLE pharmacy_staff (
    id uuid PRIMARY KEY,
    pharmacy_id uuid NOT NULL REFERENCES pharmacies,
    phone text NOT NULL,
    role text NOT NULL CONSTRAINT role_is_known CHECK (role IN ('owner', 'accountant')),
    UNIQUE (pharmacy_id, phone)
);
CREATE INDEX ON pharmacy_staff (phone);

CREATE TABLE payment_requests (
    id uuid PRIMARY KEY,
    pharmacy_id uuid NOT NULL REFERENCES pharmacies,
    amount bigint NOT NULL CONSTRAINT amount_is_positive CHECK (amount > 0),
    note text NOT NULL,
    transaction_id uuid REFERENCES transactions,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE VIEW account_members AS
    SELECT account_id, user_id FROM wallets
    UNION ALL
    SELECT pharmacies.account_id, users.id
    FROM pharmacies
    JOIN pharmacy_staff ON pharmacy_staff.pharmacy_id = pharmacies.id
    JOIN users ON users.phone = pharmacy_staff.phone;
"""

_MESSAGES = """
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users,
    category text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    transaction_id uuid REFERENCES transactions,
    read boolean NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE mail_outbox (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count bigint NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    sent_at timestamptz
);
CREATE INDEX ON mail_outbox (id) WHERE sent_at IS NULL;
"""


def upgrade() -> None:
    op.execute(_USERS)
    op.execute(_PHARMACIES)
    op.execute(_MESSAGES)
