"""Gateway messages that are repeated, late, forged, wrong or concurrent."""

import json
from datetime import timedelta
from uuid import uuid4

import pytest

from medivi.bank_cards.queries import query_due_orders
from medivi.mail.models import OutboxMessage
from medivi.notifications.models import Notification
from medivi_dev.fake_gateway.cards import SUCCESS_CARD
from medivi_dev.fake_gateway.gateway import sign_result
from tests.bank_cards.card_payment import AMOUNT, list_saved_cards, start_payment
from tests.support.concurrency import run_concurrently


def corrupt_checksum(form):
    return {"napasResult": json.dumps(json.loads(form["napasResult"]) | {"checksum": "0" * 64})}


def charge_after_cancellation(payment):
    payment.open_page()
    payment.request_cancellation()
    payment.server.fakes.gateway.charge_card(payment.gateway_order, SUCCESS_CARD)


def test_repeated_success_settles_once(server, pharmacy, payment):
    payment.charge_card()

    responses = [
        payment.send_notification(),
        payment.return_from_gateway(),
        payment.send_notification(),
    ]

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert server.get_balance(pharmacy.account_id) == AMOUNT


@pytest.mark.parametrize("result", ["SUCCESS", "FAILURE"])
def test_bad_checksum_neither_settles_nor_fails_the_payment(payment, result):
    payment.open_page()

    response = payment.send_notification(corrupt_checksum(payment.build_message(result)))

    assert response.status_code == 400
    assert payment.get_outcome() == ("pending", None)


def test_real_message_still_settles_after_a_bad_checksum(payment):
    payment.charge_card()
    payment.return_from_gateway(corrupt_checksum(payment.build_message()))

    payment.send_notification()

    assert payment.get_outcome() == ("success", None)


def test_browser_return_without_a_signed_result_proves_nothing(payment):
    payment.open_page()

    page = payment.return_from_gateway({"result": "SUCCESS"})

    assert "Waiting for your bank" in page.text
    assert payment.get_outcome() == ("pending", None)


def test_message_for_an_unknown_order_is_refused(payment):
    payment.charge_card()

    response = payment.send_notification(payment.build_message(id=uuid4().hex))

    assert response.status_code == 400
    assert payment.get_outcome() == ("pending", None)


@pytest.mark.parametrize("fields", [{"amount": "1000"}, {"amount": "186001"}, {"currency": "USD"}])
def test_wrong_amount_credits_nobody(server, customer, pharmacy, payment, fields):
    payment.charge_card()

    payment.send_notification(payment.build_message(**fields))

    assert payment.get_outcome() == ("pending", None)
    assert (server.get_balance(pharmacy.account_id), customer.get_balance()) == (0, 0)


def test_wrong_amount_is_mailed_to_the_operator_once(server, payment):
    payment.charge_card()

    for _ in range(2):
        payment.send_notification(payment.build_message(amount="1000"))

    [mail] = server.list_rows(OutboxMessage)
    assert payment.reference in mail.subject


def test_ampersand_in_a_description_does_not_break_verification(customer, pharmacy):
    payment = start_payment(customer, pharmacy, note="Vitamin C & D=2+1")
    payment.charge_card()

    payment.send_notification(payment.build_message(description="Vitamin C & D=2+1 ???>>>"))

    assert payment.get_outcome() == ("success", None)


@pytest.mark.parametrize("result", ["FAILURE", "CANCELLED", "PENDING"])
def test_outdated_message_does_not_undo_a_success(payment, result):
    payment.complete_checkout()

    payment.send_notification(payment.build_message(result))

    assert payment.get_outcome() == ("success", None)


def test_success_repeated_after_a_reversal_credits_nothing(server, customer, pharmacy, payment):
    payment.complete_checkout()
    server.run_operator_command(f"reverse_transaction('{payment.reference}')")

    payment.send_notification()

    assert (server.get_balance(pharmacy.account_id), customer.get_balance()) == (0, AMOUNT)


def test_success_without_a_token_settles_and_saves_no_card(customer, payment):
    payment.charge_card()
    result = payment.gateway_order.build_result()

    payment.send_notification(sign_result({"paymentResult": result["paymentResult"]}))

    assert payment.get_outcome() == ("success", None)
    assert list_saved_cards(customer) == []


def test_late_success_tops_up_the_wallet_once(server, customer, pharmacy, payment):
    charge_after_cancellation(payment)

    run_concurrently([payment.send_notification] * 8)

    assert payment.get_outcome() == ("failed", "cancelled")
    assert (server.get_balance(pharmacy.account_id), customer.get_balance()) == (0, AMOUNT)


def test_late_success_is_explained_on_the_page_and_in_a_notification(server, payment):
    charge_after_cancellation(payment)

    page = payment.return_from_gateway()

    [notification] = server.list_rows(
        Notification, Notification.title == "Card charge moved to your wallet"
    )
    assert payment.reference in notification.body
    assert "The money is in your wallet" in page.text


def test_late_success_ignores_a_limit_lowered_in_between(server, customer, payment):
    charge_after_cancellation(payment)
    account_no = customer.user.wallet_account_no
    server.run_operator_command(f"set_wallet_limits('{account_no}', 1000, 1000, 1000)")

    payment.send_notification()

    assert customer.get_balance() == AMOUNT


def test_late_success_with_a_wrong_amount_credits_nothing(customer, payment):
    charge_after_cancellation(payment)

    payment.send_notification(payment.build_message(amount="9000000"))

    assert customer.get_balance() == 0


def test_callbacks_racing_the_query_settle_once(clock, server, customer, pharmacy):
    payments = [start_payment(customer, pharmacy) for _ in range(5)]
    for payment in payments:
        payment.charge_card()
    clock.shift(timedelta(minutes=15))
    callbacks = [payment.send_notification for payment in payments] * 2

    results = run_concurrently([*callbacks, *[lambda: server.run_job(query_due_orders)] * 3])

    assert {response.status_code for response in results[: len(callbacks)]} == {200}
    assert (server.get_balance(pharmacy.account_id), customer.get_balance()) == (5 * AMOUNT, 0)
    assert len(list_saved_cards(customer)) == 1


def test_success_racing_the_expiry_is_credited_exactly_once(clock, server, customer, pharmacy):
    payments = [start_payment(customer, pharmacy) for _ in range(5)]
    for payment in payments:
        payment.open_page()
    clock.shift(timedelta(minutes=15))
    callbacks = [
        lambda payment=payment: payment.send_notification(payment.build_message("SUCCESS"))
        for payment in payments
    ]

    run_concurrently([*callbacks, *[lambda: server.run_job(query_due_orders)] * 5])

    assert server.get_balance(pharmacy.account_id) + customer.get_balance() == 5 * AMOUNT
