from fastapi import APIRouter

from pritchel.account import deletion
from pritchel.auth.dependencies import CurrentAuthSession, CurrentFarrier
from pritchel.auth.identity import confirm_identity
from pritchel.auth.schemas import PasswordAttempt
from pritchel.context import run_in_transaction
from pritchel.dependencies import Context
from pritchel.schemas import Schema

router = APIRouter(tags=["account"])


class DeleteAccountRequest(Schema):
    password: PasswordAttempt | None = None


@router.post("/account/delete", status_code=204)
async def delete_account(
    body: DeleteAccountRequest, auth_session: CurrentAuthSession, farrier: CurrentFarrier, context: Context
) -> None:
    """Delete the account with every record, file and session.

    `password` may be null if the account has none, or for 15 minutes after signing in with a code.
    """
    await confirm_identity(context, auth_session, farrier, body.password)
    await run_in_transaction(context, lambda session: deletion.delete_account(session, context.photo_store, farrier.id))
