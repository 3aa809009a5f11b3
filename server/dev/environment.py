from dev.adapters import create_dev_adapters
from dev.clock import OffsetClock, get_clock_offset_ms
from dev.settings import create_dev_settings, get_data_directory, get_database_url
from pritchel.context import Adapters
from pritchel.settings import Settings


def load_dev_environment() -> tuple[Settings, Adapters]:
    """Return the arguments of `create_app` and `create_context` for the database that DATABASE_URL names."""
    database_url = get_database_url()
    data_directory = get_data_directory(database_url)
    clock = OffsetClock(get_clock_offset_ms())
    return create_dev_settings(database_url, data_directory), create_dev_adapters(data_directory, clock)
