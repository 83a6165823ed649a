from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel, Field

from vezne.activity.models import Action, Entity
from vezne.appointments.models import AppointmentKind, AppointmentStatus
from vezne.appointments.schemas import ReminderMinutes
from vezne.base_schema import ResponseSchema
from vezne.members.models import MemberRole
from vezne.money import Currency, PaymentMethod, TransactionType
from vezne.pagination import PageParams
from vezne.patches import OMITTED
from vezne.photos.models import PhotoOwnerType


class LoggedValues(BaseModel):
    """A record's values before or after a write. Only its entity's logged fields are present."""

    type: TransactionType = OMITTED
    amount: str = OMITTED
    currency: Currency = OMITTED
    payment_method: PaymentMethod = OMITTED
    occurred_at: datetime = OMITTED
    operation_label: str | None = OMITTED
    note: str | None = OMITTED
    admin_only: bool = OMITTED
    patient_id: UUID | None = OMITTED
    charge_id: UUID | None = OMITTED
    applied_amount: str | None = OMITTED
    kind: AppointmentKind = OMITTED
    status: AppointmentStatus = OMITTED
    starts_at: datetime = OMITTED
    ends_at: datetime = OMITTED
    reminder_minutes: ReminderMinutes = OMITTED
    label: str = OMITTED
    active: bool = OMITTED
    role: MemberRole = OMITTED
    name: str = OMITTED
    default_currency: Currency = OMITTED
    enabled_currencies: list[Currency] = OMITTED
    time_zone: str = OMITTED
    start_date: date = OMITTED
    end_date: date = OMITTED


class ActivityEventRead(ResponseSchema):
    """Names are resolved when the event is read. That of a deleted patient or account is null."""

    id: int
    at: datetime
    actor_id: UUID | None
    actor_name: str | None
    action: Action
    entity: Entity
    entity_id: UUID
    summary: str
    changed_fields: list[str]
    old_values: LoggedValues | None
    new_values: LoggedValues | None
    patient_id: UUID | None
    patient_name: str | None
    old_patient_name: str | None = Field(description="Set if the event changed patient_id.")
    charge_currency: Currency | None = Field(description="Set if the event changed applied_amount.")
    old_charge_currency: Currency | None
    member_name: str | None = Field(description="The name of entity_id, if entity is member.")
    owner_type: PhotoOwnerType | None
    owner_id: UUID | None
    is_record_deleted: bool = Field(
        description="Whether the record, or a photo's owner, is deleted now."
    )


class ActivityEventFilters(PageParams):
    actor_id: UUID | None = None
    automatic: bool = Field(default=False, description="Only the events without an actor.")
    entity: Entity | None = None
    entity_id: UUID | None = Field(
        default=None, description="The events of this record and of its photos."
    )
