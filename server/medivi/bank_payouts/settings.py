from pydantic import BaseModel


class BankPayoutSettings(BaseModel):
    pass
