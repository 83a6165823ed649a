"""Stores an upload. Image work runs between two transactions, so it holds no connection or lock."""

import asyncio
import logging
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.auth.dependencies import begin_read, begin_write
from vezne.auth.models import IdempotencyKey
from vezne.auth.permissions import require_writable_clinic
from vezne.auth.tokens import AccessClaims
from vezne.base_model import get_current_time
from vezne.body_limit import MAX_PHOTO_BYTES
from vezne.errors import (
    ApiError,
    ConflictError,
    ErrorCode,
    InvalidInputError,
    ReplayedRequestError,
    StorageUnavailableError,
    TooLargeError,
)
from vezne.members.models import Member
from vezne.photos.images import EncodedPhoto, transcode_upload
from vezne.photos.models import Photo
from vezne.photos.owners import require_editable_owner
from vezne.photos.schemas import PhotoCreate
from vezne.photos.service import record_photo_activity
from vezne.photos.storage import PhotoStorage
from vezne.records import find_record, insert_record
from vezne.resources import Resources

logger = logging.getLogger(__name__)

MAX_PHOTOS_PER_RECORD = 10


def validate_file_size(file: UploadFile) -> None:
    """The body limit allows for multipart overhead, so it passes a slightly larger file."""
    if (file.size or 0) > MAX_PHOTO_BYTES:
        raise TooLargeError(
            f"file exceeds {MAX_PHOTO_BYTES} bytes.", field="file", limit=MAX_PHOTO_BYTES
        )


async def require_upload_allowed(
    db_session: AsyncSession, actor: Member, body: PhotoCreate
) -> None:
    require_writable_clinic(actor.clinic)
    await require_editable_owner(db_session, actor, body.owner_type, body.owner_id)
    if await find_record(db_session, Photo, body.id):
        raise ConflictError(f"Photo {body.id} already exists.")
    photo_count = await db_session.execute(
        select(func.count()).where(
            Photo.owner_type == body.owner_type, Photo.owner_id == body.owner_id
        )
    )
    if photo_count.scalar_one() >= MAX_PHOTOS_PER_RECORD:
        raise InvalidInputError(
            f"The {body.owner_type} {body.owner_id} already has {MAX_PHOTOS_PER_RECORD} photos.",
            ErrorCode.PHOTO_LIMIT_REACHED,
            field="owner_id",
            limit=MAX_PHOTOS_PER_RECORD,
        )


async def write_files(storage: PhotoStorage, clinic_id: UUID, encoded_photo: EncodedPhoto) -> str:
    try:
        return await asyncio.to_thread(storage.write_photo, clinic_id, encoded_photo)
    except OSError as error:
        logger.exception("Writing a photo of clinic %s failed", clinic_id)
        raise StorageUnavailableError from error


async def create_photo(
    resources: Resources, claims: AccessClaims, idempotency_key: UUID | None, body: PhotoCreate
) -> Photo:
    # These checks spare the image work. They are repeated under the clinic's lock.
    async with resources.database.begin() as db_session:
        actor = await begin_read(db_session, claims)
        if await find_record(db_session, IdempotencyKey, idempotency_key):
            raise ReplayedRequestError
        await require_upload_allowed(db_session, actor, body)

    validate_file_size(body.file)
    encoded_photo = await transcode_upload(body.file.file)
    storage_key = await write_files(resources.photo_storage, claims.clinic_id, encoded_photo)
    now = get_current_time()
    photo = Photo(
        clinic_id=claims.clinic_id,
        id=body.id,
        owner_type=body.owner_type,
        owner_id=body.owner_id,
        storage_key=storage_key,
        width=encoded_photo.width,
        height=encoded_photo.height,
        taken_at=min(body.taken_at or now, now),
        uploaded_by=actor.id,
    )

    try:
        async with resources.database.begin() as db_session:
            actor = await begin_write(db_session, claims, idempotency_key)
            await require_upload_allowed(db_session, actor, body)
            await insert_record(db_session, photo)
            await record_photo_activity(db_session, actor, Action.CREATE, photo)
    except (ApiError, ReplayedRequestError):
        # After any other error the commit may have succeeded, so remove_orphaned_files decides.
        await asyncio.to_thread(resources.photo_storage.remove_photos, [storage_key])
        raise
    return photo
