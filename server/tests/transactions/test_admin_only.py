import pytest

from tests.factories import build_transaction, create_transaction
from tests.live_server import connect_socket, run_worker
from tests.photos.support import create_photo


@pytest.fixture(params=["at_creation", "later"])
async def hidden_id(request, admin_client, assistant_client):
    """The id of a salary whose admin_only flag was set at creation, or by a later edit."""
    is_hidden = request.param == "at_creation"
    salary = await create_transaction(admin_client, operation_label="Salary", admin_only=is_hidden)
    await admin_client.patch(f"/transactions/{salary['id']}", json={"admin_only": True})
    return salary["id"]


@pytest.mark.parametrize("path", ["/transactions", "/activity-events", "/notifications"])
async def test_assistant_list_does_not_mention_it(assistant_client, hidden_id, path):
    assert hidden_id not in str(await assistant_client.list_items(path))


@pytest.mark.parametrize("path", ["/transactions", "/activity-events"])
async def test_admin_list_mentions_it(admin_client, hidden_id, path):
    assert hidden_id in str(await admin_client.list_items(path))


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_it_does_not_exist_for_assistant(assistant_client, hidden_id, method):
    response = await assistant_client.request(method, f"/transactions/{hidden_id}", json={})

    assert response.status_code == 404


async def test_it_stays_hidden_after_deletion(admin_client, assistant_client, hidden_id):
    await admin_client.delete(f"/transactions/{hidden_id}")

    assert await assistant_client.list_items("/activity-events", entity_id=hidden_id) == []


async def test_clearing_the_flag_shows_it_to_assistant(admin_client, assistant_client, hidden_id):
    await admin_client.patch(f"/transactions/{hidden_id}", json={"admin_only": False})

    response = await assistant_client.get(f"/transactions/{hidden_id}")

    assert response.status_code == 200


async def test_assistant_cannot_create_with_the_flag(assistant_client):
    response = await assistant_client.post("/transactions", json=build_transaction(admin_only=True))

    assert response.status_code == 403


async def test_assistant_cannot_set_the_flag_on_own_transaction(assistant_client):
    transaction = await create_transaction(assistant_client)

    response = await assistant_client.patch(
        f"/transactions/{transaction['id']}", json={"admin_only": True}
    )

    assert response.status_code == 403


async def test_edit_that_hides_it_is_the_last_live_event_of_assistant(
    settings, mailer, admin_client, assistant_client
):
    salary = await create_transaction(admin_client)
    async with (
        run_worker(settings, mailer) as base_url,
        connect_socket(base_url, assistant_client.tokens["access_token"]) as recorder,
    ):
        await admin_client.patch(f"/transactions/{salary['id']}", json={"admin_only": True})
        await admin_client.patch(f"/transactions/{salary['id']}", json={"amount": "5.00"})
        visible = await create_transaction(admin_client)

        events = [await recorder.wait_for_event("activity.created") for _ in range(2)]

    assert [event["entity_id"] for event in events] == [salary["id"], visible["id"]]


async def test_events_of_its_photos_are_hidden(admin_client, assistant_client, hidden_id):
    await create_photo(admin_client, "transaction", {"id": hidden_id})

    assert await assistant_client.list_items("/activity-events", entity="photo") == []
