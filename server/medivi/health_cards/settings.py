from pydantic import BaseModel


class HealthCardSettings(BaseModel):
    pass
