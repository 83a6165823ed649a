import pytest

from tests.accounts.deletions import request_deletion
from tests.live_server import connect_socket, run_worker


@pytest.fixture(scope="module")
async def worker_url(settings, mailer):
    async with run_worker(settings, mailer) as base_url:
        yield base_url


@pytest.fixture
async def assistant_socket(worker_url, assistant_client):
    async with connect_socket(worker_url, assistant_client.tokens["access_token"]) as recorder:
        yield recorder


async def test_revoking_a_session_closes_its_socket(assistant_client, assistant_socket):
    [auth_session] = await assistant_client.list_items("/me/sessions")

    await assistant_client.delete(f"/me/sessions/{auth_session['id']}")

    assert await assistant_socket.wait_for_event("disconnect") == "server disconnect"


async def test_signing_a_member_out_closes_their_socket(
    admin_client, assistant_client, assistant_socket
):
    await admin_client.delete(f"/members/{assistant_client.member_id}/sessions")

    assert await assistant_socket.wait_for_event("disconnect") == "server disconnect"


async def test_deleting_the_clinic_closes_a_teammate_socket(
    clients, admin_client, assistant_socket
):
    await request_deletion(clients, admin_client, "/clinic/deletion")

    assert await assistant_socket.wait_for_event("disconnect") == "server disconnect"
