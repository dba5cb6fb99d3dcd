import pytest
from sqlalchemy import update

from medivi.ledger.models import Account
from medivi.ledger.reconciliation import reconcile_ledger
from medivi.mail.outbox import send_queued_mail


@pytest.fixture
def corrupt_balance(server, customer):
    with server.open_context() as context:
        context.session.execute(update(Account).values(balance=1_000_001))


def test_consistent_ledger_passes_the_command(server, customer, pharmacy):
    customer.pay(pharmacy, 5_000)

    assert server.app.test_cli_runner().invoke(args="reconcile").exit_code == 0


@pytest.mark.usefixtures("corrupt_balance")
def test_discrepancy_fails_the_command(server):
    assert server.app.test_cli_runner().invoke(args="reconcile").exit_code == 1


@pytest.mark.usefixtures("corrupt_balance")
def test_discrepancy_is_mailed_to_the_operator(server):
    server.run_job(reconcile_ledger)
    server.run_job(send_queued_mail)

    (mail,) = server.fakes.mail.messages
    assert "balance=1000001, entries=1000000" in mail.body
