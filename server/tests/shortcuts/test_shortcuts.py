import pytest

from tests.factories import build_shortcut, create_shortcut, create_transaction


async def patch_shortcut(client, shortcut, **fields):
    return await client.patch(f"/shortcuts/{shortcut['id']}", json=fields)


async def test_assistant_reads_a_new_shortcut_with_its_defaults(admin_client, assistant_client):
    shortcut = await create_shortcut(admin_client, label=" Muayene ", amount="1500")

    assert await assistant_client.list_items("/shortcuts") == [
        {
            "id": shortcut["id"],
            "label": "Muayene",
            "type": "income",
            "amount": "1500.00",
            "currency": "TRY",
            "payment_method": "cash",
            "icon": "stethoscope",
            "color": "blue",
            "sort": 0,
        }
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", "10.005"),
        ("amount", "0"),
        ("amount", "-5"),
        ("amount", "NaN"),
        ("amount", "10000000000.00"),
        ("label", " "),
        ("label", "a" * 201),
        ("icon", "rocket"),
        ("color", "#FF0000"),
    ],
)
async def test_invalid_shortcut_names_the_field(admin_client, field, value):
    response = await admin_client.post("/shortcuts", json=build_shortcut(**{field: value}))

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_existing_id_is_a_conflict(admin_client):
    shortcut = await create_shortcut(admin_client)

    response = await admin_client.post("/shortcuts", json=build_shortcut(id=shortcut["id"]))

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")


async def test_assistant_cannot_edit_a_shortcut(admin_client, assistant_client):
    shortcut = await create_shortcut(admin_client)

    assert (await patch_shortcut(assistant_client, shortcut, amount="1.00")).status_code == 403


async def test_another_clinic_cannot_edit_a_shortcut(admin_client, other_clinic_client):
    shortcut = await create_shortcut(admin_client)

    assert (await patch_shortcut(other_clinic_client, shortcut, amount="1.00")).status_code == 404


async def test_edits_of_different_fields_are_both_kept(admin_client):
    shortcut = await create_shortcut(admin_client)
    await patch_shortcut(admin_client, shortcut, amount="1750.00")

    response = await patch_shortcut(
        admin_client, shortcut, color="teal", expected_values={"color": "blue"}
    )

    assert response.json() == shortcut | {"amount": "1750.00", "color": "teal"}


async def test_amount_edit_conflicts_with_a_currency_edit(admin_client):
    shortcut = await create_shortcut(admin_client)
    await patch_shortcut(admin_client, shortcut, currency="EUR")
    expected_values = {"type": "income", "amount": "1500.00", "currency": "TRY"}

    response = await patch_shortcut(
        admin_client, shortcut, amount="1750.00", expected_values=expected_values
    )

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert response.json()["current_record"] == shortcut | {"currency": "EUR"}


async def test_edit_does_not_change_past_transactions(admin_client):
    shortcut = await create_shortcut(admin_client)
    transaction = await create_transaction(
        admin_client, shortcut_id=shortcut["id"], operation_label="Consultation"
    )

    await patch_shortcut(
        admin_client, shortcut, label="Supplies", type="expense", amount="20.00", currency="EUR"
    )

    assert await admin_client.list_items("/transactions") == [transaction]


async def test_deletion_only_unlinks_past_transactions(admin_client):
    shortcut = await create_shortcut(admin_client)
    transaction = await create_transaction(
        admin_client, shortcut_id=shortcut["id"], operation_label="Consultation"
    )

    await admin_client.delete(f"/shortcuts/{shortcut['id']}")

    assert await admin_client.list_items("/transactions") == [transaction | {"shortcut_id": None}]


async def test_repeated_deletion_succeeds(admin_client):
    path = f"/shortcuts/{(await create_shortcut(admin_client))['id']}"
    await admin_client.delete(path)

    assert (await admin_client.delete(path)).status_code == 204


async def test_each_write_is_logged(admin_client):
    shortcut = await create_shortcut(admin_client)
    await patch_shortcut(admin_client, shortcut, label="Muayene")
    await admin_client.delete(f"/shortcuts/{shortcut['id']}")

    events = await admin_client.list_items("/activity-events", entity="shortcut")

    assert [(event["action"], event["summary"]) for event in events] == [
        ("delete", "Muayene"),
        ("update", "Muayene"),
        ("create", "Consultation"),
    ]
