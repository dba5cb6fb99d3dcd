"""The three requests of a tap: the challenge, the proof and the completion."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from medivi.auth.current_user import CurrentUser
from medivi.clock import get_now
from medivi.context import Context
from medivi.health_cards.authentication import NONCE_SIZE, Handshake, decrypt_card_nonce
from medivi.health_cards.card_statement import build_card_statement
from medivi.health_cards.cards import check_card_active, find_card
from medivi.health_cards.errors import (
    CardMismatchError,
    CardNotVerifiedError,
    TapAlreadyUsedError,
    TapExpiredError,
)
from medivi.health_cards.frames import InvalidFrameError
from medivi.health_cards.keys import PHONE_KEY_SLOT, derive_card_key
from medivi.health_cards.models import CardTap, HealthCard, TapOperation
from medivi.health_cards.schemas import (
    CardPageRead,
    CardSync,
    TapChallenge,
    TapCompletion,
    TapProof,
    TapStart,
)
from medivi.health_cards.secure_messaging import SecureChannel
from medivi.health_cards.sync_script import build_sync_script, verify_sync_responses
from medivi.rate_limits.service import enforce_rate_limit

logger = structlog.get_logger()

# A completion on a slow connection can arrive after the tap has expired.
_EXPIRED_TAP_RETENTION = timedelta(minutes=10)


@dataclass(frozen=True)
class VerifiedTap:
    """An active card that has just proved its key."""

    id: UUID
    card: HealthCard
    channel: SecureChannel


def derive_key(context: Context, card: HealthCard, slot: int) -> bytes:
    master_key = bytes.fromhex(context.settings.card_master_key.get_secret_value())
    return derive_card_key(master_key, card.uid, slot)


def encode_hex(data: bytes) -> str:
    return data.hex().upper()


@contextmanager
def _refuse_invalid_frames(card: HealthCard) -> Iterator[None]:
    try:
        yield
    except InvalidFrameError as error:
        logger.warning("health_card_not_verified", card_id=str(card.id), reason=str(error))
        raise CardNotVerifiedError from error


def _restore_handshake(context: Context, card: HealthCard, tap: CardTap) -> Handshake:
    return Handshake(derive_key(context, card, PHONE_KEY_SLOT), tap.rnd_a, tap.rnd_b)


def _lock_tap(context: Context, user: CurrentUser, tap_id: UUID) -> CardTap:
    tap = context.session.scalar(
        select(CardTap).where(CardTap.id == tap_id, CardTap.user_id == user.id).with_for_update()
    )
    if tap is None:
        raise CardNotVerifiedError
    return tap


def start_tap(context: Context, user: CurrentUser, body: TapStart) -> TapChallenge:
    settings = context.settings.health_cards
    quota = settings.hourly_tap_quota_per_user
    enforce_rate_limit(context, f"card-tap:{user.id}", quota, timedelta(hours=1))
    card = find_card(context, HealthCard.uid == bytes.fromhex(body.uid))
    if card is None:
        raise CardNotVerifiedError
    key = derive_key(context, card, PHONE_KEY_SLOT)
    with _refuse_invalid_frames(card):
        rnd_b = decrypt_card_nonce(key, bytes.fromhex(body.card_response))
    tap = CardTap(
        card_id=card.id,
        user_id=user.id,
        operation=body.operation,
        rnd_a=secrets.token_bytes(NONCE_SIZE),
        rnd_b=rnd_b,
        expires_at=get_now() + settings.tap_lifetime,
    )
    context.session.add(tap)
    context.session.flush()
    command = Handshake(key, tap.rnd_a, rnd_b).build_challenge()
    return TapChallenge(id=tap.id, command=encode_hex(command))


def verify_tap(
    context: Context,
    user: CurrentUser,
    proof: TapProof,
    operation: TapOperation,
    expected_card_no: str | None = None,
) -> VerifiedTap:
    """Use up the tap and commit, whatever follows, then check the card's proof."""
    tap = _lock_tap(context, user, proof.id)
    if tap.operation is not operation:
        raise CardNotVerifiedError
    if tap.is_used:
        raise TapAlreadyUsedError
    if tap.expires_at <= get_now():
        raise TapExpiredError
    tap.is_used = True
    context.commit()

    card = context.session.get_one(HealthCard, tap.card_id)
    with _refuse_invalid_frames(card):
        handshake = _restore_handshake(context, card, tap)
        channel = handshake.verify_proof(bytes.fromhex(proof.card_response))
    if expected_card_no not in (None, card.card_no):
        raise CardMismatchError
    check_card_active(card)
    return VerifiedTap(tap.id, card, channel)


def prepare_sync(context: Context, tap: VerifiedTap) -> CardSync:
    """Return the commands that read the card, after rewriting its statement if that is stale."""
    statement = build_card_statement(context, tap.card)
    is_stale = statement.version != tap.card.on_card_version
    script = build_sync_script(tap.channel, statement if is_stale else None)
    context.session.execute(
        update(CardTap)
        .where(CardTap.id == tap.id)
        .values(
            transaction_identifier=tap.channel.transaction_identifier,
            write_command_count=len(script.write_commands),
        )
    )
    return CardSync(
        enc_key=encode_hex(tap.channel.enc_key),
        write_commands=[encode_hex(command) for command in script.write_commands],
        page_reads=[
            CardPageRead(command=encode_hex(read.command), response_iv=encode_hex(read.response_iv))
            for read in script.page_reads
        ],
    )


def complete_tap(context: Context, user: CurrentUser, tap_id: UUID, body: TapCompletion) -> None:
    """Verify the card's responses to the sync, and record the statement version that it holds."""
    tap = _lock_tap(context, user, tap_id)
    if tap.transaction_identifier is None:
        raise CardNotVerifiedError
    card = context.session.get_one(HealthCard, tap.card_id)
    channel = _restore_handshake(context, card, tap).open_channel(tap.transaction_identifier)
    responses = [bytes.fromhex(response) for response in body.card_responses]
    with _refuse_invalid_frames(card):
        card.on_card_version = verify_sync_responses(channel, tap.write_command_count, responses)
    context.session.delete(tap)


def delete_expired_taps(context: Context) -> None:
    cutoff_time = get_now() - _EXPIRED_TAP_RETENTION
    context.session.execute(delete(CardTap).where(CardTap.expires_at < cutoff_time))
