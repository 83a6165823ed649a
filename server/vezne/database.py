"""Connection pools, database transactions and the claims that row policies read."""

import socket
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Any
from uuid import UUID

import asyncpg
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

REQUEST_ROLE = "vezne_request"
ROUTING_ROLE = "vezne_routing"

# Selects the driver only. asyncpg parses DATABASE_URL as `dsn`, which supports `?sslmode=`.
DRIVER_URL = "postgresql+asyncpg://"

CONNECTION_ERRORS = (
    ConnectionError,
    TimeoutError,
    socket.gaierror,
    PoolTimeoutError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.TooManyConnectionsError,
)

SET_CLAIMS = text(
    "SELECT set_config('app.clinic_id', :clinic_id, true),"
    " set_config('app.is_admin', :is_admin, true)"
)


def is_connection_error(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or isinstance(error.driver_exception, CONNECTION_ERRORS)
    return isinstance(error, CONNECTION_ERRORS)


def create_role_engine(database_url: str, role: str, pool_size: int) -> AsyncEngine:
    # The role is set when the connection opens: SET LOCAL ROLE would end with each commit.
    return create_async_engine(
        DRIVER_URL,
        connect_args={
            "dsn": database_url,
            "server_settings": {"role": role, "application_name": role, "jit": "off"},
            "timeout": 10,
        },
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


class Database:
    """One pool per database role. `session_info` is copied to the `info` of every db_session."""

    def __init__(
        self, database_url: str, pool_size: int = 2, session_info: dict[str, Any] | None = None
    ) -> None:
        self._request_engine = create_role_engine(database_url, REQUEST_ROLE, pool_size)
        self._routing_engine = create_role_engine(database_url, ROUTING_ROLE, pool_size=2)
        self._request_sessions = async_sessionmaker(
            self._request_engine, expire_on_commit=False, info=session_info
        )
        self._routing_sessions = async_sessionmaker(self._routing_engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Open a transaction as the request role. It sees no row until set_claims is called."""
        async with self._request_sessions() as db_session, db_session.begin():
            yield db_session
        for callback in db_session.info.get("after_commit", []):
            await callback()

    @asynccontextmanager
    async def begin_for_clinic(
        self, clinic_id: UUID, *, is_admin: bool = True
    ) -> AsyncIterator[AsyncSession]:
        async with self.begin() as db_session:
            await set_claims(db_session, clinic_id, is_admin=is_admin)
            yield db_session

    def begin_routing(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that sees the pre-login tables and every clinic's routing columns."""
        return self._routing_sessions.begin()

    async def close(self) -> None:
        await self._request_engine.dispose()
        await self._routing_engine.dispose()


async def set_claims(db_session: AsyncSession, clinic_id: UUID, *, is_admin: bool) -> None:
    """Set the values that row policies read, until the current transaction ends."""
    await db_session.execute(
        SET_CLAIMS, {"clinic_id": str(clinic_id), "is_admin": "on" if is_admin else "off"}
    )


def run_after_commit(db_session: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """Await callback once the transaction has committed and released its locks."""
    db_session.info.setdefault("after_commit", []).append(callback)
