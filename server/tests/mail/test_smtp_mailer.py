"""The production mailer, through the API, against an SMTP server on a loopback port."""

import asyncio
import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from tests.members.requests import get_member, invite_member
from vezne.mail import mailer as mailer_module
from vezne.mail.mailer import SmtpMailer

EMAIL = "can@marmara.example"


class SmtpServer:
    """An aiosmtpd handler that records what it receives, and its listener."""

    def __init__(self):
        self.recipients = []
        self.messages = []
        self.logins = []
        self.data_reply = "250 OK"

    async def start(self):
        self.listener = await asyncio.get_running_loop().create_server(
            self.create_protocol, "127.0.0.1", 0
        )
        self.port = self.listener.sockets[0].getsockname()[1]

    def create_protocol(self):
        return SMTP(
            self, hostname="smtp.example", authenticator=self.record_login, auth_require_tls=False
        )

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.recipients.extend(envelope.rcpt_tos)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply


@pytest.fixture
def smtp_settings(settings):
    return settings.model_copy(update={"smtp_host": "127.0.0.1", "smtp_security": "none"})


@pytest.fixture
async def smtp_server(admin_client, resources, smtp_settings, monkeypatch):
    """Replaces the app's mailer after admin_client has registered."""
    server = SmtpServer()
    await server.start()
    smtp_settings.smtp_port = server.port
    monkeypatch.setattr(resources, "mailer", SmtpMailer(smtp_settings))
    yield server
    server.listener.close()


async def post_code_request(client, email=EMAIL, locale="en"):
    return await client.post("/auth/code", json={"email": email, "locale": locale})


def assert_mail_unavailable(response):
    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    ("locale", "subject", "phrase"),
    [
        ("en", "Your Vezne code", "within 10 minutes"),
        ("tr", "Vezne doğrulama kodunuz", "10 dakika geçerlidir"),
    ],
)
async def test_code_mail_is_localized(smtp_server, anonymous_client, locale, subject, phrase):
    await post_code_request(anonymous_client, locale=locale)

    [message] = smtp_server.messages
    assert message["Subject"] == subject
    assert phrase in message.get_content()


@pytest.mark.parametrize(
    ("locale", "first_line"),
    [
        ("en", "Işık Kliniği has added you to its team on Vezne."),
        ("tr", "Işık Kliniği sizi Vezne'deki ekibine ekledi."),
    ],
)
async def test_invitation_mail_is_localized(smtp_server, admin_client, locale, first_line):
    await admin_client.patch("/clinic", json={"name": "Işık Kliniği"})

    await invite_member(admin_client, locale=locale)

    assert smtp_server.messages[0].get_content().splitlines()[0] == first_line


async def test_mailed_code_signs_in(smtp_server, admin_client, anonymous_client):
    await post_code_request(anonymous_client, admin_client.email)
    [code] = re.findall(r"\d{6}", smtp_server.messages[0].get_content())

    body = {"email": admin_client.email, "code": code}

    assert (await anonymous_client.post("/auth/verify", json=body)).status_code == 200


async def test_mail_has_sender_recipient_and_message_id(smtp_server, anonymous_client):
    await post_code_request(anonymous_client)

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Vezne <no-reply@vezne.example>", EMAIL)
    assert message["Message-ID"].endswith("@vezne.example>")


async def test_line_breaks_in_names_add_no_header_or_recipient(smtp_server, admin_client):
    name = "Marmara\r\nBcc: other@clinic.example\r\n.\r\n"
    await admin_client.patch("/clinic", json={"name": name})

    await invite_member(admin_client, name=name)

    [message] = smtp_server.messages
    assert smtp_server.recipients == [EMAIL]
    assert message["Bcc"] is None
    assert message.get_content().startswith("Marmara Bcc: other@clinic.example . has added you")


async def test_encoded_word_in_an_address_adds_no_header(smtp_server, anonymous_client):
    email = "=?utf-8?q?can=0D=0AX-Injected=3A_1?=@marmara.example"

    await post_code_request(anonymous_client, email)

    assert smtp_server.messages[0]["X-Injected"] is None


async def test_internationalized_domain_is_sent_as_punycode(smtp_server, anonymous_client):
    await post_code_request(anonymous_client, "can@gülüş.example")

    assert smtp_server.recipients == ["can@xn--gl-xkab90c.example"]


async def test_configured_credentials_are_sent(smtp_server, smtp_settings, anonymous_client):
    smtp_settings.smtp_username = "vezne"
    smtp_settings.smtp_password = SecretStr("test-password")

    await post_code_request(anonymous_client)

    assert smtp_server.logins == [(b"vezne", b"test-password")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_encryption_never_falls_back_to_plain_text(
    smtp_server, smtp_settings, anonymous_client, security
):
    smtp_settings.smtp_security = security

    response = await post_code_request(anonymous_client)

    assert_mail_unavailable(response)
    assert smtp_server.messages == []


async def test_refused_connection_is_a_503(smtp_server, anonymous_client):
    smtp_server.listener.close()

    assert_mail_unavailable(await post_code_request(anonymous_client))


async def test_rejected_message_is_a_503(smtp_server, anonymous_client):
    smtp_server.data_reply = "451 Try again later"

    assert_mail_unavailable(await post_code_request(anonymous_client))


async def test_timeout_is_a_503(smtp_server, anonymous_client, monkeypatch):
    async def block_forever(_server, _session, _envelope):
        await asyncio.Event().wait()

    smtp_server.handle_DATA = block_forever
    monkeypatch.setattr(mailer_module, "SMTP_TIMEOUT_SECONDS", 0.1)

    assert_mail_unavailable(await post_code_request(anonymous_client))


async def test_refused_connection_marks_the_invitation_as_failed(smtp_server, admin_client):
    smtp_server.listener.close()

    member = await invite_member(admin_client)

    assert (await get_member(admin_client, member["id"]))["invitation_failed"] is True
