"""Photo files in the server's private directory."""

from collections.abc import Iterable
from pathlib import Path


class PhotoStorage:
    """Every method blocks on disk I/O, so call it in a thread."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def get_path(self, storage_key: str, *, is_thumbnail: bool = False) -> Path:
        """storage_key has the form `<clinic_id>/<random name>`."""
        suffix = ".thumbnail.jpg" if is_thumbnail else ".jpg"
        return self._root_directory / f"{storage_key}{suffix}"

    def remove_photos(self, storage_keys: Iterable[str]) -> None:
        for storage_key in storage_keys:
            self.get_path(storage_key).unlink(missing_ok=True)
            self.get_path(storage_key, is_thumbnail=True).unlink(missing_ok=True)
