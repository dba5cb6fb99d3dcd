"""Operator commands on health cards. A password goes to the holder by SMS and nowhere else."""

import re

from medivi.adapters.sms import SmsDeliveryError
from medivi.context import Context
from medivi.hashing import hash_pin
from medivi.health_cards.cards import find_card, lock_card_row
from medivi.health_cards.events import record_event
from medivi.health_cards.issuing import (
    create_card,
    generate_card_no,
    generate_password,
    send_password,
)
from medivi.health_cards.models import CardEventType, CardStatus, HealthCard
from medivi.health_cards.pages import fits_name_pages
from medivi.operator.errors import CommandRefusedError
from medivi.phones import require_phone
from medivi.text import normalize_line, remove_number_separators

_UID_PATTERN = re.compile(r"[0-9A-Fa-f]{14}")


def _lock_card(context: Context, card_no: str) -> HealthCard:
    card = find_card(context, HealthCard.card_no == remove_number_separators(card_no))
    if card is None:
        raise CommandRefusedError(f"no health card has card_no={card_no}")
    lock_card_row(context, card)
    return card


def _parse_unused_uid(context: Context, text: str) -> bytes:
    hex_uid = remove_number_separators(text).replace(":", "")
    if not _UID_PATTERN.fullmatch(hex_uid):
        raise CommandRefusedError(f"uid={text} is not 14 hexadecimal digits")
    uid = bytes.fromhex(hex_uid)
    if card := find_card(context, HealthCard.uid == uid):
        raise CommandRefusedError(f"uid={text} belongs to card_no={card.card_no}")
    return uid


def _deliver_password(context: Context, card: HealthCard, password: str) -> None:
    """Refuse the command if the SMS fails, so that no card gets a password that nobody knows."""
    try:
        send_password(context, card, password)
    except SmsDeliveryError as error:
        raise CommandRefusedError(f"the password SMS was not sent: {error}") from error


def _renew_password(context: Context, card: HealthCard) -> None:
    password = generate_password()
    _deliver_password(context, card, password)
    card.password_hash = hash_pin(context.settings, password)
    card.password_fail_count = 0


def issue_health_card(context: Context, uid: str, holder_name: str, holder_phone: str) -> str:
    holder_name = normalize_line(holder_name)
    if not holder_name or not fits_name_pages(holder_name):
        raise CommandRefusedError("holder_name is blank or longer than the card's three name pages")
    password = generate_password()
    card = create_card(
        context,
        card_no=generate_card_no(context),
        uid=_parse_unused_uid(context, uid),
        holder_name=holder_name,
        holder_phone=require_phone(holder_phone),
        password=password,
    )
    _deliver_password(context, card, password)
    return f"issued card_no={card.card_no}"


def lock_health_card(context: Context, card_no: str) -> str:
    card = _lock_card(context, card_no)
    if card.status is CardStatus.LOCKED:
        raise CommandRefusedError(f"card_no={card_no} is already locked")
    card.status = CardStatus.LOCKED
    record_event(context, card, CardEventType.LOCK)
    return "card locked"


def unlock_health_card(context: Context, card_no: str) -> str:
    card = _lock_card(context, card_no)
    if card.status is CardStatus.ACTIVE:
        raise CommandRefusedError(f"card_no={card_no} is not locked")
    card.status = CardStatus.ACTIVE
    card.password_fail_count = 0
    record_event(context, card, CardEventType.UNLOCK)
    return "card unlocked"


def reset_health_card_password(context: Context, card_no: str) -> str:
    """A locked card stays locked, because it may have been locked as stolen."""
    card = _lock_card(context, card_no)
    _renew_password(context, card)
    record_event(context, card, CardEventType.PASSWORD_RESET)
    return f"password sent; the card is {card.status}"


def replace_health_card(context: Context, card_no: str, new_uid: str) -> str:
    """Keys derive from the UID, so the old chip stops working at once, even in a tap under way."""
    card = _lock_card(context, card_no)
    uid = _parse_unused_uid(context, new_uid)
    _renew_password(context, card)
    card.uid = uid
    card.status = CardStatus.ACTIVE
    card.on_card_version = None
    card.exported_at = None
    record_event(context, card, CardEventType.REPLACE)
    return "card replaced; export it for the supplier"
