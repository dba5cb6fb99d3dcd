"""Operator commands on complaints."""

from sqlalchemy import select

from medivi.complaints.models import Complaint, ComplaintStatus
from medivi.context import Context
from medivi.localization import LocalizedText
from medivi.notifications.records import NotificationTemplate
from medivi.operator.errors import CommandRefusedError
from medivi.pharmacies.models import Pharmacy
from medivi.pharmacies.notices import notify_staff
from medivi.text import normalize_paragraphs

_COMPLAINT_IN_PROGRESS = NotificationTemplate(
    LocalizedText(en="Complaint in progress", vi="Khiếu nại đang được xử lý"),
    LocalizedText(
        en="We are looking into the complaint from {name}.",
        vi="Medivi đang xử lý khiếu nại của {name}.",
    ),
)
_COMPLAINT_RESOLVED = NotificationTemplate(
    LocalizedText(en="Complaint resolved", vi="Khiếu nại đã được giải quyết"),
    LocalizedText(en="Our reply to {name}: {reply}", vi="Phản hồi cho {name}: {reply}"),
)


def _set_status(context: Context, complaint_number: int, status: ComplaintStatus) -> Complaint:
    complaint = context.session.scalar(
        select(Complaint).where(Complaint.sequence_number == complaint_number).with_for_update()
    )
    if complaint is None:
        raise CommandRefusedError(f"no complaint has complaint_number={complaint_number}")
    if complaint.status in (status, ComplaintStatus.RESOLVED):
        raise CommandRefusedError(
            f"complaint_number={complaint_number} already has status={complaint.status}"
        )
    complaint.status = status
    return complaint


def progress_complaint(context: Context, complaint_number: int) -> str:
    complaint = _set_status(context, complaint_number, ComplaintStatus.IN_PROGRESS)
    pharmacy = context.session.get_one(Pharmacy, complaint.pharmacy_id)
    notify_staff(context, pharmacy, _COMPLAINT_IN_PROGRESS)
    return "complaint in progress"


def resolve_complaint(context: Context, complaint_number: int, reply: str) -> str:
    complaint = _set_status(context, complaint_number, ComplaintStatus.RESOLVED)
    complaint.reply = normalize_paragraphs(reply)
    pharmacy = context.session.get_one(Pharmacy, complaint.pharmacy_id)
    notify_staff(context, pharmacy, _COMPLAINT_RESOLVED, reply=complaint.reply)
    return "complaint resolved"
