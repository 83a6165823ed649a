import asyncio

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.accounts.deletions import request_deletion
from tests.live_server import EVENT_TIMEOUT_SECONDS, connect_socket
from vezne.auth.tokens import AccessClaims, decode_token

LISTEN_CONNECTIONS = (
    "FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'vezne_listener'"
)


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


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "admin"}])
async def test_ending_a_members_sessions_closes_the_socket(
    admin_client, assistant_client, assistant_socket, changes
):
    await admin_client.patch(f"/members/{assistant_client.member_id}", json=changes)

    assert await assistant_socket.wait_for_event("disconnect") == "server disconnect"


async def test_socket_closes_when_its_token_expires(
    worker_url, admin_client, resources, time_machine
):
    claims = decode_token(resources.secret_key, admin_client.tokens["access_token"], AccessClaims)
    time_machine.move_to(claims.exp - 1, tick=False)

    async with connect_socket(worker_url, admin_client.tokens["access_token"]) as recorder:
        assert await recorder.wait_for_event("disconnect") == "server disconnect"


async def test_token_of_an_ended_session_is_refused(worker_url, admin_client):
    tokens = admin_client.tokens
    await admin_client.post("/auth/logout", json={"refresh_token": tokens["refresh_token"]})

    with pytest.raises(SocketConnectionError):
        async with connect_socket(worker_url, tokens["access_token"]):
            pass


async def test_losing_the_listen_connection_closes_sockets(owner_connection, assistant_socket):
    await owner_connection.execute(f"SELECT pg_terminate_backend(pid) {LISTEN_CONNECTIONS}")

    assert await assistant_socket.wait_for_event("disconnect") == "server disconnect"


async def test_database_failure_refuses_the_socket(worker_url, admin_client, monkeypatch):
    async def raise_connection_error(*_arguments):
        raise ConnectionResetError

    monkeypatch.setattr("vezne.realtime.sockets.authenticate_member", raise_connection_error)

    with pytest.raises(SocketConnectionError, match="failed to connect"):
        async with (
            asyncio.timeout(EVENT_TIMEOUT_SECONDS / 2),
            connect_socket(worker_url, admin_client.tokens["access_token"]),
        ):
            pass
