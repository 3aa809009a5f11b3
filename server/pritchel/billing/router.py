from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Annotated

import structlog
from fastapi import APIRouter
from pydantic import StringConstraints

from pritchel.auth.dependencies import CurrentFarrierId
from pritchel.auth.rate_limits import RateLimit, enforce_rate_limits
from pritchel.billing.receipts import InvalidReceiptError, Store, StoreUnavailableError
from pritchel.billing.service import apply_app_store_notification, redeem_receipt
from pritchel.dependencies import Context, Now
from pritchel.errors import ApiError
from pritchel.schemas import Schema
from pritchel.sync.changes import lock_owner
from pritchel.sync.records import SettingsRecord, build_settings_record

MAX_VERIFICATIONS_PER_HOUR = 60

router = APIRouter(tags=["billing"])
logger = structlog.get_logger()

SignedText = Annotated[str, StringConstraints(min_length=1, max_length=100_000)]


class VerifyReceiptRequest(Schema):
    store: Store
    token: SignedText


class AppStoreNotificationRequest(Schema):
    signed_payload: SignedText


@contextmanager
def _convert_store_errors() -> Iterator[None]:
    try:
        yield
    except InvalidReceiptError as error:
        raise ApiError(422, "invalid_receipt", str(error)) from None
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", reason=str(error))
        raise ApiError(503, "store_unavailable", "The receipt cannot be checked now; retry later.") from None


@router.post("/billing/verify")
def verify_receipt(
    body: VerifyReceiptRequest, farrier_id: CurrentFarrierId, context: Context, now: Now
) -> SettingsRecord:
    """Verify an App Store signed transaction or a Google Play purchase token, and set the entitlement."""
    enforce_rate_limits(context, RateLimit(f"receipt:{farrier_id}", MAX_VERIFICATIONS_PER_HOUR, timedelta(hours=1)))
    with _convert_store_errors():
        recorded = redeem_receipt(context, body.store, body.token, farrier_id)
    if not recorded.is_current:
        raise ApiError(422, "receipt_expired", "The receipt's period has ended or was refunded.")
    if recorded.owner_id != farrier_id:
        raise ApiError(409, "receipt_in_use", "The subscription belongs to another account.")
    with context.database.begin() as session:
        return build_settings_record(lock_owner(session, farrier_id), now)


@router.post("/billing/app-store/notifications")
def receive_app_store_notification(body: AppStoreNotificationRequest, context: Context) -> None:
    """Apply an App Store Server Notification V2. Its signature authenticates it, and a repeat changes nothing."""
    with _convert_store_errors():
        apply_app_store_notification(context, body.signed_payload)
