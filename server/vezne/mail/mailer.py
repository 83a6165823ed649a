import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from vezne.errors import ErrorCode, UnavailableError
from vezne.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Send mail, or raise UnavailableError with the code mail_unavailable."""


def encode_address(address: str) -> str:
    """Encode an internationalized domain as Punycode, which needs no SMTPUTF8 support."""
    return validate_email(address, check_deliverability=False).ascii_email or address


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        recipient = encode_address(mail.recipient)
        try:
            await aiosmtplib.send(
                self._build_message(mail, recipient),
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("SMTP delivery failed: %s", type(error).__name__)
            raise UnavailableError("SMTP delivery failed.", ErrorCode.MAIL_UNAVAILABLE) from error

    def _build_message(self, mail: Mail, recipient: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        # The header parser decodes "=?" as an RFC 2047 word, which can contain a line break.
        message["To"] = "undisclosed-recipients:;" if "=?" in recipient else recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(mail.body, cte="quoted-printable")
        return message
