"""The pharmacy's side of a single-use payment code. `medivi.payments` consumes it."""

from uuid import UUID

from medivi.clock import get_now
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.ledger.errors import PerTransactionLimitError
from medivi.ledger.limits import check_minimum_amount
from medivi.payments.models import PaymentRequest
from medivi.payments.payees import get_payee_by_code
from medivi.payments.payment_requests import PaymentRequestStatus, get_request_status
from medivi.pharmacies.models import Pharmacy
from medivi.pharmacy_payments.schemas import NewPaymentRequest, PaymentRequestResponse
from medivi.pharmacy_payments.service import get_payment
from medivi.qr.medivi_codes import MediviCode, build_medivi_payload


def _build_response(
    context: Context, pharmacy: Pharmacy, request: PaymentRequest
) -> PaymentRequestResponse:
    status = get_request_status(context, request)
    payment = None
    if status is PaymentRequestStatus.PAID and request.transaction_id:
        payment = get_payment(context, pharmacy, request.transaction_id)
    return PaymentRequestResponse(
        id=request.id,
        amount=request.amount,
        note=request.note,
        status=status,
        qr_payload=build_medivi_payload(MediviCode(request=request.id)),
        expires_at=request.expires_at,
        payment=payment,
    )


def create_request(
    context: Context, pharmacy: Pharmacy, body: NewPaymentRequest
) -> PaymentRequestResponse:
    payee = get_payee_by_code(context, pharmacy.code)
    check_minimum_amount(context, body.amount)
    if body.amount > context.settings.wallet_per_tx_limit:
        raise PerTransactionLimitError(limit=context.settings.wallet_per_tx_limit, field="amount")
    request = PaymentRequest(
        pharmacy_id=payee.id,
        amount=body.amount,
        note=body.note,
        expires_at=get_now() + context.settings.pharmacies.payment_request_lifetime,
    )
    context.session.add(request)
    context.session.flush()
    return _build_response(context, pharmacy, request)


def get_request(context: Context, pharmacy: Pharmacy, request_id: UUID) -> PaymentRequestResponse:
    # The shared lock waits for a payment in progress, so a code reported expired stays unpaid.
    request = context.session.get(PaymentRequest, request_id, with_for_update={"read": True})
    if request is None or request.pharmacy_id != pharmacy.id:
        raise NotFoundError
    return _build_response(context, pharmacy, request)
