"""AES primitives and the diversification of a card's 14 keys (NXP AN10922)."""

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes
from cryptography.hazmat.primitives.cmac import CMAC

BLOCK_SIZE = 16
KEY_SLOT_COUNT = 14
PHONE_KEY_SLOT = 1

_ZERO_IV = bytes(BLOCK_SIZE)
_AES_128_DIVERSIFICATION_PREFIX = b"\x01"
_APPLICATION_ID = b"VHC"
_SYSTEM_IDENTIFIER = b"VNHCARD"


def encrypt_blocks(key: bytes, plaintext: bytes, iv: bytes = _ZERO_IV) -> bytes:
    """Encrypt with AES-128-CBC. `plaintext` must be a whole number of blocks."""
    encryptor = Cipher(algorithms.AES128(key), modes.CBC(iv)).encryptor()
    return encryptor.update(plaintext) + encryptor.finalize()


def decrypt_blocks(key: bytes, ciphertext: bytes, iv: bytes = _ZERO_IV) -> bytes:
    """Decrypt with AES-128-CBC, without removing any padding."""
    decryptor = Cipher(algorithms.AES128(key), modes.CBC(iv)).decryptor()
    return decryptor.update(ciphertext) + decryptor.finalize()


def compute_cmac(key: bytes, message: bytes) -> bytes:
    cmac = CMAC(algorithms.AES128(key))
    cmac.update(message)
    return cmac.finalize()


def diversify_key(master_key: bytes, diversification_input: bytes) -> bytes:
    """Derive an AES-128 key.

    AN10922 pads its message to two blocks. That equals plain CMAC only while
    `diversification_input` has 16 to 31 bytes.
    """
    return compute_cmac(master_key, _AES_128_DIVERSIFICATION_PREFIX + diversification_input)


def derive_card_key(master_key: bytes, uid: bytes, slot: int) -> bytes:
    """Return the key in `slot` of the card whose chip has the 7-byte `uid`."""
    return diversify_key(master_key, uid + _APPLICATION_ID + bytes([slot]) + _SYSTEM_IDENTIFIER)
