from datetime import datetime
from uuid import UUID

from medivi.complaints.models import ComplaintStatus
from medivi.schemas import ApiModel, LongText


class NewComplaint(ApiModel):
    """`transactionId` names a payment to this pharmacy, and `photoId` the user's upload."""

    text: LongText
    transaction_id: UUID | None = None
    photo_id: UUID | None = None


class ComplaintResponse(ApiModel):
    id: UUID
    text: str
    transaction_id: UUID | None
    photo_id: UUID | None
    status: ComplaintStatus
    reply: str | None
    created_at: datetime


class ComplaintPage(ApiModel):
    items: list[ComplaintResponse]
    next_cursor: str | None
