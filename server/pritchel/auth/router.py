"""Routes that hash passwords are async and use short transactions, so that hashing holds no thread or connection."""

from fastapi import APIRouter, BackgroundTasks
from fastapi.concurrency import run_in_threadpool

from pritchel.auth import accounts, codes
from pritchel.auth.dependencies import ClientIp, CurrentAuthSession, CurrentFarrier
from pritchel.auth.hashing import hash_password, verify_password
from pritchel.auth.identity import confirm_identity
from pritchel.auth.models import AuthSession
from pritchel.auth.rate_limits import (
    build_code_request_limits,
    build_ip_sign_in_limit,
    build_password_limit,
    enforce_rate_limits,
)
from pritchel.auth.schemas import (
    AuthResponse,
    ChangePasswordRequest,
    CodeRequest,
    LoginRequest,
    SignUpRequest,
    VerifyCodeRequest,
)
from pritchel.auth.sessions import revoke_sessions
from pritchel.context import run_in_transaction
from pritchel.dependencies import Context
from pritchel.errors import ApiError

router = APIRouter(tags=["auth"])


@router.post("/auth/signup")
async def sign_up(body: SignUpRequest, context: Context, client_ip: ClientIp) -> AuthResponse:
    """Create an account, start its trial and sign in."""
    await run_in_threadpool(enforce_rate_limits, context, build_ip_sign_in_limit(context.settings, client_ip))
    password_hash = await hash_password(context.settings, body.password)
    return await run_in_transaction(
        context, lambda session: accounts.create_account(session, context, body, password_hash)
    )


@router.post("/auth/login")
async def log_in(body: LoginRequest, context: Context, client_ip: ClientIp) -> AuthResponse:
    settings = context.settings
    limits = [build_ip_sign_in_limit(settings, client_ip), build_password_limit(settings, body.email)]
    await run_in_threadpool(enforce_rate_limits, context, *limits)
    farrier = await run_in_transaction(context, lambda session: accounts.find_farrier_by_email(session, body.email))
    is_correct = await verify_password(settings, body.password, farrier.password_hash if farrier else None)
    if farrier is None or not is_correct:
        raise accounts.build_invalid_credentials_error()
    return await run_in_transaction(context, lambda session: accounts.start_password_session(session, context, farrier))


@router.post("/auth/code/request", status_code=204)
def request_code(body: CodeRequest, context: Context, client_ip: ClientIp, background_tasks: BackgroundTasks) -> None:
    """Email a sign-in code. The response is the same whether or not the account exists."""
    enforce_rate_limits(context, *build_code_request_limits(context.settings, body.email, client_ip))
    with context.database.begin() as session:
        code = codes.issue_code(session, context, body.email)
    if code is not None:
        background_tasks.add_task(codes.send_code, context, body.email, code)


@router.post("/auth/code/verify")
def verify_code(body: VerifyCodeRequest, context: Context, client_ip: ClientIp) -> AuthResponse:
    """Sign in with a code. The first use on an account revokes its earlier sessions and its password."""
    enforce_rate_limits(context, build_ip_sign_in_limit(context.settings, client_ip))
    with context.database.begin() as session:
        response = codes.redeem_code(session, context, body.email, body.code)
    if response is None:
        raise ApiError(401, "invalid_code", "The code is incorrect, expired or already used.")
    return response


@router.post("/auth/logout", status_code=204)
def log_out(auth_session: CurrentAuthSession, context: Context) -> None:
    with context.database.begin() as session:
        revoke_sessions(session, auth_session.farrier_id, AuthSession.id == auth_session.id)


@router.put("/account/password", status_code=204)
async def change_password(
    body: ChangePasswordRequest, auth_session: CurrentAuthSession, farrier: CurrentFarrier, context: Context
) -> None:
    """Set the password and revoke the other sessions.

    `currentPassword` may be null if the account has none, or for 15 minutes after signing in with a code.
    """
    await confirm_identity(context, auth_session, farrier, body.current_password)
    password_hash = await hash_password(context.settings, body.new_password)
    await run_in_transaction(context, lambda session: accounts.replace_password(session, auth_session, password_hash))
