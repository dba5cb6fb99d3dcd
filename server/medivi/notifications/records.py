"""Writes notification records in the caller's database transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert, select

from medivi.auth.models import User
from medivi.context import Context
from medivi.database import get_table
from medivi.localization import LocalizedText
from medivi.notifications.models import Notification, NotificationCategory

_INSERT_NOTIFICATION = insert(get_table(Notification))


class NewNotification(NamedTuple):
    user_id: UUID
    category: NotificationCategory
    title: str
    body: str
    transaction_id: UUID | None = None
    pharmacy_id: UUID | None = None


@dataclass(frozen=True)
class NotificationTemplate:
    title: LocalizedText
    body: LocalizedText
    category: NotificationCategory = NotificationCategory.SYSTEM


def add_notifications(context: Context, notifications: Sequence[NewNotification]) -> None:
    if notifications:
        context.session.execute(_INSERT_NOTIFICATION, [item._asdict() for item in notifications])


def notify_users(
    context: Context,
    user_ids: Sequence[UUID],
    template: NotificationTemplate,
    /,
    pharmacy_id: UUID | None = None,
    **values: object,
) -> None:
    """Render `template` with `values` in each user's stored language.

    Pass `pharmacy_id` when the users are that pharmacy's staff, so that a tap opens it.
    """
    users = context.session.execute(select(User.id, User.language).where(User.id.in_(user_ids)))
    add_notifications(
        context,
        [
            NewNotification(
                user_id,
                template.category,
                template.title.render(language, **values),
                template.body.render(language, **values),
                pharmacy_id=pharmacy_id,
            )
            for user_id, language in users
        ],
    )
