"""Creates and migrates the database that DATABASE_URL names: `python -m dev.prepare_database [--reset]`."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from dev.settings import get_data_directory, get_database_url
from pritchel.database import CONNECTION_OPTIONS, build_engine_url, migrate_database


@contextmanager
def _connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    url = build_engine_url(database_url).set(database="postgres")
    engine = create_engine(url, connect_args=CONNECTION_OPTIONS, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        yield connection


def prepare_database(database_url: str) -> None:
    name = str(build_engine_url(database_url).database)
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"))
    migrate_database(database_url)


def drop_database(database_url: str) -> None:
    with _connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(str(build_engine_url(database_url).database))
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def prepare_dev_database(reset: bool = False) -> None:
    """With `reset`, drop the database and its data directory first."""
    database_url = get_database_url()
    try:
        if reset:
            drop_database(database_url)
            shutil.rmtree(get_data_directory(database_url), ignore_errors=True)
        prepare_database(database_url)
    except DBAPIError as error:
        address = build_engine_url(database_url).set(drivername="postgresql")
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL at {address} ({reason}). Start it, or set DATABASE_URL.") from None


if __name__ == "__main__":
    typer.run(prepare_dev_database)
