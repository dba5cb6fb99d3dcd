"""Record "mark all as read" as one row per user and category."""

from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE notification_read_marks (
            user_id uuid NOT NULL REFERENCES users,
            category text NOT NULL,
            sequence_number bigint NOT NULL,
            PRIMARY KEY (user_id, category)
        );
        CREATE INDEX unread_notifications ON notifications (user_id, category, sequence_number)
            WHERE NOT read;
        DROP INDEX notifications_user_id_idx;
    """)
