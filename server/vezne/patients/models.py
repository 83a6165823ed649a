from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, Text, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from vezne.base_model import ClinicRecord, build_foreign_key, get_current_time
from vezne.patients.search import build_digit_search_text, build_name_search_text
from vezne.photos.models import PhotoOwnerType, select_photo_count


class Patient(ClinicRecord):
    __tablename__ = "patients"
    __table_args__ = (
        build_foreign_key("created_by", "members"),
        Index(
            None,
            "clinic_id",
            "full_name",
            "id",
            postgresql_include=["search_text", "search_digits", "last_active_at"],
        ),
        Index(None, "clinic_id", "last_active_at", "id"),
    )

    # Derived; see update_search_text. They come first because a scan decodes columns in order.
    search_text: Mapped[str]
    search_digits: Mapped[str]
    full_name: Mapped[str] = mapped_column(Text(collation="tr-x-icu"))
    phone: Mapped[str | None]
    email: Mapped[str | None]
    country: Mapped[str | None]
    birth_date: Mapped[date | None]
    clinical_notes: Mapped[str] = mapped_column(default="")
    # When the patient was last edited or linked to a transaction, appointment or charge.
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def photo_count(cls) -> Mapped[int]:
        return column_property(select_photo_count(cls, PhotoOwnerType.PATIENT))

    def update_search_text(self) -> None:
        """Call after setting full_name or phone."""
        self.search_text = build_name_search_text(self.full_name)
        self.search_digits = build_digit_search_text(self.full_name, self.phone)


class PatientLinkedRecord(ClinicRecord):
    """A record with an optional patient, whose name is read with it."""

    __abstract__ = True

    patient_id: Mapped[UUID | None] = mapped_column()

    @declared_attr
    @classmethod
    def patient_name(cls) -> Mapped[str | None]:
        return column_property(
            select(Patient.full_name)
            .where(Patient.clinic_id == cls.clinic_id, Patient.id == cls.patient_id)
            .correlate_except(Patient)
            .scalar_subquery()
        )
