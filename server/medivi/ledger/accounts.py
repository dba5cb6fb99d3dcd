"""Creating, reading and locking accounts."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import bindparam, select, update

from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.enums import AccountKind
from medivi.ledger.models import Account


class Limits(NamedTuple):
    per_tx_limit: int | None = None
    daily_limit: int | None = None
    monthly_limit: int | None = None


class AccountState(NamedTuple):
    """A snapshot rather than an ORM object, whose cached balance could outlive its lock."""

    id: int
    kind: AccountKind
    balance: int
    per_tx_limit: int | None
    daily_limit: int | None
    monthly_limit: int | None
    is_locked: bool


_accounts = get_table(Account)
_SELECT_ACCOUNTS = (
    select(*(_accounts.c[name] for name in AccountState._fields))
    .where(_accounts.c.id.in_(bindparam("account_ids", expanding=True)))
    .order_by(_accounts.c.id)
)
_LOCK_ACCOUNTS = _SELECT_ACCOUNTS.with_for_update(key_share=True)


def create_account(context: Context, kind: AccountKind, limits: Limits) -> int:
    account = Account(kind=kind, **limits._asdict())
    context.session.add(account)
    context.session.flush()
    return account.id


def get_account(context: Context, account_id: int) -> AccountState:
    row = context.session.execute(_SELECT_ACCOUNTS, {"account_ids": [account_id]}).one()
    return AccountState(*row)


def lock_accounts(context: Context, account_ids: Iterable[int | None]) -> dict[int, AccountState]:
    """Lock the rows `FOR NO KEY UPDATE` in ID order, so that opposite transfers cannot deadlock."""
    parameters = {"account_ids": [account_id for account_id in account_ids if account_id]}
    return {
        row.id: AccountState(*row) for row in context.session.execute(_LOCK_ACCOUNTS, parameters)
    }


def set_account_limits(context: Context, account_id: int, limits: Limits) -> None:
    context.session.execute(
        update(Account).where(Account.id == account_id).values(limits._asdict())
    )


def set_account_locked(context: Context, account_id: int, is_locked: bool) -> None:
    context.session.execute(
        update(Account).where(Account.id == account_id).values(is_locked=is_locked)
    )
