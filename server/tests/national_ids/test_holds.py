from datetime import datetime, timedelta
from functools import partial

import pytest

from medivi.clock import get_now
from medivi.ledger.reconciliation import find_discrepancies
from medivi.national_ids.holds import refund_unclaimed_transfers, release_held_transfers
from tests.support.concurrency import run_concurrently
from tests.transfers.factories import (
    NATIONAL_ID,
    get_transaction,
    list_notification_titles,
    send_transfer,
    submit_national_id,
    verify_national_id,
)

HOLD_DURATION = timedelta(days=7)


@pytest.fixture
def recipient(server):
    return server.create_customer()


@pytest.fixture
def held_transfer(clock, customer):
    return send_transfer(customer, NATIONAL_ID, 100_000).json


def test_transfer_to_an_unverified_id_is_held_for_seven_days(customer, held_transfer):
    assert (held_transfer["status"], customer.get_balance()) == ("pending", 900_000)
    assert datetime.fromisoformat(held_transfer["expiresAt"]) == get_now() + HOLD_DURATION


def test_verified_id_is_credited_at_once_without_disclosing_the_name(customer, recipient):
    verify_national_id(recipient)

    transaction = send_transfer(customer, NATIONAL_ID, 100_000).json

    assert (transaction["status"], recipient.get_balance()) == ("success", 100_000)
    assert transaction["counterpartyName"] == "ID number •••• 2345"


def test_verification_releases_every_hold_for_the_number(
    server, customer, recipient, held_transfer
):
    send_transfer(server.create_customer(balance=50_000), NATIONAL_ID, 50_000)
    send_transfer(customer, NATIONAL_ID | {"nationalId": "079200054321"}, 70_000)
    verify_national_id(recipient)

    server.run_all_jobs()

    assert recipient.get_balance() == 150_000


def test_each_side_of_a_released_hold_shows_its_own_balance(
    server, customer, recipient, held_transfer
):
    verify_national_id(recipient)

    server.run_all_jobs()

    rows = [client.list_transactions()[0] for client in (customer, recipient)]
    assert [(row["direction"], row["balanceAfter"]) for row in rows] == [
        ("out", 900_000),
        ("in", 100_000),
    ]


def test_refund_keeps_the_statement_rows_time_and_balance(server, clock, customer, held_transfer):
    clock.shift(HOLD_DURATION + timedelta(seconds=1))

    server.run_job(refund_unclaimed_transfers)

    row = customer.list_transactions()[0]
    assert (row["status"], row["direction"]) == ("failed", "out")
    assert (row["createdAt"], row["balanceAfter"]) == (held_transfer["createdAt"], 900_000)


def test_release_reaches_both_statements_and_inboxes(server, customer, recipient, held_transfer):
    verify_national_id(recipient)

    server.run_job(release_held_transfers)

    rows = [party.list_transactions()[0] for party in (customer, recipient)]
    assert [(row["direction"], row["status"]) for row in rows] == [
        ("out", "success"),
        ("in", "success"),
    ]
    assert list_notification_titles(customer, held_transfer) == [
        "Transfer pending",
        "Transfer successful",
    ]
    assert list_notification_titles(recipient, held_transfer) == ["Money received"]


def test_someone_who_only_types_the_number_receives_nothing(
    server, customer, recipient, held_transfer
):
    submit_national_id(recipient)
    recipient.patch("/me", {"nationalId": NATIONAL_ID["nationalId"]})
    send_transfer(customer, NATIONAL_ID)

    server.run_all_jobs()

    assert (recipient.get_balance(), recipient.list_transactions()) == (0, [])


def test_hold_is_not_refunded_early(server, clock, customer, held_transfer):
    clock.shift(HOLD_DURATION - timedelta(seconds=1))

    server.run_job(refund_unclaimed_transfers)

    assert customer.get_balance() == 900_000


def test_unclaimed_hold_is_refunded_after_seven_days(server, clock, customer, held_transfer):
    clock.shift(HOLD_DURATION)

    server.run_job(refund_unclaimed_transfers)

    assert get_transaction(customer, held_transfer)["failureReason"] == "unclaimed"
    assert customer.get_balance() == 1_000_000


def test_verification_after_the_refund_releases_nothing(server, clock, recipient, held_transfer):
    clock.shift(HOLD_DURATION)
    server.run_job(refund_unclaimed_transfers)
    verify_national_id(recipient)

    server.run_job(release_held_transfers)

    assert recipient.get_balance() == 0


def test_hold_for_the_senders_own_id_is_refunded_on_verification(server, customer, held_transfer):
    verify_national_id(customer)

    server.run_job(release_held_transfers)

    assert get_transaction(customer, held_transfer)["failureReason"] == "cancelled"
    assert customer.get_balance() == 1_000_000


def test_release_racing_the_refund_resolves_each_hold_once(server, clock, customer, recipient):
    for _ in range(25):
        send_transfer(customer, NATIONAL_ID, 10_000)
    verify_national_id(recipient)
    clock.shift(HOLD_DURATION)

    jobs = [release_held_transfers, refund_unclaimed_transfers] * 2
    run_concurrently([partial(server.run_job, job) for job in jobs])

    statuses = [row["status"] for row in customer.list_transactions(type="transfer")]
    released_amount = statuses.count("success") * 10_000
    assert statuses.count("success") + statuses.count("failed") == 25
    assert (customer.get_balance(), recipient.get_balance()) == (
        1_000_000 - released_amount,
        released_amount,
    )
    assert server.run_job(find_discrepancies) == []
