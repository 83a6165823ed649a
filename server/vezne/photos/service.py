import asyncio
from collections.abc import Sequence
from functools import partial
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, delete, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.appointments.models import Appointment
from vezne.auth.permissions import require_author_or_admin
from vezne.base_schema import Instant
from vezne.database import run_after_commit
from vezne.members.models import Member
from vezne.pagination import Keyset, Page, fetch_page
from vezne.photos.models import Photo, PhotoOwnerType
from vezne.photos.owners import has_admin_only_owner
from vezne.photos.schemas import PhotoFilters, PhotoMetadata
from vezne.photos.storage import PhotoStorage
from vezne.records import find_record

NEWEST_FIRST = Keyset(
    (Photo.taken_at, Photo.id), TypeAdapter(tuple[Instant, UUID]), descending=True
)


def build_gallery_condition(patient_id: UUID) -> ColumnElement[bool]:
    appointment_ids = select(Appointment.id).where(Appointment.patient_id == patient_id)
    # One IN over a union uses the index on owner_id; an OR of two conditions would not.
    return and_(
        Photo.owner_id.in_(appointment_ids.union_all(select(literal(patient_id)))),
        Photo.owner_type.in_((PhotoOwnerType.PATIENT, PhotoOwnerType.APPOINTMENT)),
    )


async def list_photos(db_session: AsyncSession, filters: PhotoFilters) -> Page[PhotoMetadata]:
    query = select(Photo).filter_by(
        **filters.model_dump(include={"owner_type", "owner_id"}, exclude_none=True)
    )
    if filters.patient_id is not None:
        query = query.where(build_gallery_condition(filters.patient_id))
    return await fetch_page(db_session, query, NEWEST_FIRST, filters, PhotoMetadata)


async def record_photo_activity(
    db_session: AsyncSession, actor: Member, action: Action, photo: Photo
) -> None:
    admin_only = await has_admin_only_owner(db_session, photo)
    await record_activity(db_session, actor, action, photo, admin_only=admin_only)


def remove_files_after_commit(
    db_session: AsyncSession, storage: PhotoStorage, storage_keys: Sequence[str]
) -> None:
    run_after_commit(db_session, partial(asyncio.to_thread, storage.remove_photos, storage_keys))


async def delete_photo(
    db_session: AsyncSession, storage: PhotoStorage, actor: Member, photo_id: UUID
) -> None:
    """Raises ForbiddenError unless actor uploaded the photo or is an admin."""
    if photo := await find_record(db_session, Photo, photo_id):
        require_author_or_admin(actor, photo.uploaded_by)
        await record_photo_activity(db_session, actor, Action.DELETE, photo)
        await db_session.delete(photo)
        remove_files_after_commit(db_session, storage, [photo.storage_key])


async def delete_owner_photos(
    db_session: AsyncSession,
    storage: PhotoStorage,
    owner_type: PhotoOwnerType,
    owner_ids: Sequence[UUID],
) -> None:
    """Delete the photo rows of owner_ids now, and their files after the commit."""
    storage_keys = await db_session.scalars(
        delete(Photo)
        .where(Photo.owner_type == owner_type, Photo.owner_id.in_(owner_ids))
        .returning(Photo.storage_key)
    )
    remove_files_after_commit(db_session, storage, storage_keys.all())
