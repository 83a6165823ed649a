import asyncio

import pytest

from tests.recurring_rules.helpers import create_rule, list_transaction_dates


async def test_nothing_is_generated_before_the_due_date(admin_client, advance_to, run_job):
    await create_rule(admin_client, day_of_period=12)
    await advance_to("2027-02-11")

    await run_job()

    assert await list_transaction_dates(admin_client) == []


async def test_missed_occurrence_keeps_its_date(admin_client, advance_to, run_job):
    await create_rule(admin_client, day_of_period=12, start_date="2027-02-12")
    await advance_to("2027-02-14")

    await run_job()

    assert await list_transaction_dates(admin_client) == ["2027-02-12"]


async def test_job_sets_last_generated(admin_client, advance_to, run_job):
    await create_rule(admin_client, day_of_period=31)
    await advance_to("2027-05-10")

    await run_job()

    [rule] = await admin_client.list_items("/recurring-rules")
    assert rule["last_generated"] == "2027-04-30"


async def test_concurrent_runs_store_one_transaction_and_one_event(
    admin_client, advance_to, run_job
):
    await create_rule(admin_client)
    await advance_to("2027-02-12")

    await asyncio.gather(run_job(), run_job())

    assert len(await admin_client.list_items("/transactions")) == 1
    assert len(await admin_client.list_items("/activity-events", entity="transaction")) == 1


async def test_claimed_period_is_not_generated_again(admin_client, owner_connection, run_job):
    await create_rule(admin_client, day_of_period=5)
    await owner_connection.execute("UPDATE recurring_rules SET last_generated = NULL")

    await run_job()

    assert await list_transaction_dates(admin_client) == ["2027-02-05"]


async def test_deleted_transaction_is_not_generated_again(admin_client, run_job):
    await create_rule(admin_client, day_of_period=5)
    [transaction] = await admin_client.list_items("/transactions")
    await admin_client.delete(f"/transactions/{transaction['id']}")

    await run_job()

    assert await list_transaction_dates(admin_client) == []


@pytest.mark.parametrize("period", ["day", "month"])
async def test_day_one_counts_in_its_period_while_utc_is_in_the_previous_month(
    admin_client, advance_to, run_job, period
):
    await create_rule(admin_client, day_of_period=1, start_date="2027-03-01")
    await advance_to("2027-03-01")

    await run_job()

    report = (await admin_client.get("/reports", params={"period": period})).json()
    assert (report["start_date"], report["currencies"][0]["expense"]) == ("2027-03-01", "24000.00")


async def test_nothing_is_generated_after_the_end_date(admin_client, advance_to, run_job):
    await create_rule(admin_client, end_date="2027-03-11")
    await advance_to("2027-06-01")

    await run_job()

    assert await list_transaction_dates(admin_client) == ["2027-02-12"]


async def test_read_only_clinic_is_skipped(admin_client, advance_to, set_clinic_status, run_job):
    await create_rule(admin_client, start_date="2027-03-01")
    await set_clinic_status("trial")
    await advance_to("2027-04-20")

    await run_job()

    assert await list_transaction_dates(admin_client) == []


async def test_activation_generates_what_was_skipped(
    admin_client, advance_to, set_clinic_status, run_job
):
    await create_rule(admin_client, start_date="2027-03-01")
    await set_clinic_status("trial")
    await advance_to("2027-04-20")
    await run_job()

    await set_clinic_status("active")
    await run_job()

    assert await list_transaction_dates(admin_client) == ["2027-03-12", "2027-04-12"]
