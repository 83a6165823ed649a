from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vezne.base_model import Base, ClinicRecord, build_foreign_key, get_current_time


class Passkey(ClinicRecord):
    __tablename__ = "passkeys"
    __table_args__ = (
        build_foreign_key("member_id", "members", ondelete="CASCADE"),
        UniqueConstraint("clinic_id", "credential_id"),
    )

    member_id: Mapped[UUID]
    name: Mapped[str | None]
    credential_id: Mapped[bytes] = mapped_column(index=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    """A pre-login table: only the routing role uses it. Using a challenge deletes its row."""

    __tablename__ = "passkey_challenges"

    challenge: Mapped[bytes] = mapped_column(primary_key=True)
    # The enrolling member's auth_subject, or null for a sign-in challenge.
    auth_subject: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
