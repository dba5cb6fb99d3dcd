"""Transfers to each destination, including a refused one and one that is still held."""

from functools import partial
from uuid import uuid4

from medivi.context import Context
from medivi.transfers.schemas import TransferRequest
from medivi.transfers.service import transfer_from_wallet
from medivi_dev.customers import Customer
from medivi_dev.seed.logins import CUSTOMER, RELATIVE
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event

_CUSTOMER_WALLET = {"type": "wallet", "accountNo": CUSTOMER.phone}
_RELATIVE_WALLET = {"type": "wallet", "accountNo": RELATIVE.phone}
_HEALTH_CARD = {"type": "card", "cardNo": "8401000000001125"}
_BANK_ACCOUNT = {"type": "bankAccount", "bankBin": "970436", "accountNo": "045100034821"}
_REFUSING_BANK_ACCOUNT = {"type": "bankAccount", "bankBin": "970418", "accountNo": "21510009422"}
_BANK_CARD = {"type": "bankCard", "cardNo": "9704050000007750"}
_NATIONAL_ID = {"type": "nationalId", "nationalId": "001058012345"}

_TRANSFERS = [
    (31, "19:20", RELATIVE, _CUSTOMER_WALLET, 1_500_000, "Con gửi mẹ tiền thuốc"),
    (22, "09:48", CUSTOMER, _BANK_CARD, 300_000, "Mừng thọ bác Tư"),
    (11, "15:32", CUSTOMER, _HEALTH_CARD, 200_000, "Tiền thuốc tháng này"),
    (7, "20:05", CUSTOMER, _RELATIVE_WALLET, 150_000, "Mẹ gửi tiền taxi"),
    (3, "07:58", CUSTOMER, _REFUSING_BANK_ACCOUNT, 250_000, "Tiền khám"),
    (2, "10:37", CUSTOMER, _NATIONAL_ID, 200_000, "Biếu cậu Năm"),
    (1, "14:05", CUSTOMER, _BANK_ACCOUNT, 500_000, "Trả tiền máy đo huyết áp"),
    (1, "20:40", RELATIVE, _CUSTOMER_WALLET, 1_000_000, "Con gửi mẹ"),
]


def _send_transfer(
    context: Context, sender: Customer, destination: dict[str, str], amount: int, note: str
) -> None:
    confirmation = sender.build_fresh_confirmation(context)
    body = TransferRequest.model_validate(
        {"destination": destination, "amount": amount, "note": note, "confirmation": confirmation}
    )
    transfer_from_wallet(context, sender.user, uuid4(), body)


def list_events(data: SeedData) -> list[SeedEvent]:
    return [
        schedule_event(
            days_ago,
            time,
            partial(_send_transfer, data.context, data.customers[login], destination, amount, note),
        )
        for days_ago, time, login, destination, amount, note in _TRANSFERS
    ]
