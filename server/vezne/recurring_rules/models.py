from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from vezne.base_model import ClinicRecord, ClinicScoped, build_foreign_key, get_current_time
from vezne.money import Currency, PaymentMethod, TransactionType


class Frequency(StrEnum):
    WEEKLY = auto()
    MONTHLY = auto()
    YEARLY = auto()


class RecurringRule(ClinicRecord):
    __tablename__ = "recurring_rules"

    label: Mapped[str]
    type: Mapped[TransactionType]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    payment_method: Mapped[PaymentMethod]
    frequency: Mapped[Frequency]
    day_of_period: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    last_generated: Mapped[date | None]
    # The clinic date on which a pause last ended. Earlier occurrences are not back-filled.
    resumed_on: Mapped[date | None]
    active: Mapped[bool] = mapped_column(default=True)
    admin_only: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class RuleOccurrence(ClinicScoped):
    """Claims one period of a rule. It outlives edits and deletion of the generated transaction."""

    __tablename__ = "rule_occurrences"
    __table_args__ = (build_foreign_key("rule_id", "recurring_rules", ondelete="CASCADE"),)

    rule_id: Mapped[UUID] = mapped_column(primary_key=True)
    period_start: Mapped[date] = mapped_column(primary_key=True)
