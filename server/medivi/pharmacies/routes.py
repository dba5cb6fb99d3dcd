from uuid import UUID

from flask import Response

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.pharmacies.access import get_membership, get_staffed_pharmacy, list_memberships
from medivi.pharmacies.profiles import build_profile, check_document
from medivi.pharmacies.revisions import register_pharmacy, revise_profile
from medivi.pharmacies.schemas import (
    NewStaffMember,
    PharmacyProfile,
    PharmacyRegistration,
    ProfileChange,
    StaffList,
    StaffMember,
    StaffPharmacy,
    StaffPharmacyList,
)
from medivi.pharmacies.staff import add_staff, list_staff, remove_staff
from medivi.token_devices.schemas import ConfirmedRequest
from medivi.uploads.routes import PHOTO_MEDIA_TYPE, send_upload

router = Router("pharmacies")


@router.get("/me/pharmacies")
def list_staff_pharmacies(context: Context, user: CurrentUser) -> StaffPharmacyList:
    """List the pharmacies that have the user's phone as staff, oldest first."""
    memberships = list_memberships(context, user)
    return StaffPharmacyList(
        items=[StaffPharmacy.model_validate(pharmacy) for pharmacy, _ in memberships]
    )


@router.post("/pharmacies")
def create_pharmacy(
    context: Context, user: CurrentUser, body: PharmacyRegistration
) -> StaffPharmacy:
    """Register a pharmacy, with the user as its owner, for the operator's review."""
    return StaffPharmacy.model_validate(register_pharmacy(context, user, body))


@router.get("/pharmacies/{pharmacy_id}/profile")
def get_pharmacy_profile(context: Context, user: CurrentUser, pharmacy_id: UUID) -> PharmacyProfile:
    """Get the profile and the state of its review."""
    return build_profile(context, get_membership(context, user, pharmacy_id))


@router.post("/pharmacies/{pharmacy_id}/revisions")
def create_pharmacy_revision(
    context: Context, user: CurrentUser, pharmacy_id: UUID, body: ProfileChange
) -> PharmacyProfile:
    """Send changed sections for review. The approved profile stays in use meanwhile."""
    revise_profile(context, user, pharmacy_id, body)
    return build_profile(context, get_membership(context, user, pharmacy_id))


@router.get("/pharmacies/{pharmacy_id}/documents/{upload_id}", media_type=PHOTO_MEDIA_TYPE)
def get_pharmacy_document(
    context: Context, user: CurrentUser, pharmacy_id: UUID, upload_id: UUID
) -> Response:
    """Get the photo of the business registration or the licence."""
    check_document(context, get_staffed_pharmacy(context, user, pharmacy_id), upload_id)
    return send_upload(context, upload_id)


@router.get("/pharmacies/{pharmacy_id}/staff")
def list_pharmacy_staff(context: Context, user: CurrentUser, pharmacy_id: UUID) -> StaffList:
    """List the owners and accountants."""
    members = list_staff(context, get_staffed_pharmacy(context, user, pharmacy_id))
    return StaffList(
        items=[
            StaffMember(
                id=member.id,
                phone=member.phone,
                role=member.role,
                is_current_user=member.phone == user.phone,
            )
            for member in members
        ]
    )


@router.post("/pharmacies/{pharmacy_id}/staff")
def add_pharmacy_staff(
    context: Context, user: CurrentUser, pharmacy_id: UUID, body: NewStaffMember
) -> None:
    """Add a phone number to the staff. Owners only."""
    add_staff(context, user, pharmacy_id, body)


@router.post("/pharmacies/{pharmacy_id}/staff/{staff_id}/remove")
def remove_pharmacy_staff(
    context: Context, user: CurrentUser, pharmacy_id: UUID, staff_id: UUID, body: ConfirmedRequest
) -> None:
    """Remove a staff member. Owners only."""
    remove_staff(context, user, pharmacy_id, staff_id, body.confirmation)
