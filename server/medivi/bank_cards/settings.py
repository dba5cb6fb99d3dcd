from pydantic import BaseModel


class BankCardSettings(BaseModel):
    pass
