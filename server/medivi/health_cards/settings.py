from datetime import timedelta

from pydantic import BaseModel, PositiveInt


class HealthCardSettings(BaseModel):
    # A new card's limits, and the highest that its holder can set.
    per_tx_limit: PositiveInt = 5_000_000
    daily_limit: PositiveInt = 10_000_000
    password_max_attempts: PositiveInt = 5
    tap_lifetime: timedelta = timedelta(seconds=30)
    hourly_tap_quota_per_user: PositiveInt = 300
