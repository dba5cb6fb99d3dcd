"""Fixed-window rate limits, shared by every API process through the database."""

import math
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from medivi.clock import get_now
from medivi.context import Context
from medivi.errors import ApiError
from medivi.localization import LocalizedText
from medivi.rate_limits.models import RateLimitWindow


class RateLimitedError(ApiError):
    code = "rate_limited"
    status = 429
    message = LocalizedText(
        en="Too many attempts. Try again after {retry_time}.",
        vi="Bạn đã thử quá nhiều lần. Vui lòng thử lại sau {retry_time}.",
    )


def enforce_rate_limit(context: Context, key: str, limit: int, window: timedelta) -> None:
    """Count one request under `key` and commit, so that a request refused later still counts."""
    now = get_now()
    is_expired = RateLimitWindow.expires_at <= now
    request_count, expires_at = context.session.execute(
        insert(RateLimitWindow)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    ).one()
    context.commit()
    if request_count > limit:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(retry_time=expires_at, retry_after_seconds=retry_after_seconds)


def delete_expired_windows(context: Context) -> None:
    context.session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= get_now()))
