from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from vezne.base_model import build_foreign_key, build_optional_link, get_current_time
from vezne.patients.models import PatientLinkedRecord
from vezne.photos.models import PhotoOwnerType, select_photo_count

MAX_DURATION_HOURS = 24


class AppointmentKind(StrEnum):
    SURGERY = auto()
    CONSULTATION = auto()


class AppointmentStatus(StrEnum):
    SCHEDULED = auto()
    COMPLETED = auto()
    NO_SHOW = auto()
    CANCELLED = auto()


class Appointment(PatientLinkedRecord):
    __tablename__ = "appointments"
    __table_args__ = (
        build_foreign_key("created_by", "members"),
        build_optional_link("patient_id", "patients"),
        CheckConstraint("ends_at > starts_at", name="positive_duration"),
        Index(None, "clinic_id", "starts_at", "id"),
        Index(None, "clinic_id", "patient_id", "starts_at"),
    )

    kind: Mapped[AppointmentKind]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.SCHEDULED)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    note: Mapped[str | None]
    reminder_minutes: Mapped[int]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def photo_count(cls) -> Mapped[int]:
        return column_property(select_photo_count(cls, PhotoOwnerType.APPOINTMENT))
