from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, IdentityKey, UuidKey


class BankCardOrder(Base):
    """The gateway's side of a bank card payment or top-up."""

    __tablename__ = "bank_card_orders"

    transaction_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID]
    device_id: Mapped[str]
    # Not a foreign key: if the user deletes the card, the checkout page asks for a new one.
    saved_card_id: Mapped[UUID | None]
    # Null until the checkout page registers the order, and until then nobody can pay it.
    widget_attributes: Mapped[dict[str, str] | None] = mapped_column(JSON(none_as_null=True))
    # The payer has confirmed and the bank has not answered.
    is_processing: Mapped[bool] = mapped_column(default=False)
    has_amount_mismatch: Mapped[bool] = mapped_column(default=False)
    late_top_up_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]
    # Null once the outcome is final.
    next_query_at: Mapped[datetime | None]


class SavedBankCard(Base):
    __tablename__ = "saved_bank_cards"

    id: Mapped[UuidKey]
    user_id: Mapped[UUID]
    bank_bin: Mapped[str]
    bank_name: Mapped[str]
    masked_pan: Mapped[str]
    gateway_token_ref: Mapped[str]
    created_at: Mapped[CreatedAt]


class CardTokenDeletion(Base):
    """A token that the worker has yet to remove at the gateway."""

    __tablename__ = "card_token_deletions"

    id: Mapped[IdentityKey]
    gateway_token_ref: Mapped[str]
    next_attempt_at: Mapped[datetime]
