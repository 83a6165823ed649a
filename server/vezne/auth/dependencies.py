"""The caller of a route. Each route declares one of the `…Reader` and `…Writer` aliases."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.dialects.postgresql import insert

from vezne.auth.models import IdempotencyKey
from vezne.auth.permissions import require_admin, require_writable_clinic
from vezne.auth.sessions import authenticate_member
from vezne.auth.tokens import AccessClaims, decode_token
from vezne.errors import ReplayedRequestError, UnauthorizedError
from vezne.members.models import Member
from vezne.resources import AppResources, DbSession

INSERT_IDEMPOTENCY_KEY = (
    insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.id)
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
IdempotencyKeyHeader = Annotated[UUID | None, Header(alias="Idempotency-Key")]


async def get_access_claims(
    resources: AppResources, credentials: BearerCredentials
) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return decode_token(resources.secret_key, credentials.credentials, AccessClaims)


Claims = Annotated[AccessClaims, Depends(get_access_claims)]


async def begin_read(db_session: DbSession, claims: Claims) -> Member:
    return await authenticate_member(db_session, claims)


async def begin_write(
    db_session: DbSession, claims: Claims, idempotency_key: IdempotencyKeyHeader = None
) -> Member:
    """Lock the clinic's row and record idempotency_key. A known key ends the request with 204."""
    actor = await authenticate_member(db_session, claims, lock_clinic=True)
    if idempotency_key is not None:
        connection = await db_session.connection()
        inserted_key = await connection.scalar(
            INSERT_IDEMPOTENCY_KEY, {"clinic_id": actor.clinic_id, "id": idempotency_key}
        )
        if inserted_key is None:
            raise ReplayedRequestError
    return actor


Reader = Annotated[Member, Depends(begin_read)]
# For the writes that stay allowed in a read-only clinic.
UnrestrictedWriter = Annotated[Member, Depends(begin_write)]


async def get_admin_reader(actor: Reader) -> Member:
    require_admin(actor)
    return actor


async def get_writer(actor: UnrestrictedWriter) -> Member:
    require_writable_clinic(actor.clinic)
    return actor


async def get_admin_writer(actor: UnrestrictedWriter) -> Member:
    require_admin(actor)
    require_writable_clinic(actor.clinic)
    return actor


AdminReader = Annotated[Member, Depends(get_admin_reader)]
Writer = Annotated[Member, Depends(get_writer)]
AdminWriter = Annotated[Member, Depends(get_admin_writer)]
