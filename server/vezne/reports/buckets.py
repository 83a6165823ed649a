"""Divides a period into the buckets of its series."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from vezne.clinics.models import Clinic
from vezne.periods import Period, get_period_end


@dataclass(frozen=True)
class PeriodBuckets:
    start_date: date
    end_date: date
    # The first instant of each bucket, in the clinic's zone.
    starts: list[datetime]


def build_buckets(clinic: Clinic, period: Period, start_date: date) -> PeriodBuckets:
    """A day has 24 buckets even if the clocks change: one is then empty, or two hours long."""
    end_date = get_period_end(period, start_date)
    first_instant = clinic.get_day_start(start_date)
    match period:
        case Period.DAY:
            starts = [first_instant.replace(hour=hour) for hour in range(24)]
        case Period.WEEK | Period.MONTH:
            day_count = (end_date - start_date).days + 1
            starts = [first_instant + timedelta(days=offset) for offset in range(day_count)]
        case Period.YEAR:
            starts = [first_instant.replace(month=month) for month in range(1, 13)]
    return PeriodBuckets(start_date, end_date, starts)
