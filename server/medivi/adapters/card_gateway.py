"""Client for the national card gateway (NAPAS). Every wire detail is in this module.

The merchant specification is not public: docs/bank-cards.md lists the details that are assumed.
Exceptions carry no URL, body or cause, because those hold credentials and card tokens.
"""

import base64
import hashlib
import hmac
from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from http import HTTPStatus
from typing import Any, TypeVar
from uuid import UUID

import requests
from pydantic import AliasPath, BaseModel, Field, ValidationError

GATEWAY_NAME = "NAPAS"
CURRENCY = "VND"
WIDGET_SCRIPT_PATH = "/api/restjs/resources/js/napas.paymentpage.min.js"
RESULT_FIELD = "napasResult"

ModelT = TypeVar("ModelT", bound=BaseModel)


class GatewayUnavailableError(Exception):
    """The gateway gave no usable answer, so the outcome of the call is unknown."""


class GatewayRefusedError(Exception):
    """The gateway explicitly refused to create the order."""


class InvalidGatewayMessageError(Exception):
    """A result message is malformed or its checksum does not match."""


class OrderState(StrEnum):
    UNPAID = "unpaid"
    PROCESSING = "processing"
    PAID = "paid"
    DECLINED = "declined"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class OrderRequest:
    order_id: UUID
    amount: int
    client_ip: str
    device_id: str
    card_token: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class TokenizedCard:
    token: str = field(repr=False)
    bank_bin: str
    last_digits: str
    issuer: str


@dataclass(frozen=True)
class OrderResult:
    order_id: UUID
    state: OrderState
    amount: int | None = None
    gateway_ref: str | None = None
    card: TokenizedCard | None = None


_STATES_BY_RESULT = {
    "SUCCESS": OrderState.PAID,
    "FAILURE": OrderState.DECLINED,
    "CANCELLED": OrderState.CANCELLED,
    "UNPAID": OrderState.UNPAID,
}


class _AccessToken(BaseModel):
    access_token: str


class _DataKeys(BaseModel):
    data_key: str = Field(validation_alias="dataKey")
    napas_key: str = Field(validation_alias="napasKey")


class _Envelope(BaseModel):
    data: str
    checksum: str = Field(pattern=r"^[0-9a-fA-F]{64}$")


class _TokenResult(BaseModel):
    token: str
    number: str = Field(
        validation_alias=AliasPath("card", "number"), pattern=r"^[0-9]{6}.*[0-9]{4}$"
    )
    issuer: str = Field(validation_alias=AliasPath("card", "issuer"))


class _Result(BaseModel):
    result: str = Field(validation_alias=AliasPath("paymentResult", "result"))
    order_id: UUID = Field(validation_alias=AliasPath("paymentResult", "order", "id"))
    amount: int = Field(validation_alias=AliasPath("paymentResult", "order", "amount"))
    currency: str = Field(validation_alias=AliasPath("paymentResult", "order", "currency"))
    transaction_id: str | None = Field(
        default=None, validation_alias=AliasPath("paymentResult", "transaction", "id")
    )
    token_result: object = Field(default=None, validation_alias="tokenResult")


