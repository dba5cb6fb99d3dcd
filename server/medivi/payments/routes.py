from uuid import UUID

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.ledger.schemas import TransactionResponse
from medivi.ledger.statements import describe_transaction
from medivi.payments.schemas import PaymentBody
from medivi.payments.service import pay_from_wallet

router = Router("payments")


@router.post("/payments")
def create_payment(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: PaymentBody
) -> TransactionResponse:
    """Pay a pharmacy from the wallet."""
    transaction = pay_from_wallet(context, user, idempotency_key, body)
    return describe_transaction(transaction, user.wallet_account_id)
