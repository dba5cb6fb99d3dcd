from datetime import timedelta
from uuid import uuid4

import pytest

from medivi.bank_cards.models import BankCardOrder
from medivi.clock import get_now
from medivi.ledger.enums import TransactionType
from medivi.ledger.models import Transaction
from medivi.notifications.models import Notification
from medivi.payments.models import PaymentRequest
from medivi.pharmacies.models import PharmacyStatus
from medivi.pharmacy_payouts.job import pay_out_pharmacies
from medivi_dev.fake_gateway.cards import REFUSED_CARD, SLOW_CARD
from tests.bank_cards.card_payment import (
    AMOUNT,
    post_payment,
    post_top_up,
    start_payment,
    start_top_up,
)
from tests.support.clock import move_to_tomorrow


def list_notification_titles(server, customer):
    rows = server.list_rows(Notification, Notification.user_id == customer.user.id)
    return sorted(row.title for row in rows if row.category == "bankCard")


def test_new_payment_is_pending_and_moves_no_money(server, pharmacy, payment):
    assert payment.get_outcome() == ("pending", None)
    assert server.get_balance(pharmacy.account_id) == 0


def test_success_credits_the_pharmacy_and_leaves_the_wallet(server, customer, pharmacy, payment):
    payment.complete_checkout()

    assert payment.get_outcome() == ("success", None)
    assert (server.get_balance(pharmacy.account_id), customer.get_balance()) == (AMOUNT, 0)


def test_statement_shows_the_masked_card_and_the_gateway_reference(customer, payment):
    payment.complete_checkout()

    [row] = customer.list_transactions()

    assert (row["source"], row["sourceRef"]) == ("bankCard", "9704 •••• •••• 0018")
    assert row["gatewayRef"] == payment.gateway_order.transaction_id


def test_payer_and_staff_are_notified(server, customer, pharmacy, payment):
    staff = server.create_customer()
    server.add_staff(pharmacy, staff)

    payment.complete_checkout()

    assert list_notification_titles(server, customer) == ["Payment pending", "Payment successful"]
    assert list_notification_titles(server, staff) == ["Payment received"]


def test_refused_card_fails_the_payment(server, pharmacy, payment):
    payment.complete_checkout(REFUSED_CARD)

    assert payment.get_outcome() == ("failed", "declined")
    assert server.get_balance(pharmacy.account_id) == 0


def test_slow_bank_leaves_the_payment_pending_without_a_checkout_link(payment):
    payment.complete_checkout(SLOW_CARD)

    assert (payment.get_json()["status"], payment.get_json()["checkout"]) == ("pending", None)


def test_repeated_request_returns_the_same_order(server, customer, pharmacy):
    key = uuid4()

    first, second = (post_payment(customer, pharmacy, key=key).json for _ in range(2))

    assert first == second
    assert server.count_rows(BankCardOrder) == 1


def test_wrong_pin_creates_nothing(server, customer, pharmacy):
    response = post_payment(customer, pharmacy, confirmation=customer.build_confirmation("902817"))

    assert response.json["code"] == "invalid_pin"
    assert server.count_rows(Transaction) == 0


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [(999, "amount_below_minimum"), (10_000_001, "per_transaction_limit_exceeded")],
)
def test_amount_outside_the_wallet_bounds_is_refused(customer, pharmacy, amount, expected_code):
    assert post_payment(customer, pharmacy, amount).json["code"] == expected_code
    assert post_top_up(customer, amount).json["code"] == expected_code


def test_payment_does_not_count_against_the_daily_limit(customer, payment):
    payment.complete_checkout()

    assert customer.get("/wallet").json["usedToday"] == 0


def test_suspended_pharmacy_is_refused(server, customer):
    pharmacy = server.create_pharmacy(status=PharmacyStatus.SUSPENDED)

    assert post_payment(customer, pharmacy).json["code"] == "pharmacy_suspended"


def test_another_user_can_neither_read_nor_cancel_the_payment(server, pharmacy, payment):
    staff = server.create_customer()
    server.add_staff(pharmacy, staff)

    assert staff.get(f"/payments/{payment.id}").status_code == 404
    assert staff.post(f"/payments/{payment.id}/cancel").status_code == 404


def test_single_use_request_is_held_until_the_card_payment_fails(
    server, context, customer, pharmacy
):
    request = PaymentRequest(
        pharmacy_id=pharmacy.id, amount=AMOUNT, note="", expires_at=get_now() + timedelta(minutes=5)
    )
    context.session.add(request)
    context.commit()
    payload = f"medivi://pay?request={request.id}"
    other_customer = server.create_customer(balance=AMOUNT)
    payment = start_payment(customer, pharmacy, qrPayload=payload)

    while_pending = other_customer.pay(pharmacy, AMOUNT, qrPayload=payload)
    payment.complete_checkout(REFUSED_CARD)
    after_failure = other_customer.pay(pharmacy, AMOUNT, qrPayload=payload)

    assert while_pending.json["code"] == "payment_request_paid"
    assert after_failure.json["status"] == "success"


def test_reversal_credits_the_payers_wallet(server, customer, pharmacy, payment):
    payment.complete_checkout()

    server.run_operator_command(f"reverse_transaction('{payment.reference}')")

    assert (server.get_balance(pharmacy.account_id), customer.get_balance()) == (0, AMOUNT)


def test_top_up_credits_the_wallet_only_after_the_gateway_confirms(customer):
    top_up = start_top_up(customer)
    balance_while_pending = customer.get_balance()

    top_up.complete_checkout()

    assert (balance_while_pending, customer.get_balance()) == (0, AMOUNT)
    assert top_up.get_json()["balanceAfter"] == AMOUNT


def test_locked_wallet_accepts_a_top_up_but_starts_no_payment(server, customer, pharmacy):
    server.run_operator_command(f"lock_wallet('{customer.user.wallet_account_no}')")

    start_top_up(customer).complete_checkout()

    assert customer.get_balance() == AMOUNT
    assert post_payment(customer, pharmacy).json["code"] == "wallet_locked"


def test_payment_is_in_the_next_nightly_payout(clock, server, payment):
    payment.complete_checkout()
    move_to_tomorrow(clock, "00:15")

    server.run_job(pay_out_pharmacies)

    [payout] = server.list_rows(Transaction, Transaction.type == TransactionType.PAYOUT)
    assert payout.amount == AMOUNT
