"""The texts of the checkout pages."""

from typing import Literal, NamedTuple

from medivi.localization import LocalizedText

LABELS = {
    "page_title": LocalizedText(en="Secure card payment", vi="Thanh toán thẻ an toàn"),
    "top_up": LocalizedText(en="Top up your Medivi wallet", vi="Nạp tiền vào ví Medivi"),
    "reference": LocalizedText(en="Reference", vi="Mã giao dịch"),
    "note": LocalizedText(en="Note", vi="Nội dung"),
    "privacy": LocalizedText(
        en="Your card details go straight to the national card gateway. Medivi never sees them.",
        vi="Thông tin thẻ được gửi thẳng đến cổng thanh toán quốc gia. Medivi không xem được.",
    ),
    "retry": LocalizedText(en="Try again", vi="Thử lại"),
    "return_to_app": LocalizedText(en="Return to Medivi", vi="Quay lại Medivi"),
}


class StatusPage(NamedTuple):
    icon: Literal["success", "pending", "failure"]
    title: LocalizedText
    message: LocalizedText


SUCCEEDED = StatusPage(
    "success",
    LocalizedText(en="Payment successful", vi="Thanh toán thành công"),
    LocalizedText(en="Your receipt is in the app.", vi="Biên lai của bạn có trong ứng dụng."),
)
PENDING = StatusPage(
    "pending",
    LocalizedText(en="Waiting for your bank", vi="Đang chờ ngân hàng"),
    LocalizedText(
        en="Please don't pay again. The app shows the result as soon as we have it.",
        vi="Vui lòng không thanh toán lại. Ứng dụng sẽ báo ngay khi có kết quả.",
    ),
)
FAILED = StatusPage(
    "failure",
    LocalizedText(en="Payment failed", vi="Thanh toán không thành công"),
    LocalizedText(
        en="Your card was not charged. You can try again in the app.",
        vi="Thẻ của bạn không bị trừ tiền. Bạn có thể thử lại trong ứng dụng.",
    ),
)
CANCELLED = FAILED._replace(title=LocalizedText(en="Payment cancelled", vi="Đã hủy thanh toán"))
MOVED_TO_WALLET = StatusPage(
    "success",
    LocalizedText(en="The money is in your wallet", vi="Tiền đã vào ví của bạn"),
    LocalizedText(
        en="This payment had already ended when your bank charged the card. "
        "You can pay from your wallet instead.",
        vi="Giao dịch đã kết thúc trước khi ngân hàng trừ tiền. Bạn có thể thanh toán bằng ví.",
    ),
)
GATEWAY_UNAVAILABLE = StatusPage(
    "pending",
    LocalizedText(en="The card gateway is not responding", vi="Cổng thanh toán chưa phản hồi"),
    LocalizedText(
        en="Your card was not charged. Try again, or cancel the payment in the app.",
        vi="Thẻ của bạn chưa bị trừ tiền. Hãy thử lại hoặc hủy giao dịch trong ứng dụng.",
    ),
)
INVALID_LINK = StatusPage(
    "failure",
    LocalizedText(en="This link is not valid", vi="Liên kết không hợp lệ"),
    LocalizedText(
        en="Open the payment from your statement in the app.",
        vi="Hãy mở giao dịch từ sao kê trong ứng dụng.",
    ),
)
