"""A real uvicorn worker on a loopback port, and a real socket.io client."""

import asyncio
import socket
from contextlib import asynccontextmanager

import socketio
import uvicorn

from vezne.app import create_app
from vezne.notifications.gateway import SocketPushGateway

EVENT_TIMEOUT_SECONDS = 20


@asynccontextmanager
async def run_worker(settings, mailer):
    """Serve the app with the production push gateway and yield its base URL."""
    app = create_app(settings, mailer, SocketPushGateway(settings.database_url))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await asyncio.wait_for(app.state.socket_server.is_listening.wait(), EVENT_TIMEOUT_SECONDS)
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class EventRecorder:
    def __init__(self):
        self.events = asyncio.Queue()

    def record_event(self, name, payload=None):
        self.events.put_nowait((name, payload))

    async def wait_for_event(self, expected_name):
        """Return the payload of the next event named expected_name, skipping other events."""
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            while True:
                name, payload = await self.events.get()
                if name == expected_name:
                    return payload


@asynccontextmanager
async def connect_socket(base_url, access_token):
    recorder = EventRecorder()
    client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
    client.on("*", recorder.record_event)
    client.on("disconnect", lambda reason: recorder.record_event("disconnect", reason))
    try:
        await client.connect(
            base_url,
            auth={"token": access_token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )
        yield recorder
    finally:
        await client.disconnect()
