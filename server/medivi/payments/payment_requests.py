"""Single-use payment codes."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.enums import TransactionStatus
from medivi.ledger.models import Transaction
from medivi.payments.errors import PaymentRequestExpiredError, PaymentRequestPaidError
from medivi.payments.models import PaymentRequest
from medivi.pharmacies.models import Pharmacy
from medivi.qr.errors import UnsupportedQrPayloadError


class PaymentRequestStatus(StrEnum):
    OPEN = "open"
    PROCESSING = "processing"
    PAID = "paid"
    EXPIRED = "expired"


def get_request_status(context: Context, request: PaymentRequest) -> PaymentRequestStatus:
    """A failed payment reopens the request; a reversed one does not."""
    transaction_status = context.session.scalar(
        select(Transaction.status).where(Transaction.id == request.transaction_id)
    )
    if transaction_status is TransactionStatus.PENDING:
        return PaymentRequestStatus.PROCESSING
    if transaction_status in (TransactionStatus.SUCCESS, TransactionStatus.REVERSED):
        return PaymentRequestStatus.PAID
    is_expired = request.expires_at <= get_now()
    return PaymentRequestStatus.EXPIRED if is_expired else PaymentRequestStatus.OPEN


def _check_open(context: Context, request: PaymentRequest) -> None:
    status = get_request_status(context, request)
    if status is PaymentRequestStatus.EXPIRED:
        raise PaymentRequestExpiredError
    if status is not PaymentRequestStatus.OPEN:
        raise PaymentRequestPaidError


def get_payable_request(context: Context, request_id: UUID) -> tuple[PaymentRequest, str]:
    """Return the open request and its pharmacy's code."""
    row = context.session.execute(
        select(PaymentRequest, Pharmacy.code).join(Pharmacy).where(PaymentRequest.id == request_id)
    ).one_or_none()
    if row is None:
        raise UnsupportedQrPayloadError
    request, pharmacy_code = row
    _check_open(context, request)
    return request, pharmacy_code


def lock_open_request(context: Context, request_id: UUID) -> PaymentRequest:
    request = context.session.get_one(
        PaymentRequest, request_id, with_for_update=True, populate_existing=True
    )
    _check_open(context, request)
    return request
