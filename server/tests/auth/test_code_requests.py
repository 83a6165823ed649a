import asyncio
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from tests.clients import ClientFactory

EMAIL = "ayse@clinic.example"


@pytest.fixture
def address_limit(settings, monkeypatch):
    monkeypatch.setattr(settings, "code_requests_per_address", 5)


@pytest.fixture
def ip_limit(settings, monkeypatch):
    monkeypatch.setattr(settings, "code_requests_per_ip", 3)


async def post_code_request(client, email=EMAIL, **fields):
    return await client.post("/auth/code", json={"email": email, **fields})


async def exhaust_address_limit(client):
    for _ in range(5):
        (await post_code_request(client)).raise_for_status()


async def exhaust_ip_limit(client):
    for index in range(3):
        (await post_code_request(client, f"user{index}@clinic.example")).raise_for_status()


async def test_code_is_mailed_to_an_address_that_is_not_a_member(anonymous_client, mailer):
    response = await post_code_request(anonymous_client)

    assert response.status_code == 204
    assert len(mailer.list_mails(EMAIL)) == 1


async def test_code_mail_uses_the_requested_locale(anonymous_client, mailer):
    await post_code_request(anonymous_client, locale="tr")

    assert mailer.list_mails(EMAIL)[0].subject == "Vezne doğrulama kodunuz"


async def test_code_address_and_client_ip_are_stored_only_as_hashes(clients, owner_connection):
    code = await clients.request_code(EMAIL)

    row = await owner_connection.fetchrow("SELECT * FROM sign_in_codes")

    assert {code, EMAIL, "127.0.0.1"}.isdisjoint(row.values())


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ayse",
        "ayse@clinic",
        "a@clinic.example, b@clinic.example",
        f"{EMAIL}\r\nBcc: b@c.example",
    ],
)
async def test_invalid_address_is_rejected(anonymous_client, mailer, email):
    response = await post_code_request(anonymous_client, email)

    assert (response.status_code, response.json()["field"]) == (422, "email")
    assert mailer.sent_mails == []


async def test_sixth_request_for_an_address_is_rate_limited(anonymous_client, address_limit):
    await exhaust_address_limit(anonymous_client)

    response = await post_code_request(anonymous_client, "AYSE@clinic.example")

    assert response.status_code == 429
    assert (response.json()["code"], response.json()["limit"]) == ("rate_limited", 5)


async def test_address_limit_does_not_affect_another_address(anonymous_client, address_limit):
    await exhaust_address_limit(anonymous_client)

    response = await post_code_request(anonymous_client, "can@clinic.example")

    assert response.status_code == 204


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 429), (15, 204)])
async def test_address_limit_lasts_15_minutes(
    anonymous_client, address_limit, time_machine, minutes, expected_status
):
    await exhaust_address_limit(anonymous_client)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=minutes), tick=False)

    response = await post_code_request(anonymous_client)

    assert response.status_code == expected_status


async def test_concurrent_requests_do_not_exceed_the_limit(anonymous_client, address_limit, mailer):
    await asyncio.gather(*(post_code_request(anonymous_client) for _ in range(12)))

    assert len(mailer.list_mails(EMAIL)) == 5


@pytest.mark.parametrize(("minutes", "expected_status"), [(0, 429), (59, 429), (60, 204)])
async def test_ip_limit_covers_all_addresses_for_an_hour(
    anonymous_client, ip_limit, time_machine, minutes, expected_status
):
    await exhaust_ip_limit(anonymous_client)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=minutes), tick=False)

    response = await post_code_request(anonymous_client)

    assert response.status_code == expected_status


async def test_ip_limit_does_not_affect_another_ip(app, mailer, anonymous_client, ip_limit):
    await exhaust_ip_limit(anonymous_client)
    transport = httpx.ASGITransport(app, client=("192.0.2.7", 40000))

    response = await post_code_request(ClientFactory(transport, mailer).create_anonymous())

    assert response.status_code == 204


async def test_undelivered_codes_do_not_count_against_the_limit(
    anonymous_client, address_limit, mailer, monkeypatch
):
    with monkeypatch.context() as outage:
        outage.setattr(mailer, "is_available", False)
        for _ in range(5):
            await post_code_request(anonymous_client)

    response = await post_code_request(anonymous_client)

    assert response.status_code == 204


async def test_codes_older_than_a_day_are_deleted(clients, owner_connection, time_machine):
    await clients.request_code(EMAIL)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=1))

    await clients.request_code("can@clinic.example")

    assert await owner_connection.fetchval("SELECT count(*) FROM sign_in_codes") == 1
