"""Registers an order at the gateway when the payer first opens its checkout page."""

from uuid import UUID

from medivi.adapters.card_gateway import GatewayRefusedError, OrderRequest
from medivi.bank_cards.card_book import find_card
from medivi.bank_cards.models import BankCardOrder
from medivi.bank_cards.orders import is_awaiting_payer
from medivi.bank_cards.settlement import fail_order, lock_order
from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.enums import FailureReason
from medivi.ledger.models import Transaction


def open_checkout(context: Context, transaction_id: UUID, client_ip: str) -> dict[str, str] | None:
    """Return the attributes of the gateway's widget, or None if the order cannot be paid now.

    A reload gets the same attributes, so an order is never open twice. Raises
    `GatewayUnavailableError`, after which the payer may reload.
    """
    order = context.session.get_one(BankCardOrder, transaction_id)
    transaction = context.session.get_one(Transaction, transaction_id)
    if not is_awaiting_payer(order, transaction.status):
        return None
    if order.widget_attributes is not None:
        return order.widget_attributes

    card = find_card(context, order.user_id, order.saved_card_id)
    card_token = card.gateway_token_ref if card else None
    request = OrderRequest(
        transaction_id, transaction.amount, client_ip, order.device_id, card_token
    )
    context.commit()
    try:
        attributes = context.adapters.card_gateway.create_order(request)
    except GatewayRefusedError:
        attributes = None

    # A second page load, a cancellation or the expiry may have committed during the call.
    order, transaction = lock_order(context, transaction_id)
    if not is_awaiting_payer(order, transaction.status):
        return None
    if order.widget_attributes is None:
        if attributes is None:
            fail_order(context, order, transaction, FailureReason.DECLINED)
        else:
            order.widget_attributes = attributes
            order.next_query_at = get_now() + context.settings.bank_cards.query_interval
    return order.widget_attributes
