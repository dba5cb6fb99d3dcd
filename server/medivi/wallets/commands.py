"""Operator commands on wallets."""

from sqlalchemy import select

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.ledger.accounts import Limits, set_account_limits, set_account_locked
from medivi.ledger.enums import SourceType, TransactionStatus, TransactionType
from medivi.ledger.models import Transaction
from medivi.ledger.movements import Movement, Source
from medivi.ledger.posting import post_transaction
from medivi.localization import LocalizedText
from medivi.notifications.records import NotificationTemplate, notify_users
from medivi.operator.errors import CommandRefusedError
from medivi.text import normalize_line, remove_number_separators
from medivi.wallets.holders import build_wallet_destination, find_holder
from medivi.wallets.models import Wallet

_LIMITS_CHANGED = NotificationTemplate(
    LocalizedText(en="Wallet limits changed", vi="Hạn mức ví đã thay đổi"),
    LocalizedText(
        en="You can spend {per_tx_limit:money} per transaction and {daily_limit:money} a day.",
        vi="Hạn mức mới là {per_tx_limit:money} mỗi giao dịch và {daily_limit:money} mỗi ngày.",
    ),
)
_WALLET_LOCKED = NotificationTemplate(
    LocalizedText(en="Wallet locked", vi="Ví đã bị khóa"),
    LocalizedText(
        en="Your money is safe, but you can't pay or transfer. Contact Medivi to unlock it.",
        vi="Tiền của bạn vẫn an toàn nhưng tạm thời không thể chi. Liên hệ Medivi để mở khóa.",
    ),
)
_WALLET_UNLOCKED = NotificationTemplate(
    LocalizedText(en="Wallet unlocked", vi="Ví đã được mở khóa"),
    LocalizedText(
        en="You can pay and transfer again.", vi="Bạn có thể thanh toán và chuyển tiền trở lại."
    ),
)


def _require_holder(context: Context, account_no: str) -> CurrentUser:
    holder = find_holder(context, Wallet.account_no == remove_number_separators(account_no))
    if holder is None:
        raise CommandRefusedError(f"no wallet has account_no={account_no}")
    return holder


def credit_topup(context: Context, account_no: str, amount: int, bank_reference: str) -> str:
    holder = _require_holder(context, account_no)
    bank_reference = normalize_line(bank_reference).upper()
    earlier_reference = context.session.scalar(
        select(Transaction.reference).where(
            Transaction.source == SourceType.BANK_TRANSFER,
            Transaction.source_ref == bank_reference,
            Transaction.status != TransactionStatus.REVERSED,
        )
    )
    if earlier_reference:
        raise CommandRefusedError(
            f"bank_reference={bank_reference} was already credited as {earlier_reference}"
        )
    movement = Movement(
        TransactionType.TOPUP,
        amount,
        Source(SourceType.BANK_TRANSFER, bank_reference, context.settings.collection_holder_name),
        build_wallet_destination(holder),
    )
    return f"credited as {post_transaction(context, movement).reference}"


def set_wallet_limits(
    context: Context, account_no: str, per_tx_limit: int, daily_limit: int, monthly_limit: int
) -> str:
    holder = _require_holder(context, account_no)
    limits = Limits(per_tx_limit, daily_limit, monthly_limit)
    set_account_limits(context, holder.wallet_account_id, limits)
    notify_users(context, [holder.id], _LIMITS_CHANGED, **limits._asdict())
    return "limits set"


def lock_wallet(context: Context, account_no: str) -> str:
    holder = _require_holder(context, account_no)
    set_account_locked(context, holder.wallet_account_id, True)
    notify_users(context, [holder.id], _WALLET_LOCKED)
    return "wallet locked"


def unlock_wallet(context: Context, account_no: str) -> str:
    holder = _require_holder(context, account_no)
    set_account_locked(context, holder.wallet_account_id, False)
    notify_users(context, [holder.id], _WALLET_UNLOCKED)
    return "wallet unlocked"
