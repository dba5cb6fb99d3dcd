"""The statement rows of a transaction. `write_posting` adds those that carry a balance."""

from datetime import date

from sqlalchemy import insert, select

from medivi.clock import get_vietnam_date
from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.enums import Direction
from medivi.ledger.models import StatementRow, Transaction

_INSERT_ROW = insert(get_table(StatementRow))


def get_direction(transaction: Transaction, account_id: int) -> Direction:
    return Direction.IN if account_id == transaction.dest_account_id else Direction.OUT


def add_statement_row(context: Context, transaction: Transaction, account_id: int) -> StatementRow:
    """List the transaction for an account whose balance it has not moved."""
    values = {
        "account_id": account_id,
        "transaction_id": transaction.id,
        "direction": get_direction(transaction, account_id),
        "type": transaction.type,
        "source": transaction.source,
        "day": get_vietnam_date(transaction.created_at),
        "created_at": transaction.created_at,
    }
    context.session.execute(_INSERT_ROW, values)
    return StatementRow(**values)


def get_statement_days(context: Context, transaction: Transaction) -> dict[int, date]:
    """Return, by account ID, the day under which each statement lists the transaction."""
    rows = context.session.execute(
        select(StatementRow.account_id, StatementRow.day).where(
            StatementRow.transaction_id == transaction.id
        )
    )
    return {row.account_id: row.day for row in rows}
