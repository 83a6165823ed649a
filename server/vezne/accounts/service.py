"""A member's auth sessions, and the deletion of an account or a clinic."""

import asyncio
from functools import partial
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.accounts.schemas import AuthSessionRead
from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.auth.models import AuthSession
from vezne.auth.permissions import require_admin
from vezne.auth.sessions import end_sessions
from vezne.auth.tokens import REFRESH_TOKEN_LIFETIME
from vezne.base_model import get_current_time
from vezne.base_schema import Instant
from vezne.clinics.models import Clinic
from vezne.database import run_after_commit
from vezne.members.models import Member
from vezne.members.service import require_another_admin
from vezne.pagination import Keyset, Page, PageParams, fetch_page
from vezne.passkeys.models import Passkey
from vezne.photos.storage import PhotoStorage
from vezne.records import get_record

NEWEST_FIRST = Keyset(
    (AuthSession.created_at, AuthSession.id), TypeAdapter(tuple[Instant, UUID]), descending=True
)


async def list_sessions(
    db_session: AsyncSession, actor: Member, current_session_id: UUID, params: PageParams
) -> Page[AuthSessionRead]:
    """List the auth sessions of actor whose refresh token has not expired."""
    query = select(AuthSession).where(
        AuthSession.member_id == actor.id,
        AuthSession.refreshed_at > get_current_time() - REFRESH_TOKEN_LIFETIME,
    )
    page = await fetch_page(db_session, query, NEWEST_FIRST, params, AuthSessionRead)
    for auth_session in page.items:
        auth_session.is_current = auth_session.id == current_session_id
    return page


async def delete_session(db_session: AsyncSession, actor: Member, auth_session_id: UUID) -> None:
    """End one of actor's own auth sessions. Any other auth_session_id has no effect."""
    await end_sessions(
        db_session, (AuthSession.id == auth_session_id) & (AuthSession.member_id == actor.id)
    )


async def delete_member_sessions(db_session: AsyncSession, actor: Member, member_id: UUID) -> None:
    require_admin(actor)
    member = await get_record(db_session, Member, member_id)
    await end_sessions(db_session, AuthSession.member_id == member.id)


async def delete_account(db_session: AsyncSession, actor: Member) -> None:
    """Anonymize actor, whose row stays as the author of its records."""
    await require_another_admin(db_session, actor)
    await end_sessions(db_session, AuthSession.member_id == actor.id)
    await db_session.execute(delete(Passkey).where(Passkey.member_id == actor.id))
    await record_activity(db_session, actor, Action.DELETE, actor)
    actor.name = None
    actor.email = None
    actor.active = False


async def delete_clinic(db_session: AsyncSession, storage: PhotoStorage, clinic_id: UUID) -> None:
    """Delete the clinic's rows, by cascade, and its photo files after the commit."""
    # The cascade would delete the auth sessions too, but would leave their sockets open.
    await end_sessions(db_session, AuthSession.clinic_id == clinic_id)
    await db_session.execute(delete(Clinic).where(Clinic.id == clinic_id))
    run_after_commit(db_session, partial(asyncio.to_thread, storage.remove_clinic, clinic_id))
