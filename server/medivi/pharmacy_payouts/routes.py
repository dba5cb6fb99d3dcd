from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.banks.directory import get_bank_name
from medivi.context import Context
from medivi.ledger.enums import TransactionStatus
from medivi.pagination import PageQuery, fetch_page
from medivi.pharmacies.access import get_staffed_pharmacy
from medivi.pharmacy_payouts.models import PharmacyPayout
from medivi.schemas import ApiModel

router = Router("pharmacy payments")


class PharmacyPayoutResponse(ApiModel):
    """`id` is the payout's transaction."""

    id: UUID
    reference: str
    business_date: date
    amount: int
    status: TransactionStatus
    bank_name: str
    account_no: str
    created_at: datetime


class PharmacyPayoutPage(ApiModel):
    items: list[PharmacyPayoutResponse]
    next_cursor: str | None


def _build_response(payout: PharmacyPayout) -> PharmacyPayoutResponse:
    transaction = payout.transaction
    return PharmacyPayoutResponse(
        id=transaction.id,
        reference=transaction.reference,
        business_date=payout.business_date,
        amount=transaction.amount,
        status=transaction.status,
        bank_name=get_bank_name(transaction.dest_bank_bin or ""),
        account_no=transaction.dest_ref,
        created_at=transaction.created_at,
    )


@router.get("/pharmacies/{pharmacy_id}/payouts")
def list_pharmacy_payouts(
    context: Context, user: CurrentUser, pharmacy_id: UUID, query: PageQuery
) -> PharmacyPayoutPage:
    """List the nightly payouts, newest first."""
    pharmacy = get_staffed_pharmacy(context, user, pharmacy_id)
    payouts = select(PharmacyPayout).where(PharmacyPayout.pharmacy_id == pharmacy.id)
    page = fetch_page(context.session, payouts, PharmacyPayout.id, query)
    return PharmacyPayoutPage(
        items=[_build_response(payout) for payout in page.items], next_cursor=page.next_cursor
    )
