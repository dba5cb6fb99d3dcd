"""Vietnamese mobile numbers."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field

from medivi.errors import ApiError
from medivi.localization import LocalizedText
from medivi.text import remove_number_separators

# The subscriber number has a fixed length, so "84" matches as a prefix only when digits remain.
_MOBILE_NUMBER = re.compile(r"(?:\+84|0084|84)?0?([35789][0-9]{8})")


class InvalidPhoneError(ApiError):
    code = "invalid_phone"
    message = LocalizedText(
        en="Enter a 10-digit Vietnamese mobile number, such as 0912 345 678.",
        vi="Vui lòng nhập số di động gồm 10 chữ số, ví dụ 0912 345 678.",
    )


def parse_phone(text: str) -> str | None:
    """Return the E.164 form of `text`, or None if it is not a mobile number."""
    match = _MOBILE_NUMBER.fullmatch(remove_number_separators(text))
    return f"+84{match[1]}" if match else None


def require_phone(text: str) -> str:
    phone = parse_phone(text)
    if phone is None:
        raise InvalidPhoneError(field="phone")
    return phone


Phone = Annotated[str, Field(max_length=64), AfterValidator(require_phone)]
