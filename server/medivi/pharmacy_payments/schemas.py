from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from medivi.ledger.enums import SourceType, TransactionStatus
from medivi.ledger.schemas import StatementCursor
from medivi.payments.payment_requests import PaymentRequestStatus
from medivi.schemas import DEFAULT_PAGE_SIZE, Amount, ApiModel, DateRangeQuery, Note, PageSize


class PaymentSegment(StrEnum):
    BANK_CARD = "bankCard"
    WALLET_OR_CARD = "walletOrCard"


class PaymentFilter(DateRangeQuery):
    segment: PaymentSegment | None = None


class PaymentListQuery(PaymentFilter):
    cursor: StatementCursor | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class PharmacyPayment(ApiModel):
    """Listed only once the money has arrived; `createdAt` is that moment. The payer is masked."""

    id: UUID
    reference: str
    amount: int
    source: Literal[SourceType.WALLET, SourceType.CARD, SourceType.BANK_CARD]
    status: Literal[TransactionStatus.SUCCESS, TransactionStatus.REVERSED]
    payer_name: str
    payer_detail: str | None
    note: str
    created_at: datetime


class PharmacyPaymentPage(ApiModel):
    items: list[PharmacyPayment]
    next_cursor: str | None


class PaymentTotals(ApiModel):
    """Reversed payments are left out."""

    amount: int
    count: int


class PharmacySummary(ApiModel):
    """`balance` is not yet paid out. `recentPayments` arrived in the last two minutes."""

    today: PaymentTotals
    balance: int
    recent_payments: list[PharmacyPayment]
    live_url: str
    minimum_amount: int
    maximum_amount: int


class NewPaymentRequest(ApiModel):
    amount: Amount
    note: Note = ""


class PaymentRequestResponse(ApiModel):
    """`processing` means that a bank card payment awaits the gateway."""

    id: UUID
    amount: int
    note: str
    status: PaymentRequestStatus
    qr_payload: str
    expires_at: datetime
    payment: PharmacyPayment | None
