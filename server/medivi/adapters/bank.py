"""Client for the partner bank's payout API. docs/transfers.md defines the HTTP contract."""

import re
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from http import HTTPStatus
from typing import Any, Literal

import requests
import structlog
from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from medivi.text import convert_to_ascii

logger = structlog.get_logger()


@dataclass(frozen=True)
class BankAccount:
    bank_bin: str
    account_no: str


@dataclass(frozen=True)
class BankCard:
    card_no: str = field(repr=False)


Beneficiary = BankAccount | BankCard


@dataclass(frozen=True)
class PayoutOrder:
    reference: str
    beneficiary: Beneficiary
    amount: int
    note: str
    expires_at: datetime
    beneficiary_reference: str | None = None


class PayoutOutcome(StrEnum):
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    UNKNOWN = "unknown"
    NOT_FOUND = "not_found"


@dataclass(frozen=True)
class PayoutResult:
    outcome: PayoutOutcome
    bank_reference: str | None = None


class BankRequestError(Exception):
    """The bank gave no response that the contract defines."""


class _ResponseBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    code: str | None = None
    holder_name: str | None = Field(default=None, min_length=1, max_length=140)
    reference: str | None = None
    status: Literal["processing", "succeeded", "failed"] | None = None
    bank_reference: str | None = Field(default=None, max_length=64)


class BankClient:
    def __init__(self, base_url: str, api_key: str, timeout_seconds: float) -> None:
        self._base_url = base_url.rstrip("/")
        self._api_key = api_key
        self._timeout_seconds = timeout_seconds

    def fetch_holder_name(self, beneficiary: Beneficiary) -> str | None:
        """Return the holder's name, or None if `beneficiary` does not exist.

        Raises BankRequestError if the bank states neither.
        """
        status_code, body = self._send_request(
            "POST", "/v1/name-inquiries", _serialize_beneficiary(beneficiary)
        )
        if status_code == HTTPStatus.NOT_FOUND and body.code == "beneficiary_not_found":
            return None
        if status_code != HTTPStatus.OK or body.holder_name is None:
            raise BankRequestError(f"name inquiry returned HTTP {status_code} without holderName")
        return body.holder_name

    def send_payout(self, order: PayoutOrder) -> PayoutResult:
        """Submit `order` once. Any response but an explicit outcome is UNKNOWN."""
        payload = {
            "reference": order.reference,
            "beneficiary": _serialize_beneficiary(order.beneficiary),
            "beneficiaryReference": order.beneficiary_reference,
            "amount": order.amount,
            "note": normalize_note(order.note),
            "expiresAt": order.expires_at.isoformat(),
        }
        try:
            status_code, body = self._send_request("POST", "/v1/transfers", payload)
        except BankRequestError:
            return PayoutResult(PayoutOutcome.UNKNOWN)
        return _parse_payout_result(order.reference, status_code, body)

    def query_payout(self, reference: str) -> PayoutResult:
        """Return the bank's record of `reference`. NOT_FOUND requires the bank's error code."""
        try:
            status_code, body = self._send_request("GET", f"/v1/transfers/{reference}")
        except BankRequestError:
            return PayoutResult(PayoutOutcome.UNKNOWN)
        # A proxy's 404 has no such code, and must not lead to a refund.
        if status_code == HTTPStatus.NOT_FOUND and body.code == "transfer_not_found":
            return PayoutResult(PayoutOutcome.NOT_FOUND)
        return _parse_payout_result(reference, status_code, body)

    def _send_request(
        self, method: str, path: str, payload: dict[str, Any] | None = None
    ) -> tuple[int, _ResponseBody]:
        try:
            response = requests.request(
                method,
                self._base_url + path,
                json=payload,
                headers={"Authorization": f"Bearer {self._api_key}"},
                timeout=self._timeout_seconds,
                allow_redirects=False,
            )
            return response.status_code, _ResponseBody.model_validate_json(response.content)
        except (requests.RequestException, ValidationError) as error:
            # The exception text can quote a card number, so only its class is kept.
            error_type = type(error).__name__
            logger.warning("bank_request_failed", method=method, error_type=error_type)
            raise BankRequestError(f"{method} request failed with {error_type}") from None


def normalize_note(note: str) -> str:
    """Reduce `note` to the ASCII letters, digits and spaces that banks accept."""
    return " ".join(re.findall("[A-Za-z0-9]+", convert_to_ascii(note)))


def _serialize_beneficiary(beneficiary: Beneficiary) -> dict[str, str]:
    if isinstance(beneficiary, BankCard):
        return {"cardNo": beneficiary.card_no}
    return {"bankBin": beneficiary.bank_bin, "accountNo": beneficiary.account_no}


def _parse_payout_result(reference: str, status_code: int, body: _ResponseBody) -> PayoutResult:
    if status_code != HTTPStatus.OK or body.reference != reference:
        logger.warning("bank_response_unexpected", reference=reference, status_code=status_code)
        return PayoutResult(PayoutOutcome.UNKNOWN)
    if body.status in ("succeeded", "failed"):
        return PayoutResult(PayoutOutcome(body.status), body.bank_reference)
    return PayoutResult(PayoutOutcome.UNKNOWN)
