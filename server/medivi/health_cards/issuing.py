"""Creates card records and their passwords."""

import secrets

from medivi.auth.models import User
from medivi.check_digits import generate_number
from medivi.context import Context
from medivi.hashing import hash_pin, is_trivial_pin
from medivi.health_cards.cards import find_card
from medivi.health_cards.models import HealthCard
from medivi.ledger.accounts import Limits, create_account
from medivi.ledger.enums import AccountKind
from medivi.localization import Language, LocalizedText
from medivi.wallets.holders import find_holder

# ISO 7812 gives numbers that start with 8 to healthcare, so none looks like a bank card's 9704.
_CARD_NO_PREFIX = "8401"
_CARD_NO_LENGTH = 16
_SMS_VALIDITY_MINUTES = 3 * 24 * 60

_PASSWORD_SMS = LocalizedText(
    en="The password of your Medivi health card ending in {last_digits} is {password}. "
    "Change it in the app and never share it.",
    vi="Mật khẩu thẻ y tế Medivi số cuối {last_digits} của bạn là {password}. "
    "Hãy đổi mật khẩu trong ứng dụng và không chia sẻ cho ai.",
)


def generate_card_no(context: Context) -> str:
    while True:
        card_no = generate_number(_CARD_NO_PREFIX, _CARD_NO_LENGTH)
        if find_card(context, HealthCard.card_no == card_no) is None:
            return card_no


def generate_password() -> str:
    while True:
        password = f"{secrets.randbelow(10**6):06d}"
        if not is_trivial_pin(password):
            return password


def create_card(
    context: Context,
    *,
    card_no: str,
    uid: bytes,
    holder_name: str,
    holder_phone: str,
    password: str,
) -> HealthCard:
    settings = context.settings.health_cards
    limits = Limits(settings.per_tx_limit, settings.daily_limit)
    card = HealthCard(
        account_id=create_account(context, AccountKind.CARD, limits),
        card_no=card_no,
        uid=uid,
        holder_name=holder_name,
        holder_phone=holder_phone,
        password_hash=hash_pin(context.settings, password),
    )
    context.session.add(card)
    context.session.flush()
    return card


def send_password(context: Context, card: HealthCard, password: str) -> None:
    """Raise SmsDeliveryError if the gateway does not accept the message."""
    holder = find_holder(context, User.phone == card.holder_phone)
    language = holder.language if holder else Language.VIETNAMESE
    text = _PASSWORD_SMS.render(language, last_digits=card.card_no[-4:], password=password)
    context.adapters.sms.send_sms(card.holder_phone, text, _SMS_VALIDITY_MINUTES)
