"""Registration and profile changes. Each submits a revision for the operator to review."""

from uuid import UUID

from medivi.adapters.bank import BankAccount
from medivi.auth.current_user import CurrentUser
from medivi.bank_payouts.beneficiaries import fetch_holder_name
from medivi.banks.directory import get_bank_name
from medivi.context import Context
from medivi.pharmacies import notices
from medivi.pharmacies.access import (
    enforce_submission_quota,
    get_membership,
    list_memberships,
    lock_pharmacy,
    lock_pharmacy_as_owner,
    require_owner,
)
from medivi.pharmacies.errors import ProfileUnchangedError
from medivi.pharmacies.models import (
    Pharmacy,
    PharmacyRevision,
    PharmacyStaff,
    PharmacyStatus,
    RevisionStatus,
    StaffRole,
)
from medivi.pharmacies.profiles import find_pending_revision
from medivi.pharmacies.records import insert_pharmacy
from medivi.pharmacies.review_mail import queue_review_mail
from medivi.pharmacies.schemas import DocumentsInput, PharmacyRegistration, ProfileChange
from medivi.text import mask_number
from medivi.uploads.service import attach_upload
from medivi.wallets.holders import get_display_name

ProfileValues = dict[str, object]


def _fetch_column_values(
    context: Context, body: PharmacyRegistration | ProfileChange
) -> ProfileValues:
    """Return the submitted sections as columns. This calls the bank, so hold no lock."""
    values: ProfileValues = {}
    for section in (body.details, body.location, body.documents):
        if section:
            values |= section.model_dump(by_alias=False)
    if body.receiving_account:
        account = BankAccount(body.receiving_account.bank_bin, body.receiving_account.account_no)
        values |= {
            "bank_bin": account.bank_bin,
            "bank_account_no": account.account_no,
            "bank_account_holder": fetch_holder_name(context, account),
        }
    return values


def _attach_documents(
    context: Context, user: CurrentUser, documents: DocumentsInput, previous_values: ProfileValues
) -> None:
    """A kept document may be a colleague's upload. A new one must be the user's own."""
    for name, upload_id in documents:
        if upload_id != previous_values.get(name):
            attach_upload(context, upload_id, user.id, field="documents")


def _add_revision(
    context: Context, user: CurrentUser, pharmacy: Pharmacy, values: ProfileValues
) -> PharmacyRevision:
    if not pharmacy.has_approved_profile:
        pharmacy.status = PharmacyStatus.PENDING
        pharmacy.set_profile_values(values)
    revision = PharmacyRevision(
        pharmacy_id=pharmacy.id, submitter_id=user.id, status=RevisionStatus.PENDING, **values
    )
    context.session.add(revision)
    context.session.flush()
    queue_review_mail(context, user, pharmacy, revision)
    notices.publish_change(context, pharmacy)
    return revision


def register_pharmacy(context: Context, user: CurrentUser, body: PharmacyRegistration) -> Pharmacy:
    """Create a pending pharmacy. A retry after a lost response returns the same one."""
    enforce_submission_quota(context, user)
    values = _fetch_column_values(context, body)
    # Locks the uploads, so that a concurrent retry waits here and then finds the pharmacy.
    _attach_documents(context, user, body.documents, previous_values={})
    for pharmacy, _ in list_memberships(context, user):
        if pharmacy.get_profile_values() == values:
            return pharmacy

    pharmacy = insert_pharmacy(context, status=PharmacyStatus.PENDING, **values)
    context.session.add(
        PharmacyStaff(pharmacy_id=pharmacy.id, phone=user.phone, role=StaffRole.OWNER)
    )
    _add_revision(context, user, pharmacy, values)
    return pharmacy


def revise_profile(
    context: Context, user: CurrentUser, pharmacy_id: UUID, change: ProfileChange
) -> None:
    """Apply `change` to the pending revision, which it supersedes, or else the current profile."""
    if change.receiving_account:
        require_owner(context, user, pharmacy_id)
    else:
        get_membership(context, user, pharmacy_id)
    enforce_submission_quota(context, user)
    changed_values = _fetch_column_values(context, change)
    if change.receiving_account:
        pharmacy = lock_pharmacy_as_owner(context, user, pharmacy_id, change.confirmation)
    else:
        pharmacy = lock_pharmacy(context, pharmacy_id)

    pending_revision = find_pending_revision(context, pharmacy)
    previous_values = (pending_revision or pharmacy).get_profile_values()
    values = previous_values | changed_values
    if values == previous_values:
        if pending_revision:
            return
        raise ProfileUnchangedError

    if change.documents:
        _attach_documents(context, user, change.documents, previous_values)
    if pending_revision:
        pending_revision.status = RevisionStatus.SUPERSEDED
    revision = _add_revision(context, user, pharmacy, values)
    if change.receiving_account:
        notices.notify_staff(
            context,
            pharmacy,
            notices.ACCOUNT_CHANGE_REQUESTED,
            actor=get_display_name(user),
            account=f"{get_bank_name(revision.bank_bin)} {mask_number(revision.bank_account_no)}",
        )
