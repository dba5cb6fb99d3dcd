from datetime import timedelta
from uuid import uuid4

import pytest

from medivi.health_cards.models import CardStatus
from medivi.ledger.models import Transaction
from medivi.notifications.models import Notification
from medivi_dev.fake_bank import Scenario
from tests.health_cards.factories import (
    BANK_ACCOUNT,
    build_tap_body,
    create_health_card,
    list_sync_commands,
    read_page_texts,
    send_frame,
    send_operation,
    tap_card,
)
from tests.support.concurrency import run_concurrently

COMMIT_FRAME_INDEX = 6


def list_financial_events(customer):
    return customer.get("/health-card/events?kind=financial").json["items"]


def test_acceptance_5_card_to_wallet_shows_in_both_statements(customer, card):
    transaction = tap_card(customer, card, "toWallet", amount=50_000).json["transaction"]

    wallet_row, card_row = customer.list_transactions()[0], list_financial_events(customer)[0]
    assert (card.get_balance(), card.get_chip_balance()) == (50_000, 50_000)
    assert customer.get_balance() == 1_050_000
    assert (wallet_row["id"], wallet_row["direction"]) == (transaction["id"], "in")
    assert (card_row["transactionId"], card_row["type"], card_row["amount"]) == (
        transaction["id"],
        "toWallet",
        -50_000,
    )


def test_load_credits_a_card_that_is_not_linked(customer, unlinked_card):
    tap_card(customer, unlinked_card, "load", amount=300_000)

    assert (customer.get_balance(), unlinked_card.get_chip_balance()) == (700_000, 400_000)
    assert unlinked_card.list_event_types() == ["load"]


def test_load_notifies_the_user_to_whom_the_card_is_linked(server, customer, card):
    notification_count = server.count_rows(Notification, Notification.user_id == customer.user.id)

    tap_card(server.create_customer(balance=50_000), card, "load", amount=50_000)

    assert server.count_rows(Notification, Notification.user_id == customer.user.id) == (
        notification_count + 1
    )


def test_load_refuses_a_card_other_than_the_one_reviewed(customer, card, unlinked_card):
    response = tap_card(customer, unlinked_card, "load", amount=1_000, cardNo=card.record.card_no)

    assert response.json["code"] == "health_card_mismatch"
    assert customer.get_balance() == 1_000_000


def test_payment_debits_the_card_and_credits_the_pharmacy(server, customer, card, pharmacy):
    tap_card(customer, card, "pay", amount=86_000, pharmacyCode=pharmacy.code)

    event = list_financial_events(customer)[0]
    assert (card.get_chip_balance(), customer.get_balance()) == (14_000, 1_000_000)
    assert server.get_balance(pharmacy.account_id) == 86_000
    assert (event["type"], event["counterpartyName"]) == ("pay", pharmacy.name)


def test_withdrawal_pays_the_bank_once_when_its_key_is_replayed(customer, card, fake_bank):
    key = uuid4()

    first, replay = [
        tap_card(customer, card, "withdraw", key=key, amount=60_000, **BANK_ACCOUNT).json
        for _ in range(2)
    ]

    assert first["transaction"]["status"] == "success"
    assert replay == {"transaction": first["transaction"], "sync": None}
    assert (card.get_chip_balance(), len(fake_bank.received_references)) == (40_000, 1)
    assert card.list_event_types() == ["withdraw"]


def test_refused_withdrawal_is_refunded_on_the_card(customer, card, fake_bank):
    fake_bank.scenario = Scenario.REFUSAL

    tap_card(customer, card, "withdraw", amount=60_000, **BANK_ACCOUNT)

    record_codes = [text[:2] for text in read_page_texts(customer, card)[5:8]]
    assert (card.get_chip_balance(), record_codes) == (100_000, ["RV", "WD", "TI"])
    assert list_financial_events(customer)[0]["status"] == "failed"


