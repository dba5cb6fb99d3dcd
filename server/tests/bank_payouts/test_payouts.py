from datetime import timedelta
from functools import partial
from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy import text

from medivi.adapters.bank import BankAccount, BankClient, PayoutOutcome, PayoutResult
from medivi.bank_payouts.jobs import settle_unknown_payouts
from medivi.bank_payouts.service import record_payout_result, send_payout
from medivi.ledger.enums import Posting
from medivi.ledger.models import Entry, Transaction
from medivi.mail.models import OutboxMessage
from medivi.qr.vietqr import VietQrService, build_vietqr_payload
from medivi_dev.fake_bank import Scenario
from tests.support.concurrency import run_concurrently
from tests.transfers.factories import (
    BANK_ACCOUNT,
    BANK_CARD,
    CARD_NO,
    get_transaction,
    list_notification_titles,
    look_up_recipient,
    send_transfer,
)

FIRST_QUERY_DELAY = timedelta(seconds=5)
DEADLINE_DELAY = timedelta(minutes=7)


@pytest.fixture
def run_job_after(server, clock):
    def run_job(delay):
        clock.shift(delay)
        server.run_job(settle_unknown_payouts)

    return run_job


@pytest.fixture
def unsent_transfer(clock, customer):
    """A transfer whose process stopped between the commit and the bank call."""
    key = uuid4()
    with patch.object(BankClient, "send_payout", side_effect=SystemExit), pytest.raises(SystemExit):
        send_transfer(customer, BANK_ACCOUNT, key=key)
    return send_transfer(customer, BANK_ACCOUNT, key=key).json


def count_refunds(server):
    return server.count_rows(Entry, Entry.posting == Posting.REFUND, Entry.amount > 0)


def test_accepted_payout_succeeds_within_the_request(customer, fake_bank):
    transaction = send_transfer(customer, BANK_ACCOUNT, 250_000, note="Tiền thuốc").json

    order = fake_bank.transfers[transaction["reference"]].payload
    assert (order["amount"], order["note"]) == (250_000, "Tien thuoc")
    assert (transaction["status"], customer.get_balance()) == ("success", 750_000)


def test_timeout_after_paying_gives_one_payout_and_no_refund(
    server, customer, fake_bank, run_job_after
):
    fake_bank.scenario, key = Scenario.LOST_RESPONSE, uuid4()
    transaction = send_transfer(customer, BANK_ACCOUNT, key=key).json
    send_transfer(customer, BANK_ACCOUNT, key=key)

    run_job_after(timedelta(hours=1))

    assert (transaction["status"], get_transaction(customer, transaction)["status"]) == (
        "pending",
        "success",
    )
    assert fake_bank.received_references == [transaction["reference"]]
    assert (count_refunds(server), customer.get_balance()) == (0, 900_000)


def test_refusal_refunds_once_and_restores_the_limit(server, customer, fake_bank, run_job_after):
    fake_bank.scenario = Scenario.REFUSAL

    transaction = send_transfer(customer, BANK_ACCOUNT).json
    run_job_after(timedelta(hours=1))

    wallet = customer.get("/wallet").json
    assert (transaction["status"], transaction["failureReason"]) == ("failed", "declined")
    assert (count_refunds(server), wallet["balance"], wallet["usedThisMonth"]) == (1, 1_000_000, 0)


def test_each_status_change_notifies_the_sender(customer, fake_bank):
    fake_bank.scenario = Scenario.REFUSAL

    transaction = send_transfer(customer, BANK_ACCOUNT).json

    assert list_notification_titles(customer, transaction) == [
        "Transfer failed",
        "Transfer pending",
    ]


def test_accepted_payout_stays_pending_until_the_bank_completes_it(
    customer, fake_bank, run_job_after
):
    fake_bank.scenario = Scenario.DELAY
    transaction = send_transfer(customer, BANK_ACCOUNT).json
    statuses = []

    for _ in range(2):
        run_job_after(FIRST_QUERY_DELAY)
        statuses.append(get_transaction(customer, transaction)["status"])

    assert statuses == ["pending", "success"]


