"""The worker's order query, and cancellation, which also asks the gateway first."""

import time
from datetime import timedelta

import pytest

from medivi.bank_cards.models import BankCardOrder
from medivi.bank_cards.queries import query_due_orders
from medivi_dev.fake_gateway.cards import NO_CALLBACK_CARD, REFUSED_CARD, SLOW_CARD
from tests.bank_cards.card_payment import AMOUNT, list_saved_cards, start_payment

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def run_query_after(server, clock):
    def shift_and_query(**duration):
        clock.shift(timedelta(**duration))
        server.run_job(query_due_orders)

    return shift_and_query


@pytest.fixture(params=["UTC", "America/Los_Angeles", "Asia/Ho_Chi_Minh"])
def server_time_zone(request):
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()


def count_scheduled_orders(server):
    return server.count_rows(BankCardOrder, BankCardOrder.next_query_at.is_not(None))


@pytest.mark.usefixtures("server_time_zone")
def test_abandoned_page_fails_at_exactly_15_minutes(customer, pharmacy, run_query_after):
    payment = start_payment(customer, pharmacy)
    payment.open_page()

    run_query_after(minutes=14, seconds=59)
    outcome_before = payment.get_outcome()
    run_query_after(seconds=1)

    assert outcome_before == ("pending", None)
    assert payment.get_outcome() == ("failed", "expired")


def test_order_that_the_gateway_reports_absent_fails(payment, fake_gateway, run_query_after):
    payment.open_page()
    fake_gateway.orders.clear()

    run_query_after(minutes=15)

    assert payment.get_outcome() == ("failed", "expired")


def test_unopened_order_expires_without_the_gateway(server, payment, fake_gateway, run_query_after):
    fake_gateway.is_available = False

    run_query_after(minutes=15)

    assert payment.get_outcome() == ("failed", "expired")
    assert count_scheduled_orders(server) == 0


def test_charge_without_a_callback_settles_within_a_minute(customer, payment, run_query_after):
    payment.charge_card(NO_CALLBACK_CARD)

    run_query_after(minutes=1)

    assert payment.get_outcome() == ("success", None)
    assert len(list_saved_cards(customer)) == 1


def test_refusal_without_a_callback_fails_the_payment(payment, run_query_after):
    payment.charge_card(REFUSED_CARD)

    run_query_after(minutes=15)

    assert payment.get_outcome() == ("failed", "declined")


def test_order_still_at_the_bank_does_not_expire(payment, run_query_after):
    payment.charge_card(SLOW_CARD)

    run_query_after(minutes=15)

    assert payment.get_outcome() == ("pending", None)


def test_payment_outlasts_hours_of_query_errors(payment, fake_gateway, run_query_after):
    payment.charge_card(NO_CALLBACK_CARD)
    fake_gateway.is_available = False
    for _ in range(6):
        run_query_after(hours=1)
    outcome_during_outage = payment.get_outcome()

    fake_gateway.is_available = True
    run_query_after(minutes=1)

    assert outcome_during_outage == ("pending", None)
    assert payment.get_outcome() == ("success", None)


def test_query_with_a_wrong_amount_stays_pending_for_the_operator(server, payment, run_query_after):
    payment.charge_card()
    payment.gateway_order.amount = "1000"

    run_query_after(minutes=15)

    [row] = server.query_as_operator("SELECT * FROM operator.unresolved_bank_card_payments")
    assert (row["reference"], row["has_amount_mismatch"]) == (payment.reference, True)
    assert payment.get_outcome() == ("pending", None)


def test_final_query_finds_a_silent_charge_after_the_expiry(
    customer, payment, fake_gateway, run_query_after
):
    payment.open_page()
    run_query_after(minutes=15)
    fake_gateway.charge_card(payment.gateway_order, NO_CALLBACK_CARD)

    run_query_after(hours=1)

    assert customer.get_balance() == AMOUNT


def test_failed_order_is_not_queried_after_its_final_query(server, payment, run_query_after):
    payment.complete_checkout(REFUSED_CARD)

    run_query_after(hours=1)

    assert count_scheduled_orders(server) == 0


def test_settled_order_is_not_queried(server, payment):
    payment.complete_checkout()

    assert count_scheduled_orders(server) == 0


def test_unpaid_order_can_be_cancelled(payment):
    payment.open_page()

    result = payment.request_cancellation().json

    assert (result["status"], result["failureReason"]) == ("failed", "cancelled")


def test_cancelling_twice_gives_the_same_result(payment):
    assert payment.request_cancellation().json == payment.request_cancellation().json


def test_cancelling_a_charged_order_settles_it(payment):
    payment.charge_card(NO_CALLBACK_CARD)

    assert payment.request_cancellation().json["status"] == "success"


def test_order_still_at_the_bank_cannot_be_cancelled(payment):
    payment.charge_card(SLOW_CARD)

    assert payment.request_cancellation().json["code"] == "payment_outcome_unknown"
    assert payment.get_outcome() == ("pending", None)


def test_opened_order_cannot_be_cancelled_while_the_gateway_is_down(payment, fake_gateway):
    payment.open_page()
    fake_gateway.is_available = False

    assert payment.request_cancellation().json["code"] == "payment_outcome_unknown"
    assert payment.get_outcome() == ("pending", None)
