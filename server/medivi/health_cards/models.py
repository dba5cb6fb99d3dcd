from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, IdentityKey, UuidKey


class CardStatus(StrEnum):
    ACTIVE = "active"
    LOCKED = "locked"


class CardEventKind(StrEnum):
    FINANCIAL = "financial"
    NON_FINANCIAL = "nonFinancial"


class CardEventType(StrEnum):
    LOAD = "load"
    WITHDRAW = "withdraw"
    PAY = "pay"
    TO_WALLET = "toWallet"
    TRANSFER_IN = "transferIn"
    READ = "read"
    LINK = "link"
    UNLINK = "unlink"
    PASSWORD_CHANGE = "pwdChange"
    PASSWORD_RESET = "pwdReset"
    LIMIT_CHANGE = "limitChange"
    LOCK = "lock"
    UNLOCK = "unlock"
    REPLACE = "replace"


class TapOperation(StrEnum):
    READ = "read"
    LINK = "link"
    CHANGE_PASSWORD = "changePassword"
    LOAD = "load"
    PAY = "pay"
    WITHDRAW = "withdraw"
    TO_WALLET = "toWallet"


class HealthCard(Base):
    """The balance and limits belong to the ledger account. A replacement changes only the chip."""

    __tablename__ = "health_cards"

    id: Mapped[UuidKey]
    account_id: Mapped[int] = mapped_column(ForeignKey("ledger_accounts.id"))
    card_no: Mapped[str]
    uid: Mapped[bytes]
    holder_name: Mapped[str]
    holder_phone: Mapped[str]
    password_hash: Mapped[str]
    password_fail_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[CardStatus] = mapped_column(default=CardStatus.ACTIVE)
    linked_wallet_id: Mapped[UUID | None] = mapped_column(ForeignKey("wallets.id"))
    linked_at: Mapped[datetime | None]
    # The statement version that the last completed tap read from the chip.
    on_card_version: Mapped[int | None]
    exported_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class CardEvent(Base):
    """A financial event has a transaction, and an `amount` that is negative for a debit."""

    __tablename__ = "card_events"

    id: Mapped[IdentityKey]
    card_id: Mapped[UUID] = mapped_column(ForeignKey(HealthCard.id))
    kind: Mapped[CardEventKind]
    type: Mapped[CardEventType]
    amount: Mapped[int | None]
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    at: Mapped[CreatedAt]


class CardTap(Base):
    """The state between the requests of one tap. It yields no key without the master key."""

    __tablename__ = "card_taps"

    id: Mapped[UuidKey]
    card_id: Mapped[UUID] = mapped_column(ForeignKey(HealthCard.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    operation: Mapped[TapOperation]
    rnd_a: Mapped[bytes]
    rnd_b: Mapped[bytes]
    is_used: Mapped[bool] = mapped_column(default=False)
    # Both are set when the server hands out the sync script.
    transaction_identifier: Mapped[bytes | None]
    write_command_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
