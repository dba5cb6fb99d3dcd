"""The field types of a beneficiary."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from medivi.bank_payouts.errors import InvalidBankAccountNoError, InvalidBankCardNoError
from medivi.schemas import TypedNumber


def _check_account_no(account_no: str) -> str:
    if not re.fullmatch("[A-Za-z0-9]{1,19}", account_no):
        raise InvalidBankAccountNoError(field="accountNo")
    return account_no


def _check_card_no(card_no: str) -> str:
    """Not every issued number passes the Luhn check, so the name inquiry decides the rest."""
    if not re.fullmatch("9704([0-9]{12}|[0-9]{15})", card_no):
        raise InvalidBankCardNoError(field="cardNo")
    return card_no


BankBin = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
AccountNo = Annotated[TypedNumber, AfterValidator(_check_account_no)]
BankCardNo = Annotated[TypedNumber, AfterValidator(_check_card_no)]
