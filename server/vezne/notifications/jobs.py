"""Appointment reminders and the end-of-day summary.

Each has a deduplication key, unique per member, so repeated or concurrent runs store it once.
"""

from datetime import date, time, timedelta
from functools import cache

from sqlalchemy import ARRAY, Select, Text, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from vezne.appointments.models import Appointment, AppointmentStatus
from vezne.base_model import get_current_time
from vezne.clinics.models import Clinic
from vezne.members.models import Member
from vezne.notifications.models import Notification, NotificationType
from vezne.notifications.schemas import EndOfDayParameters, ReminderParameters
from vezne.notifications.service import NotificationDraft, notify_members, select_subscribers

SUMMARY_TIME = time(20, 0)
# Neither a reminder's offset nor an appointment's duration exceeds this. It bounds the index scan.
REMINDER_WINDOW = timedelta(hours=24)

# Built once, because it runs for every clinic each minute.
SELECT_APPOINTMENTS_TO_REMIND = (
    select(Appointment)
    .options(
        load_only(
            Appointment.kind,
            Appointment.starts_at,
            Appointment.ends_at,
            Appointment.reminder_minutes,
        )
    )
    .where(
        Appointment.starts_at.between(bindparam("window_start"), bindparam("window_end")),
        Appointment.status == AppointmentStatus.SCHEDULED,
        Appointment.starts_at - Appointment.reminder_minutes * timedelta(minutes=1)
        <= bindparam("now", type_=Appointment.starts_at.type),
        Appointment.ends_at > bindparam("now"),
    )
    .order_by(Appointment.starts_at)
)


@cache
def select_unclaimed_keys(notification_type: NotificationType) -> Select[str]:
    """Select those of the bound `keys` for which some subscriber has no notification yet."""
    key = func.unnest(bindparam("keys", type_=ARRAY(Text))).column_valued("key")
    is_claimed = (
        exists()
        .where(Notification.member_id == Member.id, Notification.deduplication_key == key)
        .correlate_except(Notification)
    )
    return select(key).where(select_subscribers(notification_type).where(~is_claimed).exists())


async def exclude_sent_drafts(
    db_session: AsyncSession, drafts: list[NotificationDraft]
) -> list[NotificationDraft]:
    """Return the drafts that some subscriber has not received. All drafts must have one type."""
    if not drafts:
        return []
    keys = [draft.deduplication_key for draft in drafts]
    query = select_unclaimed_keys(drafts[0].type)
    unclaimed_keys = set(await db_session.scalars(query, {"keys": keys}))
    return [draft for draft in drafts if draft.deduplication_key in unclaimed_keys]


def build_reminder_draft(appointment: Appointment) -> NotificationDraft:
    # Changing the start or the offset makes a new key. Changing any other field does not.
    start_timestamp = int(appointment.starts_at.timestamp())
    key = f"reminder:{appointment.id}:{start_timestamp}:{appointment.reminder_minutes}"
    return NotificationDraft(
        NotificationType.REMINDERS,
        ReminderParameters.model_validate(appointment),
        entity_id=appointment.id,
        deduplication_key=key,
    )


def build_summary_draft(local_date: date) -> NotificationDraft:
    return NotificationDraft(
        NotificationType.END_OF_DAY,
        EndOfDayParameters(date=local_date),
        deduplication_key=f"summary:{local_date}",
    )


async def list_due_reminders(db_session: AsyncSession) -> list[NotificationDraft]:
    """A reminder is due from its time until its appointment ends."""
    now = get_current_time()
    appointments = await db_session.scalars(
        SELECT_APPOINTMENTS_TO_REMIND,
        {"now": now, "window_start": now - REMINDER_WINDOW, "window_end": now + REMINDER_WINDOW},
    )
    drafts = [build_reminder_draft(appointment) for appointment in appointments]
    return await exclude_sent_drafts(db_session, drafts)


async def list_due_summaries(db_session: AsyncSession, clinic: Clinic) -> list[NotificationDraft]:
    """A summary is due from SUMMARY_TIME until its day ends, in the clinic's zone."""
    local_now = get_current_time().astimezone(clinic.zone_info)
    if local_now.time() < SUMMARY_TIME:
        return []
    return await exclude_sent_drafts(db_session, [build_summary_draft(local_now.date())])


async def list_due_drafts(db_session: AsyncSession, clinic: Clinic) -> list[NotificationDraft]:
    return await list_due_reminders(db_session) + await list_due_summaries(db_session, clinic)


async def has_due_notifications(db_session: AsyncSession, clinic: Clinic) -> bool:
    return bool(await list_due_drafts(db_session, clinic))


async def send_due_notifications(db_session: AsyncSession, clinic: Clinic) -> None:
    for draft in await list_due_drafts(db_session, clinic):
        await notify_members(db_session, draft)
