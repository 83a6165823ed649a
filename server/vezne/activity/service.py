"""Writes activity events and announces them as live events."""

from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import bindparam, func, insert
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action, ActivityEvent, Entity
from vezne.base_model import ClinicRecord
from vezne.clinics.models import Clinic
from vezne.members.models import Member
from vezne.patients.models import Patient
from vezne.photos.models import Photo, PhotoOwnerType
from vezne.realtime.schemas import ActivityMessage
from vezne.realtime.service import CHANNEL

# The fields whose values an event stores. Of any other field it stores only the name, because
# events cannot be erased: no person's name, contact detail or clinical text may be listed here.
LOGGED_FIELDS = {
    Entity.TRANSACTION: (
        "type",
        "amount",
        "currency",
        "payment_method",
        "occurred_at",
        "operation_label",
        "note",
        "admin_only",
        "patient_id",
        "charge_id",
        "applied_amount",
    ),
    Entity.PATIENT: (),
    Entity.APPOINTMENT: ("kind", "status", "starts_at", "ends_at", "reminder_minutes"),
    Entity.CHARGE: ("amount", "currency"),
    Entity.PHOTO: (),
    Entity.SHORTCUT: ("label", "type", "amount", "currency"),
    Entity.RECURRING_RULE: ("label", "type", "amount", "currency", "active"),
    Entity.MEMBER: ("role", "active"),
    Entity.CLINIC: ("name", "default_currency", "enabled_currencies", "time_zone"),
}

ADMIN_ONLY_ENTITIES = (Entity.RECURRING_RULE, Entity.EXPORT)

EVENTS_TABLE = ActivityEvent.metadata.tables[ActivityEvent.__tablename__]
# One statement without an ORM flush, because every write runs it.
INSERT_AND_PUBLISH = insert(EVENTS_TABLE).returning(func.pg_notify(CHANNEL, bindparam("payload")))


def get_patient_id(record: ClinicRecord | Clinic) -> UUID | None:
    if isinstance(record, Patient):
        return record.id
    if isinstance(record, Photo) and record.owner_type is PhotoOwnerType.PATIENT:
        return record.owner_id
    return getattr(record, "patient_id", None)


def build_event(
    actor: Member | None,
    action: Action,
    record: ClinicRecord | Clinic,
    previous_values: dict[str, Any] | None = None,
) -> ActivityEvent:
    entity = Entity(record.__tablename__.removesuffix("s"))
    previous_values = previous_values or {}
    new_values = {field: getattr(record, field) for field in LOGGED_FIELDS[entity]}
    old_values = {field: previous_values.get(field, value) for field, value in new_values.items()}
    return ActivityEvent(
        clinic_id=record.clinic_id,
        actor_id=actor.id if actor else None,
        action=action,
        entity=entity,
        entity_id=record.id,
        summary=new_values.get("label") or new_values.get("operation_label") or "",
        changed_fields=list(previous_values),
        old_values=None if action is Action.CREATE else to_jsonable_python(old_values),
        new_values=None if action is Action.DELETE else to_jsonable_python(new_values),
        patient_id=get_patient_id(record),
        owner_type=getattr(record, "owner_type", None),
        owner_id=getattr(record, "owner_id", None),
    )


async def store_event(
    db_session: AsyncSession, event: ActivityEvent, *, admin_only: bool = False
) -> None:
    """Insert event and publish its live event, to administrators alone if admin_only is set."""
    message = ActivityMessage(
        clinic_id=event.clinic_id,
        admin_only=admin_only or event.entity in ADMIN_ONLY_ENTITIES,
        action=event.action,
        entity=event.entity,
        entity_id=event.entity_id,
    )
    values = {name: value for name, value in vars(event).items() if name in EVENTS_TABLE.c}
    await db_session.execute(INSERT_AND_PUBLISH, values | {"payload": message.model_dump_json()})


async def record_activity(
    db_session: AsyncSession,
    actor: Member | None,
    action: Action,
    record: ClinicRecord | Clinic,
    previous_values: dict[str, Any] | None = None,
    *,
    admin_only: bool = False,
) -> None:
    """Log a write to record. An update passes the result of apply_changes as previous_values.

    An update that changed nothing is not logged.
    """
    if action is not Action.UPDATE or previous_values:
        event = build_event(actor, action, record, previous_values)
        await store_event(db_session, event, admin_only=admin_only)
