"""Calendar periods. A period is identified by its first date; weeks start on Monday."""

from datetime import date, timedelta
from enum import StrEnum, auto


class Period(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    YEAR = auto()


def get_period_start(period: Period, local_date: date) -> date:
    """Return the first date of the period that contains local_date."""
    match period:
        case Period.DAY:
            return local_date
        case Period.WEEK:
            return local_date - timedelta(days=local_date.weekday())
        case Period.MONTH:
            return local_date.replace(day=1)
        case Period.YEAR:
            return local_date.replace(month=1, day=1)


def add_periods(period: Period, period_start: date, count: int) -> date:
    """Return the first date of the period that is count periods after the one at period_start."""
    match period:
        case Period.DAY:
            return period_start + timedelta(days=count)
        case Period.WEEK:
            return period_start + timedelta(weeks=count)
        case Period.MONTH:
            year_offset, month_index = divmod(period_start.month - 1 + count, 12)
            return date(period_start.year + year_offset, month_index + 1, 1)
        case Period.YEAR:
            return date(period_start.year + count, 1, 1)


def get_period_end(period: Period, period_start: date) -> date:
    """Return the last date of the period at period_start."""
    return add_periods(period, period_start, 1) - timedelta(days=1)
