from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from medivi.database import Base, IdentityKey
from medivi.ledger.models import Transaction
from medivi.pharmacies.models import Pharmacy


class PharmacyPayout(Base):
    """Pays what was owed at the end of `business_date`. Its transaction has account and status."""

    __tablename__ = "pharmacy_payouts"

    id: Mapped[IdentityKey]
    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey(Pharmacy.id))
    business_date: Mapped[date]
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey(Transaction.id))

    transaction: Mapped[Transaction] = relationship(lazy="joined", innerjoin=True, viewonly=True)
