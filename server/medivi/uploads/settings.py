from datetime import timedelta

from pydantic import BaseModel, PositiveInt


class UploadSettings(BaseModel):
    hourly_quota_per_user: PositiveInt = 40
    link_lifetime: timedelta = timedelta(hours=24)
    unattached_lifetime: timedelta = timedelta(hours=24)
