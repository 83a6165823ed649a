"""Starts, checks, refreshes and ends auth sessions."""

from sqlalchemy import ColumnElement, bindparam, delete, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from vezne.auth.models import AuthSession
from vezne.auth.schemas import TokenPair
from vezne.auth.tokens import AccessClaims, RefreshClaims, decode_token, issue_tokens
from vezne.base_model import get_current_time
from vezne.database import set_claims
from vezne.errors import UnauthorizedError
from vezne.members.live_events import publish_invitation_change
from vezne.members.models import Member, MemberRole
from vezne.realtime.schemas import SessionEndedMessage
from vezne.realtime.service import publish_messages
from vezne.records import get_record, insert_record
from vezne.resources import Resources

# Built once, because they run on every authenticated request.
SELECT_MEMBER = (
    select(Member)
    .join(Member.clinic)
    .join_from(Member, AuthSession)
    .options(contains_eager(Member.clinic))
    .where(AuthSession.id == bindparam("auth_session_id"), Member.active)
)
LOCK_CLINIC = text("SELECT FROM clinics WHERE id = :clinic_id FOR NO KEY UPDATE")


async def authenticate_member(
    db_session: AsyncSession, claims: AccessClaims, *, lock_clinic: bool = False
) -> Member:
    """Set db_session's claims and return the session's member, with `clinic` loaded."""
    await set_claims(db_session, claims.clinic_id, is_admin=claims.role is MemberRole.ADMIN)
    if lock_clinic:
        # A separate statement: one that waited for the lock would read the member as it was before.
        await db_session.execute(LOCK_CLINIC, {"clinic_id": claims.clinic_id})
    member = await db_session.scalar(SELECT_MEMBER, {"auth_session_id": claims.auth_session_id})
    if member is None or member.role is not claims.role:
        raise UnauthorizedError("The session has ended.")
    return member


async def start_session(
    db_session: AsyncSession, secret_key: str, member: Member, device_name: str | None
) -> TokenPair:
    if not member.has_signed_in:
        member.has_signed_in = True
        await publish_invitation_change(db_session, member)
    auth_session = AuthSession(
        clinic_id=member.clinic_id, member_id=member.id, device_name=device_name
    )
    await insert_record(db_session, auth_session)
    return issue_tokens(secret_key, auth_session, member.role)


async def refresh_session(resources: Resources, refresh_token: str) -> TokenPair:
    """Rotate the tokens. Reusing refresh_token after its successor was used ends the session."""
    claims = decode_token(resources.secret_key, refresh_token, RefreshClaims)
    async with resources.database.begin_for_clinic(claims.clinic_id) as db_session:
        auth_session = await db_session.get(
            AuthSession, (claims.clinic_id, claims.auth_session_id), with_for_update=True
        )
        if auth_session is not None:
            member = await get_record(db_session, Member, auth_session.member_id)
            if member.active and claims.generation >= auth_session.used_generation:
                auth_session.used_generation = claims.generation
                auth_session.refreshed_at = get_current_time()
                return issue_tokens(resources.secret_key, auth_session, member.role)
            await end_sessions(db_session, AuthSession.id == auth_session.id)
    # Raised outside the transaction, so that ending the session commits.
    raise UnauthorizedError("The session has ended.")


async def revoke_session(resources: Resources, refresh_token: str) -> None:
    claims = decode_token(resources.secret_key, refresh_token, RefreshClaims)
    async with resources.database.begin_for_clinic(claims.clinic_id) as db_session:
        await end_sessions(db_session, AuthSession.id == claims.auth_session_id)


async def end_sessions(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the auth sessions that match condition and close their sockets."""
    ended_ids = await db_session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.id)
    )
    await publish_messages(
        db_session, *(SessionEndedMessage(auth_session_id=ended_id) for ended_id in ended_ids)
    )
