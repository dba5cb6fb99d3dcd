"""Releases or refunds the transfers that are held for a national ID.

Both jobs claim the transaction's row while it is pending, so only one of them resolves it. Each
commits one transfer at a time, so that it never holds the account locks of two.
"""

from sqlalchemy import select

from medivi.auth.models import User
from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.enums import DestinationType, FailureReason, TransactionStatus
from medivi.ledger.models import Transaction
from medivi.ledger.transitions import fail_transaction, settle_transaction
from medivi.wallets.models import Wallet

_CLAIM_HELD_TRANSFER = (
    select(Transaction)
    .where(
        Transaction.dest_type == DestinationType.NATIONAL_ID,
        Transaction.status == TransactionStatus.PENDING,
    )
    .order_by(Transaction.expires_at)
    .limit(1)
    .with_for_update(of=Transaction, key_share=True, skip_locked=True)
)

_CLAIM_RELEASABLE_TRANSFER = (
    _CLAIM_HELD_TRANSFER.add_columns(Wallet.account_id)
    .join(User, User.national_id == Transaction.dest_ref)
    .join(Wallet, Wallet.user_id == User.id)
)


def release_held_transfers(context: Context) -> None:
    """Also covers a transfer that committed while its ID was being verified."""
    while row := context.session.execute(_CLAIM_RELEASABLE_TRANSFER).one_or_none():
        transaction, account_id = row
        if account_id == transaction.source_account_id:
            fail_transaction(context, transaction, FailureReason.CANCELLED)
        else:
            settle_transaction(context, transaction, account_id)
        context.commit()


def refund_unclaimed_transfers(context: Context) -> None:
    claim_expired_transfer = _CLAIM_HELD_TRANSFER.where(Transaction.expires_at <= get_now())
    while transaction := context.session.scalar(claim_expired_transfer):
        fail_transaction(context, transaction, FailureReason.UNCLAIMED)
        context.commit()
