from datetime import datetime
from typing import Literal
from uuid import UUID

from vezne.appointments.models import AppointmentKind, AppointmentStatus
from vezne.base_schema import ClinicDate, Instant, Note, RequestSchema, ResponseSchema
from vezne.pagination import PageParams
from vezne.patches import OMITTED

ReminderMinutes = Literal[0, 15, 60, 1440]


class AppointmentCreate(RequestSchema):
    id: UUID
    kind: AppointmentKind
    starts_at: Instant
    ends_at: Instant
    status: AppointmentStatus = AppointmentStatus.SCHEDULED
    patient_id: UUID | None = None
    note: Note | None = None
    reminder_minutes: ReminderMinutes = 60


class AppointmentFields(RequestSchema):
    kind: AppointmentKind = OMITTED
    starts_at: Instant = OMITTED
    ends_at: Instant = OMITTED
    status: AppointmentStatus = OMITTED
    patient_id: UUID | None = OMITTED
    note: Note | None = OMITTED
    reminder_minutes: ReminderMinutes = OMITTED


class AppointmentPatch(AppointmentFields):
    expected_values: AppointmentFields | None = None


class AppointmentRead(ResponseSchema):
    id: UUID
    kind: AppointmentKind
    starts_at: datetime
    ends_at: datetime
    status: AppointmentStatus
    patient_id: UUID | None
    patient_name: str | None
    note: str | None
    reminder_minutes: ReminderMinutes
    photo_count: int
    created_by: UUID
    created_at: datetime


class AppointmentFilters(PageParams):
    start_date: ClinicDate | None = None
    end_date: ClinicDate | None = None
    patient_id: UUID | None = None
