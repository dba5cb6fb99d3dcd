"""Create the indexes of transfers, and national ID submissions with the operator's queue."""

from alembic import op

from medivi.operator.ddl import create_operator_function, create_operator_view

revision = "0007"
down_revision = "0006"

_TABLES = """
CREATE INDEX recent_transfers ON transactions (initiator_account_id, created_at)
    WHERE type = 'transfer';
CREATE INDEX held_transfers ON transactions (expires_at)
    WHERE dest_type = 'nationalId' AND status = 'pending';

CREATE TABLE national_id_submissions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    national_id text NOT NULL,
    full_name text NOT NULL,
    photo_id uuid NOT NULL REFERENCES uploads,
    status text NOT NULL CONSTRAINT status_is_known
        CHECK (status IN ('pending', 'superseded', 'verified', 'rejected')),
    rejection_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON national_id_submissions (user_id, id);
CREATE INDEX ON national_id_submissions (photo_id);
CREATE UNIQUE INDEX user_has_one_pending_submission ON national_id_submissions (user_id)
    WHERE status = 'pending';

CREATE TRIGGER submissions_are_immutable
    BEFORE UPDATE OF user_id, national_id, full_name, photo_id ON national_id_submissions
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
"""


def upgrade() -> None:
    op.execute(_TABLES)
    create_operator_view(
        "pending_national_ids",
        """
        SELECT submission.id AS submission_id, submission.national_id, submission.full_name,
               applicant.phone, submission.photo_id, holder.phone AS already_verified_for,
               submission.created_at
        FROM national_id_submissions AS submission
        JOIN users AS applicant ON applicant.id = submission.user_id
        LEFT JOIN users AS holder ON holder.national_id = submission.national_id
        WHERE submission.status = 'pending'
        ORDER BY submission.id
        """,
    )
    create_operator_view(
        "verified_national_ids",
        """
        SELECT submission.id AS submission_id, users.national_id, submission.full_name, phone,
               photo_id, submission.created_at
        FROM national_id_submissions AS submission JOIN users ON users.id = submission.user_id
        WHERE status = 'verified'
        """,
    )
    create_operator_function("verify_national_id", {"submission_id": "bigint"})
    for name in ("reject_national_id", "revoke_national_id"):
        create_operator_function(
            name, {"submission_id": "bigint", "reason": "text"}, ["length(reason) <= 300"]
        )
