from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.base_schema import Instant
from vezne.charges.models import Charge
from vezne.charges.schemas import ChargeCreate, ChargeFilters, ChargePatch, ChargeRead
from vezne.errors import NotFoundError
from vezne.members.models import Member
from vezne.pagination import Keyset, Page, fetch_page
from vezne.patches import apply_changes, get_changes, require_no_conflict
from vezne.patients.links import resolve_patient_link
from vezne.photos.models import PhotoOwnerType
from vezne.photos.service import delete_owner_photos
from vezne.photos.storage import PhotoStorage
from vezne.records import find_record, get_record, insert_record
from vezne.shortcuts.models import Shortcut
from vezne.transactions.models import Transaction

OLDEST_FIRST = Keyset((Charge.created_at, Charge.id), TypeAdapter(tuple[Instant, UUID]))


async def list_charges(db_session: AsyncSession, filters: ChargeFilters) -> Page[ChargeRead]:
    query = select(Charge)
    if filters.patient_id is not None:
        query = query.where(Charge.patient_id == filters.patient_id)
    if filters.balance_due:
        query = query.where(Charge.amount > Charge.paid_amount)
    return await fetch_page(db_session, query, OLDEST_FIRST, filters, ChargeRead)


async def create_charge(db_session: AsyncSession, actor: Member, body: ChargeCreate) -> Charge:
    if await resolve_patient_link(db_session, body.patient_id) is None:
        raise NotFoundError(f"Patient {body.patient_id} does not exist.", field="patient_id")
    charge = Charge(clinic_id=actor.clinic_id, created_by=actor.id, **body.model_dump())
    if await find_record(db_session, Shortcut, body.shortcut_id) is None:
        charge.shortcut_id = None
    await insert_record(db_session, charge)
    await record_activity(db_session, actor, Action.CREATE, charge)
    await db_session.refresh(charge)
    return charge


async def update_charge(
    db_session: AsyncSession, actor: Member, charge_id: UUID, patch: ChargePatch
) -> Charge:
    charge = await get_record(db_session, Charge, charge_id)
    require_no_conflict(charge, patch, ChargeRead)
    previous_values = apply_changes(charge, get_changes(patch))
    await record_activity(db_session, actor, Action.UPDATE, charge, previous_values)
    await db_session.refresh(charge)
    return charge


async def delete_charge(
    db_session: AsyncSession, storage: PhotoStorage, actor: Member, charge_id: UUID
) -> None:
    """Delete the charge and its photos. Its payments stay, unlinked."""
    if charge := await find_record(db_session, Charge, charge_id):
        await delete_owner_photos(db_session, storage, PhotoOwnerType.CHARGE, [charge_id])
        await db_session.execute(
            update(Transaction)
            .where(Transaction.charge_id == charge_id)
            .values(charge_id=None, applied_amount=None)
        )
        await record_activity(db_session, actor, Action.DELETE, charge)
        await db_session.delete(charge)
