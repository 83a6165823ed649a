import asyncio

import asyncpg
import pytest

from tests.factories import build_transaction, create_transaction
from tests.members.requests import add_admin, get_member, patch_member

ADMIN_REMOVALS = [{"role": "assistant"}, {"active": False}]
LOCK_WAIT_TIMEOUT_SECONDS = 20


async def wait_until_blocking(connection):
    """Wait until another connection waits for a lock that connection holds."""
    query = (
        "SELECT EXISTS (SELECT FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
        while not await connection.fetchval(query):
            pass


async def test_assistant_reads_names_without_addresses(assistant_client):
    members = await assistant_client.list_items("/members")

    assert [(member["name"], member["email"]) for member in members] == [
        ("Selin Aydın", None),
        ("Elif Demir", None),
    ]


async def test_assistant_cannot_change_a_role(assistant_client):
    response = await patch_member(assistant_client, assistant_client.member_id, role="admin")

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


async def test_member_of_another_clinic_is_not_found(other_clinic_client, assistant_client):
    response = await patch_member(other_clinic_client, assistant_client.member_id, active=False)

    assert response.status_code == 404


@pytest.mark.parametrize("fields", [{"active": False}, {"role": "admin"}])
async def test_access_change_ends_the_sessions(admin_client, assistant_client, fields):
    await patch_member(admin_client, assistant_client.member_id, **fields)

    body = {"refresh_token": assistant_client.tokens["refresh_token"]}
    assert (await assistant_client.get("/me")).status_code == 401
    assert (await assistant_client.post("/auth/refresh", json=body)).status_code == 401


async def test_patch_without_a_change_keeps_the_sessions(admin_client, assistant_client):
    await patch_member(admin_client, assistant_client.member_id, role="assistant", active=True)

    assert (await assistant_client.get("/me")).status_code == 200


async def test_deactivated_member_cannot_sign_in(clients, admin_client, assistant_client):
    await patch_member(admin_client, assistant_client.member_id, active=False)
    email = assistant_client.email

    response = await assistant_client.post(
        "/auth/verify", json={"email": email, "code": await clients.request_code(email)}
    )

    assert (response.status_code, response.json()["code"]) == (401, "member_deactivated")


async def test_write_that_waits_for_a_deactivation_is_unauthorized(settings, assistant_client):
    connection = await asyncpg.connect(settings.database_url)
    async with connection.transaction():
        await connection.execute("SELECT FROM clinics FOR NO KEY UPDATE")
        await connection.execute("UPDATE members SET active = false WHERE role = 'assistant'")
        write = asyncio.create_task(
            assistant_client.post("/transactions", json=build_transaction())
        )
        await wait_until_blocking(connection)
    await connection.close()

    assert (await write).status_code == 401


async def test_records_of_a_deactivated_member_keep_their_author(admin_client, assistant_client):
    await create_transaction(assistant_client)

    await patch_member(admin_client, assistant_client.member_id, active=False)

    [transaction] = await admin_client.list_items("/transactions")
    assert (await get_member(admin_client, transaction["created_by"]))["name"] == "Elif Demir"


async def test_reactivated_member_needs_a_new_session(clients, admin_client, assistant_client):
    await patch_member(admin_client, assistant_client.member_id, active=False)

    await patch_member(admin_client, assistant_client.member_id, active=True)

    assert (await assistant_client.get("/me")).status_code == 401
    assert (await clients.sign_in(assistant_client.email)).member_id == assistant_client.member_id


async def test_role_change_is_logged(admin_client, assistant_client):
    await patch_member(admin_client, assistant_client.member_id, role="admin")

    event = (await admin_client.list_items("/activity-events", entity="member"))[0]

    assert (event["old_values"]["role"], event["new_values"]["role"]) == ("assistant", "admin")


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"active": False}, 200),
        ({"active": True}, 403),
        ({"role": "admin"}, 403),
        ({"active": False, "role": "admin"}, 403),
    ],
)
async def test_read_only_clinic_allows_only_deactivation(
    admin_client, assistant_client, expire_trial, fields, expected_status
):
    await expire_trial()

    response = await patch_member(admin_client, assistant_client.member_id, **fields)

    assert response.status_code == expected_status


@pytest.mark.parametrize("fields", ADMIN_REMOVALS)
async def test_last_admin_cannot_be_removed(admin_client, assistant_client, fields):
    response = await patch_member(admin_client, admin_client.member_id, **fields)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_deactivated_admin_does_not_count_as_another_admin(clients, admin_client):
    second_admin = await add_admin(clients, admin_client, "can@marmara.example")
    await patch_member(admin_client, second_admin.member_id, active=False)

    response = await patch_member(admin_client, admin_client.member_id, role="assistant")

    assert response.json()["code"] == "last_admin"


@pytest.mark.parametrize("fields", ADMIN_REMOVALS)
async def test_one_of_two_admins_can_be_removed(clients, admin_client, fields):
    await add_admin(clients, admin_client, "can@marmara.example")

    response = await patch_member(admin_client, admin_client.member_id, **fields)

    assert response.status_code == 200


@pytest.mark.parametrize("fields", ADMIN_REMOVALS)
async def test_concurrent_self_removals_keep_one_admin(clients, admin_client, fields):
    admins = [admin_client, await add_admin(clients, admin_client, "can@marmara.example")]

    responses = await asyncio.gather(
        *(patch_member(admin, admin.member_id, **fields) for admin in admins)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("fields", ADMIN_REMOVALS)
async def test_concurrent_mutual_removals_keep_one_admin(clients, admin_client, fields):
    second_admin = await add_admin(clients, admin_client, "can@marmara.example")

    responses = await asyncio.gather(
        patch_member(admin_client, second_admin.member_id, **fields),
        patch_member(second_admin, admin_client.member_id, **fields),
    )

    assert sorted(response.status_code for response in responses) == [200, 401]
