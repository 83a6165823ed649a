from uuid import UUID

from fastapi import APIRouter

from vezne.auth.dependencies import Reader, UnrestrictedWriter, Writer
from vezne.patients import service
from vezne.patients.models import Patient
from vezne.patients.schemas import PatientCreate, PatientPatch, PatientRead
from vezne.records import get_record
from vezne.resources import AppResources, DbSession

router = APIRouter(prefix="/patients", tags=["patients"])


@router.post("", status_code=201, response_model=PatientRead)
async def create_patient(db_session: DbSession, actor: Writer, body: PatientCreate) -> Patient:
    return await service.create_patient(db_session, actor, body)


@router.get("/{patient_id}", response_model=PatientRead)
async def get_patient(db_session: DbSession, _actor: Reader, patient_id: UUID) -> Patient:
    return await get_record(db_session, Patient, patient_id)


@router.patch("/{patient_id}", response_model=PatientRead)
async def update_patient(
    db_session: DbSession, actor: Writer, patient_id: UUID, patch: PatientPatch
) -> Patient:
    return await service.update_patient(db_session, actor, patient_id, patch)


@router.delete("/{patient_id}", status_code=204)
async def delete_patient(
    resources: AppResources, db_session: DbSession, actor: UnrestrictedWriter, patient_id: UUID
) -> None:
    await service.delete_patient(db_session, resources.photo_storage, actor, patient_id)
