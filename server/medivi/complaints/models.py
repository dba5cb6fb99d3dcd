from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from medivi.database import Base, CreatedAt, SequenceNumber, UuidKey


class ComplaintStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    RESOLVED = "resolved"


class Complaint(Base):
    """The operator knows it by `sequence_number`."""

    __tablename__ = "complaints"

    id: Mapped[UuidKey]
    sequence_number: Mapped[SequenceNumber]
    pharmacy_id: Mapped[UUID]
    author_id: Mapped[UUID]
    transaction_id: Mapped[UUID | None]
    text: Mapped[str]
    photo_id: Mapped[UUID | None]
    status: Mapped[ComplaintStatus]
    reply: Mapped[str | None]
    created_at: Mapped[CreatedAt]
