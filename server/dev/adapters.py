from pathlib import Path

from dev.mail import RecordingMailSender
from dev.message_log import MessageLog
from dev.sms import RecordingSmsSender
from dev.stores import create_fake_stores
from pritchel.clock import Clock
from pritchel.context import Adapters


def create_dev_adapters(data_directory: Path, clock: Clock) -> Adapters:
    """Return fakes that reach nothing outside `data_directory`. The tests use them too."""
    return Adapters(
        clock=clock,
        mail_sender=RecordingMailSender(MessageLog(data_directory / "emails.jsonl"), clock),
        stores=create_fake_stores(clock),
        sms_sender=RecordingSmsSender(
            MessageLog(data_directory / "texts.jsonl"), MessageLog(data_directory / "text-modes.jsonl"), clock
        ),
    )
