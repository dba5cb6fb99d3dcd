"""The checks that a movement must pass while its accounts are locked."""

from typing import NamedTuple

from sqlalchemy import BigInteger, bindparam, func, select

from medivi.clock import get_today
from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.accounts import AccountState
from medivi.ledger.enums import SourceType, TransactionType
from medivi.ledger.errors import (
    AmountBelowMinimumError,
    DailyLimitError,
    InsufficientBalanceError,
    MonthlyLimitError,
    PerTransactionLimitError,
    WalletLockedError,
)
from medivi.ledger.models import DailyTotal
from medivi.ledger.movements import Movement


class Usage(NamedTuple):
    """Pending and successful debits."""

    today: int
    this_month: int


_totals = get_table(DailyTotal).c
_money_out = func.sum(_totals.money_out)
_SELECT_USAGE = select(
    func.coalesce(_money_out.filter(_totals.day == bindparam("today")), 0).cast(BigInteger),
    func.coalesce(_money_out, 0).cast(BigInteger),
).where(_totals.account_id == bindparam("account_id"), _totals.day >= bindparam("month_start"))


def get_usage(context: Context, account_id: int) -> Usage:
    today = get_today()
    parameters = {"account_id": account_id, "today": today, "month_start": today.replace(day=1)}
    return Usage(*context.session.execute(_SELECT_USAGE, parameters).one())


def check_minimum_amount(context: Context, amount: int) -> None:
    if amount < context.settings.minimum_amount:
        raise AmountBelowMinimumError(limit=context.settings.minimum_amount, field="amount")


def _check_per_transaction_limit(account: AccountState, amount: int) -> None:
    if account.per_tx_limit is not None and amount > account.per_tx_limit:
        raise PerTransactionLimitError(limit=account.per_tx_limit, field="amount")


def _check_debit(context: Context, account: AccountState, amount: int) -> None:
    _check_per_transaction_limit(account, amount)
    usage = get_usage(context, account.id)
    for limit, used_amount, error_class in (
        (account.daily_limit, usage.today, DailyLimitError),
        (account.monthly_limit, usage.this_month, MonthlyLimitError),
    ):
        if limit is not None and used_amount + amount > limit:
            raise error_class(limit=limit, remaining=max(limit - used_amount, 0), field="amount")
    if amount > account.balance:
        raise InsufficientBalanceError(remaining=account.balance, field="amount")


def check_movement(context: Context, movement: Movement, accounts: dict[int, AccountState]) -> None:
    if movement.type is not TransactionType.PAYOUT:
        check_minimum_amount(context, movement.amount)
    if movement.initiator_account_id is not None:
        wallet = accounts[movement.initiator_account_id]
        if wallet.is_locked and movement.destination.account_id != wallet.id:
            raise WalletLockedError
        if movement.source.type is SourceType.BANK_CARD:
            _check_per_transaction_limit(wallet, movement.amount)
    if movement.source.account_id is not None:
        _check_debit(context, accounts[movement.source.account_id], movement.amount)
