from base64 import b32decode
from datetime import timedelta

import pytest

from medivi.notifications.models import Notification
from medivi.token_devices.confirmation import lock_token_row
from medivi.token_devices.errors import TokenRestrictedError
from medivi.token_devices.restriction import check_restriction
from medivi_dev.customers import DEVICE_ID, PIN, Customer
from tests.support.sms import read_sms_code

NEW_PIN = "602817"
WRONG_PIN = "905173"


def enrol(customer, pin=PIN, **fields):
    response = customer.post("/token-devices", {"deviceId": DEVICE_ID, "pin": pin, **fields})
    if response.status_code == 200:
        customer.customer = Customer(customer.user, b32decode(response.json["secret"]))
    return response


def reset_pin(server, customer):
    customer.post("/token-devices/otp")
    return enrol(customer, otpCode=read_sms_code(server, customer.user.phone))


@pytest.fixture
def customer(server):
    return server.create_customer(balance=5_000_000)


@pytest.mark.parametrize("pin", ["000000", "123456", "654321", "567890"])
def test_trivial_pin_is_refused(customer, pin):
    assert enrol(customer, pin, currentPin=PIN).json["code"] == "trivial_pin"


def test_second_enrolment_needs_the_current_pin_or_an_sms_code(customer):
    assert enrol(customer, NEW_PIN).json["code"] == "token_already_enrolled"


def test_changed_pin_confirms_payments_without_restriction(customer, pharmacy):
    enrol(customer, NEW_PIN, currentPin=PIN)

    response = customer.pay(pharmacy, 2_000_000, confirmation=customer.build_confirmation(NEW_PIN))

    assert response.json["status"] == "success"


def test_enrolment_voids_the_previous_secret(customer, pharmacy):
    old_confirmation = customer.build_confirmation()

    enrol(customer, currentPin=PIN)

    error = customer.pay(pharmacy, 5_000, confirmation=old_confirmation).json
    assert error["code"] == "invalid_totp_code"


def test_change_notifies_the_user(server, customer):
    enrol(customer, NEW_PIN, currentPin=PIN)

    assert server.count_rows(Notification, Notification.title == "Token updated") == 1


def test_failures_count_across_payments_and_enrolments(customer, pharmacy):
    customer.pay(pharmacy, 5_000, confirmation=customer.build_confirmation(WRONG_PIN))

    assert enrol(customer, currentPin=WRONG_PIN).json["remainingAttempts"] == 3


def test_locked_token_cannot_be_reset(server, customer):
    customer.post("/token-devices/otp")
    for _ in range(5):
        enrol(customer, currentPin=WRONG_PIN)

    response = enrol(customer, otpCode=read_sms_code(server, customer.user.phone))

    assert response.json["code"] == "token_locked"


def test_sign_in_code_cannot_reset_the_pin(server, customer):
    server.anonymous.post("/auth/otp/request", {"phone": customer.user.phone})

    response = enrol(customer, otpCode=read_sms_code(server, customer.user.phone))

    assert response.json["code"] == "otp_expired"


def test_reset_allows_pharmacy_payments_up_to_one_million(server, customer, pharmacy):
    reset_pin(server, customer)
    customer.pay(pharmacy, 700_000)

    error = customer.pay(pharmacy, 300_001).json

    assert (error["code"], error["remaining"]) == ("token_restricted", 300_000)
    assert customer.get_balance() == 4_300_000


def test_reset_refuses_actions_other_than_pharmacy_payments(server, customer, context):
    reset_pin(server, customer)

    with pytest.raises(TokenRestrictedError):
        check_restriction(context, customer.user, lock_token_row(context, customer.user.id))


def test_restriction_survives_another_enrolment(server, customer, pharmacy):
    reset_pin(server, customer)

    enrol(customer, currentPin=PIN)

    assert customer.pay(pharmacy, 1_000_001).json["code"] == "token_restricted"


def test_second_reset_does_not_renew_the_allowance(server, clock, customer, pharmacy):
    reset_pin(server, customer)
    customer.pay(pharmacy, 1_000_000)
    clock.shift(timedelta(minutes=2))

    reset_pin(server, customer)

    assert customer.pay(pharmacy, 1_000).json["code"] == "token_restricted"


def test_restriction_ends_after_twenty_four_hours(server, clock, customer, pharmacy):
    reset_pin(server, customer)

    clock.shift(timedelta(hours=24))

    assert customer.pay(pharmacy, 2_000_000).json["status"] == "success"


def test_status_reports_the_configured_restriction(server, customer):
    server.override_settings(
        reset_restriction_duration=timedelta(hours=48), reset_restriction_amount=500_000
    )

    status = customer.get("/token-devices/current").json

    assert status["resetRestriction"] == {"hours": 48, "amount": 500_000}
