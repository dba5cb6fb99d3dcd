"""Creates customers through the real services, and generates their token codes."""

from base64 import b32decode
from dataclasses import dataclass
from uuid import uuid4

from medivi.auth.current_user import CurrentUser
from medivi.auth.service import create_user
from medivi.context import Context
from medivi.localization import Language
from medivi.token_devices.confirmation import update_token
from medivi.token_devices.enrolment import enrol_device
from medivi.token_devices.schemas import Confirmation, EnrolmentRequest
from medivi.token_devices.totp import generate_code, get_accepted_time_steps
from medivi.wallets.commands import credit_topup
from medivi.wallets.holders import get_holder

PIN = "147258"
DEVICE_ID = "sample-device"


@dataclass(frozen=True)
class Customer:
    user: CurrentUser
    totp_secret: bytes

    def build_confirmation(self, pin: str = PIN, step_offset: int = 0) -> Confirmation:
        time_step = get_accepted_time_steps()[1] + step_offset
        totp_code = generate_code(self.totp_secret, time_step)
        return Confirmation(device_id=DEVICE_ID, pin=pin, totp_code=totp_code)

    def build_fresh_confirmation(self, context: Context, pin: str = PIN) -> Confirmation:
        """Forget the spent time steps first, instead of waiting 30 seconds for a new code."""
        update_token(context, self.user.id, spent_time_steps=[])
        context.commit()
        return self.build_confirmation(pin)


def create_customer(
    context: Context, phone: str, full_name: str | None, language: Language
) -> Customer:
    user = create_user(context, phone, language)
    user.full_name = full_name
    context.session.flush()
    holder = get_holder(context, user.id)
    secret = enrol_device(context, holder, EnrolmentRequest(device_id=DEVICE_ID, pin=PIN))
    return Customer(holder, b32decode(secret))


def top_up_wallet(context: Context, user: CurrentUser, amount: int) -> None:
    credit_topup(context, user.wallet_account_no, amount, f"FT{uuid4().hex[:12]}")
