from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Enum, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from vezne.base_model import ClinicScoped, build_foreign_key, get_current_time, list_enum_values
from vezne.money import Currency
from vezne.photos.models import PhotoOwnerType


class Action(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    DELETE = auto()


class Entity(StrEnum):
    TRANSACTION = auto()
    PATIENT = auto()
    APPOINTMENT = auto()
    CHARGE = auto()
    PHOTO = auto()
    SHORTCUT = auto()
    RECURRING_RULE = auto()
    MEMBER = auto()
    CLINIC = auto()
    EXPORT = auto()


class ActivityEvent(ClinicScoped):
    """Append-only: the request role has no UPDATE or DELETE privilege on this table."""

    __tablename__ = "activity_events"
    __table_args__ = (
        build_foreign_key("actor_id", "members"),
        Index(None, "clinic_id", "actor_id", "id"),
        Index(None, "clinic_id", "entity", "id"),
        Index(None, "clinic_id", "entity_id", "id"),
        Index(None, "clinic_id", "owner_id", postgresql_where="owner_id IS NOT NULL"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Null when a job or the operator acted.
    actor_id: Mapped[UUID | None]
    action: Mapped[Action]
    # Stored as text: under a row policy, PostgreSQL uses no index for an enum comparison.
    entity: Mapped[Entity] = mapped_column(
        Enum(Entity, native_enum=False, length=32, values_callable=list_enum_values)
    )
    entity_id: Mapped[UUID]
    # The record's label at the time, or an export's kind. Never a person's name.
    summary: Mapped[str] = mapped_column(default="")
    changed_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    old_values: Mapped[dict[str, Any] | None]
    new_values: Mapped[dict[str, Any] | None]
    # The patient whose name the log resolves when it is read.
    patient_id: Mapped[UUID | None]
    # For a photo's event, the record that the photo belongs to.
    owner_type: Mapped[PhotoOwnerType | None]
    owner_id: Mapped[UUID | None]
    at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Not stored: activity.queries resolves these when the log is read.
    actor_name: Mapped[str | None] = query_expression()
    patient_name: Mapped[str | None] = query_expression()
    old_patient_name: Mapped[str | None] = query_expression()
    charge_currency: Mapped[Currency | None] = query_expression()
    old_charge_currency: Mapped[Currency | None] = query_expression()
    member_name: Mapped[str | None] = query_expression()
    is_record_deleted: Mapped[bool] = query_expression()
