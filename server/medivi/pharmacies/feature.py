from medivi.feature import Feature
from medivi.pharmacies import commands
from medivi.pharmacies.routes import router

FEATURE = Feature(
    routers=[router],
    operator_commands={
        "approve_pharmacy": commands.approve_pharmacy,
        "reject_pharmacy": commands.reject_pharmacy,
        "suspend_pharmacy": commands.suspend_pharmacy,
        "reinstate_pharmacy": commands.reinstate_pharmacy,
    },
)
