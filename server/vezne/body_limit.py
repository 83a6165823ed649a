"""Limits request bodies before FastAPI parses them, which happens before authentication."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vezne.errors import TooLargeError

MAX_JSON_BYTES = 256 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_receive(scope, receive)
        await self.app(scope, receive, send)


def limit_receive(scope: Scope, receive: Receive) -> Receive:
    is_upload = scope["path"] == "/photos"
    limit = MAX_PHOTO_BYTES if is_upload else MAX_JSON_BYTES
    max_body_bytes = limit + MULTIPART_OVERHEAD_BYTES if is_upload else limit
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_body_bytes:
            field = "file" if is_upload else "body"
            raise TooLargeError(f"{field} exceeds {limit} bytes.", field=field, limit=limit)

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit
