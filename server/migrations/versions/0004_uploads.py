"""Create the tables of uploads."""

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    pass
