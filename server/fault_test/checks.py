"""What must hold after the faults. Each function returns one line per violation."""

from collections import Counter

from sqlalchemy import func, select

from fault_test.environment import Environment
from fault_test.workload import Outcome
from medivi.context import Context
from medivi.ledger.enums import SystemAccount, TransactionStatus
from medivi.ledger.models import Entry, Transaction
from medivi.ledger.reconciliation import find_discrepancies


def _find_pending_transactions(context: Context) -> list[str]:
    pending = select(Transaction).where(Transaction.status == TransactionStatus.PENDING)
    return [
        f"{transaction.reference} ({transaction.source} to {transaction.dest_type}) is pending"
        for transaction in context.session.scalars(pending)
    ]


def _compare_outcomes(context: Context, outcomes: list[Outcome]) -> list[str]:
    transactions = context.session.execute(
        select(Transaction.id, Transaction.amount, Transaction.status)
    ).all()
    stored_ids = {transaction.id for transaction in transactions}
    # A failed bank card order that is charged late has a second transaction: the top-up.
    effect_counts = Counter(
        row.amount for row in transactions if row.status is not TransactionStatus.FAILED
    )
    violations = []
    for outcome in outcomes:
        name = f"{outcome.operation.kind} of {outcome.operation.amount}"
        effect_count = effect_counts[outcome.operation.amount]
        if outcome.transaction_id is None and effect_count:
            violations.append(f"{name} was reported as not made, but exists")
        if outcome.transaction_id is not None and outcome.transaction_id not in stored_ids:
            violations.append(f"{name} was acknowledged, but is missing")
        if effect_count > 1:
            violations.append(f"{name} exists {effect_count} times")
    return violations


def _compare_with_fakes(context: Context, environment: Environment) -> list[str]:
    bank, gateway = environment.bank, environment.gateway
    paid_out = sum(
        transfer.payload["amount"]
        for transfer in bank.transfers.values()
        if transfer.get_status() == "succeeded"
    )
    charged = sum(
        int(order.amount) for order in gateway.orders.values() if order.result == "SUCCESS"
    )
    violations = [
        f"the bank received reference={reference} {count} times"
        for reference, count in Counter(bank.received_references).items()
        if count > 1
    ]
    for account, expected in (
        (SystemAccount.BANK_PAYOUTS, paid_out),
        (SystemAccount.CARD_GATEWAY, -charged),
    ):
        balance = context.session.scalar(
            select(func.sum(Entry.amount)).where(Entry.system_account == account)
        )
        if balance != expected:
            violations.append(f"{account} has balance={balance}, but its fake moved {expected}")
    return violations


def find_violations(environment: Environment, outcomes: list[Outcome]) -> list[str]:
    with environment.runtime.open_context() as context:
        return [
            *find_discrepancies(context),
            *_find_pending_transactions(context),
            *_compare_outcomes(context, outcomes),
            *_compare_with_fakes(context, environment),
        ]
