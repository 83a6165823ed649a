from datetime import datetime
from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import BaseModel, Field

from vezne.base_schema import Instant, RequestSchema, ResponseSchema
from vezne.pagination import PageParams
from vezne.photos.models import PhotoOwnerType


class PhotoCreate(RequestSchema):
    id: UUID
    owner_type: PhotoOwnerType
    owner_id: UUID
    taken_at: Instant | None = Field(
        default=None, description="A missing or future value becomes the time of the upload."
    )
    file: UploadFile = Field(description="A JPEG or PNG image of at most 10 MB and 25 megapixels.")


class PhotoMetadata(ResponseSchema):
    id: UUID
    owner_type: PhotoOwnerType
    owner_id: UUID
    width: int
    height: int
    taken_at: datetime
    uploaded_by: UUID
    upload_state: Literal["uploaded"] = Field(
        default="uploaded", description="Pending and failed photos exist only in a phone's queue."
    )


class PhotoRead(PhotoMetadata):
    thumbnail_url: str = Field(description="A signed URL, valid for 5 minutes.")


class PhotoUrl(ResponseSchema):
    url: str = Field(description="A signed URL, valid for 5 minutes.")


class PhotoFilters(PageParams):
    owner_type: PhotoOwnerType | None = None
    owner_id: UUID | None = None
    patient_id: UUID | None = Field(
        default=None, description="The gallery: photos of the patient and of their appointments."
    )


class PhotoFileReference(BaseModel):
    """The payload of a photo's signed URL."""

    photo_id: UUID
    is_thumbnail: bool
