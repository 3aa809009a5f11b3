"""Configuration, read from `DATABASE_URL` and the `PRITCHEL_*` environment variables."""

from typing import Annotated, Literal, TypeVar

from pydantic import (
    DirectoryPath,
    Field,
    NameEmail,
    PositiveInt,
    PostgresDsn,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

ENVIRONMENT_PREFIX = "PRITCHEL_"
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, validate_by_name=True, frozen=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[PostgresDsn, Field(validation_alias="DATABASE_URL")]


class Settings(DatabaseSettings):
    secret_key: SecretStr
    photo_directory: DirectoryPath
    bcrypt_rounds: Annotated[int, Field(ge=4, le=16)] = 12
    sign_in_limit_per_email: PositiveInt = 10
    sign_in_limit_per_ip: PositiveInt = 100
    code_request_limit_per_email: PositiveInt = 5
    code_request_daily_limit_per_email: PositiveInt = 10
    code_request_limit_per_ip: PositiveInt = 30

    @field_validator("secret_key")
    @classmethod
    def require_strong_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)")
        return secret_key


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65_535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: Annotated[float, Field(gt=0, le=120)] = 15
    mail_from: NameEmail


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with a message that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{_get_variable_name(issue['loc'])}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None


def _get_variable_name(location: tuple[int | str, ...]) -> str:
    name = "_".join(map(str, location)).upper()
    return name if name == "DATABASE_URL" else ENVIRONMENT_PREFIX + name
