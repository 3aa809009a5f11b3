"""Verifies StoreKit 2 signed transactions and App Store Server Notifications V2, with no network call."""

from datetime import datetime
from uuid import UUID

from cryptography import x509

from pritchel.billing.receipts import InvalidReceiptError, VerifiedTransaction
from pritchel.billing.settings import BillingSettings
from pritchel.billing.signed_data import EpochMilliseconds, SignedPayload, verify_signed_data
from pritchel.schemas import Schema


class _AppFields(Schema):
    bundle_id: str
    environment: str


class _Transaction(SignedPayload, _AppFields):
    product_id: str
    transaction_id: str
    original_transaction_id: str
    expires_date: EpochMilliseconds | None = None
    revocation_date: EpochMilliseconds | None = None
    app_account_token: UUID | None = None


class _RenewalInfo(SignedPayload):
    original_transaction_id: str
    grace_period_expires_date: EpochMilliseconds | None = None


class _NotificationData(_AppFields):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _Notification(SignedPayload):
    data: _NotificationData | None = None


class AppStoreVerifier:
    def __init__(self, settings: BillingSettings, root_certificate: x509.Certificate) -> None:
        self._settings = settings
        self._root_certificate = root_certificate

    def verify_receipt(self, token: str) -> VerifiedTransaction:
        transaction = self._verify_transaction(token, signed_renewal_info=None)
        if transaction is None:
            raise InvalidReceiptError(f"productId is not the subscription {self._settings.product_id}.")
        return transaction

    def acknowledge_purchase(self, transaction: VerifiedTransaction) -> None:
        """The app finishes App Store transactions on the device."""

    def verify_notification(self, signed_payload: str) -> VerifiedTransaction | None:
        data = verify_signed_data(signed_payload, self._root_certificate, _Notification).data
        if data is None:
            return None
        self._check_app(data)
        if data.signed_transaction_info is None:
            return None
        return self._verify_transaction(data.signed_transaction_info, data.signed_renewal_info)

    def _verify_transaction(self, token: str, signed_renewal_info: str | None) -> VerifiedTransaction | None:
        transaction = verify_signed_data(token, self._root_certificate, _Transaction)
        self._check_app(transaction)
        if transaction.product_id != self._settings.product_id or transaction.expires_date is None:
            return None
        return VerifiedTransaction(
            store="appStore",
            subscription_id=transaction.original_transaction_id,
            transaction_id=transaction.transaction_id,
            stated_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            grace_expires_at=self._verify_grace_period(signed_renewal_info, transaction),
            revoked_at=transaction.revocation_date,
            buyer_id=transaction.app_account_token,
        )

    def _verify_grace_period(self, signed_renewal_info: str | None, transaction: _Transaction) -> datetime | None:
        if signed_renewal_info is None:
            return None
        renewal_info = verify_signed_data(signed_renewal_info, self._root_certificate, _RenewalInfo)
        if renewal_info.original_transaction_id != transaction.original_transaction_id:
            raise InvalidReceiptError("signedRenewalInfo and signedTransactionInfo differ in originalTransactionId.")
        return renewal_info.grace_period_expires_date

    def _check_app(self, fields: _AppFields) -> None:
        if fields.bundle_id != self._settings.app_id:
            raise InvalidReceiptError(f"bundleId is not {self._settings.app_id}.")
        if fields.environment not in self._settings.app_store_environments:
            raise InvalidReceiptError(f"environment is not one of {sorted(self._settings.app_store_environments)}.")
