from uuid import uuid4

import pytest
from webauthn.helpers import bytes_to_base64url

from tests.passkeys.authenticator import USER_PRESENT, build_enrollment, enroll_passkey


async def test_enrolled_passkey_is_listed(assistant_client, passkey):
    assert await assistant_client.list_items("/me/passkeys") == [passkey]


async def test_teammate_passkey_is_not_listed(admin_client, passkey):
    assert await admin_client.list_items("/me/passkeys") == []


async def test_options_require_a_discoverable_credential_and_user_verification(admin_client):
    response = await admin_client.post("/me/passkeys/options")

    assert response.json()["authenticatorSelection"] == {
        "residentKey": "required",
        "requireResidentKey": True,
        "userVerification": "required",
    }


async def test_options_exclude_enrolled_credentials(assistant_client, authenticator, passkey):
    response = await assistant_client.post("/me/passkeys/options")

    assert response.json()["excludeCredentials"] == [
        {"id": bytes_to_base64url(authenticator.credential_id), "type": "public-key"}
    ]


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        pytest.param("origin", "https://other.example", id="wrong origin"),
        pytest.param("relying_party_id", "other.example", id="wrong relying party"),
        pytest.param("flags", USER_PRESENT, id="user not verified"),
        pytest.param("credential_id", bytes(1024), id="credential id too long"),
    ],
)
async def test_invalid_credential_is_refused(admin_client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    response = await enroll_passkey(admin_client, authenticator)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_passkey")


async def test_teammate_challenge_is_refused(admin_client, assistant_client, authenticator):
    body = await build_enrollment(assistant_client, authenticator)

    response = await admin_client.post("/me/passkeys", json=body)

    assert response.json()["code"] == "invalid_passkey"


async def test_replayed_challenge_does_not_restore_a_removed_passkey(admin_client, authenticator):
    body = await build_enrollment(admin_client, authenticator)
    await admin_client.post("/me/passkeys", json=body)
    await admin_client.delete(f"/me/passkeys/{body['id']}")

    response = await admin_client.post("/me/passkeys", json=body)

    assert response.json()["code"] == "invalid_passkey"


async def test_retry_with_the_same_idempotency_key_succeeds(admin_client, authenticator):
    body = await build_enrollment(admin_client, authenticator)
    headers = {"Idempotency-Key": str(uuid4())}
    await admin_client.post("/me/passkeys", json=body, headers=headers)

    response = await admin_client.post("/me/passkeys", json=body, headers=headers)

    assert response.status_code == 204


async def test_enrollment_works_in_a_read_only_clinic(admin_client, authenticator, expire_trial):
    await expire_trial()

    response = await enroll_passkey(admin_client, authenticator)

    assert response.status_code == 201


async def test_admin_cannot_remove_a_teammate_passkey(admin_client, assistant_client, passkey):
    await admin_client.delete(f"/me/passkeys/{passkey['id']}")

    assert await assistant_client.list_items("/me/passkeys") == [passkey]
