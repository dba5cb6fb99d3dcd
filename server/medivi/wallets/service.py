from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from medivi.auth.current_user import CurrentUser
from medivi.banks.directory import get_bank_name
from medivi.check_digits import generate_number
from medivi.context import Context
from medivi.ledger.accounts import Limits, create_account, get_account
from medivi.ledger.enums import AccountKind
from medivi.ledger.limits import get_usage
from medivi.qr.vietqr import build_vietqr_payload
from medivi.wallets.models import Wallet
from medivi.wallets.schemas import TopUpInstructions, WalletResponse

# No mobile number starts with 6, so a wallet number is never read as one.
_ACCOUNT_NO_PREFIX = "6"
_ACCOUNT_NO_LENGTH = 10


def create_wallet(context: Context, user_id: UUID) -> None:
    settings = context.settings
    limits = Limits(
        settings.wallet_per_tx_limit, settings.wallet_daily_limit, settings.wallet_monthly_limit
    )
    account_id = create_account(context, AccountKind.WALLET, limits)
    wallet_id = None
    while wallet_id is None:
        account_no = generate_number(_ACCOUNT_NO_PREFIX, _ACCOUNT_NO_LENGTH)
        wallet_id = context.session.scalar(
            insert(Wallet)
            .values(user_id=user_id, account_id=account_id, account_no=account_no)
            .on_conflict_do_nothing(index_elements=["account_no"])
            .returning(Wallet.id)
        )


def get_wallet(context: Context, user: CurrentUser) -> WalletResponse:
    account = get_account(context, user.wallet_account_id)
    usage = get_usage(context, account.id)
    return WalletResponse(
        id=user.wallet_id,
        account_no=user.wallet_account_no,
        holder_name=user.full_name,
        balance=account.balance,
        per_tx_limit=account.per_tx_limit,
        daily_limit=account.daily_limit,
        monthly_limit=account.monthly_limit,
        used_today=usage.today,
        used_this_month=usage.this_month,
        minimum_amount=context.settings.minimum_amount,
        status="locked" if account.is_locked else "active",
    )


def get_top_up_instructions(context: Context, user: CurrentUser) -> TopUpInstructions:
    settings = context.settings
    return TopUpInstructions(
        bank_bin=settings.collection_bank_bin,
        bank_name=get_bank_name(settings.collection_bank_bin),
        account_no=settings.collection_account_no,
        holder_name=settings.collection_holder_name,
        transfer_note=user.wallet_account_no,
        qr_payload=build_vietqr_payload(
            settings.collection_bank_bin,
            settings.collection_account_no,
            note=user.wallet_account_no,
        ),
    )
