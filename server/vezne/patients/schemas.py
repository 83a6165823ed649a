from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vezne.base_schema import (
    ClinicalNotes,
    ClinicDate,
    Email,
    Name,
    Phone,
    RequestSchema,
    ResponseSchema,
    SearchQuery,
)
from vezne.pagination import PageParams
from vezne.patches import OMITTED

# The id of the clinic's latest activity event.
Revision = Annotated[int, Field(ge=0, lt=2**53)]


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
    last_active_at: datetime


class PatientOrder(StrEnum):
    NAME = auto()
    RECENT = auto()


class PatientFilters(PageParams):
    q: SearchQuery | None = Field(default=None, description="Any part of the name or the phone.")
    order: PatientOrder = Field(
        default=PatientOrder.NAME,
        description="Turkish alphabetical order, or descending last_active_at.",
    )
    balance_due: bool = Field(default=False, description="Only those with an unpaid charge.")


class PatientChanges(ResponseSchema):
    revision: int = Field(description="The since_revision of the next request.")
    patient_count: int
    changed_patients: list[PatientRead] | None = Field(
        default=None,
        description="Null if the caller must reload the list: since_revision is missing or"
        " unknown, or too many patients changed.",
    )
    deleted_ids: list[UUID] = Field(default_factory=list)
