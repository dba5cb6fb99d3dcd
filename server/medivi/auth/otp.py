"""Single-use codes sent by SMS."""

import hmac
import math
import secrets
from datetime import timedelta

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from medivi.adapters.sms import SmsDeliveryError
from medivi.auth.errors import (
    InvalidOtpError,
    OtpExpiredError,
    OtpResendTooSoonError,
    SmsUnavailableError,
)
from medivi.auth.models import OtpChallenge, OtpPurpose
from medivi.auth.schemas import OtpResponse
from medivi.clock import get_now
from medivi.context import Context
from medivi.hashing import compute_digest
from medivi.localization import Language, LocalizedText
from medivi.rate_limits.service import enforce_rate_limit

logger = structlog.get_logger()

_SMS_TEXTS = {
    OtpPurpose.SIGN_IN: LocalizedText(
        en="{code} is your Medivi sign-in code. It is valid for {minutes} minutes. Never share it.",
        vi="{code} là mã đăng nhập Medivi, hiệu lực {minutes} phút. Không chia sẻ mã cho ai.",
    ),
    OtpPurpose.PIN_RESET: LocalizedText(
        en="{code} resets your Medivi token PIN. Valid for {minutes} minutes. Never share it.",
        vi="{code} là mã đặt lại PIN Medivi, hiệu lực {minutes} phút. Không chia sẻ mã cho ai.",
    ),
}


def _compute_code_digest(context: Context, phone: str, purpose: OtpPurpose, code: str) -> bytes:
    return compute_digest(context.settings, "otp", f"{phone}:{purpose}:{code}")


def _check_resend_interval(context: Context, phone: str, purpose: OtpPurpose) -> None:
    challenge = context.session.get(OtpChallenge, (phone, purpose), populate_existing=True)
    remaining_seconds = (challenge.resend_at - get_now()).total_seconds() if challenge else 0
    if remaining_seconds > 0:
        raise OtpResendTooSoonError(retry_after_seconds=math.ceil(remaining_seconds))


def _store_challenge(context: Context, phone: str, purpose: OtpPurpose, code: str) -> OtpChallenge:
    now = get_now()
    values = {
        "code_digest": _compute_code_digest(context, phone, purpose, code),
        "failed_count": 0,
        "resend_at": now + context.settings.otp_resend_interval,
        "expires_at": now + context.settings.otp_lifetime,
    }
    challenge = context.session.scalar(
        insert(OtpChallenge)
        .values(phone=phone, purpose=purpose, **values)
        .on_conflict_do_update(
            index_elements=["phone", "purpose"], set_=values, where=OtpChallenge.resend_at <= now
        )
        .returning(OtpChallenge)
        .execution_options(populate_existing=True)
    )
    if challenge is None:
        # A concurrent request stored its code first.
        raise OtpResendTooSoonError(
            retry_after_seconds=int(context.settings.otp_resend_interval.total_seconds())
        )
    context.commit()
    return challenge


def send_otp(context: Context, phone: str, purpose: OtpPurpose, language: Language) -> OtpResponse:
    settings = context.settings
    _check_resend_interval(context, phone, purpose)
    enforce_rate_limit(
        context, f"otp:{purpose}:{phone}", settings.otp_daily_quota_per_phone, timedelta(days=1)
    )
    code = f"{secrets.randbelow(10**6):06d}"
    challenge = _store_challenge(context, phone, purpose, code)
    minutes = math.ceil(settings.otp_lifetime / timedelta(minutes=1))
    try:
        text = _SMS_TEXTS[purpose].render(language, code=code, minutes=minutes)
        context.adapters.sms.send_sms(phone, text, minutes)
    except SmsDeliveryError as error:
        logger.warning("sms_not_sent", reason=str(error))
        challenge.resend_at = get_now()
        context.commit()
        raise SmsUnavailableError from error
    return OtpResponse(
        phone=phone,
        resend_after_seconds=int(settings.otp_resend_interval.total_seconds()),
        expires_in_seconds=int(settings.otp_lifetime.total_seconds()),
    )


def consume_otp(context: Context, phone: str, purpose: OtpPurpose, code: str) -> None:
    """Delete the matching challenge in the caller's transaction. A wrong `code` is committed."""
    max_attempts = context.settings.otp_max_attempts
    challenge = context.session.get(OtpChallenge, (phone, purpose), with_for_update=True)
    if not challenge or challenge.expires_at <= get_now() or challenge.failed_count >= max_attempts:
        raise OtpExpiredError(remaining_attempts=0)
    code_digest = _compute_code_digest(context, phone, purpose, code)
    if not hmac.compare_digest(challenge.code_digest, code_digest):
        challenge.failed_count += 1
        context.commit()
        remaining_attempts = max_attempts - challenge.failed_count
        error_class = InvalidOtpError if remaining_attempts else OtpExpiredError
        raise error_class(remaining_attempts=remaining_attempts)
    context.session.delete(challenge)


def delete_expired_challenges(context: Context) -> None:
    context.session.execute(delete(OtpChallenge).where(OtpChallenge.expires_at <= get_now()))
