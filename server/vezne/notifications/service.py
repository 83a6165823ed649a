"""Stores notifications in the database transaction of the event that causes them."""

from functools import partial
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.appointments.models import Appointment
from vezne.database import run_after_commit
from vezne.members.models import Member, MemberRole
from vezne.notifications.gateway import PushDispatcher
from vezne.notifications.models import Notification, NotificationPreferences, NotificationType
from vezne.realtime.schemas import NotificationMessage
from vezne.transactions.models import Transaction


async def notify_members(
    db_session: AsyncSession,
    notification_type: NotificationType,
    parameters: dict[str, Any],
    *,
    actor_id: UUID | None = None,
    entity_id: UUID | None = None,
    role: MemberRole | None = None,
) -> None:
    """Notify every active member, except actor_id, who has notification_type turned on.

    If role is given, only members with that role are notified.
    """
    values = {
        "type": notification_type,
        "actor_id": actor_id,
        "entity_id": entity_id,
        "parameters": to_jsonable_python(parameters),
    }
    columns = Notification.__table__.c
    recipients = (
        select(Member.clinic_id, Member.id)
        .add_columns(*(literal(value, columns[name].type) for name, value in values.items()))
        .join(NotificationPreferences)
        .where(
            Member.active,
            Member.id.is_distinct_from(actor_id),
            getattr(NotificationPreferences, notification_type),
        )
    )
    if role is not None:
        recipients = recipients.where(Member.role == role)
    rows = await db_session.execute(
        insert(Notification)
        .from_select(["clinic_id", "member_id", *values], recipients)
        .returning(Notification.clinic_id, Notification.member_id, Notification.id)
    )
    messages = [NotificationMessage(type=notification_type, **row) for row in rows.mappings()]
    if messages:
        dispatcher: PushDispatcher = db_session.info["push_dispatcher"]
        run_after_commit(db_session, partial(dispatcher.start_delivery, messages))


async def notify_new_transaction(
    db_session: AsyncSession, actor: Member, transaction: Transaction
) -> None:
    await notify_members(
        db_session,
        NotificationType.NEW_TRANSACTION,
        {"type": transaction.type, "amount": transaction.amount, "currency": transaction.currency},
        actor_id=actor.id,
        entity_id=transaction.id,
        role=MemberRole.ADMIN if transaction.admin_only else None,
    )


async def notify_schedule_change(
    db_session: AsyncSession, actor: Member, action: Action, appointment: Appointment
) -> None:
    await notify_members(
        db_session,
        NotificationType.SCHEDULE_CHANGE,
        {
            "action": action,
            "kind": appointment.kind,
            "status": appointment.status,
            "starts_at": appointment.starts_at,
        },
        actor_id=actor.id,
        entity_id=appointment.id,
    )
