"""The interface between the billing service and the stores."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

Store = Literal["appStore", "googlePlay"]


class InvalidReceiptError(Exception):
    """The receipt is malformed, forged, or for another app, product or environment."""


class StoreUnavailableError(Exception):
    """The receipt could not be checked. A later attempt may succeed."""


@dataclass(frozen=True, kw_only=True)
class VerifiedTransaction:
    """What a store states about one paid period of a subscription."""

    store: Store
    subscription_id: str
    transaction_id: str
    stated_at: datetime
    expires_at: datetime
    grace_expires_at: datetime | None = None
    revoked_at: datetime | None = None
    buyer_id: UUID | None = None
    """The account that the app named at purchase."""
    replaced_transaction_id: str | None = None
    needs_acknowledgement: bool = False


class ReceiptVerifier(Protocol):
    def verify_receipt(self, token: str) -> VerifiedTransaction:
        """Raise `InvalidReceiptError` or `StoreUnavailableError` unless the store confirms `token`."""

    def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        """Tell the store that the entitlement was granted, if the store requires it."""


class NotificationVerifier(Protocol):
    def verify_notification(self, signed_payload: str) -> VerifiedTransaction | None:
        """Return None for a genuine notification that concerns no period of the subscription product."""


@dataclass(frozen=True)
class Stores:
    verifiers: Mapping[Store, ReceiptVerifier]
    app_store_notifications: NotificationVerifier


class UnconfiguredStore:
    """Refuses everything, for a store that the operator has not set up."""

    def __init__(self, variable_name: str) -> None:
        self._message = f"{variable_name} is not set."

    def verify_receipt(self, token: str) -> VerifiedTransaction:
        raise StoreUnavailableError(self._message)

    def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        raise StoreUnavailableError(self._message)

    def verify_notification(self, signed_payload: str) -> VerifiedTransaction | None:
        raise StoreUnavailableError(self._message)
