"""Create the table of uploaded photos."""

from alembic import op

from medivi.operator.ddl import create_operator_function

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE uploads (
            id uuid PRIMARY KEY,
            owner_id uuid NOT NULL REFERENCES users,
            filename text NOT NULL,
            is_attached boolean NOT NULL,
            created_at timestamptz NOT NULL
        );
        CREATE INDEX ON uploads (created_at) WHERE NOT is_attached;
    """)
    create_operator_function("mail_upload_link", {"upload_id": "uuid"})
