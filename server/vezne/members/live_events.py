from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action, Entity
from vezne.members.models import Member
from vezne.realtime.schemas import ActivityMessage
from vezne.realtime.service import publish_messages


async def publish_invitation_change(db_session: AsyncSession, member: Member) -> None:
    """Make the administrators' phones refetch member. No activity event is stored."""
    message = ActivityMessage(
        clinic_id=member.clinic_id,
        admin_only=True,
        action=Action.UPDATE,
        entity=Entity.MEMBER,
        entity_id=member.id,
    )
    await publish_messages(db_session, message)
