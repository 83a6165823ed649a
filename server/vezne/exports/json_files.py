"""The machine-readable part of an archive: one JSON array of rows per table."""

import asyncio
from pathlib import Path
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import ActivityEvent
from vezne.appointments.models import Appointment
from vezne.base_model import Base
from vezne.charges.models import Charge
from vezne.clinics.models import Clinic
from vezne.exports import selection
from vezne.exports.archive import PHOTO_ENTRY_NAME
from vezne.exports.selection import RowQuery
from vezne.members.models import Member
from vezne.patients.models import Patient
from vezne.photos.models import Photo
from vezne.recurring_rules.models import RecurringRule
from vezne.shortcuts.models import Shortcut
from vezne.transactions.models import Transaction

INTERNAL_COLUMNS = {
    "auth_subject",
    "clinic_id",
    "deleted_at",
    "last_active_at",
    "operation_key",
    "search_text",
    "storage_key",
}


def build_queries(patient_id: UUID | None) -> dict[str, RowQuery]:
    """Return the query of each file by table name. A patient_id of None selects the clinic."""
    rows_by_model: dict[type[Base], RowQuery] = {
        Patient: selection.select_patients(patient_id),
        Transaction: selection.select_transactions(patient_id),
        Appointment: selection.select_appointments(patient_id),
        Charge: selection.select_charges(patient_id),
        Photo: selection.select_photos(patient_id),
    }
    if patient_id is None:
        rows_by_model |= {
            Clinic: select(Clinic),
            Member: select(Member).order_by(Member.created_at),
            Shortcut: select(Shortcut).order_by(Shortcut.sort),
            RecurringRule: select(RecurringRule).order_by(RecurringRule.created_at),
            ActivityEvent: select(ActivityEvent).order_by(ActivityEvent.id),
        }
    queries = {}
    for model, rows in rows_by_model.items():
        columns = [column for column in model.__table__.c if column.name not in INTERNAL_COLUMNS]
        queries[model.__tablename__] = rows.with_only_columns(*columns)
    queries["photos"] = queries["photos"].add_columns(PHOTO_ENTRY_NAME)
    return queries


async def write_json_file(db_session: AsyncSession, query: RowQuery, path: Path) -> None:
    with await asyncio.to_thread(path.open, "wb") as file:
        file.write(b"[")
        separator = b"\n"
        async for rows in selection.stream_batches(db_session, query):
            content = separator + b",\n".join(to_json(dict(row)) for row in rows)
            await asyncio.to_thread(file.write, content)
            separator = b",\n"
        file.write(b"\n]\n")
