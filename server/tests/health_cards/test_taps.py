from dataclasses import replace
from datetime import timedelta

import pytest

from medivi.clock import get_now
from medivi.health_cards.models import CardStatus, CardTap
from medivi.health_cards.settings import HealthCardSettings
from medivi.health_cards.taps import delete_expired_taps
from medivi.logs import configure_logging
from medivi_dev.health_card_simulator import SimulatedCard
from tests.health_cards.factories import (
    build_tap_body,
    complete_tap,
    create_health_card,
    list_sync_commands,
    prove_card,
    read_page_texts,
    send_frame,
    send_operation,
    start_tap,
    tap_card,
)
from tests.support.concurrency import run_concurrently


def flip_bit(frame, byte_index):
    data = bytearray.fromhex(frame)
    data[byte_index] ^= 1
    return data.hex()


def move_to_wallet(customer, card, tap):
    body = build_tap_body(customer, card, "toWallet", tap=tap, amount=50_000)
    return send_operation(customer, "toWallet", body)


def assert_refused_without_change(response, card, code="health_card_not_verified"):
    assert response.json["code"] == code
    assert (card.get_balance(), card.list_event_types()) == (100_000, [])


def test_acceptance_4_read_returns_the_holder_balance_and_records(clock, customer, card):
    card_no, name, _, _, summary, record, *_ = read_page_texts(customer, card)

    assert (card_no, name) == (card.record.card_no, "Nguyễn Thị Hường")
    assert summary.endswith(";100000")
    assert record == f"TI;{int(get_now().timestamp())};100000"
    assert card.list_event_types() == ["read"]


def test_read_says_whose_wallet_the_card_is_linked_to(server, customer, card, unlinked_card):
    stranger = server.create_customer()

    assert tap_card(customer, card, "read").json["linkState"] == "own"
    assert tap_card(stranger, card, "read").json["linkState"] == "other"
    assert tap_card(customer, unlinked_card, "read").json["linkState"] == "none"


def test_card_credited_while_absent_shows_the_new_balance_at_its_next_tap(customer, card):
    tap_card(customer, card, "read")
    card.credit(25_000)

    tap_card(customer, card, "read")

    assert card.get_chip_balance() == 125_000


def test_card_with_a_current_copy_is_not_rewritten(customer, card):
    tap_card(customer, card, "read")

    assert tap_card(customer, card, "read").json["sync"]["writeCommands"] == []


def test_card_holds_the_five_newest_records(customer, card):
    for amount in range(1_001, 1_007):
        card.credit(amount)

    records = read_page_texts(customer, card)[5:]

    assert [int(record.split(";")[2]) for record in records] == [1_006, 1_005, 1_004, 1_003, 1_002]


def test_balance_written_on_the_chip_is_never_trusted(customer, card):
    tap_card(customer, card, "read")
    card.chip.files[2][0] = b"1;9000000".ljust(31, b"\n") + b"\x01"

    response = tap_card(customer, card, "toWallet", amount=200_000)

    assert response.json["code"] == "insufficient_balance"


def test_card_with_wrong_keys_is_refused(customer, card):
    counterfeit = replace(card, chip=SimulatedCard(card.chip.uid, [bytes(16)] * 14, {}))

    response = move_to_wallet(customer, card, prove_card(customer, counterfeit, "toWallet"))

    assert_refused_without_change(response, card)
    assert response.json["message"] == "Card could not be verified"


def test_unknown_chip_is_refused(customer, card):
    card.chip.uid = bytes(7)

    assert_refused_without_change(start_tap(customer, card, "read"), card)


def test_proof_recorded_from_an_earlier_tap_is_refused(customer, card):
    earlier_tap = prove_card(customer, card, "toWallet")
    replayed_tap = earlier_tap | {"id": start_tap(customer, card, "toWallet").json["id"]}

    assert_refused_without_change(move_to_wallet(customer, card, replayed_tap), card)


def test_tap_moves_money_once_when_sent_concurrently_with_different_keys(customer, card):
    body = build_tap_body(customer, card, "toWallet", amount=10_000)

    responses = run_concurrently([lambda: send_operation(customer, "toWallet", body)] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert card.get_balance() == 90_000


@pytest.mark.parametrize("byte_index", [0, 15, 16, 31, 33])
def test_changed_proof_is_refused(customer, card, byte_index):
    tap = prove_card(customer, card, "toWallet")
    tap["cardResponse"] = flip_bit(tap["cardResponse"], byte_index)

    assert_refused_without_change(move_to_wallet(customer, card, tap), card)


def test_failed_proof_uses_up_the_tap(customer, card):
    tap = prove_card(customer, card, "toWallet")
    move_to_wallet(customer, card, tap | {"cardResponse": "91AE"})

    assert_refused_without_change(move_to_wallet(customer, card, tap), card, "health_card_tap_used")


def test_tap_for_another_operation_is_refused(customer, card):
    response = move_to_wallet(customer, card, prove_card(customer, card, "read"))

    assert_refused_without_change(response, card)


def test_tap_of_another_user_is_refused(server, customer, card):
    tap = prove_card(server.create_customer(), card, "toWallet")

    assert_refused_without_change(move_to_wallet(customer, card, tap), card)


def test_tap_expires_after_30_seconds(clock, customer, card):
    tap = prove_card(customer, card, "toWallet")
    clock.shift(timedelta(seconds=30))

    response = move_to_wallet(customer, card, tap)

    assert_refused_without_change(response, card, "health_card_tap_expired")


@pytest.mark.parametrize("frame_index", range(17))
def test_changed_sync_response_is_refused_and_records_no_version(customer, card, frame_index):
    body = build_tap_body(customer, card, "read")
    sync = send_operation(customer, "read", body).json["sync"]
    responses = [send_frame(card, command) for command in list_sync_commands(sync)]
    responses[frame_index] = flip_bit(responses[frame_index], 0)

    response = complete_tap(customer, body["tap"], responses)

    assert response.json["code"] == "health_card_not_verified"
    assert card.reload_record().on_card_version is None


def test_completion_before_the_proof_is_refused(customer, card):
    challenge = start_tap(customer, card, "read").json

    assert_refused_without_change(complete_tap(customer, challenge, []), card)


def test_locked_card_cannot_be_read(server, customer):
    card = create_health_card(server, balance=100_000, status=CardStatus.LOCKED)

    assert_refused_without_change(tap_card(customer, card, "read"), card, "health_card_locked")


def test_no_long_term_key_appears_in_a_response_or_the_log(server, customer, card, capfd):
    configure_logging("debug")
    challenge = start_tap(customer, card, "toWallet")
    refusal = move_to_wallet(customer, card, challenge.json | {"cardResponse": "91AE"})
    result = tap_card(customer, card, "toWallet", amount=50_000)

    log = "".join(capfd.readouterr())
    output = (challenge.text + refusal.text + result.text + log).lower()
    master_key = server.runtime.settings.card_master_key.get_secret_value().lower()
    assert "health_card_not_verified" in log
    assert not [key for key in [master_key, *map(bytes.hex, card.chip.keys)] if key in output]


def test_taps_are_rate_limited(server, customer, card):
    server.override_settings(health_cards=HealthCardSettings(hourly_tap_quota_per_user=2))

    status_codes = [start_tap(customer, card, "read").status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]


def test_job_deletes_only_old_taps(server, clock, customer, card):
    start_tap(customer, card, "read")
    clock.shift(timedelta(minutes=11))
    recent_id = start_tap(customer, card, "read").json["id"]

    server.run_job(delete_expired_taps)

    assert [str(tap.id) for tap in server.list_rows(CardTap)] == [recent_id]
