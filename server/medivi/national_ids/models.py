from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from medivi.database import Base, CreatedAt, IdentityKey


class SubmissionStatus(StrEnum):
    PENDING = "pending"
    SUPERSEDED = "superseded"
    VERIFIED = "verified"
    REJECTED = "rejected"


class NationalIdSubmission(Base):
    """What the operator reviews. Only `status` and `rejection_reason` can change."""

    __tablename__ = "national_id_submissions"

    id: Mapped[IdentityKey]
    user_id: Mapped[UUID]
    national_id: Mapped[str]
    full_name: Mapped[str]
    photo_id: Mapped[UUID]
    status: Mapped[SubmissionStatus]
    rejection_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]
