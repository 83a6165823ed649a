from calendar import monthrange
from collections.abc import Iterator
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from itertools import takewhile
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from vezne.base_model import ClinicRecord, ClinicScoped, build_foreign_key, get_current_time
from vezne.money import Currency, PaymentMethod, TransactionType
from vezne.periods import Period, add_periods, get_period_start


class Frequency(StrEnum):
    WEEKLY = auto()
    MONTHLY = auto()
    YEARLY = auto()


FREQUENCY_PERIODS = {
    Frequency.WEEKLY: Period.WEEK,
    Frequency.MONTHLY: Period.MONTH,
    Frequency.YEARLY: Period.YEAR,
}


class RecurringRule(ClinicRecord):
    __tablename__ = "recurring_rules"

    label: Mapped[str]
    type: Mapped[TransactionType]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    payment_method: Mapped[PaymentMethod]
    frequency: Mapped[Frequency]
    # The ISO weekday for a weekly rule, otherwise the day of the month.
    day_of_period: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    # The date of the latest generated occurrence.
    last_generated: Mapped[date | None]
    # Set when a pause ends or the schedule is edited. Earlier occurrences are not back-filled.
    resumed_on: Mapped[date | None]
    active: Mapped[bool] = mapped_column(default=True)
    admin_only: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def period(self) -> Period:
        return FREQUENCY_PERIODS[self.frequency]

    @property
    def next_date(self) -> date | None:
        return next(self.iterate_pending_dates(), None) if self.active else None

    def get_occurrence_date(self, period_start: date) -> date:
        """A day that the month lacks becomes the month's last day."""
        if self.frequency is Frequency.WEEKLY:
            year, week, _ = period_start.isocalendar()
            return date.fromisocalendar(year, week, self.day_of_period)
        month = self.start_date.month if self.frequency is Frequency.YEARLY else period_start.month
        _, day_count = monthrange(period_start.year, month)
        return date(period_start.year, month, min(self.day_of_period, day_count))

    def iterate_pending_dates(self) -> Iterator[date]:
        """Yield the date of each occurrence still to generate. Infinite without an end_date."""
        first_date = max(self.start_date, self.resumed_on or date.min)
        period_start = get_period_start(self.period, first_date)
        if self.last_generated is not None:
            generated_period_start = get_period_start(self.period, self.last_generated)
            period_start = max(period_start, add_periods(self.period, generated_period_start, 1))
        while (occurrence := self.get_occurrence_date(period_start)) <= (self.end_date or date.max):
            if occurrence >= first_date:
                yield occurrence
            period_start = add_periods(self.period, period_start, 1)

    def list_due_dates(self, today: date) -> list[date]:
        if not self.active:
            return []
        return list(takewhile(lambda pending: pending <= today, self.iterate_pending_dates()))

    def skip_occurrences_before(self, first_date: date) -> None:
        self.resumed_on = max(first_date, self.resumed_on or date.min)


class RuleOccurrence(ClinicScoped):
    """Claims one period of a rule. It outlives edits and deletion of the generated transaction."""

    __tablename__ = "rule_occurrences"
    __table_args__ = (build_foreign_key("rule_id", "recurring_rules", ondelete="CASCADE"),)

    rule_id: Mapped[UUID] = mapped_column(primary_key=True)
    period_start: Mapped[date] = mapped_column(primary_key=True)
