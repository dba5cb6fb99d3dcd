"""The operator's command for an order that the gateway's API never resolves."""

from medivi.bank_cards.models import BankCardOrder
from medivi.bank_cards.settlement import fail_order, lock_order
from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.commands import lock_transaction_by_reference
from medivi.ledger.enums import FailureReason
from medivi.operator.errors import CommandRefusedError


def close_bank_card_order(context: Context, reference: str) -> str:
    """Fail the order and stop querying it. A later signed success still tops up the wallet."""
    transaction_id = lock_transaction_by_reference(context, reference).id
    if context.session.get(BankCardOrder, transaction_id) is None:
        raise CommandRefusedError(f"transaction {reference} is not a bank card order")
    order, transaction = lock_order(context, transaction_id)
    if order.next_query_at is None:
        raise CommandRefusedError(
            f"order {reference} is already resolved, with status={transaction.status}"
        )
    if get_now() < order.expires_at and not order.has_amount_mismatch:
        raise CommandRefusedError(
            f"order {reference} can still be paid; retry after {order.expires_at}"
        )
    fail_order(context, order, transaction, FailureReason.CANCELLED)
    order.next_query_at = None
    return f"order {transaction.reference} closed"
