from datetime import timedelta
from functools import partial

import pytest

from tests.bank_cards.card_payment import start_payment
from tests.pharmacies.staff_client import suspend_pharmacy
from tests.support.concurrency import run_concurrently


@pytest.fixture
def code(accountant):
    return accountant.post("payment-requests", {"amount": 186_000, "note": "Đơn 1042"}).json


def get_request(staff, code):
    return staff.get(f"payment-requests/{code['id']}").json


def test_scanned_code_resolves_to_its_amount_and_note(customer, code):
    resolution = customer.post("/qr/resolve", {"payload": code["qrPayload"]}).json

    assert (resolution["amount"], resolution["note"]) == (186_000, "Đơn 1042")


def test_paid_code_shows_its_payment(accountant, customer, pharmacy, code):
    receipt = customer.pay(pharmacy, 186_000, qrPayload=code["qrPayload"]).json

    request = get_request(accountant, code)

    assert (request["status"], request["payment"]["reference"]) == ("paid", receipt["reference"])


def test_code_paid_by_several_customers_at_once_is_paid_once(server, pharmacy, code):
    customers = [server.create_customer(balance=186_000) for _ in range(6)]

    responses = run_concurrently(
        [partial(payer.pay, pharmacy, 186_000, qrPayload=code["qrPayload"]) for payer in customers]
    )

    outcomes = sorted(response.json.get("code", "paid") for response in responses)
    assert outcomes == ["paid", *["payment_request_paid"] * 5]
    assert server.get_balance(pharmacy.account_id) == 186_000


def test_code_expires_after_five_minutes(accountant, customer, pharmacy, code, clock):
    clock.shift(timedelta(minutes=5))

    response = customer.pay(pharmacy, 186_000, qrPayload=code["qrPayload"])

    assert response.json["code"] == "payment_request_expired"
    assert get_request(accountant, code)["status"] == "expired"


def test_code_is_not_received_until_the_bank_card_settles(accountant, customer, pharmacy, code):
    card_payment = start_payment(customer, pharmacy, 186_000, qrPayload=code["qrPayload"])
    assert get_request(accountant, code) == code | {"status": "processing"}

    card_payment.complete_checkout()

    assert get_request(accountant, code)["status"] == "paid"


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [(999, "amount_below_minimum"), (10_000_001, "per_transaction_limit_exceeded")],
)
def test_amount_that_nobody_could_pay_is_refused(owner, amount, expected_code):
    assert owner.post("payment-requests", {"amount": amount}).json["code"] == expected_code


def test_suspended_pharmacy_cannot_request_a_payment(server, owner, pharmacy):
    suspend_pharmacy(server, pharmacy)

    assert owner.post("payment-requests", {"amount": 50_000}).json["code"] == "pharmacy_suspended"
