from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, UuidKey


class Wallet(Base):
    """The balance, limits and lock belong to the ledger account."""

    __tablename__ = "wallets"

    id: Mapped[UuidKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    account_id: Mapped[int] = mapped_column(ForeignKey("ledger_accounts.id"))
    account_no: Mapped[str]
