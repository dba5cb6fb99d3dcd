from datetime import timedelta

import pytest

from medivi_dev.fake_bank import Scenario
from tests.transfers.factories import BANK_ACCOUNT, NATIONAL_ID, get_transaction, send_transfer


@pytest.fixture
def send_unknown_payout(clock, customer, fake_bank):
    def send_payout(age):
        """Moves the clock back, because the view reads the database's own clock."""
        fake_bank.scenario = Scenario.LOST_REQUEST
        clock.shift(-age)
        transaction = send_transfer(customer, BANK_ACCOUNT).json
        clock.shift(age)
        return transaction

    return send_payout


@pytest.fixture
def customer(server, clock):
    clock.shift(timedelta(days=-2))
    customer = server.create_customer(balance=1_000_000)
    clock.shift(timedelta(days=2))
    return customer


def settle_payout(server, transaction, outcome):
    return server.run_operator_command(
        f"settle_bank_payout('{transaction['reference']}', '{outcome}', 'FT123')"
    )


def list_overdue_references(server):
    rows = server.query_as_operator("SELECT reference FROM operator.overdue_bank_payouts")
    return [row["reference"] for row in rows]


def test_view_lists_only_payouts_unknown_for_a_day(server, send_unknown_payout):
    overdue = send_unknown_payout(timedelta(hours=25))
    send_unknown_payout(timedelta(hours=23))

    assert list_overdue_references(server) == [overdue["reference"]]


@pytest.mark.parametrize(
    ("outcome", "expected_status", "expected_balance"),
    [("succeeded", "success", 900_000), ("failed", "failed", 1_000_000)],
)
def test_operator_settles_an_overdue_payout(
    server, customer, send_unknown_payout, outcome, expected_status, expected_balance
):
    transaction = send_unknown_payout(timedelta(hours=25))

    settle_payout(server, transaction, outcome)

    assert get_transaction(customer, transaction)["status"] == expected_status
    assert (customer.get_balance(), list_overdue_references(server)) == (expected_balance, [])


def test_settled_payout_cannot_be_settled_again(server, customer, send_unknown_payout):
    transaction = send_unknown_payout(timedelta(hours=25))
    settle_payout(server, transaction, "succeeded")

    command = settle_payout(server, transaction, "failed")

    assert "already has status=success" in command.outcome
    assert customer.get_balance() == 900_000


def test_payout_that_the_bank_can_still_accept_is_refused(server, send_unknown_payout):
    transaction = send_unknown_payout(timedelta(minutes=1))

    assert "can still accept" in settle_payout(server, transaction, "failed").outcome


def test_held_national_id_transfer_is_not_a_payout(server, customer):
    transaction = send_transfer(customer, NATIONAL_ID).json

    assert "is not a bank payout" in settle_payout(server, transaction, "succeeded").outcome
