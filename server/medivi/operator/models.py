from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, IdentityKey


class CommandStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class OperatorCommand(Base):
    """One call of an `operator.*` function: the worker's queue and the audit log."""

    __tablename__ = "operator_commands"

    id: Mapped[IdentityKey]
    name: Mapped[str]
    arguments: Mapped[dict[str, Any]] = mapped_column(JSONB)
    requested_by: Mapped[str]
    status: Mapped[CommandStatus]
    outcome: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    finished_at: Mapped[datetime | None]
