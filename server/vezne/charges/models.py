from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Index,
    ScalarSelect,
    Text,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from vezne.base_model import ClinicRecord, build_foreign_key, build_optional_link, get_current_time
from vezne.money import Currency, TransactionType
from vezne.photos.models import PhotoOwnerType, select_photo_count
from vezne.transactions.models import Transaction

UNSIGNED_COVERED_AMOUNT = func.coalesce(Transaction.applied_amount, Transaction.amount)
# What a transaction pays of its charge, in the charge's currency. A refund is negative.
COVERED_AMOUNT = case(
    (Transaction.type == TransactionType.INCOME, UNSIGNED_COVERED_AMOUNT),
    else_=-UNSIGNED_COVERED_AMOUNT,
)


def select_over_payments(
    charge: type[ClinicRecord], aggregate: ColumnElement[Any]
) -> ScalarSelect[Any]:
    return (
        select(aggregate)
        .where(
            Transaction.clinic_id == charge.clinic_id,
            Transaction.charge_id == charge.id,
            Transaction.deleted_at.is_(None),
        )
        .correlate_except(Transaction)
        .scalar_subquery()
    )


class Charge(ClinicRecord):
    """A price agreed with a patient. It is not income; transactions pay it."""

    __tablename__ = "charges"
    __table_args__ = (
        build_foreign_key("created_by", "members"),
        build_foreign_key("patient_id", "patients", ondelete="CASCADE"),
        build_optional_link("shortcut_id", "shortcuts"),
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "clinic_id", "patient_id"),
    )

    patient_id: Mapped[UUID]
    shortcut_id: Mapped[UUID | None]
    label: Mapped[str]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    note: Mapped[str | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def photo_count(cls) -> Mapped[int]:
        return column_property(select_photo_count(cls, PhotoOwnerType.CHARGE))

    @declared_attr
    @classmethod
    def paid_amount(cls) -> Mapped[Decimal]:
        """Payments minus refunds, in the charge's currency."""
        return column_property(
            select_over_payments(cls, func.coalesce(func.sum(COVERED_AMOUNT), 0))
        )

    @declared_attr
    @classmethod
    def payments(cls) -> Mapped[dict[str, Any]]:
        """COVERED_AMOUNT as a decimal string, by transaction id."""
        amounts_by_id = func.jsonb_object_agg(Transaction.id, cast(COVERED_AMOUNT, Text))
        amounts_or_empty = func.coalesce(amounts_by_id, func.jsonb_build_object(), type_=JSONB)
        return column_property(select_over_payments(cls, amounts_or_empty))

    @property
    def balance(self) -> Decimal:
        return self.amount - self.paid_amount
