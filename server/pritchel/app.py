"""Wires the feature routers and the middleware into an application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from pritchel import health
from pritchel.account.router import router as account_router
from pritchel.auth.router import router as auth_router
from pritchel.billing.router import router as billing_router
from pritchel.body_limit import BodyLimitMiddleware
from pritchel.context import Adapters, create_context
from pritchel.errors import ErrorResponse, install_error_handlers
from pritchel.exports.router import router as exports_router
from pritchel.imports.router import router as imports_router
from pritchel.logs import RequestLogMiddleware
from pritchel.photos.router import router as photos_router
from pritchel.reminders.router import router as reminders_router
from pritchel.settings import Settings
from pritchel.sync.live_router import router as live_router
from pritchel.sync.live_updates import NotificationRelay
from pritchel.sync.router import router as sync_router

ROUTERS = [
    health.router,
    auth_router,
    account_router,
    billing_router,
    sync_router,
    photos_router,
    reminders_router,
    imports_router,
    exports_router,
    live_router,
]

logger = structlog.get_logger()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    context = create_context(settings, adapters)
    notification_relay = NotificationRelay(context.engine)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with notification_relay.listen():
            logger.info("api_started")
            yield
        context.engine.dispose()
        logger.info("api_stopped")

    app = FastAPI(
        title="Pritchel",
        version="1",
        lifespan=manage_lifespan,
        docs=None,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = context
    app.state.notification_relay = notification_relay
    install_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
