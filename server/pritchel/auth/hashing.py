"""Password hashes, and keyed hashes for low-entropy values, whose unkeyed hashes could be brute-forced."""

import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import bcrypt

from pritchel.auth.schemas import MAX_PASSWORD_BYTES
from pritchel.settings import Settings

# bcrypt has its own threads and runs outside any transaction, so a burst of sign-ins cannot starve other requests.
_bcrypt_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="bcrypt")


async def hash_password(settings: Settings, password: str) -> str:
    hasher = bcrypt.using(rounds=settings.bcrypt_rounds)
    return await asyncio.wrap_future(_bcrypt_executor.submit(hasher.hash, password))


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Take the same time whether or not `password_hash` exists, so that timing does not reveal an account."""
    if password_hash is None or len(password.encode()) > MAX_PASSWORD_BYTES:
        await hash_password(settings, "")
        return False
    return await asyncio.wrap_future(_bcrypt_executor.submit(bcrypt.verify, password, password_hash))


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