def test_unsent_payout_is_not_refunded_before_the_expiry(customer, unsent_transfer, run_job_after):
    run_job_after(DEADLINE_DELAY - timedelta(seconds=1))

    assert get_transaction(customer, unsent_transfer)["status"] == "pending"


def test_unsent_payout_is_refunded_after_the_expiry_and_never_resent(
    customer, fake_bank, unsent_transfer, run_job_after
):
    run_job_after(DEADLINE_DELAY)

    assert get_transaction(customer, unsent_transfer)["failureReason"] == "unavailable"
    assert (customer.get_balance(), fake_bank.received_references) == (1_000_000, [])


def test_process_that_resumes_after_the_refund_cannot_pay(
    server, fake_bank, unsent_transfer, run_job_after
):
    run_job_after(DEADLINE_DELAY)
    [transaction] = server.list_rows(Transaction, Transaction.id == unsent_transfer["id"])

    server.run_job(
        lambda context: send_payout(context, transaction, BankAccount("970436", "045100034821"))
    )

    assert fake_bank.transfers[transaction.reference].get_status() == "failed"
    assert count_refunds(server) == 1


def test_absence_observed_before_the_deadline_does_not_refund_after_it(
    clock, customer, unsent_transfer, run_job_after
):
    def answer_slowly(_reference):
        clock.shift(DEADLINE_DELAY)
        return PayoutResult(PayoutOutcome.NOT_FOUND)

    with patch.object(BankClient, "query_payout", side_effect=answer_slowly):
        run_job_after(FIRST_QUERY_DELAY)

    assert get_transaction(customer, unsent_transfer)["status"] == "pending"


def test_payout_stays_pending_while_the_bank_is_down(
    customer, fake_bank, unsent_transfer, run_job_after
):
    fake_bank.scenario = Scenario.UNAVAILABLE

    run_job_after(timedelta(days=3))

    assert get_transaction(customer, unsent_transfer)["status"] == "pending"


def test_concurrent_workers_refund_once(server, clock, customer, unsent_transfer):
    clock.shift(DEADLINE_DELAY)

    run_concurrently([partial(server.run_job, settle_unknown_payouts)] * 4)

    assert (count_refunds(server), customer.get_balance()) == (1, 1_000_000)


def test_success_reported_after_a_refund_is_mailed_to_the_operator(
    server, unsent_transfer, run_job_after
):
    run_job_after(DEADLINE_DELAY)
    result = PayoutResult(PayoutOutcome.SUCCEEDED, "FT1")

    server.run_job(lambda context: record_payout_result(context, unsent_transfer["id"], result))

    [message] = server.list_rows(OutboxMessage)
    assert unsent_transfer["reference"] in message.subject


def dump_database(context):
    tables = context.session.scalars(
        text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    )
    query = " UNION ALL ".join(f"SELECT dumped::text FROM {name} AS dumped" for name in tables)
    return "\n".join(context.session.scalars(text(query)))


@pytest.mark.parametrize("scenario", Scenario)
def test_full_card_number_is_in_neither_the_database_nor_the_logs(
    capfd, server, customer, fake_bank, run_job_after, scenario
):
    fake_bank.scenario = scenario
    payload = build_vietqr_payload("970436", CARD_NO, service=VietQrService.CARD)

    look_up_recipient(customer, BANK_CARD)
    response = send_transfer(customer, BANK_CARD, qrPayload=payload)
    run_job_after(DEADLINE_DELAY)

    logs, dump = "".join(capfd.readouterr()), server.run_job(dump_database)
    assert "/transfers" in logs
    assert customer.user.phone in dump
    for secret in (CARD_NO[6:], CARD_NO.encode().hex()):
        assert secret not in logs + dump + response.text
