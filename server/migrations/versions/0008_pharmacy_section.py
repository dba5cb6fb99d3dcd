"""Create pharmacy revisions, payouts and complaints, with the operator's views and functions."""

from alembic import op

from medivi.operator.ddl import create_operator_function, create_operator_view

revision = "0008"
down_revision = "0007"

_TABLES = """
ALTER TABLE pharmacies
    ADD contact_phone text,
    ADD opening_hours text,
    ADD biz_reg_image_id uuid REFERENCES uploads,
    ADD licence_image_id uuid REFERENCES uploads,
    ADD suspension_reason text;
-- Deleting an upload checks every column that refers to one.
CREATE INDEX ON pharmacies (biz_reg_image_id);
CREATE INDEX ON pharmacies (licence_image_id);

CREATE TABLE pharmacy_revisions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    pharmacy_id uuid NOT NULL REFERENCES pharmacies,
    submitter_id uuid NOT NULL REFERENCES users,
    status text NOT NULL CONSTRAINT status_is_known
        CHECK (status IN ('pending', 'approved', 'rejected', 'superseded')),
    rejection_reason text,
    name text NOT NULL,
    contact_phone text,
    opening_hours text,
    address text NOT NULL,
    province_code text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    bank_bin text NOT NULL,
    bank_account_no text NOT NULL,
    bank_account_holder text NOT NULL,
    biz_reg_image_id uuid REFERENCES uploads,
    licence_image_id uuid REFERENCES uploads,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON pharmacy_revisions (pharmacy_id, id);
CREATE INDEX ON pharmacy_revisions (biz_reg_image_id);
CREATE INDEX ON pharmacy_revisions (licence_image_id);
CREATE UNIQUE INDEX pharmacy_has_one_pending_revision ON pharmacy_revisions (pharmacy_id)
    WHERE status = 'pending';
CREATE TRIGGER revisions_are_immutable
    BEFORE UPDATE OF pharmacy_id, submitter_id, name, contact_phone, opening_hours, address,
        province_code, lat, lng, bank_bin, bank_account_no, bank_account_holder,
        biz_reg_image_id, licence_image_id
    ON pharmacy_revisions FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE pharmacy_payouts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    pharmacy_id uuid NOT NULL REFERENCES pharmacies,
    business_date date NOT NULL,
    transaction_id uuid NOT NULL UNIQUE REFERENCES transactions,
    CONSTRAINT pharmacy_is_paid_once_per_date UNIQUE (pharmacy_id, business_date)
);
CREATE INDEX ON pharmacy_payouts (pharmacy_id, id);

CREATE TABLE complaints (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    pharmacy_id uuid NOT NULL REFERENCES pharmacies,
    author_id uuid NOT NULL REFERENCES users,
    transaction_id uuid REFERENCES transactions,
    text text NOT NULL,
    photo_id uuid REFERENCES uploads,
    status text NOT NULL CONSTRAINT status_is_known
        CHECK (status IN ('open', 'inProgress', 'resolved')),
    reply text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON complaints (pharmacy_id, sequence_number);
CREATE INDEX ON complaints (photo_id);
CREATE INDEX ON complaints (pharmacy_id) WHERE status <> 'resolved';
"""

_VIEWS = {
    "pharmacies": """
        SELECT code AS pharmacy_code, name, status, suspension_reason, balance, address,
               province_code, lat, lng, contact_phone, opening_hours, bank_bin, bank_account_no,
               bank_account_holder, biz_reg_image_id, licence_image_id, created_at
        FROM pharmacies JOIN ledger_accounts ON ledger_accounts.id = pharmacies.account_id
    """,
    "pharmacy_staff": """
        SELECT code AS pharmacy_code, phone, role
        FROM pharmacy_staff JOIN pharmacies ON pharmacies.id = pharmacy_staff.pharmacy_id
    """,
    "pending_pharmacy_revisions": """
        SELECT r.id AS revision_id, p.code AS pharmacy_code,
               p.status = 'pending' AS is_registration,
               (r.bank_bin, r.bank_account_no) <> (p.bank_bin, p.bank_account_no)
                   AS changes_account,
               r.name, r.address, r.province_code, r.lat, r.lng, r.contact_phone, r.opening_hours,
               r.bank_bin, r.bank_account_no, r.bank_account_holder, r.biz_reg_image_id,
               r.licence_image_id, users.phone AS submitter_phone, r.created_at
        FROM pharmacy_revisions r
        JOIN pharmacies p ON p.id = r.pharmacy_id
        JOIN users ON users.id = r.submitter_id
        WHERE r.status = 'pending'
    """,
    "pharmacy_payouts": """
        SELECT code AS pharmacy_code, business_date, reference, amount, t.status, failure_reason,
               dest_bank_bin AS bank_bin, dest_ref AS bank_account_no, t.created_at
        FROM pharmacy_payouts
        JOIN pharmacies ON pharmacies.id = pharmacy_payouts.pharmacy_id
        JOIN transactions t ON t.id = pharmacy_payouts.transaction_id
    """,
    "unresolved_complaints": """
        SELECT c.sequence_number AS complaint_number, code AS pharmacy_code,
               name AS pharmacy_name, users.phone AS author_phone, c.status, c.text,
               reference AS transaction_reference, photo_id, c.created_at
        FROM complaints c
        JOIN pharmacies ON pharmacies.id = c.pharmacy_id
        JOIN users ON users.id = c.author_id
        LEFT JOIN transactions ON transactions.id = c.transaction_id
        WHERE c.status <> 'resolved'
    """,
}


def upgrade() -> None:
    op.execute(_TABLES)
    for name, query in _VIEWS.items():
        create_operator_view(name, query)
    reason_checks = ["length(reason) <= 500"]
    create_operator_function("approve_pharmacy", {"revision_id": "bigint"})
    create_operator_function(
        "reject_pharmacy", {"revision_id": "bigint", "reason": "text"}, reason_checks
    )
    create_operator_function(
        "suspend_pharmacy", {"pharmacy_code": "text", "reason": "text"}, reason_checks
    )
    create_operator_function("reinstate_pharmacy", {"pharmacy_code": "text"})
    create_operator_function("progress_complaint", {"complaint_number": "bigint"})
    create_operator_function(
        "resolve_complaint",
        {"complaint_number": "bigint", "reply": "text"},
        ["length(reply) <= 1000"],
    )
