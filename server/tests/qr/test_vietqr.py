import string

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from medivi.qr.errors import UnsupportedQrPayloadError
from medivi.qr.vietqr import build_vietqr_payload, parse_vietqr_payload
from tests.qr.payloads import append_crc, build_note_field, build_payload, encode_fields

seeded = settings(derandomize=True, max_examples=300, deadline=None)
ALPHANUMERIC = string.ascii_letters + string.digits
VALID_PAYLOAD = build_payload(("54", "186000"), build_note_field("Don thuoc"))


@pytest.mark.parametrize("number", ["0012345", "99ZP16786M6436962ab", "1263041234"])
def test_account_number_is_kept_exactly(number):
    assert parse_vietqr_payload(build_payload(number=number)).number == number


@pytest.mark.parametrize("text", ["55000", "55000.", "55000.00"])
def test_whole_amount_is_read(text):
    assert parse_vietqr_payload(build_payload(("54", text))).amount == 55_000


def test_length_counts_characters_not_bytes():
    assert parse_vietqr_payload(build_payload(build_note_field("Thuốc bổ"))).note == "Thuốc bổ"


def test_prompt_for_a_note_is_not_a_note():
    assert parse_vietqr_payload(build_payload(build_note_field("***"))).note is None


def test_reference_is_read():
    payload = build_payload(("62", encode_fields(("05", "W2W1234"))))

    assert parse_vietqr_payload(payload).reference == "W2W1234"


def test_other_schemes_and_opaque_fields_are_ignored():
    payload = build_payload(("26", "0008wallet.x"), ("80", "not nested"))

    assert parse_vietqr_payload(payload).bank_bin == "970436"


def test_lower_case_crc_is_accepted():
    payload = VALID_PAYLOAD[:-4] + VALID_PAYLOAD[-4:].lower()

    assert parse_vietqr_payload(payload).amount == 186_000


UNSUPPORTED_PAYLOADS = {
    "empty": "",
    "fraction": build_payload(("54", "55000.50")),
    "thousands separator": build_payload(("54", "55,000")),
    "tip": build_payload(("55", "01")),
    "foreign currency": build_payload(currency="840"),
    "cash withdrawal": build_payload(service="QRCASH"),
    "duplicate tag": build_payload(("54", "1000"), ("54", "9000")),
    "no NAPAS template": append_crc(encode_fields(("00", "01"), ("53", "704"), ("58", "VN"))),
    "nested length too short": append_crc(VALID_PAYLOAD[:-8].replace("01100451", "01090451")),
    "non-numeric length": append_crc("00020101xx11"),
    "data after the CRC": VALID_PAYLOAD + "7001x",
    "overlong account": build_payload(number="1" * 20),
}


@pytest.mark.parametrize("payload", UNSUPPORTED_PAYLOADS.values(), ids=UNSUPPORTED_PAYLOADS)
def test_payload_is_unsupported(payload):
    with pytest.raises(UnsupportedQrPayloadError):
        parse_vietqr_payload(payload)


@seeded
@given(
    number=st.text(ALPHANUMERIC, min_size=1, max_size=19),
    amount=st.none() | st.integers(0, 10**11),
    note=st.text(ALPHANUMERIC + " ", max_size=50),
)
def test_generated_payload_parses_to_its_inputs(number, amount, note):
    code = parse_vietqr_payload(build_vietqr_payload("970436", number, amount, note))

    assert (code.number, code.amount, code.note) == (number, amount, note or None)


@seeded
@given(index=st.integers(0, len(VALID_PAYLOAD) - 1), character=st.sampled_from(string.digits))
def test_any_changed_character_is_detected(index, character):
    replacement = "X" if VALID_PAYLOAD[index] == character else character

    with pytest.raises(UnsupportedQrPayloadError):
        parse_vietqr_payload(VALID_PAYLOAD[:index] + replacement + VALID_PAYLOAD[index + 1 :])


@seeded
@given(text=st.text() | st.text(string.digits))
def test_arbitrary_text_with_a_valid_crc_is_unsupported(text):
    with pytest.raises(UnsupportedQrPayloadError):
        parse_vietqr_payload(append_crc(f"000201{text}"))
