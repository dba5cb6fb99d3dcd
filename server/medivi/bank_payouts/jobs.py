"""Settles the payouts whose outcome is unknown. It queries by reference and never resends."""

from datetime import datetime

from sqlalchemy import select

from medivi.adapters.bank import PayoutOutcome
from medivi.bank_payouts.models import BankPayout
from medivi.bank_payouts.service import record_payout_result
from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.models import Transaction

# The wait between queries grows to this fraction of the payout's age.
_BACKOFF_FACTOR = 0.25


def _claim_due_payout(context: Context, due_at: datetime) -> Transaction | None:
    """Postpone the next query and commit, so that no lock is held during the bank call."""
    row = context.session.execute(
        select(BankPayout, Transaction)
        .join(Transaction)
        .where(BankPayout.next_query_at <= due_at)
        .order_by(BankPayout.next_query_at)
        .limit(1)
        .with_for_update(of=BankPayout, skip_locked=True)
    ).one_or_none()
    if row is None:
        return None
    payout, transaction = row
    settings = context.settings.bank_payouts
    now = get_now()
    delay = max((now - transaction.created_at) * _BACKOFF_FACTOR, settings.min_query_interval)
    payout.next_query_at = now + min(delay, settings.max_query_interval)
    context.commit()
    return transaction


def is_past_deadline(transaction: Transaction) -> bool:
    """Whether the bank can no longer accept the payout's order."""
    return transaction.expires_at is not None and get_now() >= transaction.expires_at


def settle_unknown_payouts(context: Context) -> None:
    started_at = get_now()
    while transaction := _claim_due_payout(context, started_at):
        # Read before the query: an answer given just before the deadline must not count after it.
        is_absence_final = is_past_deadline(transaction)
        result = context.adapters.bank.query_payout(transaction.reference)
        if result.outcome is not PayoutOutcome.NOT_FOUND or is_absence_final:
            record_payout_result(context, transaction.id, result)
            context.commit()
