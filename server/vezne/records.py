"""Reads and inserts by id. Row policies restrict both to the caller's clinic."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from asyncpg import UniqueViolationError
from sqlalchemy import Select, bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.base_model import ClinicRecord
from vezne.errors import ConflictError, NotFoundError

RecordT = TypeVar("RecordT", bound=ClinicRecord)


@cache
def select_by_id(model: type[ClinicRecord]) -> Select[Any]:
    return select(model).where(model.id == bindparam("record_id"))


async def find_record(
    db_session: AsyncSession, model: type[RecordT], record_id: UUID | None
) -> RecordT | None:
    if record_id is None:
        return None
    record: RecordT | None = await db_session.scalar(select_by_id(model), {"record_id": record_id})
    return record


async def get_record(db_session: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT:
    """Like find_record, but raises NotFoundError instead of returning None."""
    record = await find_record(db_session, model, record_id)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist.")
    return record


async def insert_record(db_session: AsyncSession, record: ClinicRecord) -> None:
    """Insert record. Raises ConflictError if its id already exists."""
    description = f"{type(record).__name__} {record.id}"
    db_session.add(record)
    try:
        await db_session.flush()
    except IntegrityError as error:
        if isinstance(error.driver_exception, UniqueViolationError):
            raise ConflictError(f"{description} already exists.") from error
        raise
