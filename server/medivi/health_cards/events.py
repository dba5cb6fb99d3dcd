"""Writes and lists a card's financial and non-financial events."""

from sqlalchemy import case, select

from medivi.context import Context
from medivi.health_cards.models import CardEvent, CardEventKind, CardEventType, HealthCard
from medivi.health_cards.schemas import CardEventPage, CardEventQuery, CardEventResponse
from medivi.ledger.enums import TransactionType
from medivi.ledger.models import Transaction
from medivi.localization import LocalizedText
from medivi.notifications.models import NotificationCategory
from medivi.notifications.records import NotificationTemplate, notify_users
from medivi.pagination import build_page
from medivi.text import mask_number
from medivi.wallets.models import Wallet

_FINANCIAL_EVENT_TYPES = {
    TransactionType.CARD_LOAD: CardEventType.LOAD,
    TransactionType.CARD_WITHDRAW: CardEventType.WITHDRAW,
    TransactionType.CARD_TO_WALLET: CardEventType.TO_WALLET,
    TransactionType.PAY: CardEventType.PAY,
    TransactionType.TRANSFER: CardEventType.TRANSFER_IN,
}

# The title and body for each event that someone other than the linked user can cause.
_NOTIFICATION_TEXTS = {
    CardEventType.LOCK: (
        LocalizedText(en="Health card locked", vi="Thẻ y tế đã bị khóa"),
        LocalizedText(
            en="Card {number} is locked and its money is safe. Contact Medivi to unlock it.",
            vi="Thẻ {number} đã bị khóa, tiền vẫn an toàn. Liên hệ Medivi để mở khóa.",
        ),
    ),
    CardEventType.UNLOCK: (
        LocalizedText(en="Health card unlocked", vi="Thẻ y tế đã được mở khóa"),
        LocalizedText(
            en="You can use card {number} again.", vi="Bạn có thể dùng lại thẻ {number}."
        ),
    ),
    CardEventType.PASSWORD_CHANGE: (
        LocalizedText(en="Card password changed", vi="Mật khẩu thẻ đã thay đổi"),
        LocalizedText(
            en="The password of card {number} was changed. If this wasn't you, contact Medivi.",
            vi="Mật khẩu thẻ {number} vừa được đổi. Nếu không phải bạn, hãy liên hệ Medivi.",
        ),
    ),
    CardEventType.PASSWORD_RESET: (
        LocalizedText(en="Card password reset", vi="Mật khẩu thẻ đã được cấp lại"),
        LocalizedText(
            en="The new password of card {number} was sent to its holder by SMS.",
            vi="Mật khẩu mới của thẻ {number} đã được gửi cho chủ thẻ qua SMS.",
        ),
    ),
    CardEventType.REPLACE: (
        LocalizedText(en="Health card replaced", vi="Thẻ y tế đã được cấp lại"),
        LocalizedText(
            en="The old card {number} no longer works. The new one keeps its number and balance.",
            vi="Thẻ cũ {number} không còn dùng được. Thẻ mới giữ nguyên số thẻ và số dư.",
        ),
    ),
}

_SELECT_EVENTS = select(
    CardEvent.id,
    CardEvent.kind,
    CardEvent.type,
    CardEvent.at,
    CardEvent.amount,
    CardEvent.transaction_id,
    Transaction.status,
    case((CardEvent.amount < 0, Transaction.dest_name), else_=Transaction.source_name).label(
        "counterparty_name"
    ),
).outerjoin(Transaction, Transaction.id == CardEvent.transaction_id)


def record_financial_event(context: Context, card: HealthCard, transaction: Transaction) -> None:
    """Call it in the database transaction that posts `transaction`."""
    is_credit = transaction.dest_account_id == card.account_id
    context.session.add(
        CardEvent(
            card_id=card.id,
            kind=CardEventKind.FINANCIAL,
            type=_FINANCIAL_EVENT_TYPES[transaction.type],
            amount=transaction.amount if is_credit else -transaction.amount,
            transaction_id=transaction.id,
        )
    )


def record_event(context: Context, card: HealthCard, event_type: CardEventType) -> None:
    """Record a non-financial event, and notify the linked user if its type has a text."""
    context.session.add(
        CardEvent(card_id=card.id, kind=CardEventKind.NON_FINANCIAL, type=event_type)
    )
    if card.linked_wallet_id and event_type in _NOTIFICATION_TEXTS:
        user_id = context.session.get_one(Wallet, card.linked_wallet_id).user_id
        template = NotificationTemplate(*_NOTIFICATION_TEXTS[event_type], NotificationCategory.CARD)
        notify_users(context, [user_id], template, number=mask_number(card.card_no))


def list_events(context: Context, card: HealthCard, query: CardEventQuery) -> CardEventPage:
    statement = _SELECT_EVENTS.where(CardEvent.card_id == card.id, CardEvent.kind == query.kind)
    if query.cursor is not None:
        statement = statement.where(CardEvent.id < int(query.cursor))
    rows = context.session.execute(statement.order_by(CardEvent.id.desc()).limit(query.limit + 1))
    events = [CardEventResponse.model_validate(row._asdict()) for row in rows]
    page = build_page(events, query.limit, lambda event: str(event.id))
    return CardEventPage(items=page.items, next_cursor=page.next_cursor)
