from medivi.errors import ApiError
from medivi.localization import LocalizedText


class TokenNotEnrolledError(ApiError):
    code = "token_not_enrolled"
    message = LocalizedText(
        en="Set up your token on this phone first.",
        vi="Vui lòng cài đặt Token trên điện thoại này trước.",
    )


class TokenAlreadyEnrolledError(ApiError):
    code = "token_already_enrolled"
    message = LocalizedText(
        en="You already have a token PIN. Enter it, or choose Forgot PIN.",
        vi="Bạn đã có mã PIN. Vui lòng nhập mã PIN hiện tại hoặc chọn Quên mã PIN.",
    )


class TokenLockedError(ApiError):
    code = "token_locked"
    message = LocalizedText(
        en="Too many wrong PINs. Your token is locked until {locked_until}.",
        vi="Bạn đã nhập sai mã PIN quá nhiều lần. Token bị khóa đến {locked_until}.",
    )


class InvalidPinError(ApiError):
    code = "invalid_pin"
    message = LocalizedText(
        en="Wrong PIN. Attempts left: {remaining_attempts}.",
        vi="Mã PIN không đúng. Bạn còn {remaining_attempts} lần thử.",
    )


class TrivialPinError(ApiError):
    code = "trivial_pin"
    message = LocalizedText(
        en="That PIN is too easy to guess. Avoid repeated or consecutive digits.",
        vi="Mã PIN quá dễ đoán. Không dùng các chữ số giống nhau hoặc liên tiếp.",
    )


class InvalidTotpCodeError(ApiError):
    code = "invalid_totp_code"
    message = LocalizedText(
        en="This phone's token code was not accepted. Please try again.",
        vi="Mã Token của điện thoại này không hợp lệ. Vui lòng thử lại.",
    )


class TotpCodeSpentError(ApiError):
    code = "totp_code_spent"
    message = LocalizedText(
        en="This token code was already used. Try again in a few seconds.",
        vi="Mã Token này đã được dùng. Vui lòng thử lại sau vài giây.",
    )


class TokenRestrictedError(ApiError):
    code = "token_restricted"
    message = LocalizedText(
        en="Your PIN was just reset. Until {restricted_until} you can only pay pharmacies, "
        "up to {limit:money} in total ({remaining:money} left).",
        vi="Bạn vừa đặt lại mã PIN. Đến {restricted_until}, bạn chỉ có thể thanh toán nhà thuốc "
        "tối đa {limit:money} (còn {remaining:money}).",
    )
