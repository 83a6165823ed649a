import pytest

from tests.recurring_rules.helpers import create_rule, list_transaction_dates, update_rule


async def test_new_amount_applies_to_later_occurrences_only(admin_client, advance_to, run_job):
    rule = await create_rule(admin_client, day_of_period=5)

    await update_rule(admin_client, rule, amount="30000.00")
    await advance_to("2027-03-05")
    await run_job()

    transactions = await admin_client.list_items("/transactions")
    assert [transaction["amount"] for transaction in transactions] == ["30000.00", "24000.00"]


async def test_occurrence_due_before_an_edit_keeps_the_old_amount(admin_client, advance_to):
    rule = await create_rule(admin_client)
    await advance_to("2027-02-14")

    await update_rule(admin_client, rule, amount="30000.00")

    [transaction] = await admin_client.list_items("/transactions")
    assert transaction["amount"] == "24000.00"


async def test_earlier_day_generates_the_current_occurrence(admin_client):
    rule = await create_rule(admin_client, day_of_period=20)

    await update_rule(admin_client, rule, day_of_period=5)

    assert await list_transaction_dates(admin_client) == ["2027-02-05"]


async def test_later_day_does_not_repeat_a_generated_period(admin_client):
    rule = await create_rule(admin_client, day_of_period=5)

    updated_rule = await update_rule(admin_client, rule, day_of_period=20)

    assert updated_rule["next_date"] == "2027-03-20"


async def test_removing_the_end_date_generates_only_the_current_period(admin_client):
    rule = await create_rule(
        admin_client, day_of_period=5, start_date="2026-10-01", end_date="2026-10-31"
    )

    await update_rule(admin_client, rule, end_date=None)

    assert await list_transaction_dates(admin_client) == ["2026-10-05", "2027-02-05"]


async def test_paused_rule_generates_nothing(admin_client, advance_to, run_job):
    await update_rule(admin_client, await create_rule(admin_client), active=False)
    await advance_to("2027-03-20")

    await run_job()

    assert await list_transaction_dates(admin_client) == []


async def test_resumed_rule_does_not_back_fill(admin_client, advance_to, run_job):
    rule = await update_rule(admin_client, await create_rule(admin_client), active=False)
    await advance_to("2027-03-20")

    await update_rule(admin_client, rule, active=True)
    await advance_to("2027-04-12")
    await run_job()

    assert await list_transaction_dates(admin_client) == ["2027-04-12"]


async def test_resuming_on_the_due_date_generates_that_occurrence(admin_client, advance_to):
    rule = await update_rule(admin_client, await create_rule(admin_client), active=False)
    await advance_to("2027-03-12")

    await update_rule(admin_client, rule, active=True)

    assert await list_transaction_dates(admin_client) == ["2027-03-12"]


@pytest.mark.parametrize("changes", [{"active": False}, {"end_date": "2027-02-11"}])
async def test_paused_or_ended_rule_has_no_next_date(admin_client, changes):
    rule = await update_rule(admin_client, await create_rule(admin_client), **changes)

    assert rule["next_date"] is None


@pytest.mark.parametrize(
    "changes",
    [
        {"frequency": "yearly"},
        {"start_date": "2027-01-01"},
        {"day_of_period": 8},
        {"end_date": "2027-01-31"},
    ],
)
async def test_invalid_change_is_refused(admin_client, changes):
    rule = await create_rule(admin_client, frequency="weekly", day_of_period=5)

    response = await admin_client.patch(f"/recurring-rules/{rule['id']}", json=changes)

    assert response.status_code == 422


async def test_concurrent_change_of_the_amount_is_a_conflict(admin_client):
    rule = await update_rule(admin_client, await create_rule(admin_client), amount="25000.00")
    patch = {"amount": "30000.00", "expected_values": {"amount": "24000.00"}}

    response = await admin_client.patch(f"/recurring-rules/{rule['id']}", json=patch)

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


async def test_deleting_a_rule_keeps_its_transactions_unlinked(admin_client):
    rule = await create_rule(admin_client, day_of_period=5)

    await admin_client.delete(f"/recurring-rules/{rule['id']}")

    [transaction] = await admin_client.list_items("/transactions")
    assert transaction["recurring_rule_id"] is None
