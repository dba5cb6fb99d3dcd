"""Reads the payments that a pharmacy has received, from its ledger account's statement."""

from datetime import timedelta
from uuid import UUID

from medivi.clock import get_now, get_today
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.ledger.accounts import get_account
from medivi.ledger.enums import SourceType, TransactionStatus, TransactionType
from medivi.ledger.schemas import TransactionResponse
from medivi.ledger.statements import (
    StatementFilter,
    find_account_transaction,
    get_statement_totals,
    list_statement,
)
from medivi.pharmacies.models import Pharmacy
from medivi.pharmacy_payments.schemas import (
    PaymentFilter,
    PaymentSegment,
    PaymentTotals,
    PharmacyPayment,
    PharmacyPaymentPage,
    PharmacySummary,
)

_RECENT_PAYMENT_WINDOW = timedelta(minutes=2)
_MAX_RECENT_PAYMENT_COUNT = 10

_SEGMENT_SOURCES = {
    None: (),
    PaymentSegment.BANK_CARD: (SourceType.BANK_CARD,),
    PaymentSegment.WALLET_OR_CARD: (SourceType.WALLET, SourceType.CARD),
}


def build_statement_filter(pharmacy: Pharmacy, filters: PaymentFilter) -> StatementFilter:
    return StatementFilter(
        pharmacy.account_id,
        filters.start_date,
        filters.end_date,
        TransactionType.PAY,
        _SEGMENT_SOURCES[filters.segment],
    )


def _build_payment(transaction: TransactionResponse) -> PharmacyPayment:
    payer = {
        "payer_name": transaction.counterparty_name,
        "payer_detail": transaction.counterparty_detail,
    }
    return PharmacyPayment.model_validate(dict(transaction) | payer)


def list_payments(
    context: Context, pharmacy: Pharmacy, filters: PaymentFilter, cursor: str | None, limit: int
) -> PharmacyPaymentPage:
    page = list_statement(context, build_statement_filter(pharmacy, filters), cursor, limit)
    return PharmacyPaymentPage(
        items=[_build_payment(transaction) for transaction in page.items],
        next_cursor=page.next_cursor,
    )


def get_payment(context: Context, pharmacy: Pharmacy, transaction_id: UUID) -> PharmacyPayment:
    transaction = find_account_transaction(context, pharmacy.account_id, transaction_id)
    if transaction is None or transaction.type is not TransactionType.PAY:
        raise NotFoundError
    return _build_payment(transaction)


def get_totals(context: Context, pharmacy: Pharmacy, filters: PaymentFilter) -> PaymentTotals:
    totals = get_statement_totals(context, build_statement_filter(pharmacy, filters))
    return PaymentTotals(amount=totals.money_in, count=totals.credit_count)


def get_summary(context: Context, pharmacy: Pharmacy) -> PharmacySummary:
    latest_page = list_payments(context, pharmacy, PaymentFilter(), None, _MAX_RECENT_PAYMENT_COUNT)
    recent_since = get_now() - _RECENT_PAYMENT_WINDOW
    return PharmacySummary(
        today=get_totals(context, pharmacy, PaymentFilter(start_date=get_today())),
        balance=get_account(context, pharmacy.account_id).balance,
        recent_payments=[
            payment
            for payment in latest_page.items
            if payment.status is TransactionStatus.SUCCESS and payment.created_at > recent_since
        ],
        live_url=context.settings.live_url,
        minimum_amount=context.settings.minimum_amount,
        maximum_amount=context.settings.wallet_per_tx_limit,
    )
