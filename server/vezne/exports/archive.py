"""Streams files from disk as a ZIP archive, without building the archive first."""

from collections.abc import Iterator, Mapping
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from sqlalchemy import func

from vezne.photos.models import Photo

CHUNK_SIZE = 256 * 1024

PHOTO_ENTRY_NAME = func.format(
    "photos/%s/%s/%s.jpg", Photo.owner_type, Photo.owner_id, Photo.id
).label("file")


class OutputBuffer:
    """A file that cannot seek, so ZipFile never rewrites bytes that it has written."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, content: bytes, /) -> int:
        self._content += content
        return len(content)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def take_content(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


def stream_archive(paths_by_entry_name: Mapping[str, Path]) -> Iterator[bytes]:
    """Yield the archive in chunks. Each step blocks on disk I/O, so iterate in a thread."""
    output = OutputBuffer()
    with ZipFile(output, "w") as archive:
        for entry_name, path in paths_by_entry_name.items():
            try:
                entry_info = ZipInfo.from_file(path, entry_name, strict_timestamps=False)
                source = path.open("rb")
            except FileNotFoundError:
                # The photo was deleted after the download started.
                continue
            # JPEG files too: a streaming ZIP reader cannot find the end of an uncompressed entry.
            entry_info.compress_type = ZIP_DEFLATED
            with source, archive.open(entry_info, "w") as entry:
                while chunk := source.read(CHUNK_SIZE):
                    entry.write(chunk)
                    yield output.take_content()
    yield output.take_content()
