"""Leaves each test login with only a few unread notifications."""

from functools import partial

from medivi.notifications.inbox import list_inbox, mark_read_through
from medivi.notifications.schemas import NotificationQuery
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event

_UNREAD_COUNT = 3


def _mark_older_notifications_read(data: SeedData) -> None:
    for customer in data.customers.values():
        items = list_inbox(data.context, customer.user.id, NotificationQuery()).items
        if len(items) > _UNREAD_COUNT:
            mark_read_through(data.context, customer.user.id, items[_UNREAD_COUNT].id, None)


def list_events(data: SeedData) -> list[SeedEvent]:
    return [schedule_event(0, "23:59", partial(_mark_older_notifications_read, data))]
