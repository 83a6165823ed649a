"""Builds images, and uploads and downloads photos through the API."""

from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(size=(80, 60), **options):
    return encode_image(Image.new("RGB", size, "teal"), **options)


async def post_photo(client, owner_type, owner, *, content=None, idempotency_key=None, **fields):
    return await client.post(
        "/photos",
        data={"id": str(uuid4()), "owner_type": owner_type, "owner_id": owner["id"], **fields},
        files={"file": ("photo.jpg", build_jpeg() if content is None else content, "image/jpeg")},
        headers={"Idempotency-Key": idempotency_key} if idempotency_key else {},
    )


async def create_photo(client, owner_type, owner, **options):
    response = await post_photo(client, owner_type, owner, **options)
    assert response.status_code == 201, response.text
    return response.json()


async def get_photo_url(client, photo):
    return (await client.get(f"/photos/{photo['id']}/url")).raise_for_status().json()["url"]


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).raise_for_status().content))


def get_error(response):
    return response.status_code, response.json()["code"]
