from medivi.errors import ApiError
from medivi.localization import LocalizedText


class UnsupportedQrPayloadError(ApiError):
    code = "unsupported_qr_payload"
    message = LocalizedText(en="Unsupported code", vi="Mã không được hỗ trợ")


class QrPayloadMismatchError(ApiError):
    code = "qr_payload_mismatch"
    message = LocalizedText(
        en="The recipient or amount differs from the scanned code. Scan it again.",
        vi="Người nhận hoặc số tiền không khớp với mã QR. Vui lòng quét lại.",
    )