@pytest.mark.parametrize("operation", ["pay", "toWallet", "withdraw"])
def test_debit_needs_the_card_to_be_linked_to_the_user(server, card, pharmacy, operation):
    fields = {"amount": 1_000, "pharmacyCode": pharmacy.code, **BANK_ACCOUNT}

    response = tap_card(server.create_customer(), card, operation, **fields)

    assert (response.json["code"], card.get_balance()) == ("health_card_mismatch", 100_000)


@pytest.mark.parametrize("operation", ["load", "pay", "toWallet", "withdraw"])
def test_movement_needs_the_token_pin(customer, card, pharmacy, operation):
    fields = {"amount": 1_000, "pharmacyCode": pharmacy.code, **BANK_ACCOUNT}
    confirmation = customer.build_confirmation(pin="902817")

    response = tap_card(customer, card, operation, confirmation=confirmation, **fields)

    assert (response.json["code"], card.get_balance()) == ("invalid_pin", 100_000)


@pytest.mark.parametrize("operation", ["load", "pay", "toWallet", "withdraw"])
def test_locked_card_moves_no_money(server, customer, pharmacy, operation):
    card = create_health_card(server, linked_to=customer, balance=9_000, status=CardStatus.LOCKED)
    fields = {"amount": 1_000, "pharmacyCode": pharmacy.code, **BANK_ACCOUNT}

    response = tap_card(customer, card, operation, **fields)

    assert (response.json["code"], card.get_balance()) == ("health_card_locked", 9_000)


def test_daily_limit_counts_every_kind_of_debit_and_restarts_next_day(
    server, clock, customer, pharmacy
):
    card = create_health_card(server, linked_to=customer, balance=12_000_000)
    tap_card(customer, card, "toWallet", amount=5_000_000)
    tap_card(customer, card, "pay", amount=4_500_000, pharmacyCode=pharmacy.code)

    refusal = tap_card(customer, card, "withdraw", amount=600_000, **BANK_ACCOUNT).json
    clock.shift(timedelta(days=1))
    next_day = tap_card(customer, card, "withdraw", amount=600_000, **BANK_ACCOUNT)

    assert (refusal["code"], refusal["remaining"]) == ("daily_limit_exceeded", 500_000)
    assert next_day.status_code == 200


def test_one_request_sent_concurrently_posts_once(server, customer, card):
    key, body = uuid4(), build_tap_body(customer, card, "toWallet", amount=10_000)

    responses = run_concurrently([lambda: send_operation(customer, "toWallet", body, key)] * 8)

    assert {response.status_code for response in responses} <= {200, 409}
    assert (card.get_balance(), card.list_event_types()) == (90_000, ["toWallet"])


def test_proof_that_arrives_after_its_key_was_resolved_posts_nothing(server, customer, card):
    body = build_tap_body(customer, card, "toWallet", amount=50_000)
    key = uuid4()

    resolution = customer.post(f"/idempotency-keys/{key}/resolve").json
    late_response = send_operation(customer, "toWallet", body, key)

    assert resolution == {"transaction": None}
    assert late_response.json["code"] == "idempotency_key_cancelled"
    assert server.count_rows(Transaction, Transaction.source == "card") == 0


@pytest.mark.parametrize("answered_frame_count", range(18))
def test_card_removed_during_the_sync_moves_money_once_and_catches_up(
    customer, card, answered_frame_count
):
    tap_card(customer, card, "read")
    body = build_tap_body(customer, card, "toWallet", amount=30_000)
    sync = send_operation(customer, "toWallet", body).json["sync"]

    for command in list_sync_commands(sync)[:answered_frame_count]:
        send_frame(card, command)
    balance_after_removal = card.get_chip_balance()
    tap_card(customer, card, "read")

    is_committed = answered_frame_count > COMMIT_FRAME_INDEX
    assert balance_after_removal == (70_000 if is_committed else 100_000)
    assert (card.get_balance(), card.get_chip_balance()) == (70_000, 70_000)
    assert customer.get_balance() == 1_030_000
