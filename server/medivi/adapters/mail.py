"""Plain-text mail over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate
from typing import Protocol

_TIMEOUT_SECONDS = 10


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Raise `OSError` if the message was not accepted."""


@dataclass(frozen=True)
class SmtpMailSender:
    host: str
    port: int
    use_starttls: bool
    username: str
    password: str = field(repr=False)
    sender_address: str

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender_address
        message["To"] = recipient
        message["Date"] = formatdate()
        # "=?" starts an RFC 2047 encoded word, which `email` would decode, line breaks included.
        message["Subject"] = subject.replace("=?", "= ?")
        message.set_content(body, cte="quoted-printable")
        with smtplib.SMTP(self.host, self.port, timeout=_TIMEOUT_SECONDS) as connection:
            if self.use_starttls:
                connection.starttls(context=ssl.create_default_context())
            if self.username:
                connection.login(self.username, self.password)
            connection.send_message(message)
