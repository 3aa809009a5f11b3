"""Route dependencies for the context and the clock."""

from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pritchel.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_now(context: Context) -> datetime:
    return context.adapters.clock.now()


Now = Annotated[datetime, Depends(get_now)]
