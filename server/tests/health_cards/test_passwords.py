from functools import partial

import pytest

from medivi.notifications.models import Notification
from medivi_dev.health_cards import CARD_PASSWORD
from tests.health_cards.factories import (
    BANK_ACCOUNT,
    WRONG_PASSWORD,
    build_tap_body,
    prove_card,
    send_operation,
    tap_card,
)
from tests.support.concurrency import run_concurrently

NEW_PASSWORD = "731902"


def move_to_wallet(customer, card, password, **fields):
    return tap_card(customer, card, "toWallet", amount=1_000, cardPassword=password, **fields)


def test_acceptance_6_fifth_wrong_password_locks_the_card(server, customer, card):
    refusals = [move_to_wallet(customer, card, WRONG_PASSWORD).json for _ in range(5)]

    assert [refusal["remainingAttempts"] for refusal in refusals] == [4, 3, 2, 1, 0]
    assert customer.get("/health-card").json["card"]["status"] == "locked"
    assert move_to_wallet(customer, card, CARD_PASSWORD).json["code"] == "health_card_locked"
    assert (card.get_balance(), card.list_event_types()) == (100_000, ["lock"])
    assert server.count_rows(Notification, Notification.title == "Health card locked") == 1


def test_concurrent_wrong_passwords_lock_at_exactly_five(customer, card):
    fields = {"amount": 1_000, "cardPassword": WRONG_PASSWORD}
    bodies = [build_tap_body(customer, card, "toWallet", **fields) for _ in range(12)]

    responses = run_concurrently(
        [partial(send_operation, customer, "toWallet", body) for body in bodies]
    )

    codes = [response.json["code"] for response in responses]
    assert (codes.count("invalid_card_password"), codes.count("health_card_locked")) == (4, 8)
    assert (card.reload_record().password_fail_count, card.list_event_types()) == (5, ["lock"])


def test_correct_password_clears_the_count_even_if_the_pin_is_wrong(customer, card):
    move_to_wallet(customer, card, WRONG_PASSWORD)

    move_to_wallet(
        customer, card, CARD_PASSWORD, confirmation=customer.build_confirmation("902817")
    )

    assert card.reload_record().password_fail_count == 0


def test_password_is_not_checked_without_a_valid_proof(customer, card):
    tap = prove_card(customer, card, "toWallet") | {"cardResponse": "00" * 32 + "9100"}

    move_to_wallet(customer, card, WRONG_PASSWORD, tap=tap)

    assert card.reload_record().password_fail_count == 0


@pytest.mark.parametrize("operation", ["withdraw", "changePassword"])
def test_operation_needs_the_password(customer, card, operation):
    fields = {"amount": 1_000, "newPassword": NEW_PASSWORD, **BANK_ACCOUNT}

    response = tap_card(customer, card, operation, cardPassword=WRONG_PASSWORD, **fields)

    assert (response.json["code"], card.list_event_types()) == ("invalid_card_password", [])


def test_changed_password_replaces_the_old_one(customer, card):
    tap_card(customer, card, "changePassword", newPassword=NEW_PASSWORD)

    assert card.list_event_types() == ["pwdChange"]
    assert move_to_wallet(customer, card, CARD_PASSWORD).json["code"] == "invalid_card_password"
    assert move_to_wallet(customer, card, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("new_password", "expected_code"),
    [
        (CARD_PASSWORD, "card_password_unchanged"),
        ("123456", "trivial_card_password"),
        ("12345", "invalid_request"),
    ],
)
def test_unacceptable_new_password_is_refused(customer, card, new_password, expected_code):
    response = tap_card(customer, card, "changePassword", newPassword=new_password)

    assert (response.json["code"], card.list_event_types()) == (expected_code, [])
