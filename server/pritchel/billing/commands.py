from datetime import timedelta
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from pritchel.auth.accounts import find_farrier_by_email
from pritchel.billing.entitlements import grant_entitlement
from pritchel.clock import SystemClock
from pritchel.database import create_database_engine
from pritchel.schemas import format_instant
from pritchel.settings import DatabaseSettings, load_settings


def grant_days(email: str, days: Annotated[int, typer.Option(min=1, max=3660)]) -> None:
    """Give an account full access for DAYS more, after its trial or subscription if one is running."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with Session(engine) as session, session.begin():
            farrier = find_farrier_by_email(session, email)
            if farrier is None:
                raise SystemExit(f"No account has the email {email}.")
            expires_at = grant_entitlement(session, farrier.id, timedelta(days=days), SystemClock().now())
    finally:
        engine.dispose()
    typer.echo(f"{email} is entitled until {format_instant(expires_at)}.")
