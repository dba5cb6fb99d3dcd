"""The commands that update and read an authenticated card, and the check of their responses."""

from collections.abc import Sequence
from dataclasses import dataclass

from medivi.health_cards.frames import Instruction, InvalidFrameError
from medivi.health_cards.pages import (
    IDENTITY_FILE,
    IDENTITY_PAGE_COUNT,
    PAGE_SIZE,
    STATEMENT_FILE,
    STATEMENT_PAGE_COUNT,
    CardStatement,
    decode_version,
    encode_statement,
)
from medivi.health_cards.secure_messaging import SecureChannel

_COMMIT_OPTIONS = b"\x00"
_PAGE_ADDRESSES = [
    *((IDENTITY_FILE, index) for index in range(IDENTITY_PAGE_COUNT)),
    *((STATEMENT_FILE, index) for index in range(STATEMENT_PAGE_COUNT)),
]


@dataclass(frozen=True)
class PageRead:
    command: bytes
    response_iv: bytes


@dataclass(frozen=True)
class SyncScript:
    """The phone sends `write_commands`, then the command of each of `page_reads`, in order."""

    write_commands: list[bytes]
    page_reads: list[PageRead]


def build_sync_script(channel: SecureChannel, new_statement: CardStatement | None) -> SyncScript:
    """Build the script. `new_statement` is None when the card's copy is current."""
    write_commands = _build_write_commands(channel, new_statement) if new_statement else []
    page_reads = [
        PageRead(
            command=channel.sign_command(
                counter, Instruction.READ_DATA, _build_page_header(*address), b""
            ),
            response_iv=channel.compute_response_iv(counter),
        )
        for counter, address in enumerate(_PAGE_ADDRESSES, start=len(write_commands))
    ]
    return SyncScript(write_commands, page_reads)


def verify_sync_responses(
    channel: SecureChannel, write_command_count: int, responses: Sequence[bytes]
) -> int:
    """Verify the response to every command, and return the statement version on the card."""
    expected_count = write_command_count + len(_PAGE_ADDRESSES)
    if len(responses) != expected_count:
        raise InvalidFrameError(f"received {len(responses)} responses, expected {expected_count}")
    for counter, response in enumerate(responses):
        channel.verify_response(counter, response)
    version_counter = write_command_count + IDENTITY_PAGE_COUNT
    return decode_version(channel.decrypt_response(version_counter, responses[version_counter]))


def _build_write_commands(channel: SecureChannel, statement: CardStatement) -> list[bytes]:
    writes = [
        channel.encrypt_command(
            index, Instruction.WRITE_DATA, _build_page_header(STATEMENT_FILE, index), page
        )
        for index, page in enumerate(encode_statement(statement))
    ]
    commit = channel.sign_command(len(writes), Instruction.COMMIT_TRANSACTION, _COMMIT_OPTIONS, b"")
    return [*writes, commit]


def _build_page_header(file_number: int, page_index: int) -> bytes:
    offset = page_index * PAGE_SIZE
    return bytes([file_number]) + offset.to_bytes(3, "little") + PAGE_SIZE.to_bytes(3, "little")
