"""One log line per request. It names the route template, never the path or the query string."""

import logging
import time
from contextvars import ContextVar
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

# Never reset: uvicorn logs an unhandled exception in the request's task, after this middleware.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                # Keeps clinic data out of a phone's unencrypted HTTP cache.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "method=%s route=%s status=%d duration_ms=%.1f",
                scope["method"],
                getattr(scope.get("route"), "path", "unmatched"),
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )
