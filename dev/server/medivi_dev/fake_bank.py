"""An in-memory partner bank that serves the contract in docs/transfers.md."""

import secrets
import time
import zlib
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Any

from flask import Flask, request
from flask.typing import ResponseReturnValue

API_KEY = "dev-bank-api-key"
PROCESSING_DURATION = timedelta(seconds=10)
HOLDER_NAMES = ("LE THI LAN", "PHAM VAN DUNG", "HOANG THI MAI", "VO MINH TUAN", "DANG THU HA")


class Scenario(StrEnum):
    SUCCESS = "success"
    REFUSAL = "refusal"
    DELAY = "delay"
    LOST_RESPONSE = "lost_response"
    LOST_REQUEST = "lost_request"
    UNKNOWN_BENEFICIARY = "unknown_beneficiary"
    UNAVAILABLE = "unavailable"


SCENARIO_BY_NUMBER_SUFFIX = {
    "9202": Scenario.DELAY,
    "9404": Scenario.UNKNOWN_BENEFICIARY,
    "9408": Scenario.LOST_REQUEST,
    "9422": Scenario.REFUSAL,
    "9503": Scenario.UNAVAILABLE,
    "9504": Scenario.LOST_RESPONSE,
}


@dataclass(frozen=True)
class BankTransfer:
    payload: dict[str, Any]
    is_refused: bool
    completes_at: datetime
    bank_reference: str = field(default_factory=lambda: f"FT{secrets.token_hex(6).upper()}")

    def get_status(self) -> str:
        if self.is_refused:
            return "failed"
        return "succeeded" if datetime.now(UTC) >= self.completes_at else "processing"

    def serialize(self) -> dict[str, str]:
        return {
            "reference": self.payload["reference"],
            "status": self.get_status(),
            "bankReference": self.bank_reference,
        }


@dataclass
class FakeBank:
    """The bank's state.

    `scenario` applies to every request. When it is None, the last four digits of the
    beneficiary's number select one. A lost message is answered with 504 after `stall_seconds`.
    """

    scenario: Scenario | None = None
    stall_seconds: float = 0
    holder_names: dict[str, str] = field(default_factory=dict)
    transfers: dict[str, BankTransfer] = field(default_factory=dict)
    received_references: list[str] = field(default_factory=list)

    def get_scenario(self, number: str) -> Scenario:
        return self.scenario or SCENARIO_BY_NUMBER_SUFFIX.get(number[-4:], Scenario.SUCCESS)

    def get_holder_name(self, number: str) -> str:
        derived_name = HOLDER_NAMES[zlib.crc32(number.encode()) % len(HOLDER_NAMES)]
        return self.holder_names.get(number, derived_name)

    def record_transfer(self, payload: dict[str, Any], scenario: Scenario) -> BankTransfer:
        now = datetime.now(UTC)
        is_expired = now > datetime.fromisoformat(payload["expiresAt"])
        transfer = BankTransfer(
            payload,
            is_refused=is_expired or scenario in (Scenario.REFUSAL, Scenario.UNKNOWN_BENEFICIARY),
            completes_at=now + PROCESSING_DURATION if scenario is Scenario.DELAY else now,
        )
        return self.transfers.setdefault(payload["reference"], transfer)


def create_fake_bank_app(bank: FakeBank) -> Flask:
    app = Flask(__name__)

    @app.before_request
    def check_api_key() -> ResponseReturnValue | None:
        if request.headers.get("Authorization") != f"Bearer {API_KEY}":
            return {"code": "unauthorized"}, 401
        return None

    @app.post("/v1/name-inquiries")
    def get_holder_name() -> ResponseReturnValue:
        number = _get_number(request.get_json())
        scenario = bank.get_scenario(number)
        if scenario is Scenario.UNAVAILABLE:
            return {"code": "unavailable"}, 503
        if scenario is Scenario.UNKNOWN_BENEFICIARY:
            return {"code": "beneficiary_not_found"}, 404
        return {"holderName": bank.get_holder_name(number)}

    @app.post("/v1/transfers")
    def create_transfer() -> ResponseReturnValue:
        payload = request.get_json()
        bank.received_references.append(payload["reference"])
        scenario = bank.get_scenario(_get_number(payload["beneficiary"]))
        if scenario is Scenario.UNAVAILABLE:
            return {"code": "unavailable"}, 503
        if scenario is Scenario.LOST_REQUEST:
            return _stall_response(bank)
        transfer = bank.record_transfer(payload, scenario)
        if scenario is Scenario.LOST_RESPONSE:
            return _stall_response(bank)
        return transfer.serialize()

    @app.get("/v1/transfers/<reference>")
    def get_transfer(reference: str) -> ResponseReturnValue:
        if bank.scenario is Scenario.UNAVAILABLE:
            return {"code": "unavailable"}, 503
        if reference not in bank.transfers:
            return {"code": "transfer_not_found"}, 404
        return bank.transfers[reference].serialize()

    return app


def _get_number(beneficiary: dict[str, str]) -> str:
    return beneficiary.get("cardNo") or beneficiary["accountNo"]


def _stall_response(bank: FakeBank) -> ResponseReturnValue:
    time.sleep(bank.stall_seconds)
    return "Gateway Timeout", 504
