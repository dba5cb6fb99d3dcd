"""Pays a bank account or card: `post_payout`, commit, then `send_payout` exactly once."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import update

from medivi.adapters.bank import Beneficiary, PayoutOrder, PayoutOutcome, PayoutResult
from medivi.bank_payouts.models import BankPayout
from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.enums import FailureReason, TransactionStatus
from medivi.ledger.models import Transaction
from medivi.ledger.movements import Movement
from medivi.ledger.posting import post_pending_transaction
from medivi.ledger.transitions import fail_transaction, lock_transaction, settle_transaction
from medivi.mail.outbox import queue_operator_mail

_FAILURE_REASONS = {
    PayoutOutcome.FAILED: FailureReason.DECLINED,
    PayoutOutcome.NOT_FOUND: FailureReason.UNAVAILABLE,
}


def post_payout(context: Context, movement: Movement) -> Transaction:
    """Hold the money, and schedule the query that settles it if `send_payout` does not.

    From the transaction's `expires_at` on, an order that the bank has no record of is a failure.
    """
    settings = context.settings.bank_payouts
    now = get_now()
    order_expires_at = now + settings.order_lifetime
    transaction = post_pending_transaction(
        context, replace(movement, expires_at=order_expires_at + settings.expiry_margin)
    )
    context.session.add(
        BankPayout(
            transaction_id=transaction.id,
            order_expires_at=order_expires_at,
            next_query_at=now + settings.min_query_interval,
        )
    )
    return transaction


def send_payout(
    context: Context,
    transaction: Transaction,
    beneficiary: Beneficiary,
    beneficiary_reference: str | None = None,
) -> None:
    """Send the order of a committed payout, and commit the outcome if the bank states one."""
    order = PayoutOrder(
        reference=transaction.reference,
        beneficiary=beneficiary,
        amount=transaction.amount,
        note=transaction.note,
        expires_at=context.session.get_one(BankPayout, transaction.id).order_expires_at,
        beneficiary_reference=beneficiary_reference,
    )
    # Returns the connection to the pool for the duration of the bank call.
    context.commit()
    record_payout_result(context, transaction.id, context.adapters.bank.send_payout(order))
    context.commit()


def record_payout_result(context: Context, transaction_id: UUID, result: PayoutResult) -> None:
    """Settle or refund the payout once. Pass NOT_FOUND only if it was observed after the expiry."""
    if result.outcome is PayoutOutcome.UNKNOWN:
        return
    transaction = lock_transaction(context, transaction_id)
    if transaction.status is not TransactionStatus.PENDING:
        _report_contradiction(context, transaction, result.outcome)
        return
    transaction.gateway_ref = result.bank_reference
    if result.outcome is PayoutOutcome.SUCCEEDED:
        settle_transaction(context, transaction)
    else:
        fail_transaction(context, transaction, _FAILURE_REASONS[result.outcome])
    context.session.execute(
        update(BankPayout)
        .where(BankPayout.transaction_id == transaction_id)
        .values(next_query_at=None)
    )


def _report_contradiction(
    context: Context, transaction: Transaction, outcome: PayoutOutcome
) -> None:
    is_settled = transaction.status is TransactionStatus.SUCCESS
    if is_settled != (outcome is PayoutOutcome.SUCCEEDED):
        queue_operator_mail(
            context,
            f"Bank payout {transaction.reference} needs reconciliation",
            f"The ledger has status={transaction.status} for amount={transaction.amount}, "
            f"but the bank then reported outcome={outcome}.",
        )
