"""Finds the pharmacies that may be paid."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from medivi.context import Context
from medivi.database import get_table
from medivi.payments.errors import (
    PharmacyNotApprovedError,
    PharmacyNotFoundError,
    PharmacySuspendedError,
)
from medivi.pharmacies.models import Pharmacy, PharmacyStatus


class Payee(NamedTuple):
    id: UUID
    code: str
    name: str
    address: str
    account_id: int
    status: PharmacyStatus


_pharmacies = get_table(Pharmacy).c
_SELECT_PAYEES = select(*(_pharmacies[name] for name in Payee._fields))
_SELECT_BY_CODE = _SELECT_PAYEES.where(_pharmacies.code == bindparam("code"))
_SELECT_BY_BANK_ACCOUNT = _SELECT_PAYEES.where(
    _pharmacies.bank_bin == bindparam("bank_bin"),
    _pharmacies.bank_account_no == bindparam("account_no"),
).order_by(_pharmacies.name, _pharmacies.code)


def get_payee_by_code(context: Context, code: str) -> Payee:
    row = context.session.execute(_SELECT_BY_CODE, {"code": code}).one_or_none()
    if row is None:
        raise PharmacyNotFoundError(field="pharmacyCode")
    if row.status is PharmacyStatus.SUSPENDED:
        raise PharmacySuspendedError
    if row.status is not PharmacyStatus.APPROVED:
        raise PharmacyNotApprovedError
    return Payee(*row)


def find_payees_by_bank_account(context: Context, bank_bin: str, account_no: str) -> list[Payee]:
    """Return the approved branches that receive on this account.

    An unapproved registration is ignored: anyone can file one that names a stranger's account,
    and it must not block transfers to that account.
    """
    parameters = {"bank_bin": bank_bin, "account_no": account_no}
    payees = [Payee(*row) for row in context.session.execute(_SELECT_BY_BANK_ACCOUNT, parameters)]
    approved_payees = [payee for payee in payees if payee.status is PharmacyStatus.APPROVED]
    if not approved_payees and any(payee.status is PharmacyStatus.SUSPENDED for payee in payees):
        raise PharmacySuspendedError
    return approved_payees
