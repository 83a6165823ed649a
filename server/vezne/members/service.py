from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.auth.models import AuthSession
from vezne.auth.permissions import require_admin, require_writable_clinic
from vezne.auth.sessions import end_sessions
from vezne.base_schema import Instant
from vezne.errors import ConflictError, ErrorCode, NotFoundError
from vezne.members.invitations import send_invitation_after_commit
from vezne.members.models import Member, MemberRole
from vezne.members.schemas import MemberCreate, MemberPatch, MemberRead, ProfilePatch, ProfileRead
from vezne.notifications.models import NotificationPreferences
from vezne.pagination import Keyset, Page, PageParams, fetch_page
from vezne.patches import apply_changes, get_changes, require_no_conflict
from vezne.records import find_record, get_record, insert_record
from vezne.resources import Resources

OLDEST_FIRST = Keyset((Member.created_at, Member.id), TypeAdapter(tuple[Instant, UUID]))


async def list_members(
    db_session: AsyncSession, actor: Member, params: PageParams
) -> Page[MemberRead]:
    """List current and former members. Only an administrator reads their addresses."""
    page = await fetch_page(db_session, select(Member), OLDEST_FIRST, params, MemberRead)
    if not actor.is_admin:
        for member in page.items:
            member.email = None
    return page


async def insert_member(db_session: AsyncSession, member: Member) -> None:
    await insert_record(db_session, member)
    db_session.add(NotificationPreferences(clinic_id=member.clinic_id, member_id=member.id))


async def invite_member(
    db_session: AsyncSession, resources: Resources, actor: Member, body: MemberCreate
) -> Member:
    if await find_record(db_session, Member, body.id):
        raise ConflictError(f"Member {body.id} already exists.")
    if await db_session.scalar(select(exists().where(Member.email == body.email))):
        raise ConflictError(
            "A member already has this email.", ErrorCode.EMAIL_IN_USE, field="email"
        )
    member = Member(
        clinic_id=actor.clinic_id,
        id=body.id,
        name=body.name,
        email=body.email,
        role=MemberRole.ASSISTANT,
        locale=body.locale or actor.locale,
    )
    await insert_member(db_session, member)
    await record_activity(db_session, actor, Action.CREATE, member)
    send_invitation_after_commit(db_session, resources, member, body.email)
    return member


async def require_another_admin(db_session: AsyncSession, member: Member) -> None:
    """Raise ConflictError unless the clinic has an active administrator other than member."""
    has_another_admin = exists().where(
        Member.role == MemberRole.ADMIN, Member.active, Member.id != member.id
    )
    if not await db_session.scalar(select(has_another_admin)):
        raise ConflictError(f"Member {member.id} is the last active admin.", ErrorCode.LAST_ADMIN)


async def update_member(
    db_session: AsyncSession, actor: Member, member_id: UUID, patch: MemberPatch
) -> Member:
    """Change a member's role or active flag, which ends that member's sessions."""
    require_admin(actor)
    changes = get_changes(patch)
    is_deactivation = changes == {"active": False}
    if not is_deactivation:
        require_writable_clinic(actor.clinic)
    member = await get_record(db_session, Member, member_id)
    if member.email is None:
        raise NotFoundError(f"The account of member {member_id} is deleted.")
    require_no_conflict(member, patch, MemberRead)
    if previous_values := apply_changes(member, changes):
        await require_another_admin(db_session, member)
        await end_sessions(db_session, AuthSession.member_id == member.id)
        await record_activity(db_session, actor, Action.UPDATE, member, previous_values)
    return member


async def update_profile(db_session: AsyncSession, actor: Member, patch: ProfilePatch) -> None:
    require_no_conflict(actor, patch, ProfileRead)
    previous_values = apply_changes(actor, get_changes(patch))
    await record_activity(db_session, actor, Action.UPDATE, actor, previous_values)
