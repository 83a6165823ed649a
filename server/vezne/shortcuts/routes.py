from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.auth.dependencies import AdminWriter, Reader
from vezne.pagination import Page, PageParams
from vezne.records import get_record
from vezne.resources import DbSession
from vezne.shortcuts import service
from vezne.shortcuts.models import Shortcut
from vezne.shortcuts.schemas import ShortcutCreate, ShortcutOrder, ShortcutPatch, ShortcutRead

router = APIRouter(prefix="/shortcuts", tags=["shortcuts"])


@router.get("")
async def list_shortcuts(
    db_session: DbSession, _actor: Reader, params: Annotated[PageParams, Query()]
) -> Page[ShortcutRead]:
    return await service.list_shortcuts(db_session, params)


@router.post("", status_code=201, response_model=ShortcutRead)
async def create_shortcut(
    db_session: DbSession, actor: AdminWriter, body: ShortcutCreate
) -> Shortcut:
    return await service.create_shortcut(db_session, actor, body)


@router.put("/order", status_code=204)
async def reorder_shortcuts(db_session: DbSession, actor: AdminWriter, body: ShortcutOrder) -> None:
    await service.reorder_shortcuts(db_session, actor, body.shortcut_ids)


@router.get("/{shortcut_id}", response_model=ShortcutRead)
async def get_shortcut(db_session: DbSession, _actor: Reader, shortcut_id: UUID) -> Shortcut:
    return await get_record(db_session, Shortcut, shortcut_id)


@router.patch("/{shortcut_id}", response_model=ShortcutRead)
async def update_shortcut(
    db_session: DbSession, actor: AdminWriter, shortcut_id: UUID, patch: ShortcutPatch
) -> Shortcut:
    return await service.update_shortcut(db_session, actor, shortcut_id, patch)


@router.delete("/{shortcut_id}", status_code=204)
async def delete_shortcut(db_session: DbSession, actor: AdminWriter, shortcut_id: UUID) -> None:
    await service.delete_shortcut(db_session, actor, shortcut_id)
