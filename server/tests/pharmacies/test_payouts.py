from functools import partial

import pytest

from medivi.ledger.accounts import Limits, set_account_limits
from medivi.ledger.reconciliation import find_discrepancies
from medivi.pharmacy_payouts.job import pay_out_pharmacies
from medivi_dev.fake_bank import Scenario
from tests.pharmacies.staff_client import (
    NEW_ACCOUNT,
    approve_latest_revision,
    reverse_payment,
    suspend_pharmacy,
)
from tests.support.concurrency import run_concurrently


@pytest.fixture
def first_day(customer, pharmacy, set_time):
    """The date of a payment of 100,000."""
    day = set_time(1, "10:00")
    customer.pay(pharmacy, 100_000)
    return day


@pytest.fixture
def close_day(server, set_time):
    def run_payout_job(day_number):
        set_time(day_number + 1, "00:15")
        server.run_job(pay_out_pharmacies)

    return run_payout_job


def list_bank_orders(fake_bank):
    payloads = [transfer.payload for transfer in fake_bank.transfers.values()]
    return [(payload["beneficiary"]["accountNo"], payload["amount"]) for payload in payloads]


def test_closed_day_is_paid_to_the_approved_account(
    owner, pharmacy, fake_bank, first_day, close_day
):
    close_day(1)

    assert list_bank_orders(fake_bank) == [(pharmacy.bank_account_no, 100_000)]
    assert owner.list_payouts() == [(first_day, 100_000, "success")]
    assert owner.get("summary").json["balance"] == 0


def test_error_in_one_payout_does_not_stop_the_others(
    server, customer, pharmacy, fake_bank, first_day, close_day
):
    other_pharmacy = server.create_pharmacy()
    customer.pay(other_pharmacy, 20_000)
    with server.open_context() as context:
        set_account_limits(context, pharmacy.account_id, Limits(per_tx_limit=1))

    close_day(1)

    assert list_bank_orders(fake_bank) == [(other_pharmacy.bank_account_no, 20_000)]


def test_day_is_not_paid_before_it_closes(server, owner, first_day, set_time):
    set_time(2, "00:14")

    server.run_job(pay_out_pharmacies)

    assert owner.list_payouts() == []


def test_payout_uses_the_old_account_until_the_edit_is_approved(
    server, owner, customer, pharmacy, fake_bank, first_day, close_day
):
    owner.change_account()
    close_day(1)
    customer.pay(pharmacy, 20_000)
    approve_latest_revision(server)
    close_day(2)

    assert list_bank_orders(fake_bank) == [
        (pharmacy.bank_account_no, 100_000),
        (NEW_ACCOUNT["accountNo"], 20_000),
    ]


def test_concurrent_workers_pay_once_while_customers_keep_paying(
    server, owner, pharmacy, fake_bank, first_day, set_time, close_day
):
    second_day = set_time(2, "00:15")
    payers = [server.create_customer(balance=5_000) for _ in range(6)]

    run_concurrently(
        [partial(server.run_job, pay_out_pharmacies)] * 4
        + [partial(payer.pay, pharmacy, 5_000) for payer in payers]
    )
    close_day(2)

    assert owner.list_payouts() == [
        (second_day, 30_000, "success"),
        (first_day, 100_000, "success"),
    ]
    assert len(fake_bank.received_references) == 2
    assert server.run_job(find_discrepancies) == []


def test_refused_payout_stays_owed_until_the_next_night(
    server, owner, fake_bank, first_day, set_time, close_day
):
    fake_bank.scenario = Scenario.REFUSAL
    close_day(1)
    fake_bank.scenario = None
    second_day = set_time(2, "23:00")
    server.run_job(pay_out_pharmacies)
    assert owner.get("summary").json["balance"] == 100_000

    close_day(2)

    assert owner.list_payouts() == [
        (second_day, 100_000, "success"),
        (first_day, 100_000, "failed"),
    ]


def test_payout_with_a_lost_response_is_settled_and_never_sent_again(
    server, owner, fake_bank, first_day, close_day
):
    fake_bank.scenario = Scenario.LOST_RESPONSE
    close_day(1)
    close_day(2)
    assert owner.list_payouts() == [(first_day, 100_000, "pending")]

    server.run_all_jobs()

    assert owner.list_payouts() == [(first_day, 100_000, "success")]
    assert len(fake_bank.received_references) == 1


def test_suspension_holds_the_payout_until_reinstatement(
    server, owner, pharmacy, first_day, close_day
):
    suspend_pharmacy(server, pharmacy)
    close_day(1)
    assert owner.list_payouts() == []

    server.run_operator_command(f"reinstate_pharmacy('{pharmacy.code}')")
    close_day(2)

    assert [amount for _, amount, _ in owner.list_payouts()] == [100_000]


def test_totals_export_and_payouts_agree_across_midnight_and_after_a_reversal(
    server, owner, customer, pharmacy, first_day, set_time, close_day
):
    mistaken_payment = customer.pay(pharmacy, 7_000)
    set_time(1, "23:59:59")
    customer.pay(pharmacy, 20_000)
    second_day = set_time(2, "00:00:00")
    customer.pay(pharmacy, 3_000)
    reverse_payment(server, mistaken_payment)
    close_day(1)
    close_day(2)

    for day, expected in ((first_day, 120_000), (second_day, 3_000)):
        period = {"startDate": day, "endDate": day}
        assert owner.get("payments/totals", **period).json["amount"] == expected
        assert sum(int(row["Received (VND)"]) for row in owner.export_rows(**period)) == expected
        assert (day, expected, "success") in owner.list_payouts()


def test_reversal_after_the_payout_reduces_the_next_one(
    server, owner, customer, pharmacy, first_day, close_day
):
    mistaken_payment = customer.pay(pharmacy, 7_000)
    close_day(1)
    reverse_payment(server, mistaken_payment)
    assert owner.get("summary").json["balance"] == -7_000

    customer.pay(pharmacy, 10_000)
    close_day(2)

    assert [amount for _, amount, _ in owner.list_payouts()] == [3_000, 107_000]
    assert owner.get("payments/totals").json["amount"] == 110_000
