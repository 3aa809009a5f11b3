"""Runs the jobs with fakes: `python -m dev.worker`."""

import logging

from dev.environment import load_dev_environment
from pritchel.context import create_context
from pritchel.logs import configure_logging
from pritchel.worker import run_worker

if __name__ == "__main__":
    configure_logging(logging.WARNING)
    run_worker(create_context(*load_dev_environment()))
