"""A stand-in for Kannel's `sendsms` interface that keeps the messages."""

from dataclasses import dataclass, field

from flask import Flask, request

from medivi.adapters.sms import SmsDeliveryError

USERNAME = "medivi"
PASSWORD = "development"


@dataclass(frozen=True)
class Sms:
    id: int
    phone: str
    text: str


@dataclass
class SmsInbox:
    messages: list[Sms] = field(default_factory=list)
    is_available: bool = True

    def send_sms(self, phone: str, text: str, validity_minutes: int) -> None:
        if not self.is_available:
            raise SmsDeliveryError("is_available=False")
        self.messages.append(Sms(len(self.messages), phone, text))

    def list_messages(self, phone: str | None = None) -> list[Sms]:
        """Return the messages to `phone`, or all of them, newest first."""
        return [sms for sms in reversed(self.messages) if phone in (None, sms.phone)]


def create_fake_sms_app(inbox: SmsInbox) -> Flask:
    app = Flask(__name__)

    @app.get("/cgi-bin/sendsms")
    def send_sms() -> tuple[str, int]:
        parameters = request.args
        if (parameters.get("username"), parameters.get("password")) != (USERNAME, PASSWORD):
            return "Authorization failed for sendsms", 403
        if not inbox.is_available:
            return "Temporal failure, try again later", 503
        inbox.send_sms(parameters["to"], parameters["text"], int(parameters["validity"]))
        return "0: Accepted for delivery", 202

    return app
