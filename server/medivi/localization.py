"""User-facing text in Vietnamese and English."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from string import Formatter
from typing import Any

from medivi.clock import VIETNAM_TIME_ZONE


class Language(StrEnum):
    VIETNAMESE = "vi"
    ENGLISH = "en"


def format_money(amount: int, language: Language) -> str:
    separator = "." if language is Language.VIETNAMESE else ","
    return f"{amount:,}".replace(",", separator) + "\N{NO-BREAK SPACE}₫"


def format_time(instant: datetime, language: Language) -> str:
    pattern = "%H:%M %d/%m/%Y" if language is Language.VIETNAMESE else "%H:%M, %d %b %Y"
    return instant.astimezone(VIETNAM_TIME_ZONE).strftime(pattern)


class _LocaleFormatter(Formatter):
    def __init__(self, language: Language) -> None:
        self._language = language

    def format_field(self, value: Any, format_spec: str) -> str:
        if format_spec == "money":
            return format_money(value, self._language)
        if isinstance(value, datetime):
            return format_time(value, self._language)
        return format(value, format_spec)


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template. `{name:money}` renders dong; a datetime renders in Vietnam time."""

    en: str
    vi: str

    def render(self, language: Language, /, **values: object) -> str:
        template = self.vi if language is Language.VIETNAMESE else self.en
        return _LocaleFormatter(language).format(template, **values)
