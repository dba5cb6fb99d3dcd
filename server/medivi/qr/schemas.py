from typing import Literal
from uuid import UUID

from pydantic import Field

from medivi.schemas import ApiModel, QrPayload


class QrResolveRequest(ApiModel):
    payload: QrPayload


class PayablePharmacy(ApiModel):
    id: UUID
    code: str
    name: str
    address: str
    recent_amounts: list[int]


class QrResolution(ApiModel):
    """A non-null `amount` is fixed. `pharmacies` has several items if branches share an account."""

    kind: Literal["pharmacy", "bankAccount", "bankCard"]
    amount: int | None
    note: str | None
    pharmacies: list[PayablePharmacy] = Field(default_factory=list)
    bank_bin: str | None = None
    account_no: str | None = None
    card_no: str | None = None
