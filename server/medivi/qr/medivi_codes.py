"""Medivi's own payload: `medivi://pay?pharmacy=<code>&amount=&note=`, or `request=<id>`."""

from typing import Annotated, Self
from urllib.parse import parse_qsl, urlencode
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationError, model_validator

from medivi.qr.errors import UnsupportedQrPayloadError
from medivi.schemas import MAX_AMOUNT, ApiModel

MEDIVI_PAYLOAD_PREFIX = "medivi://pay?"
PHARMACY_CODE_PATTERN = r"^[0-9]{8}$"


class MediviCode(ApiModel):
    pharmacy: Annotated[str, StringConstraints(pattern=PHARMACY_CODE_PATTERN)] | None = None
    amount: Annotated[int, Field(ge=0, le=MAX_AMOUNT)] | None = None
    note: str | None = None
    request: UUID | None = None

    @model_validator(mode="after")
    def require_payee(self) -> Self:
        if self.pharmacy is None and self.request is None:
            raise ValueError("pharmacy or request is required")
        return self


def parse_medivi_payload(payload: str) -> MediviCode:
    pairs = parse_qsl(payload.removeprefix(MEDIVI_PAYLOAD_PREFIX))
    parameters = dict(pairs)
    # "50.000" means fifty thousand in Vietnam, but would be read as fifty.
    if len(parameters) != len(pairs) or not parameters.get("amount", "0").isdigit():
        raise UnsupportedQrPayloadError
    try:
        return MediviCode.model_validate(parameters)
    except ValidationError as error:
        raise UnsupportedQrPayloadError from error


def build_medivi_payload(code: MediviCode) -> str:
    return MEDIVI_PAYLOAD_PREFIX + urlencode(code.model_dump(exclude_none=True))
