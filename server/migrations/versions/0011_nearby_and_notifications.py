"""Index the nearby search and the notification lists."""

from alembic import op

revision = "0011"
down_revision = "0010"

_SCHEMA = """
CREATE INDEX pharmacies_approved_position ON pharmacies USING gist (point(lng, lat))
    WHERE status = 'approved';

ALTER TABLE notifications ADD COLUMN pharmacy_id uuid REFERENCES pharmacies;
CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX ON notifications (user_id, category, sequence_number);
CREATE INDEX ON notifications (user_id) WHERE NOT read;
"""


def upgrade() -> None:
    op.execute(_SCHEMA)
