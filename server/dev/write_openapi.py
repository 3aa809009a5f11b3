"""Writes openapi.json, from which the app's API types are generated: `python -m dev.write_openapi`."""

import json

import typer

from dev.environment import load_dev_environment
from dev.settings import SERVER_DIRECTORY
from pritchel.app import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_app(*load_dev_environment()).openapi(), indent=2, ensure_ascii=False) + "\n"


def write_openapi(stdout: bool = False) -> None:
    if stdout:
        print(render_openapi(), end="")
    else:
        OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")


if __name__ == "__main__":
    typer.run(write_openapi)
