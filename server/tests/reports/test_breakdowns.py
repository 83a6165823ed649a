import json

import pytest

from tests.factories import create_patient, create_transaction
from tests.recurring_rules.helpers import create_rule
from tests.reports.helpers import get_report, get_single_currency_report


async def test_currencies_are_never_added_together(admin_client):
    patient = await create_patient(admin_client)
    fields = {"amount": "1000.00", "operation_label": "Consultation", "patient_id": patient["id"]}
    for currency in ("TRY", "EUR", "GBP"):
        await create_transaction(admin_client, currency=currency, **fields)

    report = await get_report(admin_client)

    assert [entry["net"] for entry in report["currencies"]] == ["1000.00", "1000.00", "1000.00"]
    assert "3000.00" not in json.dumps(report)


@pytest.mark.parametrize("variant", ["saç ekimi", "SAÇ EKİMİ", "Saç  ekimi", "Saçekimi"])
async def test_label_variants_are_grouped_under_the_most_frequent_one(admin_client, variant):
    for label in (variant, "Saç ekimi", "Saç ekimi"):
        await create_transaction(admin_client, operation_label=label, amount="100.00")

    report = await get_single_currency_report(admin_client)

    assert report["operations"] == [
        {"type": "income", "label": "Saç ekimi", "amount": "300.00", "count": 3}
    ]


async def test_operations_are_sorted_by_amount(admin_client):
    for label, amount in [("Care kit", "60.00"), ("Surgery", "900.00"), (None, "150.00")]:
        await create_transaction(admin_client, operation_label=label, amount=amount)

    report = await get_single_currency_report(admin_client)

    assert [entry["label"] for entry in report["operations"]] == ["Surgery", None, "Care kit"]


async def test_each_payment_method_has_its_own_net(admin_client):
    await create_transaction(admin_client, payment_method="card", amount="700.00")
    await create_transaction(admin_client, payment_method="cash", amount="500.00")
    await create_transaction(admin_client, payment_method="cash", amount="120.50", type="expense")

    report = await get_single_currency_report(admin_client)

    nets = [(entry["payment_method"], entry["net"]) for entry in report["payment_methods"]]
    assert nets == [("cash", "379.50"), ("card", "700.00")]


async def test_deactivated_member_keeps_their_totals(admin_client, assistant_client):
    await create_transaction(assistant_client, amount="500.00")
    await create_transaction(assistant_client, amount="80.00", type="expense")
    await admin_client.patch(f"/members/{assistant_client.member_id}", json={"active": False})

    report = await get_single_currency_report(admin_client)

    totals = {"count": 2, "income": "500.00", "expense": "80.00", "net": "420.00"}
    assert report["members"] == [{"member_id": assistant_client.member_id, **totals}]


async def test_generated_transactions_belong_to_no_member(admin_client):
    await create_rule(admin_client, day_of_period=1, start_date="2027-01-01")

    [totals] = (await get_single_currency_report(admin_client))["members"]

    assert (totals["member_id"], totals["expense"]) == (None, "24000.00")
