"""The routes that Medivi's server calls."""

import secrets
import time

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from medivi_dev.fake_gateway.gateway import (
    CLIENT_ID,
    CLIENT_SECRET,
    MERCHANT_ID,
    PASSWORD,
    USERNAME,
    FakeGateway,
    Order,
)

ACCESS_TOKEN = "dev-gateway-access-token"
MERCHANT_PATH = f"/rest/version/32/merchant/{MERCHANT_ID}"
# An order of this amount gets a 503, as if the gateway were down.
UNAVAILABLE_AMOUNT = "503503"
EXPECTED_GRANT = {
    "grant_type": "password",
    "client_id": CLIENT_ID,
    "client_secret": CLIENT_SECRET,
    "username": USERNAME,
    "password": PASSWORD,
}


def build_error(cause: str, status: int) -> ResponseReturnValue:
    return {"result": "ERROR", "error": {"cause": cause}}, status


def create_merchant_api_blueprint(gateway: FakeGateway) -> Blueprint:
    blueprint = Blueprint("merchant_api", __name__, url_prefix="/api")

    @blueprint.before_request
    def check_request() -> ResponseReturnValue | None:
        time.sleep(gateway.response_delay_seconds)
        if not gateway.is_available:
            return build_error("SERVER_BUSY", 503)
        is_authorized = request.headers.get("Authorization") == f"Bearer {ACCESS_TOKEN}"
        if MERCHANT_PATH in request.path and not is_authorized:
            return build_error("INVALID_ACCESS_TOKEN", 401)
        return None

    @blueprint.post("/oauth/token")
    def issue_access_token() -> ResponseReturnValue:
        if request.form.to_dict() != EXPECTED_GRANT:
            return build_error("INVALID_GRANT", 400)
        return {"access_token": ACCESS_TOKEN, "token_type": "bearer"}

    @blueprint.post(f"{MERCHANT_PATH}/datakey")
    def create_order() -> ResponseReturnValue:
        body = request.get_json()
        order = Order(body["order"]["id"], body["order"]["amount"])
        if order.amount == UNAVAILABLE_AMOUNT:
            return build_error("SERVER_BUSY", 503)
        if "sourceOfFunds" in body:
            order.card = gateway.find_card_by_token(body["sourceOfFunds"]["token"])
            order.is_card_saved = True
            if order.card is None:
                return build_error("TOKEN_NOT_FOUND", 400)
        gateway.orders.setdefault(order.id, order)
        return {"result": "SUCCESS", "dataKey": order.id, "napasKey": secrets.token_hex(16)}

    @blueprint.get(f"{MERCHANT_PATH}/order/<order_id>/domestic")
    def query_order(order_id: str) -> ResponseReturnValue:
        if order_id not in gateway.orders:
            return build_error("ORDER_NOT_FOUND", 404)
        return gateway.orders[order_id].build_result()

    @blueprint.post(f"{MERCHANT_PATH}/token")
    def delete_token() -> ResponseReturnValue:
        token = request.get_json()["token"]
        if gateway.find_card_by_token(token) is None:
            return build_error("TOKEN_NOT_FOUND", 404)
        gateway.deleted_tokens.add(token)
        return {"result": "SUCCESS"}

    return blueprint
