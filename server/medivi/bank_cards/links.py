"""The checkout page has no session, so its URL carries a signature."""

import hmac
from uuid import UUID

from medivi.hashing import compute_digest
from medivi.settings import Settings

APP_URL = "medivi://"


def _sign_transaction_id(settings: Settings, transaction_id: UUID) -> str:
    return compute_digest(settings, "checkout", str(transaction_id)).hex()


def build_checkout_url(settings: Settings, transaction_id: UUID) -> str:
    signature = _sign_transaction_id(settings, transaction_id)
    return f"{settings.public_url}/checkout/{transaction_id}/{signature}"


def is_valid_signature(settings: Settings, transaction_id: UUID, signature: str) -> bool:
    expected = _sign_transaction_id(settings, transaction_id)
    return hmac.compare_digest(expected.encode(), signature.encode())


def build_return_url(transaction_id: UUID) -> str:
    return f"{APP_URL}bank-card/return?transactionId={transaction_id}"
