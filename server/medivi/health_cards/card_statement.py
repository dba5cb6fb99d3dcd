"""Builds the card's copy of its balance and newest records from the ledger."""

from sqlalchemy import select

from medivi.context import Context
from medivi.health_cards.models import HealthCard
from medivi.health_cards.pages import RECORD_COUNT, CardRecord, CardStatement, RecordCode
from medivi.ledger.enums import Posting, TransactionType
from medivi.ledger.models import Account, Entry, Transaction

_RECORD_CODES = {
    TransactionType.CARD_LOAD: RecordCode.LOAD,
    TransactionType.CARD_WITHDRAW: RecordCode.WITHDRAW,
    TransactionType.CARD_TO_WALLET: RecordCode.TO_WALLET,
    TransactionType.PAY: RecordCode.PAY,
    TransactionType.TRANSFER: RecordCode.TRANSFER_IN,
}


def _get_record_code(posting: Posting, transaction_type: TransactionType) -> RecordCode:
    if posting in (Posting.REFUND, Posting.REVERSAL):
        return RecordCode.REVERSAL
    return _RECORD_CODES[transaction_type]


def build_card_statement(context: Context, card: HealthCard) -> CardStatement:
    """The version is the ID of the account's newest entry, so every posting makes a copy stale."""
    # One query, so that the balance and the entries come from the same snapshot.
    rows = context.session.execute(
        select(
            Entry.id,
            Entry.posting,
            Entry.amount,
            Entry.created_at,
            Transaction.type,
            Account.balance,
        )
        .join(Transaction, Transaction.id == Entry.transaction_id)
        .join(Account, Account.id == Entry.account_id)
        .where(Entry.account_id == card.account_id)
        .order_by(Entry.id.desc())
        .limit(RECORD_COUNT)
    ).all()
    if not rows:
        return CardStatement(version=0, balance=0, records=[])
    records = [
        CardRecord(_get_record_code(row.posting, row.type), row.created_at, row.amount)
        for row in rows
    ]
    return CardStatement(version=rows[0].id, balance=rows[0].balance, records=records)
