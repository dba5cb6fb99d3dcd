"""Vectors from RFC 4493 and NXP AN10922, AN12196 and AN12343. The JSON file cites each one."""

import json
from pathlib import Path

import pytest

from medivi.health_cards.authentication import Handshake, decrypt_card_nonce
from medivi.health_cards.keys import compute_cmac, derive_card_key, diversify_key
from medivi.health_cards.secure_messaging import SecureChannel, derive_session_keys

VECTORS = json.loads(Path(__file__).with_name("known_answer_vectors.json").read_text())["vectors"]


def decode_fields(fields):
    return {
        name: bytes.fromhex(value) if isinstance(value, str) else value
        for name, value in fields.items()
    }


def parametrize_vectors(step):
    cases = [
        pytest.param(
            decode_fields(vector["input"]), decode_fields(vector["expected"]), id=vector["id"]
        )
        for vector in VECTORS
        if vector["step"] == step
    ]
    return pytest.mark.parametrize(("given", "expected"), cases)


def create_channel(given):
    return SecureChannel(given.get("session_enc_key", b""), given["session_mac_key"], given["ti"])


def get_command_arguments(given):
    return given["counter"], given["instruction"][0], given["header"], given["command_data"]


@parametrize_vectors("cmac")
def test_cmac(given, expected):
    assert compute_cmac(given["key"], given["message"]) == expected["cmac"]


@parametrize_vectors("diversification")
def test_key_diversification(given, expected):
    key = diversify_key(given["master_key"], given["diversification_input"])

    assert key == expected["diversified_key"]


def test_card_key_is_diversified_by_uid_application_slot_and_system():
    master_key = bytes(range(16))
    diversification_input = bytes.fromhex("04782E21801D80 564843 0D 564E4843415244")

    key = derive_card_key(master_key, bytes.fromhex("04782E21801D80"), slot=13)

    assert key == diversify_key(master_key, diversification_input)


@parametrize_vectors("authentication")
def test_mutual_authentication(given, expected):
    rnd_b = decrypt_card_nonce(given["key"], given["response_apdu_1"])
    handshake = Handshake(given["key"], given["rnd_a"], rnd_b)

    assert rnd_b == expected["rnd_b"]
    assert handshake.build_challenge() == expected["command_apdu_2"]
    assert handshake.verify_proof(given["response_apdu_2"]) == SecureChannel(
        expected["session_enc_key"], expected["session_mac_key"], expected["ti"]
    )


@parametrize_vectors("session_keys")
def test_session_keys(given, expected):
    session_keys = derive_session_keys(given["key"], given["rnd_a"], given["rnd_b"])

    assert session_keys == (expected["session_enc_key"], expected["session_mac_key"])


@parametrize_vectors("mac_mode")
def test_signed_exchange(given, expected):
    channel = create_channel(given)

    command = channel.sign_command(*get_command_arguments(given))
    response_data = channel.verify_response(given["counter"], expected["response_apdu"])

    assert command == expected["command_apdu"]
    assert response_data == given["response_data"]


@parametrize_vectors("encrypted_write")
def test_encrypted_write(given, expected):
    channel = create_channel(given)

    command = channel.encrypt_command(*get_command_arguments(given))
    response_data = channel.verify_response(given["counter"], expected["response_apdu"])

    assert command == expected["command_apdu"]
    assert response_data == given["response_data"]


@parametrize_vectors("encrypted_read")
def test_encrypted_read(given, expected):
    channel = create_channel(given)

    command = channel.sign_command(*get_command_arguments(given))
    response_data = channel.decrypt_response(given["counter"], expected["response_apdu"])

    assert command == expected["command_apdu"]
    assert response_data == given["response_data"]
