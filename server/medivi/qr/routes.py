from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.qr.schemas import QrResolution, QrResolveRequest
from medivi.qr.service import resolve_payload

router = Router("qr")


@router.post("/qr/resolve")
def resolve_qr_payload(context: Context, user: CurrentUser, body: QrResolveRequest) -> QrResolution:
    """Resolve a scanned payload or a typed pharmacy code."""
    return resolve_payload(context, user, body.payload)
