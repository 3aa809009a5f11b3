"""Authorizes httpx requests with a Google service account. google-auth has no httpx transport of its own."""

from collections.abc import Generator, Mapping
from pathlib import Path
from types import SimpleNamespace
from typing import Any

import httpx
from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials

from pritchel.billing.receipts import StoreUnavailableError

ANDROID_PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10


class _ServiceAccountAuth(httpx.Auth):
    def __init__(self, key_file: Path, token_client: httpx.Client) -> None:
        self._credentials = Credentials.from_service_account_file(key_file, scopes=[ANDROID_PUBLISHER_SCOPE])
        self._token_client = token_client

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        if not self._credentials.valid:
            try:
                self._credentials.refresh(self._send_token_request)
            except GoogleAuthError as error:
                raise StoreUnavailableError("Google issued no access token for the service account.") from error
        request.headers["Authorization"] = f"Bearer {self._credentials.token}"
        yield request

    def _send_token_request(
        self, url: str, method: str, body: bytes, headers: Mapping[str, str], **_options: Any
    ) -> SimpleNamespace:
        """Implement `google.auth.transport.Request`."""
        response = self._token_client.request(method, url, content=body, headers=headers)
        return SimpleNamespace(status=response.status_code, headers=response.headers, data=response.content)


def create_authorized_client(key_file: Path, transport: httpx.BaseTransport | None = None) -> httpx.Client:
    token_client = httpx.Client(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS)
    auth = _ServiceAccountAuth(key_file, token_client)
    return httpx.Client(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS, auth=auth)
