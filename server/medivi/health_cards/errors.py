from medivi.errors import ApiError
from medivi.localization import LocalizedText


class CardNotFoundError(ApiError):
    code = "health_card_not_found"
    message = LocalizedText(
        en="No health card has this number. Check the 16 digits on the card.",
        vi="Không có thẻ y tế nào mang số này. Vui lòng kiểm tra 16 chữ số trên thẻ.",
    )


class CardNotVerifiedError(ApiError):
    code = "health_card_not_verified"
    message = LocalizedText(en="Card could not be verified", vi="Không xác thực được thẻ")


class TapExpiredError(ApiError):
    code = "health_card_tap_expired"
    message = LocalizedText(
        en="The tap took too long. Tap the card again.",
        vi="Đã hết thời gian chờ. Vui lòng chạm lại thẻ.",
    )


class TapAlreadyUsedError(ApiError):
    """The first request with this tap may still be running, so its outcome is unknown."""

    code = "health_card_tap_used"
    status = 409
    message = LocalizedText(
        en="This tap was already used. Check the card's history before you try again.",
        vi="Lần chạm thẻ này đã được dùng. Vui lòng xem lịch sử thẻ trước khi thử lại.",
    )


class CardMismatchError(ApiError):
    code = "health_card_mismatch"
    message = LocalizedText(
        en="This is a different card. Tap the right health card.",
        vi="Không đúng thẻ. Vui lòng chạm đúng thẻ y tế.",
    )


class CardLockedError(ApiError):
    code = "health_card_locked"
    message = LocalizedText(
        en="This health card is locked. Only Medivi can unlock it.",
        vi="Thẻ y tế này đang bị khóa. Chỉ Medivi mới có thể mở khóa.",
    )


class InvalidCardPasswordError(ApiError):
    code = "invalid_card_password"
    message = LocalizedText(
        en="Wrong card password. Attempts left: {remaining_attempts}.",
        vi="Mật khẩu thẻ không đúng. Bạn còn {remaining_attempts} lần thử.",
    )


class CardPasswordUnchangedError(ApiError):
    code = "card_password_unchanged"
    message = LocalizedText(
        en="The new password must differ from the current one.",
        vi="Mật khẩu mới phải khác mật khẩu hiện tại.",
    )


class TrivialCardPasswordError(ApiError):
    code = "trivial_card_password"
    message = LocalizedText(
        en="That password is too easy to guess. Avoid repeated or consecutive digits.",
        vi="Mật khẩu quá dễ đoán. Không dùng các chữ số giống nhau hoặc liên tiếp.",
    )


class CardAlreadyLinkedError(ApiError):
    code = "health_card_already_linked"
    message = LocalizedText(
        en="This card is linked to another wallet. Unlink it there first.",
        vi="Thẻ này đã liên kết với ví khác. Vui lòng hủy liên kết ở ví đó trước.",
    )


class WalletAlreadyLinkedError(ApiError):
    code = "wallet_already_linked"
    message = LocalizedText(
        en="Your wallet already has a health card linked.",
        vi="Ví của bạn đã liên kết một thẻ y tế.",
    )


class NoLinkedCardError(ApiError):
    code = "health_card_not_linked"
    message = LocalizedText(
        en="No health card is linked to your wallet.", vi="Ví của bạn chưa liên kết thẻ y tế."
    )


class PendingCardTransactionError(ApiError):
    code = "health_card_transaction_pending"
    message = LocalizedText(
        en="A card transaction is still pending. You can unlink the card once it finishes.",
        vi="Thẻ còn giao dịch đang xử lý. Bạn có thể hủy liên kết sau khi giao dịch hoàn tất.",
    )


class CardLimitOutOfRangeError(ApiError):
    code = "health_card_limit_out_of_range"
    message = LocalizedText(
        en="Choose a limit from {minimum:money} to {limit:money}.",
        vi="Vui lòng chọn hạn mức từ {minimum:money} đến {limit:money}.",
    )
