"""Writes query results to an Excel workbook. A value's Python type decides its cell type."""

import asyncio
from collections.abc import Mapping, Sequence
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy import RowMapping
from sqlalchemy.ext.asyncio import AsyncSession
from xlsxwriter import Workbook

from vezne.exports.selection import RowQuery, stream_batches
from vezne.exports.texts import translate_text
from vezne.members.models import Locale, Member
from vezne.money import Currency

# Excel's limit, without the heading row.
MAX_ROWS_PER_SHEET = 1_048_575

DEFAULT_COLUMN_WIDTH = 17
COLUMN_WIDTHS = {
    "operation_label": 28,
    "patient_name": 28,
    "author_name": 24,
    "charge_label": 28,
    "charge_currency": 28,
    "email": 32,
    "note": 48,
    "clinical_notes": 64,
    "id": 38,
}


class SheetWriter:
    """Appends rows to a worksheet, and to a further one whenever MAX_ROWS_PER_SHEET is reached."""

    def __init__(
        self,
        workbook: Workbook,
        sheet_key: str,
        column_keys: Sequence[str],
        locale: Locale,
        time_zone: ZoneInfo,
    ) -> None:
        self._workbook = workbook
        self._title = translate_text(f"sheet.{sheet_key}", locale)
        self._column_keys = column_keys
        self._locale = locale
        self._time_zone = time_zone
        date_pattern = translate_text("format.date", locale)
        self._date_format = workbook.add_format({"num_format": date_pattern, "align": "left"})
        self._time_format = workbook.add_format(
            {"num_format": f"{date_pattern} hh:mm", "align": "left"}
        )
        self._amount_format = workbook.add_format({"num_format": "#,##0.00"})
        self._heading_format = workbook.add_format({"bold": True, "bottom": 1})
        self._sheet_count = 0
        self._add_worksheet()

    def append_rows(self, rows: Sequence[RowMapping]) -> None:
        for row in rows:
            if self._row_index == MAX_ROWS_PER_SHEET:
                self._add_worksheet()
            self._row_index += 1
            for column_index, value in enumerate(row.values()):
                if value is not None:
                    self._write_cell(column_index, value)

    def _add_worksheet(self) -> None:
        self._sheet_count += 1
        suffix = f" {self._sheet_count}" if self._sheet_count > 1 else ""
        self._worksheet = self._workbook.add_worksheet(self._title + suffix)
        self._row_index = 0
        self._worksheet.freeze_panes(1, 0)
        self._worksheet.autofilter(0, 0, 0, len(self._column_keys) - 1)
        for index, key in enumerate(self._column_keys):
            self._worksheet.set_column(index, index, COLUMN_WIDTHS.get(key, DEFAULT_COLUMN_WIDTH))
            heading = translate_text(f"column.{key}", self._locale)
            self._worksheet.write_string(0, index, heading, self._heading_format)

    def _write_cell(self, column_index: int, value: object) -> None:
        cell = (self._row_index, column_index)
        if isinstance(value, Decimal):
            self._worksheet.write_number(*cell, value, self._amount_format)
        elif isinstance(value, int):
            self._worksheet.write_number(*cell, value)
        elif isinstance(value, datetime):
            # Excel rounds to seconds, so it would show 23:59:59.5 on the next day.
            local_time = value.astimezone(self._time_zone).replace(tzinfo=None, microsecond=0)
            self._worksheet.write_datetime(*cell, local_time, self._time_format)
        elif isinstance(value, date):
            self._worksheet.write_datetime(*cell, value, self._date_format)
        elif isinstance(value, StrEnum) and not isinstance(value, Currency):
            self._worksheet.write_string(*cell, translate_text(f"value.{value}", self._locale))
        else:
            # Unlike write, write_string never turns text into a formula, a link or a number.
            self._worksheet.write_string(*cell, str(value))


async def write_workbook(
    db_session: AsyncSession, member: Member, queries: Mapping[str, RowQuery], path: Path
) -> None:
    """Write one worksheet per query, in member's language and the clinic's time zone."""
    workbook = Workbook(path, {"constant_memory": True, "tmpdir": path.parent, "use_zip64": True})
    try:
        for sheet_key, query in queries.items():
            column_keys = query.selected_columns.keys()
            writer = SheetWriter(
                workbook, sheet_key, column_keys, member.locale, member.clinic.zone_info
            )
            async for rows in stream_batches(db_session, query):
                await asyncio.to_thread(writer.append_rows, rows)
    finally:
        await asyncio.to_thread(workbook.close)
