from uuid import uuid4

import pytest

from tests.members.requests import build_invitation, get_member, invite_member, patch_member

EMAIL = "can@marmara.example"


@pytest.fixture
async def failed_invitee(admin_client, mailer, monkeypatch):
    """A member who was invited during an SMTP outage, which has since ended."""
    with monkeypatch.context() as outage:
        outage.setattr(mailer, "is_available", False)
        return await invite_member(admin_client)


async def retry_invitation(client, member):
    return await client.post(f"/members/{member['id']}/invitation")


async def test_invited_member_is_an_active_assistant(admin_client):
    member = await invite_member(admin_client, name=" Can Yılmaz ", email=" Can@Marmara.example")

    assert await get_member(admin_client, member["id"]) == {
        "id": member["id"],
        "name": "Can Yılmaz",
        "email": EMAIL,
        "role": "assistant",
        "active": True,
        "has_signed_in": False,
    }


async def test_first_sign_in_is_recorded(admin_client, assistant_client):
    assert (await get_member(admin_client, assistant_client.member_id))["has_signed_in"] is True


async def test_invitation_locale_becomes_the_locale_of_the_member(clients, admin_client):
    await invite_member(admin_client, locale="tr")

    client = await clients.sign_in(EMAIL)

    assert (await client.get("/me")).json()["member"]["locale"] == "tr"


async def test_invitation_defaults_to_the_locale_of_the_admin(admin_client, mailer):
    await admin_client.patch("/me", json={"locale": "tr"})

    await invite_member(admin_client)

    assert mailer.list_mails(EMAIL)[0].body.startswith("Marmara Clinic sizi")


async def test_address_is_unique_within_a_clinic(admin_client):
    await invite_member(admin_client)

    response = await admin_client.post("/members", json=build_invitation(email=EMAIL.upper()))

    assert response.status_code == 409
    assert (response.json()["code"], response.json()["field"]) == ("email_in_use", "email")


async def test_existing_id_is_a_conflict(admin_client):
    member = await invite_member(admin_client)

    response = await admin_client.post("/members", json=build_invitation(id=member["id"]))

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")


async def test_replayed_invitation_sends_one_mail(admin_client, mailer):
    body, headers = build_invitation(), {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        (await admin_client.post("/members", json=body, headers=headers)).raise_for_status()

    assert len(mailer.list_mails(EMAIL)) == 1


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("name", "a" * 201), ("email", "can"), ("role", "admin")]
)
async def test_invalid_invitation_names_the_field(admin_client, field, value):
    response = await admin_client.post("/members", json=build_invitation(**{field: value}))

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_assistant_cannot_invite(assistant_client):
    assert (await assistant_client.post("/members", json=build_invitation())).status_code == 403


async def test_failed_invitation_is_reported_in_the_member_list(admin_client, failed_invitee):
    assert (await get_member(admin_client, failed_invitee["id"]))["invitation_failed"] is True


async def test_member_can_sign_in_without_the_invitation(clients, failed_invitee):
    assert (await clients.sign_in(EMAIL)).member_id == failed_invitee["id"]


async def test_successful_retry_clears_the_failure(admin_client, failed_invitee):
    await retry_invitation(admin_client, failed_invitee)

    assert "invitation_failed" not in await get_member(admin_client, failed_invitee["id"])


async def test_failed_retry_keeps_the_failure(admin_client, failed_invitee, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "is_available", False)

    await retry_invitation(admin_client, failed_invitee)

    assert (await get_member(admin_client, failed_invitee["id"]))["invitation_failed"] is True


async def test_repeated_retries_deliver_one_mail(admin_client, failed_invitee, mailer):
    for _ in range(3):
        await retry_invitation(admin_client, failed_invitee)

    assert len(mailer.list_mails(EMAIL)) == 1


async def test_retry_sends_nothing_to_a_deactivated_member(admin_client, failed_invitee, mailer):
    await patch_member(admin_client, failed_invitee["id"], active=False)

    await retry_invitation(admin_client, failed_invitee)

    assert mailer.list_mails(EMAIL) == []
