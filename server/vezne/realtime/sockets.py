"""The socket.io server of one worker: authenticates sockets and emits live events to them."""

import asyncio
import logging
from uuid import UUID

import socketio
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from vezne.activity.models import Action, Entity
from vezne.auth.sessions import authenticate_member
from vezne.auth.tokens import AccessClaims, decode_token
from vezne.base_model import get_current_time
from vezne.errors import ErrorCode, UnauthorizedError
from vezne.members.models import Member, MemberRole
from vezne.realtime.schemas import (
    ActivityMessage,
    NotificationMessage,
    SessionEndedMessage,
    WorkerMessage,
)
from vezne.resources import Resources

logger = logging.getLogger(__name__)


def get_role_room(clinic_id: UUID, role: MemberRole) -> str:
    return f"clinic:{clinic_id}:{role}"


def get_member_room(clinic_id: UUID, member_id: UUID) -> str:
    return f"member:{clinic_id}:{member_id}"


def get_session_room(auth_session_id: UUID) -> str:
    return f"auth_session:{auth_session_id}"


class SocketServer:
    def __init__(self, resources: Resources) -> None:
        # Sockets are refused while the worker has no LISTEN connection: they would miss events.
        self.is_listening = asyncio.Event()
        self._resources = resources
        self._expiry_tasks: dict[str, asyncio.Task[None]] = {}
        self._ended_session_count = 0
        # Any origin may connect, because the credential is a token and never a cookie.
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=8_192,
            # With the default loggers, the library adds its own handlers, which redact nothing.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def handle_message(self, message: WorkerMessage) -> None:
        match message:
            case ActivityMessage():
                await self._emit_activity(message)
            case NotificationMessage():
                room = get_member_room(message.clinic_id, message.member_id)
                payload = message.model_dump(mode="json", include={"id", "type"})
                await self._server.emit("notification.created", payload, to=room)
            case SessionEndedMessage():
                self._ended_session_count += 1
                await self.disconnect_sockets(get_session_room(message.auth_session_id))

    async def disconnect_sockets(self, room: str | None = None) -> None:
        """Disconnect the sockets in room, or all of this worker's sockets."""
        for socket_id, _ in list(self._server.manager.get_participants("/", room)):
            await self._server.disconnect(socket_id)

    async def close(self) -> None:
        await self.disconnect_sockets()
        await self._server.shutdown()

    async def _emit_activity(self, message: ActivityMessage) -> None:
        roles = [MemberRole.ADMIN] if message.admin_only else list(MemberRole)
        rooms = [get_role_room(message.clinic_id, role) for role in roles]
        record_reference = {"id": str(message.entity_id)}
        if message.entity is Entity.TRANSACTION and message.action is Action.CREATE:
            await self._server.emit("transaction.created", record_reference, to=rooms)
        if message.entity is Entity.APPOINTMENT:
            await self._server.emit("appointment.changed", record_reference, to=rooms)
        payload = message.model_dump(mode="json", include={"action", "entity", "entity_id"})
        await self._server.emit("activity.created", payload, to=rooms)

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        if not self.is_listening.is_set():
            raise SocketRefusedError(ErrorCode.DATABASE_UNAVAILABLE)
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            claims = decode_token(self._resources.secret_key, token, AccessClaims)
            member = await self._authenticate_member(claims)
        except UnauthorizedError as error:
            raise SocketRefusedError(ErrorCode.UNAUTHORIZED) from error
        except Exception as error:
            # After any other exception socket.io sends no answer, and the client waits forever.
            logger.warning("Socket authentication failed: %s", type(error).__name__)
            raise SocketRefusedError(ErrorCode.DATABASE_UNAVAILABLE) from error
        await self._server.enter_room(socket_id, get_session_room(claims.auth_session_id))
        await self._server.enter_room(socket_id, get_role_room(member.clinic_id, member.role))
        await self._server.enter_room(socket_id, get_member_room(member.clinic_id, member.id))
        self._expiry_tasks[socket_id] = asyncio.create_task(
            self._disconnect_on_expiry(socket_id, claims)
        )

    async def _authenticate_member(self, claims: AccessClaims) -> Member:
        """Check the session, and again if a session ended during the check.

        A socket that is still connecting is in no room, so SessionEndedMessage cannot close it.
        """
        while True:
            ended_session_count = self._ended_session_count
            async with self._resources.database.begin() as db_session:
                member = await authenticate_member(db_session, claims)
            if ended_session_count == self._ended_session_count:
                return member

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        if expiry_task := self._expiry_tasks.pop(socket_id, None):
            expiry_task.cancel()

    async def _disconnect_on_expiry(self, socket_id: str, claims: AccessClaims) -> None:
        await asyncio.sleep(claims.exp - get_current_time().timestamp())
        del self._expiry_tasks[socket_id]
        await self._server.disconnect(socket_id)
