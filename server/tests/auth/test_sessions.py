import asyncio
import base64
from datetime import UTC, datetime, timedelta

import pytest

from vezne.auth.tokens import AccessClaims, decode_token, encode_token


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


async def post_logout(client):
    return await client.post("/auth/logout", json={"refresh_token": client.tokens["refresh_token"]})


async def get_me_with_token(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


async def test_request_without_a_token_is_unauthorized(anonymous_client):
    response = await anonymous_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_rejected(admin_client, resources):
    claims = decode_token(resources.secret_key, admin_client.tokens["access_token"], AccessClaims)
    token = encode_token("another-secret-key-of-32-characters", claims)

    assert (await get_me_with_token(admin_client, token)).status_code == 401


async def test_unsigned_token_is_rejected(admin_client):
    header = base64.urlsafe_b64encode(b'{"alg":"none"}').decode().rstrip("=")
    payload = admin_client.tokens["access_token"].split(".")[1]

    assert (await get_me_with_token(admin_client, f"{header}.{payload}.")).status_code == 401


async def test_refresh_token_is_not_an_access_token(admin_client):
    response = await get_me_with_token(admin_client, admin_client.tokens["refresh_token"])

    assert response.status_code == 401


async def test_access_token_is_not_a_refresh_token(admin_client):
    tokens = {"refresh_token": admin_client.tokens["access_token"]}

    assert (await post_refresh(admin_client, tokens)).status_code == 401


@pytest.mark.parametrize("token", ["", "a.b.c", "ş.ğ.ı", "\x00"])
async def test_malformed_refresh_token_is_unauthorized(anonymous_client, token):
    assert (await post_refresh(anonymous_client, {"refresh_token": token})).status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_15_minutes(admin_client, time_machine, minutes, expected_status):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=minutes))

    assert (await admin_client.get("/me")).status_code == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 401)])
async def test_unused_refresh_token_lasts_30_days(
    admin_client, time_machine, days, expected_status
):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=days))

    assert (await post_refresh(admin_client, admin_client.tokens)).status_code == expected_status


async def test_refresh_restarts_the_idle_timeout(admin_client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=20))
    await admin_client.refresh_tokens()

    time_machine.shift(timedelta(days=20))

    assert (await post_refresh(admin_client, admin_client.tokens)).status_code == 200


async def test_refresh_rotates_the_refresh_token(admin_client):
    response = await post_refresh(admin_client, admin_client.tokens)

    assert response.json()["refresh_token"] != admin_client.tokens["refresh_token"]


async def test_refresh_can_be_repeated_until_the_successor_is_used(admin_client):
    requests = (post_refresh(admin_client, admin_client.tokens) for _ in range(5))

    responses = await asyncio.gather(*requests)

    assert [response.status_code for response in responses] == [200] * 5


async def test_reuse_after_the_successor_was_used_ends_the_session(admin_client):
    first_tokens = admin_client.tokens
    await admin_client.refresh_tokens()
    await admin_client.refresh_tokens()

    response = await post_refresh(admin_client, first_tokens)

    assert response.status_code == 401
    assert (await admin_client.get("/me")).status_code == 401
    assert (await post_refresh(admin_client, admin_client.tokens)).status_code == 401


async def test_logout_invalidates_both_tokens(admin_client):
    await post_logout(admin_client)

    assert (await admin_client.get("/me")).status_code == 401
    assert (await post_refresh(admin_client, admin_client.tokens)).status_code == 401


async def test_logout_keeps_the_other_sessions_of_the_member(clients, admin_client):
    second_client = await clients.sign_in(admin_client.email)

    await post_logout(admin_client)

    assert (await second_client.get("/me")).status_code == 200


async def test_repeated_logout_succeeds(admin_client):
    await post_logout(admin_client)

    assert (await post_logout(admin_client)).status_code == 204


async def test_member_of_a_read_only_clinic_can_sign_in(clients, admin_client, expire_trial):
    await expire_trial()

    client = await clients.sign_in(admin_client.email)

    assert (await client.get("/me")).json()["clinic"]["status"] == "read_only"
