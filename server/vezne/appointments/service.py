from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.appointments.models import MAX_DURATION_HOURS, Appointment
from vezne.appointments.schemas import AppointmentCreate, AppointmentPatch, AppointmentRead
from vezne.errors import InvalidInputError
from vezne.members.models import Member
from vezne.notifications.service import notify_schedule_change
from vezne.patches import apply_changes, get_changes, require_no_conflict
from vezne.patients.links import resolve_patient_link
from vezne.photos.models import PhotoOwnerType
from vezne.photos.service import delete_owner_photos
from vezne.photos.storage import PhotoStorage
from vezne.records import find_record, get_record, insert_record


def validate_duration(appointment: Appointment) -> None:
    duration = appointment.ends_at - appointment.starts_at
    if not timedelta(0) < duration <= timedelta(hours=MAX_DURATION_HOURS):
        raise InvalidInputError(
            f"ends_at must be after starts_at, by at most {MAX_DURATION_HOURS} hours.",
            field="ends_at",
            limit=MAX_DURATION_HOURS,
        )


async def create_appointment(
    db_session: AsyncSession, actor: Member, body: AppointmentCreate
) -> Appointment:
    appointment = Appointment(clinic_id=actor.clinic_id, created_by=actor.id, **body.model_dump())
    validate_duration(appointment)
    appointment.patient_id = await resolve_patient_link(db_session, body.patient_id)
    await insert_record(db_session, appointment)
    await record_activity(db_session, actor, Action.CREATE, appointment)
    await notify_schedule_change(db_session, actor, Action.CREATE, appointment)
    await db_session.refresh(appointment)
    return appointment


async def update_appointment(
    db_session: AsyncSession, actor: Member, appointment_id: UUID, patch: AppointmentPatch
) -> Appointment:
    appointment = await get_record(db_session, Appointment, appointment_id)
    require_no_conflict(appointment, patch, AppointmentRead, field_group=("starts_at", "ends_at"))
    changes = get_changes(patch)
    if "patient_id" in changes:
        changes["patient_id"] = await resolve_patient_link(db_session, patch.patient_id)
    if previous_values := apply_changes(appointment, changes):
        validate_duration(appointment)
        await record_activity(db_session, actor, Action.UPDATE, appointment, previous_values)
        await notify_schedule_change(db_session, actor, Action.UPDATE, appointment, previous_values)
        await db_session.refresh(appointment)
    return appointment


async def delete_appointment(
    db_session: AsyncSession, storage: PhotoStorage, actor: Member, appointment_id: UUID
) -> None:
    if appointment := await find_record(db_session, Appointment, appointment_id):
        await delete_owner_photos(db_session, storage, PhotoOwnerType.APPOINTMENT, [appointment_id])
        await record_activity(db_session, actor, Action.DELETE, appointment)
        await notify_schedule_change(db_session, actor, Action.DELETE, appointment)
        await db_session.delete(appointment)
