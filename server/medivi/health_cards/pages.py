"""The layout of the card's two files. `src/lib/health-card/pages.ts` parses the same layout."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

PAGE_SIZE = 32
RECORD_COUNT = 5

IDENTITY_FILE = 1
IDENTITY_PAGE_COUNT = 4
STATEMENT_FILE = 2
STATEMENT_PAGE_COUNT = 1 + RECORD_COUNT

_TEXT_SIZE = PAGE_SIZE - 1
_NAME_PAGE_COUNT = IDENTITY_PAGE_COUNT - 1
_FIELD_SEPARATOR = ";"
# Not a space, because a name can be split between pages at a space.
_FILL_BYTE = b"\n"
# Makes each page valid PKCS#7, the only padding that the app's AES library decrypts.
_PAGE_TERMINATOR = b"\x01"


class RecordCode(StrEnum):
    LOAD = "LD"
    WITHDRAW = "WD"
    PAY = "PY"
    TO_WALLET = "TW"
    TRANSFER_IN = "TI"
    REVERSAL = "RV"


@dataclass(frozen=True)
class CardRecord:
    code: RecordCode
    at: datetime
    signed_amount: int


@dataclass(frozen=True)
class CardStatement:
    """The content of the statement file. `version` changes whenever the rest does."""

    version: int
    balance: int
    records: Sequence[CardRecord]


def fits_name_pages(holder_name: str) -> bool:
    return len(_split_text(holder_name)) <= _NAME_PAGE_COUNT


def encode_identity(card_no: str, holder_name: str) -> list[bytes]:
    return _encode_file([card_no, *_split_text(holder_name)], IDENTITY_PAGE_COUNT)


def encode_statement(statement: CardStatement) -> list[bytes]:
    summary = _join_fields(statement.version, statement.balance)
    records = [
        _join_fields(record.code, int(record.at.timestamp()), record.signed_amount)
        for record in statement.records
    ]
    return _encode_file([summary, *records], STATEMENT_PAGE_COUNT)


def decode_version(first_statement_page: bytes) -> int:
    return int(first_statement_page.decode().partition(_FIELD_SEPARATOR)[0])


def _join_fields(*fields: str | int) -> str:
    return _FIELD_SEPARATOR.join(str(value) for value in fields)


def _split_text(text: str) -> list[str]:
    """Split `text` between characters, because the app decodes each page on its own."""
    chunks = [""]
    for character in text:
        if len((chunks[-1] + character).encode()) > _TEXT_SIZE:
            chunks.append("")
        chunks[-1] += character
    return chunks


def _encode_file(page_texts: list[str], page_count: int) -> list[bytes]:
    if len(page_texts) > page_count:
        raise ValueError(f"{len(page_texts)} pages do not fit page_count={page_count}")
    empty_texts = [""] * (page_count - len(page_texts))
    return [_encode_page(text) for text in page_texts + empty_texts]


def _encode_page(text: str) -> bytes:
    encoded_text = text.encode()
    if len(encoded_text) > _TEXT_SIZE:
        raise ValueError(f"page text has {len(encoded_text)} bytes, the maximum is {_TEXT_SIZE}")
    return encoded_text.ljust(_TEXT_SIZE, _FILL_BYTE) + _PAGE_TERMINATOR
