"""Reads one user's notifications and marks them as read."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.ledger.enums import TransactionType
from medivi.ledger.models import Transaction
from medivi.notifications.models import Notification, NotificationCategory
from medivi.notifications.schemas import NotificationPage, NotificationQuery, NotificationResponse
from medivi.pagination import fetch_page

# The badge shows "99+", and a busy pharmacy's staff may have thousands unread.
MAX_UNREAD_COUNT = 100


def _build_conditions(
    user_id: UUID, category: NotificationCategory | None
) -> list[ColumnElement[bool]]:
    conditions = [Notification.user_id == user_id]
    if category is not None:
        conditions.append(Notification.category == category)
    return conditions


def _get_notification(context: Context, user_id: UUID, notification_id: UUID) -> Notification:
    notification = context.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError
    return notification


def _get_transaction_types(
    context: Context, notifications: Sequence[Notification]
) -> dict[UUID | None, TransactionType]:
    transaction_ids = {notification.transaction_id for notification in notifications} - {None}
    rows = context.session.execute(
        select(Transaction.id, Transaction.type).where(Transaction.id.in_(transaction_ids))
    )
    return {row.id: row.type for row in rows}


def list_inbox(context: Context, user_id: UUID, query: NotificationQuery) -> NotificationPage:
    statement = select(Notification).where(*_build_conditions(user_id, query.category))
    page = fetch_page(context.session, statement, Notification.sequence_number, query)
    transaction_types = _get_transaction_types(context, page.items)
    items = [NotificationResponse.model_validate(notification) for notification in page.items]
    for item in items:
        item.transaction_type = transaction_types.get(item.transaction_id)
    return NotificationPage(items=items, next_cursor=page.next_cursor)


def count_unread(context: Context, user_id: UUID) -> int:
    unread = (
        select(Notification.user_id)
        .where(Notification.user_id == user_id, ~Notification.read)
        .limit(MAX_UNREAD_COUNT)
    )
    return context.session.scalars(select(func.count()).select_from(unread.subquery())).one()


def mark_read(context: Context, user_id: UUID, notification_id: UUID) -> None:
    _get_notification(context, user_id, notification_id).read = True


def mark_read_through(
    context: Context, user_id: UUID, through_id: UUID, category: NotificationCategory | None
) -> None:
    newest = _get_notification(context, user_id, through_id)
    context.session.execute(
        update(Notification)
        .where(
            *_build_conditions(user_id, category),
            ~Notification.read,
            Notification.sequence_number <= newest.sequence_number,
        )
        .values(read=True)
    )
