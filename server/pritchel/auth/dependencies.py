"""Route dependencies for the signed-in farrier.

They return detached, read-only rows. To change the account, load it with `pritchel.sync.changes.lock_owner`.
"""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pritchel.auth.models import AuthSession, Farrier
from pritchel.auth.sessions import authenticate_token
from pritchel.dependencies import Context, Now
from pritchel.entitlement import is_entitled
from pritchel.errors import ApiError, build_unauthenticated_error
from pritchel.sync.changes import load_owner

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_auth_session(context: Context, credentials: BearerCredentials) -> AuthSession:
    auth_session = authenticate_token(context, credentials.credentials) if credentials else None
    if auth_session is None:
        raise build_unauthenticated_error()
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_farrier_id(auth_session: CurrentAuthSession) -> UUID:
    return auth_session.farrier_id


CurrentFarrierId = Annotated[UUID, Depends(get_current_farrier_id)]


def get_current_farrier(farrier_id: CurrentFarrierId, context: Context) -> Farrier:
    with context.database.begin() as session:
        return load_owner(session, farrier_id)


CurrentFarrier = Annotated[Farrier, Depends(get_current_farrier)]


async def get_entitled_farrier(farrier: CurrentFarrier, now: Now) -> Farrier:
    if not is_entitled(farrier, now):
        raise ApiError(402, "subscription_required", "The trial or subscription has ended.")
    return farrier


async def get_client_ip(request: Request) -> str:
    """Return the key for per-IP limits. An IPv6 client chooses its address within a /64, so the key is that network."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


EntitledFarrier = Annotated[Farrier, Depends(get_entitled_farrier)]
ClientIp = Annotated[str, Depends(get_client_ip)]
