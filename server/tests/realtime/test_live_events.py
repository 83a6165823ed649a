import pytest

from tests.factories import create_transaction
from tests.live_server import connect_socket, run_worker


@pytest.fixture(scope="module")
async def worker_url(settings, mailer):
    """A second worker: the HTTP clients write through the session's in-process app."""
    async with run_worker(settings, mailer) as base_url:
        yield base_url


async def test_transaction_reaches_a_socket_on_another_worker(
    worker_url, admin_client, assistant_client
):
    async with connect_socket(worker_url, admin_client.tokens["access_token"]) as recorder:
        transaction = await create_transaction(assistant_client)

        assert await recorder.wait_for_event("transaction.created") == {"id": transaction["id"]}
