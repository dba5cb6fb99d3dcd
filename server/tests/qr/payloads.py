"""An encoder that shares no code with the parser under test."""

from binascii import crc_hqx


def encode_fields(*fields):
    return "".join(f"{tag}{len(value):02d}{value}" for tag, value in fields)


def append_crc(text):
    return f"{text}6304{crc_hqx(f'{text}6304'.encode(), 0xFFFF):04X}"


def build_payload(*extra_fields, number="0451000482", service="QRIBFTTA", currency="704"):
    beneficiary = encode_fields(("00", "970436"), ("01", number))
    service_fields = [("02", service)] if service else []
    napas_template = encode_fields(("00", "A000000727"), ("01", beneficiary), *service_fields)
    fields = [("00", "01"), ("01", "11"), ("38", napas_template), ("53", currency), ("58", "VN")]
    return append_crc(encode_fields(*fields, *extra_fields))


def build_note_field(note):
    return "62", encode_fields(("08", note))
