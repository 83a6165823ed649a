from uuid import uuid4

import pytest

from tests.factories import create_shortcut


@pytest.fixture
async def reorder(admin_client):
    """Creates shortcuts A to D, and returns a coroutine function that orders them by label."""
    ids = {label: (await create_shortcut(admin_client, label=label))["id"] for label in "ABCD"}

    async def put_order(labels):
        shortcut_ids = [ids.get(label, str(uuid4())) for label in labels]
        response = await admin_client.put("/shortcuts/order", json={"shortcut_ids": shortcut_ids})
        response.raise_for_status()

    return put_order


async def get_labels(client, **params):
    shortcuts = await client.list_items("/shortcuts", **params)
    return "".join(shortcut["label"] for shortcut in shortcuts)


async def list_updated_labels(client):
    events = await client.list_items("/activity-events", entity="shortcut")
    return [event["summary"] for event in events if event["action"] == "update"]


@pytest.mark.parametrize(
    ("requested", "expected"),
    [
        pytest.param("DABC", "DABC", id="complete"),
        pytest.param("CA", "CABD", id="unlisted shortcuts move to the end"),
        pytest.param("BXACD", "BACD", id="unknown id is ignored"),
        pytest.param("", "ABCD", id="empty"),
    ],
)
async def test_list_follows_the_requested_order(admin_client, reorder, requested, expected):
    await reorder(requested)

    assert await get_labels(admin_client) == expected


async def test_new_shortcut_is_last(admin_client, reorder):
    await reorder("DCBA")

    await create_shortcut(admin_client, label="E")

    assert await get_labels(admin_client) == "DCBAE"


async def test_next_page_continues_the_order(admin_client, reorder):
    await reorder("DCBA")
    first_page = (await admin_client.get("/shortcuts", params={"limit": 2})).json()

    assert await get_labels(admin_client, cursor=first_page["next_cursor"]) == "BA"


async def test_reorder_logs_only_the_moved_shortcut(admin_client, reorder):
    await reorder("DABC")

    assert await list_updated_labels(admin_client) == ["D"]


async def test_unchanged_order_is_not_logged(admin_client, reorder):
    await reorder("ABCD")

    assert await list_updated_labels(admin_client) == []
