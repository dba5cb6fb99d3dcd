from enum import StrEnum


class AccountKind(StrEnum):
    WALLET = "wallet"
    CARD = "card"
    PHARMACY = "pharmacy"


class SystemAccount(StrEnum):
    """Has no row to lock, so it serialises nobody. Its balance is the sum of its entries."""

    COLLECTION = "collection"
    HOLDS = "holds"
    CARD_GATEWAY = "cardGateway"
    BANK_PAYOUTS = "bankPayouts"


class Posting(StrEnum):
    """The step of a transaction that wrote a pair of entries. Each occurs at most once."""

    HOLD = "hold"
    SETTLEMENT = "settlement"
    REFUND = "refund"
    REVERSAL = "reversal"


class TransactionType(StrEnum):
    PAY = "pay"
    TRANSFER = "transfer"
    TOPUP = "topup"
    CARD_LOAD = "cardLoad"
    CARD_WITHDRAW = "cardWithdraw"
    CARD_TO_WALLET = "cardToWallet"
    PAYOUT = "payout"


class SourceType(StrEnum):
    WALLET = "wallet"
    CARD = "card"
    BANK_CARD = "bankCard"
    BANK_TRANSFER = "bankTransfer"
    PHARMACY = "pharmacy"


class DestinationType(StrEnum):
    WALLET = "wallet"
    CARD = "card"
    BANK_ACCOUNT = "bankAccount"
    BANK_CARD = "bankCard"
    NATIONAL_ID = "nationalId"
    PHARMACY = "pharmacy"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"
    REVERSED = "reversed"


class FailureReason(StrEnum):
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    UNCLAIMED = "unclaimed"
    UNAVAILABLE = "unavailable"


class Direction(StrEnum):
    IN = "in"
    OUT = "out"
