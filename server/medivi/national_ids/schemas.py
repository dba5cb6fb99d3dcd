import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator

from medivi.national_ids.errors import InvalidNationalIdError, ObsoleteNationalIdError
from medivi.schemas import ApiModel, Name, TypedNumber


def _check_national_id(national_id: str) -> str:
    if re.fullmatch("[0-9]{9}", national_id):
        raise ObsoleteNationalIdError(field="nationalId")
    if not re.fullmatch("[0-9]{12}", national_id):
        raise InvalidNationalIdError(field="nationalId")
    return national_id


NationalId = Annotated[TypedNumber, AfterValidator(_check_national_id)]


class NationalIdSubmissionRequest(ApiModel):
    full_name: Name
    national_id: NationalId
    photo_id: UUID


class NationalIdStatus(ApiModel):
    """The newest submission. The app caches it, so it has only the number's last digits."""

    status: Literal["none", "pending", "verified", "rejected"]
    last_digits: str | None = None
    submitted_at: datetime | None = None
    rejection_reason: str | None = None
