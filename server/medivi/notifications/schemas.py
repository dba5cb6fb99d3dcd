from datetime import datetime
from uuid import UUID

from medivi.ledger.enums import TransactionType
from medivi.notifications.models import NotificationCategory
from medivi.pagination import PageQuery
from medivi.schemas import ApiModel


class NotificationQuery(PageQuery):
    category: NotificationCategory | None = None


class NotificationResponse(ApiModel):
    id: UUID
    category: NotificationCategory
    title: str
    body: str
    transaction_id: UUID | None
    transaction_type: TransactionType | None = None
    pharmacy_id: UUID | None
    read: bool
    created_at: datetime


class NotificationPage(ApiModel):
    items: list[NotificationResponse]
    next_cursor: str | None


class UnreadCount(ApiModel):
    count: int


class MarkReadBody(ApiModel):
    """Selects the notification `throughId` and all older ones, optionally of one category."""

    through_id: UUID
    category: NotificationCategory | None = None
