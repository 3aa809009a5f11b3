"""The operator's command line."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from pritchel.auth.accounts import find_farrier_by_email
from pritchel.billing.entitlements import grant_entitlement
from pritchel.clock import SystemClock
from pritchel.database import create_database_engine, has_pending_migrations, migrate_database
from pritchel.main import create_production_context
from pritchel.schemas import format_instant
from pritchel.server import run_server
from pritchel.settings import DatabaseSettings, load_settings
from pritchel.sync.cursor import expire_all_cursors
from pritchel.worker import run_worker

cli = typer.Typer(help="Operate a Pritchel server.", no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("migrate")
def apply_migrations() -> None:
    """Apply pending migrations to the database that DATABASE_URL names."""
    with _exit_on_database_error():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1) -> None:
    """Serve the HTTP API."""
    # Invalid configuration exits here, once, and not in each worker process.
    create_production_context()
    run_server("pritchel.main:create_production_app", host, port, workers)


@cli.command("worker")
def start_worker() -> None:
    """Run the periodic jobs. Any number of workers may run at once."""
    run_worker(create_production_context())


@cli.command("grant")
def grant_days(email: str, days: Annotated[int, typer.Option(min=1, max=3660)]) -> None:
    """Give an account full access for DAYS more, after its trial or subscription if one is running."""
    with _begin_transaction() as session:
        farrier = find_farrier_by_email(session, email)
        if farrier is None:
            raise SystemExit(f"No account has the email {email}.")
        expires_at = grant_entitlement(session, farrier.id, timedelta(days=days), SystemClock().now())
    typer.echo(f"{email} is entitled until {format_instant(expires_at)}.")


@cli.command("expire-cursors")
def expire_cursors() -> None:
    """Make every device pull all of its records again. Run it after restoring a backup, before serving."""
    with _begin_transaction() as session:
        expire_all_cursors(session)
    typer.echo("Every device will make a full pull at its next sync.")


@contextmanager
def _exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database that DATABASE_URL names: {error.orig}") from None


@contextmanager
def _begin_transaction() -> Iterator[Session]:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with _exit_on_database_error(), Session(engine) as session, session.begin():
            if has_pending_migrations(session):
                raise SystemExit("The database schema is out of date; run `pritchel migrate`.")
            yield session
    finally:
        engine.dispose()
