"""Stand-ins for outbound delivery, shared by the dev entry and the tests."""

from collections.abc import Sequence

from vezne.errors import ErrorCode, UnavailableError
from vezne.mail.mailer import Mail
from vezne.realtime.schemas import NotificationMessage


class RecordingMailer:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []
        self.is_available = True

    async def send(self, mail: Mail) -> None:
        if not self.is_available:
            raise UnavailableError("is_available is False.", ErrorCode.MAIL_UNAVAILABLE)
        self.sent_mails.append(mail)

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.sent_mails if mail.recipient == recipient]


class ConsoleMailer(RecordingMailer):
    async def send(self, mail: Mail) -> None:
        await super().send(mail)
        print(f"Mail to {mail.recipient}: {mail.body.splitlines()[0]}", flush=True)


class RecordingPushGateway:
    def __init__(self) -> None:
        self.sent_messages: list[NotificationMessage] = []

    async def send(self, messages: Sequence[NotificationMessage]) -> None:
        self.sent_messages.extend(messages)

    async def close(self) -> None:
        """There is no connection to close."""
