from datetime import date, datetime
from uuid import UUID

from vezne.base_schema import (
    ClinicalNotes,
    ClinicDate,
    Email,
    Name,
    Phone,
    RequestSchema,
    ResponseSchema,
)
from vezne.patches import OMITTED


class PatientFields(RequestSchema):
    full_name: Name = OMITTED
    phone: Phone | None = OMITTED
    email: Email | None = OMITTED
    country: Name | None = OMITTED
    birth_date: ClinicDate | None = OMITTED
    clinical_notes: ClinicalNotes = OMITTED


class PatientCreate(PatientFields):
    id: UUID
    full_name: Name
    clinical_notes: ClinicalNotes = ""


class PatientPatch(PatientFields):
    expected_values: PatientFields | None = None


class PatientRead(ResponseSchema):
    id: UUID
    full_name: str
    phone: str | None
    email: str | None
    country: str | None
    birth_date: date | None
    clinical_notes: str
    photo_count: int
    created_by: UUID
    created_at: datetime
    updated_at: datetime
