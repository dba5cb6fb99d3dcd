from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from medivi.ledger.enums import (
    DestinationType,
    Direction,
    FailureReason,
    SourceType,
    TransactionStatus,
    TransactionType,
)
from medivi.schemas import DEFAULT_PAGE_SIZE, ApiModel, DateRangeQuery, PageSize

# The last row's date ordinal and ID.
StatementCursor = Annotated[str, StringConstraints(pattern=r"^7[0-9]{5}-[0-9]{1,18}$")]


class TransactionResponse(ApiModel):
    """A transaction as one participant sees it."""

    id: UUID
    reference: str
    type: TransactionType
    status: TransactionStatus
    direction: Direction
    amount: int
    fee: int = 0
    note: str
    source: SourceType
    source_ref: str
    dest_type: DestinationType
    dest_ref: str
    dest_bank_bin: str | None
    pharmacy_id: UUID | None
    counterparty_name: str
    counterparty_detail: str | None
    balance_after: int | None
    gateway_ref: str | None
    failure_reason: FailureReason | None
    expires_at: datetime | None
    created_at: datetime


class TransactionPage(ApiModel):
    items: list[TransactionResponse]
    next_cursor: str | None


class StatementTotalsQuery(DateRangeQuery):
    type: TransactionType | None = None


class StatementQuery(StatementTotalsQuery):
    cursor: StatementCursor | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class StatementTotals(ApiModel):
    """Money that entered and left the account. Failed and reversed transactions are excluded."""

    money_in: int
    money_out: int
    credit_count: int


class IdempotencyKeyResolution(ApiModel):
    transaction: TransactionResponse | None
