"""Status changes: pending to success or failed, and success to reversed. Nothing here commits.

Each function takes a transaction returned by `lock_transaction`, so that two workers cannot both
resolve it.
"""

from datetime import date
from uuid import UUID

from medivi.clock import get_now, get_today, get_vietnam_date
from medivi.context import Context
from medivi.ledger.accounts import lock_accounts
from medivi.ledger.announcements import announce_status
from medivi.ledger.entries import Side, write_posting
from medivi.ledger.enums import (
    AccountKind,
    FailureReason,
    Posting,
    SystemAccount,
    TransactionStatus,
    TransactionType,
)
from medivi.ledger.errors import InvalidTransitionError
from medivi.ledger.models import Transaction
from medivi.ledger.posting import get_destination_account, get_source_account
from medivi.ledger.statement_rows import get_statement_days


def lock_transaction(context: Context, transaction_id: UUID) -> Transaction:
    return context.session.get_one(
        Transaction, transaction_id, with_for_update={"key_share": True}, populate_existing=True
    )


def _require_status(transaction: Transaction, expected_status: TransactionStatus) -> None:
    if transaction.status is not expected_status:
        raise InvalidTransitionError(
            f"transaction {transaction.reference} has status={transaction.status}, "
            f"expected {expected_status}"
        )


def _get_account_ids(transaction: Transaction) -> list[int | None]:
    return [
        transaction.initiator_account_id,
        transaction.source_account_id,
        transaction.dest_account_id,
    ]


def _set_status(context: Context, transaction: Transaction, status: TransactionStatus) -> None:
    transaction.status = status
    context.session.flush()
    announce_status(context, transaction, get_statement_days(context, transaction))


def settle_transaction(
    context: Context, transaction: Transaction, dest_account_id: int | None = None
) -> None:
    """Deliver a pending transaction. `dest_account_id` names a recipient unknown at posting."""
    _require_status(transaction, TransactionStatus.PENDING)
    lock_accounts(context, [*_get_account_ids(transaction), dest_account_id])
    transaction.dest_account_id = transaction.dest_account_id or dest_account_id
    is_held = transaction.source_account_id is not None
    now = get_now()
    statement_days = get_statement_days(context, transaction)
    debit = Side(SystemAccount.HOLDS if is_held else get_source_account(transaction))
    credit_day = statement_days.get(transaction.dest_account_id or 0, get_vietnam_date(now))
    credit = Side(get_destination_account(transaction), credit_day)
    write_posting(context, transaction, Posting.SETTLEMENT, (debit, credit), now)
    _set_status(context, transaction, TransactionStatus.SUCCESS)


def fail_transaction(context: Context, transaction: Transaction, reason: FailureReason) -> None:
    """Refund a pending transaction's hold, which also restores the limit that it used."""
    _require_status(transaction, TransactionStatus.PENDING)
    account_id = transaction.source_account_id
    if account_id is not None:
        lock_accounts(context, [account_id])
        credit = Side(
            account_id, get_statement_days(context, transaction)[account_id], is_undo=True
        )
        debit = Side(SystemAccount.HOLDS)
        write_posting(context, transaction, Posting.REFUND, (debit, credit), get_now())
    transaction.failure_reason = reason
    _set_status(context, transaction, TransactionStatus.FAILED)


def reverse_transaction(context: Context, transaction: Transaction) -> None:
    """Take the money back from the recipient. Only a pharmacy may go negative."""
    _require_status(transaction, TransactionStatus.SUCCESS)
    if transaction.dest_account_id is None:
        raise InvalidTransitionError(f"transaction {transaction.reference} went to a bank")
    recipient = lock_accounts(context, _get_account_ids(transaction))[transaction.dest_account_id]
    if recipient.kind is not AccountKind.PHARMACY and recipient.balance < transaction.amount:
        raise InvalidTransitionError(
            f"the credited {recipient.kind} has balance={recipient.balance}, "
            f"less than amount={transaction.amount}"
        )
    statement_days = get_statement_days(context, transaction)
    debit = Side(recipient.id, statement_days[recipient.id], is_undo=True)
    credit = _get_reversal_credit(transaction, statement_days)
    write_posting(context, transaction, Posting.REVERSAL, (debit, credit), get_now())
    _set_status(context, transaction, TransactionStatus.REVERSED)


def _get_reversal_credit(transaction: Transaction, statement_days: dict[int, date]) -> Side:
    if transaction.source_account_id is not None:
        account_id = transaction.source_account_id
        return Side(account_id, statement_days[account_id], is_undo=True)
    if transaction.type is TransactionType.PAY and transaction.initiator_account_id is not None:
        # A bank card payment returns to the payer's wallet: the gateway contract has no refund.
        return Side(transaction.initiator_account_id, get_today())
    return Side(get_source_account(transaction))
