from medivi.errors import ApiError
from medivi.localization import LocalizedText


class InvalidOtpError(ApiError):
    code = "invalid_otp"
    message = LocalizedText(
        en="That code is not correct. Attempts left: {remaining_attempts}.",
        vi="Mã xác thực không đúng. Bạn còn {remaining_attempts} lần thử.",
    )


class OtpExpiredError(ApiError):
    code = "otp_expired"
    message = LocalizedText(
        en="This code is no longer valid. Request a new one.",
        vi="Mã xác thực không còn hiệu lực. Vui lòng yêu cầu mã mới.",
    )


class OtpResendTooSoonError(ApiError):
    code = "otp_resend_too_soon"
    status = 429
    message = LocalizedText(
        en="We just sent you a code. You can request another in {retry_after_seconds} s.",
        vi="Mã xác thực vừa được gửi. Bạn có thể gửi lại sau {retry_after_seconds} giây.",
    )


class SmsUnavailableError(ApiError):
    """A 4xx, because the app treats a 5xx as an unknown outcome."""

    code = "sms_unavailable"
    status = 424
    message = LocalizedText(
        en="We couldn't send the text message. Please try again.",
        vi="Chưa gửi được tin nhắn. Vui lòng thử lại.",
    )


class VerifiedNameError(ApiError):
    code = "name_verified"
    message = LocalizedText(
        en="Your name comes from your verified ID. Contact Medivi to change it.",
        vi="Họ tên của bạn được lấy từ CCCD đã xác thực. Vui lòng liên hệ Medivi để thay đổi.",
    )
