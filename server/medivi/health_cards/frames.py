"""DESFire commands and responses, wrapped in ISO 7816-4 APDUs."""

from enum import IntEnum

APPLICATION_DF_NAME = b"\xf0VNHCARD"

STATUS_SUCCESS = b"\x91\x00"
STATUS_ADDITIONAL_FRAME = b"\x91\xaf"


class Instruction(IntEnum):
    AUTHENTICATE = 0x71
    ADDITIONAL_FRAME = 0xAF
    READ_DATA = 0xAD
    WRITE_DATA = 0x8D
    COMMIT_TRANSACTION = 0xC7


class InvalidFrameError(Exception):
    """A card response has the wrong status, length, MAC or content."""


def build_frame(instruction: int, body: bytes) -> bytes:
    return bytes([0x90, instruction, 0x00, 0x00, len(body)]) + body + b"\x00"


def parse_frame(response: bytes, expected_status: bytes) -> bytes:
    """Return the data that precedes the two status bytes of `response`."""
    data, status = response[:-2], response[-2:]
    if status != expected_status:
        raise InvalidFrameError(f"status is {status.hex()}, expected {expected_status.hex()}")
    return data
