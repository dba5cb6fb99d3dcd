import dataclasses
import json
from uuid import uuid4

import pytest
import responses

from medivi.adapters.card_gateway import (
    GatewayRefusedError,
    GatewayUnavailableError,
    InvalidGatewayMessageError,
    OrderRequest,
    OrderState,
)
from medivi_dev.fake_gateway.cards import REFUSED_CARD, SLOW_CARD, SUCCESS_CARD
from medivi_dev.fake_gateway.gateway import Order, issue_token, sign_result

ORDER_ID = uuid4()
ORDER = OrderRequest(ORDER_ID, 186_000, client_ip="203.0.113.7", device_id="device-1")


@pytest.fixture
def card_gateway(server):
    return server.runtime.adapters.card_gateway


def build_paid_result():
    return Order(
        ORDER_ID.hex, "186000", SUCCESS_CARD, result="SUCCESS", issued_token="t"
    ).build_result()


def change_envelope(form, **changes):
    return {"napasResult": json.dumps(json.loads(form["napasResult"]) | changes)}


def test_new_card_order_asks_the_gateway_to_return_a_token(card_gateway):
    attributes = card_gateway.create_order(ORDER)

    assert attributes["apiOperation"] == "PURCHASE_WITH_RETURNED_TOKEN"
    assert attributes["orderAmount"] == "186000"


def test_saved_card_order_keeps_the_token_out_of_the_page(card_gateway):
    token = issue_token(SUCCESS_CARD)

    attributes = card_gateway.create_order(dataclasses.replace(ORDER, card_token=token))

    assert attributes["apiOperation"] == "PURCHASE_OTP"
    assert token not in attributes.values()


def test_order_with_a_deleted_token_is_refused(card_gateway):
    token = issue_token(SUCCESS_CARD)
    card_gateway.delete_token(token)

    with pytest.raises(GatewayRefusedError):
        card_gateway.create_order(dataclasses.replace(ORDER, card_token=token))


def test_deleting_a_token_twice_succeeds(card_gateway, fake_gateway):
    token = issue_token(SUCCESS_CARD)

    card_gateway.delete_token(token)
    card_gateway.delete_token(token)

    assert fake_gateway.deleted_tokens == {token}


@pytest.mark.parametrize(
    ("card", "expected_state"),
    [
        (SUCCESS_CARD, OrderState.PAID),
        (REFUSED_CARD, OrderState.DECLINED),
        (SLOW_CARD, OrderState.PROCESSING),
    ],
)
def test_query_reports_the_state_of_the_charge(card_gateway, fake_gateway, card, expected_state):
    card_gateway.create_order(ORDER)
    fake_gateway.charge_card(fake_gateway.orders[ORDER_ID.hex], card)

    result = card_gateway.query_order(ORDER_ID)

    assert (result.state, result.amount) == (expected_state, 186_000)


def test_query_reports_an_absent_order_as_unpaid(card_gateway):
    assert card_gateway.query_order(uuid4()).state is OrderState.UNPAID


def test_a_404_from_a_wrong_path_is_not_an_absent_order(card_gateway):
    with pytest.raises(GatewayUnavailableError):
        dataclasses.replace(card_gateway, merchant_id="OTHER").query_order(ORDER_ID)


def test_wrong_credentials_are_not_a_refusal_of_the_order(card_gateway):
    with pytest.raises(GatewayUnavailableError):
        dataclasses.replace(card_gateway, password="wrong").create_order(ORDER)


@responses.activate
def test_connection_error_exposes_neither_the_url_nor_its_cause(card_gateway):
    with pytest.raises(GatewayUnavailableError) as caught:
        card_gateway.query_order(ORDER_ID)

    assert str(caught.value) == "The request failed: ConnectionError"
    assert caught.value.__suppress_context__


@pytest.mark.parametrize("change_case", [str.lower, str.upper])
def test_checksum_is_accepted_in_either_case(card_gateway, change_case):
    form = sign_result(build_paid_result())
    checksum = change_case(json.loads(form["napasResult"])["checksum"])

    result = card_gateway.parse_message(change_envelope(form, checksum=checksum))

    assert result.state is OrderState.PAID


@pytest.mark.parametrize("changes", [{"checksum": "0" * 64}, {"checksum": "đ"}, {"data": "e30="}])
def test_changed_envelope_is_invalid(card_gateway, changes):
    with pytest.raises(InvalidGatewayMessageError):
        card_gateway.parse_message(change_envelope(sign_result(build_paid_result()), **changes))


@pytest.mark.parametrize("form", [{}, {"napasResult": "[]"}, {"napasResult": "{"}, sign_result({})])
def test_malformed_message_is_invalid(card_gateway, form):
    with pytest.raises(InvalidGatewayMessageError):
        card_gateway.parse_message(form)


@pytest.mark.parametrize("amount", ["186000", "186000.00", 186000, 186000.0])
def test_checksum_is_verified_before_the_amount_is_converted(card_gateway, amount):
    result = build_paid_result()
    result["paymentResult"]["order"]["amount"] = amount

    assert card_gateway.parse_message(sign_result(result)).amount == 186_000


def test_amount_in_another_currency_matches_no_order(card_gateway):
    result = build_paid_result()
    result["paymentResult"]["order"]["currency"] = "USD"

    assert card_gateway.parse_message(sign_result(result)).amount is None


def test_unknown_result_is_treated_as_still_processing(card_gateway):
    result = build_paid_result()
    result["paymentResult"]["result"] = "UNDER_REVIEW"

    assert card_gateway.parse_message(sign_result(result)).state is OrderState.PROCESSING


def test_failed_tokenization_leaves_the_payment_paid(card_gateway):
    result = build_paid_result() | {"tokenResult": {"result": "FAILURE"}}

    parsed = card_gateway.parse_message(sign_result(result))

    assert (parsed.state, parsed.card) == (OrderState.PAID, None)


def test_unmasked_card_number_is_cut_to_its_bin_and_last_digits(card_gateway):
    result = build_paid_result()
    result["tokenResult"]["card"]["number"] = SUCCESS_CARD.number

    card = card_gateway.parse_message(sign_result(result)).card

    assert dataclasses.astuple(card) == ("t", "970436", "0018", "Vietcombank")


def test_slow_response_is_an_unknown_outcome(card_gateway, fake_gateway):
    fake_gateway.response_delay_seconds = 1

    with pytest.raises(GatewayUnavailableError, match="ReadTimeout"):
        dataclasses.replace(card_gateway, timeout_seconds=0.05).query_order(ORDER_ID)
