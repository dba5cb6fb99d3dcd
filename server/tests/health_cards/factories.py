"""Cards for tests, and a phone that taps them through the API as the app does."""

from dataclasses import dataclass

from medivi.clock import get_now
from medivi.health_cards.cards import build_card_destination
from medivi.health_cards.keys import decrypt_blocks
from medivi.health_cards.models import CardEvent, CardStatus, HealthCard
from medivi.health_cards.pages import STATEMENT_FILE
from medivi.ledger.enums import SourceType, TransactionType
from medivi.ledger.movements import Movement, Source
from medivi.ledger.posting import post_transaction
from medivi_dev.health_card_simulator import SimulatedCard
from medivi_dev.health_cards import CARD_PASSWORD, FIRST_AUTHENTICATION_FRAME, issue_simulated_card
from tests.support.server import Server

PATHS = {"changePassword": "change-password", "toWallet": "to-wallet"}
WRONG_PASSWORD = "902817"
BANK_ACCOUNT = {"bankBin": "970436", "accountNo": "045100034821"}


@dataclass
class IssuedCard:
    server: Server
    record: HealthCard
    chip: SimulatedCard

    def reload_record(self):
        return self.server.list_rows(HealthCard, HealthCard.id == self.record.id)[0]

    def get_balance(self):
        return self.server.get_balance(self.record.account_id)

    def get_chip_balance(self):
        return int(self.chip.files[STATEMENT_FILE][0][:-1].split(b";")[1])

    def list_event_types(self):
        events = self.server.list_rows(CardEvent, CardEvent.card_id == self.record.id)
        return [event.type for event in sorted(events, key=lambda event: event.id)]

    def credit(self, amount):
        """Credit the ledger account while the card is absent."""
        source = Source(SourceType.BANK_CARD, "•••• 0018", "Relative")
        destination = build_card_destination(self.record)
        with self.server.open_context() as context:
            post_transaction(
                context, Movement(TransactionType.TRANSFER, amount, source, destination)
            )


def create_health_card(
    server, *, linked_to=None, balance=0, status=CardStatus.ACTIVE, holder_name="Nguyễn Thị Hường"
):
    with server.open_context() as context:
        record, chip = issue_simulated_card(context, holder_name, "+84905222333")
        record.status = status
        if linked_to:
            record.linked_wallet_id, record.linked_at = linked_to.user.wallet_id, get_now()
    card = IssuedCard(server, record, chip)
    if balance:
        card.credit(balance)
    return card


def send_frame(card, command):
    return card.chip.transceive(bytes.fromhex(command)).hex()


def start_tap(customer, card, operation):
    nonce = card.chip.transceive(FIRST_AUTHENTICATION_FRAME)
    body = {"uid": card.chip.uid.hex(), "operation": operation, "cardResponse": nonce.hex()}
    return customer.post("/health-card/taps", body)


def prove_card(customer, card, operation):
    """Run the authentication, and return the `tap` field of the operation's request."""
    challenge = start_tap(customer, card, operation).json
    return {"id": challenge["id"], "cardResponse": send_frame(card, challenge["command"])}


def build_tap_body(customer, card, operation, **fields):
    """The defaults are valid for every operation, and the server ignores those it does not use."""
    defaults = {
        "cardNo": card.record.card_no,
        "cardPassword": CARD_PASSWORD,
        "confirmation": customer.build_confirmation(),
    }
    return {"tap": fields.get("tap") or prove_card(customer, card, operation)} | defaults | fields


def send_operation(customer, operation, body, key=None):
    return customer.post(f"/health-card/{PATHS.get(operation, operation)}", body, key=key)


def list_sync_commands(sync):
    return sync["writeCommands"] + [read["command"] for read in sync["pageReads"]]


def complete_tap(customer, tap, card_responses):
    return customer.post(
        f"/health-card/taps/{tap['id']}/completion", {"cardResponses": card_responses}
    )


def tap_card(customer, card, operation, *, key=None, **fields):
    """Run a whole tap, and return the response to the operation's request."""
    body = build_tap_body(customer, card, operation, **fields)
    response = send_operation(customer, operation, body, key)
    if sync := response.json.get("sync"):
        card_responses = [send_frame(card, command) for command in list_sync_commands(sync)]
        assert complete_tap(customer, body["tap"], card_responses).status_code == 204
    return response


def read_page_texts(customer, card):
    """Read the card, and decrypt each page as the phone does."""
    sync = send_operation(customer, "read", build_tap_body(customer, card, "read")).json["sync"]
    for command in sync["writeCommands"]:
        send_frame(card, command)
    pages = [
        decrypt_blocks(
            bytes.fromhex(sync["encKey"]),
            bytes.fromhex(send_frame(card, read["command"]))[:32],
            bytes.fromhex(read["responseIv"]),
        )
        for read in sync["pageReads"]
    ]
    return [page[:-1].decode().rstrip("\n") for page in pages]
