import asyncio
from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.database import run_after_commit
from vezne.photos.models import Photo, PhotoOwnerType
from vezne.photos.storage import PhotoStorage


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
    run_after_commit(
        db_session, partial(asyncio.to_thread, storage.remove_photos, storage_keys.all())
    )
