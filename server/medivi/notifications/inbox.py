"""Reads one user's notifications and marks them as read."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, func, select, union_all
from sqlalchemy.dialects.postgresql import insert

from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.ledger.enums import TransactionType
from medivi.ledger.models import Transaction
from medivi.notifications.models import Notification, NotificationCategory, ReadMark
from medivi.notifications.schemas import NotificationPage, NotificationQuery, NotificationResponse
from medivi.pagination import fetch_page

# The badge shows "99+", and a busy pharmacy's staff may have thousands unread.
MAX_UNREAD_COUNT = 100


def _build_unread_query(category: NotificationCategory) -> Select[int]:
    """Read one index range, which starts at the mark however many notifications precede it."""
    user_id = bindparam("user_id", type_=Uuid)
    read_through = select(ReadMark.sequence_number).where(
        ReadMark.user_id == user_id, ReadMark.category == category
    )
    return (
        select(Notification.sequence_number)
        .where(
            Notification.user_id == user_id,
            Notification.category == category,
            Notification.sequence_number > func.coalesce(read_through.scalar_subquery(), 0),
            ~Notification.read,
        )
        .order_by(Notification.sequence_number)
        .limit(MAX_UNREAD_COUNT)
    )


_COUNT_UNREAD = select(func.least(func.count(), MAX_UNREAD_COUNT)).select_from(
    union_all(*map(_build_unread_query, NotificationCategory)).subquery()
)


def _get_read_marks(context: Context, user_id: UUID) -> dict[NotificationCategory, int]:
    marks = context.session.scalars(select(ReadMark).where(ReadMark.user_id == user_id))
    return {mark.category: mark.sequence_number for mark in marks}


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
    statement = select(Notification).where(Notification.user_id == user_id)
    if query.category is not None:
        statement = statement.where(Notification.category == query.category)
    page = fetch_page(context.session, statement, Notification.sequence_number, query)
    transaction_types = _get_transaction_types(context, page.items)
    read_marks = _get_read_marks(context, user_id)
    items = []
    for notification in page.items:
        item = NotificationResponse.model_validate(notification)
        item.transaction_type = transaction_types.get(notification.transaction_id)
        item.read |= notification.sequence_number <= read_marks.get(notification.category, 0)
        items.append(item)
    return NotificationPage(items=items, next_cursor=page.next_cursor)


def count_unread(context: Context, user_id: UUID) -> int:
    unread_count: int = context.session.scalars(_COUNT_UNREAD, {"user_id": user_id}).one()
    return unread_count


def mark_read(context: Context, user_id: UUID, notification_id: UUID) -> None:
    _get_notification(context, user_id, notification_id).read = True


def mark_read_through(
    context: Context, user_id: UUID, through_id: UUID, category: NotificationCategory | None
) -> None:
    """Move the marks forward. Updating each row would take seconds at a busy pharmacy."""
    sequence_number = _get_notification(context, user_id, through_id).sequence_number
    marks = [
        {"user_id": user_id, "category": marked_category, "sequence_number": sequence_number}
        for marked_category in ([category] if category else NotificationCategory)
    ]
    context.session.execute(
        insert(ReadMark)
        .values(marks)
        .on_conflict_do_update(
            index_elements=["user_id", "category"],
            set_={"sequence_number": func.greatest(ReadMark.sequence_number, sequence_number)},
        )
    )
