from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.auth.schemas import OtpResponse
from medivi.context import Context
from medivi.token_devices import enrolment
from medivi.token_devices.confirmation import verify_confirmation
from medivi.token_devices.schemas import (
    ConfirmedRequest,
    EnrolmentRequest,
    EnrolmentResponse,
    TokenStatus,
)

router = Router("token")


@router.get("/token-devices/current")
def get_token_status(context: Context, user: CurrentUser) -> TokenStatus:
    return enrolment.get_token_status(context, user)


@router.post("/token-devices")
def enrol_token_device(
    context: Context, user: CurrentUser, body: EnrolmentRequest
) -> EnrolmentResponse:
    """Set up the token, change its PIN, move it to this phone, or reset a forgotten PIN."""
    return EnrolmentResponse(secret=enrolment.enrol_device(context, user, body))


@router.post("/token-devices/otp")
def request_pin_reset_code(context: Context, user: CurrentUser) -> OtpResponse:
    return enrolment.send_reset_code(context, user)


@router.post("/token-devices/verify")
def verify_token_pin(context: Context, user: CurrentUser, body: ConfirmedRequest) -> None:
    """Check the PIN before the app stores it behind biometry."""
    verify_confirmation(context, user.id, body.confirmation)
