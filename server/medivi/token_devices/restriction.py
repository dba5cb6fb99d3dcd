"""After Forgot PIN only small pharmacy payments pass, which bounds the loss from a SIM swap."""

from sqlalchemy import func, select

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.ledger.enums import TransactionStatus, TransactionType
from medivi.ledger.models import Transaction
from medivi.token_devices.confirmation import Token, filter_future
from medivi.token_devices.errors import TokenRestrictedError


def check_restriction(
    context: Context, user: CurrentUser, token: Token, new_transaction: Transaction | None = None
) -> None:
    """Refuse, during a restriction, anything but a `new_transaction` that fits its allowance."""
    if not filter_future(token.restricted_until):
        return
    payments = select(func.coalesce(func.sum(Transaction.amount), 0)).where(
        Transaction.initiator_account_id == user.wallet_account_id,
        Transaction.created_at >= token.restricted_since,
        Transaction.type == TransactionType.PAY,
        Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESS]),
    )
    if new_transaction:
        payments = payments.where(Transaction.id != new_transaction.id)
    limit = context.settings.reset_restriction_amount
    remaining = max(limit - int(context.session.execute(payments).scalar_one()), 0)
    is_allowed = (
        new_transaction is not None
        and new_transaction.type is TransactionType.PAY
        and new_transaction.amount <= remaining
    )
    if not is_allowed:
        raise TokenRestrictedError(
            restricted_until=token.restricted_until, limit=limit, remaining=remaining
        )
