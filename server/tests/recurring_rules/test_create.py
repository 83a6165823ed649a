import pytest

from tests.recurring_rules.helpers import build_rule, create_rule, list_transaction_dates


async def test_saving_generates_what_is_already_due(admin_client):
    await create_rule(admin_client, day_of_period=31, start_date="2026-11-01")

    assert await list_transaction_dates(admin_client) == ["2026-11-30", "2026-12-31", "2027-01-31"]


async def test_rule_is_read_with_its_last_and_next_dates(admin_client):
    await create_rule(admin_client, day_of_period=31, start_date="2027-01-01")

    [rule] = await admin_client.list_items("/recurring-rules")

    assert (rule["last_generated"], rule["next_date"]) == ("2027-01-31", "2027-02-28")


async def test_generated_transaction_copies_the_rule(admin_client):
    rule = await create_rule(admin_client, day_of_period=5, payment_method="transfer")

    [transaction] = await admin_client.list_items("/transactions")

    expected = {
        "operation_label": "Rent",
        "type": "expense",
        "amount": "24000.00",
        "currency": "TRY",
        "payment_method": "transfer",
        "occurred_at": "2027-02-05T09:00:00Z",
        "recurring_rule_id": rule["id"],
        "created_by": None,
    }
    assert {field: transaction[field] for field in expected} == expected


@pytest.mark.parametrize(("fields", "expected_count"), [({}, 0), ({"admin_only": False}, 1)])
async def test_generated_transaction_is_hidden_from_assistants_by_default(
    admin_client, assistant_client, fields, expected_count
):
    await create_rule(admin_client, day_of_period=5, **fields)

    assert len(await assistant_client.list_items("/transactions")) == expected_count


async def test_each_generated_transaction_is_logged_without_an_actor(admin_client):
    await create_rule(admin_client, day_of_period=5, start_date="2027-01-01")

    events = await admin_client.list_items("/activity-events", entity="transaction")

    assert [event["actor_id"] for event in events] == [None, None]


async def test_generated_transaction_sends_no_notification(admin_client, assistant_client):
    await create_rule(admin_client, day_of_period=5, admin_only=False)

    assert await assistant_client.list_items("/notifications") == []


async def test_600_past_occurrences_are_generated(admin_client, owner_connection):
    await create_rule(admin_client, frequency="weekly", day_of_period=3, start_date="2015-08-19")

    assert await owner_connection.fetchval("SELECT count(*) FROM transactions") == 600


async def test_601_past_occurrences_are_refused(admin_client):
    body = build_rule(frequency="weekly", day_of_period=3, start_date="2015-08-12")

    response = await admin_client.post("/recurring-rules", json=body)

    assert response.status_code == 422
    assert (response.json()["field"], response.json()["limit"]) == ("start_date", 600)


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"day_of_period": 0}, "day_of_period"),
        ({"day_of_period": 32}, "day_of_period"),
        ({"frequency": "weekly", "day_of_period": 8}, "day_of_period"),
        ({"start_date": "1999-12-31"}, "start_date"),
        ({"end_date": "2027-01-31"}, "end_date"),
        ({"amount": "10.005"}, "amount"),
        ({"label": " "}, "label"),
    ],
)
async def test_invalid_rule_is_refused(admin_client, fields, invalid_field):
    response = await admin_client.post("/recurring-rules", json=build_rule(**fields))

    assert (response.status_code, response.json()["field"]) == (422, invalid_field)


async def test_assistant_cannot_create_a_rule(assistant_client):
    response = await assistant_client.post("/recurring-rules", json=build_rule())

    assert response.status_code == 403
