"""The paginated list of patients, and the changes that keep a phone's offline index current."""

import re
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from vezne.activity.models import Action, ActivityEvent, Entity
from vezne.base_schema import Instant, Name
from vezne.charges.models import Charge
from vezne.pagination import Keyset, Page, fetch_page
from vezne.patients.models import Patient
from vezne.patients.schemas import PatientChanges, PatientFilters, PatientOrder, PatientRead
from vezne.patients.search import list_digit_conditions, list_name_conditions

MANY_MATCHES_COUNT = 200
MAX_CHANGED_PATIENTS = 200

KEYSETS = {
    PatientOrder.NAME: Keyset((Patient.full_name, Patient.id), TypeAdapter(tuple[Name, UUID])),
    PatientOrder.RECENT: Keyset(
        (Patient.last_active_at, Patient.id), TypeAdapter(tuple[Instant, UUID]), descending=True
    ),
}

SELECT_DEBTOR_IDS = select(Charge.patient_id).where(Charge.amount > Charge.paid_amount)
# Writes hold their clinic's lock, so a clinic's events commit in the order of their ids.
SELECT_REVISION = select(ActivityEvent.id).order_by(ActivityEvent.id.desc()).limit(1)
SELECT_PATIENT_COUNT = select(func.count()).select_from(Patient)


def contains_any(column: InstrumentedAttribute[str], texts: list[str]) -> ColumnElement[bool]:
    # column.contains would concatenate the pattern in SQL, which a generic plan repeats per row.
    escaped_texts = [re.sub(r"[%_\\]", r"\\\g<0>", text) for text in texts]
    return or_(*(column.like(f"%{text}%") for text in escaped_texts))


def build_conditions(filters: PatientFilters) -> list[ColumnElement[bool]]:
    query = filters.q or ""
    conditions = [
        *(contains_any(Patient.search_text, texts) for texts in list_name_conditions(query)),
        *(contains_any(Patient.search_digits, texts) for texts in list_digit_conditions(query)),
    ]
    if filters.balance_due:
        conditions.append(Patient.id.in_(SELECT_DEBTOR_IDS))
    return conditions


async def list_patients(db_session: AsyncSession, filters: PatientFilters) -> Page[PatientRead]:
    conditions = build_conditions(filters)
    if conditions:
        # Few matches are found fastest by an unordered scan for ids. Many are found fastest by
        # reading in the page's order, which stops when the page is full.
        id_query = select(Patient.id).where(*conditions).limit(MANY_MATCHES_COUNT)
        patient_ids = (await db_session.scalars(id_query)).all()
        if not patient_ids:
            return Page(items=[], next_cursor=None)
        if len(patient_ids) < MANY_MATCHES_COUNT:
            conditions = [Patient.id.in_(patient_ids)]
    query = select(Patient).where(*conditions)
    return await fetch_page(db_session, query, KEYSETS[filters.order], filters, PatientRead)


async def list_changed_patients(db_session: AsyncSession, since_revision: int) -> list[PatientRead]:
    # The event of a patient's photo has the patient's id in owner_id.
    patient_ids = select(func.coalesce(ActivityEvent.patient_id, ActivityEvent.owner_id)).where(
        ActivityEvent.id > since_revision
    )
    patients = await db_session.scalars(
        select(Patient).where(Patient.id.in_(patient_ids)).limit(MAX_CHANGED_PATIENTS + 1)
    )
    return [PatientRead.model_validate(patient) for patient in patients]


async def list_deleted_ids(db_session: AsyncSession, since_revision: int) -> list[UUID]:
    deleted_ids = await db_session.scalars(
        select(ActivityEvent.entity_id)
        .filter_by(entity=Entity.PATIENT, action=Action.DELETE)
        .where(ActivityEvent.id > since_revision)
    )
    return list(deleted_ids)


async def get_patient_changes(
    db_session: AsyncSession, since_revision: int | None
) -> PatientChanges:
    # The revision is read first: a concurrent write is then reported twice, and never skipped.
    changes = PatientChanges(
        revision=await db_session.scalar(SELECT_REVISION) or 0,
        patient_count=await db_session.scalar(SELECT_PATIENT_COUNT) or 0,
    )
    # A caller is ahead of the log after the database was restored from a backup.
    if since_revision is None or since_revision > changes.revision:
        return changes
    changes.deleted_ids = await list_deleted_ids(db_session, since_revision)
    changed_patients = await list_changed_patients(db_session, since_revision)
    if len(changed_patients) <= MAX_CHANGED_PATIENTS:
        changes.changed_patients = changed_patients
    return changes
