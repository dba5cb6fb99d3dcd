"""Saved cards: a masked number and the gateway's token, never the full number."""

from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy import delete, exists, select

from medivi.adapters.card_gateway import GatewayUnavailableError, TokenizedCard
from medivi.bank_cards.models import CardTokenDeletion, SavedBankCard
from medivi.banks.directory import find_bank
from medivi.clock import get_now
from medivi.context import Context
from medivi.errors import NotFoundError

logger = structlog.get_logger()


def list_cards(context: Context, user_id: UUID) -> Sequence[SavedBankCard]:
    return context.session.scalars(
        select(SavedBankCard)
        .where(SavedBankCard.user_id == user_id)
        .order_by(SavedBankCard.created_at.desc())
    ).all()


def find_card(context: Context, user_id: UUID, card_id: UUID | None) -> SavedBankCard | None:
    return context.session.scalar(
        select(SavedBankCard).where(SavedBankCard.id == card_id, SavedBankCard.user_id == user_id)
    )


def save_card(context: Context, user_id: UUID, card: TokenizedCard) -> SavedBankCard:
    """Add `card`, or renew the token of its entry. The caller holds the lock on the wallet."""
    masked_pan = f"{card.bank_bin[:4]} •••• •••• {card.last_digits}"
    identity = {"user_id": user_id, "bank_bin": card.bank_bin, "masked_pan": masked_pan}
    saved_card = context.session.scalar(
        select(SavedBankCard).filter_by(**identity).with_for_update()
    )
    if saved_card is None:
        bank = find_bank(card.bank_bin)
        saved_card = SavedBankCard(**identity, bank_name=bank.name if bank else card.issuer)
    else:
        _queue_token_deletion(context, saved_card.gateway_token_ref)
    saved_card.gateway_token_ref = card.token
    context.session.add(saved_card)
    return saved_card


def delete_card(context: Context, user_id: UUID, card_id: UUID) -> None:
    token = context.session.scalar(
        delete(SavedBankCard)
        .where(SavedBankCard.id == card_id, SavedBankCard.user_id == user_id)
        .returning(SavedBankCard.gateway_token_ref)
    )
    if token is None:
        raise NotFoundError
    _queue_token_deletion(context, token)


def _queue_token_deletion(context: Context, token: str) -> None:
    context.session.add(CardTokenDeletion(gateway_token_ref=token, next_attempt_at=get_now()))


def _claim_due_deletion(context: Context) -> CardTokenDeletion | None:
    return context.session.scalar(
        select(CardTokenDeletion)
        .where(CardTokenDeletion.next_attempt_at <= get_now())
        .order_by(CardTokenDeletion.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def delete_gateway_tokens(context: Context) -> None:
    while deletion := _claim_due_deletion(context):
        token = deletion.gateway_token_ref
        # The gateway may return the same token for a card that is saved again, by any user.
        is_in_use = context.session.scalar(
            select(exists().where(SavedBankCard.gateway_token_ref == token))
        )
        try:
            if not is_in_use:
                context.adapters.card_gateway.delete_token(token)
            context.session.delete(deletion)
        except GatewayUnavailableError as error:
            logger.warning("card_token_not_deleted", deletion_id=deletion.id, reason=str(error))
            retry_interval = context.settings.bank_cards.token_deletion_retry_interval
            deletion.next_attempt_at = get_now() + retry_interval
        context.commit()
