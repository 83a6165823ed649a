import pytest

from tests.factories import create_patient


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"currency": "GBP"}, "applied_amount"),
        ({"applied_amount": "580.00"}, "applied_amount"),
        ({"admin_only": True}, "admin_only"),
        ({"patient_id": None}, "charge_id"),
    ],
)
async def test_invalid_payment_is_refused(admin_client, build_payment, overrides, expected_field):
    response = await admin_client.post("/transactions", json=build_payment(**overrides))

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


async def test_payment_cannot_become_admin_only(admin_client, create_payment):
    payment = await create_payment()

    response = await admin_client.patch(f"/transactions/{payment['id']}", json={"admin_only": True})

    assert response.json()["code"] == "invalid_charge_payment"


async def test_changing_the_patient_clears_the_charge(admin_client, create_payment):
    payment = await create_payment(currency="GBP", applied_amount="580.00")
    changes = {"patient_id": (await create_patient(admin_client))["id"]}

    response = await admin_client.patch(f"/transactions/{payment['id']}", json=changes)

    assert (response.json()["charge_id"], response.json()["applied_amount"]) == (None, None)


async def test_deleting_a_charge_keeps_its_payments(admin_client, charge, create_payment):
    payment = await create_payment(currency="GBP", applied_amount="580.00")

    await admin_client.delete(f"/charges/{charge['id']}")

    expected_payment = payment | {"charge_id": None, "applied_amount": None}
    assert await admin_client.list_items("/transactions") == [expected_payment]


async def test_payment_of_a_deleted_charge_is_stored_unlinked(admin_client, charge, create_payment):
    await admin_client.delete(f"/charges/{charge['id']}")

    payment = await create_payment(currency="GBP", applied_amount="580.00")

    assert (payment["charge_id"], payment["patient_id"]) == (None, charge["patient_id"])


@pytest.mark.parametrize("field", ["currency", "patient_id"])
async def test_patient_and_currency_cannot_be_edited(admin_client, charge, field):
    response = await admin_client.patch(f"/charges/{charge['id']}", json={field: charge[field]})

    assert (response.status_code, response.json()["field"]) == (422, field)
