"""Status changes: pending to success or failed, and success to reversed. Nothing here commits.

Each function takes a transaction returned by `lock_transaction`, so that two workers cannot both
resolve it.
"""

from uuid import UUID

from medivi.clock import get_now, get_today
from medivi.context import Context
from medivi.ledger.accounts import lock_accounts
from medivi.ledger.announcements import announce_status
from medivi.ledger.entries import add_to_daily_total, write_posting
from medivi.ledger.enums import (
    AccountKind,
    FailureReason,
    Posting,
    SourceType,
    SystemAccount,
    TransactionStatus,
    TransactionType,
)
from medivi.ledger.errors import InvalidTransitionError
from medivi.ledger.models import Transaction
from medivi.ledger.posting import get_destination_account, get_source_account
from medivi.ledger.statement_rows import add_statement_rows, get_statement_days, set_balance_after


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
    new_balances = write_posting(
        context,
        transaction,
        Posting.SETTLEMENT,
        SystemAccount.HOLDS if is_held else get_source_account(transaction),
        get_destination_account(transaction),
    )
    statement_days = get_statement_days(context, transaction)
    for account_id, balance in new_balances.items():
        if account_id in statement_days:
            set_balance_after(context, transaction, account_id, balance)
        else:
            add_statement_rows(context, transaction, {account_id: balance}, get_now())
        day = get_statement_days(context, transaction)[account_id]
        add_to_daily_total(context, transaction, account_id, day, credit_count=1)
    _set_status(context, transaction, TransactionStatus.SUCCESS)


def fail_transaction(context: Context, transaction: Transaction, reason: FailureReason) -> None:
    """Refund a pending transaction's hold, which also restores the limit that it used."""
    _require_status(transaction, TransactionStatus.PENDING)
    account_id = transaction.source_account_id
    if account_id is not None:
        lock_accounts(context, [account_id])
        write_posting(context, transaction, Posting.REFUND, SystemAccount.HOLDS, account_id)
        day = get_statement_days(context, transaction)[account_id]
        add_to_daily_total(context, transaction, account_id, day, debit_count=-1)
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
    add_to_daily_total(
        context, transaction, recipient.id, statement_days[recipient.id], credit_count=-1
    )
    refund_account = get_source_account(transaction)
    if isinstance(refund_account, int):
        day = statement_days[refund_account]
        add_to_daily_total(context, transaction, refund_account, day, debit_count=-1)
    elif _is_bank_card_payment(transaction) and transaction.initiator_account_id is not None:
        refund_account = transaction.initiator_account_id
        add_to_daily_total(context, transaction, refund_account, get_today(), credit_count=1)
    write_posting(context, transaction, Posting.REVERSAL, recipient.id, refund_account)
    _set_status(context, transaction, TransactionStatus.REVERSED)


def _is_bank_card_payment(transaction: Transaction) -> bool:
    """Its reversal credits the payer's wallet, since the gateway contract has no refund."""
    return transaction.source is SourceType.BANK_CARD and transaction.type is TransactionType.PAY
