from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from medivi.content.models import Audience
from medivi.schemas import ApiModel, LongText, PageSize

# The last item's publication time in epoch microseconds, and its ID.
NewsCursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,16}-[0-9a-f]{32}$")]


class GuideResponse(ApiModel):
    id: UUID
    slug: str
    audience: Audience
    title: str
    body: str


class GuideList(ApiModel):
    items: list[GuideResponse]


class NewsItemResponse(ApiModel):
    id: UUID
    title: str
    body: str
    published_at: datetime


class NewsQuery(ApiModel):
    cursor: NewsCursor | None = None
    limit: PageSize = 20


class NewsPage(ApiModel):
    items: list[NewsItemResponse]
    next_cursor: str | None


class FeedbackRequest(ApiModel):
    text: LongText
    transaction_id: UUID | None = None
