"""The clients of the external services."""

from dataclasses import dataclass

from medivi.adapters.bank import BankClient
from medivi.adapters.card_gateway import CardGateway
from medivi.adapters.mail import MailSender, SmtpMailSender
from medivi.adapters.sms import KannelSmsSender, SmsSender
from medivi.settings import Settings


@dataclass(frozen=True)
class Adapters:
    sms: SmsSender
    mail: MailSender
    bank: BankClient
    card_gateway: CardGateway


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        sms=KannelSmsSender(
            settings.sms_url,
            settings.sms_username,
            settings.sms_password.get_secret_value(),
            settings.sms_sender_name,
        ),
        mail=SmtpMailSender(
            host=settings.smtp_host,
            port=settings.smtp_port,
            use_starttls=settings.smtp_use_starttls,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            sender_address=settings.mail_sender_address,
        ),
        bank=BankClient(
            settings.bank_url,
            settings.bank_api_key.get_secret_value(),
            settings.bank_timeout_seconds,
        ),
        card_gateway=CardGateway(
            url=settings.card_gateway_url,
            merchant_id=settings.card_gateway_merchant_id,
            client_id=settings.card_gateway_client_id,
            client_secret=settings.card_gateway_client_secret.get_secret_value(),
            username=settings.card_gateway_username,
            password=settings.card_gateway_password.get_secret_value(),
            timeout_seconds=settings.card_gateway_timeout_seconds,
        ),
    )
