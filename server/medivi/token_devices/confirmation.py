"""Checks the time-based code and the PIN.

A wrong PIN commits its failure count, so call these before the use case writes anything. After a
correct PIN the token row stays locked until the caller's transaction ends.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update

from medivi.clock import get_now
from medivi.context import Context
from medivi.database import get_table
from medivi.hashing import verify_pin
from medivi.localization import LocalizedText
from medivi.notifications.records import NotificationTemplate, notify_users
from medivi.token_devices.errors import (
    InvalidPinError,
    InvalidTotpCodeError,
    TokenLockedError,
    TokenNotEnrolledError,
    TotpCodeSpentError,
)
from medivi.token_devices.models import TokenDevice
from medivi.token_devices.schemas import Confirmation
from medivi.token_devices.totp import derive_secret, find_time_steps

_TOKEN_LOCKED = NotificationTemplate(
    LocalizedText(en="Token locked", vi="Token bị tạm khóa"), TokenLockedError.message
)

# Three steps are accepted at a time, so older ones need not be remembered.
_REMEMBERED_STEP_COUNT = 3


class Token(NamedTuple):
    user_id: UUID
    device_id: str
    secret_ref: str
    pin_hash: str
    spent_time_steps: list[int]
    failed_count: int
    locked_until: datetime | None
    restricted_since: datetime | None
    restricted_until: datetime | None


_devices = get_table(TokenDevice)
_is_owner = _devices.c.user_id == bindparam("owner_id")
_LOCK_TOKEN = (
    select(*(_devices.c[name] for name in Token._fields)).where(_is_owner).with_for_update()
)
_UPDATE_TOKEN = update(_devices).where(_is_owner)


def filter_future(instant: datetime | None) -> datetime | None:
    return instant if instant and instant > get_now() else None


def update_token(context: Context, user_id: UUID, **values: object) -> None:
    context.session.execute(_UPDATE_TOKEN, {"owner_id": user_id, **values})


def lock_token_row(context: Context, user_id: UUID) -> Token | None:
    """Serialise the user's PIN checks, so that concurrent guesses are all counted."""
    row = context.session.execute(_LOCK_TOKEN, {"owner_id": user_id}).one_or_none()
    if row is None:
        return None
    if filter_future(row.locked_until):
        raise TokenLockedError(locked_until=row.locked_until, remaining_attempts=0)
    return Token(*row)


def check_pin(context: Context, token: Token, pin: str) -> None:
    settings = context.settings
    if verify_pin(settings, pin, token.pin_hash):
        return
    remaining_attempts = settings.pin_max_attempts - token.failed_count - 1
    if remaining_attempts > 0:
        update_token(context, token.user_id, failed_count=token.failed_count + 1)
        context.commit()
        raise InvalidPinError(remaining_attempts=remaining_attempts)
    locked_until = get_now() + settings.token_lock_duration
    update_token(context, token.user_id, failed_count=0, locked_until=locked_until)
    notify_users(context, [token.user_id], _TOKEN_LOCKED, locked_until=locked_until)
    context.commit()
    raise TokenLockedError(locked_until=locked_until, remaining_attempts=0)


def _find_unspent_time_step(context: Context, token: Token, totp_code: str) -> int:
    time_steps = find_time_steps(derive_secret(context.settings, token.secret_ref), totp_code)
    if not time_steps:
        raise InvalidTotpCodeError
    unspent_steps = [step for step in time_steps if step not in token.spent_time_steps]
    if not unspent_steps:
        raise TotpCodeSpentError
    return unspent_steps[0]


def verify_confirmation(context: Context, user_id: UUID, confirmation: Confirmation) -> Token:
    """The time step is spent only if the caller's transaction commits."""
    token = lock_token_row(context, user_id)
    if token is None or token.device_id != confirmation.device_id:
        raise TokenNotEnrolledError
    # The code comes first, so that only the enrolled phone can fail the PIN.
    time_step = _find_unspent_time_step(context, token, confirmation.totp_code)
    check_pin(context, token, confirmation.pin)
    if token.failed_count:
        # Committed apart, so that a correct PIN clears the count even if the use case is refused.
        update_token(context, user_id, failed_count=0)
        context.commit()
        return verify_confirmation(context, user_id, confirmation)
    spent_time_steps = sorted([*token.spent_time_steps, time_step])[-_REMEMBERED_STEP_COUNT:]
    update_token(context, user_id, spent_time_steps=spent_time_steps)
    return token
