"""Creates and reads bank card payments and top-ups. Nothing here calls the gateway."""

from datetime import datetime
from uuid import UUID

from medivi.adapters.card_gateway import GATEWAY_NAME
from medivi.auth.current_user import CurrentUser
from medivi.bank_cards.card_book import find_card
from medivi.bank_cards.errors import SavedCardNotFoundError
from medivi.bank_cards.links import build_checkout_url, build_return_url
from medivi.bank_cards.models import BankCardOrder
from medivi.bank_cards.schemas import (
    BankCardPayment,
    BankCardPaymentRequest,
    BankCardTopUpRequest,
    Checkout,
)
from medivi.clock import get_now
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.ledger.enums import SourceType, TransactionStatus, TransactionType
from medivi.ledger.models import Transaction
from medivi.ledger.movements import Movement, Source
from medivi.ledger.posting import post_pending_transaction
from medivi.ledger.statements import get_user_transaction
from medivi.payments.service import PreparedPayment, post_payment, prepare_payment
from medivi.text import mask_number
from medivi.token_devices.authorization import authorize_debit, build_idempotent_request
from medivi.wallets.holders import build_wallet_destination

# A new card is known only once the gateway reports a success.
_NEW_CARD = Source(SourceType.BANK_CARD, ref="••••", name=GATEWAY_NAME)


def _build_source(context: Context, user: CurrentUser, saved_card_id: UUID | None) -> Source:
    if saved_card_id is None:
        return _NEW_CARD
    card = find_card(context, user.id, saved_card_id)
    if card is None:
        raise SavedCardNotFoundError(field="savedCardId")
    return Source(
        SourceType.BANK_CARD, card.masked_pan, card.bank_name, mask_number(card.masked_pan)
    )


def _get_expiry_time(context: Context) -> datetime:
    return get_now() + context.settings.bank_cards.order_lifetime


def _add_order(
    context: Context,
    user: CurrentUser,
    transaction: Transaction,
    device_id: str,
    saved_card_id: UUID | None,
) -> Transaction:
    context.session.add(
        BankCardOrder(
            transaction_id=transaction.id,
            user_id=user.id,
            device_id=device_id,
            saved_card_id=saved_card_id,
            expires_at=transaction.expires_at,
            next_query_at=transaction.expires_at,
        )
    )
    return transaction


def post_card_payment(
    context: Context,
    user: CurrentUser,
    payment: PreparedPayment,
    device_id: str,
    saved_card_id: UUID | None,
) -> Transaction:
    source = _build_source(context, user, saved_card_id)
    transaction = post_payment(context, user, payment, source, _get_expiry_time(context))
    return _add_order(context, user, transaction, device_id, saved_card_id)


def post_card_top_up(
    context: Context, user: CurrentUser, amount: int, device_id: str, saved_card_id: UUID | None
) -> Transaction:
    movement = Movement(
        TransactionType.TOPUP,
        amount,
        _build_source(context, user, saved_card_id),
        build_wallet_destination(user),
        initiator_account_id=user.wallet_account_id,
        expires_at=_get_expiry_time(context),
    )
    transaction = post_pending_transaction(context, movement)
    return _add_order(context, user, transaction, device_id, saved_card_id)


def start_payment(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: BankCardPaymentRequest
) -> Transaction:
    return authorize_debit(
        context,
        user,
        build_idempotent_request(context, user, idempotency_key, body),
        body.confirmation,
        prepare=lambda: prepare_payment(
            context, body.pharmacy_code, body.amount, body.note, body.qr_payload
        ),
        post=lambda payment: post_card_payment(
            context, user, payment, body.confirmation.device_id, body.saved_card_id
        ),
    ).transaction


def start_top_up(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: BankCardTopUpRequest
) -> Transaction:
    return authorize_debit(
        context,
        user,
        build_idempotent_request(context, user, idempotency_key, body),
        body.confirmation,
        prepare=lambda: body.amount,
        post=lambda amount: post_card_top_up(
            context, user, amount, body.confirmation.device_id, body.saved_card_id
        ),
    ).transaction


def get_user_order(context: Context, user: CurrentUser, transaction_id: UUID) -> BankCardOrder:
    order = context.session.get(BankCardOrder, transaction_id)
    if order is None or order.user_id != user.id:
        raise NotFoundError
    return order


def is_awaiting_payer(order: BankCardOrder, status: TransactionStatus) -> bool:
    return (
        status is TransactionStatus.PENDING
        and not order.is_processing
        and not order.has_amount_mismatch
        and get_now() < order.expires_at
    )


def get_payment(context: Context, user: CurrentUser, transaction_id: UUID) -> BankCardPayment:
    order = get_user_order(context, user, transaction_id)
    transaction = get_user_transaction(context, user, transaction_id)
    checkout = None
    if is_awaiting_payer(order, transaction.status):
        checkout = Checkout(
            url=build_checkout_url(context.settings, transaction_id),
            return_url=build_return_url(transaction_id),
        )
    return BankCardPayment(**dict(transaction), checkout=checkout)
