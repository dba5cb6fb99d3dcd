"""Operator commands on pharmacies."""

from sqlalchemy import select

from medivi.context import Context
from medivi.operator.errors import CommandRefusedError
from medivi.pharmacies import notices
from medivi.pharmacies.access import lock_pharmacy
from medivi.pharmacies.models import Pharmacy, PharmacyRevision, PharmacyStatus, RevisionStatus
from medivi.text import normalize_line, remove_number_separators


def _lock_pending_revision(context: Context, revision_id: int) -> tuple[Pharmacy, PharmacyRevision]:
    revision = context.session.get(PharmacyRevision, revision_id)
    if revision is None:
        raise CommandRefusedError(f"no revision has revision_id={revision_id}")
    pharmacy = lock_pharmacy(context, revision.pharmacy_id)
    context.session.refresh(revision)
    if revision.status is not RevisionStatus.PENDING:
        raise CommandRefusedError(
            f"revision_id={revision_id} has status={revision.status}, expected pending"
        )
    return pharmacy, revision


def _lock_pharmacy_with_status(
    context: Context, pharmacy_code: str, expected_status: PharmacyStatus
) -> Pharmacy:
    pharmacy_id = context.session.scalar(
        select(Pharmacy.id).where(Pharmacy.code == remove_number_separators(pharmacy_code))
    )
    if pharmacy_id is None:
        raise CommandRefusedError(f"no pharmacy has pharmacy_code={pharmacy_code}")
    pharmacy = lock_pharmacy(context, pharmacy_id)
    if pharmacy.status is not expected_status:
        raise CommandRefusedError(
            f"pharmacy_code={pharmacy.code} has status={pharmacy.status}, "
            f"expected {expected_status}"
        )
    return pharmacy


def approve_pharmacy(context: Context, revision_id: int) -> str:
    """Approving a suspended pharmacy's change leaves it suspended."""
    pharmacy, revision = _lock_pending_revision(context, revision_id)
    revision.status = RevisionStatus.APPROVED
    pharmacy.set_profile_values(revision.get_profile_values())
    if pharmacy.has_approved_profile:
        notices.notify_staff(context, pharmacy, notices.CHANGE_APPROVED)
    else:
        pharmacy.status = PharmacyStatus.APPROVED
        notices.notify_staff(context, pharmacy, notices.REGISTRATION_APPROVED)
    return f"revision approved; pharmacy {pharmacy.code} is {pharmacy.status}"


def reject_pharmacy(context: Context, revision_id: int, reason: str) -> str:
    pharmacy, revision = _lock_pending_revision(context, revision_id)
    revision.status = RevisionStatus.REJECTED
    revision.rejection_reason = normalize_line(reason)
    if not pharmacy.has_approved_profile:
        pharmacy.status = PharmacyStatus.REJECTED
    notices.notify_staff(
        context, pharmacy, notices.PROFILE_REJECTED, reason=revision.rejection_reason
    )
    return f"revision rejected; pharmacy {pharmacy.code} is {pharmacy.status}"


def suspend_pharmacy(context: Context, pharmacy_code: str, reason: str) -> str:
    pharmacy = _lock_pharmacy_with_status(context, pharmacy_code, PharmacyStatus.APPROVED)
    pharmacy.status = PharmacyStatus.SUSPENDED
    pharmacy.suspension_reason = normalize_line(reason)
    notices.notify_staff(
        context, pharmacy, notices.PHARMACY_SUSPENDED, reason=pharmacy.suspension_reason
    )
    return "pharmacy suspended"


def reinstate_pharmacy(context: Context, pharmacy_code: str) -> str:
    pharmacy = _lock_pharmacy_with_status(context, pharmacy_code, PharmacyStatus.SUSPENDED)
    pharmacy.status = PharmacyStatus.APPROVED
    pharmacy.suspension_reason = None
    notices.notify_staff(context, pharmacy, notices.PHARMACY_REINSTATED)
    return "pharmacy reinstated"
