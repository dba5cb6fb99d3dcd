"""Writes entries, balances and daily totals. The caller holds the account locks."""

from datetime import date

from sqlalchemy import text

from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.enums import Posting, SystemAccount
from medivi.ledger.models import Transaction

# The ID of a ledger account, or a system account.
AccountRef = int | SystemAccount

# One statement, because a trigger checks that each INSERT into ledger_entries sums to zero.
_WRITE_POSTING = text("""
    WITH new_entries AS (
        INSERT INTO ledger_entries
            (transaction_id, posting, account_id, system_account, amount, created_at)
        VALUES
            (:transaction_id, :posting, :debit_account_id, :debit_system_account, :debit, :now),
            (:transaction_id, :posting, :credit_account_id, :credit_system_account, :credit, :now)
        RETURNING account_id, amount
    )
    UPDATE ledger_accounts SET balance = balance + new_entries.amount
    FROM new_entries WHERE ledger_accounts.id = new_entries.account_id
    RETURNING id, balance
""")

_ADD_TO_DAILY_TOTAL = text("""
    INSERT INTO daily_totals AS total
        (account_id, day, type, source, money_in, money_out, credit_count)
    VALUES (:account_id, :day, :type, :source, :money_in, :money_out, :credit_count)
    ON CONFLICT (account_id, day, type, source) DO UPDATE SET
        money_in = total.money_in + excluded.money_in,
        money_out = total.money_out + excluded.money_out,
        credit_count = total.credit_count + excluded.credit_count
""")


def write_posting(
    context: Context,
    transaction: Transaction,
    posting: Posting,
    debit_account: AccountRef,
    credit_account: AccountRef,
) -> dict[int, int]:
    """Move the transaction's amount, and return the new balances by account ID."""
    parameters: dict[str, object] = {
        "transaction_id": transaction.id,
        "posting": posting.value,
        "debit": -transaction.amount,
        "credit": transaction.amount,
        "now": get_now(),
    }
    for side, account in (("debit", debit_account), ("credit", credit_account)):
        parameters[f"{side}_account_id"] = account if isinstance(account, int) else None
        parameters[f"{side}_system_account"] = None if isinstance(account, int) else account.value
    return {row.id: row.balance for row in context.session.execute(_WRITE_POSTING, parameters)}


def add_to_daily_total(
    context: Context,
    transaction: Transaction,
    account_id: int,
    day: date,
    *,
    credit_count: int = 0,
    debit_count: int = 0,
) -> None:
    """Count the transaction as a credit or a debit of the account; a count of -1 removes it."""
    context.session.execute(
        _ADD_TO_DAILY_TOTAL,
        {
            "account_id": account_id,
            "day": day,
            "type": transaction.type.value,
            "source": transaction.source.value,
            "money_in": credit_count * transaction.amount,
            "money_out": debit_count * transaction.amount,
            "credit_count": credit_count,
        },
    )
