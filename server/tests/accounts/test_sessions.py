from uuid import uuid4

import pytest


async def get_current_session_id(client):
    auth_sessions = await client.list_items("/me/sessions")
    return next(item["id"] for item in auth_sessions if item["is_current"])


@pytest.fixture
async def second_phone_client(clients, assistant_client):
    return await clients.sign_in(assistant_client.email, device_name="Pixel 9")


async def test_list_holds_the_members_own_sessions(assistant_client, second_phone_client):
    auth_sessions = await assistant_client.list_items("/me/sessions")

    assert [(item["device_name"], item["is_current"]) for item in auth_sessions] == [
        ("Pixel 9", False),
        (None, True),
    ]


async def test_list_omits_an_expired_session(
    assistant_client, second_phone_client, owner_connection
):
    await owner_connection.execute(
        "UPDATE auth_sessions SET refreshed_at = now() - interval '31 days'"
        " WHERE device_name = 'Pixel 9'"
    )

    assert len(await assistant_client.list_items("/me/sessions")) == 1


async def test_only_the_revoked_session_is_refused(assistant_client, second_phone_client):
    auth_session_id = await get_current_session_id(second_phone_client)

    await assistant_client.delete(f"/me/sessions/{auth_session_id}")

    assert (await second_phone_client.get("/me")).status_code == 401
    assert (await assistant_client.get("/me")).status_code == 200


async def test_revoked_session_cannot_be_refreshed(assistant_client, second_phone_client):
    auth_session_id = await get_current_session_id(second_phone_client)
    await assistant_client.delete(f"/me/sessions/{auth_session_id}")

    response = await second_phone_client.post(
        "/auth/refresh", json={"refresh_token": second_phone_client.tokens["refresh_token"]}
    )

    assert response.status_code == 401


async def test_member_cannot_revoke_a_teammate_session(admin_client, assistant_client):
    auth_session_id = await get_current_session_id(admin_client)

    await assistant_client.delete(f"/me/sessions/{auth_session_id}")

    assert (await admin_client.get("/me")).status_code == 200


async def test_admin_signs_a_member_out_everywhere(
    admin_client, assistant_client, second_phone_client
):
    await admin_client.delete(f"/members/{assistant_client.member_id}/sessions")

    assert (await assistant_client.get("/me")).status_code == 401
    assert (await second_phone_client.get("/me")).status_code == 401


async def test_signing_a_member_out_works_in_a_read_only_clinic(
    admin_client, assistant_client, expire_trial
):
    await expire_trial()

    response = await admin_client.delete(f"/members/{assistant_client.member_id}/sessions")

    assert response.status_code == 204


async def test_replayed_sign_out_keeps_a_later_session(clients, admin_client, assistant_client):
    path = f"/members/{assistant_client.member_id}/sessions"
    headers = {"Idempotency-Key": str(uuid4())}
    await admin_client.delete(path, headers=headers)
    new_phone_client = await clients.sign_in(assistant_client.email)

    await admin_client.delete(path, headers=headers)

    assert (await new_phone_client.get("/me")).status_code == 200


async def test_assistant_cannot_sign_a_member_out(admin_client, assistant_client):
    response = await assistant_client.delete(f"/members/{admin_client.member_id}/sessions")

    assert response.status_code == 403


async def test_admin_cannot_sign_out_a_member_of_another_clinic(admin_client, other_clinic_client):
    response = await other_clinic_client.delete(f"/members/{admin_client.member_id}/sessions")

    assert response.status_code == 404
