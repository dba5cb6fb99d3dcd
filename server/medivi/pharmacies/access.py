"""Decides who may see and change a pharmacy."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, select

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.errors import InvalidRequestError, NotFoundError
from medivi.pharmacies.errors import OwnerRequiredError
from medivi.pharmacies.models import Pharmacy, PharmacyStaff, StaffRole
from medivi.rate_limits.service import enforce_rate_limit
from medivi.token_devices.confirmation import verify_confirmation
from medivi.token_devices.restriction import check_restriction
from medivi.token_devices.schemas import Confirmation


class Membership(NamedTuple):
    pharmacy: Pharmacy
    role: StaffRole


def _select_memberships(user: CurrentUser) -> Select[Pharmacy, StaffRole]:
    return (
        select(Pharmacy, PharmacyStaff.role)
        .join(PharmacyStaff)
        .where(PharmacyStaff.phone == user.phone)
    )


def list_memberships(context: Context, user: CurrentUser) -> list[Membership]:
    rows = context.session.execute(_select_memberships(user).order_by(Pharmacy.created_at))
    return [Membership(*row) for row in rows]


def get_membership(context: Context, user: CurrentUser, pharmacy_id: UUID) -> Membership:
    """Every staff route starts here. To anyone else the pharmacy does not exist."""
    row = context.session.execute(
        _select_memberships(user).where(Pharmacy.id == pharmacy_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError
    return Membership(*row)


def get_staffed_pharmacy(context: Context, user: CurrentUser, pharmacy_id: UUID) -> Pharmacy:
    return get_membership(context, user, pharmacy_id).pharmacy


def lock_pharmacy(context: Context, pharmacy_id: UUID) -> Pharmacy:
    """Serialise changes of profile, staff and status with each other and with the payout."""
    return context.session.get_one(
        Pharmacy, pharmacy_id, with_for_update={"key_share": True}, populate_existing=True
    )


def require_owner(context: Context, user: CurrentUser, pharmacy_id: UUID) -> None:
    if get_membership(context, user, pharmacy_id).role is not StaffRole.OWNER:
        raise OwnerRequiredError


def lock_pharmacy_as_owner(
    context: Context, user: CurrentUser, pharmacy_id: UUID, confirmation: Confirmation | None
) -> Pharmacy:
    """Check the owner's token PIN and lock the pharmacy. Call it before writing anything."""
    require_owner(context, user, pharmacy_id)
    if confirmation is None:
        raise InvalidRequestError(field="confirmation")
    check_restriction(context, user, verify_confirmation(context, user.id, confirmation))
    pharmacy = lock_pharmacy(context, pharmacy_id)
    # Another owner may have removed this one while the lock was awaited.
    require_owner(context, user, pharmacy_id)
    return pharmacy


def enforce_submission_quota(context: Context, user: CurrentUser) -> None:
    quota = context.settings.pharmacies.daily_submission_quota_per_user
    enforce_rate_limit(context, f"pharmacy-submission:{user.id}", quota, timedelta(days=1))
