"""The card password, which is checked only after a tap so that nobody can lock a card remotely."""

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.hashing import hash_pin, is_trivial_pin, verify_pin
from medivi.health_cards.cards import check_card_active, lock_card_row
from medivi.health_cards.errors import (
    CardLockedError,
    CardPasswordUnchangedError,
    InvalidCardPasswordError,
    TrivialCardPasswordError,
)
from medivi.health_cards.events import record_event
from medivi.health_cards.models import CardEventType, CardStatus, HealthCard, TapOperation
from medivi.health_cards.schemas import CardOperationResult, CardPasswordChangeBody
from medivi.health_cards.taps import VerifiedTap, prepare_sync, verify_tap


def _check_password(context: Context, card: HealthCard, password: str) -> None:
    """Commit a failure. After a success the card's row stays locked."""
    lock_card_row(context, card)
    check_card_active(card)
    if verify_pin(context.settings, password, card.password_hash):
        card.password_fail_count = 0
        return
    card.password_fail_count += 1
    max_attempts = context.settings.health_cards.password_max_attempts
    remaining_attempts = max_attempts - card.password_fail_count
    if remaining_attempts > 0:
        context.commit()
        raise InvalidCardPasswordError(remaining_attempts=remaining_attempts)
    card.status = CardStatus.LOCKED
    record_event(context, card, CardEventType.LOCK)
    context.commit()
    raise CardLockedError(remaining_attempts=0)


def verify_password(context: Context, tap: VerifiedTap, password: str) -> None:
    """Commit the result, so that a correct password clears the count even if a refusal follows."""
    _check_password(context, tap.card, password)
    context.commit()


def change_password(
    context: Context, user: CurrentUser, body: CardPasswordChangeBody
) -> CardOperationResult:
    if body.new_password == body.card_password:
        raise CardPasswordUnchangedError(field="newPassword")
    if is_trivial_pin(body.new_password):
        raise TrivialCardPasswordError(field="newPassword")
    tap = verify_tap(context, user, body.tap, TapOperation.CHANGE_PASSWORD, body.card_no)
    _check_password(context, tap.card, body.card_password)
    tap.card.password_hash = hash_pin(context.settings, body.new_password)
    record_event(context, tap.card, CardEventType.PASSWORD_CHANGE)
    context.commit()
    return CardOperationResult(sync=prepare_sync(context, tap))
