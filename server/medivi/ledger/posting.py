"""Creates transactions. Nothing here commits."""

import secrets
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value

from medivi.clock import get_now, get_vietnam_date
from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.accounts import lock_accounts
from medivi.ledger.announcements import announce_status
from medivi.ledger.entries import AccountRef, Side, write_posting
from medivi.ledger.enums import Posting, SourceType, SystemAccount, TransactionStatus
from medivi.ledger.limits import check_movement
from medivi.ledger.models import StatementRow, Transaction
from medivi.ledger.movements import Movement
from medivi.ledger.statement_rows import add_statement_row

# Crockford's Base32: no I, L, O or U, so that a reference can be read aloud.
_REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

_EXTERNAL_SOURCE_ACCOUNTS = {
    SourceType.BANK_CARD: SystemAccount.CARD_GATEWAY,
    SourceType.BANK_TRANSFER: SystemAccount.COLLECTION,
}

_INSERT_TRANSACTION = (
    insert(get_table(Transaction))
    .on_conflict_do_nothing(index_elements=["reference"])
    .returning(get_table(Transaction).c.id)
)


def get_source_account(transaction: Transaction) -> AccountRef:
    return transaction.source_account_id or _EXTERNAL_SOURCE_ACCOUNTS[transaction.source]


def get_destination_account(transaction: Transaction) -> AccountRef:
    return transaction.dest_account_id or SystemAccount.BANK_PAYOUTS


def _generate_reference() -> str:
    characters = "".join(_REFERENCE_ALPHABET[byte % 32] for byte in secrets.token_bytes(8))
    return f"{characters[:4]}-{characters[4:]}"


def _insert_transaction(
    context: Context, movement: Movement, status: TransactionStatus
) -> Transaction:
    source, destination = movement.source, movement.destination
    values = {
        "id": uuid4(),
        "type": movement.type,
        "status": status,
        "amount": movement.amount,
        "note": movement.note,
        "initiator_account_id": movement.initiator_account_id,
        "source": source.type,
        "source_account_id": source.account_id,
        "source_ref": source.ref,
        "source_name": source.name,
        "source_detail": source.detail,
        "dest_type": destination.type,
        "dest_account_id": destination.account_id,
        "dest_ref": destination.ref,
        "dest_name": destination.name,
        "dest_detail": destination.detail,
        "dest_bank_bin": destination.bank_bin,
        "pharmacy_id": movement.pharmacy_id,
        "gateway_ref": movement.gateway_ref,
        "expires_at": movement.expires_at,
        "created_at": get_now(),
    }
    while True:
        values["reference"] = _generate_reference()
        if context.session.scalar(_INSERT_TRANSACTION, values):
            return Transaction(**values)


def _create_transaction(
    context: Context, movement: Movement, status: TransactionStatus
) -> Transaction:
    account_ids = (
        movement.initiator_account_id,
        movement.source.account_id,
        movement.destination.account_id,
    )
    check_movement(context, movement, lock_accounts(context, account_ids))
    return _insert_transaction(context, movement, status)


def _publish_transaction(
    context: Context, transaction: Transaction, posted_rows: list[StatementRow]
) -> None:
    """List the transaction for its initiator too, and notify everyone whose statement has it."""
    rows_by_account_id = {row.account_id: row for row in posted_rows}
    initiator_id = transaction.initiator_account_id
    if initiator_id is not None and initiator_id not in rows_by_account_id:
        rows_by_account_id[initiator_id] = add_statement_row(context, transaction, initiator_id)
    set_committed_value(transaction, "statement_rows", list(rows_by_account_id.values()))
    announce_status(context, transaction, rows_by_account_id)


def post_transaction(context: Context, movement: Movement) -> Transaction:
    """Check the limits and move the money at once."""
    transaction = _create_transaction(context, movement, TransactionStatus.SUCCESS)
    now = transaction.created_at
    debit = Side(get_source_account(transaction), get_vietnam_date(now))
    credit = Side(get_destination_account(transaction), get_vietnam_date(now))
    rows = write_posting(context, transaction, Posting.SETTLEMENT, (debit, credit), now)
    _publish_transaction(context, transaction, rows)
    return transaction


def post_pending_transaction(context: Context, movement: Movement) -> Transaction:
    """Check the limits and hold the money. A bank card has nothing to hold until it settles."""
    transaction = _create_transaction(context, movement, TransactionStatus.PENDING)
    rows = []
    if transaction.source_account_id is not None:
        now = transaction.created_at
        debit = Side(transaction.source_account_id, get_vietnam_date(now))
        credit = Side(SystemAccount.HOLDS)
        rows = write_posting(context, transaction, Posting.HOLD, (debit, credit), now)
    _publish_transaction(context, transaction, rows)
    return transaction
