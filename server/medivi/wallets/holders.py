"""Finds wallet holders and describes them as the parties of a movement."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from medivi.auth.current_user import CurrentUser
from medivi.auth.models import User
from medivi.context import Context
from medivi.database import get_table
from medivi.ledger.enums import DestinationType, SourceType
from medivi.ledger.movements import Destination, Source
from medivi.text import mask_name, mask_phone
from medivi.wallets.models import Wallet

_users = get_table(User)
_wallets = get_table(Wallet)

# The columns of `CurrentUser`, in order.
SELECT_HOLDERS = select(
    _users.c.id,
    _users.c.phone,
    _users.c.full_name,
    _users.c.language,
    _wallets.c.id,
    _wallets.c.account_id,
    _wallets.c.account_no,
).join_from(_users, _wallets)


def find_holder(context: Context, condition: ColumnElement[bool]) -> CurrentUser | None:
    """`condition` names a unique column of `User` or `Wallet`."""
    row = context.session.execute(SELECT_HOLDERS.where(condition)).one_or_none()
    return CurrentUser(*row) if row else None


def get_holder(context: Context, user_id: UUID) -> CurrentUser:
    return CurrentUser(*context.session.execute(SELECT_HOLDERS.where(_users.c.id == user_id)).one())


def get_display_name(holder: CurrentUser) -> str:
    return holder.full_name or mask_phone(holder.phone)


def get_masked_name(holder: CurrentUser) -> str:
    return mask_name(holder.full_name) if holder.full_name else mask_phone(holder.phone)


def build_wallet_source(holder: CurrentUser) -> Source:
    return Source(
        SourceType.WALLET,
        ref=holder.wallet_account_no,
        name=get_display_name(holder),
        account_id=holder.wallet_account_id,
    )


def build_wallet_destination(holder: CurrentUser) -> Destination:
    return Destination(
        DestinationType.WALLET,
        ref=holder.wallet_account_no,
        name=get_display_name(holder),
        account_id=holder.wallet_account_id,
    )
