import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from vezne.base_model import get_current_time
from vezne.photos.models import Photo
from vezne.resources import Resources

MIN_ORPHAN_AGE = timedelta(days=1)


async def remove_orphaned_files(resources: Resources, clinic_id: UUID) -> None:
    """Remove the files that a crash left without a row.

    It needs no lock: an upload commits long before its files are MIN_ORPHAN_AGE old.
    """
    storage = resources.photo_storage
    old_keys = await asyncio.to_thread(
        storage.list_storage_keys, clinic_id, get_current_time() - MIN_ORPHAN_AGE
    )
    async with resources.database.begin_for_clinic(clinic_id) as db_session:
        referenced_keys = set(await db_session.scalars(select(Photo.storage_key)))
    await asyncio.to_thread(storage.remove_photos, old_keys - referenced_keys)
