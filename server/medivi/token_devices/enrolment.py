"""First setup, a change of PIN or phone, and Forgot PIN."""

import math
import secrets
from base64 import b32encode
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from medivi.auth.current_user import CurrentUser
from medivi.auth.models import OtpPurpose
from medivi.auth.otp import consume_otp, send_otp
from medivi.auth.schemas import OtpResponse
from medivi.clock import get_now
from medivi.context import Context
from medivi.hashing import hash_pin, is_trivial_pin
from medivi.localization import LocalizedText
from medivi.notifications.records import NotificationTemplate, notify_users
from medivi.token_devices.confirmation import (
    Token,
    check_pin,
    filter_future,
    lock_token_row,
    update_token,
)
from medivi.token_devices.errors import (
    TokenAlreadyEnrolledError,
    TokenNotEnrolledError,
    TrivialPinError,
)
from medivi.token_devices.models import TokenDevice
from medivi.token_devices.schemas import EnrolmentRequest, ResetRestriction, TokenStatus
from medivi.token_devices.totp import derive_secret

_TOKEN_CHANGED = NotificationTemplate(
    LocalizedText(en="Token updated", vi="Token đã được cập nhật"),
    LocalizedText(
        en="Your token PIN was changed or set up on a phone. If it wasn't you, contact Medivi.",
        vi="Mã PIN vừa được đổi hoặc cài đặt trên một điện thoại. "
        "Nếu không phải bạn, hãy liên hệ Medivi.",
    ),
)
_TOKEN_RESET = NotificationTemplate(
    LocalizedText(en="Token PIN reset", vi="Mã PIN đã được đặt lại"),
    LocalizedText(
        en="Until {restricted_until} you can only pay pharmacies, up to {limit:money} in total.",
        vi="Đến {restricted_until}, bạn chỉ có thể thanh toán nhà thuốc tối đa {limit:money}.",
    ),
)


def get_token_status(context: Context, user: CurrentUser) -> TokenStatus:
    reset_restriction = ResetRestriction(
        hours=math.ceil(context.settings.reset_restriction_duration / timedelta(hours=1)),
        amount=context.settings.reset_restriction_amount,
    )
    device = context.session.get(TokenDevice, user.id)
    if device is None:
        return TokenStatus(reset_restriction=reset_restriction)
    return TokenStatus(
        device_id=device.device_id,
        locked_until=filter_future(device.locked_until),
        restricted_until=filter_future(device.restricted_until),
        reset_restriction=reset_restriction,
    )


def send_reset_code(context: Context, user: CurrentUser) -> OtpResponse:
    if lock_token_row(context, user.id) is None:
        raise TokenNotEnrolledError
    return send_otp(context, user.phone, OtpPurpose.PIN_RESET, user.language)


def _start_restriction(context: Context, token: Token) -> None:
    """A second reset extends a running restriction without renewing its allowance."""
    now = get_now()
    restricted_since = token.restricted_since if filter_future(token.restricted_until) else now
    restricted_until = now + context.settings.reset_restriction_duration
    update_token(
        context, token.user_id, restricted_since=restricted_since, restricted_until=restricted_until
    )
    limit = context.settings.reset_restriction_amount
    notify_users(
        context, [token.user_id], _TOKEN_RESET, restricted_until=restricted_until, limit=limit
    )


def _authorize_replacement(
    context: Context, user: CurrentUser, token: Token, request: EnrolmentRequest
) -> None:
    if request.current_pin is not None:
        check_pin(context, token, request.current_pin)
        notify_users(context, [user.id], _TOKEN_CHANGED)
    elif request.otp_code is not None:
        consume_otp(context, user.phone, OtpPurpose.PIN_RESET, request.otp_code)
        _start_restriction(context, token)
    else:
        raise TokenAlreadyEnrolledError


def enrol_device(context: Context, user: CurrentUser, request: EnrolmentRequest) -> str:
    """Return the device's new TOTP secret in Base32."""
    token = lock_token_row(context, user.id)
    if is_trivial_pin(request.pin):
        raise TrivialPinError(field="pin")
    if token is not None:
        _authorize_replacement(context, user, token, request)
    secret_ref = secrets.token_hex(16)
    values = {
        "device_id": request.device_id,
        "secret_ref": secret_ref,
        "pin_hash": hash_pin(context.settings, request.pin),
        "spent_time_steps": [],
        "failed_count": 0,
    }
    if token is not None:
        update_token(context, user.id, **values)
    elif not context.session.scalar(
        insert(TokenDevice)
        .values(user_id=user.id, **values)
        .on_conflict_do_nothing()
        .returning(TokenDevice.user_id)
    ):
        raise TokenAlreadyEnrolledError
    return b32encode(derive_secret(context.settings, secret_ref)).decode()
