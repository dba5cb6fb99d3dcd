"""Drives one bank card payment as the app, the browser and the gateway would."""

from urllib.parse import urlsplit
from uuid import UUID

from medivi_dev.fake_gateway.cards import SUCCESS_CARD
from medivi_dev.fake_gateway.gateway import sign_result

AMOUNT = 186_000


class CardPayment:
    def __init__(self, customer, response):
        assert response.status_code == 200, response.json
        self.customer = customer
        self.server = customer.server
        self.id = response.json["id"]
        self.reference = response.json["reference"]
        self.checkout_path = urlsplit(response.json["checkout"]["url"]).path

    @property
    def gateway_order(self):
        return self.server.fakes.gateway.orders[UUID(self.id).hex]

    def get_json(self):
        return self.customer.get(f"/payments/{self.id}").json

    def get_outcome(self):
        payment = self.get_json()
        return payment["status"], payment["failureReason"]

    def open_page(self):
        return self.server.anonymous.get(self.checkout_path)

    def charge_card(self, card=SUCCESS_CARD):
        """Open the page and pay at the gateway, which tells the server nothing."""
        self.open_page()
        self.server.fakes.gateway.charge_card(self.gateway_order, card)

    def build_message(self, result=None, **order_fields):
        message = self.gateway_order.build_result()
        message["paymentResult"]["result"] = result or self.gateway_order.result
        message["paymentResult"]["order"] |= order_fields
        return sign_result(message)

    def send_notification(self, form=None):
        form = form or self.build_message()
        return self.server.anonymous.post("/card-gateway/notifications", data=form)

    def return_from_gateway(self, form=None):
        return self.server.anonymous.post(self.checkout_path, data=form or self.build_message())

    def complete_checkout(self, card=SUCCESS_CARD):
        self.charge_card(card)
        self.send_notification()
        return self

    def request_cancellation(self):
        return self.customer.post(f"/payments/{self.id}/cancel")


def post_payment(customer, pharmacy, amount=AMOUNT, *, key=None, **fields):
    body = customer.build_payment(pharmacy, amount, **fields)
    return customer.post("/payments/bankcard", body, key=key)


def post_top_up(customer, amount=AMOUNT, **fields):
    body = {"amount": amount, "confirmation": customer.build_confirmation(), **fields}
    return customer.post("/top-ups/bankcard", body)


def start_payment(customer, pharmacy, amount=AMOUNT, **fields):
    return CardPayment(customer, post_payment(customer, pharmacy, amount, **fields))


def start_top_up(customer, amount=AMOUNT, **fields):
    return CardPayment(customer, post_top_up(customer, amount, **fields))


def list_saved_cards(customer):
    return customer.get("/saved-cards").json["items"]
