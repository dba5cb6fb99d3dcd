from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt


class TokenDevice(Base):
    """One row per user, updated by each enrolment, so that locks and restrictions outlive it."""

    __tablename__ = "token_devices"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    device_id: Mapped[str]
    secret_ref: Mapped[str]
    pin_hash: Mapped[str]
    spent_time_steps: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    failed_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    restricted_since: Mapped[datetime | None]
    restricted_until: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
