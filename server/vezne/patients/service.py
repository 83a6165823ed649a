from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.appointments.models import Appointment
from vezne.auth.permissions import require_admin
from vezne.base_model import get_current_time
from vezne.charges.models import Charge
from vezne.members.models import Member
from vezne.patches import apply_changes, get_changes, require_no_conflict
from vezne.patients.models import Patient
from vezne.patients.schemas import PatientCreate, PatientPatch, PatientRead
from vezne.photos.models import PhotoOwnerType
from vezne.photos.service import delete_owner_photos
from vezne.photos.storage import PhotoStorage
from vezne.records import find_record, get_record, insert_record
from vezne.transactions.models import Transaction


async def create_patient(db_session: AsyncSession, actor: Member, body: PatientCreate) -> Patient:
    patient = Patient(clinic_id=actor.clinic_id, created_by=actor.id, **body.model_dump())
    patient.update_search_text()
    await insert_record(db_session, patient)
    await record_activity(db_session, actor, Action.CREATE, patient)
    await db_session.refresh(patient)
    return patient


async def update_patient(
    db_session: AsyncSession, actor: Member, patient_id: UUID, patch: PatientPatch
) -> Patient:
    patient = await get_record(db_session, Patient, patient_id)
    require_no_conflict(patient, patch, PatientRead)
    if previous_values := apply_changes(patient, get_changes(patch)):
        patient.update_search_text()
        patient.updated_at = patient.last_active_at = get_current_time()
        await record_activity(db_session, actor, Action.UPDATE, patient, previous_values)
        await db_session.refresh(patient)
    return patient


async def delete_patient(
    db_session: AsyncSession, storage: PhotoStorage, actor: Member, patient_id: UUID
) -> None:
    """Erase the card, its charges and its gallery. Transactions and appointments stay, unlinked."""
    require_admin(actor)
    patient = await find_record(db_session, Patient, patient_id)
    if patient is None:
        return
    charge_ids = await db_session.scalars(select(Charge.id).filter_by(patient_id=patient_id))
    appointment_ids = await db_session.scalars(
        select(Appointment.id).filter_by(patient_id=patient_id)
    )
    await delete_owner_photos(db_session, storage, PhotoOwnerType.PATIENT, [patient_id])
    await delete_owner_photos(db_session, storage, PhotoOwnerType.CHARGE, charge_ids.all())
    await delete_owner_photos(
        db_session, storage, PhotoOwnerType.APPOINTMENT, appointment_ids.all()
    )
    await db_session.execute(
        update(Transaction)
        .where(Transaction.patient_id == patient_id)
        .values(patient_id=None, charge_id=None, applied_amount=None)
    )
    await record_activity(db_session, actor, Action.DELETE, patient)
    await db_session.delete(patient)
