"""One migrated database and one app per test run. Each test registers its own clinics."""

from datetime import UTC, datetime, timedelta

import asyncpg
import httpx
import pytest

from dev.database import get_database_url, prepare_database
from dev.fakes import RecordingMailer, RecordingPushGateway
from dev.settings import build_dev_settings
from tests.clients import ClientFactory
from vezne.app import create_app


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    database_url = get_database_url("_test")
    await prepare_database(database_url, reset=True)
    photo_directory = tmp_path_factory.mktemp("photos")
    settings = build_dev_settings(database_url, "https://vezne.example", photo_directory)
    settings.scheduler_enabled = False
    return settings


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def push_gateway():
    return RecordingPushGateway()


@pytest.fixture(scope="session")
async def app(settings, mailer, push_gateway):
    app = create_app(settings, mailer, push_gateway)
    yield app
    await app.state.resources.close()


@pytest.fixture(scope="session")
def resources(app):
    return app.state.resources


@pytest.fixture(scope="session")
async def owner_connection(settings):
    """A connection as the tables' owner, which sees every clinic."""
    connection = await asyncpg.connect(settings.database_url)
    yield connection
    await connection.close()


@pytest.fixture
async def clients(app, resources, mailer, push_gateway, owner_connection):
    """Creates HTTP clients, and deletes everything that they stored after the test."""
    yield ClientFactory(httpx.ASGITransport(app), mailer)
    await resources.push_dispatcher.wait_until_idle()
    mailer.sent_mails.clear()
    push_gateway.sent_messages.clear()
    await owner_connection.execute("DELETE FROM clinics; DELETE FROM sign_in_codes")


@pytest.fixture
def anonymous_client(clients):
    return clients.create_anonymous()


@pytest.fixture
async def admin_client(clients):
    return await clients.register_clinic("Marmara Clinic", "Selin Aydın", "selin@marmara.example")


@pytest.fixture
async def assistant_client(clients, admin_client):
    return await clients.invite_assistant(admin_client, "Elif Demir", "elif@marmara.example")


@pytest.fixture
async def other_clinic_client(clients):
    return await clients.register_clinic("Ege Clinic", "Deniz Kaya", "deniz@ege.example")


@pytest.fixture
def expire_trial(owner_connection, admin_client):
    """Returns a coroutine function that makes admin_client's clinic read-only."""

    async def set_trial_end_to_past():
        await owner_connection.execute(
            "UPDATE clinics SET trial_ends_at = $1 WHERE id = $2",
            datetime.now(UTC) - timedelta(seconds=1),
            admin_client.clinic_id,
        )

    return set_trial_end_to_past
