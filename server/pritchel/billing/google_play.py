"""Verifies purchase tokens with the Google Play Developer API (androidpublisher v3)."""

import re

import httpx
from pydantic import AwareDatetime, ValidationError

from pritchel.billing.receipts import InvalidReceiptError, StoreUnavailableError, VerifiedTransaction
from pritchel.billing.settings import BillingSettings
from pritchel.clock import Clock, truncate_to_milliseconds
from pritchel.schemas import Schema

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
# The token becomes a path segment, so it must hold no separator and must not be a dot segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUS_CODES = {400, 404, 410}
ENTITLED_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}


class _LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _SubscriptionPurchase(Schema):
    subscription_state: str
    line_items: list[_LineItem] = []
    linked_purchase_token: str | None = None
    acknowledgement_state: str | None = None


class GooglePlayVerifier:
    def __init__(self, settings: BillingSettings, authorized_client: httpx.Client, clock: Clock) -> None:
        self._product_id = settings.product_id
        self._purchases_url = f"{API_URL}/applications/{settings.app_id}/purchases"
        self._client = authorized_client
        self._clock = clock

    def verify_receipt(self, token: str) -> VerifiedTransaction:
        now = self._clock.now()
        purchase = self._fetch_purchase(token)
        line_items = [item for item in purchase.line_items if item.product_id == self._product_id]
        if not line_items:
            raise InvalidReceiptError(f"The purchase has no line item with productId {self._product_id}.")
        is_entitled = purchase.subscription_state in ENTITLED_STATES
        return VerifiedTransaction(
            store="googlePlay",
            subscription_id=token,
            transaction_id=token,
            stated_at=now,
            expires_at=truncate_to_milliseconds(max(item.expiry_time or now for item in line_items)),
            revoked_at=None if is_entitled else now,
            # A purchase that is still pending has not replaced its linked token yet.
            replaced_transaction_id=purchase.linked_purchase_token if is_entitled else None,
            needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        path = f"subscriptions/{self._product_id}/tokens/{transaction.transaction_id}:acknowledge"
        self._send_request("POST", path, body={})

    def _fetch_purchase(self, token: str) -> _SubscriptionPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(token):
            raise InvalidReceiptError("token is not a Google Play purchase token.")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        try:
            return _SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError:
            raise StoreUnavailableError("Google Play's response is not a subscription purchase.") from None

    def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        try:
            response = self._client.request(method, f"{self._purchases_url}/{path}", json=body)
        except httpx.HTTPError as error:
            raise StoreUnavailableError(f"The request to Google Play failed ({type(error).__name__}).") from None
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidReceiptError(f"Google Play rejected the token with status {response.status_code}.")
        if not response.is_success:
            raise StoreUnavailableError(f"Google Play responded with status {response.status_code}.")
        return response
