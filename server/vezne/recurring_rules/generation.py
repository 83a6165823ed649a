"""Turns a rule's due occurrences into transactions."""

from datetime import date, datetime, time
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import build_event, store_event
from vezne.clinics.models import Clinic
from vezne.periods import get_period_start
from vezne.recurring_rules.models import RecurringRule, RuleOccurrence
from vezne.transactions.models import Transaction

OCCURRENCE_TIME = time(hour=12)

CLAIM_PERIODS = (
    insert(RuleOccurrence).on_conflict_do_nothing().returning(RuleOccurrence.period_start)
)


def build_transaction(clinic: Clinic, rule: RecurringRule, due_date: date) -> Transaction:
    transaction = Transaction(
        clinic_id=clinic.id,
        id=uuid4(),
        type=rule.type,
        amount=rule.amount,
        currency=rule.currency,
        payment_method=rule.payment_method,
        occurred_at=datetime.combine(due_date, OCCURRENCE_TIME, clinic.zone_info),
        operation_label=rule.label,
        admin_only=rule.admin_only,
        recurring_rule_id=rule.id,
    )
    transaction.update_derived_columns(clinic)
    return transaction


async def claim_due_dates(db_session: AsyncSession, rule: RecurringRule, today: date) -> list[date]:
    """Mark the due occurrences as generated, and return those whose period was not yet claimed."""
    due_dates = rule.list_due_dates(today)
    if not due_dates:
        return []
    rule.last_generated = due_dates[-1]
    dates_by_period = {get_period_start(rule.period, due_date): due_date for due_date in due_dates}
    occurrences = [
        {"clinic_id": rule.clinic_id, "rule_id": rule.id, "period_start": period_start}
        for period_start in dates_by_period
    ]
    claimed_periods = await db_session.scalars(CLAIM_PERIODS, occurrences)
    return sorted(dates_by_period[period_start] for period_start in claimed_periods)


async def generate_rule_transactions(
    db_session: AsyncSession, clinic: Clinic, rule: RecurringRule
) -> None:
    """Insert and log a transaction for each occurrence of rule that is due, up to today."""
    due_dates = await claim_due_dates(db_session, rule, clinic.get_today())
    if not due_dates:
        return
    transactions = [build_transaction(clinic, rule, due_date) for due_date in due_dates]
    events = [build_event(None, Action.CREATE, transaction) for transaction in transactions]
    # Only the last event is published: one live event makes a phone refetch all transactions.
    db_session.add_all([*transactions, *events[:-1]])
    await store_event(db_session, events[-1], admin_only=rule.admin_only)
