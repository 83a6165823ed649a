import secrets
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vezne.base_model import ClinicRecord, get_current_time
from vezne.clinics.models import Clinic


class MemberRole(StrEnum):
    ADMIN = auto()
    ASSISTANT = auto()


class Locale(StrEnum):
    TR = auto()
    EN = auto()


class ThemePreference(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class Member(ClinicRecord):
    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("clinic_id", "email"),)

    auth_subject: Mapped[str] = mapped_column(default=lambda: secrets.token_urlsafe(24))
    # name and email are null after account deletion. The row stays as the author of its records.
    name: Mapped[str | None]
    email: Mapped[str | None] = mapped_column(index=True)
    role: Mapped[MemberRole]
    active: Mapped[bool] = mapped_column(default=True)
    locale: Mapped[Locale]
    theme: Mapped[ThemePreference] = mapped_column(default=ThemePreference.SYSTEM)
    has_signed_in: Mapped[bool] = mapped_column(default=False)
    invitation_failed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    clinic: Mapped[Clinic] = relationship(lazy="raise_on_sql")

    @property
    def is_admin(self) -> bool:
        return self.role is MemberRole.ADMIN
