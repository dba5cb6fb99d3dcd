from medivi.errors import ApiError
from medivi.localization import LocalizedText


class InvalidTransitionError(Exception):
    """A status change that the transaction's current state does not allow."""


class AmountBelowMinimumError(ApiError):
    code = "amount_below_minimum"
    message = LocalizedText(
        en="The minimum amount is {limit:money}.", vi="Số tiền tối thiểu là {limit:money}."
    )


class InsufficientBalanceError(ApiError):
    code = "insufficient_balance"
    message = LocalizedText(
        en="Not enough money. The balance is {remaining:money}.",
        vi="Số dư không đủ. Số dư hiện tại là {remaining:money}.",
    )


class PerTransactionLimitError(ApiError):
    code = "per_transaction_limit_exceeded"
    message = LocalizedText(
        en="Your limit is {limit:money} per transaction.",
        vi="Hạn mức của bạn là {limit:money} mỗi giao dịch.",
    )


class DailyLimitError(ApiError):
    code = "daily_limit_exceeded"
    message = LocalizedText(
        en="Your limit is {limit:money} a day. You have {remaining:money} left today.",
        vi="Hạn mức của bạn là {limit:money} mỗi ngày. Hôm nay bạn còn {remaining:money}.",
    )


class MonthlyLimitError(ApiError):
    code = "monthly_limit_exceeded"
    message = LocalizedText(
        en="Your limit is {limit:money} a month. You have {remaining:money} left this month.",
        vi="Hạn mức của bạn là {limit:money} mỗi tháng. Tháng này bạn còn {remaining:money}.",
    )


class WalletLockedError(ApiError):
    code = "wallet_locked"
    message = LocalizedText(
        en="Your wallet is locked. It can still receive money. Contact Medivi to unlock it.",
        vi="Ví đang bị khóa và chỉ có thể nhận tiền. Vui lòng liên hệ Medivi để mở khóa.",
    )


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"
    status = 409
    message = LocalizedText(
        en="This request was already sent with other details. Check your statement first.",
        vi="Yêu cầu này đã được gửi với thông tin khác. Vui lòng kiểm tra sao kê trước.",
    )


class IdempotencyKeyCancelledError(ApiError):
    code = "idempotency_key_cancelled"
    status = 409
    message = LocalizedText(
        en="This request was cancelled and no money was taken.",
        vi="Yêu cầu này đã bị hủy và bạn không bị trừ tiền.",
    )
