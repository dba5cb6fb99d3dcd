"""Reads statements, their totals and single transactions."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Table, bindparam, func, select, tuple_

from medivi.auth.current_user import CurrentUser
from medivi.clock import get_now
from medivi.context import Context
from medivi.database import get_table
from medivi.errors import NotFoundError
from medivi.ledger.enums import (
    DestinationType,
    Direction,
    SourceType,
    TransactionStatus,
    TransactionType,
)
from medivi.ledger.models import DailyTotal, StatementRow, Transaction, account_members
from medivi.ledger.schemas import StatementTotals, TransactionPage, TransactionResponse
from medivi.pagination import build_page
from medivi.text import mask_number


@dataclass(frozen=True)
class StatementFilter:
    account_id: int
    start_date: date | None = None
    end_date: date | None = None
    type: TransactionType | None = None
    sources: Sequence[SourceType] = ()


_rows = get_table(StatementRow)
_transactions = get_table(Transaction)
_totals = get_table(DailyTotal)

_SELECT_ROWS = select(
    _transactions,
    _rows.c.id.label("row_id"),
    _rows.c.day,
    _rows.c.direction,
    _rows.c.balance_after,
    _rows.c.created_at.label("listed_at"),
).join_from(_rows, _transactions, _rows.c.transaction_id == _transactions.c.id)

_NEWEST_FIRST = (_rows.c.day.desc(), _rows.c.id.desc())
_STREAM_BATCH_SIZE = 2000

_SELECT_ACCOUNT_ROW = _SELECT_ROWS.where(
    _rows.c.transaction_id == bindparam("transaction_id"),
    _rows.c.account_id == bindparam("account_id"),
)

_SELECT_RECENT_AMOUNTS = select(_transactions.c.amount).where(
    _transactions.c.initiator_account_id == bindparam("account_id"),
    _transactions.c.created_at >= bindparam("start_time"),
    _transactions.c.dest_type == bindparam("dest_type"),
    _transactions.c.dest_ref == bindparam("dest_ref"),
    _transactions.c.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESS]),
)


def _build_response(values: dict[str, Any]) -> TransactionResponse:
    """`values` has the columns of `_SELECT_ROWS`."""
    side = "dest" if values["direction"] is Direction.OUT else "source"
    response_values = values | {
        "created_at": values["listed_at"],
        "counterparty_name": values[f"{side}_name"],
        "counterparty_detail": values[f"{side}_detail"],
    }
    if side == "source" and values["type"] is TransactionType.PAY:
        response_values["source_ref"] = mask_number(values["source_ref"])
    return TransactionResponse.model_validate(response_values)


def describe_transaction(transaction: Transaction, account_id: int) -> TransactionResponse:
    """Return a loaded or just posted transaction as the account's statement shows it."""
    (row,) = (row for row in transaction.statement_rows if row.account_id == account_id)
    return _build_response(
        {column.name: getattr(transaction, column.name) for column in _transactions.c}
        | {
            "direction": row.direction,
            "balance_after": row.balance_after,
            "listed_at": row.created_at,
        }
    )


def _build_conditions(table: Table, filters: StatementFilter) -> list[ColumnElement[bool]]:
    conditions = [table.c.account_id == filters.account_id]
    if filters.start_date:
        conditions.append(table.c.day >= filters.start_date)
    if filters.end_date:
        conditions.append(table.c.day <= filters.end_date)
    if filters.type:
        conditions.append(table.c.type == filters.type)
    if filters.sources:
        conditions.append(table.c.source.in_(filters.sources))
    return conditions


def iterate_statement(
    context: Context, filters: StatementFilter, column_names: Sequence[str]
) -> Iterable[Sequence[Any]]:
    """Stream the named columns of `_SELECT_ROWS`, newest first, from one snapshot."""
    columns = [_SELECT_ROWS.selected_columns[name] for name in column_names]
    return context.session.execute(
        _SELECT_ROWS.with_only_columns(*columns)
        .where(*_build_conditions(_rows, filters))
        .order_by(*_NEWEST_FIRST)
        .execution_options(yield_per=_STREAM_BATCH_SIZE)
    )


def list_statement(
    context: Context, filters: StatementFilter, cursor: str | None, limit: int
) -> TransactionPage:
    conditions = _build_conditions(_rows, filters)
    if cursor is not None:
        day_ordinal, row_id = map(int, cursor.split("-"))
        conditions.append(tuple_(_rows.c.day, _rows.c.id) < (date.fromordinal(day_ordinal), row_id))
    rows = context.session.execute(
        _SELECT_ROWS.where(*conditions).order_by(*_NEWEST_FIRST).limit(limit + 1)
    ).all()
    page = build_page(rows, limit, lambda row: f"{row.day.toordinal()}-{row.row_id}")
    return TransactionPage(
        items=[_build_response(row._asdict()) for row in page.items], next_cursor=page.next_cursor
    )


def get_statement_totals(context: Context, filters: StatementFilter) -> StatementTotals:
    sums = [
        func.coalesce(func.sum(_totals.c[name]), 0).label(name)
        for name in StatementTotals.model_fields
    ]
    row = context.session.execute(select(*sums).where(*_build_conditions(_totals, filters))).one()
    return StatementTotals.model_validate(row._asdict())


def find_account_transaction(
    context: Context, account_id: int, transaction_id: UUID
) -> TransactionResponse | None:
    """Return the transaction as the account's statement shows it, or None if it is not listed."""
    parameters = {"account_id": account_id, "transaction_id": transaction_id}
    row = context.session.execute(_SELECT_ACCOUNT_ROW, parameters).one_or_none()
    return _build_response(row._asdict()) if row else None


def get_user_transaction(
    context: Context, user: CurrentUser, transaction_id: UUID
) -> TransactionResponse:
    """Return the transaction from the user's wallet, else from their card or pharmacy."""
    if transaction := find_account_transaction(context, user.wallet_account_id, transaction_id):
        return transaction
    member_account_ids = select(account_members.c.account_id).where(
        account_members.c.user_id == user.id
    )
    row = context.session.execute(
        _SELECT_ROWS.where(
            _rows.c.transaction_id == transaction_id, _rows.c.account_id.in_(member_account_ids)
        )
    ).first()
    if row is None:
        raise NotFoundError
    return _build_response(row._asdict())


def list_recent_amounts(
    context: Context, user: CurrentUser, dest_type: DestinationType, dest_ref: str
) -> list[int]:
    """Return what the user just sent to this payee, so that the app can warn of a duplicate."""
    parameters = {
        "account_id": user.wallet_account_id,
        "start_time": get_now() - context.settings.duplicate_warning_window,
        "dest_type": dest_type,
        "dest_ref": dest_ref,
    }
    return list(context.session.scalars(_SELECT_RECENT_AMOUNTS, parameters))
