"""Real server processes, for behaviour that an in-process client cannot show."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

import httpx

from dev.clock import OFFSET_VARIABLE
from dev.settings import SERVER_DIRECTORY
from tests.support.clock import FakeClock

TIMEOUT_SECONDS = 30


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was still false after {TIMEOUT_SECONDS} seconds."
        time.sleep(0.05)


@contextmanager
def run_python_module(arguments, environment, **options):
    """The process's clock starts where a `FakeClock` does."""
    offset_ms = round((FakeClock().now().timestamp() - time.time()) * 1000)
    environment = {OFFSET_VARIABLE: str(offset_ms)} | environment
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env=os.environ | environment, text=True, **options
    )
    with process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_api_process(database_url):
    """Yield the process of a dev API and an HTTP client for it."""
    port = find_free_port()
    environment = {"DATABASE_URL": database_url, "PRITCHEL_API_PORT": str(port)}
    with (
        run_python_module(["dev.api"], environment) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        wait_until(lambda: is_serving(client))
        yield process, client


def is_serving(client):
    with suppress(httpx.TransportError):
        return client.get("/health").is_success
    return False
