"""Bank card payments and a top-up, which leave saved cards in two card books."""

from functools import partial

from medivi.bank_cards.orders import post_card_payment, post_card_top_up
from medivi.bank_cards.settlement import apply_message
from medivi.context import Context
from medivi.payments.service import prepare_payment
from medivi_dev.customers import Customer
from medivi_dev.fake_gateway.cards import (
    REFUSED_CARD,
    SECOND_SUCCESS_CARD,
    SUCCESS_CARD,
    SampleCard,
)
from medivi_dev.fake_gateway.gateway import FakeGateway, Order, sign_result
from medivi_dev.seed.logins import CUSTOMER, RELATIVE
from medivi_dev.seed.pharmacy_records import HONG_PHUC
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event

_DEVICE_ID = "seed-device"

# An order without a pharmacy code is a top-up.
_ORDERS = [
    (22, "09:48", CUSTOMER, HONG_PHUC.code, 368_000, SUCCESS_CARD),
    (11, "20:05", CUSTOMER, None, 300_000, SECOND_SUCCESS_CARD),
    (6, "18:31", RELATIVE, HONG_PHUC.code, 520_000, REFUSED_CARD),
    (6, "18:34", RELATIVE, HONG_PHUC.code, 520_000, SECOND_SUCCESS_CARD),
    (0, "06:58", RELATIVE, HONG_PHUC.code, 128_000, SECOND_SUCCESS_CARD),
]


def pay_by_card(
    context: Context, customer: Customer, pharmacy_code: str | None, amount: int, card: SampleCard
) -> None:
    if pharmacy_code:
        payment = prepare_payment(context, pharmacy_code, amount, note=None, qr_payload=None)
        transaction = post_card_payment(context, customer.user, payment, _DEVICE_ID, None)
    else:
        transaction = post_card_top_up(context, customer.user, amount, _DEVICE_ID, None)
    order = Order(transaction.id.hex, str(amount))
    FakeGateway().charge_card(order, card)
    apply_message(context, sign_result(order.build_result()))


def list_events(data: SeedData) -> list[SeedEvent]:
    return [
        schedule_event(
            days_ago,
            time,
            partial(pay_by_card, data.context, data.customers[login], pharmacy_code, amount, card),
        )
        for days_ago, time, login, pharmacy_code, amount, card in _ORDERS
    ]
