"""What a process is built from. The API and the worker share one context type."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from pritchel.billing.receipts import Stores
from pritchel.clock import Clock
from pritchel.database import create_database_engine
from pritchel.mail import MailSender
from pritchel.photos.store import DirectoryPhotoStore, PhotoStore
from pritchel.reminders.sms import SmsSender
from pritchel.settings import Settings

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """Everything that reaches outside the process, other than PostgreSQL. Each entry point supplies its own."""

    clock: Clock
    mail_sender: MailSender
    stores: Stores
    sms_sender: SmsSender


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    adapters: Adapters
    photo_store: PhotoStore
    engine: Engine
    database: sessionmaker[Session]
    """`with context.database.begin() as session:` runs one transaction."""


def create_context(settings: Settings, adapters: Adapters) -> AppContext:
    engine = create_database_engine(settings.database_url)
    photo_store = DirectoryPhotoStore(settings.photo_directory)
    return AppContext(settings, adapters, photo_store, engine, sessionmaker(engine, expire_on_commit=False))


async def run_in_transaction(
    context: AppContext, operation: Callable[[Session], ResultT], limiter: CapacityLimiter | None = None
) -> ResultT:
    """Run and commit `operation` in a thread, for async code that must hold no connection between its steps."""

    def run_operation() -> ResultT:
        with context.database.begin() as session:
            return operation(session)

    return await to_thread.run_sync(run_operation, limiter=limiter)
