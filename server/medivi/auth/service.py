"""Sign-in and the user record."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from medivi.auth.errors import VerifiedNameError
from medivi.auth.models import OtpPurpose, User
from medivi.auth.otp import consume_otp, send_otp
from medivi.auth.schemas import OtpResponse, SessionResponse, UserResponse, UserUpdate
from medivi.auth.sessions import start_session
from medivi.context import Context
from medivi.localization import Language
from medivi.rate_limits.service import enforce_rate_limit
from medivi.wallets.service import create_wallet


def send_sign_in_code(
    context: Context, phone: str, language: Language, ip_address: str | None
) -> OtpResponse:
    ip_quota = context.settings.otp_hourly_quota_per_ip
    enforce_rate_limit(context, f"otp-ip:{ip_address}", ip_quota, timedelta(hours=1))
    stored_language = context.session.scalar(select(User.language).where(User.phone == phone))
    return send_otp(context, phone, OtpPurpose.SIGN_IN, stored_language or language)


def create_user(context: Context, phone: str, language: Language) -> User:
    user = User(phone=phone, language=language)
    context.session.add(user)
    context.session.flush()
    create_wallet(context, user.id)
    return user


def start_user_session(context: Context, phone: str, language: Language) -> SessionResponse:
    user = context.session.scalar(select(User).where(User.phone == phone))
    user = user or create_user(context, phone, language)
    user.language = language
    session_token = start_session(context, user.id)
    return SessionResponse(session_token=session_token, user=UserResponse.model_validate(user))


def sign_in(context: Context, phone: str, code: str, language: Language) -> SessionResponse:
    consume_otp(context, phone, OtpPurpose.SIGN_IN, code)
    return start_user_session(context, phone, language)


def get_user(context: Context, user_id: UUID) -> User:
    return context.session.get_one(User, user_id)


def lock_user(context: Context, user_id: UUID) -> User:
    """Serialise a user's edits and ID submissions with the operator's decisions on them."""
    return context.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def update_user(context: Context, user_id: UUID, changes: UserUpdate) -> User:
    user = lock_user(context, user_id)
    if user.national_id is not None and changes.full_name not in (None, user.full_name):
        raise VerifiedNameError(field="fullName")
    user.full_name = changes.full_name or user.full_name
    user.language = changes.language or user.language
    return user
