"""PostgreSQL refuses a corrupt ledger even if the services were bypassed."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

INSERT_ENTRIES = """
    INSERT INTO ledger_entries (transaction_id, posting, system_account, amount, created_at)
    SELECT id, '{posting}', 'holds', entry_amount, now()
    FROM transactions, unnest(ARRAY[{amounts}]) AS entry_amount
"""


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("UPDATE ledger_accounts SET balance = -1", "balance_is_not_negative"),
        ("UPDATE ledger_entries SET amount = amount * 2", "UPDATE on ledger_entries"),
        ("DELETE FROM ledger_entries", "DELETE on ledger_entries"),
        ("TRUNCATE ledger_entries", "TRUNCATE on ledger_entries"),
        ("UPDATE transactions SET amount = 1", "UPDATE on transactions"),
        ("UPDATE transactions SET status = 'pending'", "from success to pending"),
        ("UPDATE transactions SET status = 'failed'", "from success to failed"),
        (INSERT_ENTRIES.format(posting="refund", amounts="5, -4"), "must sum to zero"),
        (INSERT_ENTRIES.format(posting="settlement", amounts="5, -5"), "posting_occurs_once"),
    ],
)
def test_database_refuses_the_statement(server, customer, statement, expected_message):
    with pytest.raises(IntegrityError, match=expected_message), server.open_context() as context:
        context.session.execute(text(statement))
