import pytest

from tests.factories import create_transaction
from tests.notifications.helpers import disable_preference

ALL_ENABLED = {
    "new_transaction": True,
    "end_of_day": True,
    "schedule_change": True,
    "reminders": True,
}


async def list_ids(client, **params):
    return [item["id"] for item in await client.list_items("/notifications", **params)]


async def register_token(client, token):
    response = await client.put("/me/device-token", json={"token": token, "platform": "ios"})
    response.raise_for_status()


async def list_tokens(owner_connection):
    return [row["token"] for row in await owner_connection.fetch("SELECT token FROM device_tokens")]


@pytest.fixture
async def notification_ids(admin_client, assistant_client):
    """The ids of three notifications of admin_client, newest first."""
    for _ in range(3):
        await create_transaction(assistant_client)
    return sorted(await list_ids(admin_client), reverse=True)


async def test_pages_run_from_newest_to_oldest(admin_client, notification_ids):
    first_page = (await admin_client.get("/notifications", params={"limit": 2})).json()

    second_page_ids = await list_ids(admin_client, cursor=first_page["next_cursor"])

    assert [item["id"] for item in first_page["items"]] + second_page_ids == notification_ids


async def test_after_id_lists_only_newer_notifications(admin_client, notification_ids):
    assert await list_ids(admin_client, after_id=notification_ids[1]) == [notification_ids[0]]


async def test_after_id_beyond_the_column_range_is_refused(admin_client):
    response = await admin_client.get("/notifications", params={"after_id": 2**63})

    assert response.status_code == 422


async def test_marking_read_leaves_newer_notifications_unread(admin_client, notification_ids):
    await admin_client.post("/notifications/read", json={"last_id": notification_ids[1]})

    assert await list_ids(admin_client, unread=True) == [notification_ids[0]]


async def test_one_notification_can_be_marked_read(admin_client, notification_ids):
    newest_id, middle_id, oldest_id = notification_ids

    id_range = {"first_id": middle_id, "last_id": middle_id}
    await admin_client.post("/notifications/read", json=id_range)

    assert await list_ids(admin_client, unread=True) == [newest_id, oldest_id]


async def test_member_cannot_mark_teammate_notifications_read(
    admin_client, assistant_client, notification_ids
):
    await assistant_client.post("/notifications/read", json={"last_id": notification_ids[0]})

    assert await list_ids(admin_client, unread=True) == notification_ids


async def test_preference_update_keeps_the_other_types_enabled(admin_client):
    await disable_preference(admin_client, "end_of_day")

    response = await admin_client.get("/me/notification-preferences")

    assert response.json() == ALL_ENABLED | {"end_of_day": False}


async def test_preference_update_does_not_affect_a_teammate(admin_client, assistant_client):
    await disable_preference(admin_client, "end_of_day")

    response = await assistant_client.get("/me/notification-preferences")

    assert response.json() == ALL_ENABLED


async def test_null_preference_is_refused(admin_client):
    response = await admin_client.patch("/me/notification-preferences", json={"reminders": None})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me/notification-preferences", {"reminders": False}),
        ("POST", "/notifications/read", {"last_id": 1}),
        ("PUT", "/me/device-token", {"token": "phone", "platform": "ios"}),
    ],
)
async def test_write_is_allowed_in_a_read_only_clinic(
    admin_client, expire_trial, method, path, body
):
    await expire_trial()

    response = await admin_client.request(method, path, json=body)

    assert response.is_success


async def test_registering_again_replaces_the_device_token(admin_client, owner_connection):
    await register_token(admin_client, "first")

    await register_token(admin_client, "second")

    assert await list_tokens(owner_connection) == ["second"]


async def test_sign_out_removes_only_that_device_token(clients, admin_client, owner_connection):
    await register_token(admin_client, "phone")
    await register_token(await clients.sign_in(admin_client.email), "tablet")

    body = {"refresh_token": admin_client.tokens["refresh_token"]}
    await admin_client.post("/auth/logout", json=body)

    assert await list_tokens(owner_connection) == ["tablet"]
