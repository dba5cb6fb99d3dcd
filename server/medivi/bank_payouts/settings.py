from datetime import timedelta

from pydantic import BaseModel


class BankPayoutSettings(BaseModel):
    # The bank must reject an order that reaches it later than this.
    order_lifetime: timedelta = timedelta(minutes=2)
    # Covers clock skew and the bank's own delay in recording an order that arrived in time.
    expiry_margin: timedelta = timedelta(minutes=5)
    min_query_interval: timedelta = timedelta(seconds=5)
    max_query_interval: timedelta = timedelta(minutes=10)
