from flask import request

from medivi.api.request_language import get_request_language
from medivi.api.router import Router
from medivi.auth import service
from medivi.auth.current_user import CurrentUser
from medivi.auth.schemas import (
    OtpRequest,
    OtpResponse,
    OtpVerification,
    SessionResponse,
    UserResponse,
    UserUpdate,
)
from medivi.auth.sessions import revoke_session
from medivi.context import Context

router = Router("auth")


@router.post("/auth/otp/request", is_public=True)
def request_otp(context: Context, body: OtpRequest) -> OtpResponse:
    language = get_request_language()
    return service.send_sign_in_code(context, body.phone, language, request.remote_addr)


@router.post("/auth/otp/verify", is_public=True)
def verify_otp(context: Context, body: OtpVerification) -> SessionResponse:
    """Sign in, creating the user and wallet on first use. The user's other session is revoked."""
    return service.sign_in(context, body.phone, body.code, get_request_language())


@router.post("/auth/sign-out")
def sign_out(context: Context, user: CurrentUser) -> None:
    revoke_session(context, user.id)


@router.get("/me")
def get_me(context: Context, user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(service.get_user(context, user.id))


@router.patch("/me")
def update_me(context: Context, user: CurrentUser, body: UserUpdate) -> UserResponse:
    return UserResponse.model_validate(service.update_user(context, user.id, body))
