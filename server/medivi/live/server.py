"""The WebSocket server that tells a pharmacy's open screens to refetch.

A client sends one `Subscription`. It then receives `{"type": ...}` messages: `changed` once at
the start and after each commit that touches the pharmacy, and `heartbeat` while nothing happens.
No message carries data, so a lost or repeated one cannot make a screen wrong.
"""

import asyncio
import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
import structlog
from psycopg import sql
from pydantic import BaseModel, Field, ValidationError
from websockets import CloseCode, ConnectionClosed
from websockets.asyncio.server import ServerConnection, serve

MAX_MESSAGE_BYTES = 4096
SUBSCRIPTION_TIMEOUT_SECONDS = 10
DATABASE_RETRY_SECONDS = 1

logger = structlog.get_logger()


class Subscription(BaseModel):
    session_token: str = Field(alias="sessionToken")
    pharmacy_id: UUID = Field(alias="pharmacyId")


@dataclass
class LiveServer:
    host: str
    port: int
    database_url: str
    channel: str
    is_authorized: Callable[[Subscription], bool]
    heartbeat_seconds: float = 15
    # One event per connected client, by pharmacy ID.
    change_events: dict[str, set[asyncio.Event]] = field(default_factory=dict)

    async def serve_forever(self) -> None:
        while True:
            try:
                await self.relay_notifications()
            except psycopg.OperationalError as error:
                logger.warning("live_database_unavailable", error=str(error))
                await asyncio.sleep(DATABASE_RETRY_SECONDS)

    async def relay_notifications(self) -> None:
        """Accept clients only while listening, so that a connected client is always live."""
        async with await psycopg.AsyncConnection.connect(
            self.database_url, autocommit=True, keepalives_idle=30
        ) as database:
            await database.execute(sql.SQL("LISTEN {}").format(sql.Identifier(self.channel)))
            async with serve(self.handle_client, self.host, self.port, max_size=MAX_MESSAGE_BYTES):
                logger.info("live_server_listening", host=self.host, port=self.port)
                async for notification in database.notifies():
                    for change_event in self.change_events.get(notification.payload, ()):
                        change_event.set()

    async def handle_client(self, client: ServerConnection) -> None:
        with suppress(ConnectionClosed):
            try:
                async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
                    subscription = Subscription.model_validate_json(await client.recv())
            except (TimeoutError, ValidationError):
                await client.close(CloseCode.POLICY_VIOLATION, "invalid_subscription")
                return

            with self.register_change_event(str(subscription.pharmacy_id)) as change_event:
                await self.send_messages(client, subscription, change_event)

    @contextmanager
    def register_change_event(self, pharmacy_id: str) -> Iterator[asyncio.Event]:
        change_event = asyncio.Event()
        pharmacy_events = self.change_events.setdefault(pharmacy_id, set())
        pharmacy_events.add(change_event)
        try:
            yield change_event
        finally:
            pharmacy_events.remove(change_event)
            if not pharmacy_events:
                del self.change_events[pharmacy_id]

    async def send_messages(
        self, client: ServerConnection, subscription: Subscription, change_event: asyncio.Event
    ) -> None:
        # Waking on close ends the loop at once, because the next send raises ConnectionClosed.
        closure = asyncio.create_task(client.wait_closed())
        closure.add_done_callback(lambda _: change_event.set())

        message_type = "changed"
        # Checked before every message, so removed staff and revoked sessions learn nothing more.
        while await asyncio.to_thread(self.is_authorized, subscription):
            await client.send(json.dumps({"type": message_type}))
            with suppress(TimeoutError):
                await asyncio.wait_for(change_event.wait(), self.heartbeat_seconds)
            message_type = "changed" if change_event.is_set() else "heartbeat"
            change_event.clear()
        await client.close(CloseCode.POLICY_VIOLATION, "not_authorized")
