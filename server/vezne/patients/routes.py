from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.auth.dependencies import Reader, UnrestrictedWriter, Writer
from vezne.pagination import Page
from vezne.patients import queries, service
from vezne.patients.models import Patient
from vezne.patients.schemas import (
    PatientChanges,
    PatientCreate,
    PatientFilters,
    PatientPatch,
    PatientRead,
    Revision,
)
from vezne.records import get_record
from vezne.resources import AppResources, DbSession

router = APIRouter(prefix="/patients", tags=["patients"])


@router.get("")
async def list_patients(
    db_session: DbSession, _actor: Reader, filters: Annotated[PatientFilters, Query()]
) -> Page[PatientRead]:
    return await queries.list_patients(db_session, filters)


@router.get("/changes")
async def get_patient_changes(
    db_session: DbSession, _actor: Reader, since_revision: Revision | None = None
) -> PatientChanges:
    """Return the number of patients, and those changed or deleted after since_revision."""
    return await queries.get_patient_changes(db_session, since_revision)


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
