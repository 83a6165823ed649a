import pytest

from tests.live_server import connect_socket, run_worker


@pytest.fixture
async def worker_url(settings, mailer):
    """A second worker: the HTTP clients write through the test run's in-process app."""
    async with run_worker(settings, mailer) as base_url:
        yield base_url


@pytest.fixture
async def assistant_socket(worker_url, assistant_client):
    async with connect_socket(worker_url, assistant_client.tokens["access_token"]) as recorder:
        yield recorder
