"""DESFire EV2 secure messaging: session keys, MACs and encrypted data (NXP AN12343)."""

import hmac
from dataclasses import dataclass, field

from medivi.health_cards.frames import STATUS_SUCCESS, InvalidFrameError, build_frame, parse_frame
from medivi.health_cards.keys import BLOCK_SIZE, compute_cmac, decrypt_blocks, encrypt_blocks

MAC_SIZE = 8

_ENCRYPTION_KEY_LABEL = _COMMAND_IV_LABEL = b"\xa5\x5a"
_MAC_KEY_LABEL = _RESPONSE_IV_LABEL = b"\x5a\xa5"
_SUCCESS_RETURN_CODE = 0x00
_PADDING_MARKER = b"\x80"


def derive_session_keys(application_key: bytes, rnd_a: bytes, rnd_b: bytes) -> tuple[bytes, bytes]:
    """Return `(enc_key, mac_key)` for the authentication that exchanged `rnd_a` and `rnd_b`."""
    mixed_bytes = bytes(a ^ b for a, b in zip(rnd_a[2:8], rnd_b[:6], strict=True))
    context = b"\x00\x01\x00\x80" + rnd_a[:2] + mixed_bytes + rnd_b[6:] + rnd_a[8:]
    return (
        compute_cmac(application_key, _ENCRYPTION_KEY_LABEL + context),
        compute_cmac(application_key, _MAC_KEY_LABEL + context),
    )


def add_padding(data: bytes) -> bytes:
    """Apply ISO 9797-1 method 2, which adds a whole block to aligned data."""
    marked_data = data + _PADDING_MARKER
    return marked_data + bytes(-len(marked_data) % BLOCK_SIZE)


def remove_padding(padded_data: bytes) -> bytes:
    marked_data = padded_data.rstrip(b"\x00")
    if not marked_data.endswith(_PADDING_MARKER):
        raise InvalidFrameError("decrypted data has no padding marker")
    return marked_data[:-1]


@dataclass(frozen=True)
class SecureChannel:
    """The keys of one authenticated session.

    Every method takes `counter`, the number of commands that precede the exchange in the session,
    so that all commands of a tap can be built before the card runs the first.
    """

    enc_key: bytes = field(repr=False)
    mac_key: bytes = field(repr=False)
    transaction_identifier: bytes

    def sign_command(self, counter: int, instruction: int, header: bytes, data: bytes) -> bytes:
        """Return the command APDU with `data` unchanged and a MAC appended."""
        body = header + data
        return build_frame(instruction, body + self.compute_mac(instruction, counter, body))

    def encrypt_command(self, counter: int, instruction: int, header: bytes, data: bytes) -> bytes:
        """Return the command APDU with `data` encrypted and a MAC appended."""
        iv = self.compute_command_iv(counter)
        ciphertext = encrypt_blocks(self.enc_key, add_padding(data), iv)
        return self.sign_command(counter, instruction, header, ciphertext)

    def verify_response(self, counter: int, response: bytes) -> bytes:
        """Return the data of `response`, or raise InvalidFrameError if its MAC is wrong."""
        body = parse_frame(response, STATUS_SUCCESS)
        data, mac = body[:-MAC_SIZE], body[-MAC_SIZE:]
        if not hmac.compare_digest(mac, self.compute_mac(_SUCCESS_RETURN_CODE, counter + 1, data)):
            raise InvalidFrameError(f"response MAC is wrong at counter={counter}")
        return data

    def decrypt_response(self, counter: int, response: bytes) -> bytes:
        """Verify `response`, then return its decrypted data."""
        ciphertext = self.verify_response(counter, response)
        iv = self.compute_response_iv(counter)
        return remove_padding(decrypt_blocks(self.enc_key, ciphertext, iv))

    def compute_mac(self, code: int, counter: int, data: bytes) -> bytes:
        message = bytes([code]) + _encode_counter(counter) + self.transaction_identifier + data
        return compute_cmac(self.mac_key, message)[1::2]

    def compute_command_iv(self, counter: int) -> bytes:
        return self._compute_iv(_COMMAND_IV_LABEL, counter)

    def compute_response_iv(self, counter: int) -> bytes:
        return self._compute_iv(_RESPONSE_IV_LABEL, counter + 1)

    def _compute_iv(self, label: bytes, counter: int) -> bytes:
        block = label + self.transaction_identifier + _encode_counter(counter) + bytes(8)
        return encrypt_blocks(self.enc_key, block)


def _encode_counter(counter: int) -> bytes:
    return counter.to_bytes(2, "little")
