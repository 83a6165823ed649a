from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from vezne.base_model import Base, ClinicRecord, build_foreign_key, get_current_time


class SignInCode(Base):
    """A pre-login table: only the routing role uses it. Old rows feed the rate limits."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_hash: Mapped[str] = mapped_column(index=True)
    client_ip_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    # Identifies the registration that used the code, so that it alone can be repeated.
    registration_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class AuthSession(ClinicRecord):
    """One signed-in device. Ending the session deletes the row."""

    __tablename__ = "auth_sessions"
    __table_args__ = (
        build_foreign_key("member_id", "members", ondelete="CASCADE"),
        Index(None, "clinic_id", "member_id"),
    )

    member_id: Mapped[UUID]
    device_name: Mapped[str | None]
    # The generation of the newest refresh token that has been used.
    used_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class IdempotencyKey(ClinicRecord):
    """The key of a stored write. It never expires, because a phone's queue never does."""

    __tablename__ = "idempotency_keys"
