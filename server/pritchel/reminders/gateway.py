"""The `SmsSender` for a self-hosted SMS Gateway for Android (capcom6/android-sms-gateway)."""

import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import httpx
from pydantic import Field, HttpUrl, SecretStr

from pritchel.reminders.sms import (
    RefusalCode,
    SmsMessage,
    SmsOutcomeUnknownError,
    SmsRefusedError,
    SmsSender,
    SmsState,
    UnconfiguredSmsSender,
)
from pritchel.schemas import format_instant
from pritchel.settings import EnvironmentSettings, load_settings

STATES_BY_GATEWAY_STATE: dict[str, SmsState] = {
    "Pending": "pending",
    "Processed": "pending",
    "Cancelling": "pending",
    "Sent": "sent",
    "Delivered": "delivered",
    "Failed": "failed",
    "Cancelled": "failed",
}
REFUSAL_CODES_BY_STATUS: dict[int, RefusalCode] = {
    HTTPStatus.BAD_REQUEST: "message_rejected",
    HTTPStatus.UNAUTHORIZED: "gateway_unauthorized",
    HTTPStatus.FORBIDDEN: "gateway_unauthorized",
    HTTPStatus.NOT_FOUND: "gateway_not_configured",
    HTTPStatus.TOO_MANY_REQUESTS: "gateway_unavailable",
    HTTPStatus.SERVICE_UNAVAILABLE: "gateway_unavailable",
}


class OptionalGatewaySettings(EnvironmentSettings):
    sms_gateway_url: HttpUrl | None = None


class GatewaySettings(EnvironmentSettings):
    sms_gateway_url: HttpUrl
    sms_gateway_username: str
    sms_gateway_password: SecretStr
    # Message ids are unique per device, so a retry is idempotent only if it reaches the same one.
    sms_gateway_device_id: str
    sms_gateway_timeout_seconds: Annotated[float, Field(gt=0, le=10)] = 8


def create_sms_sender() -> SmsSender:
    """Return the sender that the environment configures. Setting the URL makes the other variables required."""
    if load_settings(OptionalGatewaySettings).sms_gateway_url is None:
        return UnconfiguredSmsSender()
    return GatewaySmsSender(load_settings(GatewaySettings))


class GatewaySmsSender:
    def __init__(self, settings: GatewaySettings) -> None:
        self.settings = settings
        self.ssl_context = httpx.create_ssl_context()

    async def send_message(self, message: SmsMessage) -> SmsState:
        body = {
            "id": str(message.id),
            "deviceId": self.settings.sms_gateway_device_id,
            "phoneNumbers": [message.phone],
            "textMessage": {"text": message.text},
            "validUntil": format_instant(message.valid_until),
        }
        try:
            response = await self._send_request("POST", "messages", body)
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise SmsRefusedError("gateway_unavailable") from error
        except (httpx.HTTPError, TimeoutError) as error:
            raise SmsOutcomeUnknownError from error

        if response.status_code in REFUSAL_CODES_BY_STATUS:
            raise SmsRefusedError(REFUSAL_CODES_BY_STATUS[response.status_code])
        if response.status_code != HTTPStatus.CONFLICT:
            return _parse_state(response)
        state = await self.get_message_state(message.id)
        if state is None:
            raise SmsOutcomeUnknownError
        return state

    async def get_message_state(self, message_id: UUID) -> SmsState | None:
        try:
            response = await self._send_request("GET", f"messages/{message_id}")
        except (httpx.HTTPError, TimeoutError) as error:
            raise SmsOutcomeUnknownError from error
        return None if response.status_code == HTTPStatus.NOT_FOUND else _parse_state(response)

    async def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        settings = self.settings
        # httpx's timeouts apply to each socket operation; asyncio's bounds the whole request. The connect timeout is
        # the shorter, so that a gateway that was never reached is a refusal and not an unknown outcome.
        async with (
            asyncio.timeout(settings.sms_gateway_timeout_seconds),
            httpx.AsyncClient(
                base_url=str(settings.sms_gateway_url),
                auth=(settings.sms_gateway_username, settings.sms_gateway_password.get_secret_value()),
                timeout=httpx.Timeout(None, connect=settings.sms_gateway_timeout_seconds / 2),
                verify=self.ssl_context,
            ) as client,
        ):
            return await client.request(method, path, json=body)


def _parse_state(response: httpx.Response) -> SmsState:
    try:
        return STATES_BY_GATEWAY_STATE[response.raise_for_status().json()["state"]]
    except (httpx.HTTPStatusError, ValueError, KeyError, TypeError) as error:
        raise SmsOutcomeUnknownError from error
