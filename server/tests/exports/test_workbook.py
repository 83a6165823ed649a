from datetime import datetime

import pytest

from tests.exports.downloads import (
    IN_SEPTEMBER,
    download_export,
    download_workbook,
    read_cells,
    read_values,
)
from tests.factories import create_charge, create_patient, create_transaction


async def create_september_transaction(client, **overrides):
    return await create_transaction(client, occurred_at=IN_SEPTEMBER, **overrides)


async def download_only_row(client):
    [row] = read_cells((await download_workbook(client))["Transactions"])
    return row


async def test_amount_is_a_number(admin_client):
    await create_september_transaction(admin_client, amount="9999999999.99")

    cell = (await download_only_row(admin_client))["Amount"]

    assert (cell.data_type, cell.value) == ("n", 9999999999.99)


async def test_date_is_a_date_in_clinic_time(admin_client):
    await create_transaction(admin_client, occurred_at="2026-09-14T22:30:00Z")

    row = await download_only_row(admin_client)

    assert row["Date"].value == datetime.fromisoformat("2026-09-15T01:30:00")


@pytest.mark.parametrize(
    "note",
    [
        'He said "paid, in full"\nشكرا جزيلا',
        "=SUM(D2:D9)",
        "{=1+1}",
        "+90 532 000 00 01",
        "@reception",
        "https://clinic.example/receipt",
        "mailto:selin@marmara.example",
        "00123",
        "<r><t>markup</t></r>",
        "  indented & 💶 ",
    ],
)
async def test_note_is_one_unchanged_text_cell(admin_client, note):
    await create_september_transaction(admin_client, note=note)

    cell = (await download_only_row(admin_client))["Note"]

    assert (cell.data_type, cell.value, cell.hyperlink) == ("s", note, None)


async def test_characters_that_xml_forbids_leave_workbook_readable(admin_client):
    await create_september_transaction(admin_client, note="Paid\x01\x0b\uffff")

    row = await download_only_row(admin_client)

    assert row["Note"].value.startswith("Paid")


async def test_period_covers_whole_clinic_days_oldest_first(admin_client):
    for occurred_at in (
        "2026-10-01T00:00:00+03:00",
        "2026-09-30T23:59:59.500+03:00",
        "2026-09-01T00:00:00+03:00",
        "2026-08-31T23:59:59.500+03:00",
    ):
        await create_transaction(admin_client, occurred_at=occurred_at)

    rows = read_cells((await download_workbook(admin_client))["Transactions"])

    assert [row["Date"].value.isoformat() for row in rows] == [
        "2026-09-01T00:00:00",
        "2026-09-30T23:59:59",
    ]


async def test_deleted_transaction_is_in_neither_sheet(admin_client):
    transaction = await create_september_transaction(admin_client)
    await admin_client.delete(f"/transactions/{transaction['id']}")

    workbook = await download_workbook(admin_client)

    assert [read_cells(worksheet) for worksheet in workbook] == [[], []]


async def test_summary_totals_each_currency_separately(admin_client):
    await create_september_transaction(admin_client, amount="1000.10", currency="EUR")
    await create_september_transaction(admin_client, amount="1000.00")
    await create_september_transaction(
        admin_client, amount="1250.50", type="expense", admin_only=True
    )

    summary = (await download_workbook(admin_client))["Summary"]

    assert read_values(summary, "Currency", "Income", "Expense", "Net", "Transactions") == [
        ("TRY", 1000, 1250.5, -250.5, 2),
        ("EUR", 1000.1, 0, 1000.1, 1),
    ]


async def test_summary_splits_net_by_payment_method(admin_client):
    await create_september_transaction(admin_client, amount="500.00")
    await create_september_transaction(admin_client, amount="200.00", type="expense")
    await create_september_transaction(admin_client, amount="70.00", payment_method="card")

    summary = (await download_workbook(admin_client))["Summary"]

    assert read_values(summary, "Net in cash", "Net by card", "Net by transfer") == [(300, 70, 0)]


async def test_row_names_patient_and_author(admin_client, assistant_client):
    patient = await create_patient(admin_client, full_name="İsmail Işık")
    await create_september_transaction(assistant_client, patient_id=patient["id"])

    sheet = (await download_workbook(admin_client))["Transactions"]

    assert read_values(sheet, "Patient", "Recorded by") == [("İsmail Işık", "Elif Demir")]


@pytest.mark.parametrize(
    ("statement", "expected_name"),
    [
        ("UPDATE transactions SET created_by = NULL", "Automatic"),
        ("UPDATE members SET name = NULL WHERE role = 'assistant'", "Former member"),
    ],
)
async def test_author_without_a_name_has_a_placeholder(
    admin_client, assistant_client, owner_connection, statement, expected_name
):
    await create_september_transaction(assistant_client)
    await owner_connection.execute(statement)

    row = await download_only_row(admin_client)

    assert row["Recorded by"].value == expected_name


async def test_charge_payment_keeps_its_currency_beside_applied_amount(admin_client):
    patient = await create_patient(admin_client)
    charge = await create_charge(admin_client, patient["id"], label="Rhinoplasty", currency="EUR")
    await create_september_transaction(
        admin_client,
        amount="500.00",
        currency="GBP",
        patient_id=patient["id"],
        charge_id=charge["id"],
        applied_amount="580.00",
    )

    sheet = (await download_workbook(admin_client))["Transactions"]

    assert read_values(
        sheet, "Amount", "Currency", "Agreed price", "Applied amount", "Agreed price currency"
    ) == [(500, "GBP", "Rhinoplasty", 580, "EUR")]


async def test_workbook_has_no_clinical_notes(admin_client):
    patient = await create_patient(admin_client, clinical_notes="Penicillin allergy")
    await create_september_transaction(admin_client, patient_id=patient["id"])

    workbook = await download_workbook(admin_client)

    assert "Penicillin" not in str([list(worksheet.values) for worksheet in workbook])


async def test_workbook_is_in_language_of_member(admin_client):
    await create_september_transaction(admin_client, type="expense", payment_method="transfer")
    await admin_client.patch("/me", json={"locale": "tr"})

    workbook = await download_workbook(admin_client)

    assert workbook.sheetnames == ["İşlemler", "Özet"]
    assert read_values(workbook["İşlemler"], "Tür", "Ödeme yöntemi") == [("Gider", "Havale")]


async def test_rows_beyond_sheet_limit_continue_on_next_sheet(admin_client, monkeypatch):
    monkeypatch.setattr("vezne.exports.workbook.MAX_ROWS_PER_SHEET", 2)
    for _ in range(3):
        await create_september_transaction(admin_client)

    workbook = await download_workbook(admin_client)

    row_counts = {worksheet.title: len(read_cells(worksheet)) for worksheet in workbook}
    assert row_counts == {"Transactions": 2, "Transactions 2": 1, "Summary": 1}


async def test_file_name_states_the_period(admin_client):
    response = await download_export(admin_client)

    assert response.headers["Content-Disposition"] == (
        'attachment; filename="vezne-transactions-2026-09-01-2026-09-30.xlsx"'
    )
