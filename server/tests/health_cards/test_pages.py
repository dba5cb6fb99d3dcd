from datetime import UTC, datetime

import pytest

from medivi.health_cards.pages import (
    CardRecord,
    CardStatement,
    RecordCode,
    decode_version,
    encode_identity,
    encode_statement,
    fits_name_pages,
)

CARD_NO = "8401000000000317"


def decode_text(page):
    return page[:-1].decode().rstrip("\n")


def test_every_page_has_32_bytes_and_ends_with_pkcs7_padding():
    pages = encode_identity(CARD_NO, "Nguyễn Thị Hường")

    assert [(len(page), page[-1]) for page in pages] == [(32, 1)] * 4


@pytest.mark.parametrize("prefix_length", range(28, 33))
def test_long_name_is_split_between_characters(prefix_length):
    holder_name = "A" * prefix_length + " Nguyễn Thị Hường"

    name_pages = encode_identity(CARD_NO, holder_name)[1:]

    assert "".join(decode_text(page) for page in name_pages) == holder_name


def test_name_fits_up_to_three_pages():
    assert fits_name_pages("ễ" * 30)
    assert not fits_name_pages("ễ" * 31)


def test_statement_has_a_summary_then_records_then_empty_pages():
    record = CardRecord(RecordCode.PAY, datetime(2027, 1, 10, tzinfo=UTC), -186_000)

    pages = encode_statement(CardStatement(version=42, balance=640_000, records=[record]))

    assert [decode_text(page) for page in pages] == ["42;640000", "PY;1799539200;-186000"] + [
        ""
    ] * 4
    assert decode_version(pages[0]) == 42
