from medivi.schemas import Note, QrPayload, TypedNumber
from medivi.token_devices.schemas import DebitRequest


class PaymentBody(DebitRequest):
    """With `qrPayload`, the server refuses a pharmacy or amount that differs from the code's."""

    pharmacy_code: TypedNumber
    note: Note | None = None
    qr_payload: QrPayload | None = None
