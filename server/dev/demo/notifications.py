"""The notifications that the demo clinic's last two days would have produced."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.appointments.models import Appointment, AppointmentKind
from vezne.base_model import get_current_time
from vezne.clinics.models import Clinic
from vezne.members.models import Member
from vezne.notifications.jobs import SUMMARY_TIME, build_reminder_draft, build_summary_draft
from vezne.notifications.models import Notification
from vezne.notifications.schemas import ScheduleChange
from vezne.notifications.service import (
    NotificationDraft,
    build_schedule_draft,
    build_transaction_draft,
)
from vezne.transactions.models import Transaction

UNREAD_COUNT = 3


async def list_recent_events(
    db_session: AsyncSession, clinic: Clinic
) -> list[tuple[datetime, NotificationDraft]]:
    """Return each draft since the start of yesterday with its time, oldest first."""
    yesterday = clinic.get_today() - timedelta(days=1)
    start_time = clinic.get_day_start(yesterday)
    summary_time = datetime.combine(yesterday, SUMMARY_TIME, clinic.zone_info)
    events = [(summary_time, build_summary_draft(yesterday))]

    for transaction in await db_session.scalars(
        select(Transaction).where(Transaction.occurred_at >= start_time, ~Transaction.admin_only)
    ):
        if transaction.created_by is not None:
            draft = build_transaction_draft(transaction.created_by, transaction)
            events.append((transaction.created_at, draft))

    for surgery in await db_session.scalars(
        select(Appointment).where(
            Appointment.starts_at >= start_time, Appointment.kind == AppointmentKind.SURGERY
        )
    ):
        draft = build_schedule_draft(surgery.created_by, ScheduleChange.CREATED, surgery)
        reminder_time = surgery.starts_at - timedelta(minutes=surgery.reminder_minutes)
        events += [(surgery.created_at, draft), (reminder_time, build_reminder_draft(surgery))]

    events.sort(key=lambda event: event[0])
    return [(time, draft) for time, draft in events if start_time <= time <= get_current_time()]


async def insert_demo_notifications(
    db_session: AsyncSession, clinic: Clinic, members: list[Member]
) -> None:
    events = await list_recent_events(db_session, clinic)
    db_session.add_all(
        Notification(
            clinic_id=clinic.id,
            member_id=member.id,
            created_at=created_at,
            read_at=created_at if index < len(events) - UNREAD_COUNT else None,
            **draft.build_column_values(),
        )
        for index, (created_at, draft) in enumerate(events)
        for member in members
        if member.id != draft.actor_id
    )
