"""The routes that the payer's browser and the gateway call. They have no session."""

from http import HTTPStatus
from uuid import UUID

import structlog
from flask import Blueprint, Response, request
from flask.typing import ResponseReturnValue

from medivi.adapters.card_gateway import GatewayUnavailableError, InvalidGatewayMessageError
from medivi.api.request_language import get_request_language
from medivi.api.runtime import get_runtime
from medivi.bank_cards import pages
from medivi.bank_cards.checkout import open_checkout
from medivi.bank_cards.links import is_valid_signature
from medivi.bank_cards.settlement import apply_message

logger = structlog.get_logger()

checkout_blueprint = Blueprint(
    "checkout",
    __name__,
    url_prefix="/checkout",
    template_folder="templates",
    static_folder="static",
)
gateway_blueprint = Blueprint("card_gateway", __name__, url_prefix="/card-gateway")


@checkout_blueprint.after_request
def add_page_headers(response: Response) -> Response:
    gateway_url = get_runtime().settings.card_gateway_url
    # The widget may style itself inline and may frame the page of the payer's bank.
    response.headers["Content-Security-Policy"] = (
        f"default-src 'self' {gateway_url}; style-src 'self' 'unsafe-inline' {gateway_url}; "
        f"frame-src {gateway_url} https:; frame-ancestors 'none'; base-uri 'none'"
    )
    response.headers["Referrer-Policy"] = "strict-origin"
    return response


def _apply_posted_message() -> bool:
    """Return False, having changed nothing, if the message is not valid."""
    try:
        with get_runtime().open_context() as context:
            apply_message(context, request.form)
    except InvalidGatewayMessageError as error:
        logger.warning("gateway_message_invalid", reason=str(error))
        return False
    return True


@checkout_blueprint.route("/<uuid:transaction_id>/<signature>", methods=["GET", "POST"])
def show_checkout(transaction_id: UUID, signature: str) -> ResponseReturnValue:
    """GET shows the card form, which posts the gateway's result back to the same URL."""
    if not is_valid_signature(get_runtime().settings, transaction_id, signature):
        return pages.render_invalid_link(get_request_language()), HTTPStatus.NOT_FOUND
    with get_runtime().open_context() as context:
        if request.method == "POST":
            _apply_posted_message()
            return pages.render_status(context, transaction_id)
        try:
            attributes = open_checkout(context, transaction_id, request.remote_addr or "")
        except GatewayUnavailableError as error:
            logger.warning("order_not_registered", order_id=str(transaction_id), reason=str(error))
            page = pages.render_gateway_unavailable(context, transaction_id)
            return page, HTTPStatus.SERVICE_UNAVAILABLE
        if attributes is None:
            return pages.render_status(context, transaction_id)
        return pages.render_card_form(context, transaction_id, attributes)


@gateway_blueprint.post("/notifications")
def receive_notification() -> ResponseReturnValue:
    return "", HTTPStatus.OK if _apply_posted_message() else HTTPStatus.BAD_REQUEST
