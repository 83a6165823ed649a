from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.accounts import service
from vezne.accounts.dependencies import DetachedAdmin, DetachedMember
from vezne.accounts.schemas import AuthSessionRead, DeletionConfirmation
from vezne.auth.codes import consume_code
from vezne.auth.dependencies import Claims, Reader, UnrestrictedWriter, begin_write
from vezne.members.models import Member
from vezne.pagination import Page, PageParams
from vezne.resources import AppResources, DbSession, Resources

router = APIRouter(tags=["accounts"])


@router.get("/me/sessions")
async def list_sessions(
    db_session: DbSession, actor: Reader, claims: Claims, params: Annotated[PageParams, Query()]
) -> Page[AuthSessionRead]:
    return await service.list_sessions(db_session, actor, claims.auth_session_id, params)


@router.delete("/me/sessions/{auth_session_id}", status_code=204)
async def delete_session(
    db_session: DbSession, actor: UnrestrictedWriter, auth_session_id: UUID
) -> None:
    await service.delete_session(db_session, actor, auth_session_id)


@router.delete("/members/{member_id}/sessions", status_code=204)
async def delete_member_sessions(
    db_session: DbSession, actor: UnrestrictedWriter, member_id: UUID
) -> None:
    await service.delete_member_sessions(db_session, actor, member_id)


@asynccontextmanager
async def begin_confirmed_transaction(
    resources: Resources, caller: Member, code: str
) -> AsyncIterator[AsyncSession]:
    """Verify the code mailed to caller, then open a transaction. A rollback keeps code valid."""
    assert caller.email is not None, "An active member has an email."
    async with (
        consume_code(resources, caller.email, code),
        resources.database.begin() as db_session,
    ):
        yield db_session


@router.post("/me/deletion", status_code=204)
async def delete_account(
    resources: AppResources, caller: DetachedMember, claims: Claims, body: DeletionConfirmation
) -> None:
    async with begin_confirmed_transaction(resources, caller, body.code) as db_session:
        actor = await begin_write(db_session, claims)
        await service.delete_account(db_session, actor)


@router.post("/clinic/deletion", status_code=204)
async def delete_clinic(
    resources: AppResources, caller: DetachedAdmin, claims: Claims, body: DeletionConfirmation
) -> None:
    async with begin_confirmed_transaction(resources, caller, body.code) as db_session:
        actor = await begin_write(db_session, claims)
        await service.delete_clinic(db_session, resources.photo_storage, actor.clinic_id)
