"""Photo files in the server's private directory."""

import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from vezne.photos.images import EncodedPhoto


def write_synced_file(path: Path, content: bytes) -> None:
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def sync_directory(directory: Path) -> None:
    """Make directory's entries durable. Syncing a new file does not sync its name."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class PhotoStorage:
    """Every method except get_path blocks on disk I/O, so call it in a thread."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def get_path(self, storage_key: str, *, is_thumbnail: bool = False) -> Path:
        """storage_key has the form `<clinic_id>/<random name>`."""
        suffix = ".thumbnail.jpg" if is_thumbnail else ".jpg"
        return self._root_directory / f"{storage_key}{suffix}"

    def write_photo(self, clinic_id: UUID, photo: EncodedPhoto) -> str:
        """Sync both files to disk and return their storage key. An OSError leaves neither."""
        storage_key = f"{clinic_id}/{uuid4().hex}"
        directory = self._get_clinic_directory(clinic_id)
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        try:
            write_synced_file(self.get_path(storage_key), photo.content)
            write_synced_file(
                self.get_path(storage_key, is_thumbnail=True), photo.thumbnail_content
            )
            sync_directory(directory)
            sync_directory(self._root_directory)
        except OSError:
            self.remove_photos([storage_key])
            raise
        return storage_key

    def list_storage_keys(self, clinic_id: UUID, modified_before: datetime) -> set[str]:
        storage_keys = set()
        for path in self._get_clinic_directory(clinic_id).glob("*.jpg"):
            # A request or another worker's job may remove the file during the scan.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    storage_keys.add(f"{clinic_id}/{path.name.partition('.')[0]}")
        return storage_keys

    def remove_photos(self, storage_keys: Iterable[str]) -> None:
        for storage_key in storage_keys:
            self.get_path(storage_key).unlink(missing_ok=True)
            self.get_path(storage_key, is_thumbnail=True).unlink(missing_ok=True)

    def remove_clinic(self, clinic_id: UUID) -> None:
        directory = self._get_clinic_directory(clinic_id)
        if directory.exists():
            shutil.rmtree(directory)

    def _get_clinic_directory(self, clinic_id: UUID) -> Path:
        return self._root_directory / str(clinic_id)
