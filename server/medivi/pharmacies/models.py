from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, IdentityKey, UuidKey


class PharmacyStatus(StrEnum):
    """Pending and rejected describe a registration. A later edit never changes the status."""

    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class RevisionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUPERSEDED = "superseded"


class StaffRole(StrEnum):
    OWNER = "owner"
    ACCOUNTANT = "accountant"


class ProfileColumns:
    """What a pharmacy states about itself and the operator reviews."""

    name: Mapped[str]
    contact_phone: Mapped[str | None]
    opening_hours: Mapped[str | None]
    address: Mapped[str]
    province_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    bank_bin: Mapped[str]
    bank_account_no: Mapped[str]
    bank_account_holder: Mapped[str]
    biz_reg_image_id: Mapped[UUID | None]
    licence_image_id: Mapped[UUID | None]

    def get_profile_values(self) -> dict[str, object]:
        return {name: getattr(self, name) for name in ProfileColumns.__annotations__}

    def set_profile_values(self, values: dict[str, object]) -> None:
        for name, value in values.items():
            setattr(self, name, value)


class Pharmacy(ProfileColumns, Base):
    """One branch, with the approved profile that the map, payments and payouts use.

    Until the first approval it holds the latest registration.
    """

    __tablename__ = "pharmacies"

    id: Mapped[UuidKey]
    code: Mapped[str]
    account_id: Mapped[int] = mapped_column(ForeignKey("ledger_accounts.id"))
    status: Mapped[PharmacyStatus]
    suspension_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    @property
    def has_approved_profile(self) -> bool:
        return self.status in (PharmacyStatus.APPROVED, PharmacyStatus.SUSPENDED)


class PharmacyRevision(ProfileColumns, Base):
    """A submitted profile. Its values never change, so an approval covers what was reviewed."""

    __tablename__ = "pharmacy_revisions"

    id: Mapped[IdentityKey]
    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey(Pharmacy.id))
    submitter_id: Mapped[UUID]
    status: Mapped[RevisionStatus]
    rejection_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class PharmacyStaff(Base):
    """Keyed by phone, because a staff member may be added before their first sign-in."""

    __tablename__ = "pharmacy_staff"

    id: Mapped[UuidKey]
    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey(Pharmacy.id))
    phone: Mapped[str]
    role: Mapped[StaffRole]
