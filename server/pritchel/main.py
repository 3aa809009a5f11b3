"""The production composition root."""

from fastapi import FastAPI

from pritchel.app import create_app
from pritchel.billing.settings import BillingSettings
from pritchel.billing.stores import create_stores
from pritchel.clock import SystemClock
from pritchel.context import Adapters, AppContext, create_context
from pritchel.logs import configure_logging
from pritchel.mail import SmtpMailSender
from pritchel.photos.store import check_directory_is_writable
from pritchel.reminders.gateway import create_sms_sender
from pritchel.server import freeze_startup_objects
from pritchel.settings import Settings, SmtpSettings, load_settings


def create_production_adapters() -> Adapters:
    clock = SystemClock()
    return Adapters(
        clock=clock,
        mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
        stores=create_stores(load_settings(BillingSettings), clock),
        sms_sender=create_sms_sender(),
    )


def create_production_context() -> AppContext:
    configure_logging()
    return create_context(_load_production_settings(), create_production_adapters())


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(_load_production_settings(), create_production_adapters())
    freeze_startup_objects()
    return app


def _load_production_settings() -> Settings:
    settings = load_settings(Settings)
    try:
        check_directory_is_writable(settings.photo_directory)
    except OSError as error:
        problem = f"must be writable and support hard links ({error.strerror})"
        raise SystemExit(f"Invalid configuration. PRITCHEL_PHOTO_DIRECTORY: {problem}") from None
    return settings
