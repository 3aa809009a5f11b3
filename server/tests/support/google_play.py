"""An in-process mock of Google's token endpoint and the androidpublisher API."""

import json
from functools import cache
from urllib.parse import parse_qs

import httpx
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from jose import jwt

TOKEN_URL = "https://oauth2.example/token"
PURCHASES_PATH = "/androidpublisher/v3/applications/com.pritchel.app/purchases"
PRODUCT_ID = "com.pritchel.app.subscription"


@cache
def generate_service_account_key():
    key = rsa.generate_private_key(65537, 2048).private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return json.dumps({"client_email": "billing@example.com", "private_key": key.decode(), "token_uri": TOKEN_URL})


class GooglePlay:
    def __init__(self):
        self.purchases = {}
        self.requested_tokens = []
        self.status_overrides = {}
        """Maps "token", "get" or "acknowledge" to the error status of that endpoint."""

    def set_purchase(self, token, expiry_time="2027-03-31T09:00:00Z", state="ACTIVE", product_id=PRODUCT_ID, **fields):
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": product_id, "expiryTime": expiry_time}],
        } | fields

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def handle_request(self, request):
        if request.url == TOKEN_URL:
            return self._get_override("token") or self._issue_access_token(request)
        if request.headers.get("Authorization") != "Bearer access-token":
            return httpx.Response(401)
        resource, _, token = request.url.path.removeprefix(PURCHASES_PATH).partition("/tokens/")
        if (request.method, resource) == ("GET", "/subscriptionsv2"):
            return self._get_override("get") or self._get_purchase(token)
        if (request.method, resource) == ("POST", f"/subscriptions/{PRODUCT_ID}") and token.endswith(":acknowledge"):
            return self._get_override("acknowledge") or self._acknowledge_purchase(token.removesuffix(":acknowledge"))
        return httpx.Response(404)

    def _get_override(self, endpoint):
        status_code = self.status_overrides.get(endpoint)
        return status_code and httpx.Response(status_code, json={"error": "invalid_grant"})

    def _issue_access_token(self, request):
        [assertion] = parse_qs(request.content.decode())["assertion"]
        assert jwt.get_unverified_claims(assertion)["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3600})

    def _get_purchase(self, token):
        self.requested_tokens.append(token)
        return httpx.Response(200, json=self.purchases[token]) if token in self.purchases else httpx.Response(400)

    def _acknowledge_purchase(self, token):
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return httpx.Response(204)
