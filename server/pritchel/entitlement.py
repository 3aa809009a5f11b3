"""The one rule that decides what a farrier's plan allows."""

from datetime import datetime, timedelta
from typing import Literal

from pritchel.auth.models import Farrier

TRIAL_DURATION = timedelta(days=14)
OFFLINE_GRACE_PERIOD = timedelta(days=7)

Entitlement = Literal["trial", "active", "expired"]


def get_entitlement(farrier: Farrier, instant: datetime, grace_period: timedelta = timedelta()) -> Entitlement:
    """Return the plan at `instant`. `grace_period` extends a subscription and never a trial."""
    if farrier.entitlement_expires_at is not None and instant - grace_period < farrier.entitlement_expires_at:
        return "active"
    return "trial" if instant < farrier.trial_ends_at else "expired"


def is_entitled(farrier: Farrier, now: datetime) -> bool:
    return get_entitlement(farrier, now) != "expired"


def was_entitled_offline(farrier: Farrier, created_at: datetime) -> bool:
    """Return whether a device with a cached entitlement could have saved work at `created_at`."""
    return get_entitlement(farrier, created_at, OFFLINE_GRACE_PERIOD) != "expired"
