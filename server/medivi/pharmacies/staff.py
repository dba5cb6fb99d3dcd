"""A pharmacy's staff list. An owner cannot remove themself, so one always remains."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.pharmacies import notices
from medivi.pharmacies.access import lock_pharmacy_as_owner
from medivi.pharmacies.errors import SelfRemovalError, StaffExistsError, StaffLimitError
from medivi.pharmacies.models import Pharmacy, PharmacyStaff
from medivi.pharmacies.schemas import NewStaffMember
from medivi.text import mask_phone
from medivi.token_devices.schemas import Confirmation
from medivi.wallets.holders import get_display_name


def list_staff(context: Context, pharmacy: Pharmacy) -> Sequence[PharmacyStaff]:
    """Return the owners, then the accountants."""
    return context.session.scalars(
        select(PharmacyStaff)
        .where(PharmacyStaff.pharmacy_id == pharmacy.id)
        .order_by(PharmacyStaff.role.desc(), PharmacyStaff.phone)
    ).all()


def add_staff(context: Context, user: CurrentUser, pharmacy_id: UUID, body: NewStaffMember) -> None:
    pharmacy = lock_pharmacy_as_owner(context, user, pharmacy_id, body.confirmation)
    members = list_staff(context, pharmacy)
    if any(member.phone == body.phone for member in members):
        raise StaffExistsError(field="phone")
    if len(members) >= context.settings.pharmacies.max_staff_count:
        raise StaffLimitError(limit=context.settings.pharmacies.max_staff_count)
    context.session.add(PharmacyStaff(pharmacy_id=pharmacy.id, phone=body.phone, role=body.role))
    notices.notify_staff(
        context,
        pharmacy,
        notices.STAFF_ADDED,
        actor=get_display_name(user),
        member=mask_phone(body.phone),
    )


def remove_staff(
    context: Context,
    user: CurrentUser,
    pharmacy_id: UUID,
    staff_id: UUID,
    confirmation: Confirmation,
) -> None:
    pharmacy = lock_pharmacy_as_owner(context, user, pharmacy_id, confirmation)
    member = context.session.get(PharmacyStaff, staff_id)
    if member is None or member.pharmacy_id != pharmacy.id:
        raise NotFoundError
    if member.phone == user.phone:
        raise SelfRemovalError
    context.session.delete(member)
    notices.notify_staff(
        context,
        pharmacy,
        notices.STAFF_REMOVED,
        actor=get_display_name(user),
        member=mask_phone(member.phone),
    )
