from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.auth.dependencies import AdminReader, AdminWriter
from vezne.pagination import Page, PageParams
from vezne.records import get_record
from vezne.recurring_rules import service
from vezne.recurring_rules.models import RecurringRule
from vezne.recurring_rules.schemas import (
    RecurringRuleCreate,
    RecurringRulePatch,
    RecurringRuleRead,
    RulePreview,
    RulePreviewParams,
)
from vezne.resources import DbSession

router = APIRouter(prefix="/recurring-rules", tags=["recurring-rules"])


@router.get("")
async def list_recurring_rules(
    db_session: DbSession, _actor: AdminReader, params: Annotated[PageParams, Query()]
) -> Page[RecurringRuleRead]:
    return await service.list_rules(db_session, params)


@router.post("", status_code=201, response_model=RecurringRuleRead)
async def create_recurring_rule(
    db_session: DbSession, actor: AdminWriter, body: RecurringRuleCreate
) -> RecurringRule:
    return await service.create_rule(db_session, actor, body)


@router.get("/preview")
async def preview_recurring_rule(
    db_session: DbSession, actor: AdminReader, params: Annotated[RulePreviewParams, Query()]
) -> RulePreview:
    return await service.preview_rule(db_session, params, actor.clinic.get_today())


@router.get("/{rule_id}", response_model=RecurringRuleRead)
async def get_recurring_rule(
    db_session: DbSession, _actor: AdminReader, rule_id: UUID
) -> RecurringRule:
    return await get_record(db_session, RecurringRule, rule_id)


@router.patch("/{rule_id}", response_model=RecurringRuleRead)
async def update_recurring_rule(
    db_session: DbSession, actor: AdminWriter, rule_id: UUID, patch: RecurringRulePatch
) -> RecurringRule:
    return await service.update_rule(db_session, actor, rule_id, patch)


@router.delete("/{rule_id}", status_code=204)
async def delete_recurring_rule(db_session: DbSession, actor: AdminWriter, rule_id: UUID) -> None:
    await service.delete_rule(db_session, actor, rule_id)
