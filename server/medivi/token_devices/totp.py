"""Time-based codes (RFC 6238): SHA-1, 30 seconds, 6 digits."""

import hmac

from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP

from medivi.clock import get_now
from medivi.hashing import compute_digest
from medivi.settings import Settings

TIME_STEP_SECONDS = 30
_SECRET_LENGTH = 20


def derive_secret(settings: Settings, secret_ref: str) -> bytes:
    """The database holds only `secret_ref`, so a copy of it cannot generate codes."""
    return compute_digest(settings, "totp", secret_ref)[:_SECRET_LENGTH]


def get_accepted_time_steps() -> range:
    current_step = int(get_now().timestamp()) // TIME_STEP_SECONDS
    return range(current_step - 1, current_step + 2)


def generate_code(secret: bytes, time_step: int) -> str:
    totp = TOTP(secret, 6, SHA1(), TIME_STEP_SECONDS)
    return totp.generate(time_step * TIME_STEP_SECONDS).decode()


def find_time_steps(secret: bytes, code: str) -> list[int]:
    """Return the accepted time steps whose code is `code`."""
    return [
        time_step
        for time_step in get_accepted_time_steps()
        if hmac.compare_digest(generate_code(secret, time_step), code)
    ]
