"""A strict parser and a generator for NAPAS VietQR (specification 1.0)."""

import re
from binascii import crc_hqx
from dataclasses import dataclass, field
from enum import StrEnum

from medivi.qr.errors import UnsupportedQrPayloadError
from medivi.text import convert_to_ascii

_NAPAS_IDENTIFIER = "A000000727"
_VND = "704"
_CRC_HEADER = "6304"
_PROMPT_FOR_NOTE = "***"
_FIELD_HEADER = re.compile(r"([0-9]{2})([0-9]{2})")
_WHOLE_AMOUNT = re.compile(r"([0-9]{1,12})(?:\.0*)?")


class VietQrService(StrEnum):
    ACCOUNT = "QRIBFTTA"
    CARD = "QRIBFTTC"
    MERCHANT = "QRPUSH"


@dataclass(frozen=True)
class VietQrCode:
    """`number` is an account, a full card number or a merchant ID, according to `service`."""

    service: VietQrService
    bank_bin: str
    number: str = field(repr=False)
    amount: int | None
    note: str | None
    reference: str | None


def _require(condition: object) -> None:
    if not condition:
        raise UnsupportedQrPayloadError


def _compute_crc(text: str) -> str:
    return f"{crc_hqx(text.encode(), 0xFFFF):04X}"


def _decode_fields(text: str) -> dict[str, str]:
    """Decode a sequence of 2-digit tag, 2-digit length in characters, and value."""
    fields: dict[str, str] = {}
    offset = 0
    while offset < len(text):
        header = _FIELD_HEADER.match(text, offset)
        if header is None:
            raise UnsupportedQrPayloadError
        tag, offset = header[1], header.end() + int(header[2])
        _require(offset <= len(text) and tag not in fields)
        fields[tag] = text[header.end() : offset]
    return fields


def _encode_fields(fields: dict[str, str]) -> str:
    return "".join(f"{tag}{len(value):02d}{value}" for tag, value in fields.items() if value)


def _parse_amount(text: str | None) -> int | None:
    if text is None:
        return None
    match = _WHOLE_AMOUNT.fullmatch(text)
    if match is None:
        raise UnsupportedQrPayloadError
    return int(match[1])


def parse_vietqr_payload(payload: str) -> VietQrCode:
    fields = _decode_fields(payload)
    _require(payload.startswith("000201") and list(fields)[-1] == "63")
    _require(fields["63"].upper() == _compute_crc(payload[:-4]))
    _require(fields.get("53") == _VND and fields.get("58") == "VN")
    # Tag 55 asks for a tip or a fee, which would otherwise be dropped silently.
    _require("55" not in fields)

    napas_fields = _decode_fields(fields.get("38", ""))
    service = napas_fields.get("02", VietQrService.MERCHANT)
    _require(napas_fields.get("00") == _NAPAS_IDENTIFIER and service in list(VietQrService))

    beneficiary_fields = _decode_fields(napas_fields.get("01", ""))
    bank_bin, number = beneficiary_fields.get("00", ""), beneficiary_fields.get("01", "")
    _require(re.fullmatch(r"[0-9]{6}", bank_bin) and re.fullmatch(r"[A-Za-z0-9]{1,19}", number))

    additional_fields = _decode_fields(fields.get("62", ""))
    note = additional_fields.get("08")
    return VietQrCode(
        service=VietQrService(service),
        bank_bin=bank_bin,
        number=number,
        amount=_parse_amount(fields.get("54")),
        note=None if note == _PROMPT_FOR_NOTE else note,
        reference=additional_fields.get("05"),
    )


def build_vietqr_payload(
    bank_bin: str,
    number: str,
    amount: int | None = None,
    note: str = "",
    service: VietQrService = VietQrService.ACCOUNT,
) -> str:
    """Generate ASCII only, because some bank apps refuse diacritics."""
    beneficiary = _encode_fields({"00": bank_bin, "01": number})
    fields = {
        "00": "01",
        "01": "11" if amount is None else "12",
        "38": _encode_fields({"00": _NAPAS_IDENTIFIER, "01": beneficiary, "02": service}),
        "53": _VND,
        "54": "" if amount is None else str(amount),
        "58": "VN",
        "62": _encode_fields({"08": convert_to_ascii(note)}),
    }
    text = _encode_fields(fields) + _CRC_HEADER
    return text + _compute_crc(text)
