"""Starts the stand-ins for the SMS gateway, the bank, the card gateway and the mail server."""

from dataclasses import dataclass

from medivi_dev.environment import Addresses, Service
from medivi_dev.fake_bank import FakeBank, create_fake_bank_app
from medivi_dev.fake_gateway import create_fake_gateway_app
from medivi_dev.fake_gateway.gateway import FakeGateway
from medivi_dev.fake_sms import SmsInbox, create_fake_sms_app
from medivi_dev.http_servers import start_http_server
from medivi_dev.mail_inbox import MailInbox, start_smtp_server

# Longer than the adapter's timeout, so that a lost message is a real timeout.
_BANK_STALL_SECONDS = 6


@dataclass(frozen=True)
class FakeServices:
    sms: SmsInbox
    mail: MailInbox
    bank: FakeBank
    gateway: FakeGateway


def start_fake_services(addresses: Addresses) -> FakeServices:
    notification_url = f"{addresses.get_url(Service.API)}/card-gateway/notifications"
    fakes = FakeServices(
        SmsInbox(),
        MailInbox(),
        FakeBank(stall_seconds=_BANK_STALL_SECONDS),
        FakeGateway(notification_url=notification_url),
    )
    for service, app in (
        (Service.SMS, create_fake_sms_app(fakes.sms)),
        (Service.BANK, create_fake_bank_app(fakes.bank)),
        (Service.CARD_GATEWAY, create_fake_gateway_app(fakes.gateway)),
    ):
        start_http_server(app, addresses.get_host(service), service.get_port())
    start_smtp_server(fakes.mail, addresses.get_host(Service.SMTP), Service.SMTP.get_port())
    return fakes
