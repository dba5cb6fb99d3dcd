"""The base model and the bounded field types of requests and responses."""

from datetime import date
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
    model_validator,
)
from pydantic.alias_generators import to_camel

from medivi.text import normalize_line, normalize_paragraphs, remove_number_separators

MAX_AMOUNT = 10**12
MAX_NOTE_LENGTH = 140


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )

    @field_validator("*")
    @classmethod
    def refuse_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\0" in value:
            raise ValueError("PostgreSQL text cannot hold a NUL character")
        return value


def _normalize_line(value: object) -> object:
    return normalize_line(value) if isinstance(value, str) else value


def _normalize_paragraphs(value: object) -> object:
    return normalize_paragraphs(value) if isinstance(value, str) else value


def _remove_number_separators(value: object) -> object:
    return remove_number_separators(value) if isinstance(value, str) else value


# Put these last in `Annotated`, so that the constraints before them see the normalised text.
SINGLE_LINE = BeforeValidator(_normalize_line)
MULTILINE = BeforeValidator(_normalize_paragraphs)
TYPED_NUMBER = BeforeValidator(_remove_number_separators)

Amount = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]
Note = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH), SINGLE_LINE]
Name = Annotated[str, StringConstraints(min_length=1, max_length=100), SINGLE_LINE]
LongText = Annotated[str, StringConstraints(min_length=1, max_length=1000), MULTILINE]
SixDigits = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), TYPED_NUMBER]
TypedNumber = Annotated[str, StringConstraints(min_length=1, max_length=64), TYPED_NUMBER]
QrPayload = Annotated[str, StringConstraints(max_length=8000), AfterValidator(str.strip)]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2999, 12, 31))]
PageSize = Annotated[int, Field(ge=1, le=100)]

DEFAULT_PAGE_SIZE = 30


class DateRangeQuery(ApiModel):
    """Days in Vietnam time; both ends are inclusive."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"start_date={self.start_date} is after end_date={self.end_date}")
        return self
