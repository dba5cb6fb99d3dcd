from uuid import UUID

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.ledger.schemas import TransactionResponse
from medivi.ledger.statements import get_user_transaction
from medivi.transfers.recent_recipients import list_recent_recipients
from medivi.transfers.recipients import look_up_recipient
from medivi.transfers.schemas import (
    RecentRecipientList,
    Recipient,
    RecipientLookupRequest,
    TransferRequest,
)
from medivi.transfers.service import transfer_from_wallet

router = Router("transfers")


@router.post("/transfers")
def create_transfer(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: TransferRequest
) -> TransactionResponse:
    """Transfer from the wallet. A transfer that the bank refuses has the status `failed`."""
    transaction = transfer_from_wallet(context, user, idempotency_key, body)
    return get_user_transaction(context, user, transaction.id)


@router.post("/transfers/lookup")
def get_recipient(context: Context, user: CurrentUser, body: RecipientLookupRequest) -> Recipient:
    """Check a destination and return its holder. A POST keeps card numbers out of URLs."""
    return look_up_recipient(context, user, body.destination)


@router.get("/transfers/recent-recipients")
def get_recent_recipients(context: Context, user: CurrentUser) -> RecentRecipientList:
    return RecentRecipientList(items=list_recent_recipients(context, user))
