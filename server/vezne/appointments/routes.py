from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.appointments import queries, service
from vezne.appointments.models import Appointment
from vezne.appointments.schemas import (
    AppointmentCreate,
    AppointmentFilters,
    AppointmentPatch,
    AppointmentRead,
)
from vezne.auth.dependencies import Reader, Writer
from vezne.pagination import Page
from vezne.records import get_record
from vezne.resources import AppResources, DbSession

router = APIRouter(prefix="/appointments", tags=["appointments"])


@router.get("")
async def list_appointments(
    db_session: DbSession, actor: Reader, filters: Annotated[AppointmentFilters, Query()]
) -> Page[AppointmentRead]:
    """List the appointments that intersect the date range, earliest first."""
    return await queries.list_appointments(db_session, actor.clinic, filters)


@router.post("", status_code=201, response_model=AppointmentRead)
async def create_appointment(
    db_session: DbSession, actor: Writer, body: AppointmentCreate
) -> Appointment:
    return await service.create_appointment(db_session, actor, body)


@router.get("/{appointment_id}", response_model=AppointmentRead)
async def get_appointment(
    db_session: DbSession, _actor: Reader, appointment_id: UUID
) -> Appointment:
    return await get_record(db_session, Appointment, appointment_id)


@router.patch("/{appointment_id}", response_model=AppointmentRead)
async def update_appointment(
    db_session: DbSession, actor: Writer, appointment_id: UUID, patch: AppointmentPatch
) -> Appointment:
    return await service.update_appointment(db_session, actor, appointment_id, patch)


@router.delete("/{appointment_id}", status_code=204)
async def delete_appointment(
    resources: AppResources, db_session: DbSession, actor: Writer, appointment_id: UUID
) -> None:
    await service.delete_appointment(db_session, resources.photo_storage, actor, appointment_id)
