from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from vezne.base_model import ClinicScoped, build_foreign_key, get_current_time
from vezne.members.models import Member
from vezne.shortcuts.models import Shortcut
from vezne.transactions.models import Transaction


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
        Index(
            "notifications_unread_index",
            "clinic_id",
            "member_id",
            "id",
            postgresql_where="read_at IS NULL",
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    member_id: Mapped[UUID]
    type: Mapped[NotificationType]
    actor_id: Mapped[UUID | None] = mapped_column()
    # The transaction or the appointment that the notification opens.
    entity_id: Mapped[UUID | None] = mapped_column()
    # The values from which the app renders the text. Never a person's name.
    parameters: Mapped[dict[str, Any]]
    # Lets a job claim a reminder or a summary exactly once.
    deduplication_key: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def actor_name(cls) -> Mapped[str | None]:
        return column_property(
            select(Member.name)
            .where(Member.clinic_id == cls.clinic_id, Member.id == cls.actor_id)
            .correlate_except(Member)
            .scalar_subquery()
        )

    @declared_attr
    @classmethod
    def shortcut_label(cls) -> Mapped[str | None]:
        """Names the operation in place of operation_label, where staff may type a patient name."""
        return column_property(
            select(Shortcut.label)
            .join_from(Transaction, Shortcut)
            .where(Transaction.clinic_id == cls.clinic_id, Transaction.id == cls.entity_id)
            .correlate_except(Transaction, Shortcut)
            .scalar_subquery()
        )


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
