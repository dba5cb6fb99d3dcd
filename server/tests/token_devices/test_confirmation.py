from collections import Counter
from datetime import timedelta

import pytest

from medivi.ledger.models import Transaction
from medivi.token_devices.totp import generate_code
from medivi_dev.customers import PIN
from tests.support.concurrency import run_concurrently
from tests.support.sms import get_other_code

WRONG_PIN = "905173"

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def pay(customer, pharmacy):
    def send_payment(pin=PIN, step_offset=0, amount=5_000, **overrides):
        confirmation = customer.customer.build_confirmation(pin, step_offset).model_dump()
        return customer.pay(pharmacy, amount, confirmation=confirmation | overrides).json

    return send_payment


def test_code_matches_the_rfc_6238_vector():
    assert generate_code(b"12345678901234567890", 1111111109 // 30) == "081804"


def test_wrong_pin_reports_the_remaining_attempts(pay):
    error = pay(WRONG_PIN)

    assert (error["code"], error["remainingAttempts"]) == ("invalid_pin", 4)


def test_twenty_concurrent_wrong_pins_lock_at_exactly_five(server, pay):
    errors = run_concurrently([lambda: pay(WRONG_PIN)] * 20)

    assert Counter(error["code"] for error in errors) == {"invalid_pin": 4, "token_locked": 16}
    assert server.count_rows(Transaction, Transaction.type == "pay") == 0


def test_locked_token_refuses_the_right_pin(pay, clock):
    for _ in range(5):
        pay(WRONG_PIN)
    clock.shift(timedelta(minutes=29))

    assert pay()["code"] == "token_locked"


def test_lock_ends_after_thirty_minutes_with_five_new_attempts(pay, clock):
    for _ in range(5):
        pay(WRONG_PIN)
    clock.shift(timedelta(minutes=30))

    assert pay(WRONG_PIN)["remainingAttempts"] == 4


def test_right_pin_clears_the_count_even_if_the_payment_is_refused(pay):
    pay(WRONG_PIN)
    pay(amount=9_000_000)

    assert pay(WRONG_PIN)["remainingAttempts"] == 4


def test_wrong_code_does_not_count_as_a_wrong_pin(customer, pay):
    wrong_code = get_other_code(customer.customer.build_confirmation().totp_code)

    assert pay(WRONG_PIN, totpCode=wrong_code)["code"] == "invalid_totp_code"
    assert pay(WRONG_PIN)["remainingAttempts"] == 4


def test_adjacent_time_steps_are_accepted_in_any_order(pay):
    assert [pay(step_offset=offset)["status"] for offset in (1, -1, 0)] == ["success"] * 3


@pytest.mark.parametrize("step_offset", [-2, 2])
def test_distant_time_steps_are_refused(pay, step_offset):
    assert pay(step_offset=step_offset)["code"] == "invalid_totp_code"


def test_time_step_is_accepted_once(pay):
    pay()

    assert pay()["code"] == "totp_code_spent"


def test_refused_payment_does_not_spend_its_time_step(pay):
    pay(amount=9_000_000)

    assert pay()["status"] == "success"


def test_other_device_cannot_confirm(pay):
    assert pay(deviceId="other-device")["code"] == "token_not_enrolled"
