"""Relays PostgreSQL notifications to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import Engine

from pritchel.database import CONNECTION_OPTIONS
from pritchel.notifications import RECORDS_CHANGED_CHANNEL, SESSIONS_REVOKED_CHANNEL, NotificationPayload

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscription:
    """The notifications that one WebSocket has yet to handle. Repeats coalesce, so a slow device costs no memory."""

    _sequences_by_channel: dict[str, int | None] = field(default_factory=dict)
    _has_channels: asyncio.Event = field(default_factory=asyncio.Event)

    def notify(self, channel: str, change_sequence: int | None = None) -> None:
        self._sequences_by_channel[channel] = change_sequence
        self._has_channels.set()

    def notify_all_channels(self) -> None:
        """Use after a period in which notifications may have been missed."""
        self.notify(RECORDS_CHANGED_CHANNEL)
        self.notify(SESSIONS_REVOKED_CHANNEL)

    async def wait_for_channels(self) -> dict[str, int | None]:
        """Return the channels notified since the last call, each with its latest change sequence."""
        await self._has_channels.wait()
        self._has_channels.clear()
        sequences_by_channel, self._sequences_by_channel = self._sequences_by_channel, {}
        return sequences_by_channel


class NotificationRelay:
    def __init__(self, engine: Engine) -> None:
        self._connection_options = {**engine.dialect.create_connect_args(engine.url)[1], **CONNECTION_OPTIONS}
        self._subscriptions_by_owner: dict[UUID, set[Subscription]] = defaultdict(set)
        self._has_attempted_connection = asyncio.Event()
        self._has_logged_outage = False

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        """Relay notifications for the duration of the block. It is entered even if the database is down."""
        task = asyncio.create_task(self._relay_with_reconnect())
        try:
            await self._has_attempted_connection.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, owner_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_owner[owner_id]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_owner[owner_id]

    async def _relay_with_reconnect(self) -> None:
        while True:
            try:
                await self._relay_until_disconnected()
            except psycopg.Error as error:
                if not self._has_logged_outage:
                    logger.warning("notification_listener_disconnected", error_type=type(error).__name__)
                self._has_logged_outage = True
            self._has_attempted_connection.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(autocommit=True, **self._connection_options) as connection:
            await connection.execute(f"LISTEN {RECORDS_CHANGED_CHANNEL}; LISTEN {SESSIONS_REVOKED_CHANNEL}")
            self._has_attempted_connection.set()
            self._has_logged_outage = False
            for subscriptions in self._subscriptions_by_owner.values():
                for subscription in subscriptions:
                    subscription.notify_all_channels()
            async for notification in connection.notifies():
                payload = NotificationPayload.model_validate_json(notification.payload)
                for subscription in self._subscriptions_by_owner.get(payload.owner_id, ()):
                    subscription.notify(notification.channel, payload.change_sequence)
