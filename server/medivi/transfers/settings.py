from datetime import timedelta

from pydantic import BaseModel, PositiveInt


class TransferSettings(BaseModel):
    # Per user and window. Lookups and transfer requests are counted separately.
    lookup_quota: PositiveInt = 30
    lookup_window: timedelta = timedelta(minutes=10)
    national_id_hold_duration: timedelta = timedelta(days=7)
    daily_id_submission_quota: PositiveInt = 10
