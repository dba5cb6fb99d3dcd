from medivi.feature import Feature
from medivi.wallets.commands import credit_topup, lock_wallet, set_wallet_limits, unlock_wallet
from medivi.wallets.routes import router

FEATURE = Feature(
    routers=[router],
    operator_commands={
        "credit_topup": credit_topup,
        "set_wallet_limits": set_wallet_limits,
        "lock_wallet": lock_wallet,
        "unlock_wallet": unlock_wallet,
    },
)
