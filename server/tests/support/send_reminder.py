"""Sends one reminder from a process of its own, which a test can kill."""

import asyncio
import dataclasses
import sys
from pathlib import Path
from uuid import UUID

from dev.adapters import create_dev_adapters
from dev.settings import create_dev_settings
from pritchel.context import create_context
from pritchel.reminders.service import send_reminders
from tests.support.clock import FakeClock
from tests.support.sms_gateway import create_gateway_sender

if __name__ == "__main__":
    data_directory, database_url, gateway_url, owner_id, appointment_id = sys.argv[1:]
    adapters = dataclasses.replace(
        create_dev_adapters(Path(data_directory), FakeClock()), sms_sender=create_gateway_sender(gateway_url)
    )
    context = create_context(create_dev_settings(database_url, Path(data_directory)), adapters)
    asyncio.run(send_reminders(context, UUID(owner_id), [UUID(appointment_id)]))
