import pytest

from tests.factories import create_patient, create_transaction


async def list_ids(client, **params):
    return [item["id"] for item in await client.list_items("/transactions", **params)]


async def test_list_is_ordered_by_occurred_at_newest_first(admin_client):
    newer = await create_transaction(admin_client, occurred_at="2026-09-02T10:00:00Z")
    older = await create_transaction(admin_client, occurred_at="2026-09-01T10:00:00Z")

    assert await list_ids(admin_client) == [newer["id"], older["id"]]


async def test_other_clinic_lists_nothing(admin_client, other_clinic_client):
    await create_transaction(admin_client)

    assert await list_ids(other_clinic_client) == []


async def test_pages_return_simultaneous_rows_once_despite_an_insert(admin_client):
    for _ in range(4):
        await create_transaction(admin_client, occurred_at="2026-09-01T10:00:00.123456Z")
    expected_ids = await list_ids(admin_client)
    first_page = (await admin_client.get("/transactions", params={"limit": 2})).json()
    await create_transaction(admin_client)

    params = {"limit": 2, "cursor": first_page["next_cursor"]}
    last_page = (await admin_client.get("/transactions", params=params)).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["next_cursor"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("limit", 201), ("limit", 0), ("cursor", "abc"), ("end_date", "9999-12-31"), ("q", "\x00")],
)
async def test_invalid_parameter_is_refused(admin_client, field, value):
    response = await admin_client.get("/transactions", params={field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


@pytest.mark.parametrize(
    ("occurred_at", "expected_count"),
    [
        ("2026-09-29T23:59:59.999+03:00", 0),
        ("2026-09-29T21:00:00Z", 1),
        ("2026-09-30T23:59:59.500+03:00", 1),
        ("2026-09-30T21:00:00Z", 0),
    ],
)
async def test_date_range_uses_clinic_days(admin_client, occurred_at, expected_count):
    await create_transaction(admin_client, occurred_at=occurred_at)

    ids = await list_ids(admin_client, start_date="2026-09-30", end_date="2026-09-30")

    assert len(ids) == expected_count


@pytest.mark.parametrize(
    "fields", [{"type": "expense"}, {"currency": "GBP"}, {"payment_method": "card"}]
)
async def test_field_filter_selects_matching_rows(admin_client, fields):
    await create_transaction(admin_client)
    matching = await create_transaction(admin_client, **fields)

    assert await list_ids(admin_client, **fields) == [matching["id"]]


async def test_created_by_selects_one_author(admin_client, assistant_client):
    await create_transaction(admin_client)
    matching = await create_transaction(assistant_client)

    assert await list_ids(admin_client, created_by=assistant_client.member_id) == [matching["id"]]


async def test_patient_id_selects_one_patient(admin_client):
    patient = await create_patient(admin_client)
    await create_transaction(admin_client)
    matching = await create_transaction(admin_client, patient_id=patient["id"])

    assert await list_ids(admin_client, patient_id=patient["id"]) == [matching["id"]]


async def test_automatic_selects_rows_without_author(admin_client, owner_connection):
    matching = await create_transaction(admin_client)
    await owner_connection.execute("UPDATE transactions SET created_by = NULL")
    await create_transaction(admin_client)

    assert await list_ids(admin_client, automatic=True) == [matching["id"]]


@pytest.mark.parametrize(("label", "filter_value"), [("Saç  ekimi", "SAÇ EKİMİ"), (None, "")])
async def test_operation_label_selects_one_operation(admin_client, label, filter_value):
    await create_transaction(admin_client, operation_label="Saç ekimi kontrolü")
    matching = await create_transaction(admin_client, operation_label=label)

    assert await list_ids(admin_client, operation_label=filter_value) == [matching["id"]]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("SAC", 1),
        ("kapora", 1),
        ("isik ISMAIL", 1),
        ("ışık ekimi", 1),
        ("2400.5", 1),
        ("2,400.50", 1),
        ("2.400,50", 1),
        ("ismail botoks", 0),
        ("240", 0),
        ("532", 0),
        ("%", 0),
        ("_", 0),
    ],
)
async def test_search_covers_label_note_patient_and_amount(admin_client, query, expected_count):
    patient = await create_patient(admin_client, full_name="İsmail Işık", phone="+90 532 000 00 01")
    await create_transaction(
        admin_client,
        operation_label="Saç ekimi",
        note="Kapora",
        amount="2400.50",
        patient_id=patient["id"],
    )

    assert len(await list_ids(admin_client, q=query)) == expected_count
