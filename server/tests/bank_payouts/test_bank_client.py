import json
import traceback
from datetime import UTC, datetime

import pytest
import requests
import responses
from structlog.testing import capture_logs

from medivi.adapters.bank import (
    BankAccount,
    BankCard,
    BankClient,
    BankRequestError,
    PayoutOrder,
    PayoutOutcome,
    PayoutResult,
    normalize_note,
)

BASE_URL = "https://bank.test"
CARD_NO = "9704360000001234567"
ACCOUNT = BankAccount("970436", "045100034821")
ORDER = PayoutOrder(
    "REF1", ACCOUNT, 50_000, "Tiền thuốc", datetime(2027, 1, 10, tzinfo=UTC), "MOMO42"
)
INCONCLUSIVE_RESPONSES = {
    "timeout": {"body": requests.ReadTimeout()},
    "connection error": {"body": requests.ConnectionError()},
    "processing": {"json": {"reference": "REF1", "status": "processing"}},
    "undefined status": {"json": {"reference": "REF1", "status": "queued"}},
    "other reference": {"json": {"reference": "REF2", "status": "failed"}},
    "server error": {"status": 500, "json": {"reference": "REF1", "status": "failed"}},
    "rejected API key": {"status": 401, "json": {"code": "unauthorized"}},
    "proxy 404": {"status": 404, "json": {"message": "no route"}},
    "HTML body": {"status": 502, "body": "<h1>Bad Gateway</h1>"},
    "redirect": {"status": 307, "headers": {"Location": f"{BASE_URL}/v2/transfers"}},
}

bank_client = BankClient(BASE_URL, "secret-key", timeout_seconds=5)


@pytest.fixture
def http_mock():
    with responses.RequestsMock() as mock:
        yield mock


def test_name_inquiry_returns_the_holder_name(http_mock):
    http_mock.post(f"{BASE_URL}/v1/name-inquiries", json={"holderName": "LE THI LAN"})

    assert bank_client.fetch_holder_name(ACCOUNT) == "LE THI LAN"


def test_name_inquiry_returns_none_for_an_unknown_beneficiary(http_mock):
    http_mock.post(
        f"{BASE_URL}/v1/name-inquiries", status=404, json={"code": "beneficiary_not_found"}
    )

    assert bank_client.fetch_holder_name(ACCOUNT) is None


@pytest.mark.parametrize("case", INCONCLUSIVE_RESPONSES)
def test_name_inquiry_raises_on_an_inconclusive_response(http_mock, case):
    http_mock.post(f"{BASE_URL}/v1/name-inquiries", **INCONCLUSIVE_RESPONSES[case])

    with pytest.raises(BankRequestError):
        bank_client.fetch_holder_name(ACCOUNT)


def test_failed_request_exposes_no_card_number(http_mock):
    http_mock.post(f"{BASE_URL}/v1/name-inquiries", status=400, body=f"bad card {CARD_NO}")

    with capture_logs() as logs, pytest.raises(BankRequestError) as raised:
        bank_client.fetch_holder_name(BankCard(CARD_NO))

    assert CARD_NO not in f"{logs} {traceback.format_exception(raised.value)} {BankCard(CARD_NO)}"


def test_payout_request_follows_the_contract(http_mock):
    http_mock.post(f"{BASE_URL}/v1/transfers", json={"reference": "REF1", "status": "processing"})

    bank_client.send_payout(ORDER)

    request = http_mock.calls[0].request
    assert request.headers["Authorization"] == "Bearer secret-key"
    assert json.loads(request.body) == {
        "reference": "REF1",
        "beneficiary": {"bankBin": "970436", "accountNo": "045100034821"},
        "beneficiaryReference": "MOMO42",
        "amount": 50_000,
        "note": "Tien thuoc",
        "expiresAt": "2027-01-10T00:00:00+00:00",
    }


@pytest.mark.parametrize("outcome", [PayoutOutcome.SUCCEEDED, PayoutOutcome.FAILED])
def test_payout_returns_an_explicit_outcome(http_mock, outcome):
    http_mock.post(
        f"{BASE_URL}/v1/transfers",
        json={"reference": "REF1", "status": outcome, "bankReference": "FT1"},
    )

    assert bank_client.send_payout(ORDER) == PayoutResult(outcome, "FT1")


@pytest.mark.parametrize("case", INCONCLUSIVE_RESPONSES)
def test_payout_is_unknown_and_sent_once_on_an_inconclusive_response(http_mock, case):
    http_mock.post(f"{BASE_URL}/v1/transfers", **INCONCLUSIVE_RESPONSES[case])

    assert bank_client.send_payout(ORDER).outcome is PayoutOutcome.UNKNOWN
    assert len(http_mock.calls) == 1


@pytest.mark.parametrize("case", INCONCLUSIVE_RESPONSES)
def test_query_is_unknown_on_an_inconclusive_response(http_mock, case):
    http_mock.get(f"{BASE_URL}/v1/transfers/REF1", **INCONCLUSIVE_RESPONSES[case])

    assert bank_client.query_payout("REF1").outcome is PayoutOutcome.UNKNOWN


def test_query_reports_a_reference_that_the_bank_does_not_have(http_mock):
    http_mock.get(f"{BASE_URL}/v1/transfers/REF1", status=404, json={"code": "transfer_not_found"})

    assert bank_client.query_payout("REF1").outcome is PayoutOutcome.NOT_FOUND


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("Đơn thuốc của mẹ", "Don thuoc cua me"),
        ("thuo\u0302\u0301c", "thuoc"),
        ("  A&B <b>#1</b> 💊 ", "A B b 1 b"),
        ("💊", ""),
    ],
)
def test_note_is_reduced_to_ascii_words(note, expected):
    assert normalize_note(note) == expected
