"""The filtered, paginated list of transactions."""

import re
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.base_schema import Instant
from vezne.clinics.models import Clinic
from vezne.money import AMOUNT_PATTERN
from vezne.pagination import Keyset, Page, fetch_page
from vezne.patients.models import Patient
from vezne.search import split_search_terms
from vezne.transactions.models import Transaction, build_operation_key
from vezne.transactions.schemas import TransactionFilters, TransactionRead

NEWEST_FIRST = Keyset(
    (Transaction.occurred_at, Transaction.id), TypeAdapter(tuple[Instant, UUID]), descending=True
)

GROUP_SEPARATORS = re.compile(r"[.,](?=[0-9]{3})")

EQUALITY_FILTERS = {
    "type",
    "currency",
    "payment_method",
    "created_by",
    "patient_id",
    "charge_id",
    "recurring_rule_id",
}


def parse_amount_term(term: str) -> Decimal | None:
    """Read a search term as an amount in either language: "1500", "1,500.50" or "1.500,50"."""
    decimal = GROUP_SEPARATORS.sub("", term).replace(",", ".")
    return Decimal(decimal) if re.fullmatch(AMOUNT_PATTERN, decimal) else None


def build_search_condition(term: str) -> ColumnElement[bool]:
    has_text = Transaction.search_text.contains(term, autoescape=True)
    amount = parse_amount_term(term)
    if amount is not None:
        # Patients are not searched for a number, because their search_text has phone numbers.
        return or_(has_text, Transaction.amount == amount)
    patient_ids = select(Patient.id).where(Patient.search_text.contains(term, autoescape=True))
    return or_(has_text, Transaction.patient_id.in_(patient_ids))


async def list_transactions(
    db_session: AsyncSession, clinic: Clinic, filters: TransactionFilters
) -> Page[TransactionRead]:
    query = (
        select(Transaction)
        .where(Transaction.deleted_at.is_(None))
        .filter_by(**filters.model_dump(include=EQUALITY_FILTERS, exclude_none=True))
    )
    if filters.start_date is not None:
        query = query.where(Transaction.occurred_at >= clinic.get_day_start(filters.start_date))
    if filters.end_date is not None:
        next_day_start = clinic.get_day_start(filters.end_date + timedelta(days=1))
        query = query.where(Transaction.occurred_at < next_day_start)
    if filters.automatic:
        query = query.where(Transaction.created_by.is_(None))
    if filters.operation_label is not None:
        query = query.filter_by(operation_key=build_operation_key(filters.operation_label))
    for term in split_search_terms(filters.q or ""):
        query = query.where(build_search_condition(term))
    return await fetch_page(db_session, query, NEWEST_FIRST, filters, TransactionRead)
