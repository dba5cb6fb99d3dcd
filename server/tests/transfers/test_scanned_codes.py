from binascii import crc_hqx

import pytest

from medivi.qr.vietqr import VietQrService, build_vietqr_payload
from tests.transfers.factories import BANK_ACCOUNT, BANK_CARD, CARD_NO, NATIONAL_ID, send_transfer

ACCOUNT_PAYLOAD = build_vietqr_payload("970436", "045100034821", 120_000)
CARD_PAYLOAD = build_vietqr_payload("970436", CARD_NO, service=VietQrService.CARD)


@pytest.mark.parametrize(
    ("destination", "payload"), [(BANK_ACCOUNT, ACCOUNT_PAYLOAD), (BANK_CARD, CARD_PAYLOAD)]
)
def test_transfer_that_matches_its_code_succeeds(customer, destination, payload):
    response = send_transfer(customer, destination, 120_000, qrPayload=payload)

    assert response.json["status"] == "success"


@pytest.mark.parametrize(
    ("destination", "amount"),
    [
        (BANK_ACCOUNT, 119_000),
        (BANK_ACCOUNT | {"accountNo": "045100034822"}, 120_000),
        (BANK_ACCOUNT | {"bankBin": "970418"}, 120_000),
        (BANK_CARD, 120_000),
        (NATIONAL_ID, 120_000),
    ],
)
def test_transfer_that_differs_from_its_code_is_refused(customer, destination, amount):
    response = send_transfer(customer, destination, amount, qrPayload=ACCOUNT_PAYLOAD)

    assert response.json["code"] == "qr_payload_mismatch"


def test_reference_in_the_code_is_forwarded_to_the_bank(customer, fake_bank):
    # Replaces the CRC field with field 62.05, "MOMO42", and a new CRC.
    text = ACCOUNT_PAYLOAD[:-8] + "62100506MOMO42" + "6304"
    payload = f"{text}{crc_hqx(text.encode(), 0xFFFF):04X}"

    reference = send_transfer(customer, BANK_ACCOUNT, 120_000, qrPayload=payload).json["reference"]

    assert fake_bank.transfers[reference].payload["beneficiaryReference"] == "MOMO42"
