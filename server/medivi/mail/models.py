from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, IdentityKey


class OutboxMessage(Base):
    __tablename__ = "mail_outbox"

    id: Mapped[IdentityKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreatedAt]
    sent_at: Mapped[datetime | None]
