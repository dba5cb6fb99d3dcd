"""The base class of every refusal, and the refusals that belong to no feature."""

from typing import ClassVar

from medivi.localization import Language, LocalizedText


class ApiError(Exception):
    """A refusal with a message for the user.

    The `code` of every subclass joins the `ErrorCode` enum in OpenAPI. `details` fill the message
    template, and those that `ErrorResponse` declares are also sent as fields.
    """

    code: ClassVar[str]
    message: ClassVar[LocalizedText]
    status: ClassVar[int] = 422

    def __init__(self, **details: object) -> None:
        super().__init__(self.code)
        self.details = details

    def render_message(self, language: Language) -> str:
        return self.message.render(language, **self.details)


class InvalidRequestError(ApiError):
    code = "invalid_request"
    message = LocalizedText(
        en="A value is missing or not valid ({field}). Check it and try again.",
        vi="Thông tin còn thiếu hoặc không hợp lệ ({field}). Vui lòng kiểm tra và thử lại.",
    )


class TextTooLongError(ApiError):
    code = "text_too_long"
    message = LocalizedText(
        en="This text is too long. Use at most {limit} characters.",
        vi="Nội dung quá dài. Vui lòng nhập tối đa {limit} ký tự.",
    )


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    status = 413
    message = LocalizedText(
        en="This is too large to send. The limit is {limit_text}.",
        vi="Dữ liệu quá lớn. Giới hạn là {limit_text}.",
    )


class InvalidSessionError(ApiError):
    code = "invalid_session"
    status = 401
    message = LocalizedText(
        en="Your session has ended. Please sign in again.",
        vi="Phiên đăng nhập đã kết thúc. Vui lòng đăng nhập lại.",
    )


class NotFoundError(ApiError):
    """Also raised for another user's record, so that its existence is not disclosed."""

    code = "not_found"
    status = 404
    message = LocalizedText(en="We couldn't find this item.", vi="Không tìm thấy thông tin.")


class InternalError(ApiError):
    code = "internal_error"
    status = 500
    message = LocalizedText(
        en="Something went wrong on our side. Please try again shortly.",
        vi="Hệ thống đang gặp sự cố. Vui lòng thử lại sau ít phút.",
    )
