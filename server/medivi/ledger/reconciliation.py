"""Checks the ledger's invariants. Each query is one snapshot, so traffic causes no false alarm."""

import click
from flask.cli import with_appcontext
from sqlalchemy import text

from medivi.api.runtime import get_runtime
from medivi.context import Context
from medivi.mail.outbox import queue_operator_mail

# Each query returns one line of text per discrepancy.
_CHECKS = [
    """
    SELECT format('account %s: balance=%s, entries=%s', id, balance, coalesce(entry_sum, 0))
    FROM ledger_accounts LEFT JOIN (
        SELECT account_id AS id, sum(amount) AS entry_sum FROM ledger_entries GROUP BY account_id
    ) AS entries USING (id)
    WHERE balance <> coalesce(entry_sum, 0)
    """,
    """
    SELECT format('account %s: balance=%s, daily totals=%s', id, balance, coalesce(net_sum, 0))
    FROM ledger_accounts LEFT JOIN (
        SELECT account_id AS id, sum(money_in - money_out) AS net_sum
        FROM daily_totals GROUP BY account_id
    ) AS totals USING (id)
    WHERE balance <> coalesce(net_sum, 0)
    """,
    """
    SELECT format('all entries sum to %s, expected 0', sum(amount))
    FROM ledger_entries HAVING sum(amount) <> 0
    """,
    """
    SELECT format('holds=%s, pending debits=%s', held_sum, pending_sum)
    FROM (SELECT coalesce(sum(amount), 0) AS held_sum FROM ledger_entries
          WHERE system_account = 'holds') AS holds,
         (SELECT coalesce(sum(amount), 0) AS pending_sum FROM transactions
          WHERE status = 'pending' AND source_account_id IS NOT NULL) AS pending
    WHERE held_sum <> pending_sum
    """,
]


def find_discrepancies(context: Context) -> list[str]:
    return [line for check in _CHECKS for line in context.session.scalars(text(check))]


def reconcile_ledger(context: Context) -> list[str]:
    """Mail any discrepancy to the operator, and return the list."""
    discrepancies = find_discrepancies(context)
    if discrepancies:
        queue_operator_mail(context, "Ledger discrepancy", "\n".join(discrepancies))
    return discrepancies


@click.command("reconcile")
@with_appcontext
def reconcile_command() -> None:
    """Check that balances equal their entries and that all entries sum to zero."""
    with get_runtime().open_context() as context:
        discrepancies = reconcile_ledger(context)
    if discrepancies:
        raise click.ClickException("\n".join(discrepancies))
    click.echo("The ledger is consistent.")
