"""The worker's LISTEN connection, which feeds its socket server."""

import asyncio
import logging

import asyncpg
from pydantic import TypeAdapter

from vezne.realtime.schemas import WorkerMessage
from vezne.realtime.service import CHANNEL
from vezne.realtime.sockets import SocketServer

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_SECONDS = 15

message_adapter: TypeAdapter[WorkerMessage] = TypeAdapter(WorkerMessage)


async def run_listener(database_url: str, socket_server: SocketServer) -> None:
    """Forward messages until cancelled, reconnecting after every failure."""
    while True:
        try:
            await forward_messages(database_url, socket_server)
        except Exception as error:
            logger.warning("LISTEN connection failed: %s", type(error).__name__)
        # Messages are lost until LISTEN resumes. Disconnected phones reconnect and refetch.
        socket_server.is_listening.clear()
        await socket_server.disconnect_sockets()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def forward_messages(database_url: str, socket_server: SocketServer) -> None:
    """Forward messages in commit order until the connection closes."""
    payloads: asyncio.Queue[str | None] = asyncio.Queue()
    connection = await asyncpg.connect(
        database_url,
        timeout=HEARTBEAT_SECONDS,
        server_settings={"application_name": "vezne_listener"},
    )
    try:
        connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
        await connection.add_listener(
            CHANNEL, lambda _connection, _pid, _channel, payload: payloads.put_nowait(str(payload))
        )
        socket_server.is_listening.set()
        while True:
            try:
                payload = await asyncio.wait_for(payloads.get(), HEARTBEAT_SECONDS)
            except TimeoutError:
                await connection.execute("SELECT 1", timeout=HEARTBEAT_SECONDS)
                continue
            if payload is None:
                return
            await socket_server.handle_message(message_adapter.validate_json(payload))
    finally:
        connection.terminate()
