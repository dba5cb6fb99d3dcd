from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from medivi.schemas import Amount, ApiModel, SixDigits

DeviceId = Annotated[str, StringConstraints(min_length=1, max_length=128)]


class Confirmation(ApiModel):
    device_id: DeviceId
    pin: SixDigits
    totp_code: SixDigits


class ConfirmedRequest(ApiModel):
    confirmation: Confirmation


class DebitRequest(ConfirmedRequest):
    amount: Amount


class EnrolmentRequest(ApiModel):
    """After the first enrolment, `currentPin` or `otpCode` is required."""

    device_id: DeviceId
    pin: SixDigits
    current_pin: SixDigits | None = None
    otp_code: SixDigits | None = None


class EnrolmentResponse(ApiModel):
    secret: str


class ResetRestriction(ApiModel):
    """For `hours` after a PIN reset, rounded up, pharmacy payments may total `amount`."""

    hours: int
    amount: int


class TokenStatus(ApiModel):
    """Times in the past are null. `deviceId` is null before the first enrolment."""

    device_id: str | None = None
    locked_until: datetime | None = None
    restricted_until: datetime | None = None
    reset_restriction: ResetRestriction
