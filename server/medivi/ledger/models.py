from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Uuid, column, table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from medivi.database import Base, CreatedAt, IdentityKey, UuidKey
from medivi.ledger.enums import (
    AccountKind,
    DestinationType,
    Direction,
    FailureReason,
    Posting,
    SourceType,
    SystemAccount,
    TransactionStatus,
    TransactionType,
)


class Account(Base):
    """A balance in dong. A null limit means unlimited."""

    __tablename__ = "ledger_accounts"

    id: Mapped[IdentityKey]
    kind: Mapped[AccountKind]
    balance: Mapped[int] = mapped_column(default=0)
    per_tx_limit: Mapped[int | None]
    daily_limit: Mapped[int | None]
    monthly_limit: Mapped[int | None]
    is_locked: Mapped[bool] = mapped_column(default=False)


class Transaction(Base):
    """A movement of money. Names are copied in, so that a receipt never changes."""

    __tablename__ = "transactions"

    id: Mapped[UuidKey]
    reference: Mapped[str]
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    amount: Mapped[int]
    note: Mapped[str]
    initiator_account_id: Mapped[int | None] = mapped_column(ForeignKey(Account.id))
    source: Mapped[SourceType]
    source_account_id: Mapped[int | None] = mapped_column(ForeignKey(Account.id))
    source_ref: Mapped[str]
    source_name: Mapped[str]
    source_detail: Mapped[str | None]
    dest_type: Mapped[DestinationType]
    dest_account_id: Mapped[int | None] = mapped_column(ForeignKey(Account.id))
    dest_ref: Mapped[str]
    dest_name: Mapped[str]
    dest_detail: Mapped[str | None]
    dest_bank_bin: Mapped[str | None]
    pharmacy_id: Mapped[UUID | None]
    gateway_ref: Mapped[str | None]
    failure_reason: Mapped[FailureReason | None]
    expires_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    # Posting fills these in, so that a new transaction can be described without a query.
    statement_rows: Mapped[list["StatementRow"]] = relationship(viewonly=True)


class Entry(Base):
    """Append-only. Exactly one of `account_id` and `system_account` is set."""

    __tablename__ = "ledger_entries"

    id: Mapped[IdentityKey]
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey(Transaction.id))
    posting: Mapped[Posting]
    account_id: Mapped[int | None] = mapped_column(ForeignKey(Account.id))
    system_account: Mapped[SystemAccount | None]
    amount: Mapped[int]
    created_at: Mapped[CreatedAt]


class StatementRow(Base):
    """One account's view of a transaction. `balance_after` is null if its balance did not move."""

    __tablename__ = "statement_rows"

    id: Mapped[IdentityKey]
    account_id: Mapped[int] = mapped_column(ForeignKey(Account.id))
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey(Transaction.id))
    direction: Mapped[Direction]
    type: Mapped[TransactionType]
    source: Mapped[SourceType]
    day: Mapped[date]
    balance_after: Mapped[int | None]
    created_at: Mapped[CreatedAt]


class DailyTotal(Base):
    """An account's movements on one day. A refund or reversal subtracts from the original day."""

    __tablename__ = "daily_totals"

    account_id: Mapped[int] = mapped_column(ForeignKey(Account.id), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    type: Mapped[TransactionType] = mapped_column(primary_key=True)
    source: Mapped[SourceType] = mapped_column(primary_key=True)
    money_in: Mapped[int]
    money_out: Mapped[int]
    credit_count: Mapped[int]


class IdempotencyKey(Base):
    """A null `transaction_id` marks a cancelled key."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    request_digest: Mapped[bytes | None]
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey(Transaction.id))
    created_at: Mapped[CreatedAt]


# A view of who may read an account: a wallet's owner, a card's linked user, a pharmacy's staff.
account_members = table(
    "account_members", column("account_id", BigInteger), column("user_id", Uuid)
)
