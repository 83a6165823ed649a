from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from vezne.base_model import build_foreign_key, build_optional_link, get_current_time
from vezne.clinics.models import Clinic
from vezne.money import Currency, PaymentMethod, TransactionType
from vezne.patients.models import PatientLinkedRecord
from vezne.photos.models import PhotoOwnerType, select_photo_count
from vezne.search import build_search_text, fold_case

REPORT_COLUMNS = [
    "currency",
    "type",
    "amount",
    "payment_method",
    "operation_key",
    "operation_label",
    "created_by",
    "admin_only",
    "occurred_at",
]


def build_operation_key(operation_label: str | None) -> str:
    """Return one key for all labels that differ only in case or spacing."""
    return "".join(fold_case(operation_label or "").split())


def build_link_index(column: str) -> Index:
    return Index(None, "clinic_id", column, "occurred_at", postgresql_where=f"{column} IS NOT NULL")


class Transaction(PatientLinkedRecord):
    __tablename__ = "transactions"
    __table_args__ = (
        build_foreign_key("created_by", "members"),
        build_optional_link("patient_id", "patients"),
        build_optional_link("shortcut_id", "shortcuts"),
        build_optional_link("charge_id", "charges"),
        build_optional_link("recurring_rule_id", "recurring_rules"),
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "clinic_id", "occurred_at", "id", postgresql_where="deleted_at IS NULL"),
        Index(
            None,
            "clinic_id",
            "local_date",
            postgresql_include=REPORT_COLUMNS,
            postgresql_where="deleted_at IS NULL",
        ),
        build_link_index("patient_id"),
        build_link_index("shortcut_id"),
        build_link_index("charge_id"),
        build_link_index("recurring_rule_id"),
    )

    type: Mapped[TransactionType]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    payment_method: Mapped[PaymentMethod] = mapped_column(default=PaymentMethod.CASH)
    occurred_at: Mapped[datetime]
    operation_label: Mapped[str | None]
    note: Mapped[str | None]
    admin_only: Mapped[bool] = mapped_column(default=False)
    shortcut_id: Mapped[UUID | None]
    recurring_rule_id: Mapped[UUID | None]
    charge_id: Mapped[UUID | None]
    # The part of the charge that this covers, in the charge's currency, if the currencies differ.
    applied_amount: Mapped[Decimal | None]
    # Null for a transaction that a recurring rule generated.
    created_by: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]

    # Derived columns; see update_derived_columns.
    local_date: Mapped[date]
    operation_key: Mapped[str]
    search_text: Mapped[str]

    @declared_attr
    @classmethod
    def photo_count(cls) -> Mapped[int]:
        return column_property(select_photo_count(cls, PhotoOwnerType.TRANSACTION))

    def update_derived_columns(self, clinic: Clinic) -> None:
        """Call after setting occurred_at, operation_label or note."""
        self.local_date = clinic.get_local_date(self.occurred_at)
        self.operation_key = build_operation_key(self.operation_label)
        self.search_text = build_search_text(self.operation_label, self.note)
