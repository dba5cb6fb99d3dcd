from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, UuidKey
from medivi.localization import Language


class User(Base):
    """`session_id` names the one valid session. `national_id` is set only once it is verified."""

    __tablename__ = "users"

    id: Mapped[UuidKey]
    phone: Mapped[str]
    full_name: Mapped[str | None]
    national_id: Mapped[str | None]
    language: Mapped[Language]
    session_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]


class OtpPurpose(StrEnum):
    SIGN_IN = "signIn"
    PIN_RESET = "pinReset"


class OtpChallenge(Base):
    """The newest SMS code for a phone and purpose."""

    __tablename__ = "otp_challenges"

    phone: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[OtpPurpose] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes]
    failed_count: Mapped[int]
    resend_at: Mapped[datetime]
    expires_at: Mapped[datetime]
