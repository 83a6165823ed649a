from typing import Annotated

from fastapi import APIRouter, Query

from vezne.auth.dependencies import Claims, Reader, UnrestrictedWriter
from vezne.notifications import queries, recipients
from vezne.notifications.models import NotificationPreferences
from vezne.notifications.schemas import (
    DeviceTokenRegistration,
    NotificationFilters,
    NotificationPreferencesPatch,
    NotificationPreferencesRead,
    NotificationRange,
    NotificationRead,
)
from vezne.pagination import Page
from vezne.resources import DbSession

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    db_session: DbSession, actor: Reader, filters: Annotated[NotificationFilters, Query()]
) -> Page[NotificationRead]:
    return await queries.list_notifications(db_session, actor, filters)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    db_session: DbSession, actor: UnrestrictedWriter, body: NotificationRange
) -> None:
    await recipients.mark_notifications_read(db_session, actor, body)


@router.get("/me/notification-preferences", response_model=NotificationPreferencesRead)
async def get_notification_preferences(
    db_session: DbSession, actor: Reader
) -> NotificationPreferences:
    return await recipients.get_preferences(db_session, actor)


@router.patch("/me/notification-preferences", response_model=NotificationPreferencesRead)
async def update_notification_preferences(
    db_session: DbSession, actor: UnrestrictedWriter, patch: NotificationPreferencesPatch
) -> NotificationPreferences:
    return await recipients.update_preferences(db_session, actor, patch)


@router.put("/me/device-token", status_code=204)
async def register_device_token(
    db_session: DbSession, actor: UnrestrictedWriter, claims: Claims, body: DeviceTokenRegistration
) -> None:
    await recipients.register_device_token(db_session, actor, claims.auth_session_id, body)
