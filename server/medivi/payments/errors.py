from medivi.errors import ApiError
from medivi.localization import LocalizedText


class PharmacyNotFoundError(ApiError):
    code = "pharmacy_not_found"
    message = LocalizedText(
        en="No pharmacy has this code. Check the 8 digits and try again.",
        vi="Không tìm thấy nhà thuốc có mã này. Vui lòng kiểm tra lại 8 chữ số.",
    )


class PharmacyNotApprovedError(ApiError):
    code = "pharmacy_not_approved"
    message = LocalizedText(
        en="This pharmacy has not been approved yet, so it can't take payments.",
        vi="Nhà thuốc này chưa được duyệt nên chưa thể nhận thanh toán.",
    )


class PharmacySuspendedError(ApiError):
    code = "pharmacy_suspended"
    message = LocalizedText(
        en="This pharmacy is suspended and can't take payments.",
        vi="Nhà thuốc này đang bị tạm ngưng và không thể nhận thanh toán.",
    )


class PaymentRequestExpiredError(ApiError):
    code = "payment_request_expired"
    message = LocalizedText(
        en="This code has expired. Ask the pharmacy for a new one.",
        vi="Mã này đã hết hạn. Vui lòng nhờ nhà thuốc tạo mã mới.",
    )


class PaymentRequestPaidError(ApiError):
    code = "payment_request_paid"
    message = LocalizedText(
        en="This code has already been paid, or its payment is in progress.",
        vi="Mã này đã được thanh toán hoặc đang được xử lý.",
    )
