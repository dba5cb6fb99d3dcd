"""The operator's command for a payout whose outcome the bank's API never gave."""

from typing import Literal

from medivi.adapters.bank import PayoutOutcome, PayoutResult
from medivi.bank_payouts.jobs import is_past_deadline
from medivi.bank_payouts.models import BankPayout
from medivi.bank_payouts.service import record_payout_result
from medivi.context import Context
from medivi.ledger.commands import lock_transaction_by_reference
from medivi.ledger.enums import TransactionStatus
from medivi.operator.errors import CommandRefusedError


def settle_bank_payout(
    context: Context, reference: str, outcome: Literal["succeeded", "failed"], bank_reference: str
) -> str:
    transaction = lock_transaction_by_reference(context, reference)
    if context.session.get(BankPayout, transaction.id) is None:
        raise CommandRefusedError(f"transaction {reference} is not a bank payout")
    if transaction.status is not TransactionStatus.PENDING:
        raise CommandRefusedError(f"payout {reference} already has status={transaction.status}")
    if not is_past_deadline(transaction):
        raise CommandRefusedError(
            f"the bank can still accept payout {reference}; retry after {transaction.expires_at}"
        )
    record_payout_result(
        context, transaction.id, PayoutResult(PayoutOutcome(outcome), bank_reference)
    )
    return f"payout {transaction.reference} has status={transaction.status}"
