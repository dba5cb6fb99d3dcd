"""Creates the pharmacy record with its ledger account and its code."""

from typing import Any

from sqlalchemy.dialects.postgresql import insert

from medivi.check_digits import generate_number
from medivi.context import Context
from medivi.ledger.accounts import Limits, create_account
from medivi.ledger.enums import AccountKind
from medivi.pharmacies.models import Pharmacy

_CODE_PREFIX = "1"
_CODE_LENGTH = 8


def insert_pharmacy(context: Context, **column_values: Any) -> Pharmacy:
    account_id = create_account(context, AccountKind.PHARMACY, Limits())
    pharmacy: Pharmacy | None = None
    while pharmacy is None:
        code = generate_number(_CODE_PREFIX, _CODE_LENGTH)
        pharmacy = context.session.scalar(
            insert(Pharmacy)
            .values(code=code, account_id=account_id, **column_values)
            .on_conflict_do_nothing(index_elements=["code"])
            .returning(Pharmacy)
        )
    return pharmacy
