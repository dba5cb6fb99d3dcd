"""Offers the codes on pharmacies' screens to the preview's scanner, which has no camera."""

from sqlalchemy import select

from medivi.clock import get_now
from medivi.context import Context
from medivi.payments.models import PaymentRequest
from medivi.qr.medivi_codes import MediviCode, build_medivi_payload


def list_open_request_samples(context: Context) -> list[tuple[str, str]]:
    """Return a label and a payload for each unexpired request that nobody has tried to pay."""
    requests = context.session.scalars(
        select(PaymentRequest)
        .where(PaymentRequest.expires_at > get_now(), PaymentRequest.transaction_id.is_(None))
        .order_by(PaymentRequest.created_at.desc())
    )
    return [
        (f"Request for {request.amount:,} ₫", build_medivi_payload(MediviCode(request=request.id)))
        for request in requests
    ]
