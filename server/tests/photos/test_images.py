from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from tests.photos.support import build_jpeg, encode_image
from vezne.errors import InvalidInputError
from vezne.photos.images import transcode_upload


async def transcode_image(content):
    return Image.open(BytesIO((await transcode_upload(BytesIO(content))).content))


async def get_refusal_code(content):
    """Return the error code with which content is refused, or None if it is accepted."""
    try:
        await transcode_upload(BytesIO(content))
    except InvalidInputError as error:
        return error.body.code
    return None


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = "Private model"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (41.0, 0.0, 30.0)
    return exif


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((800, 600), (800, 600)),
        ((2048, 1536), (2048, 1536)),
        ((4000, 3000), (2048, 1536)),
        ((3000, 4000), (1536, 2048)),
        ((9000, 1), (2048, 1)),
    ],
)
async def test_long_edge_is_reduced_to_2048_and_never_enlarged(size, expected_size):
    image = await transcode_image(build_jpeg(size))

    assert image.size == expected_size


@pytest.mark.parametrize(
    ("size", "expected_size"), [((800, 600), (512, 384)), ((80, 60), (80, 60))]
)
async def test_thumbnail_keeps_the_proportions_and_is_never_enlarged(size, expected_size):
    photo = await transcode_upload(BytesIO(build_jpeg(size)))

    assert Image.open(BytesIO(photo.thumbnail_content)).size == expected_size


@pytest.mark.parametrize(
    ("orientation", "expected_box"),
    [
        (1, (0, 0, 16, 16)),
        (2, (48, 0, 64, 16)),
        (3, (48, 16, 64, 32)),
        (6, (16, 0, 32, 16)),
        (8, (0, 48, 16, 64)),
    ],
)
async def test_exif_orientation_is_applied_to_the_pixels(orientation, expected_box):
    source = Image.new("RGB", (64, 32), "black")
    source.paste("white", (0, 0, 16, 16))

    image = await transcode_image(encode_image(source, exif=build_exif(orientation)))

    assert image.convert("1", dither=Image.Dither.NONE).getbbox() == expected_box


async def test_exif_gps_xmp_and_comment_are_removed():
    content = build_jpeg(exif=build_exif(), comment="Private comment", xmp=b"<x>Private</x>")

    photo = await transcode_upload(BytesIO(content))

    assert b"Exif" not in photo.content + photo.thumbnail_content
    assert b"Private" not in photo.content + photo.thumbnail_content


async def test_color_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = await transcode_image(build_jpeg(icc_profile=profile))

    assert image.info["icc_profile"] == profile


async def test_transparency_turns_white():
    image = await transcode_image(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("L", "JPEG"), ("CMYK", "JPEG"), ("1", "PNG"), ("P", "PNG"), ("LA", "PNG"), ("I;16", "PNG")],
)
async def test_every_color_mode_becomes_an_rgb_jpeg(mode, image_format):
    image = await transcode_image(encode_image(Image.new(mode, (8, 8)), image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="not an image"),
        pytest.param(build_jpeg((800, 600))[:3000], id="truncated JPEG"),
        pytest.param(
            encode_image(Image.effect_noise((80, 60), 50), "PNG")[:999], id="truncated PNG"
        ),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="unsupported format"),
    ],
)
async def test_undecodable_file_is_an_invalid_image(content):
    assert await get_refusal_code(content) == "invalid_image"


@pytest.mark.parametrize("size", [(5001, 5000), (30_001, 1), (20_000, 20_000)])
async def test_image_over_the_pixel_limits_is_too_large(size):
    assert await get_refusal_code(encode_image(Image.new("1", size), "PNG")) == "image_too_large"


async def test_cmyk_image_has_half_the_pixel_limit():
    assert (
        await get_refusal_code(encode_image(Image.new("CMYK", (5000, 2501)))) == "image_too_large"
    )


@pytest.mark.filterwarnings("ignore:Corrupt EXIF data")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@settings(deadline=None, derandomize=True)
@given(changes=st.dictionaries(st.integers(0, 200), st.integers(0, 255), min_size=1, max_size=4))
async def test_damaged_header_is_accepted_or_refused_but_never_an_error(image_format, changes):
    content = bytearray(encode_image(Image.new("RGB", (8, 8)), image_format, exif=build_exif(6)))
    for index, value in changes.items():
        content[index % len(content)] = value

    assert await get_refusal_code(content) in (None, "invalid_image", "image_too_large")
