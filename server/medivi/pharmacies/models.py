from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from medivi.database import Base, CreatedAt, UuidKey


class PharmacyStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class StaffRole(StrEnum):
    OWNER = "owner"
    ACCOUNTANT = "accountant"


class Pharmacy(Base):
    """One branch, with the profile that the map, payments and payouts use."""

    __tablename__ = "pharmacies"

    id: Mapped[UuidKey]
    code: Mapped[str]
    account_id: Mapped[int] = mapped_column(ForeignKey("ledger_accounts.id"))
    status: Mapped[PharmacyStatus]
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    province_code: Mapped[str]
    bank_bin: Mapped[str]
    bank_account_no: Mapped[str]
    bank_account_holder: Mapped[str]
    created_at: Mapped[CreatedAt]


class PharmacyStaff(Base):
    """Keyed by phone, because a staff member may be added before their first sign-in."""

    __tablename__ = "pharmacy_staff"

    id: Mapped[UuidKey]
    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey(Pharmacy.id))
    phone: Mapped[str]
    role: Mapped[StaffRole]
