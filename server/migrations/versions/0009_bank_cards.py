"""Create the tables of bank cards."""

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    pass
