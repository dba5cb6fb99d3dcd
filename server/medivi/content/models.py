from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from medivi.database import Base, CreatedAt, UuidKey
from medivi.localization import Language


class Audience(StrEnum):
    CUSTOMER = "customer"
    PHARMACY = "pharmacy"


class Article:
    """The text of a guide or a news item. Vietnamese stands in for a missing translation."""

    title_vi: Mapped[str]
    body_vi: Mapped[str]
    title_en: Mapped[str | None]
    body_en: Mapped[str | None]

    def get_title_and_body(self, language: Language) -> tuple[str, str]:
        if language is Language.ENGLISH and self.title_en and self.body_en:
            return self.title_en, self.body_en
        return self.title_vi, self.body_vi


class Guide(Article, Base):
    __tablename__ = "guides"

    id: Mapped[UuidKey]
    slug: Mapped[str]
    audience: Mapped[Audience]
    position: Mapped[int]


class NewsItem(Article, Base):
    """Hidden until `published_at`."""

    __tablename__ = "news_items"

    id: Mapped[UuidKey]
    published_at: Mapped[datetime]


class Feedback(Base):
    __tablename__ = "feedback"

    id: Mapped[UuidKey]
    user_id: Mapped[UUID]
    transaction_id: Mapped[UUID | None]
    text: Mapped[str]
    created_at: Mapped[CreatedAt]
