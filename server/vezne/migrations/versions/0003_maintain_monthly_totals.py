"""Keep monthly_totals equal to the transactions, and keep index-only scans fast."""

from alembic import op

revision = "0003"
down_revision = "0002"

GROUP_COLUMNS = (
    "currency",
    "type",
    "payment_method",
    "operation_key",
    "operation_label",
    "created_by",
    "admin_only",
)


def join_columns(prefix: str = "") -> str:
    return ", ".join(prefix + column for column in GROUP_COLUMNS)


def upgrade() -> None:
    # The function runs as the caller, so row policies apply. A trigger covers every write path,
    # including the bulk update after a change of time zone.
    op.execute(
        f"""
        CREATE FUNCTION update_monthly_totals() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP <> 'INSERT' AND OLD.deleted_at IS NULL THEN
                UPDATE monthly_totals
                SET amount = amount - OLD.amount, transaction_count = transaction_count - 1
                WHERE clinic_id = OLD.clinic_id
                    AND local_date = date_trunc('month', OLD.local_date::timestamp)::date
                    AND ({join_columns()}) IS NOT DISTINCT FROM ({join_columns("OLD.")});
            END IF;
            IF TG_OP <> 'DELETE' AND NEW.deleted_at IS NULL THEN
                INSERT INTO monthly_totals AS totals
                    (clinic_id, local_date, amount, transaction_count, {join_columns()})
                VALUES (
                    NEW.clinic_id, date_trunc('month', NEW.local_date::timestamp), NEW.amount, 1,
                    {join_columns("NEW.")}
                )
                ON CONFLICT ON CONSTRAINT monthly_totals_key DO UPDATE
                SET amount = totals.amount + NEW.amount,
                    transaction_count = totals.transaction_count + 1;
            END IF;
            RETURN NULL;
        END $$
        """
    )
    op.execute(
        "CREATE TRIGGER update_monthly_totals"
        f" AFTER INSERT OR DELETE OR UPDATE OF local_date, amount, deleted_at, {join_columns()}"
        " ON transactions FOR EACH ROW EXECUTE FUNCTION update_monthly_totals()"
    )
    # Searches and reports read indexes only, which is fast only for pages that were vacuumed.
    for table in ("patients", "transactions"):
        op.execute(
            f"ALTER TABLE {table} SET (autovacuum_vacuum_scale_factor = 0.002,"
            " autovacuum_vacuum_insert_scale_factor = 0.002)"
        )
