from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.members.models import Member
from vezne.pagination import Keyset, Page, PageParams, fetch_page
from vezne.patches import apply_changes, get_changes, require_no_conflict
from vezne.records import find_record, get_record, insert_record
from vezne.shortcuts.models import Shortcut
from vezne.shortcuts.schemas import ShortcutCreate, ShortcutPatch, ShortcutRead

GRID_ORDER = Keyset(
    (Shortcut.sort, Shortcut.id), TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**31)], UUID])
)


async def list_shortcuts(db_session: AsyncSession, params: PageParams) -> Page[ShortcutRead]:
    return await fetch_page(db_session, select(Shortcut), GRID_ORDER, params, ShortcutRead)


async def create_shortcut(
    db_session: AsyncSession, actor: Member, body: ShortcutCreate
) -> Shortcut:
    shortcut = Shortcut(clinic_id=actor.clinic_id, **body.model_dump())
    if body.sort is None:
        last_sort = await db_session.scalar(select(func.max(Shortcut.sort)))
        shortcut.sort = 0 if last_sort is None else last_sort + 1
    await insert_record(db_session, shortcut)
    await record_activity(db_session, actor, Action.CREATE, shortcut)
    return shortcut


async def update_shortcut(
    db_session: AsyncSession, actor: Member, shortcut_id: UUID, patch: ShortcutPatch
) -> Shortcut:
    shortcut = await get_record(db_session, Shortcut, shortcut_id)
    require_no_conflict(shortcut, patch, ShortcutRead, field_group=("type", "amount", "currency"))
    previous_values = apply_changes(shortcut, get_changes(patch))
    await record_activity(db_session, actor, Action.UPDATE, shortcut, previous_values)
    return shortcut


async def reorder_shortcuts(
    db_session: AsyncSession, actor: Member, shortcut_ids: list[UUID]
) -> None:
    """Renumber the shortcuts and log one event, for the shortcut that moved farthest."""
    old_order = list(await db_session.scalars(select(Shortcut).order_by(*GRID_ORDER.columns)))
    positions = {shortcut_id: index for index, shortcut_id in enumerate(shortcut_ids)}
    new_order = sorted(old_order, key=lambda item: positions.get(item.id, len(shortcut_ids)))
    if new_order == old_order:
        return
    new_indexes = {shortcut: index for index, shortcut in enumerate(new_order)}
    distances = [abs(new_indexes[shortcut] - index) for index, shortcut in enumerate(old_order)]
    moved = old_order[distances.index(max(distances))]
    await record_activity(db_session, actor, Action.UPDATE, moved, {"sort": moved.sort})
    for shortcut, index in new_indexes.items():
        shortcut.sort = index


async def delete_shortcut(db_session: AsyncSession, actor: Member, shortcut_id: UUID) -> None:
    if shortcut := await find_record(db_session, Shortcut, shortcut_id):
        await record_activity(db_session, actor, Action.DELETE, shortcut)
        await db_session.delete(shortcut)
