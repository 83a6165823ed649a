"""Delivery of stored notifications to their recipients' devices."""

import asyncio
import logging
from collections.abc import Sequence
from typing import Protocol

from vezne.database import ROUTING_ROLE, create_role_engine
from vezne.realtime.schemas import NotificationMessage
from vezne.realtime.service import publish_messages

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 10


class PushGateway(Protocol):
    async def send(self, messages: Sequence[NotificationMessage]) -> None: ...

    async def close(self) -> None: ...


class SocketPushGateway:
    """Sends each notification to its recipient's sockets, on whichever worker holds them."""

    def __init__(self, database_url: str) -> None:
        engine = create_role_engine(database_url, ROUTING_ROLE, pool_size=1)
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    async def send(self, messages: Sequence[NotificationMessage]) -> None:
        async with self._engine.connect() as connection:
            await publish_messages(connection, *messages)

    async def close(self) -> None:
        await self._engine.dispose()


class PushDispatcher:
    """Calls the gateway in the background, so that it can neither fail nor slow a request."""

    def __init__(self, gateway: PushGateway) -> None:
        self._gateway = gateway
        self._tasks: set[asyncio.Task[None]] = set()

    async def start_delivery(self, messages: Sequence[NotificationMessage]) -> None:
        task = asyncio.create_task(self._deliver_messages(messages))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self._tasks)

    async def close(self) -> None:
        await self.wait_until_idle()
        await self._gateway.close()

    async def _deliver_messages(self, messages: Sequence[NotificationMessage]) -> None:
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._gateway.send(messages)
        except Exception:
            # The rows are stored, so phones fetch them on their next reconnect or foreground.
            logger.exception("Push gateway failed to send %d notifications", len(messages))
