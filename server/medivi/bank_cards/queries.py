"""Asks the gateway about orders whose result has not arrived."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select

from medivi.adapters.card_gateway import GatewayUnavailableError, OrderResult, OrderState
from medivi.auth.current_user import CurrentUser
from medivi.bank_cards.errors import PaymentOutcomeUnknownError
from medivi.bank_cards.models import BankCardOrder
from medivi.bank_cards.orders import get_user_order
from medivi.bank_cards.settlement import apply_result, fail_order, lock_order
from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.enums import FailureReason, TransactionStatus
from medivi.ledger.models import Transaction

logger = structlog.get_logger()


def _query_gateway(context: Context, order: BankCardOrder) -> OrderResult | None:
    """Commit, so that no lock spans the call, and return None if the gateway gives no answer."""
    context.commit()
    if order.widget_attributes is None:
        return OrderResult(order.transaction_id, OrderState.UNPAID)
    try:
        return context.adapters.card_gateway.query_order(order.transaction_id)
    except GatewayUnavailableError as error:
        logger.warning("order_query_failed", order_id=str(order.transaction_id), reason=str(error))
        return None


def _claim_due_order(context: Context, due_time: datetime) -> BankCardOrder | None:
    """Scheduling the next query is the claim: if this worker dies, another one retries then."""
    order = context.session.scalar(
        select(BankCardOrder)
        .where(BankCardOrder.next_query_at <= due_time)
        .order_by(BankCardOrder.next_query_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if order is not None:
        now = get_now()
        next_query_at = now + context.settings.bank_cards.query_interval
        is_expired = order.expires_at <= now
        order.next_query_at = next_query_at if is_expired else min(next_query_at, order.expires_at)
    return order


def _apply_scheduled_result(context: Context, result: OrderResult, query_time: datetime) -> None:
    order, transaction = lock_order(context, result.order_id)
    is_final_query = (
        transaction.status is TransactionStatus.FAILED and query_time > order.expires_at
    )
    apply_result(context, order, transaction, result)
    if is_final_query and result.state not in (OrderState.PROCESSING, OrderState.PAID):
        order.next_query_at = None
    elif result.state is OrderState.UNPAID and query_time >= order.expires_at:
        fail_order(context, order, transaction, FailureReason.EXPIRED)


def query_due_orders(context: Context) -> None:
    start_time = get_now()
    while order := _claim_due_order(context, start_time):
        if result := _query_gateway(context, order):
            _apply_scheduled_result(context, result, start_time)
        context.commit()


def cancel_order(context: Context, user: CurrentUser, transaction_id: UUID) -> None:
    """Fail the payment if the gateway reports it unpaid; otherwise apply its real outcome."""
    order = get_user_order(context, user, transaction_id)
    if context.session.get_one(Transaction, transaction_id).status is not TransactionStatus.PENDING:
        return
    result = _query_gateway(context, order)
    if result is None:
        raise PaymentOutcomeUnknownError
    order, transaction = lock_order(context, transaction_id)
    apply_result(context, order, transaction, result)
    if result.state is OrderState.UNPAID:
        fail_order(context, order, transaction, FailureReason.CANCELLED)
    context.commit()
    if transaction.status is TransactionStatus.PENDING:
        raise PaymentOutcomeUnknownError
