from functools import partial
from uuid import uuid4

import pytest

from medivi.ledger.accounts import Limits, set_account_limits
from medivi.ledger.reconciliation import find_discrepancies
from tests.health_cards.factories import create_health_card
from tests.support.concurrency import run_concurrently
from tests.transfers.factories import (
    BANK_ACCOUNT,
    BANK_CARD,
    NATIONAL_ID,
    build_transfer,
    build_wallet_destination,
    get_transaction,
    list_notification_titles,
    send_transfer,
)


@pytest.fixture
def recipient(server):
    return server.create_customer(full_name="Trần Minh Quân")


def test_wallet_transfer_moves_the_money_at_once(customer, recipient):
    transaction = send_transfer(customer, build_wallet_destination(recipient), 250_000).json

    assert transaction["status"] == "success"
    assert (customer.get_balance(), recipient.get_balance()) == (750_000, 250_000)


def test_both_statements_show_the_transfer(customer, recipient):
    send_transfer(customer, build_wallet_destination(recipient), note="Tiền thuốc '; --")

    rows = [party.list_transactions()[0] for party in (customer, recipient)]

    assert [(row["direction"], row["counterpartyName"], row["note"]) for row in rows] == [
        ("out", "Trần Minh Quân", "Tiền thuốc '; --"),
        ("in", "Nguyễn Thị Hường", "Tiền thuốc '; --"),
    ]


def test_both_parties_are_notified(customer, recipient):
    transaction = send_transfer(customer, build_wallet_destination(recipient)).json

    assert list_notification_titles(customer, transaction) == ["Transfer successful"]
    assert list_notification_titles(recipient, transaction) == ["Money received"]


def test_a_third_user_cannot_read_the_transfer(server, customer, recipient):
    transaction = send_transfer(customer, build_wallet_destination(recipient)).json

    assert get_transaction(server.create_customer(), transaction)["code"] == "not_found"


def test_locked_wallet_still_receives(server, customer, recipient):
    server.run_operator_command(f"lock_wallet('{recipient.user.wallet_account_no}')")

    send_transfer(customer, build_wallet_destination(recipient), 50_000)

    assert recipient.get_balance() == 50_000


def test_health_card_is_credited_by_its_number(server, customer):
    card = create_health_card(server)

    send_transfer(customer, {"type": "card", "cardNo": card.record.card_no}, 300_000)

    assert (customer.get_balance(), card.get_balance()) == (700_000, 300_000)


def test_health_card_history_and_linked_user_learn_of_the_transfer(server, customer, recipient):
    card = create_health_card(server, linked_to=recipient)

    transaction = send_transfer(customer, {"type": "card", "cardNo": card.record.card_no}).json

    assert "transferIn" in card.list_event_types()
    assert list_notification_titles(recipient, transaction) == ["Money received"]


def test_acceptance_2_transfer_above_the_per_transaction_limit_is_refused(server, recipient):
    sender = server.create_customer(balance=500_000)
    limits = Limits(200_000, 20_000_000, 100_000_000)
    server.run_job(
        lambda context: set_account_limits(context, sender.user.wallet_account_id, limits)
    )

    error = send_transfer(sender, build_wallet_destination(recipient), 300_000).json

    assert (error["code"], error["limit"]) == ("per_transaction_limit_exceeded", 200_000)
    assert sender.get_balance() == 500_000


@pytest.mark.parametrize("destination", [BANK_ACCOUNT, BANK_CARD, NATIONAL_ID])
def test_wrong_pin_moves_nothing(customer, fake_bank, destination):
    confirmation = customer.build_confirmation(pin="905172")

    response = send_transfer(customer, destination, confirmation=confirmation)

    assert response.json["code"] == "invalid_pin"
    assert (customer.get_balance(), fake_bank.received_references) == (1_000_000, [])


def test_key_reused_for_another_destination_is_refused(customer):
    key = uuid4()
    send_transfer(customer, BANK_ACCOUNT, key=key)

    response = send_transfer(customer, BANK_ACCOUNT | {"accountNo": "111222333"}, key=key)

    assert response.json["code"] == "idempotency_key_reused"


def test_transfers_in_opposite_directions_do_not_deadlock(server):
    customers = [server.create_customer(balance=1_000_000) for _ in range(8)]

    def exchange_with(sender, recipient):
        destination = build_wallet_destination(recipient)
        return [send_transfer(sender, destination, 10_000).status_code for _ in range(15)]

    status_codes = run_concurrently(
        [partial(exchange_with, *pair) for pair in zip(customers, customers[::-1], strict=True)]
    )

    assert status_codes == [[200] * 15] * 8
    assert [customer.get_balance() for customer in customers] == [1_000_000] * 8
    assert server.run_job(find_discrepancies) == []


def test_one_request_sent_ten_times_at_once_pays_the_bank_once(customer, fake_bank):
    body, key = build_transfer(customer, BANK_ACCOUNT, 100_000), uuid4()

    responses = run_concurrently([partial(customer.post, "/transfers", body, key=key)] * 10)

    assert fake_bank.received_references == list({item.json["reference"] for item in responses})
    assert customer.get_balance() == 900_000
