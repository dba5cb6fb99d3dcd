"""Reading, linking and unlinking a card, and its limits."""

from sqlalchemy import exists, select

from medivi.auth.current_user import CurrentUser
from medivi.clock import get_now
from medivi.context import Context
from medivi.health_cards.cards import (
    check_card_active,
    find_linked_card,
    get_linked_card,
    lock_card_row,
)
from medivi.health_cards.errors import (
    CardAlreadyLinkedError,
    CardLimitOutOfRangeError,
    PendingCardTransactionError,
    WalletAlreadyLinkedError,
)
from medivi.health_cards.events import record_event
from medivi.health_cards.models import CardEventType, HealthCard, TapOperation
from medivi.health_cards.passwords import verify_password
from medivi.health_cards.schemas import (
    CardLimitsBody,
    CardLinkBody,
    CardOperationResult,
    CardReadResult,
    HealthCardResponse,
    TapProof,
)
from medivi.health_cards.taps import prepare_sync, verify_tap
from medivi.ledger.accounts import Limits, get_account, set_account_limits
from medivi.ledger.enums import TransactionStatus
from medivi.ledger.limits import get_usage
from medivi.ledger.models import Transaction
from medivi.token_devices.confirmation import verify_confirmation
from medivi.token_devices.restriction import check_restriction
from medivi.token_devices.schemas import Confirmation


def describe_card(context: Context, card: HealthCard) -> HealthCardResponse:
    account = get_account(context, card.account_id)
    return HealthCardResponse(
        id=card.id,
        card_no=card.card_no,
        holder_name=card.holder_name,
        status=card.status,
        balance=account.balance,
        per_tx_limit=account.per_tx_limit,
        daily_limit=account.daily_limit,
        used_today=get_usage(context, account.id).today,
        minimum_amount=context.settings.minimum_amount,
        maximum_per_tx_limit=context.settings.health_cards.per_tx_limit,
        maximum_daily_limit=context.settings.health_cards.daily_limit,
        linked_at=card.linked_at,
    )


def read_card(context: Context, user: CurrentUser, proof: TapProof) -> CardReadResult:
    tap = verify_tap(context, user, proof, TapOperation.READ)
    record_event(context, tap.card, CardEventType.READ)
    link_state = {None: "none", user.wallet_id: "own"}.get(tap.card.linked_wallet_id, "other")
    return CardReadResult(sync=prepare_sync(context, tap), link_state=link_state)


def _confirm_change(context: Context, user: CurrentUser, confirmation: Confirmation) -> None:
    """The token's row stays locked, which serialises all changes to this wallet's link."""
    check_restriction(context, user, verify_confirmation(context, user.id, confirmation))


def _check_linkable(context: Context, user: CurrentUser, card: HealthCard) -> None:
    if find_linked_card(context, user):
        raise WalletAlreadyLinkedError
    if card.linked_wallet_id:
        raise CardAlreadyLinkedError
    check_card_active(card)


def link_card(context: Context, user: CurrentUser, body: CardLinkBody) -> CardOperationResult:
    tap = verify_tap(context, user, body.tap, TapOperation.LINK, body.card_no)
    card = tap.card
    # Checked before the password too, so that a link that cannot succeed costs no attempt.
    _check_linkable(context, user, card)
    verify_password(context, tap, body.card_password)
    _confirm_change(context, user, body.confirmation)
    lock_card_row(context, card)
    _check_linkable(context, user, card)
    card.linked_wallet_id = user.wallet_id
    card.linked_at = get_now()
    record_event(context, card, CardEventType.LINK)
    context.commit()
    return CardOperationResult(sync=prepare_sync(context, tap))


def unlink_card(context: Context, user: CurrentUser, confirmation: Confirmation) -> None:
    """Needs no tap and accepts a locked card, so that a lost card can be removed."""
    _confirm_change(context, user, confirmation)
    card = get_linked_card(context, user)
    has_pending_debit = exists().where(
        Transaction.source_account_id == card.account_id,
        Transaction.status == TransactionStatus.PENDING,
    )
    if context.session.scalar(select(has_pending_debit)):
        raise PendingCardTransactionError
    card.linked_wallet_id = None
    card.linked_at = None
    record_event(context, card, CardEventType.UNLINK)


def set_card_limits(
    context: Context, user: CurrentUser, body: CardLimitsBody
) -> HealthCardResponse:
    minimum = context.settings.minimum_amount
    maximums = context.settings.health_cards
    for field, limit, maximum in (
        ("perTxLimit", body.per_tx_limit, maximums.per_tx_limit),
        ("dailyLimit", body.daily_limit, maximums.daily_limit),
    ):
        if not minimum <= limit <= maximum:
            raise CardLimitOutOfRangeError(field=field, minimum=minimum, limit=maximum)
    _confirm_change(context, user, body.confirmation)
    card = get_linked_card(context, user)
    check_card_active(card)
    set_account_limits(context, card.account_id, Limits(body.per_tx_limit, body.daily_limit))
    record_event(context, card, CardEventType.LIMIT_CHANGE)
    return describe_card(context, card)
