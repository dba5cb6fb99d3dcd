from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, UuidKey


class PaymentRequest(Base):
    """A pharmacy's single-use code. `transaction_id` is the latest attempt to pay it."""

    __tablename__ = "payment_requests"

    id: Mapped[UuidKey]
    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    amount: Mapped[int]
    note: Mapped[str]
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
