"""Writes entries, balances and daily totals together. The caller holds the account locks."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import text

from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.enums import Posting, SystemAccount
from medivi.ledger.models import Transaction

# The ID of a ledger account, or a system account.
AccountRef = int | SystemAccount


class Side(NamedTuple):
    """An account of a posting, and the day whose totals the posting changes.

    A side that `is_undo` takes the amount out of that day's totals again, as a refund does.
    """

    account: AccountRef
    day: date | None = None
    is_undo: bool = False


# One statement, so that entries, balances and totals cannot change apart.
_WRITE_POSTING = text("""
    WITH sides (account_id, system_account, amount, day, is_money_in) AS (
        VALUES
            (CAST(:debit_account_id AS bigint), :debit_system_account, -CAST(:amount AS bigint),
             CAST(:debit_day AS date), CAST(:debit_is_money_in AS boolean)),
            (:credit_account_id, :credit_system_account, :amount,
             :credit_day, :credit_is_money_in)
    ), new_entries AS (
        INSERT INTO ledger_entries
            (transaction_id, posting, account_id, system_account, amount, created_at)
        SELECT :transaction_id, :posting, account_id, system_account, amount, :now FROM sides
    ), new_totals AS (
        INSERT INTO daily_totals AS total
            (account_id, day, type, source, money_in, money_out, credit_count)
        SELECT account_id, day, :type, :source,
               CASE WHEN is_money_in THEN amount ELSE 0 END,
               CASE WHEN is_money_in THEN 0 ELSE -amount END,
               CASE WHEN is_money_in THEN sign(amount) ELSE 0 END
        FROM sides WHERE account_id IS NOT NULL
        ON CONFLICT (account_id, day, type, source) DO UPDATE SET
            money_in = total.money_in + excluded.money_in,
            money_out = total.money_out + excluded.money_out,
            credit_count = total.credit_count + excluded.credit_count
    )
    UPDATE ledger_accounts SET balance = balance + sides.amount
    FROM sides WHERE ledger_accounts.id = sides.account_id
    RETURNING id, balance
""")


def write_posting(
    context: Context, transaction: Transaction, posting: Posting, debit: Side, credit: Side
) -> dict[int, int]:
    """Move the transaction's amount, and return the new balances by account ID."""
    parameters: dict[str, object] = {
        "transaction_id": transaction.id,
        "type": transaction.type.value,
        "source": transaction.source.value,
        "amount": transaction.amount,
        "posting": posting.value,
        "now": get_now(),
        "debit_is_money_in": debit.is_undo,
        "credit_is_money_in": not credit.is_undo,
    }
    for name, (account, day, _is_undo) in (("debit", debit), ("credit", credit)):
        parameters[f"{name}_account_id"] = account if isinstance(account, int) else None
        parameters[f"{name}_system_account"] = None if isinstance(account, int) else account.value
        parameters[f"{name}_day"] = day
    return {row.id: row.balance for row in context.session.execute(_WRITE_POSTING, parameters)}
