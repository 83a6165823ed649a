import pytest

from tests.factories import create_charge, create_patient


@pytest.fixture
def get_balance(admin_client, charge):
    async def fetch_balance():
        return (await admin_client.get(f"/charges/{charge['id']}")).json()["balance"]

    return fetch_balance


async def test_new_charge_is_unpaid(charge):
    assert (charge["paid_amount"], charge["balance"]) == ("0.00", "3000.00")


async def test_payment_lowers_the_balance(create_payment, get_balance):
    await create_payment(amount="600.00")

    assert await get_balance() == "2400.00"


async def test_foreign_payment_counts_as_its_applied_amount(create_payment, get_balance):
    await create_payment(amount="500.00", currency="GBP", applied_amount="580.00")

    assert await get_balance() == "2420.00"


async def test_overpayment_is_a_negative_balance(create_payment, get_balance):
    await create_payment(amount="3100.00")

    assert await get_balance() == "-100.00"


async def test_applied_expense_is_a_refund(create_payment, get_balance):
    await create_payment(amount="3000.00")

    await create_payment(type="expense", amount="200.00")

    assert await get_balance() == "200.00"


async def test_unapplied_expense_leaves_the_balance(create_payment, get_balance):
    await create_payment(type="expense", charge_id=None)

    assert await get_balance() == "3000.00"


async def test_balance_follows_an_edited_payment(admin_client, create_payment, get_balance):
    payment = await create_payment()

    await admin_client.patch(f"/transactions/{payment['id']}", json={"amount": "1000.00"})

    assert await get_balance() == "2000.00"


async def test_deleted_payment_does_not_count(admin_client, create_payment, get_balance):
    payment = await create_payment()

    await admin_client.delete(f"/transactions/{payment['id']}")

    assert await get_balance() == "3000.00"


async def test_restored_payment_counts_again(admin_client, create_payment, get_balance):
    payment = await create_payment(amount="600.00")
    await admin_client.delete(f"/transactions/{payment['id']}")

    await admin_client.post(f"/transactions/{payment['id']}/restore")

    assert await get_balance() == "2400.00"


async def test_charge_lists_what_each_transaction_covers(admin_client, create_payment):
    deposit = await create_payment(amount="500.00", currency="GBP", applied_amount="580.00")
    refund = await create_payment(type="expense", amount="200.00")

    [charge] = await admin_client.list_items("/charges")

    assert charge["payments"] == {deposit["id"]: "580.00", refund["id"]: "-200.00"}


async def test_balance_due_filter_omits_a_paid_charge(admin_client, charge, create_payment):
    await create_payment(amount="3000.00")
    unpaid_charge = await create_charge(admin_client, charge["patient_id"])

    assert await admin_client.list_items("/charges", balance_due=True) == [unpaid_charge]


async def test_patient_filter_omits_other_patients(admin_client, charge):
    await create_charge(admin_client, (await create_patient(admin_client))["id"])

    assert await admin_client.list_items("/charges", patient_id=charge["patient_id"]) == [charge]


async def test_charge_changes_no_report(admin_client, charge):
    params = {"period": "year", "date": charge["created_at"][:10]}

    response = await admin_client.get("/reports", params=params)

    assert response.json()["currencies"] == []
