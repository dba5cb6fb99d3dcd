"""A health card in memory, for the seed and the server's tests.

It shares the server's cryptography. `test/fakes/fake-health-card.ts` is the independent
implementation that checks the server byte for byte.
"""

import secrets

from medivi.health_cards.authentication import NONCE_SIZE, Handshake, rotate_left
from medivi.health_cards.frames import STATUS_ADDITIONAL_FRAME, STATUS_SUCCESS, Instruction
from medivi.health_cards.keys import decrypt_blocks, encrypt_blocks
from medivi.health_cards.pages import PAGE_SIZE
from medivi.health_cards.secure_messaging import (
    MAC_SIZE,
    SecureChannel,
    add_padding,
    remove_padding,
)

_STATUS_INTEGRITY_ERROR = b"\x91\x1e"
_STATUS_AUTHENTICATION_ERROR = b"\x91\xae"
_HEADER_SIZE = 7


class SimulatedCard:
    def __init__(self, uid: bytes, keys: list[bytes], files: dict[int, list[bytes]]) -> None:
        self.uid = uid
        self.keys = keys
        self.files = files
        self._key = b""
        self._rnd_b = b""
        self._channel: SecureChannel | None = None
        self._counter = 0
        self._uncommitted_pages: dict[tuple[int, int], bytes] = {}

    def transceive(self, command: bytes) -> bytes:
        instruction, body = command[1], command[5:-1]
        if instruction == Instruction.AUTHENTICATE:
            return self._start_authentication(slot=body[0])
        if instruction == Instruction.ADDITIONAL_FRAME:
            return self._finish_authentication(body)
        return self._run_secure_command(instruction, body)

    def _start_authentication(self, slot: int) -> bytes:
        self._channel = None
        self._uncommitted_pages = {}
        self._key = self.keys[slot]
        self._rnd_b = secrets.token_bytes(NONCE_SIZE)
        return encrypt_blocks(self._key, self._rnd_b) + STATUS_ADDITIONAL_FRAME

    def _finish_authentication(self, ciphertext: bytes) -> bytes:
        plaintext = decrypt_blocks(self._key, ciphertext)
        rnd_a, rotated_rnd_b = plaintext[:NONCE_SIZE], plaintext[NONCE_SIZE:]
        if rotated_rnd_b != rotate_left(self._rnd_b):
            return _STATUS_AUTHENTICATION_ERROR
        transaction_identifier = secrets.token_bytes(4)
        handshake = Handshake(self._key, rnd_a, self._rnd_b)
        self._channel = handshake.open_channel(transaction_identifier)
        self._counter = 0
        proof = transaction_identifier + rotate_left(rnd_a) + bytes(12)
        return encrypt_blocks(self._key, proof) + STATUS_SUCCESS

    def _run_secure_command(self, instruction: int, body: bytes) -> bytes:
        channel = self._channel
        if channel is None:
            return _STATUS_AUTHENTICATION_ERROR
        payload, mac = body[:-MAC_SIZE], body[-MAC_SIZE:]
        if mac != channel.compute_mac(instruction, self._counter, payload):
            self._channel = None
            return _STATUS_INTEGRITY_ERROR
        data = self._execute_command(channel, instruction, payload)
        self._counter += 1
        return data + channel.compute_mac(0x00, self._counter, data) + STATUS_SUCCESS

    def _execute_command(self, channel: SecureChannel, instruction: int, payload: bytes) -> bytes:
        if instruction == Instruction.COMMIT_TRANSACTION:
            for (file_number, page_index), page in self._uncommitted_pages.items():
                self.files[file_number][page_index] = page
            return b""
        file_number = payload[0]
        page_index = int.from_bytes(payload[1:4], "little") // PAGE_SIZE
        if instruction == Instruction.WRITE_DATA:
            iv = channel.compute_command_iv(self._counter)
            padded_page = decrypt_blocks(channel.enc_key, payload[_HEADER_SIZE:], iv)
            self._uncommitted_pages[file_number, page_index] = remove_padding(padded_page)
            return b""
        padded_page = add_padding(self.files[file_number][page_index])
        iv = channel.compute_response_iv(self._counter)
        return encrypt_blocks(channel.enc_key, padded_page, iv)
