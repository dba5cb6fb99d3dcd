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
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
