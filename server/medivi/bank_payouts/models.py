from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base
from medivi.ledger.models import Transaction


class BankPayout(Base):
    """The bank order of a transaction. `next_query_at` is null once the outcome is known."""

    __tablename__ = "bank_payouts"

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey(Transaction.id), primary_key=True)
    order_expires_at: Mapped[datetime]
    next_query_at: Mapped[datetime | None]
