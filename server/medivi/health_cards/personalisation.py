"""The export from which the card supplier writes keys and initial pages onto blank cards."""

import os
from collections.abc import Sequence
from pathlib import Path

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from medivi.api.runtime import get_runtime
from medivi.clock import get_now
from medivi.context import Context
from medivi.health_cards.card_statement import build_card_statement
from medivi.health_cards.cards import find_card
from medivi.health_cards.frames import APPLICATION_DF_NAME
from medivi.health_cards.keys import KEY_SLOT_COUNT
from medivi.health_cards.models import HealthCard
from medivi.health_cards.pages import (
    IDENTITY_FILE,
    STATEMENT_FILE,
    encode_identity,
    encode_statement,
)
from medivi.health_cards.taps import derive_key, encode_hex
from medivi.schemas import ApiModel
from medivi.text import remove_number_separators

_OWNER_ONLY_MODE = 0o600


class CardFile(ApiModel):
    number: int
    pages: list[str]


class CardPersonalisation(ApiModel):
    """Bytes are hexadecimal. The index of a key is its slot."""

    uid: str
    card_no: str
    holder_name: str
    df_name: str
    keys: list[str]
    files: list[CardFile]


class SupplierExport(ApiModel):
    cards: list[CardPersonalisation]


def build_personalisation(context: Context, card: HealthCard) -> CardPersonalisation:
    files = {
        IDENTITY_FILE: encode_identity(card.card_no, card.holder_name),
        STATEMENT_FILE: encode_statement(build_card_statement(context, card)),
    }
    return CardPersonalisation(
        uid=encode_hex(card.uid),
        card_no=card.card_no,
        holder_name=card.holder_name,
        df_name=encode_hex(APPLICATION_DF_NAME),
        keys=[encode_hex(derive_key(context, card, slot)) for slot in range(KEY_SLOT_COUNT)],
        files=[
            CardFile(number=number, pages=[encode_hex(page) for page in pages])
            for number, pages in files.items()
        ],
    )


def build_supplier_export(context: Context, cards: Sequence[HealthCard]) -> SupplierExport:
    return SupplierExport(cards=[build_personalisation(context, card) for card in cards])


def _select_cards(context: Context, card_numbers: Sequence[str]) -> Sequence[HealthCard]:
    if not card_numbers:
        new_cards = select(HealthCard).where(HealthCard.exported_at.is_(None))
        return context.session.scalars(new_cards.order_by(HealthCard.created_at)).all()
    cards = []
    for card_no in card_numbers:
        card = find_card(context, HealthCard.card_no == remove_number_separators(card_no))
        if card is None:
            raise click.ClickException(f"No health card has card_no={card_no}.")
        cards.append(card)
    return cards


def _write_private_file(path: Path, text: str) -> None:
    """Refuse an existing file, whose wider permissions would be kept."""
    try:
        descriptor = os.open(path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, _OWNER_ONLY_MODE)
    except OSError as error:
        raise click.ClickException(f"Cannot create {path}: {error.strerror}.") from error
    with os.fdopen(descriptor, "w", encoding="utf-8") as file:
        file.write(text)


@click.command("export-health-cards")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
@click.argument("card_numbers", nargs=-1)
@with_appcontext
def export_cards_command(output_path: Path, card_numbers: tuple[str, ...]) -> None:
    """Write the keys and pages of CARD_NUMBERS, or of every card not yet exported, as JSON."""
    with get_runtime().open_context() as context:
        cards = _select_cards(context, card_numbers)
        if not cards:
            raise click.ClickException("Every health card has already been exported.")
        supplier_export = build_supplier_export(context, cards)
        _write_private_file(output_path, supplier_export.model_dump_json(indent=2))
        for card in cards:
            card.exported_at = get_now()
    click.echo(f"Cards exported to {output_path}: {len(cards)}. The file holds their keys.")
