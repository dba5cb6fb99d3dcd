from uuid import uuid4

import pytest

from medivi.pharmacies.models import Pharmacy, PharmacyStatus
from medivi_dev.fake_bank import Scenario
from tests.support.concurrency import run_concurrently


@pytest.fixture
def key():
    return uuid4()


def resolve_key(customer, key):
    return customer.post(f"/idempotency-keys/{key}/resolve").json["transaction"]


def test_one_key_sent_fifty_times_at_once_posts_once(customer, pharmacy, key):
    body = customer.build_payment(pharmacy, 10_000)

    responses = run_concurrently([lambda: customer.post("/payments", body, key=key)] * 50)

    assert len({response.json["id"] for response in responses}) == 1
    assert customer.get_balance() == 990_000


def test_replay_needs_no_valid_confirmation(customer, pharmacy, key):
    original = customer.pay(pharmacy, 10_000, key=key).json
    stale_confirmation = customer.customer.build_confirmation(step_offset=-9).model_dump()

    assert customer.pay(pharmacy, 10_000, key=key, confirmation=stale_confirmation).json == original


def test_replay_succeeds_after_the_pharmacy_is_suspended(server, customer, pharmacy, key):
    original = customer.pay(pharmacy, 10_000, key=key).json
    with server.open_context() as context:
        context.session.get_one(Pharmacy, pharmacy.id).status = PharmacyStatus.SUSPENDED

    assert customer.pay(pharmacy, 10_000, key=key).json == original


def test_key_with_another_amount_is_refused(customer, pharmacy, key):
    customer.pay(pharmacy, 10_000, key=key)

    assert customer.pay(pharmacy, 20_000, key=key).json["code"] == "idempotency_key_reused"


def test_key_of_a_refused_request_can_be_sent_again(customer, pharmacy, key):
    customer.pay(pharmacy, 10_000, key=key, confirmation=customer.build_confirmation("905173"))

    assert customer.pay(pharmacy, 10_000, key=key).json["status"] == "success"


def test_copy_of_a_request_refused_by_an_unavailable_bank_cannot_post(customer, fake_bank, key):
    destination = {"type": "bankAccount", "bankBin": "970436", "accountNo": "045100034821"}
    body = {
        "destination": destination,
        "amount": 10_000,
        "confirmation": customer.build_confirmation(),
    }
    fake_bank.scenario = Scenario.UNAVAILABLE
    assert customer.post("/transfers", body, key=key).status_code == 424
    fake_bank.scenario = Scenario.SUCCESS

    assert customer.post("/transfers", body, key=key).json["code"] == "idempotency_key_cancelled"


def test_payment_without_a_key_is_refused(customer, pharmacy):
    body = customer.build_payment(pharmacy, 10_000)

    assert customer.post("/payments", body, headers={"Idempotency-Key": ""}).status_code == 422


def test_resolving_a_used_key_returns_its_transaction(customer, pharmacy, key):
    original = customer.pay(pharmacy, 10_000, key=key).json

    assert resolve_key(customer, key) == original


def test_request_that_arrives_after_its_key_was_resolved_cannot_post(customer, pharmacy, key):
    assert resolve_key(customer, key) is None

    assert customer.pay(pharmacy, 10_000, key=key).json["code"] == "idempotency_key_cancelled"


def test_resolution_racing_the_payment_tells_the_truth(customer, pharmacy):
    resolved_count = 0
    for _ in range(15):
        key, body = uuid4(), customer.build_payment(pharmacy, 10_000)
        _response, transaction = run_concurrently(
            [
                lambda key=key, body=body: customer.post("/payments", body, key=key),
                lambda key=key: resolve_key(customer, key),
            ]
        )
        resolved_count += transaction is not None

    assert customer.get_balance() == 1_000_000 - resolved_count * 10_000


def test_keys_of_different_users_are_independent(server, customer, pharmacy, key):
    customer.pay(pharmacy, 10_000, key=key)

    assert resolve_key(server.create_customer(), key) is None
