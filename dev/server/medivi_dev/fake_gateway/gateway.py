"""The fake gateway's orders, card tokens and result messages, held in memory."""

import base64
import contextlib
import hashlib
import json
import secrets
import threading
from dataclasses import dataclass, field
from typing import Any

import requests

from medivi_dev.fake_gateway.cards import CARDS_BY_NUMBER, Behaviour, SampleCard

MERCHANT_ID = "MEDIVIDEV"
CLIENT_ID = "medivi-dev"
CLIENT_SECRET = "dev-gateway-client-secret"
USERNAME = "medivi-dev"
PASSWORD = "dev-gateway-password"


@dataclass
class Order:
    id: str
    amount: str
    card: SampleCard | None = None
    is_card_saved: bool = False
    result: str = "UNPAID"
    transaction_id: str = field(default_factory=lambda: secrets.token_hex(6).upper())
    issued_token: str | None = None

    def build_result(self) -> dict[str, Any]:
        result: dict[str, Any] = {
            "paymentResult": {
                "result": self.result,
                "order": {"id": self.id, "amount": self.amount, "currency": "VND"},
                "transaction": {"id": self.transaction_id},
            }
        }
        if self.card and self.issued_token:
            result["tokenResult"] = {
                "token": self.issued_token,
                "card": {"number": self.card.masked_number, "issuer": self.card.issuer},
            }
        return result


def sign_result(result: dict[str, Any]) -> dict[str, str]:
    """Return the form that carries `result` to the merchant."""
    data = base64.b64encode(json.dumps(result).encode()).decode()
    checksum = hashlib.sha256((data + CLIENT_SECRET).encode()).hexdigest().upper()
    return {"napasResult": json.dumps({"data": data, "checksum": checksum})}


def issue_token(card: SampleCard) -> str:
    """Return a new token. It names its card, so that it survives a restart of the fake."""
    return f"{card.masked_number}-{secrets.token_hex(8)}"


@dataclass
class FakeGateway:
    notification_url: str | None = None
    slow_bank_seconds: float = 20
    response_delay_seconds: float = 0
    is_available: bool = True
    orders: dict[str, Order] = field(default_factory=dict)
    deleted_tokens: set[str] = field(default_factory=set)

    def find_card_by_token(self, token: str) -> SampleCard | None:
        if token in self.deleted_tokens:
            return None
        cards = CARDS_BY_NUMBER.values()
        return next((card for card in cards if token.startswith(card.masked_number)), None)

    def charge_card(self, order: Order, card: SampleCard) -> None:
        order.card = card
        match card.behaviour:
            case Behaviour.SUCCESS:
                self.complete_order(order, "SUCCESS")
            case Behaviour.REFUSAL:
                self.complete_order(order, "FAILURE")
            case Behaviour.NO_CALLBACK:
                self._record_result(order, "SUCCESS")
            case Behaviour.SLOW:
                order.result = "PENDING"
                timer = threading.Timer(
                    self.slow_bank_seconds, self.complete_order, (order, "SUCCESS")
                )
                timer.daemon = True
                timer.start()

    def complete_order(self, order: Order, result: str) -> None:
        self._record_result(order, result)
        if self.notification_url:
            # A lost notification is normal: the merchant's order query covers it.
            with contextlib.suppress(requests.RequestException):
                requests.post(self.notification_url, sign_result(order.build_result()), timeout=5)

    def _record_result(self, order: Order, result: str) -> None:
        if result == "SUCCESS" and order.card and not order.is_card_saved:
            order.issued_token = issue_token(order.card)
        order.result = result
