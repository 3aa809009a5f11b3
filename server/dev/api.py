"""Serves the API with fakes and the /dev routes: `python -m dev.api [--workers N]`."""

import logging
import os

import typer
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import accounts, clock, mail, sms
from dev.environment import load_dev_environment
from pritchel.app import create_app
from pritchel.logs import configure_logging
from pritchel.server import freeze_startup_objects, run_server

LOOPBACK_ORIGIN_PATTERN = r"http://(127\.0\.0\.1|localhost|\[::1\])(:[0-9]+)?"

DEV_ROUTERS = [
    accounts.router,
    clock.router,
    mail.router,
    sms.router,
]


def add_dev_routes(app: FastAPI) -> None:
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)


def create_dev_app() -> FastAPI:
    configure_logging(logging.WARNING)
    app = create_app(*load_dev_environment())
    add_dev_routes(app)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    freeze_startup_objects()
    return app


def serve_dev_api(workers: int = 1) -> None:
    run_server("dev.api:create_dev_app", "127.0.0.1", int(os.environ.get("PRITCHEL_API_PORT", "8000")), workers)


if __name__ == "__main__":
    typer.run(serve_dev_api)