@dataclass(frozen=True, kw_only=True)
class CardGateway:
    url: str
    merchant_id: str
    client_id: str
    client_secret: str = field(repr=False)
    username: str
    password: str = field(repr=False)
    timeout_seconds: float

    @property
    def widget_script_url(self) -> str:
        return self.url + WIDGET_SCRIPT_PATH

    def create_order(self, order: OrderRequest) -> dict[str, str]:
        """Register `order` and return the attributes of the script that shows the card form."""
        parameters = {
            "clientIP": order.client_ip,
            "deviceId": order.device_id,
            "environment": "MobileApp",
            "cardScheme": "AtmCard",
            "enable3DSecure": "false",
        }
        body: dict[str, Any] = {
            "apiOperation": "DATA_KEY",
            "order": {"id": order.order_id.hex, "amount": str(order.amount), "currency": CURRENCY},
            "inputParameters": parameters,
        }
        if order.card_token:
            body["sourceOfFunds"] = {"token": order.card_token}
        response = self._call_merchant_api("POST", "/datakey", body)
        if response.status_code == HTTPStatus.BAD_REQUEST:
            raise GatewayRefusedError(f"The gateway refused order_id={order.order_id}")
        keys = _parse_response(response, _DataKeys)
        return {
            **parameters,
            "merchantId": self.merchant_id,
            "orderId": order.order_id.hex,
            "dataKey": keys.data_key,
            "napasKey": keys.napas_key,
            "apiOperation": "PURCHASE_OTP" if order.card_token else "PURCHASE_WITH_RETURNED_TOKEN",
            "orderAmount": str(order.amount),
            "orderCurrency": CURRENCY,
            "orderReference": f"Medivi {order.order_id.hex}",
            "channel": "6014",
            "sourceOfFundsType": "CARD",
        }

    def parse_message(self, form: Mapping[str, str]) -> OrderResult:
        """Verify and decode the form that the browser or the gateway's server posts to us."""
        try:
            envelope = _Envelope.model_validate_json(form.get(RESULT_FIELD, ""))
            # The checksum covers the Base64 text as sent, so it is checked before any decoding.
            expected = hashlib.sha256((envelope.data + self.client_secret).encode()).hexdigest()
            if not hmac.compare_digest(expected, envelope.checksum.lower()):
                raise InvalidGatewayMessageError(f"The checksum of {RESULT_FIELD} does not match")
            return _convert_result(_Result.model_validate_json(base64.b64decode(envelope.data)))
        except ValueError:
            raise InvalidGatewayMessageError(f"{RESULT_FIELD} is malformed") from None

    def query_order(self, order_id: UUID) -> OrderResult:
        """Return the order's state. An order that the gateway reports absent is unpaid."""
        response = self._call_merchant_api("GET", f"/order/{order_id.hex}/domestic")
        # A bare 404 could come from a proxy or a wrong path, which says nothing about the order.
        if response.status_code == HTTPStatus.NOT_FOUND and "ORDER_NOT_FOUND" in response.text:
            return OrderResult(order_id, OrderState.UNPAID)
        result = _convert_result(_parse_response(response, _Result))
        if result.order_id != order_id:
            raise GatewayUnavailableError(f"The answer for order_id={order_id} names another order")
        return result

    def delete_token(self, card_token: str) -> None:
        """Remove `card_token` at the gateway. Removing an unknown token succeeds."""
        body = {"apiOperation": "DELETE_TOKEN", "token": card_token}
        response = self._call_merchant_api("POST", "/token", body)
        if not response.ok and "TOKEN_NOT_FOUND" not in response.text:
            raise GatewayUnavailableError(f"The gateway answered HTTP {response.status_code}")

    def _call_merchant_api(
        self, method: str, path: str, body: Mapping[str, Any] | None = None
    ) -> requests.Response:
        return self._send_request(
            method,
            f"/api/rest/version/32/merchant/{self.merchant_id}{path}",
            json=body,
            headers={"Authorization": f"Bearer {self._fetch_access_token()}"},
        )

    def _fetch_access_token(self) -> str:
        grant = {
            "grant_type": "password",
            "client_id": self.client_id,
            "client_secret": self.client_secret,
            "username": self.username,
            "password": self.password,
        }
        response = self._send_request("POST", "/api/oauth/token", data=grant)
        return _parse_response(response, _AccessToken).access_token

    def _send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        try:
            return requests.request(
                method, self.url + path, timeout=self.timeout_seconds, **options
            )
        except requests.RequestException as error:
            raise GatewayUnavailableError(f"The request failed: {type(error).__name__}") from None


def _parse_response(response: requests.Response, model: type[ModelT]) -> ModelT:
    if not response.ok:
        raise GatewayUnavailableError(f"The gateway answered HTTP {response.status_code}")
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise GatewayUnavailableError(f"The response is not a valid {model.__name__}") from None


def _convert_result(result: _Result) -> OrderResult:
    return OrderResult(
        order_id=result.order_id,
        # An unknown result must never fail a payment that the bank may have charged.
        state=_STATES_BY_RESULT.get(result.result, OrderState.PROCESSING),
        amount=result.amount if result.currency == CURRENCY else None,
        gateway_ref=result.transaction_id,
        card=_parse_card(result.token_result),
    )


def _parse_card(token_result: object) -> TokenizedCard | None:
    """Return None when `token_result` is absent or incomplete: the payment stands without it."""
    try:
        card = _TokenResult.model_validate(token_result)
    except ValidationError:
        return None
    return TokenizedCard(card.token, card.number[:6], card.number[-4:], card.issuer)
