"""Base classes and key helpers for the SQLAlchemy models."""

from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, ForeignKeyConstraint, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry


def get_current_time() -> datetime:
    return datetime.now(UTC)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "%(table_name)s_pkey",
                "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
                "uq": "%(table_name)s_%(column_0_N_name)s_key",
                "ck": "%(table_name)s_%(constraint_name)s_check",
                "ix": "%(table_name)s_%(column_0_N_name)s_index",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(12, 2),
            StrEnum: Enum(StrEnum, values_callable=list_enum_values),
            dict[str, Any]: JSONB(none_as_null=True),
        },
    )


class ClinicScoped(Base):
    """A row that belongs to one clinic. `clinic_id` leads its primary key."""

    __abstract__ = True

    clinic_id: Mapped[UUID] = mapped_column(
        ForeignKey("clinics.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


class ClinicRecord(ClinicScoped):
    """A row with the primary key (clinic_id, id). `id` alone is unique only within a clinic."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def build_foreign_key(column: str, table: str, ondelete: str | None = None) -> ForeignKeyConstraint:
    """Reference a row of the same clinic. A single-column key would accept any clinic's row."""
    return ForeignKeyConstraint(
        ["clinic_id", column], [f"{table}.clinic_id", f"{table}.id"], ondelete=ondelete
    )


def build_optional_link(column: str, table: str) -> ForeignKeyConstraint:
    """Like build_foreign_key, but deleting the referenced row clears `column`."""
    return build_foreign_key(column, table, ondelete=f"SET NULL ({column})")
