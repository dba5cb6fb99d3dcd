from uuid import UUID

from flask import Response

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.complaints.schemas import ComplaintPage, ComplaintResponse, NewComplaint
from medivi.complaints.service import file_complaint, get_complaint, list_complaints
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.pagination import PageQuery
from medivi.pharmacies.access import get_staffed_pharmacy
from medivi.uploads.routes import PHOTO_MEDIA_TYPE, send_upload

router = Router("complaints")


@router.get("/pharmacies/{pharmacy_id}/complaints")
def list_pharmacy_complaints(
    context: Context, user: CurrentUser, pharmacy_id: UUID, query: PageQuery
) -> ComplaintPage:
    """List the pharmacy's complaints, newest first."""
    pharmacy = get_staffed_pharmacy(context, user, pharmacy_id)
    return ComplaintPage.model_validate(list_complaints(context, pharmacy, query))


@router.post("/pharmacies/{pharmacy_id}/complaints")
def create_complaint(
    context: Context, user: CurrentUser, pharmacy_id: UUID, body: NewComplaint
) -> ComplaintResponse:
    """Send a complaint to the operator."""
    pharmacy = get_staffed_pharmacy(context, user, pharmacy_id)
    return ComplaintResponse.model_validate(file_complaint(context, user, pharmacy, body))


@router.get("/pharmacies/{pharmacy_id}/complaints/{complaint_id}")
def get_pharmacy_complaint(
    context: Context, user: CurrentUser, pharmacy_id: UUID, complaint_id: UUID
) -> ComplaintResponse:
    """Get one complaint, with the operator's reply."""
    pharmacy = get_staffed_pharmacy(context, user, pharmacy_id)
    return ComplaintResponse.model_validate(get_complaint(context, pharmacy, complaint_id))


@router.get(
    "/pharmacies/{pharmacy_id}/complaints/{complaint_id}/photo", media_type=PHOTO_MEDIA_TYPE
)
def get_complaint_photo(
    context: Context, user: CurrentUser, pharmacy_id: UUID, complaint_id: UUID
) -> Response:
    """Get the complaint's photo."""
    pharmacy = get_staffed_pharmacy(context, user, pharmacy_id)
    photo_id = get_complaint(context, pharmacy, complaint_id).photo_id
    if photo_id is None:
        raise NotFoundError
    return send_upload(context, photo_id)
