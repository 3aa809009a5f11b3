import gc

import uvicorn

GRACEFUL_SHUTDOWN_SECONDS = 20
# Longer than the idle timeout of common proxies, so that the API never closes a connection as a proxy reuses it.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# A worker process answers no health check while it imports the application. On a busy machine that exceeds Uvicorn's
# default of 5 seconds, after which every new process is killed and replaced.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60


def freeze_startup_objects() -> None:
    """Call once the app is built. Scanning its modules and schemas would stall every full collection for 100 ms."""
    gc.freeze()


def run_server(app_factory: str, host: str, port: int, worker_count: int) -> None:
    """Serve the `module:function` that `app_factory` names. SIGTERM lets requests in flight finish first."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
