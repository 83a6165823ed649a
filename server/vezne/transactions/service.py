from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.auth.permissions import require_admin, require_author_or_admin
from vezne.base_model import get_current_time
from vezne.errors import NotFoundError
from vezne.members.models import Member
from vezne.notifications.service import notify_new_transaction
from vezne.patches import FieldValues, apply_changes, get_changes, require_no_conflict
from vezne.records import get_record, insert_record
from vezne.transactions.links import resolve_links
from vezne.transactions.models import Transaction
from vezne.transactions.schemas import (
    TransactionCreate,
    TransactionFields,
    TransactionPatch,
    TransactionRead,
)

MONEY_FIELDS = ("type", "amount", "currency", "applied_amount")


async def record_transaction_activity(
    db_session: AsyncSession,
    actor: Member | None,
    action: Action,
    transaction: Transaction,
    previous_values: FieldValues | None = None,
) -> None:
    # Assistants get the live event of the update that hides a transaction, so that they refetch.
    admin_only = transaction.admin_only and "admin_only" not in (previous_values or {})
    await record_activity(
        db_session, actor, action, transaction, previous_values, admin_only=admin_only
    )


async def get_transaction(
    db_session: AsyncSession, transaction_id: UUID, *, include_deleted: bool = False
) -> Transaction:
    transaction = await get_record(db_session, Transaction, transaction_id)
    if transaction.deleted_at is not None and not include_deleted:
        raise NotFoundError(f"Transaction {transaction_id} is deleted.")
    return transaction


async def create_transaction(
    db_session: AsyncSession, actor: Member, body: TransactionCreate
) -> Transaction:
    if body.admin_only:
        require_admin(actor)
    values = await resolve_links(db_session, body.model_dump())
    transaction = Transaction(clinic_id=actor.clinic_id, created_by=actor.id, **values)
    transaction.update_derived_columns(actor.clinic)
    await insert_record(db_session, transaction)
    await record_transaction_activity(db_session, actor, Action.CREATE, transaction)
    await notify_new_transaction(db_session, actor, transaction)
    if transaction.patient_id is None:
        # Spares the most frequent write a query for two values that are known.
        transaction.patient_name, transaction.photo_count = None, 0
    else:
        await db_session.refresh(transaction)
    return transaction


async def update_transaction(
    db_session: AsyncSession, actor: Member, transaction_id: UUID, patch: TransactionPatch
) -> Transaction:
    transaction = await get_transaction(db_session, transaction_id)
    require_author_or_admin(actor, transaction.created_by)
    if patch.admin_only:
        require_admin(actor)
    require_no_conflict(transaction, patch, TransactionRead, field_group=MONEY_FIELDS)

    changes = get_changes(patch)
    values = {field: getattr(transaction, field) for field in TransactionFields.model_fields}
    if changes.get("patient_id", transaction.patient_id) != transaction.patient_id:
        values["charge_id"] = None
    values = await resolve_links(db_session, values | changes)
    previous_values = apply_changes(transaction, values)
    transaction.update_derived_columns(actor.clinic)
    await record_transaction_activity(
        db_session, actor, Action.UPDATE, transaction, previous_values
    )
    await db_session.refresh(transaction)
    return transaction


async def delete_transaction(db_session: AsyncSession, actor: Member, transaction_id: UUID) -> None:
    """Set deleted_at. The row stays, so that an administrator can restore it."""
    transaction = await get_record(db_session, Transaction, transaction_id)
    require_author_or_admin(actor, transaction.created_by)
    if transaction.deleted_at is None:
        transaction.deleted_at = get_current_time()
        await record_transaction_activity(db_session, actor, Action.DELETE, transaction)


async def restore_transaction(
    db_session: AsyncSession, actor: Member, transaction_id: UUID
) -> Transaction:
    """Undo a deletion. It is logged as an update of the field deleted_at."""
    transaction = await get_record(db_session, Transaction, transaction_id)
    previous_values = apply_changes(transaction, {"deleted_at": None})
    await record_transaction_activity(
        db_session, actor, Action.UPDATE, transaction, previous_values
    )
    await db_session.refresh(transaction)
    return transaction
