from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.auth.dependencies import AdminWriter, Reader, UnrestrictedWriter
from vezne.members import invitations, service
from vezne.members.models import Member
from vezne.members.schemas import MemberCreate, MemberPatch, MemberRead, MeRead, ProfilePatch
from vezne.pagination import Page, PageParams
from vezne.resources import AppResources, DbSession

router = APIRouter(tags=["members"])


@router.get("/me")
async def get_me(resources: AppResources, actor: Reader) -> MeRead:
    return MeRead(member=actor, clinic=actor.clinic, support_email=resources.settings.support_email)


@router.patch("/me")
async def update_me(
    resources: AppResources, db_session: DbSession, actor: UnrestrictedWriter, patch: ProfilePatch
) -> MeRead:
    await service.update_profile(db_session, actor, patch)
    return await get_me(resources, actor)


@router.get("/members")
async def list_members(
    db_session: DbSession, actor: Reader, params: Annotated[PageParams, Query()]
) -> Page[MemberRead]:
    return await service.list_members(db_session, actor, params)


@router.post("/members", status_code=201, response_model=MemberRead)
async def invite_member(
    resources: AppResources, db_session: DbSession, actor: AdminWriter, body: MemberCreate
) -> Member:
    """The mail is sent after the commit. `GET /members` then reports `invitation_failed`."""
    return await service.invite_member(db_session, resources, actor, body)


@router.post("/members/{member_id}/invitation", status_code=204)
async def retry_invitation(
    resources: AppResources, db_session: DbSession, _actor: AdminWriter, member_id: UUID
) -> None:
    """Has no effect unless `invitation_failed` is set. Another failure sets it again."""
    await invitations.retry_invitation(db_session, resources, member_id)


@router.patch("/members/{member_id}", response_model=MemberRead)
async def update_member(
    db_session: DbSession, actor: UnrestrictedWriter, member_id: UUID, patch: MemberPatch
) -> Member:
    return await service.update_member(db_session, actor, member_id, patch)
