"""Sample news. The guides are real content and ship with the migrations."""

from functools import partial

from medivi.clock import get_now
from medivi.content.models import NewsItem
from medivi.context import Context
from medivi.localization import LocalizedText
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event

_NEWS = [
    (
        2,
        LocalizedText(en="Medivi comes to Da Nang", vi="Medivi đã có mặt tại Đà Nẵng"),
        LocalizedText(
            en="Pharmacies in Da Nang now accept the Medivi wallet, health cards and bank cards.\n"
            "## Find one near you\n"
            "1. Open the **Map** tab.\n"
            "2. Choose **Province**, then Đà Nẵng.\n"
            "3. Tap a pharmacy to see its address.\n"
            "> Is your usual pharmacy missing? Its owner can register in the app.",
            vi="Các nhà thuốc tại Đà Nẵng đã nhận thanh toán bằng ví, thẻ y tế và thẻ ngân hàng.\n"
            "## Tìm nhà thuốc gần bạn\n"
            "1. Mở mục **Bản đồ**.\n"
            "2. Chọn tìm theo tỉnh thành, rồi chọn **Đà Nẵng**.\n"
            "3. Chạm vào một nhà thuốc để xem địa chỉ.\n"
            "> Chưa thấy nhà thuốc quen? Chủ nhà thuốc có thể đăng ký ngay trong ứng dụng.",
        ),
    ),
    (
        9,
        LocalizedText(en="Beware of calls asking for codes", vi="Cảnh giác cuộc gọi hỏi mã OTP"),
        LocalizedText(
            en="Callers who claim to be from Medivi may ask for your PIN or an SMS code.\n"
            "- Medivi never asks for either.\n"
            "- Hang up, and tell us under **More → Feedback**.",
            vi="Kẻ gian có thể mạo danh Medivi để hỏi mã PIN hoặc mã gửi qua SMS của bạn.\n"
            "- Medivi không bao giờ hỏi các mã này.\n"
            "- Hãy tắt máy và báo cho chúng tôi tại **Thêm → Góp ý**.",
        ),
    ),
    (
        23,
        LocalizedText(en="Top up at once with an ATM card", vi="Nạp tiền tức thì bằng thẻ ATM"),
        LocalizedText(
            en="Add money with any domestic ATM card, with no fee and no waiting.\n"
            "Open the **Top-up guide** on the Wallet tab to start.",
            vi="Nạp tiền bằng mọi thẻ ATM nội địa, miễn phí và không phải chờ đợi.\n"
            "Mở hướng dẫn nạp tiền ở mục **Ví** để bắt đầu.",
        ),
    ),
    (
        41,
        LocalizedText(en="Help your parents pay for medicine", vi="Gửi tiền thuốc cho bố mẹ"),
        LocalizedText(
            en="Send money straight to a relative's health card, wherever you are.\n"
            "Choose **Transfer → Health card** and enter the card's 16-digit number.",
            vi="Dù ở xa, bạn vẫn có thể chuyển tiền thẳng vào thẻ y tế của người thân.\n"
            "Chọn **Chuyển tiền → Thẻ y tế** và nhập số thẻ gồm 16 chữ số.",
        ),
    ),
]


def publish_news(context: Context, title: LocalizedText, body: LocalizedText) -> None:
    context.session.add(
        NewsItem(
            title_vi=title.vi,
            body_vi=body.vi,
            title_en=title.en,
            body_en=body.en,
            published_at=get_now(),
        )
    )


def list_events(data: SeedData) -> list[SeedEvent]:
    return [
        schedule_event(days_ago, "08:00", partial(publish_news, data.context, title, body))
        for days_ago, title, body in _NEWS
    ]
