import asyncio

import httpx
import pytest

from tests.factories import build_transaction, create_transaction
from tests.live_server import connect_socket, run_worker
from vezne.notifications import gateway


async def test_gateway_receives_one_message_per_recipient(
    admin_client, assistant_client, resources, push_gateway
):
    await create_transaction(assistant_client)
    await resources.push_dispatcher.wait_until_idle()

    recipient_ids = [str(message.member_id) for message in push_gateway.sent_messages]
    assert recipient_ids == [admin_client.member_id]


async def test_failing_gateway_loses_neither_the_save_nor_the_notification(
    admin_client, assistant_client, resources, push_gateway, monkeypatch
):
    async def raise_error(_messages):
        raise ConnectionError("The gateway is unreachable.")

    monkeypatch.setattr(push_gateway, "send", raise_error)

    response = await assistant_client.post("/transactions", json=build_transaction())
    await resources.push_dispatcher.wait_until_idle()

    assert response.status_code == 201
    assert len(await admin_client.list_items("/notifications")) == 1


@pytest.fixture
async def pending_send(clients, push_gateway, monkeypatch):
    """A future that the gateway's send awaits. It stays pending unless the send is cancelled."""
    future = asyncio.get_running_loop().create_future()
    monkeypatch.setattr(push_gateway, "send", lambda _messages: future)
    yield future
    if not future.done():
        future.set_result(None)


async def test_save_does_not_wait_for_a_hanging_gateway(assistant_client, pending_send):
    await create_transaction(assistant_client)

    assert not pending_send.done()


async def test_hanging_send_is_cancelled_after_the_timeout(
    assistant_client, resources, pending_send, monkeypatch
):
    monkeypatch.setattr(gateway, "SEND_TIMEOUT_SECONDS", 0)

    await create_transaction(assistant_client)
    await resources.push_dispatcher.wait_until_idle()

    assert pending_send.cancelled()


async def test_production_gateway_reaches_a_socket_on_another_worker(
    settings, mailer, admin_client, assistant_client
):
    async with (
        run_worker(settings, mailer) as writer_url,
        run_worker(settings, mailer) as socket_url,
        connect_socket(socket_url, admin_client.tokens["access_token"]) as recorder,
        httpx.AsyncClient(
            base_url=writer_url, headers=assistant_client.headers, trust_env=False
        ) as writer_client,
    ):
        await create_transaction(writer_client)

        payload = await recorder.wait_for_event("notification.created")

    [notification] = await admin_client.list_items("/notifications")
    assert payload == {"id": notification["id"], "type": "new_transaction"}
