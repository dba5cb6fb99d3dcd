"""Issues simulated health cards, and serves the supplier's export to the fake card reader."""

import secrets
from typing import Any

from flask import Blueprint
from sqlalchemy import select

from medivi.context import Context, Runtime
from medivi.health_cards.issuing import create_card, generate_card_no
from medivi.health_cards.models import HealthCard
from medivi.health_cards.personalisation import (
    CardPersonalisation,
    build_personalisation,
    build_supplier_export,
)
from medivi_dev.health_card_simulator import SimulatedCard

CARD_PASSWORD = "258369"
FIRST_AUTHENTICATION_FRAME = bytes.fromhex("9071000002010000")


def personalise_card(personalisation: CardPersonalisation) -> SimulatedCard:
    """Do what the supplier does with one card of the export."""
    return SimulatedCard(
        uid=bytes.fromhex(personalisation.uid),
        keys=[bytes.fromhex(key) for key in personalisation.keys],
        files={
            file.number: [bytes.fromhex(page) for page in file.pages]
            for file in personalisation.files
        },
    )


def issue_simulated_card(
    context: Context, holder_name: str, holder_phone: str, card_no: str | None = None
) -> tuple[HealthCard, SimulatedCard]:
    """Return a new card's record and its chip. The password is `CARD_PASSWORD`."""
    card = create_card(
        context,
        card_no=card_no or generate_card_no(context),
        uid=b"\x04" + secrets.token_bytes(6),
        holder_name=holder_name,
        holder_phone=holder_phone,
        password=CARD_PASSWORD,
    )
    return card, personalise_card(build_personalisation(context, card))


def create_health_card_blueprint(runtime: Runtime) -> Blueprint:
    blueprint = Blueprint("dev_health_cards", __name__, url_prefix="/dev")

    @blueprint.get("/health-cards")
    def export_health_cards() -> dict[str, Any]:
        with runtime.open_context() as context:
            cards = context.session.scalars(select(HealthCard).order_by(HealthCard.created_at))
            return build_supplier_export(context, cards.all()).model_dump()

    return blueprint
