from medivi.errors import ApiError
from medivi.localization import LocalizedText


class BankUnavailableError(ApiError):
    """Not a 5xx, which would tell the app that money may have moved."""

    code = "bank_unavailable"
    status = 424
    message = LocalizedText(
        en="The bank isn't responding right now. Nothing was sent. Try again in a few minutes.",
        vi="Ngân hàng đang không phản hồi. Tiền chưa được chuyển. Vui lòng thử lại sau ít phút.",
    )


class BankAccountNotFoundError(ApiError):
    code = "bank_account_not_found"
    message = LocalizedText(
        en="{bank_name} has no account with this number. Check the bank and the number.",
        vi="{bank_name} không có số tài khoản này. Vui lòng kiểm tra ngân hàng và số tài khoản.",
    )


class BankCardNotFoundError(ApiError):
    code = "bank_card_not_found"
    message = LocalizedText(
        en="The bank has no card with this number. Check each digit.",
        vi="Ngân hàng không tìm thấy số thẻ này. Vui lòng kiểm tra từng chữ số.",
    )


class InvalidBankAccountNoError(ApiError):
    code = "invalid_bank_account_no"
    message = LocalizedText(
        en="An account number has up to 19 digits or unaccented letters.",
        vi="Số tài khoản có tối đa 19 chữ số hoặc chữ cái không dấu.",
    )


class InvalidBankCardNoError(ApiError):
    code = "invalid_bank_card_no"
    message = LocalizedText(
        en="A domestic ATM card has 16 or 19 digits and starts with 9704.",
        vi="Số thẻ ATM nội địa có 16 hoặc 19 chữ số và bắt đầu bằng 9704.",
    )
