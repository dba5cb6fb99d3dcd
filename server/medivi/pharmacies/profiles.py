"""Reads a pharmacy's profile as its staff see it."""

from uuid import UUID

from sqlalchemy import select

from medivi.banks.directory import get_bank_name
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.pharmacies.access import Membership
from medivi.pharmacies.models import Pharmacy, PharmacyRevision, ProfileColumns, RevisionStatus
from medivi.pharmacies.schemas import (
    PharmacyDetails,
    PharmacyDocuments,
    PharmacyLocation,
    PharmacyProfile,
    ProfileReview,
    ProfileSection,
    ReceivingAccount,
)
from medivi.qr.medivi_codes import MediviCode, build_medivi_payload
from medivi.schemas import ApiModel


def find_latest_revision(context: Context, pharmacy: Pharmacy) -> PharmacyRevision | None:
    return context.session.scalar(
        select(PharmacyRevision)
        .where(PharmacyRevision.pharmacy_id == pharmacy.id)
        .order_by(PharmacyRevision.id.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )


def find_pending_revision(context: Context, pharmacy: Pharmacy) -> PharmacyRevision | None:
    revision = find_latest_revision(context, pharmacy)
    return revision if revision and revision.status is RevisionStatus.PENDING else None


def _build_account(profile: ProfileColumns) -> ReceivingAccount:
    return ReceivingAccount(
        bank_bin=profile.bank_bin,
        bank_name=get_bank_name(profile.bank_bin),
        account_no=profile.bank_account_no,
        holder_name=profile.bank_account_holder,
    )


def _build_sections(profile: ProfileColumns) -> dict[ProfileSection, ApiModel]:
    return {
        "details": PharmacyDetails.model_validate(profile),
        "location": PharmacyLocation.model_validate(profile),
        "receivingAccount": _build_account(profile),
        "documents": PharmacyDocuments.model_validate(profile),
    }


def build_profile(context: Context, membership: Membership) -> PharmacyProfile:
    pharmacy = membership.pharmacy
    current_sections = _build_sections(pharmacy)
    sections = current_sections
    review = None

    revision = find_latest_revision(context, pharmacy)
    if revision and revision.status in (RevisionStatus.PENDING, RevisionStatus.REJECTED):
        if revision.status is RevisionStatus.PENDING:
            sections = _build_sections(revision)
        review = ProfileReview(
            status=revision.status,
            rejection_reason=revision.rejection_reason,
            pending_sections=[
                name for name in sections if sections[name] != current_sections[name]
            ],
            created_at=revision.created_at,
        )

    return PharmacyProfile(
        id=pharmacy.id,
        code=pharmacy.code,
        status=pharmacy.status,
        suspension_reason=pharmacy.suspension_reason,
        role=membership.role,
        qr_payload=build_medivi_payload(MediviCode(pharmacy=pharmacy.code)),
        approved_name=pharmacy.name if pharmacy.has_approved_profile else None,
        approved_account=_build_account(pharmacy) if pharmacy.has_approved_profile else None,
        review=review,
        details=sections["details"],
        location=sections["location"],
        receiving_account=sections["receivingAccount"],
        documents=sections["documents"],
    )


def check_document(context: Context, pharmacy: Pharmacy, upload_id: UUID) -> None:
    """Refuse an upload that is in neither the current profile nor the pending revision."""
    for profile in (pharmacy, find_pending_revision(context, pharmacy)):
        if profile and upload_id in (profile.biz_reg_image_id, profile.licence_image_id):
            return
    raise NotFoundError
