from pydantic import BaseModel


class PharmacySettings(BaseModel):
    pass
