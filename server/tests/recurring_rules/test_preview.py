from tests.recurring_rules.helpers import SCHEDULE, create_rule


async def get_preview(client, **overrides):
    response = await client.get("/recurring-rules/preview", params=SCHEDULE | overrides)
    return response.raise_for_status().json()


async def test_preview_lists_the_next_three_dates(admin_client):
    preview = await get_preview(admin_client, day_of_period=31, start_date="2026-11-01")

    assert preview["next_dates"] == ["2027-02-28", "2027-03-31", "2027-04-30"]


async def test_preview_counts_occurrences_up_to_today(admin_client):
    preview = await get_preview(admin_client, day_of_period=10, start_date="2026-12-01")

    assert preview["due_count"] == 3


async def test_preview_of_an_edit_skips_generated_periods(admin_client):
    rule = await create_rule(admin_client, day_of_period=5)

    preview = await get_preview(admin_client, rule_id=rule["id"], day_of_period=20)

    assert preview["next_dates"] == ["2027-03-20", "2027-04-20", "2027-05-20"]


async def test_preview_of_an_edit_counts_only_the_current_period(admin_client):
    schedule = {"day_of_period": 5, "start_date": "2026-10-01"}
    rule = await create_rule(admin_client, **schedule, end_date="2026-10-31")

    preview = await get_preview(admin_client, **schedule, rule_id=rule["id"])

    assert preview["due_count"] == 1
