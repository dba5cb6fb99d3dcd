"""Orders that the gateway's API never resolves."""

from datetime import timedelta

import pytest

from medivi.bank_cards.queries import query_due_orders
from medivi_dev.fake_gateway.cards import REFUSED_CARD
from tests.bank_cards.card_payment import AMOUNT

pytestmark = pytest.mark.usefixtures("clock")


def list_unresolved_references(server):
    rows = server.query_as_operator("SELECT * FROM operator.unresolved_bank_card_payments")
    return [row["reference"] for row in rows]


def close_order(payment):
    return payment.server.run_operator_command(f"close_bank_card_order('{payment.reference}')")


def report_wrong_amount(payment):
    payment.send_notification(payment.build_message("SUCCESS", amount="1000"))


def test_closing_an_order_with_a_wrong_amount_fails_it_and_empties_the_queue(server, payment):
    payment.open_page()
    report_wrong_amount(payment)

    close_order(payment)

    assert payment.get_outcome() == ("failed", "cancelled")
    assert list_unresolved_references(server) == []


def test_charge_confirmed_after_the_close_tops_up_the_wallet(clock, customer, payment):
    payment.charge_card()
    clock.shift(timedelta(minutes=15))
    close_order(payment)

    payment.send_notification()

    assert customer.get_balance() == AMOUNT


def test_order_that_can_still_be_paid_cannot_be_closed(payment):
    assert "can still be paid" in close_order(payment).outcome
    assert payment.get_outcome() == ("pending", None)


def test_settled_order_cannot_be_closed(clock, payment):
    payment.complete_checkout()
    clock.shift(timedelta(minutes=15))

    assert "already resolved" in close_order(payment).outcome


def test_wallet_payment_cannot_be_closed(server, pharmacy):
    reference = server.create_customer(balance=50_000).pay(pharmacy, 50_000).json["reference"]

    command = server.run_operator_command(f"close_bank_card_order('{reference}')")

    assert "not a bank card order" in command.outcome


def test_wrong_amount_reported_after_the_final_query_reaches_the_queue(server, clock, payment):
    payment.complete_checkout(REFUSED_CARD)
    clock.shift(timedelta(hours=1))
    server.run_job(query_due_orders)

    report_wrong_amount(payment)

    assert list_unresolved_references(server) == [payment.reference]
