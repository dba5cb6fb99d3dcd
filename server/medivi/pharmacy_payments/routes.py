from uuid import UUID

from flask import Response

from medivi.api.request_language import get_request_language
from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.pharmacies.access import get_staffed_pharmacy
from medivi.pharmacy_payments.export import export_payments
from medivi.pharmacy_payments.schemas import (
    NewPaymentRequest,
    PaymentFilter,
    PaymentListQuery,
    PaymentRequestResponse,
    PaymentTotals,
    PharmacyPayment,
    PharmacyPaymentPage,
    PharmacySummary,
)
from medivi.pharmacy_payments.service import get_payment, get_summary, get_totals, list_payments
from medivi.pharmacy_payments.single_use_codes import create_request, get_request

router = Router("pharmacy payments")


@router.get("/pharmacies/{pharmacy_id}/summary")
def get_pharmacy_summary(context: Context, user: CurrentUser, pharmacy_id: UUID) -> PharmacySummary:
    """Get today's total, the unpaid balance and the address of the WebSocket server."""
    return get_summary(context, get_staffed_pharmacy(context, user, pharmacy_id))


@router.get("/pharmacies/{pharmacy_id}/payments")
def list_pharmacy_payments(
    context: Context, user: CurrentUser, pharmacy_id: UUID, query: PaymentListQuery
) -> PharmacyPaymentPage:
    """List the received payments, newest first."""
    pharmacy = get_staffed_pharmacy(context, user, pharmacy_id)
    return list_payments(context, pharmacy, query, query.cursor, query.limit)


@router.get("/pharmacies/{pharmacy_id}/payments/totals")
def get_pharmacy_totals(
    context: Context, user: CurrentUser, pharmacy_id: UUID, query: PaymentFilter
) -> PaymentTotals:
    """Get the sum and the number of the received payments."""
    return get_totals(context, get_staffed_pharmacy(context, user, pharmacy_id), query)


@router.get("/pharmacies/{pharmacy_id}/payments/export", media_type="text/csv")
def export_pharmacy_payments(
    context: Context, user: CurrentUser, pharmacy_id: UUID, query: PaymentFilter
) -> Response:
    """Get the received payments as CSV, in the request's language."""
    pharmacy = get_staffed_pharmacy(context, user, pharmacy_id)
    content = export_payments(context, pharmacy, query, get_request_language())
    return Response(content, mimetype="text/csv")


@router.get("/pharmacies/{pharmacy_id}/payments/{transaction_id}")
def get_pharmacy_payment(
    context: Context, user: CurrentUser, pharmacy_id: UUID, transaction_id: UUID
) -> PharmacyPayment:
    """Get one received payment."""
    return get_payment(context, get_staffed_pharmacy(context, user, pharmacy_id), transaction_id)


@router.post("/pharmacies/{pharmacy_id}/payment-requests")
def create_payment_request(
    context: Context, user: CurrentUser, pharmacy_id: UUID, body: NewPaymentRequest
) -> PaymentRequestResponse:
    """Create a code for one amount that can be paid once, until it expires."""
    return create_request(context, get_staffed_pharmacy(context, user, pharmacy_id), body)


@router.get("/pharmacies/{pharmacy_id}/payment-requests/{request_id}")
def get_payment_request(
    context: Context, user: CurrentUser, pharmacy_id: UUID, request_id: UUID
) -> PaymentRequestResponse:
    """Get a single-use code's status, and its payment once it is paid."""
    return get_request(context, get_staffed_pharmacy(context, user, pharmacy_id), request_id)
