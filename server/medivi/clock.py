"""The current time, and calendar days in Vietnam time."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

VIETNAM_TIME_ZONE = ZoneInfo("Asia/Ho_Chi_Minh")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_vietnam_date(instant: datetime) -> date:
    return instant.astimezone(VIETNAM_TIME_ZONE).date()


def get_today() -> date:
    return get_vietnam_date(get_now())
