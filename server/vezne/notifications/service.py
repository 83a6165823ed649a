"""Stores notifications in the database transaction of the event that causes them."""

from collections.abc import Collection
from dataclasses import dataclass, fields
from functools import cache, partial
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Executable, Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.appointments.models import Appointment, AppointmentStatus
from vezne.database import run_after_commit
from vezne.members.models import Member, MemberRole
from vezne.notifications.gateway import PushDispatcher
from vezne.notifications.models import Notification, NotificationPreferences, NotificationType
from vezne.notifications.schemas import (
    ScheduleChange,
    ScheduleChangeParameters,
    TransactionParameters,
)
from vezne.realtime.schemas import NotificationMessage
from vezne.transactions.models import Transaction


@dataclass(frozen=True)
class NotificationDraft:
    """The values that the rows of all recipients share."""

    type: NotificationType
    parameters: BaseModel
    actor_id: UUID | None = None
    entity_id: UUID | None = None
    deduplication_key: str | None = None

    def build_column_values(self) -> dict[str, object]:
        return vars(self) | {"parameters": self.parameters.model_dump(mode="json")}


def select_subscribers(notification_type: NotificationType) -> Select[UUID, UUID]:
    """Select the clinic_id and id of each active member who has notification_type turned on."""
    return (
        select(Member.clinic_id, Member.id)
        .join(NotificationPreferences)
        .where(Member.active, getattr(NotificationPreferences, notification_type))
    )


@cache
def build_insert(notification_type: NotificationType, *, admin_only: bool) -> Executable:
    """Insert a row for each subscriber. The parameters are the fields of a NotificationDraft."""
    columns = Notification.__table__.c
    values = {
        field.name: bindparam(field.name, type_=columns[field.name].type)
        for field in fields(NotificationDraft)
    }
    recipients = (
        select_subscribers(notification_type)
        .add_columns(*values.values())
        .where(Member.id.is_distinct_from(values["actor_id"]))
    )
    if admin_only:
        recipients = recipients.where(Member.role == MemberRole.ADMIN)
    return (
        insert(Notification)
        .from_select(["clinic_id", "member_id", *values], recipients)
        .on_conflict_do_nothing()
        .returning(Notification.clinic_id, Notification.member_id, Notification.id)
    )


async def notify_members(
    db_session: AsyncSession, draft: NotificationDraft, *, admin_only: bool = False
) -> None:
    """Store draft for each subscriber except its actor, and push it after the commit.

    The caller must hold the clinic's lock. It makes ids ascend in commit order, which phones rely
    on when they fetch with after_id.
    """
    connection = await db_session.connection()
    rows = await connection.execute(
        build_insert(draft.type, admin_only=admin_only), draft.build_column_values()
    )
    messages = [NotificationMessage(type=draft.type, **row) for row in rows.mappings()]
    if messages:
        dispatcher: PushDispatcher = db_session.info["push_dispatcher"]
        run_after_commit(db_session, partial(dispatcher.start_delivery, messages))


def build_transaction_draft(actor_id: UUID, transaction: Transaction) -> NotificationDraft:
    return NotificationDraft(
        NotificationType.NEW_TRANSACTION,
        TransactionParameters.model_validate(transaction),
        actor_id=actor_id,
        entity_id=transaction.id,
    )


def build_schedule_draft(
    actor_id: UUID, change: ScheduleChange, appointment: Appointment
) -> NotificationDraft:
    parameters = ScheduleChangeParameters(
        change=change,
        kind=appointment.kind,
        starts_at=appointment.starts_at,
        ends_at=appointment.ends_at,
    )
    return NotificationDraft(
        NotificationType.SCHEDULE_CHANGE, parameters, actor_id=actor_id, entity_id=appointment.id
    )


def classify_schedule_change(
    action: Action, status: AppointmentStatus, changed_fields: Collection[str]
) -> ScheduleChange:
    if action is Action.CREATE:
        return ScheduleChange.CREATED
    if action is Action.DELETE:
        return ScheduleChange.DELETED
    if "status" in changed_fields and status is not AppointmentStatus.SCHEDULED:
        return ScheduleChange(status)
    return ScheduleChange.MOVED if "starts_at" in changed_fields else ScheduleChange.UPDATED


async def notify_new_transaction(
    db_session: AsyncSession, actor: Member, transaction: Transaction
) -> None:
    draft = build_transaction_draft(actor.id, transaction)
    await notify_members(db_session, draft, admin_only=transaction.admin_only)


async def notify_schedule_change(
    db_session: AsyncSession,
    actor: Member,
    action: Action,
    appointment: Appointment,
    changed_fields: Collection[str] = (),
) -> None:
    change = classify_schedule_change(action, appointment.status, changed_fields)
    await notify_members(db_session, build_schedule_draft(actor.id, change, appointment))
