"""The parties that a user last transferred to."""

from sqlalchemy import select

from medivi.auth.current_user import CurrentUser
from medivi.banks.directory import get_bank_name
from medivi.context import Context
from medivi.ledger.enums import DestinationType, TransactionStatus, TransactionType
from medivi.ledger.models import Transaction
from medivi.transfers.schemas import RecentRecipient

MAX_RECIPIENT_COUNT = 10
# Bounds the work, however long the user's history is.
_SCANNED_TRANSFER_COUNT = 100


def _build_recent_recipient(transfer: Transaction) -> RecentRecipient:
    bank_bin = transfer.dest_bank_bin
    return RecentRecipient(
        dest_type=transfer.dest_type.value,
        dest_ref=transfer.dest_ref,
        dest_bank_bin=bank_bin,
        name=None if transfer.dest_type is DestinationType.NATIONAL_ID else transfer.dest_name,
        bank_name=get_bank_name(bank_bin) if bank_bin else None,
    )


def list_recent_recipients(context: Context, user: CurrentUser) -> list[RecentRecipient]:
    """Newest first. A bank card is left out, because its full number is not stored."""
    transfers = context.session.scalars(
        select(Transaction)
        .where(
            Transaction.initiator_account_id == user.wallet_account_id,
            Transaction.type == TransactionType.TRANSFER,
            Transaction.dest_type != DestinationType.BANK_CARD,
            Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESS]),
        )
        .order_by(Transaction.created_at.desc())
        .limit(_SCANNED_TRANSFER_COUNT)
    )
    newest_by_party: dict[tuple[DestinationType, str | None, str], Transaction] = {}
    for transfer in transfers:
        party = (transfer.dest_type, transfer.dest_bank_bin, transfer.dest_ref)
        newest_by_party.setdefault(party, transfer)
    newest_transfers = list(newest_by_party.values())[:MAX_RECIPIENT_COUNT]
    return [_build_recent_recipient(transfer) for transfer in newest_transfers]
