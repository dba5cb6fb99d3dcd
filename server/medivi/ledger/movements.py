"""The description of a transaction before it is posted."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from medivi.ledger.enums import DestinationType, SourceType, TransactionType


@dataclass(frozen=True)
class Source:
    """`name` and `detail` are what the recipient sees. `account_id` is None outside Medivi."""

    type: SourceType
    ref: str
    name: str
    detail: str | None = None
    account_id: int | None = None


@dataclass(frozen=True)
class Destination:
    """`name` and `detail` are what the payer sees. `account_id` is None outside Medivi."""

    type: DestinationType
    ref: str
    name: str
    detail: str | None = None
    account_id: int | None = None
    bank_bin: str | None = None


@dataclass(frozen=True)
class Movement:
    """`initiator_account_id` is the wallet of the user who asked for the movement.

    Its statement lists the transaction even when a health card or a bank card funds it.
    """

    type: TransactionType
    amount: int
    source: Source
    destination: Destination
    initiator_account_id: int | None = None
    note: str = ""
    pharmacy_id: UUID | None = None
    gateway_ref: str | None = None
    expires_at: datetime | None = None
