import json
import re
import stat

import pytest

from medivi.adapters.sms import SmsDeliveryError
from medivi.health_cards.models import HealthCard
from medivi.health_cards.personalisation import SupplierExport
from medivi_dev.health_cards import CARD_PASSWORD, personalise_card
from tests.health_cards.factories import (
    WRONG_PASSWORD,
    IssuedCard,
    build_tap_body,
    read_page_texts,
    send_operation,
    start_tap,
    tap_card,
)

ISSUE_CALL = "issue_health_card('04:78:2e:21:80:1d:80', ' Lê  Thị Lan ', '0905 222 333')"


def read_sms_password(server):
    return re.search(r"\b\d{6}\b", server.fakes.sms.list_messages("+84905222333")[0].text)[0]


def run_card_command(server, name, card):
    return server.run_operator_command(f"{name}('{card.record.card_no}')")


def run_export(server, path, *card_numbers):
    return server.app.test_cli_runner().invoke(
        args=["export-health-cards", str(path), *card_numbers]
    )


def receive_from_supplier(server, path, *card_numbers):
    run_export(server, path, *card_numbers)
    [personalisation] = SupplierExport.model_validate_json(path.read_text()).cards
    [record] = server.list_rows(HealthCard, HealthCard.card_no == personalisation.card_no)
    return IssuedCard(server, record, personalise_card(personalisation))


def test_issued_card_is_linked_with_the_export_and_the_sms_password(server, customer, tmp_path):
    server.run_operator_command(ISSUE_CALL)
    card = receive_from_supplier(server, tmp_path / "cards.json")

    response = tap_card(customer, card, "link", cardPassword=read_sms_password(server))

    assert response.status_code == 200
    assert read_page_texts(customer, card)[:2] == [card.record.card_no, "Lê Thị Lan"]


def test_operator_never_sees_the_password(server):
    server.run_operator_command(ISSUE_CALL)

    [command] = server.query_as_operator("SELECT arguments, outcome FROM operator.command_log")
    [card] = server.query_as_operator("SELECT * FROM operator.health_cards")

    assert not re.search(rf"\b{read_sms_password(server)}\b", str(command))
    assert command["outcome"] == f"issued card_no={card['card_no']}"
    assert "password_hash" not in card


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        ("'04782E', 'Lan', '0905222333'", "14 hexadecimal digits"),
        ("'04782E21801D81', repeat('ễ', 31), '0905222333'", "holder_name"),
        ("'04782E21801D81', 'Lan', '12345'", "invalid_phone"),
        ("'04782E21801D80', 'Lan', '0905222333'", "belongs to card_no"),
    ],
)
def test_invalid_issue_is_refused_with_its_cause(server, arguments, expected_text):
    server.run_operator_command(ISSUE_CALL)

    command = server.run_operator_command(f"issue_health_card({arguments})")

    assert expected_text in command.outcome
    assert (server.count_rows(HealthCard), len(server.fakes.sms.messages)) == (1, 1)


def test_no_card_is_issued_when_the_sms_fails(server, monkeypatch):
    def refuse_sms(*_arguments):
        raise SmsDeliveryError("sendsms returned status_code=503")

    monkeypatch.setattr(server.fakes.sms, "send_sms", refuse_sms)

    command = server.run_operator_command(ISSUE_CALL)

    assert (command.status, server.count_rows(HealthCard)) == ("failed", 0)


def test_lock_refuses_a_tap_that_is_under_way(server, customer, card):
    body = build_tap_body(customer, card, "toWallet", amount=1_000)

    run_card_command(server, "lock_health_card", card)

    assert send_operation(customer, "toWallet", body).json["code"] == "health_card_locked"


def test_unlock_restores_all_five_attempts(server, customer, card):
    fields = {"amount": 1_000, "cardPassword": WRONG_PASSWORD}
    for _ in range(5):
        tap_card(customer, card, "toWallet", **fields)

    run_card_command(server, "unlock_health_card", card)

    assert tap_card(customer, card, "toWallet", **fields).json["remainingAttempts"] == 4
    assert card.list_event_types() == ["lock", "unlock"]


def test_reset_replaces_the_password_with_one_sent_by_sms(server, customer, card):
    run_card_command(server, "reset_health_card_password", card)

    status_codes = [
        tap_card(customer, card, "toWallet", amount=1_000, cardPassword=password).status_code
        for password in (CARD_PASSWORD, read_sms_password(server))
    ]

    assert status_codes == [422, 200]


def test_replacement_keeps_the_account_and_retires_the_old_chip(server, customer, card, tmp_path):
    run_card_command(server, "lock_health_card", card)

    server.run_operator_command(f"replace_health_card('{card.record.card_no}', '04000000000001')")

    new_card = receive_from_supplier(server, tmp_path / "cards.json")
    fields = {"amount": 40_000, "cardPassword": read_sms_password(server)}
    assert new_card.record.account_id == card.record.account_id
    assert tap_card(customer, new_card, "toWallet", **fields).status_code == 200
    assert new_card.get_chip_balance() == 60_000
    assert start_tap(customer, card, "read").json["code"] == "health_card_not_verified"


def test_command_names_an_unknown_card_number(server):
    command = server.run_operator_command("lock_health_card('8401 0000 0000 0000')")

    assert command.outcome == "no health card has card_no=8401 0000 0000 0000"


def test_export_is_readable_only_by_its_owner(server, card, tmp_path):
    run_export(server, tmp_path / "cards.json")

    assert stat.S_IMODE((tmp_path / "cards.json").stat().st_mode) == 0o600


def test_export_gives_each_card_14_keys_of_its_own(server, card, unlinked_card, tmp_path):
    run_export(server, tmp_path / "cards.json")

    cards = json.loads((tmp_path / "cards.json").read_text())["cards"]
    keys = {bytes.fromhex(key) for card in cards for key in card["keys"]}
    assert (len(keys), {len(key) for key in keys}) == (28, {16})


def test_card_is_exported_again_only_by_its_number(server, card, tmp_path):
    run_export(server, tmp_path / "first.json")

    repeated = run_export(server, tmp_path / "second.json")
    by_number = run_export(server, tmp_path / "third.json", card.record.card_no)

    assert (repeated.exit_code, by_number.exit_code) == (1, 0)


def test_export_does_not_overwrite_a_file(server, card, tmp_path):
    path = tmp_path / "cards.json"
    path.write_text("earlier export")

    result = run_export(server, path)

    assert (result.exit_code, path.read_text()) == (1, "earlier export")
    assert card.reload_record().exported_at is None
