from medivi.errors import ApiError
from medivi.localization import LocalizedText


class InvalidWalletNumberError(ApiError):
    code = "invalid_wallet_number"
    message = LocalizedText(
        en="Enter a 10-digit mobile number or wallet number.",
        vi="Vui lòng nhập số di động hoặc số ví gồm 10 chữ số.",
    )


class RecipientNotFoundError(ApiError):
    code = "recipient_not_found"
    message = LocalizedText(
        en="No Medivi wallet has this number. Check it, or send to their bank account instead.",
        vi="Không có ví Medivi nào dùng số này. Hãy kiểm tra lại hoặc chuyển đến ngân hàng.",
    )


class OwnWalletError(ApiError):
    code = "own_wallet"
    message = LocalizedText(
        en="This number is your own. Enter the recipient's number.",
        vi="Đây là số của chính bạn. Vui lòng nhập số của người nhận.",
    )
