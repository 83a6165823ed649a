from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vezne.auth.dependencies import AdminWriter, Reader, Writer
from vezne.pagination import Page
from vezne.resources import DbSession
from vezne.transactions import queries, service
from vezne.transactions.models import Transaction
from vezne.transactions.schemas import (
    TransactionCreate,
    TransactionFilters,
    TransactionPatch,
    TransactionRead,
)

router = APIRouter(prefix="/transactions", tags=["transactions"])


@router.get("")
async def list_transactions(
    db_session: DbSession, actor: Reader, filters: Annotated[TransactionFilters, Query()]
) -> Page[TransactionRead]:
    return await queries.list_transactions(db_session, actor.clinic, filters)


@router.post("", status_code=201, response_model=TransactionRead)
async def create_transaction(
    db_session: DbSession, actor: Writer, body: TransactionCreate
) -> Transaction:
    return await service.create_transaction(db_session, actor, body)


@router.get("/{transaction_id}", response_model=TransactionRead)
async def get_transaction(
    db_session: DbSession, _actor: Reader, transaction_id: UUID, include_deleted: bool = False
) -> Transaction:
    return await service.get_transaction(
        db_session, transaction_id, include_deleted=include_deleted
    )


@router.patch("/{transaction_id}", response_model=TransactionRead)
async def update_transaction(
    db_session: DbSession, actor: Writer, transaction_id: UUID, patch: TransactionPatch
) -> Transaction:
    return await service.update_transaction(db_session, actor, transaction_id, patch)


@router.delete("/{transaction_id}", status_code=204)
async def delete_transaction(db_session: DbSession, actor: Writer, transaction_id: UUID) -> None:
    await service.delete_transaction(db_session, actor, transaction_id)


@router.post("/{transaction_id}/restore", response_model=TransactionRead)
async def restore_transaction(
    db_session: DbSession, actor: AdminWriter, transaction_id: UUID
) -> Transaction:
    return await service.restore_transaction(db_session, actor, transaction_id)
