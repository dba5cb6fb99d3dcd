"""Resolves a destination to the party that receives the money."""

from dataclasses import dataclass

from medivi.adapters.bank import BankAccount, BankCard, Beneficiary
from medivi.auth.current_user import CurrentUser
from medivi.auth.models import User
from medivi.bank_payouts.beneficiaries import build_bank_destination, fetch_holder_name
from medivi.banks.directory import get_bank_name
from medivi.context import Context
from medivi.health_cards.cards import build_card_destination, check_card_active, get_card_by_no
from medivi.health_cards.models import HealthCard
from medivi.ledger.enums import DestinationType
from medivi.ledger.movements import Destination
from medivi.ledger.statements import list_recent_amounts
from medivi.localization import Language, LocalizedText
from medivi.phones import parse_phone
from medivi.rate_limits.service import enforce_rate_limit
from medivi.text import mask_name, mask_number
from medivi.transfers.errors import (
    InvalidWalletNumberError,
    OwnWalletError,
    RecipientNotFoundError,
)
from medivi.transfers.schemas import (
    BankAccountDestination,
    BankDestination,
    HealthCardDestination,
    NationalIdDestination,
    Recipient,
    TransferDestination,
    WalletDestination,
)
from medivi.wallets.holders import build_wallet_destination, find_holder, get_masked_name
from medivi.wallets.models import Wallet

_WALLET_NUMBER_LENGTH = 10
_NATIONAL_ID_NAME = LocalizedText(en="ID number {number}", vi="CCCD {number}")


@dataclass(frozen=True)
class ResolvedRecipient:
    """`lookup_name` is what anyone who types the number may see."""

    destination: Destination
    lookup_name: str | None
    health_card: HealthCard | None = None


def _resolve_wallet(context: Context, number: str) -> ResolvedRecipient:
    if phone := parse_phone(number):
        holder = find_holder(context, User.phone == phone)
    elif number.isdigit() and len(number) == _WALLET_NUMBER_LENGTH:
        holder = find_holder(context, Wallet.account_no == number)
    else:
        raise InvalidWalletNumberError(field="accountNo")
    if holder is None:
        raise RecipientNotFoundError(field="accountNo")
    return ResolvedRecipient(build_wallet_destination(holder), get_masked_name(holder))


def _resolve_health_card(context: Context, card_no: str) -> ResolvedRecipient:
    card = get_card_by_no(context, card_no)
    check_card_active(card)
    return ResolvedRecipient(build_card_destination(card), mask_name(card.holder_name), card)


def _resolve_bank(context: Context, beneficiary: Beneficiary) -> ResolvedRecipient:
    name = fetch_holder_name(context, beneficiary)
    return ResolvedRecipient(build_bank_destination(beneficiary, name), name)


def _resolve_national_id(
    context: Context, national_id: str, language: Language
) -> ResolvedRecipient:
    """The holder's name is never disclosed, not even in the sender's statement."""
    holder = find_holder(context, User.national_id == national_id)
    destination = Destination(
        DestinationType.NATIONAL_ID,
        ref=national_id,
        name=_NATIONAL_ID_NAME.render(language, number=mask_number(national_id)),
        account_id=holder.wallet_account_id if holder else None,
    )
    return ResolvedRecipient(destination, lookup_name=None)


def get_beneficiary(destination: BankDestination) -> Beneficiary:
    if isinstance(destination, BankAccountDestination):
        return BankAccount(destination.bank_bin, destination.account_no)
    return BankCard(destination.card_no)


def _resolve_by_type(
    context: Context, destination: TransferDestination, language: Language
) -> ResolvedRecipient:
    match destination:
        case WalletDestination():
            return _resolve_wallet(context, destination.account_no)
        case HealthCardDestination():
            return _resolve_health_card(context, destination.card_no)
        case NationalIdDestination():
            return _resolve_national_id(context, destination.national_id, language)
        case _:
            return _resolve_bank(context, get_beneficiary(destination))


def resolve_recipient(
    context: Context, user: CurrentUser, destination: TransferDestination, quota_name: str
) -> ResolvedRecipient:
    """Count one request against the user's `quota_name`. This commits and may call the bank."""
    settings = context.settings.transfers
    enforce_rate_limit(
        context, f"{quota_name}:{user.id}", settings.lookup_quota, settings.lookup_window
    )
    recipient = _resolve_by_type(context, destination, user.language)
    if recipient.destination.account_id == user.wallet_account_id:
        raise OwnWalletError
    return recipient


def look_up_recipient(
    context: Context, user: CurrentUser, destination: TransferDestination
) -> Recipient:
    recipient = resolve_recipient(context, user, destination, "recipient-lookup")
    party = recipient.destination
    return Recipient(
        name=recipient.lookup_name,
        bank_name=get_bank_name(party.bank_bin) if party.bank_bin else None,
        recent_amounts=list_recent_amounts(context, user, party.type, party.ref),
    )
