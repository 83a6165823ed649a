from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Computed, Enum
from sqlalchemy.orm import Mapped, mapped_column

from vezne.base_model import Base, get_current_time
from vezne.money import Currency


class ClinicStatus(StrEnum):
    TRIAL = auto()
    ACTIVE = auto()
    READ_ONLY = auto()


class Clinic(Base):
    __tablename__ = "clinics"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A copy of id, so that one row policy expression serves every table.
    clinic_id: Mapped[UUID] = mapped_column(Computed("id", persisted=True))
    name: Mapped[str]
    default_currency: Mapped[Currency]
    enabled_currencies: Mapped[list[Currency]] = mapped_column(
        ARRAY(Enum(Currency)), default=lambda: list(Currency)
    )
    time_zone: Mapped[str] = mapped_column(default="Europe/Istanbul")
    trial_ends_at: Mapped[datetime]
    stored_status: Mapped[ClinicStatus] = mapped_column("status", default=ClinicStatus.TRIAL)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def status(self) -> ClinicStatus:
        if self.stored_status is ClinicStatus.ACTIVE:
            return ClinicStatus.ACTIVE
        if get_current_time() > self.trial_ends_at:
            return ClinicStatus.READ_ONLY
        return ClinicStatus.TRIAL

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone_info).date()

    def get_today(self) -> date:
        return self.get_local_date(get_current_time())

    def get_day_start(self, local_date: date) -> datetime:
        return datetime.combine(local_date, time.min, self.zone_info)
