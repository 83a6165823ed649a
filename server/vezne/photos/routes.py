import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response

from vezne.auth.dependencies import Claims, IdempotencyKeyHeader, Reader, Writer
from vezne.auth.tokens import AccessClaims
from vezne.errors import NotFoundError
from vezne.pagination import Page
from vezne.photos import service, uploads
from vezne.photos.models import Photo
from vezne.photos.schemas import (
    PhotoCreate,
    PhotoFileReference,
    PhotoFilters,
    PhotoMetadata,
    PhotoRead,
    PhotoUrl,
)
from vezne.records import get_record
from vezne.resources import AppResources, DbSession, Resources
from vezne.signed_urls import SignedToken, UrlSigner

router = APIRouter(prefix="/photos", tags=["photos"])

PHOTO_URL_SIGNER = UrlSigner("/photos/file", PhotoFileReference)


class JpegResponse(Response):
    media_type = "image/jpeg"


def add_thumbnail_url(
    resources: Resources, claims: AccessClaims, photo: PhotoMetadata
) -> PhotoRead:
    reference = PhotoFileReference(photo_id=photo.id, is_thumbnail=True)
    thumbnail_url = PHOTO_URL_SIGNER.build_url(resources, claims, reference)
    return PhotoRead(**photo.model_dump(), thumbnail_url=thumbnail_url)


@router.get("")
async def list_photos(
    resources: AppResources,
    db_session: DbSession,
    _actor: Reader,
    claims: Claims,
    filters: Annotated[PhotoFilters, Query()],
) -> Page[PhotoRead]:
    page = await service.list_photos(db_session, filters)
    items = [add_thumbnail_url(resources, claims, photo) for photo in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


# Declares no Writer, which would hold the clinic's lock during the image work.
@router.post("", status_code=201)
async def create_photo(
    resources: AppResources,
    claims: Claims,
    body: Annotated[PhotoCreate, Form(media_type="multipart/form-data")],
    idempotency_key: IdempotencyKeyHeader = None,
) -> PhotoRead:
    photo = await uploads.create_photo(resources, claims, idempotency_key, body)
    return add_thumbnail_url(resources, claims, PhotoMetadata.model_validate(photo))


@router.get("/file", response_class=JpegResponse)
async def get_photo_file(
    resources: AppResources, db_session: DbSession, token: SignedToken
) -> JpegResponse:
    _member, reference = await PHOTO_URL_SIGNER.authenticate_token(resources, db_session, token)
    photo = await get_record(db_session, Photo, reference.photo_id)
    path = resources.photo_storage.get_path(photo.storage_key, is_thumbnail=reference.is_thumbnail)
    try:
        return JpegResponse(await asyncio.to_thread(path.read_bytes))
    except FileNotFoundError as error:
        raise NotFoundError(f"The file of photo {photo.id} does not exist.") from error


@router.get("/{photo_id}/url")
async def get_photo_url(
    resources: AppResources, db_session: DbSession, _actor: Reader, claims: Claims, photo_id: UUID
) -> PhotoUrl:
    photo = await get_record(db_session, Photo, photo_id)
    reference = PhotoFileReference(photo_id=photo.id, is_thumbnail=False)
    return PhotoUrl(url=PHOTO_URL_SIGNER.build_url(resources, claims, reference))


@router.delete("/{photo_id}", status_code=204)
async def delete_photo(
    resources: AppResources, db_session: DbSession, actor: Writer, photo_id: UUID
) -> None:
    await service.delete_photo(db_session, resources.photo_storage, actor, photo_id)
