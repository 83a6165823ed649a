from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, case, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from vezne.base_model import ClinicRecord, build_foreign_key, build_optional_link, get_current_time
from vezne.money import Currency, TransactionType
from vezne.photos.models import PhotoOwnerType, select_photo_count
from vezne.transactions.models import Transaction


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
        covered_amount = func.coalesce(Transaction.applied_amount, Transaction.amount)
        signed_amount = case(
            (Transaction.type == TransactionType.INCOME, covered_amount), else_=-covered_amount
        )
        return column_property(
            select(func.coalesce(func.sum(signed_amount), 0))
            .where(
                Transaction.clinic_id == cls.clinic_id,
                Transaction.charge_id == cls.id,
                Transaction.deleted_at.is_(None),
            )
            .correlate_except(Transaction)
            .scalar_subquery()
        )

    @property
    def balance(self) -> Decimal:
        return self.amount - self.paid_amount
