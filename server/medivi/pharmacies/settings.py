from datetime import timedelta

from pydantic import BaseModel, PositiveInt


class PharmacySettings(BaseModel):
    payment_request_lifetime: timedelta = timedelta(minutes=5)
    # How long after midnight the previous day is paid out.
    payout_delay: timedelta = timedelta(minutes=15)
    max_export_row_count: PositiveInt = 50_000
    max_staff_count: PositiveInt = 20
    # Registrations, profile changes and complaints each mail the operator.
    daily_submission_quota_per_user: PositiveInt = 50
