from medivi.complaints.commands import progress_complaint, resolve_complaint
from medivi.complaints.routes import router
from medivi.feature import Feature

FEATURE = Feature(
    routers=[router],
    operator_commands={
        "progress_complaint": progress_complaint,
        "resolve_complaint": resolve_complaint,
    },
)
