"""The operator's command line."""

import typer
from sqlalchemy.exc import OperationalError

from pritchel.billing.commands import grant_days
from pritchel.database import migrate_database
from pritchel.main import create_production_context
from pritchel.server import run_server
from pritchel.settings import DatabaseSettings, load_settings
from pritchel.worker import run_worker

cli = typer.Typer(help="Operate a Pritchel server.", no_args_is_help=True, pretty_exceptions_enable=False)
cli.command("grant")(grant_days)


@cli.command("migrate")
def apply_migrations() -> None:
    """Apply pending migrations to the database that DATABASE_URL names."""
    try:
        migrate_database(load_settings(DatabaseSettings).database_url)
    except OperationalError as error:
        raise SystemExit(f"Cannot migrate the database that DATABASE_URL names: {error.orig}") from None


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the HTTP API."""
    # Invalid configuration exits here, once, and not in each worker process.
    create_production_context()
    run_server("pritchel.main:create_production_app", host, port, workers)


@cli.command("worker")
def start_worker() -> None:
    """Run the periodic jobs. Any number of workers may run at once."""
    run_worker(create_production_context())
