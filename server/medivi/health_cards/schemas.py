from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from medivi.bank_payouts.schemas import AccountNo, BankBin
from medivi.health_cards.models import CardEventKind, CardEventType, CardStatus, TapOperation
from medivi.ledger.enums import TransactionStatus
from medivi.ledger.schemas import TransactionResponse
from medivi.pagination import PageQuery
from medivi.payments.schemas import PaymentBody
from medivi.schemas import Amount, ApiModel, SixDigits, TypedNumber
from medivi.token_devices.schemas import ConfirmedRequest, DebitRequest

Hex = Annotated[str, StringConstraints(pattern=r"^([0-9A-Fa-f]{2}){1,261}$")]
# Excluded from the idempotency digest, because a retry has another tap and may fix the password.
CardPassword = Annotated[SixDigits, Field(exclude=True)]


class TapStart(ApiModel):
    """`cardResponse` is the card's response to the first authentication frame."""

    uid: Hex
    operation: TapOperation
    card_response: Hex


class TapChallenge(ApiModel):
    """`command` is the second authentication frame."""

    id: UUID
    command: Hex


class TapProof(ApiModel):
    """`cardResponse` is the card's response to the second authentication frame."""

    id: UUID
    card_response: Hex


class TapCompletion(ApiModel):
    """The card's response to every command of the sync, in order."""

    card_responses: Annotated[list[Hex], Field(max_length=32)]


class CardPageRead(ApiModel):
    command: Hex
    response_iv: Hex


class CardSync(ApiModel):
    """Send `writeCommands`, then `pageReads`. `encKey` decrypts this session's responses only."""

    enc_key: Hex
    write_commands: list[Hex]
    page_reads: list[CardPageRead]


class TappedRequest(ApiModel):
    tap: Annotated[TapProof, Field(exclude=True)]


class CardLinkBody(TappedRequest, ConfirmedRequest):
    """With `cardNo`, any other card is refused."""

    card_no: TypedNumber | None = None
    card_password: CardPassword


class CardPasswordChangeBody(TappedRequest):
    card_no: TypedNumber
    card_password: CardPassword
    new_password: CardPassword


class CardMovementRequest(TappedRequest, DebitRequest):
    pass


class CardLoadBody(CardMovementRequest):
    card_no: TypedNumber


class CardPaymentBody(CardMovementRequest, PaymentBody):
    pass


class CardToWalletBody(CardMovementRequest):
    card_password: CardPassword


class CardWithdrawalBody(CardMovementRequest):
    card_password: CardPassword
    bank_bin: BankBin
    account_no: AccountNo


class CardLimitsBody(ConfirmedRequest):
    per_tx_limit: Amount
    daily_limit: Amount


class CardOperationResult(ApiModel):
    sync: CardSync


class CardReadResult(CardOperationResult):
    link_state: Literal["own", "other", "none"]


class CardMovementResult(ApiModel):
    """`sync` is null when the idempotency key replays an earlier transaction."""

    transaction: TransactionResponse
    sync: CardSync | None


class HealthCardResponse(ApiModel):
    id: UUID
    card_no: str
    holder_name: str
    status: CardStatus
    balance: int
    per_tx_limit: int
    daily_limit: int
    used_today: int
    minimum_amount: int
    maximum_per_tx_limit: int
    maximum_daily_limit: int
    linked_at: datetime


class LinkedCard(ApiModel):
    card: HealthCardResponse | None


class CardEventQuery(PageQuery):
    kind: CardEventKind


class CardEventResponse(ApiModel):
    """The nullable fields describe a financial event. `amount` is negative for a debit."""

    id: int
    kind: CardEventKind
    type: CardEventType
    at: datetime
    amount: int | None
    transaction_id: UUID | None
    status: TransactionStatus | None
    counterparty_name: str | None


class CardEventPage(ApiModel):
    items: list[CardEventResponse]
    next_cursor: str | None
