"""Finds and locks cards, and describes them as the parties of a movement.

A use case that takes several locks takes the token's row, then the card's, then the accounts'.
"""

from sqlalchemy import ColumnElement, select

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.health_cards.errors import CardLockedError, CardNotFoundError, NoLinkedCardError
from medivi.health_cards.models import CardStatus, HealthCard
from medivi.ledger.enums import DestinationType, SourceType
from medivi.ledger.movements import Destination, Source
from medivi.text import mask_number


def find_card(context: Context, condition: ColumnElement[bool]) -> HealthCard | None:
    """`condition` names a unique column of `HealthCard`."""
    return context.session.scalar(select(HealthCard).where(condition))


def get_card_by_no(context: Context, card_no: str) -> HealthCard:
    card = find_card(context, HealthCard.card_no == card_no)
    if card is None:
        raise CardNotFoundError(field="cardNo")
    return card


def find_linked_card(context: Context, user: CurrentUser) -> HealthCard | None:
    return find_card(context, HealthCard.linked_wallet_id == user.wallet_id)


def lock_card_row(context: Context, card: HealthCard) -> None:
    """Reload `card` under `FOR NO KEY UPDATE`, which still lets a transfer add its event."""
    context.session.refresh(card, with_for_update={"key_share": True})


def get_linked_card(context: Context, user: CurrentUser) -> HealthCard:
    card = find_linked_card(context, user)
    if card is None:
        raise NoLinkedCardError
    return card


def check_card_active(card: HealthCard) -> None:
    if card.status is CardStatus.LOCKED:
        raise CardLockedError


def build_card_source(card: HealthCard) -> Source:
    detail = mask_number(card.card_no)
    return Source(SourceType.CARD, card.card_no, card.holder_name, detail, card.account_id)


def build_card_destination(card: HealthCard) -> Destination:
    detail = mask_number(card.card_no)
    return Destination(
        DestinationType.CARD, card.card_no, card.holder_name, detail, card.account_id
    )
