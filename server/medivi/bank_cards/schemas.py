from datetime import datetime
from uuid import UUID

from medivi.ledger.schemas import TransactionResponse
from medivi.payments.schemas import PaymentBody
from medivi.schemas import ApiModel
from medivi.token_devices.schemas import DebitRequest


class BankCardPaymentRequest(PaymentBody):
    """Without `savedCardId`, the checkout page asks for a new card."""

    saved_card_id: UUID | None = None


class BankCardTopUpRequest(DebitRequest):
    """Without `savedCardId`, the checkout page asks for a new card."""

    saved_card_id: UUID | None = None


class Checkout(ApiModel):
    """The page that the app opens, and the link by which that page returns to the app."""

    url: str
    return_url: str


class BankCardPayment(TransactionResponse):
    """`checkout` is null when the payer has nothing left to do on the checkout page."""

    checkout: Checkout | None


class SavedBankCardResponse(ApiModel):
    id: UUID
    bank_bin: str
    bank_name: str
    masked_pan: str
    created_at: datetime


class SavedBankCardList(ApiModel):
    items: list[SavedBankCardResponse]
