"""Mail is queued in the transaction that causes it, and sent by the worker."""

from datetime import timedelta

import structlog
from sqlalchemy import select

from medivi.clock import get_now
from medivi.context import Context
from medivi.mail.models import OutboxMessage
from medivi.text import normalize_line

logger = structlog.get_logger()

_MAX_RETRY_DELAY_MINUTES = 60


def queue_operator_mail(context: Context, subject: str, body: str) -> None:
    """`subject` may quote a user's text: it is folded to one line, so it cannot add a header."""
    context.session.add(
        OutboxMessage(
            recipient=context.settings.operator_address,
            subject=f"[Medivi] {normalize_line(subject)}",
            body=body,
        )
    )


def _claim_due_message(context: Context) -> OutboxMessage | None:
    return context.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.sent_at.is_(None), OutboxMessage.next_attempt_at <= get_now())
        .order_by(OutboxMessage.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_queued_mail(context: Context) -> None:
    while message := _claim_due_message(context):
        message.attempt_count += 1
        try:
            context.adapters.mail.send_mail(message.recipient, message.subject, message.body)
            message.sent_at = get_now()
        except Exception:
            # Any failure postpones the message, or it would stay first in the queue.
            logger.exception("mail_not_sent", message_id=message.id)
            delay_minutes = min(message.attempt_count**2, _MAX_RETRY_DELAY_MINUTES)
            message.next_attempt_at = get_now() + timedelta(minutes=delay_minutes)
        context.commit()
