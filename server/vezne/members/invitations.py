"""The invitation mail. A member can sign in without it, so its failure fails no request."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.database import run_after_commit
from vezne.errors import UnavailableError
from vezne.mail.templates import build_invitation_mail
from vezne.members.live_events import publish_invitation_change
from vezne.members.models import Member
from vezne.records import get_record
from vezne.resources import Resources


async def set_invitation_failed(
    db_session: AsyncSession, member: Member, *, has_failed: bool
) -> None:
    await db_session.execute(
        update(Member).where(Member.id == member.id).values(invitation_failed=has_failed)
    )
    await publish_invitation_change(db_session, member)


def send_invitation_after_commit(
    db_session: AsyncSession, resources: Resources, member: Member, email: str
) -> None:
    invitation = build_invitation_mail(email, member.locale, member.clinic.name)

    async def send_invitation() -> None:
        try:
            await resources.mailer.send(invitation)
        except UnavailableError:
            async with resources.database.begin_for_clinic(member.clinic_id) as new_db_session:
                await set_invitation_failed(new_db_session, member, has_failed=True)

    run_after_commit(db_session, send_invitation)


async def retry_invitation(db_session: AsyncSession, resources: Resources, member_id: UUID) -> None:
    """Send a failed invitation again. A delivered one is never repeated."""
    member = await get_record(db_session, Member, member_id)
    if member.invitation_failed and member.active and member.email is not None:
        await set_invitation_failed(db_session, member, has_failed=False)
        send_invitation_after_commit(db_session, resources, member, member.email)
