from uuid import UUID

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.health_cards import movements, passwords, service, taps
from medivi.health_cards.cards import find_linked_card, get_linked_card
from medivi.health_cards.events import list_events
from medivi.health_cards.schemas import (
    CardEventPage,
    CardEventQuery,
    CardLimitsBody,
    CardLinkBody,
    CardLoadBody,
    CardMovementResult,
    CardOperationResult,
    CardPasswordChangeBody,
    CardPaymentBody,
    CardReadResult,
    CardToWalletBody,
    CardWithdrawalBody,
    HealthCardResponse,
    LinkedCard,
    TapChallenge,
    TapCompletion,
    TappedRequest,
    TapStart,
)
from medivi.token_devices.schemas import ConfirmedRequest

router = Router("health-card")


@router.get("/health-card")
def get_health_card(context: Context, user: CurrentUser) -> LinkedCard:
    """Return the card that is linked to the user's wallet, if any."""
    card = find_linked_card(context, user)
    return LinkedCard(card=service.describe_card(context, card) if card else None)


@router.get("/health-card/events")
def list_card_events(context: Context, user: CurrentUser, query: CardEventQuery) -> CardEventPage:
    return list_events(context, get_linked_card(context, user), query)


@router.put("/health-card/limits")
def set_card_limits(
    context: Context, user: CurrentUser, body: CardLimitsBody
) -> HealthCardResponse:
    return service.set_card_limits(context, user, body)


@router.post("/health-card/unlink")
def unlink_card(context: Context, user: CurrentUser, body: ConfirmedRequest) -> None:
    service.unlink_card(context, user, body.confirmation)


@router.post("/health-card/taps")
def start_card_tap(context: Context, user: CurrentUser, body: TapStart) -> TapChallenge:
    """The first request of a tap. The second is the route of its operation."""
    return taps.start_tap(context, user, body)


@router.post("/health-card/taps/{id}/completion")
def complete_card_tap(context: Context, user: CurrentUser, id: UUID, body: TapCompletion) -> None:
    """The third request of a tap."""
    taps.complete_tap(context, user, id, body)


@router.post("/health-card/read")
def read_card(context: Context, user: CurrentUser, body: TappedRequest) -> CardReadResult:
    return service.read_card(context, user, body.tap)


@router.post("/health-card/link")
def link_card(context: Context, user: CurrentUser, body: CardLinkBody) -> CardOperationResult:
    return service.link_card(context, user, body)


@router.post("/health-card/change-password")
def change_card_password(
    context: Context, user: CurrentUser, body: CardPasswordChangeBody
) -> CardOperationResult:
    return passwords.change_password(context, user, body)


@router.post("/health-card/load")
def load_card(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardLoadBody
) -> CardMovementResult:
    """Move money from the wallet to any tapped card."""
    return movements.load_card(context, user, idempotency_key, body)


@router.post("/health-card/pay")
def pay_by_health_card(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardPaymentBody
) -> CardMovementResult:
    """Pay a pharmacy from the linked card."""
    return movements.pay_by_card(context, user, idempotency_key, body)


@router.post("/health-card/to-wallet")
def move_card_money_to_wallet(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardToWalletBody
) -> CardMovementResult:
    return movements.move_to_wallet(context, user, idempotency_key, body)


@router.post("/health-card/withdraw")
def withdraw_from_card(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: CardWithdrawalBody
) -> CardMovementResult:
    """Move money from the linked card to a bank account. The transaction may still be pending."""
    return movements.withdraw_to_bank(context, user, idempotency_key, body)
