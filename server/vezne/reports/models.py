from sqlalchemy import Column, Date, ForeignKey, Integer, Numeric, Table, UniqueConstraint, Uuid

from vezne.base_model import Base
from vezne.transactions.models import Transaction

GROUP_COLUMNS = Transaction.__table__.c[
    "currency",
    "type",
    "payment_method",
    "operation_key",
    "operation_label",
    "created_by",
    "admin_only",
]

# The sums of the transactions that are not deleted, per month and combination of GROUP_COLUMNS.
# Only the trigger update_monthly_totals writes to it.
monthly_totals = Table(
    "monthly_totals",
    Base.metadata,
    Column("clinic_id", Uuid, ForeignKey("clinics.id", ondelete="CASCADE"), nullable=False),
    # The first date of the month.
    Column("local_date", Date, nullable=False),
    *(Column(column.name, column.type, nullable=column.nullable) for column in GROUP_COLUMNS),
    Column("amount", Numeric(20, 2), nullable=False),
    Column("transaction_count", Integer, nullable=False),
    UniqueConstraint(
        "clinic_id",
        "local_date",
        *GROUP_COLUMNS.keys(),
        name="monthly_totals_key",
        postgresql_nulls_not_distinct=True,
    ),
)
