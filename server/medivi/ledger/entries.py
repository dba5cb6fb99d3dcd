"""Writes everything that a posting changes. The caller holds the account locks."""

from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import text

from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.enums import Posting, SystemAccount
from medivi.ledger.models import StatementRow, Transaction

# The ID of a ledger account, or a system account.
AccountRef = int | SystemAccount


class Side(NamedTuple):
    """An account of a posting, and the day whose totals the posting changes.

    A side that `is_undo` takes the amount out of that day's totals again, as a refund does.
    """

    account: AccountRef
    day: date | None = None
    is_undo: bool = False


_rows = get_table(StatementRow).c

# One statement, so that entries, totals, balances and statement rows cannot change apart.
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
        SELECT :transaction_id, :posting, account_id, system_account, amount, :posted_at FROM sides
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
    ), new_balances AS (
        UPDATE ledger_accounts SET balance = balance + sides.amount
        FROM sides WHERE ledger_accounts.id = sides.account_id
        RETURNING sides.*, balance
    )
    INSERT INTO statement_rows
        (account_id, transaction_id, direction, type, source, day, balance_after, created_at)
    SELECT account_id, :transaction_id, CASE WHEN is_money_in THEN 'in' ELSE 'out' END,
           :type, :source, day, balance, :posted_at
    FROM new_balances WHERE :posting IN ('hold', 'settlement')
    ON CONFLICT (transaction_id, account_id) DO UPDATE SET balance_after = excluded.balance_after
    RETURNING account_id, direction, balance_after, created_at
""").columns(_rows.account_id, _rows.direction, _rows.balance_after, _rows.created_at)


def write_posting(
    context: Context,
    transaction: Transaction,
    posting: Posting,
    sides: tuple[Side, Side],
    posted_at: datetime,
) -> list[StatementRow]:
    """Move the transaction's amount from the first of `sides` to the second.

    A hold or a settlement also lists the transaction, with the new balance, in the statement of
    each side, and returns those rows. A refund or a reversal changes no statement row.
    """
    debit, credit = sides
    parameters: dict[str, object] = {
        "transaction_id": transaction.id,
        "type": transaction.type.value,
        "source": transaction.source.value,
        "amount": transaction.amount,
        "posting": posting.value,
        "posted_at": posted_at,
        "debit_is_money_in": debit.is_undo,
        "credit_is_money_in": not credit.is_undo,
    }
    for name, (account, day, _is_undo) in (("debit", debit), ("credit", credit)):
        parameters[f"{name}_account_id"] = account if isinstance(account, int) else None
        parameters[f"{name}_system_account"] = None if isinstance(account, int) else account.value
        parameters[f"{name}_day"] = day
    rows = context.session.execute(_WRITE_POSTING, parameters)
    return [StatementRow(**row._asdict()) for row in rows]
