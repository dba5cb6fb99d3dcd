"""Applies what the gateway says about an order. Every path holds the transaction's lock."""

from collections.abc import Mapping
from uuid import UUID

from medivi.adapters.card_gateway import (
    GATEWAY_NAME,
    InvalidGatewayMessageError,
    OrderResult,
    OrderState,
)
from medivi.bank_cards.card_book import save_card
from medivi.bank_cards.models import BankCardOrder
from medivi.clock import get_now
from medivi.context import Context
from medivi.ledger.accounts import lock_accounts
from medivi.ledger.enums import FailureReason, SourceType, TransactionStatus, TransactionType
from medivi.ledger.models import Transaction
from medivi.ledger.movements import Movement, Source
from medivi.ledger.posting import post_transaction
from medivi.ledger.transitions import fail_transaction, lock_transaction, settle_transaction
from medivi.mail.outbox import queue_operator_mail
from medivi.text import mask_number
from medivi.wallets.holders import build_wallet_destination, get_holder

_FAILURE_REASONS = {
    OrderState.DECLINED: FailureReason.DECLINED,
    OrderState.CANCELLED: FailureReason.CANCELLED,
}


def lock_order(context: Context, transaction_id: UUID) -> tuple[BankCardOrder, Transaction]:
    transaction = lock_transaction(context, transaction_id)
    order = context.session.get_one(
        BankCardOrder, transaction_id, with_for_update=True, populate_existing=True
    )
    return order, transaction


def fail_order(
    context: Context, order: BankCardOrder, transaction: Transaction, reason: FailureReason
) -> None:
    """Fail `transaction` unless another message or query has already resolved it."""
    if transaction.status is not TransactionStatus.PENDING:
        return
    fail_transaction(context, transaction, reason)
    final_query_time = get_now() + context.settings.bank_cards.final_query_delay
    order.next_query_at = final_query_time if order.widget_attributes else None


def apply_result(
    context: Context, order: BankCardOrder, transaction: Transaction, result: OrderResult
) -> None:
    """Act on `result`. A repeated or outdated result changes nothing."""
    is_credited = transaction.status in (TransactionStatus.SUCCESS, TransactionStatus.REVERSED)
    if is_credited or order.late_top_up_id is not None:
        return
    order.is_processing = result.state is OrderState.PROCESSING
    if result.state in _FAILURE_REASONS:
        fail_order(context, order, transaction, _FAILURE_REASONS[result.state])
    elif result.state is OrderState.PAID and result.amount != transaction.amount:
        _report_amount_mismatch(context, order, transaction, result)
    elif result.state is OrderState.PAID:
        _credit_charge(context, order, transaction, result)


def apply_message(context: Context, form: Mapping[str, str]) -> None:
    """Verify and apply a result that the browser or the gateway's server posted."""
    result = context.adapters.card_gateway.parse_message(form)
    if context.session.get(BankCardOrder, result.order_id) is None:
        raise InvalidGatewayMessageError(f"No order has order_id={result.order_id}")
    apply_result(context, *lock_order(context, result.order_id), result)


def _credit_charge(
    context: Context, order: BankCardOrder, transaction: Transaction, result: OrderResult
) -> None:
    lock_accounts(context, [transaction.initiator_account_id, transaction.dest_account_id])
    transaction.gateway_ref = result.gateway_ref
    if result.card:
        card = save_card(context, order.user_id, result.card)
        transaction.source_ref = card.masked_pan
        transaction.source_detail = mask_number(card.masked_pan)
        # A payment's `source_name` is the payer, whom the pharmacy sees.
        if transaction.type is TransactionType.TOPUP:
            transaction.source_name = card.bank_name
    if transaction.status is TransactionStatus.PENDING:
        settle_transaction(context, transaction)
    else:
        order.late_top_up_id = _post_late_top_up(context, order, transaction).id
    order.has_amount_mismatch = False
    order.next_query_at = None


def _post_late_top_up(context: Context, order: BankCardOrder, failed: Transaction) -> Transaction:
    """The payer may have paid another way by now, so the money goes to them, not the pharmacy."""
    # Without an initiator no limit applies, and the notification explains the late charge.
    movement = Movement(
        TransactionType.TOPUP,
        failed.amount,
        Source(SourceType.BANK_CARD, failed.source_ref, GATEWAY_NAME, failed.source_detail),
        build_wallet_destination(get_holder(context, order.user_id)),
        note=failed.reference,
        gateway_ref=failed.gateway_ref,
    )
    return post_transaction(context, movement)


def _report_amount_mismatch(
    context: Context, order: BankCardOrder, transaction: Transaction, result: OrderResult
) -> None:
    if order.has_amount_mismatch:
        return
    order.has_amount_mismatch = True
    # The operator's view lists only scheduled orders, and the final query may already have run.
    order.next_query_at = get_now() + context.settings.bank_cards.query_interval
    queue_operator_mail(
        context,
        f"Amount mismatch in bank card payment {transaction.reference}",
        f"The gateway reports order {order.transaction_id.hex} as paid with "
        f"amount={result.amount}, but the order has amount={transaction.amount}. "
        "Nothing was credited. Ask the gateway to correct or refund the charge. After a refund:\n\n"
        f"SELECT operator.close_bank_card_order('{transaction.reference}');",
    )
