from uuid import UUID

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.notifications.inbox import count_unread, list_inbox, mark_read, mark_read_through
from medivi.notifications.schemas import (
    MarkReadBody,
    NotificationPage,
    NotificationQuery,
    UnreadCount,
)

router = Router("notifications")


@router.get("/notifications")
def list_notifications(
    context: Context, user: CurrentUser, query: NotificationQuery
) -> NotificationPage:
    return list_inbox(context, user.id, query)


@router.get("/notifications/unread-count")
def get_unread_count(context: Context, user: CurrentUser) -> UnreadCount:
    """Count the unread notifications, up to 100."""
    return UnreadCount(count=count_unread(context, user.id))


@router.post("/notifications/{id}/read")
def mark_notification_read(context: Context, user: CurrentUser, id: UUID) -> None:
    mark_read(context, user.id, id)


@router.post("/notifications/read")
def mark_notifications_read(context: Context, user: CurrentUser, body: MarkReadBody) -> None:
    """Mark all as read, except those that arrived after the list was loaded."""
    mark_read_through(context, user.id, body.through_id, body.category)
