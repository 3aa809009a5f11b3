"""Settings for local development. They need no environment variables."""

import os
from pathlib import Path

from pydantic import PostgresDsn, SecretStr

from pritchel.database import build_engine_url
from pritchel.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_DATABASE_URL = "postgresql://127.0.0.1/pritchel_dev"
DEV_SECRET_KEY = "pritchel-development-secret-never-for-production"
DEV_BCRYPT_ROUNDS = 4
DEV_RATE_LIMIT = 1_000_000


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_data_directory(database_url: str) -> Path:
    """Return the directory for the photo files and recorded messages that belong to `database_url`."""
    return SERVER_DIRECTORY / ".data" / str(build_engine_url(database_url).database)


def create_dev_settings(database_url: str, data_directory: Path) -> Settings:
    photo_directory = data_directory / "photos"
    photo_directory.mkdir(parents=True, exist_ok=True)
    return Settings(
        database_url=PostgresDsn(database_url),
        secret_key=SecretStr(DEV_SECRET_KEY),
        photo_directory=photo_directory,
        bcrypt_rounds=int(os.environ.get("PRITCHEL_BCRYPT_ROUNDS") or DEV_BCRYPT_ROUNDS),
        sign_in_limit_per_email=DEV_RATE_LIMIT,
        sign_in_limit_per_ip=DEV_RATE_LIMIT,
        code_request_limit_per_email=DEV_RATE_LIMIT,
        code_request_daily_limit_per_email=DEV_RATE_LIMIT,
        code_request_limit_per_ip=DEV_RATE_LIMIT,
    )
