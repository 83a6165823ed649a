"""A notification carries values, not text. The app renders it in its member's language."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from vezne.appointments.models import AppointmentKind
from vezne.base_schema import RequestSchema, ResponseSchema, Storable
from vezne.money import Currency, PaymentMethod, Total, TransactionType
from vezne.notifications.models import NotificationType
from vezne.pagination import PageParams
from vezne.patches import OMITTED

# The bound is JavaScript's largest safe integer, which also fits the bigint column.
NotificationId = Annotated[int, Field(ge=0, le=2**53 - 1)]


class ScheduleChange(StrEnum):
    CREATED = auto()
    MOVED = auto()
    UPDATED = auto()
    DELETED = auto()
    # These three have the values of the AppointmentStatus that the appointment changed to.
    COMPLETED = auto()
    NO_SHOW = auto()
    CANCELLED = auto()


class TransactionParameters(ResponseSchema):
    type: TransactionType
    amount: Total
    currency: Currency
    payment_method: PaymentMethod


class AppointmentParameters(ResponseSchema):
    kind: AppointmentKind
    starts_at: datetime
    ends_at: datetime


class ScheduleChangeParameters(AppointmentParameters):
    change: ScheduleChange


class ReminderParameters(AppointmentParameters):
    reminder_minutes: int


class EndOfDayParameters(ResponseSchema):
    date: date


class EndOfDayTotals(ResponseSchema):
    currency: Currency
    income: Total
    expense: Total
    net: Total


class BaseNotification(ResponseSchema):
    id: int
    created_at: datetime
    read_at: datetime | None


class TransactionNotification(BaseNotification):
    type: Literal[NotificationType.NEW_TRANSACTION]
    entity_id: UUID
    actor_name: str | None
    shortcut_label: str | None
    parameters: TransactionParameters


class ScheduleChangeNotification(BaseNotification):
    type: Literal[NotificationType.SCHEDULE_CHANGE]
    entity_id: UUID
    actor_name: str | None
    parameters: ScheduleChangeParameters


class ReminderNotification(BaseNotification):
    type: Literal[NotificationType.REMINDERS]
    entity_id: UUID
    parameters: ReminderParameters


class EndOfDayNotification(BaseNotification):
    type: Literal[NotificationType.END_OF_DAY]
    parameters: EndOfDayParameters
    totals: list[EndOfDayTotals] = Field(default_factory=list)


AnyNotification = Annotated[
    TransactionNotification
    | ScheduleChangeNotification
    | ReminderNotification
    | EndOfDayNotification,
    Field(discriminator="type"),
]


class NotificationRead(RootModel[AnyNotification]):
    pass


class NotificationFilters(PageParams):
    unread: bool = False
    after_id: NotificationId = 0


class NotificationRange(RequestSchema):
    """The caller's notifications from first_id to last_id, inclusive."""

    first_id: NotificationId = 0
    last_id: NotificationId


class NotificationPreferencesRead(ResponseSchema):
    new_transaction: bool
    end_of_day: bool
    schedule_change: bool
    reminders: bool


class NotificationPreferencesFields(RequestSchema):
    new_transaction: bool = OMITTED
    end_of_day: bool = OMITTED
    schedule_change: bool = OMITTED
    reminders: bool = OMITTED


class NotificationPreferencesPatch(NotificationPreferencesFields):
    expected_values: NotificationPreferencesFields | None = None


class DeviceTokenRegistration(RequestSchema):
    token: Annotated[str, StringConstraints(min_length=1, max_length=500), Storable]
    platform: Annotated[str, StringConstraints(min_length=1, max_length=20), Storable]
