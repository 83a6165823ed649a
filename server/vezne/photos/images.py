"""Decodes an upload and encodes it again: upright, bounded in size and without metadata."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from vezne.errors import ErrorCode, InvalidInputError, StorageUnavailableError

MAX_PIXEL_COUNT = 25_000_000
# The memory that resampling needs grows with an edge's length, whatever the pixel count.
MAX_SOURCE_EDGE = 30_000
PHOTO_EDGE = 2048
THUMBNAIL_EDGE = 512
JPEG_QUALITY = 85
STRIP_HEIGHT = 128

# Decoding one image can take 200 MB, so each worker process decodes one at a time.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")

Size = tuple[int, int]


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def build_size_error(max_pixel_count: int) -> InvalidInputError:
    return InvalidInputError(
        f"file exceeds {max_pixel_count} pixels, or {MAX_SOURCE_EDGE} pixels on one edge.",
        ErrorCode.IMAGE_TOO_LARGE,
        field="file",
        limit=max_pixel_count,
    )


def validate_size(source: Image.Image) -> None:
    # Decoding the fourth channel of CMYK, which no camera produces, needs more memory per pixel.
    max_pixel_count = MAX_PIXEL_COUNT // 2 if source.mode == "CMYK" else MAX_PIXEL_COUNT
    if source.width * source.height > max_pixel_count or max(source.size) > MAX_SOURCE_EDGE:
        raise build_size_error(max_pixel_count)


def fit_size(size: Size, max_edge: int) -> Size:
    """Scale size down until its long edge is at most max_edge. It is never scaled up."""
    scale = min(1, max_edge / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def resize_to_rgb(source: Image.Image, size: Size) -> Image.Image:
    """Return a new image of the given size, without source's metadata. Transparency turns white."""
    # Converting and narrowing strip by strip avoids full-size copies of source.
    narrowed = Image.new("RGB", (size[0], source.height), "white")
    for top in range(0, source.height, STRIP_HEIGHT):
        strip = source.crop((0, top, source.width, min(top + STRIP_HEIGHT, source.height)))
        strip = strip.convert("RGBA").resize((size[0], strip.height), Image.Resampling.LANCZOS)
        narrowed.paste(strip, (0, top), mask=strip)
    return narrowed.resize(size, Image.Resampling.LANCZOS)


def decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=("JPEG", "PNG")) as source:
        validate_size(source)
        size = fit_size(source.size, PHOTO_EDGE)
        # Lets the JPEG decoder produce a reduced image directly.
        source.draft("RGB", size)
        image = resize_to_rgb(source, size)
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        if source.mode == "RGB":
            # Without its color profile, a wide-gamut photo shows wrong skin tones.
            image.info["icc_profile"] = source.info.get("icc_profile")
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def encode_photo(image: Image.Image) -> EncodedPhoto:
    thumbnail = image.resize(fit_size(image.size, THUMBNAIL_EDGE), reducing_gap=2)
    return EncodedPhoto(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


async def transcode_upload(file: BinaryIO) -> EncodedPhoto:
    """Raises InvalidInputError unless file is a complete JPEG or PNG image within the limits."""
    try:
        return await asyncio.get_running_loop().run_in_executor(
            IMAGE_EXECUTOR, lambda: encode_photo(decode_image(file))
        )
    except Image.DecompressionBombError as error:
        raise build_size_error(MAX_PIXEL_COUNT) from error
    except (OSError, SyntaxError, ValueError, struct.error) as error:
        # Pillow's own OSErrors have no errno. One that has is from the upload's temporary file.
        if isinstance(error, OSError) and error.errno is not None:
            raise StorageUnavailableError from error
        raise InvalidInputError(
            "file is not a complete JPEG or PNG image.", ErrorCode.INVALID_IMAGE, field="file"
        ) from error
