from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, ScalarSelect, func, select
from sqlalchemy.orm import Mapped, mapped_column

from vezne.base_model import ClinicRecord, build_foreign_key, get_current_time


class PhotoOwnerType(StrEnum):
    PATIENT = auto()
    TRANSACTION = auto()
    APPOINTMENT = auto()
    CHARGE = auto()


class Photo(ClinicRecord):
    """An uploaded photo. Pending and failed uploads exist only in a phone's queue."""

    __tablename__ = "photos"
    __table_args__ = (
        build_foreign_key("uploaded_by", "members"),
        Index(None, "clinic_id", "owner_id"),
    )

    owner_type: Mapped[PhotoOwnerType]
    owner_id: Mapped[UUID]
    storage_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    taken_at: Mapped[datetime] = mapped_column(default=get_current_time)
    uploaded_by: Mapped[UUID]


def select_photo_count(owner: type[ClinicRecord], owner_type: PhotoOwnerType) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(
            Photo.clinic_id == owner.clinic_id,
            Photo.owner_id == owner.id,
            Photo.owner_type == owner_type,
        )
        .correlate_except(Photo)
        .scalar_subquery()
    )
