from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vezne.base_model import ClinicScoped, build_foreign_key, get_current_time


class NotificationType(StrEnum):
    """Each value is also the name of a NotificationPreferences column."""

    NEW_TRANSACTION = auto()
    END_OF_DAY = auto()
    SCHEDULE_CHANGE = auto()
    REMINDERS = auto()


class Notification(ClinicScoped):
    __tablename__ = "notifications"
    __table_args__ = (
        build_foreign_key("member_id", "members", ondelete="CASCADE"),
        build_foreign_key("actor_id", "members"),
        UniqueConstraint("clinic_id", "member_id", "deduplication_key"),
        Index(None, "clinic_id", "member_id", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    member_id: Mapped[UUID]
    type: Mapped[NotificationType]
    actor_id: Mapped[UUID | None]
    # The transaction or the appointment that the notification opens.
    entity_id: Mapped[UUID | None]
    # The values from which the text is rendered when it is read. Never a person's name.
    parameters: Mapped[dict[str, Any]]
    # Lets a job claim a reminder or a summary exactly once.
    deduplication_key: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]


class NotificationPreferences(ClinicScoped):
    __tablename__ = "notification_preferences"
    __table_args__ = (build_foreign_key("member_id", "members", ondelete="CASCADE"),)

    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    new_transaction: Mapped[bool] = mapped_column(default=True)
    end_of_day: Mapped[bool] = mapped_column(default=True)
    schedule_change: Mapped[bool] = mapped_column(default=True)
    reminders: Mapped[bool] = mapped_column(default=True)


class DeviceToken(ClinicScoped):
    """One per auth session, and deleted with it."""

    __tablename__ = "device_tokens"
    __table_args__ = (
        build_foreign_key("auth_session_id", "auth_sessions", ondelete="CASCADE"),
        build_foreign_key("member_id", "members", ondelete="CASCADE"),
    )

    auth_session_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID]
    token: Mapped[str]
    platform: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
