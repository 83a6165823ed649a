"""The filtered, paginated activity log. Row policies decide which events a role sees."""

from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    case,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from vezne.activity.models import ActivityEvent, Entity
from vezne.activity.schemas import ActivityEventFilters, ActivityEventRead
from vezne.appointments.models import Appointment
from vezne.base_model import ClinicRecord
from vezne.charges.models import Charge
from vezne.members.models import Member
from vezne.money import Currency
from vezne.pagination import Keyset, Page, fetch_page
from vezne.patients.models import Patient
from vezne.recurring_rules.models import RecurringRule
from vezne.shortcuts.models import Shortcut
from vezne.transactions.models import Transaction

EventId = Annotated[int, Field(ge=0, lt=2**63)]
NEWEST_FIRST = Keyset((ActivityEvent.id,), TypeAdapter(tuple[EventId]), descending=True)


def select_member_name(member_id: SQLColumnExpression[Any]) -> ScalarSelect[str | None]:
    return select(Member.name).where(Member.id == member_id).scalar_subquery()


def select_patient_name(patient_id: SQLColumnExpression[Any]) -> ScalarSelect[str]:
    return select(Patient.full_name).where(Patient.id == patient_id).scalar_subquery()


def select_charge_currency(charge_id: ColumnElement[Any]) -> ColumnElement[Currency | None]:
    """Select NULL unless the event changed applied_amount. charge_id is a JSON value."""
    currency = select(Charge.currency).where(Charge.id == cast(charge_id.astext, Uuid))
    has_changed_amount = any_(ActivityEvent.changed_fields) == "applied_amount"
    return case((has_changed_amount, currency.scalar_subquery()))


def build_deleted_condition() -> ColumnElement[bool]:
    record_entity = func.coalesce(cast(ActivityEvent.owner_type, Text), ActivityEvent.entity)
    # COALESCE is not leakproof, so under a row policy it would prevent the index lookups.
    record_id = case(
        (ActivityEvent.owner_id.is_(None), ActivityEvent.entity_id), else_=ActivityEvent.owner_id
    )

    def is_missing(
        model: type[ClinicRecord], *conditions: ColumnElement[bool]
    ) -> ColumnElement[bool]:
        # One index lookup per event. With NOT EXISTS, the planner may hash the whole table.
        found_id = select(model.id).where(model.id == record_id, *conditions).scalar_subquery()
        return found_id.is_(None)

    return case(
        {
            Entity.TRANSACTION.value: is_missing(Transaction, Transaction.deleted_at.is_(None)),
            Entity.PATIENT.value: is_missing(Patient),
            Entity.APPOINTMENT.value: is_missing(Appointment),
            Entity.CHARGE.value: is_missing(Charge),
            Entity.SHORTCUT.value: is_missing(Shortcut),
            Entity.RECURRING_RULE.value: is_missing(RecurringRule),
            Entity.MEMBER.value: is_missing(Member, Member.name.is_not(None)),
        },
        value=record_entity,
        else_=False,
    )


OLD_PATIENT_ID = cast(ActivityEvent.old_values["patient_id"].astext, Uuid)
HAS_CHANGED_PATIENT = any_(ActivityEvent.changed_fields) == "patient_id"

SELECT_EVENTS = select(ActivityEvent).options(
    with_expression(ActivityEvent.actor_name, select_member_name(ActivityEvent.actor_id)),
    with_expression(ActivityEvent.patient_name, select_patient_name(ActivityEvent.patient_id)),
    with_expression(
        ActivityEvent.old_patient_name,
        case((HAS_CHANGED_PATIENT, select_patient_name(OLD_PATIENT_ID))),
    ),
    with_expression(
        ActivityEvent.charge_currency, select_charge_currency(ActivityEvent.new_values["charge_id"])
    ),
    with_expression(
        ActivityEvent.old_charge_currency,
        select_charge_currency(ActivityEvent.old_values["charge_id"]),
    ),
    with_expression(
        ActivityEvent.member_name,
        case((ActivityEvent.entity == Entity.MEMBER, select_member_name(ActivityEvent.entity_id))),
    ),
    with_expression(ActivityEvent.is_record_deleted, build_deleted_condition()),
)


async def list_activity_events(
    db_session: AsyncSession, filters: ActivityEventFilters
) -> Page[ActivityEventRead]:
    query = SELECT_EVENTS.filter_by(
        **filters.model_dump(include={"actor_id", "entity"}, exclude_none=True)
    )
    if filters.automatic:
        query = query.where(ActivityEvent.actor_id.is_(None))
    if filters.entity_id is not None:
        query = query.where(
            or_(
                ActivityEvent.entity_id == filters.entity_id,
                ActivityEvent.owner_id == filters.entity_id,
            )
        )
    return await fetch_page(db_session, query, NEWEST_FIRST, filters, ActivityEventRead)
