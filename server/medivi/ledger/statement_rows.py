"""Writes the statement rows of a transaction."""

from datetime import date, datetime

from sqlalchemy import insert, select, update

from medivi.clock import get_vietnam_date
from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.enums import Direction
from medivi.ledger.models import StatementRow, Transaction

_INSERT_ROW = insert(get_table(StatementRow))


def get_direction(transaction: Transaction, account_id: int) -> Direction:
    return Direction.IN if account_id == transaction.dest_account_id else Direction.OUT


def add_statement_rows(
    context: Context,
    transaction: Transaction,
    balances: dict[int, int | None],
    created_at: datetime,
) -> None:
    """List the transaction in the statement of each account in `balances`."""
    context.session.execute(
        _INSERT_ROW,
        [
            {
                "account_id": account_id,
                "transaction_id": transaction.id,
                "direction": get_direction(transaction, account_id),
                "type": transaction.type,
                "source": transaction.source,
                "day": get_vietnam_date(created_at),
                "balance_after": balance,
                "created_at": created_at,
            }
            for account_id, balance in balances.items()
        ],
    )


def set_balance_after(
    context: Context, transaction: Transaction, account_id: int, balance: int
) -> None:
    context.session.execute(
        update(StatementRow)
        .where(StatementRow.transaction_id == transaction.id, StatementRow.account_id == account_id)
        .values(balance_after=balance)
    )


def get_statement_days(context: Context, transaction: Transaction) -> dict[int, date]:
    """Return, by account ID, the day under which each statement lists the transaction."""
    rows = context.session.execute(
        select(StatementRow.account_id, StatementRow.day).where(
            StatementRow.transaction_id == transaction.id
        )
    )
    return {row.account_id: row.day for row in rows}
