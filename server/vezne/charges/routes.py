from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.auth.dependencies import AdminWriter, Reader, Writer
from vezne.charges import service
from vezne.charges.models import Charge
from vezne.charges.schemas import ChargeCreate, ChargeFilters, ChargePatch, ChargeRead
from vezne.pagination import Page
from vezne.records import get_record
from vezne.resources import AppResources, DbSession

router = APIRouter(prefix="/charges", tags=["charges"])


@router.get("")
async def list_charges(
    db_session: DbSession, _actor: Reader, filters: Annotated[ChargeFilters, Query()]
) -> Page[ChargeRead]:
    return await service.list_charges(db_session, filters)


@router.post("", status_code=201, response_model=ChargeRead)
async def create_charge(db_session: DbSession, actor: Writer, body: ChargeCreate) -> Charge:
    return await service.create_charge(db_session, actor, body)


@router.get("/{charge_id}", response_model=ChargeRead)
async def get_charge(db_session: DbSession, _actor: Reader, charge_id: UUID) -> Charge:
    return await get_record(db_session, Charge, charge_id)


@router.patch("/{charge_id}", response_model=ChargeRead)
async def update_charge(
    db_session: DbSession, actor: Writer, charge_id: UUID, patch: ChargePatch
) -> Charge:
    return await service.update_charge(db_session, actor, charge_id, patch)


@router.delete("/{charge_id}", status_code=204)
async def delete_charge(
    resources: AppResources, db_session: DbSession, actor: AdminWriter, charge_id: UUID
) -> None:
    await service.delete_charge(db_session, resources.photo_storage, actor, charge_id)
