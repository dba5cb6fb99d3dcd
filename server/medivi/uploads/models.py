from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, UuidKey


class Upload(Base):
    """A photo on disk. It is deleted unless a form that refers to it is submitted."""

    __tablename__ = "uploads"

    id: Mapped[UuidKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    filename: Mapped[str]
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
