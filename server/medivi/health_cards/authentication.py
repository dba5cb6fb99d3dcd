"""The reader's side of DESFire EV2 mutual authentication (AuthenticateEV2First)."""

import hmac
from dataclasses import dataclass

from medivi.health_cards.frames import (
    STATUS_ADDITIONAL_FRAME,
    STATUS_SUCCESS,
    Instruction,
    InvalidFrameError,
    build_frame,
    parse_frame,
)
from medivi.health_cards.keys import BLOCK_SIZE, decrypt_blocks, encrypt_blocks
from medivi.health_cards.secure_messaging import SecureChannel, derive_session_keys

NONCE_SIZE = 16

_TRANSACTION_IDENTIFIER_SIZE = 4


def rotate_left(nonce: bytes) -> bytes:
    return nonce[1:] + nonce[:1]


def decrypt_card_nonce(key: bytes, response: bytes) -> bytes:
    """Return RndB from the card's response to the first authentication frame."""
    return _decrypt_frame(key, response, STATUS_ADDITIONAL_FRAME, NONCE_SIZE)


@dataclass(frozen=True, repr=False)
class Handshake:
    """An authentication in which both sides have chosen their nonce."""

    key: bytes
    rnd_a: bytes
    rnd_b: bytes

    def build_challenge(self) -> bytes:
        """Return the second frame, which proves the reader's key and challenges the card."""
        ciphertext = encrypt_blocks(self.key, self.rnd_a + rotate_left(self.rnd_b))
        return build_frame(Instruction.ADDITIONAL_FRAME, ciphertext)

    def verify_proof(self, response: bytes) -> SecureChannel:
        """Return the session's channel, or raise InvalidFrameError unless `response` has RndA."""
        plaintext = _decrypt_frame(self.key, response, STATUS_SUCCESS, 2 * BLOCK_SIZE)
        transaction_identifier = plaintext[:_TRANSACTION_IDENTIFIER_SIZE]
        rotated_rnd_a = plaintext[_TRANSACTION_IDENTIFIER_SIZE:][:NONCE_SIZE]
        if not hmac.compare_digest(rotated_rnd_a, rotate_left(self.rnd_a)):
            raise InvalidFrameError("the card's proof does not contain RndA")
        return self.open_channel(transaction_identifier)

    def open_channel(self, transaction_identifier: bytes) -> SecureChannel:
        enc_key, mac_key = derive_session_keys(self.key, self.rnd_a, self.rnd_b)
        return SecureChannel(enc_key, mac_key, transaction_identifier)


def _decrypt_frame(
    key: bytes, response: bytes, expected_status: bytes, expected_size: int
) -> bytes:
    ciphertext = parse_frame(response, expected_status)
    if len(ciphertext) != expected_size:
        raise InvalidFrameError(f"data has {len(ciphertext)} bytes, expected {expected_size}")
    return decrypt_blocks(key, ciphertext)
