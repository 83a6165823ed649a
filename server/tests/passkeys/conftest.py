import pytest

from tests.passkeys.authenticator import Authenticator, enroll_passkey


@pytest.fixture
def authenticator():
    return Authenticator()


@pytest.fixture
async def passkey(assistant_client, authenticator):
    """The assistant's passkey, held by authenticator."""
    return (await enroll_passkey(assistant_client, authenticator)).raise_for_status().json()
