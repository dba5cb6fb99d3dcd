from typing import Literal
from uuid import UUID

from medivi.schemas import ApiModel


class WalletResponse(ApiModel):
    id: UUID
    account_no: str
    holder_name: str | None
    balance: int
    per_tx_limit: int
    daily_limit: int
    monthly_limit: int
    used_today: int
    used_this_month: int
    minimum_amount: int
    status: Literal["active", "locked"]


class TopUpInstructions(ApiModel):
    bank_bin: str
    bank_name: str
    account_no: str
    holder_name: str
    transfer_note: str
    qr_payload: str
