from datetime import date
from itertools import islice
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.base_schema import Instant
from vezne.errors import InvalidInputError
from vezne.members.models import Member
from vezne.pagination import Keyset, Page, PageParams, fetch_page
from vezne.patches import apply_changes, get_changes, require_no_conflict
from vezne.periods import get_period_start
from vezne.records import find_record, get_record, insert_record
from vezne.recurring_rules.generation import generate_rule_transactions
from vezne.recurring_rules.models import Frequency, RecurringRule
from vezne.recurring_rules.schemas import (
    RecurringRuleCreate,
    RecurringRulePatch,
    RecurringRuleRead,
    RulePreview,
    RulePreviewParams,
)

MAX_PAST_OCCURRENCES = 600
PREVIEW_DATE_COUNT = 3

OLDEST_FIRST = Keyset(
    (RecurringRule.created_at, RecurringRule.id), TypeAdapter(tuple[Instant, UUID])
)


def validate_schedule(rule: RecurringRule) -> None:
    if rule.frequency is Frequency.WEEKLY and rule.day_of_period > 7:
        raise InvalidInputError(
            "day_of_period of a weekly rule must be from 1 to 7.", field="day_of_period", limit=7
        )
    if rule.end_date is not None and rule.end_date < rule.start_date:
        raise InvalidInputError(
            f"end_date must not be before start_date {rule.start_date}.", field="end_date"
        )


async def list_rules(db_session: AsyncSession, params: PageParams) -> Page[RecurringRuleRead]:
    query = select(RecurringRule)
    return await fetch_page(db_session, query, OLDEST_FIRST, params, RecurringRuleRead)


async def create_rule(
    db_session: AsyncSession, actor: Member, body: RecurringRuleCreate
) -> RecurringRule:
    """Insert the rule and generate the occurrences that are already due."""
    rule = RecurringRule(clinic_id=actor.clinic_id, **body.model_dump())
    validate_schedule(rule)
    due_count = len(rule.list_due_dates(actor.clinic.get_today()))
    if due_count > MAX_PAST_OCCURRENCES:
        raise InvalidInputError(
            f"start_date gives {due_count} past occurrences; the limit is {MAX_PAST_OCCURRENCES}.",
            field="start_date",
            limit=MAX_PAST_OCCURRENCES,
        )
    await insert_record(db_session, rule)
    await record_activity(db_session, actor, Action.CREATE, rule)
    await generate_rule_transactions(db_session, actor.clinic, rule)
    return rule


async def update_rule(
    db_session: AsyncSession, actor: Member, rule_id: UUID, patch: RecurringRulePatch
) -> RecurringRule:
    """Apply patch. It can make the current period's occurrence due, but no earlier one."""
    rule = await get_record(db_session, RecurringRule, rule_id)
    require_no_conflict(rule, patch, RecurringRuleRead, field_group=("type", "amount", "currency"))
    # Occurrences that the job has not reached yet were due with the old values.
    await generate_rule_transactions(db_session, actor.clinic, rule)

    previous_values = apply_changes(rule, get_changes(patch))
    validate_schedule(rule)
    today = actor.clinic.get_today()
    if "active" in previous_values and rule.active:
        rule.skip_occurrences_before(today)
    if "day_of_period" in previous_values or "end_date" in previous_values:
        rule.skip_occurrences_before(get_period_start(rule.period, today))
    await record_activity(db_session, actor, Action.UPDATE, rule, previous_values)
    await generate_rule_transactions(db_session, actor.clinic, rule)
    return rule


async def delete_rule(db_session: AsyncSession, actor: Member, rule_id: UUID) -> None:
    """Delete the rule. Its transactions stay, without recurring_rule_id."""
    if rule := await find_record(db_session, RecurringRule, rule_id):
        await record_activity(db_session, actor, Action.DELETE, rule)
        await db_session.delete(rule)


async def preview_rule(
    db_session: AsyncSession, params: RulePreviewParams, today: date
) -> RulePreview:
    """Return what saving the schedule would generate. Nothing is stored."""
    draft = RecurringRule(**params.model_dump(exclude={"rule_id"}), active=True)
    validate_schedule(draft)
    if params.rule_id is not None:
        stored_rule = await get_record(db_session, RecurringRule, params.rule_id)
        draft.active = stored_rule.active
        draft.last_generated = stored_rule.last_generated
        draft.resumed_on = stored_rule.resumed_on
        draft.skip_occurrences_before(get_period_start(draft.period, today))
    future_dates = (pending for pending in draft.iterate_pending_dates() if pending > today)
    return RulePreview(
        due_count=len(draft.list_due_dates(today)),
        max_due_count=MAX_PAST_OCCURRENCES,
        next_dates=list(islice(future_dates, PREVIEW_DATE_COUNT)),
    )
