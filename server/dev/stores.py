"""Accepts the unsigned receipts that the app's fake store issues."""

from pydantic import ValidationError

from pritchel.billing.receipts import InvalidReceiptError, Stores, UnconfiguredStore, VerifiedTransaction
from pritchel.billing.stores import ROOT_CERTIFICATE_VARIABLE, SERVICE_ACCOUNT_VARIABLE
from pritchel.clock import Clock
from pritchel.schemas import Instant, Name, Schema


class FakeReceipt(Schema):
    subscription_id: Name
    expires_at: Instant


class FakeReceiptVerifier:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    def verify_receipt(self, token: str) -> VerifiedTransaction:
        try:
            receipt = FakeReceipt.model_validate_json(token)
        except ValidationError:
            raise InvalidReceiptError("token is not a fake receipt.") from None
        return VerifiedTransaction(
            store="appStore",
            subscription_id=receipt.subscription_id,
            transaction_id=receipt.subscription_id,
            stated_at=self._clock.now(),
            expires_at=receipt.expires_at,
        )

    def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        """Fake receipts need no acknowledgement."""


def create_fake_stores(clock: Clock) -> Stores:
    return Stores(
        verifiers={"appStore": FakeReceiptVerifier(clock), "googlePlay": UnconfiguredStore(SERVICE_ACCOUNT_VARIABLE)},
        app_store_notifications=UnconfiguredStore(ROOT_CERTIFICATE_VARIABLE),
    )
