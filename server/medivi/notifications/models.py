from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, SequenceNumber, UuidKey


class NotificationCategory(StrEnum):
    WALLET = "wallet"
    CARD = "card"
    BANK_CARD = "bankCard"
    SYSTEM = "system"


class Notification(Base):
    __tablename__ = "notifications"

    id: Mapped[UuidKey]
    sequence_number: Mapped[SequenceNumber]
    user_id: Mapped[UUID]
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    transaction_id: Mapped[UUID | None]
    # Set when the user is notified as a staff member of this pharmacy.
    pharmacy_id: Mapped[UUID | None]
    # Set by a tap. A `ReadMark` also makes a notification read.
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class ReadMark(Base):
    """The user has read the category's notifications up to and including `sequence_number`."""

    __tablename__ = "notification_read_marks"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    sequence_number: Mapped[int]
