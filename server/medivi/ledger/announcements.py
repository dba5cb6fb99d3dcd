"""Tells everyone involved about a transaction's new status."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from medivi.auth.models import User
from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.announcement_texts import get_announcement_text
from medivi.ledger.enums import DestinationType, SourceType, TransactionType
from medivi.ledger.models import Transaction, account_members
from medivi.ledger.statement_rows import get_direction
from medivi.notifications.models import NotificationCategory
from medivi.notifications.records import NewNotification, add_notifications

# The NOTIFY payload is the pharmacy ID.
PHARMACY_EVENT_CHANNEL = "pharmacy_events"

_users = get_table(User)
_SELECT_MEMBERS = (
    select(account_members.c.account_id, account_members.c.user_id, _users.c.language)
    .join(_users, _users.c.id == account_members.c.user_id)
    .where(account_members.c.account_id.in_(bindparam("account_ids", expanding=True)))
)


def _get_category(transaction: Transaction, account_id: int) -> NotificationCategory:
    if transaction.source is SourceType.BANK_CARD:
        return NotificationCategory.BANK_CARD
    is_card_recipient = (
        transaction.dest_type is DestinationType.CARD and account_id == transaction.dest_account_id
    )
    is_card_load = transaction.type is TransactionType.CARD_LOAD
    if transaction.source is SourceType.CARD or is_card_load or is_card_recipient:
        return NotificationCategory.CARD
    return NotificationCategory.WALLET


def _get_staff_pharmacy_id(transaction: Transaction, account_id: int) -> UUID | None:
    """Return the pharmacy's ID if `account_id` is the pharmacy's account, not the payer's."""
    is_payout = transaction.source is SourceType.PHARMACY
    is_payee = (
        transaction.dest_type is DestinationType.PHARMACY
        and account_id == transaction.dest_account_id
    )
    return transaction.pharmacy_id if is_payout or is_payee else None


def announce_status(context: Context, transaction: Transaction, account_ids: Iterable[int]) -> None:
    """Notify each member of `account_ids` once, even a member of both sides."""
    members = context.session.execute(_SELECT_MEMBERS, {"account_ids": list(account_ids)})
    # The initiator's own view comes last, so that it replaces the same user's other views.
    ordered_members = sorted(
        members, key=lambda member: member.account_id == transaction.initiator_account_id
    )
    notifications = []
    for member in {member.user_id: member for member in ordered_members}.values():
        direction = get_direction(transaction, member.account_id)
        title, body = get_announcement_text(transaction, direction, member.language)
        category = _get_category(transaction, member.account_id)
        pharmacy_id = _get_staff_pharmacy_id(transaction, member.account_id)
        notifications.append(
            NewNotification(member.user_id, category, title, body, transaction.id, pharmacy_id)
        )
    add_notifications(context, notifications)
    if transaction.pharmacy_id is not None:
        context.publish_after_commit(PHARMACY_EVENT_CHANNEL, str(transaction.pharmacy_id))
