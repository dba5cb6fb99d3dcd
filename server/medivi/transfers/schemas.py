from typing import Annotated, Literal

from pydantic import Field

from medivi.bank_payouts.schemas import AccountNo, BankBin, BankCardNo
from medivi.national_ids.schemas import NationalId
from medivi.schemas import ApiModel, Note, QrPayload, TypedNumber
from medivi.token_devices.schemas import DebitRequest


class WalletDestination(ApiModel):
    """`accountNo` is a wallet number or the holder's phone number."""

    type: Literal["wallet"]
    account_no: TypedNumber


class HealthCardDestination(ApiModel):
    type: Literal["card"]
    card_no: TypedNumber


class BankAccountDestination(ApiModel):
    type: Literal["bankAccount"]
    bank_bin: BankBin
    account_no: AccountNo


class BankCardDestination(ApiModel):
    type: Literal["bankCard"]
    card_no: BankCardNo = Field(repr=False)


class NationalIdDestination(ApiModel):
    type: Literal["nationalId"]
    national_id: NationalId


BankDestination = BankAccountDestination | BankCardDestination
TransferDestination = Annotated[
    WalletDestination | HealthCardDestination | BankDestination | NationalIdDestination,
    Field(discriminator="type"),
]


class TransferRequest(DebitRequest):
    """With `qrPayload`, the server refuses a destination or amount that differs from the code's."""

    destination: TransferDestination
    note: Note | None = None
    qr_payload: QrPayload | None = Field(default=None, repr=False)


class RecipientLookupRequest(ApiModel):
    destination: TransferDestination


class Recipient(ApiModel):
    """`name` is masked for a wallet or health card, and null for a national ID."""

    name: str | None
    bank_name: str | None
    recent_amounts: list[int]


class RecentRecipient(ApiModel):
    dest_type: Literal["wallet", "card", "bankAccount", "nationalId"]
    dest_ref: str
    dest_bank_bin: str | None
    name: str | None
    bank_name: str | None


class RecentRecipientList(ApiModel):
    items: list[RecentRecipient]
