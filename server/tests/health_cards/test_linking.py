from datetime import timedelta
from functools import partial

import pytest

from medivi.clock import get_now
from medivi.health_cards.models import CardStatus
from medivi.token_devices.confirmation import update_token
from medivi_dev.fake_bank import Scenario
from tests.health_cards.factories import (
    BANK_ACCOUNT,
    WRONG_PASSWORD,
    build_tap_body,
    create_health_card,
    send_operation,
    tap_card,
)
from tests.support.concurrency import run_concurrently


def get_linked_card(customer):
    return customer.get("/health-card").json["card"]


def unlink_card(customer, **confirmation_fields):
    confirmation = customer.build_confirmation(**confirmation_fields)
    return customer.post("/health-card/unlink", {"confirmation": confirmation})


def set_limits(customer, per_tx_limit, daily_limit):
    body = {"perTxLimit": per_tx_limit, "dailyLimit": daily_limit}
    return customer.put(
        "/health-card/limits", body | {"confirmation": customer.build_confirmation()}
    )


def test_linked_card_is_returned_with_its_balance_and_limits(customer, unlinked_card):
    assert get_linked_card(customer) is None

    tap_card(customer, unlinked_card, "link")

    card = get_linked_card(customer)
    assert (card["cardNo"], card["balance"]) == (unlinked_card.record.card_no, 100_000)
    assert (card["perTxLimit"], card["dailyLimit"]) == (5_000_000, 10_000_000)
    assert unlinked_card.list_event_types() == ["link"]


def test_link_needs_the_card_password(customer, unlinked_card):
    response = tap_card(customer, unlinked_card, "link", cardPassword=WRONG_PASSWORD)

    assert (response.json["code"], get_linked_card(customer)) == ("invalid_card_password", None)


def test_link_needs_the_token_pin(customer, unlinked_card):
    confirmation = customer.build_confirmation(pin="902817")

    response = tap_card(customer, unlinked_card, "link", confirmation=confirmation)

    assert (response.json["code"], get_linked_card(customer)) == ("invalid_pin", None)


def test_link_is_refused_after_a_pin_reset(server, customer, unlinked_card):
    with server.open_context() as context:
        restriction = {"restricted_since": get_now(), "restricted_until": get_now() + timedelta(1)}
        update_token(context, customer.user.id, **restriction)

    assert tap_card(customer, unlinked_card, "link").json["code"] == "token_restricted"


def test_linked_card_is_refused_without_costing_a_password_attempt(server, card):
    response = tap_card(server.create_customer(), card, "link", cardPassword=WRONG_PASSWORD)

    assert response.json["code"] == "health_card_already_linked"
    assert card.reload_record().password_fail_count == 0


def test_wallet_links_one_card(customer, card, unlinked_card):
    assert tap_card(customer, unlinked_card, "link").json["code"] == "wallet_already_linked"


def test_one_of_several_users_who_link_a_card_at_once_succeeds(server, unlinked_card):
    customers = [server.create_customer() for _ in range(6)]
    requests = [
        partial(send_operation, customer, "link", build_tap_body(customer, unlinked_card, "link"))
        for customer in customers
    ]

    codes = [response.json.get("code") for response in run_concurrently(requests)]

    assert (codes.count(None), codes.count("health_card_already_linked")) == (1, 5)
    assert unlinked_card.reload_record().linked_wallet_id == (
        customers[codes.index(None)].user.wallet_id
    )


def test_unlink_keeps_the_balance_and_ends_access_to_the_history(customer, card):
    unlink_card(customer)

    events = customer.get("/health-card/events?kind=financial")
    assert (get_linked_card(customer), card.get_balance()) == (None, 100_000)
    assert (events.json["code"], card.list_event_types()) == ("health_card_not_linked", ["unlink"])


def test_unlink_needs_the_token_pin(customer, card):
    assert unlink_card(customer, pin="902817").json["code"] == "invalid_pin"
    assert get_linked_card(customer) is not None


def test_locked_card_can_be_unlinked(server, customer):
    create_health_card(server, linked_to=customer, status=CardStatus.LOCKED)

    assert unlink_card(customer).status_code == 204


def test_unlink_is_refused_until_a_pending_withdrawal_settles(
    server, clock, customer, card, fake_bank
):
    fake_bank.scenario = Scenario.DELAY
    tap_card(customer, card, "withdraw", amount=60_000, **BANK_ACCOUNT)

    refusal = unlink_card(customer)
    clock.shift(timedelta(minutes=5))
    server.run_all_jobs()

    assert refusal.json["code"] == "health_card_transaction_pending"
    assert unlink_card(customer).status_code == 204


def test_lowered_limit_applies_to_the_next_debit(customer, card):
    set_limits(customer, 20_000, 50_000)

    refusal = tap_card(customer, card, "toWallet", amount=20_001).json

    assert (refusal["code"], refusal["limit"]) == ("per_transaction_limit_exceeded", 20_000)
    assert card.list_event_types() == ["limitChange"]


@pytest.mark.parametrize(
    ("limits", "expected_field"),
    [
        ((5_000_001, 10_000_000), "perTxLimit"),
        ((1_000, 10_000_001), "dailyLimit"),
        ((999, 1_000), "perTxLimit"),
    ],
)
def test_limit_outside_the_allowed_range_is_refused(customer, card, limits, expected_field):
    refusal = set_limits(customer, *limits).json

    assert (refusal["code"], refusal["field"]) == ("health_card_limit_out_of_range", expected_field)


def test_histories_are_separate_and_paged_newest_first(customer, card):
    for amount in (1_000, 2_000, 3_000):
        tap_card(customer, card, "load", amount=amount)
    tap_card(customer, card, "read")

    first_page = customer.get("/health-card/events?kind=financial&limit=2").json
    cursor = first_page["nextCursor"]
    last_page = customer.get(f"/health-card/events?kind=financial&limit=2&cursor={cursor}").json
    non_financial = customer.get("/health-card/events?kind=nonFinancial").json

    amounts = [event["amount"] for event in first_page["items"] + last_page["items"]]
    assert (amounts, last_page["nextCursor"]) == ([3_000, 2_000, 1_000], None)
    assert [event["type"] for event in non_financial["items"]] == ["read"]
