from datetime import datetime
from uuid import UUID

from medivi.localization import Language
from medivi.phones import Phone
from medivi.schemas import ApiModel, Name, SixDigits


class OtpRequest(ApiModel):
    phone: Phone


class OtpResponse(ApiModel):
    phone: str
    resend_after_seconds: int
    expires_in_seconds: int


class OtpVerification(ApiModel):
    phone: Phone
    code: SixDigits


class UserResponse(ApiModel):
    id: UUID
    phone: str
    full_name: str | None
    language: Language
    created_at: datetime


class SessionResponse(ApiModel):
    session_token: str
    user: UserResponse


class UserUpdate(ApiModel):
    full_name: Name | None = None
    language: Language | None = None
