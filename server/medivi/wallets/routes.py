from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.wallets import service
from medivi.wallets.schemas import TopUpInstructions, WalletResponse

router = Router("wallet")


@router.get("/wallet")
def get_wallet(context: Context, user: CurrentUser) -> WalletResponse:
    return service.get_wallet(context, user)


@router.get("/wallet/top-up")
def get_top_up_instructions(context: Context, user: CurrentUser) -> TopUpInstructions:
    return service.get_top_up_instructions(context, user)
