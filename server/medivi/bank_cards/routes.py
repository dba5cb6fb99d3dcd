from uuid import UUID

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.bank_cards.card_book import delete_card, list_cards
from medivi.bank_cards.orders import get_payment, start_payment, start_top_up
from medivi.bank_cards.queries import cancel_order
from medivi.bank_cards.schemas import (
    BankCardPayment,
    BankCardPaymentRequest,
    BankCardTopUpRequest,
    SavedBankCardList,
    SavedBankCardResponse,
)
from medivi.context import Context

router = Router("bank cards")


@router.post("/payments/bankcard")
def create_bank_card_payment(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: BankCardPaymentRequest
) -> BankCardPayment:
    """Start a payment to a pharmacy. It is pending until the gateway reports the outcome."""
    return get_payment(context, user, start_payment(context, user, idempotency_key, body).id)


@router.post("/top-ups/bankcard")
def create_bank_card_top_up(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: BankCardTopUpRequest
) -> BankCardPayment:
    """Start a top-up of the user's wallet. It is pending until the gateway reports the outcome."""
    return get_payment(context, user, start_top_up(context, user, idempotency_key, body).id)


@router.get("/payments/{id}")
def get_bank_card_payment(context: Context, user: CurrentUser, id: UUID) -> BankCardPayment:
    """Read the user's own bank card payment or top-up."""
    return get_payment(context, user, id)


@router.post("/payments/{id}/cancel")
def cancel_bank_card_payment(context: Context, user: CurrentUser, id: UUID) -> BankCardPayment:
    """Cancel an unpaid order. If the card was already charged, the payment succeeds instead."""
    cancel_order(context, user, id)
    return get_payment(context, user, id)


@router.get("/saved-cards")
def list_saved_cards(context: Context, user: CurrentUser) -> SavedBankCardList:
    """List the card book, newest card first."""
    cards = list_cards(context, user.id)
    return SavedBankCardList(items=[SavedBankCardResponse.model_validate(card) for card in cards])


@router.delete("/saved-cards/{id}")
def delete_saved_card(context: Context, user: CurrentUser, id: UUID) -> None:
    """Remove the card. The worker then removes its token at the gateway."""
    delete_card(context, user.id, id)
