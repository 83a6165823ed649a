"""The rows that an export contains, in order. A patient_id of None selects the whole clinic."""

from collections.abc import AsyncIterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from vezne.appointments.models import Appointment
from vezne.charges.models import Charge
from vezne.patients.models import Patient
from vezne.photos.models import Photo, PhotoOwnerType
from vezne.transactions.models import Transaction

BATCH_SIZE = 1_000

RowQuery = Select[*tuple[Any, ...]]


async def stream_batches(
    db_session: AsyncSession, query: RowQuery
) -> AsyncIterator[Sequence[RowMapping]]:
    """Read through a server-side cursor, so that memory use does not grow with the row count."""
    result = await db_session.stream(query.execution_options(yield_per=BATCH_SIZE))
    async for rows in result.mappings().partitions():
        yield rows


def filter_by_patient(
    query: RowQuery, column: InstrumentedAttribute[Any], patient_id: UUID | None
) -> RowQuery:
    return query if patient_id is None else query.where(column == patient_id)


def select_patients(patient_id: UUID | None) -> RowQuery:
    query = select(Patient).order_by(Patient.full_name, Patient.id)
    return filter_by_patient(query, Patient.id, patient_id)


def select_transactions(patient_id: UUID | None) -> RowQuery:
    query = (
        select(Transaction)
        .where(Transaction.deleted_at.is_(None))
        .order_by(Transaction.occurred_at, Transaction.id)
    )
    return filter_by_patient(query, Transaction.patient_id, patient_id)


def select_appointments(patient_id: UUID | None) -> RowQuery:
    query = select(Appointment).order_by(Appointment.starts_at, Appointment.id)
    return filter_by_patient(query, Appointment.patient_id, patient_id)


def select_charges(patient_id: UUID | None) -> RowQuery:
    query = select(Charge).order_by(Charge.created_at, Charge.id)
    return filter_by_patient(query, Charge.patient_id, patient_id)


def select_photos(patient_id: UUID | None) -> RowQuery:
    """Select the photos of the exported patients, transactions, appointments and charges."""
    owners = [
        (PhotoOwnerType.PATIENT, Patient.id, select_patients(patient_id)),
        (PhotoOwnerType.TRANSACTION, Transaction.id, select_transactions(patient_id)),
        (PhotoOwnerType.APPOINTMENT, Appointment.id, select_appointments(patient_id)),
        (PhotoOwnerType.CHARGE, Charge.id, select_charges(patient_id)),
    ]
    owner_keys = union_all(
        *(
            query.order_by(None).with_only_columns(
                literal(owner_type, Photo.owner_type.type).label("type"), id_column.label("id")
            )
            for owner_type, id_column, query in owners
        )
    ).subquery()
    return (
        select(Photo)
        .where(Photo.owner_type == owner_keys.c.type, Photo.owner_id == owner_keys.c.id)
        .order_by(Photo.taken_at, Photo.id)
    )
