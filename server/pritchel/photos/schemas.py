from typing import Literal

from pritchel.schemas import Schema

PhotoSize = Literal["original", "thumbnail"]


class UploadResponse(Schema):
    remote_path: str
