"""What a recipient controls: read marks, preferences and device tokens."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.base_model import get_current_time
from vezne.members.models import Member
from vezne.notifications.models import DeviceToken, Notification, NotificationPreferences
from vezne.notifications.schemas import (
    DeviceTokenRegistration,
    NotificationPreferencesPatch,
    NotificationPreferencesRead,
    NotificationRange,
)
from vezne.patches import apply_changes, get_changes, require_no_conflict


async def mark_notifications_read(
    db_session: AsyncSession, member: Member, id_range: NotificationRange
) -> None:
    await db_session.execute(
        update(Notification)
        .where(
            Notification.member_id == member.id,
            Notification.id.between(id_range.first_id, id_range.last_id),
            Notification.read_at.is_(None),
        )
        .values(read_at=get_current_time())
    )


async def get_preferences(db_session: AsyncSession, member: Member) -> NotificationPreferences:
    return await db_session.get_one(NotificationPreferences, (member.clinic_id, member.id))


async def update_preferences(
    db_session: AsyncSession, member: Member, patch: NotificationPreferencesPatch
) -> NotificationPreferences:
    preferences = await get_preferences(db_session, member)
    require_no_conflict(preferences, patch, NotificationPreferencesRead)
    apply_changes(preferences, get_changes(patch))
    return preferences


async def register_device_token(
    db_session: AsyncSession, member: Member, auth_session_id: UUID, body: DeviceTokenRegistration
) -> None:
    """Insert or replace the token of auth_session_id."""
    await db_session.merge(
        DeviceToken(
            clinic_id=member.clinic_id,
            auth_session_id=auth_session_id,
            member_id=member.id,
            updated_at=get_current_time(),
            **body.model_dump(),
        )
    )
