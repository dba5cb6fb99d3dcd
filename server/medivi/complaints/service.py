"""Files and reads a pharmacy's complaints."""

from uuid import UUID

from sqlalchemy import select

from medivi.auth.current_user import CurrentUser
from medivi.complaints.models import Complaint, ComplaintStatus
from medivi.complaints.schemas import NewComplaint
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.mail.outbox import queue_operator_mail
from medivi.pagination import Page, PageQuery, fetch_page
from medivi.pharmacies.access import enforce_submission_quota, lock_pharmacy
from medivi.pharmacies.models import Pharmacy
from medivi.pharmacies.notices import publish_change
from medivi.pharmacy_payments.service import get_payment
from medivi.uploads.links import create_operator_link
from medivi.uploads.service import attach_upload


def list_complaints(context: Context, pharmacy: Pharmacy, query: PageQuery) -> Page[Complaint]:
    complaints = select(Complaint).where(Complaint.pharmacy_id == pharmacy.id)
    return fetch_page(context.session, complaints, Complaint.sequence_number, query)


def get_complaint(context: Context, pharmacy: Pharmacy, complaint_id: UUID) -> Complaint:
    complaint = context.session.get(Complaint, complaint_id)
    if complaint is None or complaint.pharmacy_id != pharmacy.id:
        raise NotFoundError
    return complaint


def file_complaint(
    context: Context, user: CurrentUser, pharmacy: Pharmacy, body: NewComplaint
) -> Complaint:
    """A retry after a lost response returns the same complaint, as long as it is open."""
    enforce_submission_quota(context, user)
    reference = (
        body.transaction_id and get_payment(context, pharmacy, body.transaction_id).reference
    )
    lock_pharmacy(context, pharmacy.id)
    values = dict(body, pharmacy_id=pharmacy.id, author_id=user.id, status=ComplaintStatus.OPEN)
    if same_complaint := context.session.scalar(select(Complaint).filter_by(**values)):
        return same_complaint

    if body.photo_id:
        attach_upload(context, body.photo_id, user.id, field="photoId")
    complaint = Complaint(**values)
    context.session.add(complaint)
    context.session.flush()

    lines = [
        f"Pharmacy {pharmacy.code}, from {user.phone}",
        f"Payment: {reference or '-'}",
        f"Photo: {create_operator_link(context, body.photo_id) if body.photo_id else '-'}",
        "",
        # Quoted, so that the pharmacy's text cannot pass for an instruction from Medivi.
        *(f"> {line}" for line in body.text.splitlines()),
    ]
    subject = f"Complaint {complaint.sequence_number}: {pharmacy.name}"
    queue_operator_mail(context, subject, "\n".join(lines))
    publish_change(context, pharmacy)
    return complaint
