"""Builds the production verifiers from the operator's configuration."""

from cryptography import x509

from pritchel.billing.app_store import AppStoreVerifier
from pritchel.billing.google_auth import create_authorized_client
from pritchel.billing.google_play import GooglePlayVerifier
from pritchel.billing.receipts import Stores, UnconfiguredStore
from pritchel.billing.settings import BillingSettings
from pritchel.clock import Clock

ROOT_CERTIFICATE_VARIABLE = "PRITCHEL_APP_STORE_ROOT_CERTIFICATE"
SERVICE_ACCOUNT_VARIABLE = "PRITCHEL_PLAY_SERVICE_ACCOUNT_KEY"


def create_stores(settings: BillingSettings, clock: Clock) -> Stores:
    app_store = _create_app_store(settings)
    return Stores(
        verifiers={"appStore": app_store, "googlePlay": _create_google_play(settings, clock)},
        app_store_notifications=app_store,
    )


def _create_app_store(settings: BillingSettings) -> AppStoreVerifier | UnconfiguredStore:
    path = settings.app_store_root_certificate
    if path is None:
        return UnconfiguredStore(ROOT_CERTIFICATE_VARIABLE)
    try:
        return AppStoreVerifier(settings, x509.load_der_x509_certificate(path.read_bytes()))
    except (OSError, ValueError):
        raise SystemExit(f"Invalid configuration. {ROOT_CERTIFICATE_VARIABLE}: not a readable DER file") from None


def _create_google_play(settings: BillingSettings, clock: Clock) -> GooglePlayVerifier | UnconfiguredStore:
    path = settings.play_service_account_key
    if path is None:
        return UnconfiguredStore(SERVICE_ACCOUNT_VARIABLE)
    try:
        return GooglePlayVerifier(settings, create_authorized_client(path), clock)
    except (OSError, ValueError):
        raise SystemExit(f"Invalid configuration. {SERVICE_ACCOUNT_VARIABLE}: not a readable JSON key") from None
