"""Runs the jobs with fakes: `python -m dev.worker`."""

import logging
import warnings

from celery.exceptions import SecurityWarning

from dev.environment import load_dev_environment
from pritchel.context import create_context
from pritchel.logs import configure_logging
from pritchel.worker import run_worker

if __name__ == "__main__":
    # Development containers commonly run as root.
    warnings.simplefilter("ignore", SecurityWarning)
    configure_logging(logging.WARNING)
    run_worker(create_context(*load_dev_environment()))
