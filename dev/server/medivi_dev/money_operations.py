"""Builds a valid request for each way of moving money, for the benchmarks and the fault test."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from medivi.clock import get_now
from medivi.context import Context
from medivi_dev.api_client import ApiClient
from medivi_dev.customers import Customer
from medivi_dev.health_card_simulator import SimulatedCard
from medivi_dev.health_cards import CARD_PASSWORD, FIRST_AUTHENTICATION_FRAME, issue_simulated_card


class OperationKind(StrEnum):
    WALLET_PAYMENT = "wallet payment"
    WALLET_TRANSFER = "transfer to a wallet"
    HEALTH_CARD_TRANSFER = "transfer to a health card"
    BANK_ACCOUNT_TRANSFER = "transfer to a bank account"
    BANK_CARD_TRANSFER = "transfer to a bank card"
    NATIONAL_ID_TRANSFER = "transfer to a national ID"
    BANK_CARD_PAYMENT = "bank card payment"
    BANK_CARD_TOP_UP = "bank card top-up"
    CARD_LOAD = "card load"
    CARD_PAYMENT = "card payment"
    CARD_TO_WALLET = "card to wallet"
    CARD_WITHDRAWAL = "card withdrawal"


_TAP_OPERATIONS = {
    OperationKind.CARD_LOAD: ("load", "/health-card/load"),
    OperationKind.CARD_PAYMENT: ("pay", "/health-card/pay"),
    OperationKind.CARD_TO_WALLET: ("toWallet", "/health-card/to-wallet"),
    OperationKind.CARD_WITHDRAWAL: ("withdraw", "/health-card/withdraw"),
}
_PAYMENT_PATHS = {
    OperationKind.WALLET_PAYMENT: "/payments",
    OperationKind.BANK_CARD_PAYMENT: "/payments/bankcard",
    OperationKind.BANK_CARD_TOP_UP: "/top-ups/bankcard",
}


@dataclass(frozen=True)
class CardHolder:
    customer: Customer
    session_token: str
    card_no: str
    card_account_id: int
    chip: SimulatedCard

    def build_tap_request(self, tap_operation: str) -> dict[str, str]:
        return {
            "uid": self.chip.uid.hex(),
            "operation": tap_operation,
            "cardResponse": self.chip.transceive(FIRST_AUTHENTICATION_FRAME).hex(),
        }

    def authenticate_card(self, client: ApiClient, tap_operation: str) -> dict[str, str]:
        """Start a tap, and return the proof that the operation's request carries."""
        body = self.build_tap_request(tap_operation)
        challenge = client.call("POST", "/health-card/taps", self.session_token, body).parse_json()
        proof = self.chip.transceive(bytes.fromhex(challenge["command"]))
        return {"id": challenge["id"], "cardResponse": proof.hex()}


def issue_linked_card(context: Context, customer: Customer, session_token: str) -> CardHolder:
    card, chip = issue_simulated_card(context, "Nguyễn Văn An", customer.user.phone)
    card.linked_wallet_id, card.linked_at = customer.user.wallet_id, get_now()
    return CardHolder(customer, session_token, card.card_no, card.account_id, chip)


@dataclass(frozen=True)
class Operation:
    """The fake bank picks its scenario by `bank_number_suffix`."""

    kind: OperationKind
    amount: int
    payer: CardHolder
    recipient: CardHolder
    pharmacy_code: str
    bank_number_suffix: str = "0001"

    def build_request(self, client: ApiClient) -> tuple[str, dict[str, Any]]:
        """Return the path and body. For a card operation this first authenticates the card."""
        bank_account = {"bankBin": "970436", "accountNo": f"04510003{self.bank_number_suffix}"}
        body = {
            "amount": self.amount,
            "pharmacyCode": self.pharmacy_code,
            "confirmation": self.payer.customer.build_confirmation().model_dump(),
        }
        if self.kind in _PAYMENT_PATHS:
            return _PAYMENT_PATHS[self.kind], body
        if self.kind in _TAP_OPERATIONS:
            tap_operation, path = _TAP_OPERATIONS[self.kind]
            card_fields = {"cardNo": self.payer.card_no, "cardPassword": CARD_PASSWORD}
            tap = self.payer.authenticate_card(client, tap_operation)
            return path, body | bank_account | card_fields | {"tap": tap}
        destinations = {
            OperationKind.WALLET_TRANSFER: {
                "type": "wallet",
                "accountNo": self.recipient.customer.user.wallet_account_no,
            },
            OperationKind.HEALTH_CARD_TRANSFER: {"type": "card", "cardNo": self.recipient.card_no},
            OperationKind.BANK_ACCOUNT_TRANSFER: {"type": "bankAccount", **bank_account},
            OperationKind.BANK_CARD_TRANSFER: {
                "type": "bankCard",
                "cardNo": f"970436000000{self.bank_number_suffix}",
            },
            OperationKind.NATIONAL_ID_TRANSFER: {
                "type": "nationalId",
                "nationalId": "001085012345",
            },
        }
        return "/transfers", body | {"destination": destinations[self.kind]}
