from datetime import date
from itertools import islice

import pytest

from vezne.recurring_rules.models import Frequency, RecurringRule


def list_pending_dates(frequency, day_of_period, **iso_dates):
    dates = {field: date.fromisoformat(value) for field, value in iso_dates.items()}
    rule = RecurringRule(frequency=Frequency(frequency), day_of_period=day_of_period, **dates)
    return [pending.isoformat() for pending in islice(rule.iterate_pending_dates(), 4)]


@pytest.mark.parametrize(
    ("frequency", "day_of_period", "start_date", "expected"),
    [
        ("monthly", 31, "2027-01-01", ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]),
        ("monthly", 31, "2028-01-01", ["2028-01-31", "2028-02-29", "2028-03-31", "2028-04-30"]),
        ("monthly", 12, "2027-11-12", ["2027-11-12", "2027-12-12", "2028-01-12", "2028-02-12"]),
        ("monthly", 12, "2027-01-13", ["2027-02-12", "2027-03-12", "2027-04-12", "2027-05-12"]),
        ("weekly", 1, "2026-12-23", ["2026-12-28", "2027-01-04", "2027-01-11", "2027-01-18"]),
        ("weekly", 7, "2027-01-01", ["2027-01-03", "2027-01-10", "2027-01-17", "2027-01-24"]),
        ("yearly", 29, "2027-02-01", ["2027-02-28", "2028-02-29", "2029-02-28", "2030-02-28"]),
        ("yearly", 5, "2027-06-20", ["2028-06-05", "2029-06-05", "2030-06-05", "2031-06-05"]),
    ],
)
def test_occurrence_dates(frequency, day_of_period, start_date, expected):
    assert list_pending_dates(frequency, day_of_period, start_date=start_date) == expected


def test_end_date_is_inclusive():
    dates = list_pending_dates("monthly", 12, start_date="2027-01-01", end_date="2027-02-12")

    assert dates == ["2027-01-12", "2027-02-12"]
