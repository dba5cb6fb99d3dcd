from pydantic import BaseModel


class UploadSettings(BaseModel):
    pass
