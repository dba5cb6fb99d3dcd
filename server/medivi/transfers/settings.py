from pydantic import BaseModel


class TransferSettings(BaseModel):
    pass
