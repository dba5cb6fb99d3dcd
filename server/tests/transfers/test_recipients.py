from datetime import timedelta

import pytest

from medivi.auth.service import get_user
from medivi.health_cards.models import CardStatus
from medivi.transfers.recent_recipients import MAX_RECIPIENT_COUNT
from medivi.transfers.settings import TransferSettings
from medivi_dev.fake_bank import Scenario
from tests.health_cards.factories import create_health_card
from tests.transfers.factories import (
    BANK_ACCOUNT,
    BANK_CARD,
    NATIONAL_ID,
    build_wallet_destination,
    look_up_recipient,
    send_transfer,
    verify_national_id,
)

REFUSED_DESTINATIONS = [
    ({"type": "wallet", "accountNo": "0999999999"}, "recipient_not_found"),
    ({"type": "wallet", "accountNo": "6000000007"}, "recipient_not_found"),
    ({"type": "wallet", "accountNo": "02438291291"}, "invalid_wallet_number"),
    ({"type": "wallet", "accountNo": "09123x5678"}, "invalid_wallet_number"),
    ({"type": "card", "cardNo": "8401000000009999"}, "health_card_not_found"),
    (BANK_ACCOUNT | {"accountNo": "1119404"}, "bank_account_not_found"),
    (BANK_ACCOUNT | {"accountNo": "1119503"}, "bank_unavailable"),
    (BANK_ACCOUNT | {"accountNo": "1" * 20}, "invalid_bank_account_no"),
    (BANK_CARD | {"cardNo": "9704360000009404"}, "bank_card_not_found"),
    (BANK_CARD | {"cardNo": "4111111111111111"}, "invalid_bank_card_no"),
    (NATIONAL_ID | {"nationalId": "123 456 789"}, "obsolete_national_id"),
    (NATIONAL_ID | {"nationalId": "00119001234"}, "invalid_national_id"),
]


def list_recent_refs(customer):
    return [item["destRef"] for item in customer.get("/transfers/recent-recipients").json["items"]]


@pytest.mark.parametrize(
    "number", ["0987 654 321", "(+84) 987-654-321", "\u202a0987.654.321\u202c"]
)
def test_wallet_is_found_by_phone_as_people_paste_it(server, customer, number):
    server.create_customer(full_name="Trần Minh Quân", phone="+84987654321")

    response = look_up_recipient(customer, {"type": "wallet", "accountNo": number})

    assert response.json["name"] == "TR*** QUÂN"


def test_wallet_without_a_name_shows_its_masked_phone(server, customer):
    recipient = server.create_customer(phone="+84987654321")
    with server.open_context() as context:
        get_user(context, recipient.user.id).full_name = None

    response = look_up_recipient(customer, build_wallet_destination(recipient))

    assert response.json["name"] == "098•••• 321"


def test_health_card_holder_is_masked(server, customer):
    card = create_health_card(server, holder_name="Nguyễn Văn Bình")

    response = look_up_recipient(customer, {"type": "card", "cardNo": card.record.card_no})

    assert response.json["name"] == "NG*** BÌNH"


def test_bank_account_shows_the_name_that_the_bank_reports(customer, fake_bank):
    fake_bank.holder_names["045100034821"] = "LE THI LAN"

    response = look_up_recipient(customer, BANK_ACCOUNT | {"accountNo": "0451 0003-4821"})

    assert response.json == {"name": "LE THI LAN", "bankName": "Vietcombank", "recentAmounts": []}


def test_lookup_does_not_disclose_whether_a_national_id_is_verified(server, customer):
    unverified_response = look_up_recipient(customer, NATIONAL_ID).json
    verify_national_id(server.create_customer())

    assert look_up_recipient(customer, NATIONAL_ID).json == unverified_response


@pytest.mark.parametrize("send_request", [look_up_recipient, send_transfer])
@pytest.mark.parametrize(("destination", "expected_code"), REFUSED_DESTINATIONS)
def test_refusal_names_its_cause_and_moves_nothing(
    customer, send_request, destination, expected_code
):
    response = send_request(customer, destination)

    assert response.json["code"] == expected_code
    assert response.status_code < 500
    assert customer.get_balance() == 1_000_000


def test_own_wallet_is_refused_by_number_phone_and_verified_id(customer):
    verify_national_id(customer)
    phone = {"type": "wallet", "accountNo": customer.user.phone}

    responses = [
        send_transfer(customer, destination)
        for destination in (build_wallet_destination(customer), phone, NATIONAL_ID)
    ]

    assert [response.json["code"] for response in responses] == ["own_wallet"] * 3


def test_locked_health_card_is_refused(server, customer):
    card = create_health_card(server, status=CardStatus.LOCKED)

    response = send_transfer(customer, {"type": "card", "cardNo": card.record.card_no})

    assert response.json["code"] == "health_card_locked"


def test_failed_lookups_count_against_the_quota(server, customer):
    server.override_settings(transfers=TransferSettings(lookup_quota=2))
    unknown_wallet = {"type": "wallet", "accountNo": "0999999999"}

    codes = [look_up_recipient(customer, unknown_wallet).json["code"] for _ in range(3)]

    assert codes == ["recipient_not_found", "recipient_not_found", "rate_limited"]


def test_exhausted_lookup_quota_does_not_block_the_transfer(server, customer):
    server.override_settings(transfers=TransferSettings(lookup_quota=1))
    look_up_recipient(customer, BANK_ACCOUNT)

    assert send_transfer(customer, BANK_ACCOUNT).json["status"] == "success"


@pytest.mark.parametrize("destination", [BANK_ACCOUNT, BANK_CARD, NATIONAL_ID])
def test_lookup_reports_the_amounts_of_the_last_five_minutes(clock, customer, destination):
    send_transfer(customer, destination, 20_000)
    clock.shift(timedelta(minutes=6))
    send_transfer(customer, destination, 30_000)

    assert look_up_recipient(customer, destination).json["recentAmounts"] == [30_000]


def test_recent_recipients_are_distinct_and_newest_first(server, customer):
    recipient = server.create_customer()
    for destination in (
        BANK_ACCOUNT,
        build_wallet_destination(recipient),
        NATIONAL_ID,
        BANK_ACCOUNT,
    ):
        send_transfer(customer, destination)

    assert list_recent_refs(customer) == [
        "045100034821",
        "001190012345",
        recipient.user.wallet_account_no,
    ]


def test_recent_recipients_omit_bank_cards_failures_and_payments(customer, pharmacy, fake_bank):
    send_transfer(customer, BANK_CARD)
    customer.pay(pharmacy, 10_000)
    fake_bank.scenario = Scenario.REFUSAL
    send_transfer(customer, BANK_ACCOUNT)

    assert list_recent_refs(customer) == []


def test_recent_recipients_are_bounded(customer):
    for index in range(MAX_RECIPIENT_COUNT + 1):
        send_transfer(customer, BANK_ACCOUNT | {"accountNo": f"100{index}"}, 1_000)

    assert len(list_recent_refs(customer)) == MAX_RECIPIENT_COUNT
