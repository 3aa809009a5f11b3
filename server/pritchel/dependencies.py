"""Route dependencies for the context, the clock and the request's transaction."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from pritchel.context import AppContext
from pritchel.database import MAX_CONNECTIONS

# A request holds its connection while it waits for a thread. If requests could hold the whole pool, threads that
# wait for a connection would deadlock with them.
MAX_REQUEST_TRANSACTIONS = MAX_CONNECTIONS - 5


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_now(context: Context) -> datetime:
    return context.adapters.clock.now()


async def begin_transaction(connection: HTTPConnection, context: Context) -> AsyncIterator[Session]:
    """Commit before the response is sent, or roll back if the route raises. Services never commit."""
    async with (
        connection.app.state.transaction_semaphore,
        contextmanager_in_threadpool(context.database.begin()) as session,
    ):
        yield session


Now = Annotated[datetime, Depends(get_now)]
DatabaseSession = Annotated[Session, Depends(begin_transaction, scope="function")]
