import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from vezne.errors import ErrorCode, UnavailableError

EMAIL = "selin@marmara.example"

pytestmark = pytest.mark.usefixtures("admin_client")


async def verify_code(clients, code, email=EMAIL):
    body = {"email": email, "code": code}
    return await clients.create_anonymous().post("/auth/verify", json=body)


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


async def request_code_and_fail(clients, failure_count):
    """Request a code, submit failure_count wrong ones and return the correct one."""
    code = await clients.request_code(EMAIL)
    for _ in range(failure_count):
        await verify_code(clients, get_wrong_code(code))
    return code


async def lock_address(clients):
    for _ in range(4):
        await request_code_and_fail(clients, 5)


async def test_correct_code_returns_a_token_pair(clients):
    response = await verify_code(clients, await clients.request_code(EMAIL))

    assert response.json().keys() == {"access_token", "refresh_token"}


async def test_address_is_trimmed_and_compared_without_case(clients):
    code = await clients.request_code(EMAIL)

    response = await verify_code(clients, code, "  Selin@MARMARA.example ")

    assert response.status_code == 200


async def test_wrong_code_is_rejected(clients):
    code = await clients.request_code(EMAIL)

    response = await verify_code(clients, get_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_code_of_another_address_is_rejected(clients):
    code = await clients.request_code("can@clinic.example")

    assert (await verify_code(clients, code)).status_code == 401


async def test_wrong_code_does_not_reveal_membership(clients):
    responses = []
    for email in (EMAIL, "unknown@clinic.example"):
        code = await clients.request_code(email)
        responses.append(await verify_code(clients, get_wrong_code(code), email))

    assert responses[0].json() == responses[1].json()


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "١٢٣٤٥٦", "123456\n", 123456])
async def test_malformed_code_is_a_validation_error(clients, code):
    assert (await verify_code(clients, code)).status_code == 422


async def test_code_is_single_use_under_concurrency(clients):
    code = await clients.request_code(EMAIL)

    responses = await asyncio.gather(*(verify_code(clients, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (601, 401)])
async def test_code_expires_after_10_minutes(clients, time_machine, seconds, expected_status):
    time_machine.move_to(datetime.now(UTC), tick=False)
    code = await clients.request_code(EMAIL)

    time_machine.shift(timedelta(seconds=seconds))

    assert (await verify_code(clients, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(clients):
    previous_code = await clients.request_code(EMAIL)

    await clients.request_code(EMAIL)

    assert (await verify_code(clients, previous_code)).status_code == 401


async def test_undelivered_code_does_not_replace_the_previous_one(clients, mailer, monkeypatch):
    previous_code = await clients.request_code(EMAIL)
    monkeypatch.setattr(mailer, "is_available", False)

    await clients.create_anonymous().post("/auth/code", json={"email": EMAIL})

    assert (await verify_code(clients, previous_code)).status_code == 200


async def test_fifth_attempt_is_accepted(clients):
    code = await request_code_and_fail(clients, 4)

    assert (await verify_code(clients, code)).status_code == 200


async def test_sixth_attempt_is_refused_even_if_correct(clients):
    code = await request_code_and_fail(clients, 5)

    response = await verify_code(clients, code)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")


async def test_concurrent_attempts_do_not_exceed_the_limit(clients):
    wrong_code = get_wrong_code(await clients.request_code(EMAIL))

    responses = await asyncio.gather(*(verify_code(clients, wrong_code) for _ in range(12)))

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 7}


async def test_new_code_allows_new_attempts(clients):
    await request_code_and_fail(clients, 5)

    response = await verify_code(clients, await clients.request_code(EMAIL))

    assert response.status_code == 200


async def test_20_failures_lock_the_address_despite_a_new_code(clients):
    await lock_address(clients)

    response = await verify_code(clients, await clients.request_code(EMAIL))

    assert (response.status_code, response.json()["code"]) == (429, "address_locked")


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 200)])
async def test_address_lock_lasts_a_day(clients, time_machine, hours, expected_status):
    await lock_address(clients)
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=hours))

    response = await verify_code(clients, await clients.request_code(EMAIL))

    assert response.status_code == expected_status


async def test_failures_against_undelivered_codes_lock_the_address(clients, mailer, monkeypatch):
    async def fail_after_five_attempts(mail):
        for _ in range(5):
            await verify_code(clients, "111111" if "000000" in mail.body else "000000")
        raise UnavailableError("SMTP timeout.", ErrorCode.MAIL_UNAVAILABLE)

    monkeypatch.setattr(mailer, "send", fail_after_five_attempts)
    for _ in range(4):
        await clients.create_anonymous().post("/auth/code", json={"email": EMAIL})

    assert (await verify_code(clients, "000000")).json()["code"] == "address_locked"
