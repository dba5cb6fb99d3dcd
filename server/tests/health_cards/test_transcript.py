"""The server's half of the tap whose other half the app's fake card must reproduce."""

import json
from datetime import UTC, datetime
from pathlib import Path

import pytest

from medivi.health_cards.authentication import Handshake, decrypt_card_nonce
from medivi.health_cards.keys import PHONE_KEY_SLOT, derive_card_key
from medivi.health_cards.pages import CardRecord, CardStatement, RecordCode
from medivi.health_cards.sync_script import build_sync_script, verify_sync_responses

TRANSCRIPT_PATH = Path(__file__).parents[3] / "dev/fake-api/health-card-transcript.json"
TRANSCRIPT = json.loads(TRANSCRIPT_PATH.read_text())
MASTER_KEY = bytes(range(16))
RND_A = bytes(range(100, 116))
STATEMENT = CardStatement(
    version=42,
    balance=100_000,
    records=[
        CardRecord(RecordCode.PAY, datetime(2027, 1, 9, 2, 4, tzinfo=UTC), -186_000),
        CardRecord(RecordCode.LOAD, datetime(2027, 1, 8, 1, 30, tzinfo=UTC), 286_000),
    ],
)


@pytest.fixture
def handshake():
    uid = bytes.fromhex(TRANSCRIPT["personalisation"]["uid"])
    key = derive_card_key(MASTER_KEY, uid, PHONE_KEY_SLOT)
    return Handshake(
        key, RND_A, decrypt_card_nonce(key, bytes.fromhex(TRANSCRIPT["nonceResponse"]))
    )


@pytest.fixture
def channel(handshake):
    return handshake.verify_proof(bytes.fromhex(TRANSCRIPT["proofResponse"]))


def test_challenge_matches(handshake):
    assert handshake.build_challenge() == bytes.fromhex(TRANSCRIPT["challenge"])


def test_sync_commands_match(channel):
    script = build_sync_script(channel, STATEMENT)

    assert TRANSCRIPT["sync"] == {
        "encKey": channel.enc_key.hex().upper(),
        "writeCommands": [command.hex().upper() for command in script.write_commands],
        "pageReads": [
            {"command": read.command.hex().upper(), "responseIv": read.response_iv.hex().upper()}
            for read in script.page_reads
        ],
    }


def test_sync_responses_prove_the_written_version(channel):
    responses = [bytes.fromhex(response) for response in TRANSCRIPT["syncResponses"]]

    assert verify_sync_responses(channel, 7, responses) == STATEMENT.version
