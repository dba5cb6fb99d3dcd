from typing import NamedTuple
from uuid import UUID

from medivi.localization import Language


class CurrentUser(NamedTuple):
    """A user and their wallet, loaded by one query."""

    id: UUID
    phone: str
    full_name: str | None
    language: Language
    wallet_id: UUID
    wallet_account_id: int
    wallet_account_no: str
