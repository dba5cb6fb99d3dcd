"""The title and body of a transaction's notification."""

from medivi.ledger.enums import Direction, SourceType, TransactionStatus, TransactionType
from medivi.ledger.models import Transaction
from medivi.localization import Language, LocalizedText

_TYPE_NAMES = {
    TransactionType.PAY: LocalizedText(en="Payment", vi="Thanh toán"),
    TransactionType.TRANSFER: LocalizedText(en="Transfer", vi="Chuyển tiền"),
    TransactionType.TOPUP: LocalizedText(en="Top-up", vi="Nạp tiền"),
    TransactionType.CARD_LOAD: LocalizedText(en="Card load", vi="Nạp tiền vào thẻ"),
    TransactionType.CARD_WITHDRAW: LocalizedText(en="Card withdrawal", vi="Rút tiền từ thẻ"),
    TransactionType.CARD_TO_WALLET: LocalizedText(en="Move to wallet", vi="Chuyển về ví"),
    TransactionType.PAYOUT: LocalizedText(en="Payout", vi="Quyết toán"),
}
_STATUS_TITLES = {
    TransactionStatus.PENDING: LocalizedText(en="{type} pending", vi="{type} đang xử lý"),
    TransactionStatus.SUCCESS: LocalizedText(en="{type} successful", vi="{type} thành công"),
    TransactionStatus.FAILED: LocalizedText(en="{type} failed", vi="{type} không thành công"),
    TransactionStatus.REVERSED: LocalizedText(en="{type} reversed", vi="{type} đã được hoàn lại"),
}
_RECEIVED_TITLES = {
    TransactionType.PAY: LocalizedText(en="Payment received", vi="Đã nhận thanh toán"),
    TransactionType.TRANSFER: LocalizedText(en="Money received", vi="Đã nhận tiền"),
}

_SENT = LocalizedText(en="{amount:money} to {recipient}.", vi="{amount:money} đến {recipient}.")
_RECEIVED = LocalizedText(en="{amount:money} from {payer}.", vi="{amount:money} từ {payer}.")
_RECEIVED_AT_PHARMACY = LocalizedText(
    en="{amount:money} from {payer} at {recipient}.",
    vi="{amount:money} từ {payer} tại {recipient}.",
)
_INTO_WALLET = LocalizedText(en="{amount:money} to your wallet.", vi="{amount:money} vào ví.")

_LATE_CHARGE_TITLE = LocalizedText(
    en="Card charge moved to your wallet", vi="Tiền trừ từ thẻ đã vào ví"
)
_LATE_CHARGE = LocalizedText(
    en="Your bank charged {amount:money} after transaction {note} had failed. "
    "We added that money to your wallet.",
    vi="Ngân hàng đã trừ {amount:money} sau khi giao dịch {note} thất bại. "
    "Chúng tôi đã cộng số tiền này vào ví của bạn.",
)

_RETURNED = LocalizedText(en="The money was returned.", vi="Tiền đã được hoàn lại.")
_RETURNED_TO_WALLET = LocalizedText(
    en="The money was returned to your wallet.", vi="Tiền đã được hoàn vào ví của bạn."
)
_DEDUCTED = LocalizedText(en="This amount was deducted.", vi="Số tiền này đã được trừ lại.")
_REFERENCE = LocalizedText(en="Reference: {reference}", vi="Mã giao dịch: {reference}")


def _is_late_card_charge(transaction: Transaction) -> bool:
    """A bank card top-up that nobody initiated. Its note is the failed transaction's reference."""
    return (
        transaction.type is TransactionType.TOPUP
        and transaction.source is SourceType.BANK_CARD
        and transaction.status is TransactionStatus.SUCCESS
        and transaction.initiator_account_id is None
    )


def _get_title(transaction: Transaction, direction: Direction, language: Language) -> str:
    if _is_late_card_charge(transaction):
        return _LATE_CHARGE_TITLE.render(language)
    is_received = direction is Direction.IN and transaction.status is TransactionStatus.SUCCESS
    if is_received and transaction.type in _RECEIVED_TITLES:
        return _RECEIVED_TITLES[transaction.type].render(language)
    type_name = _TYPE_NAMES[transaction.type].render(language)
    return _STATUS_TITLES[transaction.status].render(language, type=type_name)


def _get_summary(transaction: Transaction, direction: Direction) -> LocalizedText:
    if _is_late_card_charge(transaction):
        return _LATE_CHARGE
    if transaction.type in (TransactionType.TOPUP, TransactionType.CARD_TO_WALLET):
        return _INTO_WALLET
    if direction is Direction.OUT:
        return _SENT
    return _RECEIVED_AT_PHARMACY if transaction.type is TransactionType.PAY else _RECEIVED


def _get_consequence(transaction: Transaction, direction: Direction) -> LocalizedText | None:
    if transaction.status is TransactionStatus.REVERSED:
        if direction is Direction.IN:
            return _DEDUCTED
        return _RETURNED_TO_WALLET if transaction.source is SourceType.BANK_CARD else _RETURNED
    if transaction.status is TransactionStatus.FAILED and transaction.source_account_id:
        return _RETURNED
    return None


def get_announcement_text(
    transaction: Transaction, direction: Direction, language: Language
) -> tuple[str, str]:
    sentences = [_get_summary(transaction, direction), _get_consequence(transaction, direction)]
    values = {
        "amount": transaction.amount,
        "note": transaction.note,
        "payer": transaction.source_name,
        "recipient": transaction.dest_name,
    }
    summary = " ".join(sentence.render(language, **values) for sentence in sentences if sentence)
    body = f"{summary}\n{_REFERENCE.render(language, reference=transaction.reference)}"
    return _get_title(transaction, direction, language), body
