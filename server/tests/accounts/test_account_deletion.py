import asyncio

import httpx

from tests.accounts.deletions import request_deletion
from tests.clients import ClientFactory
from tests.factories import create_transaction
from tests.passkeys.authenticator import Authenticator, enroll_passkey
from vezne.app import create_app


async def test_name_and_email_remain_in_no_table(clients, assistant_client, owner_connection):
    await create_transaction(assistant_client)
    await assistant_client.patch("/me", json={"name": "Elif Kaya"})

    await request_deletion(clients, assistant_client, "/me/deletion")

    all_rows = await owner_connection.fetchval("SELECT schema_to_xml('public', false, false, '')")
    assert "selin@marmara.example" in all_rows
    assert "elif@marmara.example" not in all_rows
    assert "Elif " not in all_rows


async def test_passkeys_are_deleted(clients, assistant_client, owner_connection):
    (await enroll_passkey(assistant_client, Authenticator())).raise_for_status()

    await request_deletion(clients, assistant_client, "/me/deletion")

    assert await owner_connection.fetchval("SELECT count(*) FROM passkeys") == 0


async def test_sessions_on_other_devices_end(clients, assistant_client):
    second_phone_client = await clients.sign_in(assistant_client.email)

    await request_deletion(clients, assistant_client, "/me/deletion")

    assert (await second_phone_client.get("/me")).status_code == 401


async def test_records_stay_attributed_to_the_former_member(
    clients, admin_client, assistant_client
):
    await create_transaction(assistant_client)

    await request_deletion(clients, assistant_client, "/me/deletion")

    [transaction] = await admin_client.list_items("/transactions")
    [_, former_member] = await admin_client.list_items("/members")
    assert (former_member["id"], former_member["name"]) == (transaction["created_by"], None)


async def test_membership_in_another_clinic_is_kept(clients, assistant_client, other_clinic_client):
    other_membership_client = await clients.invite_assistant(
        other_clinic_client, "Elif Demir", assistant_client.email
    )

    await request_deletion(clients, assistant_client, "/me/deletion")

    assert (await other_membership_client.get("/me")).status_code == 200


async def test_teammate_code_is_refused(clients, admin_client, assistant_client):
    code = await clients.request_code(admin_client.email)

    response = await assistant_client.post("/me/deletion", json={"code": code})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_last_admin_is_refused(clients, admin_client, assistant_client):
    response = await request_deletion(clients, admin_client, "/me/deletion")

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_one_of_two_admins_who_delete_concurrently_remains(
    clients, admin_client, assistant_client
):
    await admin_client.patch(f"/members/{assistant_client.member_id}", json={"role": "admin"})
    second_admin_client = await clients.sign_in(assistant_client.email)

    responses = await asyncio.gather(
        request_deletion(clients, admin_client, "/me/deletion"),
        request_deletion(clients, second_admin_client, "/me/deletion"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_deletion_works_in_a_read_only_clinic(clients, assistant_client, expire_trial):
    await expire_trial()

    response = await request_deletion(clients, assistant_client, "/me/deletion")

    assert response.status_code == 204


async def test_deletion_during_sign_ins_does_not_deadlock_a_pool_of_one(
    settings, mailer, push_gateway, admin_client, assistant_client
):
    app = create_app(settings.model_copy(update={"database_pool_size": 1}), mailer, push_gateway)
    clients = ClientFactory(httpx.ASGITransport(app), mailer)
    deleting_client = await clients.sign_in(assistant_client.email)

    response, *_ = await asyncio.gather(
        request_deletion(clients, deleting_client, "/me/deletion"),
        *(clients.register_clinic("Ege", "Deniz", f"{index}@ege.example") for index in range(4)),
    )

    await app.state.resources.close()
    assert response.status_code == 204
