import pytest

from tests.factories import create_patient


@pytest.fixture
async def patient(admin_client):
    return await create_patient(admin_client)


@pytest.fixture
def list_files(settings, admin_client):
    """Returns a function that lists the photo files of admin_client's clinic."""
    return lambda: sorted((settings.photo_directory / admin_client.clinic_id).glob("*"))
