from datetime import timedelta

from pydantic import BaseModel


class BankCardSettings(BaseModel):
    order_lifetime: timedelta = timedelta(minutes=15)
    query_interval: timedelta = timedelta(minutes=1)
    # The card form of a failed order may still be open, so the order is queried once more.
    final_query_delay: timedelta = timedelta(hours=1)
    token_deletion_retry_interval: timedelta = timedelta(minutes=5)
