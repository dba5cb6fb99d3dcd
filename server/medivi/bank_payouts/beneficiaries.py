"""Looks up a bank account or card, and describes it as the destination of a movement."""

from medivi.adapters.bank import BankAccount, BankRequestError, Beneficiary
from medivi.bank_payouts.errors import (
    BankAccountNotFoundError,
    BankCardNotFoundError,
    BankUnavailableError,
)
from medivi.banks.directory import get_bank_name
from medivi.context import Context
from medivi.ledger.enums import DestinationType
from medivi.ledger.movements import Destination
from medivi.text import mask_number, normalize_line


def fetch_holder_name(context: Context, beneficiary: Beneficiary) -> str:
    """Call the bank. The caller must hold no lock."""
    try:
        holder_name = context.adapters.bank.fetch_holder_name(beneficiary)
    except BankRequestError as error:
        raise BankUnavailableError from error
    if holder_name is not None:
        return normalize_line(holder_name)
    if isinstance(beneficiary, BankAccount):
        bank_name = get_bank_name(beneficiary.bank_bin)
        raise BankAccountNotFoundError(field="accountNo", bank_name=bank_name)
    raise BankCardNotFoundError(field="cardNo")


def build_bank_destination(beneficiary: Beneficiary, holder_name: str) -> Destination:
    """The result is stored, so it has only the BIN and the last four digits of a card."""
    if isinstance(beneficiary, BankAccount):
        destination_type = DestinationType.BANK_ACCOUNT
        bank_bin, ref = beneficiary.bank_bin, beneficiary.account_no
    else:
        destination_type = DestinationType.BANK_CARD
        bank_bin, ref = beneficiary.card_no[:6], mask_number(beneficiary.card_no)
    detail = f"{get_bank_name(bank_bin)} {mask_number(ref)}"
    return Destination(destination_type, ref, holder_name, detail, bank_bin=bank_bin)
