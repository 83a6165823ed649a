"""Logs exports and writes their files to a temporary directory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action, ActivityEvent, Entity
from vezne.activity.service import store_event
from vezne.exports import json_files, sheets
from vezne.exports.archive import PHOTO_ENTRY_NAME
from vezne.exports.schemas import ClinicExport, ExportScope, PatientExport, TransactionsExport
from vezne.exports.selection import select_photos
from vezne.exports.texts import translate_text
from vezne.exports.workbook import write_workbook
from vezne.members.models import Member
from vezne.patients.models import Patient
from vezne.photos.models import Photo
from vezne.photos.storage import PhotoStorage
from vezne.records import get_record

# Writing an export holds a pooled connection, so each worker writes at most two at a time.
WRITE_SEMAPHORE = asyncio.Semaphore(2)


async def record_export(db_session: AsyncSession, actor: Member, scope: ExportScope) -> None:
    """Log the export. Raises NotFoundError if scope names a patient that does not exist."""
    event = ActivityEvent(
        clinic_id=actor.clinic_id,
        actor_id=actor.id,
        action=Action.CREATE,
        entity=Entity.EXPORT,
        entity_id=uuid4(),
        summary=scope.kind,
        new_values=scope.model_dump(mode="json", include={"start_date", "end_date"}),
    )
    if isinstance(scope, PatientExport):
        event.patient_id = (await get_record(db_session, Patient, scope.patient_id)).id
    await store_event(db_session, event)


@asynccontextmanager
async def begin_snapshot(db_session: AsyncSession) -> AsyncIterator[None]:
    """Wait for WRITE_SEMAPHORE, then make all queries of db_session read one snapshot.

    db_session must not have run a query yet.
    """
    async with WRITE_SEMAPHORE:
        await db_session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield


def build_file_name(member: Member, scope: ExportScope) -> str:
    """Return an ASCII name. It appears in a phone's download list, so it never names a patient."""
    prefix = f"vezne-{translate_text(f'file.{scope.kind}', member.locale)}"
    if isinstance(scope, TransactionsExport):
        return f"{prefix}-{scope.start_date}-{scope.end_date}.xlsx"
    return f"{prefix}-{member.clinic.get_today()}.zip"


async def write_period_workbook(
    db_session: AsyncSession, member: Member, scope: TransactionsExport, output_directory: Path
) -> Path:
    path = output_directory / "transactions.xlsx"
    queries = sheets.build_period_queries(member.locale, scope.start_date, scope.end_date)
    await write_workbook(db_session, member, queries, path)
    return path


async def prepare_archive(
    db_session: AsyncSession,
    photo_storage: PhotoStorage,
    member: Member,
    scope: PatientExport | ClinicExport,
    output_directory: Path,
) -> dict[str, Path]:
    """Write the archive's data files. Return their paths and those of its photos, by entry name."""
    patient_id = None
    if isinstance(scope, PatientExport):
        patient_id = (await get_record(db_session, Patient, scope.patient_id)).id

    workbook_path = output_directory / f"{translate_text('file.records', member.locale)}.xlsx"
    sheet_queries = sheets.build_archive_queries(member.locale, patient_id)
    await write_workbook(db_session, member, sheet_queries, workbook_path)
    paths = {workbook_path.name: workbook_path}

    for name, query in json_files.build_queries(patient_id).items():
        json_path = output_directory / f"{name}.json"
        await json_files.write_json_file(db_session, query, json_path)
        paths[f"data/{json_path.name}"] = json_path

    photo_query = select_photos(patient_id).with_only_columns(PHOTO_ENTRY_NAME, Photo.storage_key)
    async for entry_name, storage_key in await db_session.stream(photo_query):
        paths[entry_name] = photo_storage.get_path(storage_key)
    return paths
