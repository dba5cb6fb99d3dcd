"""The card operations that move money. Each needs a tap and the token."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from medivi.adapters.bank import BankAccount
from medivi.auth.current_user import CurrentUser
from medivi.bank_payouts.beneficiaries import build_bank_destination, fetch_holder_name
from medivi.bank_payouts.service import post_payout, send_payout
from medivi.context import Context
from medivi.health_cards.cards import (
    build_card_destination,
    build_card_source,
    check_card_active,
    lock_card_row,
)
from medivi.health_cards.errors import CardMismatchError
from medivi.health_cards.events import record_financial_event
from medivi.health_cards.models import HealthCard, TapOperation
from medivi.health_cards.passwords import verify_password
from medivi.health_cards.schemas import (
    CardLoadBody,
    CardMovementRequest,
    CardMovementResult,
    CardPaymentBody,
    CardToWalletBody,
    CardWithdrawalBody,
)
from medivi.health_cards.taps import VerifiedTap, prepare_sync, verify_tap
from medivi.ledger.enums import TransactionType
from medivi.ledger.models import Transaction
from medivi.ledger.movements import Destination, Movement
from medivi.ledger.posting import post_transaction
from medivi.ledger.statements import get_user_transaction
from medivi.payments.service import post_payment, prepare_payment
from medivi.token_devices.authorization import authorize_debit, build_idempotent_request
from medivi.wallets.holders import build_wallet_destination, build_wallet_source


@dataclass(frozen=True)
class _PreparedMovement:
    tap: VerifiedTap
    post: Callable[[], Transaction]


def _check_linked(user: CurrentUser, card: HealthCard) -> None:
    if card.linked_wallet_id != user.wallet_id:
        raise CardMismatchError


def _verify_linked_tap(
    context: Context, user: CurrentUser, body: CardMovementRequest, operation: TapOperation
) -> VerifiedTap:
    tap = verify_tap(context, user, body.tap, operation)
    _check_linked(user, tap.card)
    return tap


def _run_movement(
    context: Context,
    user: CurrentUser,
    idempotency_key: UUID,
    body: CardMovementRequest,
    prepare: Callable[[], _PreparedMovement],
    after_commit: Callable[[Transaction], None] | None = None,
) -> CardMovementResult:
    """A replayed key runs neither `prepare` nor `after_commit`, and returns no sync."""
    posted_taps: list[VerifiedTap] = []

    def post(movement: _PreparedMovement) -> Transaction:
        # The card may have been locked or unlinked since its tap was verified.
        card = movement.tap.card
        lock_card_row(context, card)
        check_card_active(card)
        if not isinstance(body, CardLoadBody):
            _check_linked(user, card)
        transaction = movement.post()
        record_financial_event(context, card, transaction)
        posted_taps.append(movement.tap)
        return transaction

    request = build_idempotent_request(context, user, idempotency_key, body)
    result = authorize_debit(context, user, request, body.confirmation, prepare=prepare, post=post)
    if after_commit and not result.is_replay:
        after_commit(result.transaction)
    return CardMovementResult(
        transaction=get_user_transaction(context, user, result.transaction.id),
        sync=None if result.is_replay else prepare_sync(context, posted_taps[0]),
    )


def _build_debit(
    user: CurrentUser,
    card: HealthCard,
    transaction_type: TransactionType,
    amount: int,
    destination: Destination,
) -> Movement:
    source = build_card_source(card)
    return Movement(transaction_type, amount, source, destination, user.wallet_account_id)


def load_card(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardLoadBody
) -> CardMovementResult:
    def prepare() -> _PreparedMovement:
        tap = verify_tap(context, user, body.tap, TapOperation.LOAD, body.card_no)
        movement = Movement(
            TransactionType.CARD_LOAD,
            body.amount,
            build_wallet_source(user),
            build_card_destination(tap.card),
            user.wallet_account_id,
        )
        return _PreparedMovement(tap, lambda: post_transaction(context, movement))

    return _run_movement(context, user, idempotency_key, body, prepare)


def pay_by_card(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardPaymentBody
) -> CardMovementResult:
    def prepare() -> _PreparedMovement:
        tap = _verify_linked_tap(context, user, body, TapOperation.PAY)
        payment = prepare_payment(
            context, body.pharmacy_code, body.amount, body.note, body.qr_payload
        )
        source = build_card_source(tap.card)
        return _PreparedMovement(tap, lambda: post_payment(context, user, payment, source))

    return _run_movement(context, user, idempotency_key, body, prepare)


def move_to_wallet(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardToWalletBody
) -> CardMovementResult:
    def prepare() -> _PreparedMovement:
        tap = _verify_linked_tap(context, user, body, TapOperation.TO_WALLET)
        verify_password(context, tap, body.card_password)
        wallet = build_wallet_destination(user)
        movement = _build_debit(user, tap.card, TransactionType.CARD_TO_WALLET, body.amount, wallet)
        return _PreparedMovement(tap, lambda: post_transaction(context, movement))

    return _run_movement(context, user, idempotency_key, body, prepare)


def withdraw_to_bank(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardWithdrawalBody
) -> CardMovementResult:
    account = BankAccount(body.bank_bin, body.account_no)

    def prepare() -> _PreparedMovement:
        tap = _verify_linked_tap(context, user, body, TapOperation.WITHDRAW)
        verify_password(context, tap, body.card_password)
        bank = build_bank_destination(account, fetch_holder_name(context, account))
        movement = _build_debit(user, tap.card, TransactionType.CARD_WITHDRAW, body.amount, bank)
        return _PreparedMovement(tap, lambda: post_payout(context, movement))

    def send(transaction: Transaction) -> None:
        send_payout(context, transaction, account)

    return _run_movement(context, user, idempotency_key, body, prepare, after_commit=send)
