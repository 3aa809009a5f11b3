from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from pritchel.schemas import NO_NUL, Schema, ShortText
from pritchel.sync.payloads import RegionCode, TimeZone
from pritchel.sync.records import SettingsRecord

MAX_PASSWORD_BYTES = 72


def _require_bcrypt_length(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, StringConstraints(min_length=8), NO_NUL, AfterValidator(_require_bcrypt_length)]
PasswordAttempt = Annotated[str, StringConstraints(max_length=1000), NO_NUL]


class SignUpRequest(Schema):
    email: EmailAddress
    password: NewPassword
    display_name: ShortText
    time_zone: TimeZone
    region_code: RegionCode


class LoginRequest(Schema):
    email: EmailAddress
    password: PasswordAttempt


class CodeRequest(Schema):
    email: EmailAddress


class VerifyCodeRequest(Schema):
    email: EmailAddress
    code: ShortText


class ChangePasswordRequest(Schema):
    current_password: PasswordAttempt | None = None
    new_password: NewPassword


class AuthResponse(Schema):
    token: str
    farrier: SettingsRecord
