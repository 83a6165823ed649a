from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from vezne.auth.schemas import Code
from vezne.base_schema import Email, Name, RequestSchema, ResponseSchema
from vezne.clinics.models import ClinicStatus
from vezne.members.models import Locale
from vezne.money import Currency
from vezne.patches import OMITTED

# The two excluded names are files of the host's database that phones do not know.
TIME_ZONES = available_timezones() - {"Factory", "localtime"}


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("time_zone must be an IANA time zone name")
    return time_zone


def sort_currencies(currencies: list[Currency]) -> list[Currency]:
    return [currency for currency in Currency if currency in currencies]


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
CurrencyList = Annotated[list[Currency], Field(min_length=1), AfterValidator(sort_currencies)]


class ClinicRegistration(RequestSchema):
    id: UUID
    name: Name
    admin_name: Name
    email: Email
    code: Code
    default_currency: Currency
    locale: Locale = Locale.EN
    device_name: Name | None = None


class ClinicFields(RequestSchema):
    name: Name = OMITTED
    default_currency: Currency = OMITTED
    enabled_currencies: CurrencyList = OMITTED
    time_zone: TimeZone = OMITTED


class ClinicPatch(ClinicFields):
    expected_values: ClinicFields | None = None


class ClinicRead(ResponseSchema):
    id: UUID
    name: str
    default_currency: Currency
    enabled_currencies: list[Currency]
    time_zone: str
    status: ClinicStatus
    trial_ends_at: datetime
    created_at: datetime


class TimeZoneRead(ResponseSchema):
    id: str
    city: str
    country: str


class TimeZoneCatalog(ResponseSchema):
    time_zones: list[TimeZoneRead]
