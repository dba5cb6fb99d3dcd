"""A linked card with history, an unlinked card and a locked card."""

from functools import partial
from typing import Any
from uuid import uuid4

from medivi.health_cards import movements, service
from medivi.health_cards.commands import lock_health_card
from medivi.health_cards.models import TapOperation
from medivi.health_cards.schemas import (
    CardLinkBody,
    CardLoadBody,
    CardPaymentBody,
    CardToWalletBody,
    TapProof,
    TapStart,
)
from medivi.health_cards.taps import start_tap
from medivi_dev.health_cards import CARD_PASSWORD, FIRST_AUTHENTICATION_FRAME, issue_simulated_card
from medivi_dev.seed.logins import CUSTOMER, RELATIVE, Login
from medivi_dev.seed.pharmacy_records import HONG_PHUC, TAM_DUC
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event

LINKED_CARD_NO = "8401000000000317"
UNLINKED_CARD_NO = "8401000000001125"
LOCKED_CARD_NO = "8401000000002230"


class _Cardholder:
    """A test login with a card in hand."""

    def __init__(self, data: SeedData, login: Login, card_no: str) -> None:
        self._context = data.context
        self._customer = data.customers[login]
        self._user = self._customer.user
        self._card_no = card_no
        _, self._chip = issue_simulated_card(data.context, login.name, login.phone, card_no)

    def read_card(self) -> None:
        service.read_card(self._context, self._user, self._tap_card(TapOperation.READ))

    def link_card(self) -> None:
        body = CardLinkBody(card_password=CARD_PASSWORD, **self._authorize(TapOperation.LINK))
        service.link_card(self._context, self._user, body)

    def load_card(self, amount: int) -> None:
        fields = self._authorize(TapOperation.LOAD)
        body = CardLoadBody(card_no=self._card_no, amount=amount, **fields)
        movements.load_card(self._context, self._user, uuid4(), body)

    def pay_pharmacy(self, pharmacy_code: str, amount: int) -> None:
        fields = self._authorize(TapOperation.PAY)
        body = CardPaymentBody(pharmacy_code=pharmacy_code, amount=amount, **fields)
        movements.pay_by_card(self._context, self._user, uuid4(), body)

    def move_to_wallet(self, amount: int) -> None:
        fields = self._authorize(TapOperation.TO_WALLET)
        body = CardToWalletBody(card_password=CARD_PASSWORD, amount=amount, **fields)
        movements.move_to_wallet(self._context, self._user, uuid4(), body)

    def _authorize(self, operation: TapOperation) -> dict[str, Any]:
        confirmation = self._customer.build_fresh_confirmation(self._context)
        return {"confirmation": confirmation, "tap": self._tap_card(operation)}

    def _tap_card(self, operation: TapOperation) -> TapProof:
        nonce = self._chip.transceive(FIRST_AUTHENTICATION_FRAME)
        body = TapStart(uid=self._chip.uid.hex(), operation=operation, card_response=nonce.hex())
        challenge = start_tap(self._context, self._user, body)
        proof = self._chip.transceive(bytes.fromhex(challenge.command))
        return TapProof(id=challenge.id, card_response=proof.hex())


def list_events(data: SeedData) -> list[SeedEvent]:
    customer = _Cardholder(data, CUSTOMER, LINKED_CARD_NO)
    relative = _Cardholder(data, RELATIVE, UNLINKED_CARD_NO)
    issue_simulated_card(data.context, "Đỗ Văn Sơn", "+84905222333", LOCKED_CARD_NO)
    return [
        schedule_event(41, "09:10", customer.read_card),
        schedule_event(41, "09:12", customer.link_card),
        schedule_event(41, "09:15", partial(customer.load_card, 500_000)),
        schedule_event(30, "10:40", partial(relative.load_card, 200_000)),
        schedule_event(26, "08:05", partial(customer.pay_pharmacy, HONG_PHUC.code, 128_000)),
        schedule_event(21, "14:30", partial(lock_health_card, data.context, LOCKED_CARD_NO)),
        schedule_event(17, "16:22", partial(customer.move_to_wallet, 50_000)),
        schedule_event(11, "09:48", partial(customer.pay_pharmacy, TAM_DUC.code, 86_000)),
        schedule_event(6, "19:03", customer.read_card),
        schedule_event(2, "08:30", partial(customer.load_card, 300_000)),
        schedule_event(1, "09:04", partial(customer.pay_pharmacy, HONG_PHUC.code, 54_000)),
    ]
