import asyncio
from datetime import timedelta

import pytest
import time_machine

from tests.passkeys.authenticator import (
    USER_PRESENT,
    Authenticator,
    build_verification,
    enroll_passkey,
    sign_in_with_passkey,
)

pytestmark = pytest.mark.usefixtures("passkey")


async def test_passkey_signs_its_member_in(anonymous_client, assistant_client, authenticator):
    response = await sign_in_with_passkey(anonymous_client, authenticator)

    await anonymous_client.set_tokens(response.json())
    assert anonymous_client.member_id == assistant_client.member_id


async def test_sign_in_records_the_last_use(anonymous_client, assistant_client, authenticator):
    await sign_in_with_passkey(anonymous_client, authenticator)

    [passkey] = await assistant_client.list_items("/me/passkeys")
    assert passkey["last_used_at"] is not None


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        pytest.param("origin", "https://other.example", id="wrong origin"),
        pytest.param("origin", "http://vezne.example", id="wrong scheme"),
        pytest.param("origin", f"android:apk-key-hash:{'A' * 43}", id="unknown certificate"),
        pytest.param("relying_party_id", "other.example", id="wrong relying party"),
        pytest.param("flags", USER_PRESENT, id="user not verified"),
        pytest.param("private_key", Authenticator().private_key, id="wrong signature"),
        pytest.param("credential_id", bytes(16), id="unknown credential"),
        pytest.param("user_handle", "AAAA", id="wrong user handle"),
    ],
)
async def test_invalid_assertion_is_refused(anonymous_client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_passkey")


@pytest.mark.parametrize(
    "field", ["clientDataJSON", "authenticatorData", "signature", "userHandle"]
)
@pytest.mark.parametrize("value", [None, "A", "_w", "ış"])
async def test_malformed_assertion_is_refused(anonymous_client, authenticator, field, value):
    body = await build_verification(anonymous_client, authenticator)
    body["credential"]["response"][field] = value

    response = await anonymous_client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "invalid_passkey"


async def test_android_origin_of_a_configured_certificate_is_accepted(
    anonymous_client, authenticator, settings, monkeypatch
):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", [":".join(["FF"] * 32)])
    authenticator.origin = f"android:apk-key-hash:{'_' * 42}8"

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert response.status_code == 200


async def test_replayed_challenge_is_refused(anonymous_client, authenticator):
    body = await build_verification(anonymous_client, authenticator)
    await anonymous_client.post("/auth/passkey/verify", json=body)

    response = await anonymous_client.post("/auth/passkey/verify", json=body)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_passkey")


async def test_concurrent_uses_of_one_challenge_sign_in_once(anonymous_client, authenticator):
    body = await build_verification(anonymous_client, authenticator)

    responses = await asyncio.gather(
        *(anonymous_client.post("/auth/passkey/verify", json=body) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_expired_challenge_is_refused(anonymous_client, authenticator):
    body = await build_verification(anonymous_client, authenticator)

    with time_machine.travel(timedelta(minutes=6)):
        response = await anonymous_client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "invalid_passkey"


async def test_enrollment_challenge_is_refused(anonymous_client, assistant_client, authenticator):
    options = (await assistant_client.post("/me/passkeys/options")).json()
    body = {"credential": authenticator.create_assertion(options)}

    response = await anonymous_client.post("/auth/passkey/verify", json=body)

    assert response.json()["code"] == "invalid_passkey"


async def test_sign_count_that_did_not_increase_is_refused(anonymous_client, authenticator):
    authenticator.sign_count = 5
    await sign_in_with_passkey(anonymous_client, authenticator)

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert response.json()["code"] == "invalid_passkey"


async def test_removed_passkey_is_refused(
    anonymous_client, assistant_client, authenticator, passkey
):
    await assistant_client.delete(f"/me/passkeys/{passkey['id']}")

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert response.json()["code"] == "invalid_passkey"


async def test_deactivated_member_is_refused(
    anonymous_client, admin_client, assistant_client, authenticator
):
    await admin_client.patch(f"/members/{assistant_client.member_id}", json={"active": False})

    response = await sign_in_with_passkey(anonymous_client, authenticator)

    assert (response.status_code, response.json()["code"]) == (401, "member_deactivated")


async def test_credential_id_shared_with_another_clinic_signs_in_its_own_member(
    anonymous_client, other_clinic_client, authenticator
):
    other_authenticator = Authenticator()
    other_authenticator.credential_id = authenticator.credential_id
    await enroll_passkey(other_clinic_client, other_authenticator)

    response = await sign_in_with_passkey(anonymous_client, other_authenticator)

    await anonymous_client.set_tokens(response.json())
    assert anonymous_client.clinic_id == other_clinic_client.clinic_id
