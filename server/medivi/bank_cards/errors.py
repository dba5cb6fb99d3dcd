from medivi.errors import ApiError
from medivi.localization import LocalizedText


class SavedCardNotFoundError(ApiError):
    code = "saved_card_not_found"
    message = LocalizedText(
        en="This card is no longer in your card book. Choose another way to pay.",
        vi="Thẻ này không còn trong sổ thẻ. Vui lòng chọn nguồn tiền khác.",
    )


class PaymentOutcomeUnknownError(ApiError):
    code = "payment_outcome_unknown"
    status = 409
    message = LocalizedText(
        en="We can't cancel yet, because your card may have been charged. We'll keep checking.",
        vi="Chưa thể hủy vì thẻ có thể đã bị trừ tiền. Chúng tôi sẽ tiếp tục kiểm tra.",
    )
