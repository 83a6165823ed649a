"""Requests an export and opens its file as a reader would."""

from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook

SEPTEMBER = {"kind": "transactions", "start_date": "2026-09-01", "end_date": "2026-09-30"}
IN_SEPTEMBER = "2026-09-15T14:20:00+03:00"


async def create_export_url(client, body=SEPTEMBER):
    return (await client.post("/exports", json=body)).raise_for_status().json()["url"]


async def download_export(client, body=SEPTEMBER):
    return (await client.get(await create_export_url(client, body))).raise_for_status()


async def download_workbook(client):
    return load_workbook(BytesIO((await download_export(client)).content))


async def download_archive(client, **body):
    return ZipFile(BytesIO((await download_export(client, body)).content))


def read_cells(worksheet):
    """Return one dict per row, from column heading to cell."""
    headings, *rows = worksheet.iter_rows()
    return [dict(zip((cell.value for cell in headings), row, strict=True)) for row in rows]


def read_values(worksheet, *headings):
    return [tuple(row[heading].value for heading in headings) for row in read_cells(worksheet)]
