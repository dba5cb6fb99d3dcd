"""Keyed digests and PIN hashes. Every key derives from `Settings.secret_key`."""

import hmac
from functools import cache

from passlib.context import CryptContext

from medivi.settings import Settings


def compute_digest(settings: Settings, purpose: str, message: str) -> bytes:
    """Return HMAC-SHA-256 of `message`. `purpose` separates the uses of the one secret."""
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, f"{purpose}\0{message}".encode(), "sha256")


@cache
def _create_crypt_context(memory_kib: int, iterations: int) -> CryptContext:
    return CryptContext(
        schemes=["argon2"],
        argon2__type="ID",
        argon2__memory_cost=memory_kib,
        argon2__rounds=iterations,
        argon2__parallelism=1,
    )


def _get_crypt_context(settings: Settings) -> CryptContext:
    return _create_crypt_context(settings.pin_hash_memory_kib, settings.pin_hash_iterations)


def hash_pin(settings: Settings, pin: str) -> str:
    """Hash a keyed digest: six digits alone could be brute-forced from a database copy."""
    return str(_get_crypt_context(settings).hash(compute_digest(settings, "pin", pin).hex()))


def verify_pin(settings: Settings, pin: str, pin_hash: str) -> bool:
    digest = compute_digest(settings, "pin", pin).hex()
    return bool(_get_crypt_context(settings).verify(digest, pin_hash))


def is_trivial_pin(pin: str) -> bool:
    """Detect one repeated digit, and ascending or descending runs."""
    return len(set(pin)) == 1 or pin in "01234567890" or pin in "09876543210"
