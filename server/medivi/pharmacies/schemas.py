from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from medivi.bank_payouts.schemas import AccountNo, BankBin
from medivi.pharmacies.models import PharmacyStatus, RevisionStatus, StaffRole
from medivi.phones import Phone, parse_phone
from medivi.schemas import SINGLE_LINE, TYPED_NUMBER, ApiModel, Name
from medivi.token_devices.schemas import Confirmation, ConfirmedRequest

# The 34 units of Decision 19/2025/QĐ-TTg.
_PROVINCE_CODE_PATTERN = (
    r"^(01|04|08|11|12|14|15|19|20|22|24|25|31|33|37|38|40"
    r"|42|44|46|48|51|52|56|66|68|75|79|80|82|86|91|92|96)$"
)

ProfileSection = Literal["details", "location", "receivingAccount", "documents"]

_BLANK_AS_NONE = AfterValidator(lambda text: text or None)

# Unlike a staff phone, this may be a landline or a hotline. A mobile number becomes E.164.
ContactPhone = Annotated[
    str,
    StringConstraints(pattern=r"^(\+?[0-9]{8,12})?$"),
    TYPED_NUMBER,
    AfterValidator(lambda number: parse_phone(number) or number),
    _BLANK_AS_NONE,
]
OpeningHours = Annotated[str, StringConstraints(max_length=100), SINGLE_LINE, _BLANK_AS_NONE]


class PharmacyDetails(ApiModel):
    name: Name
    contact_phone: ContactPhone | None = None
    opening_hours: OpeningHours | None = None


class PharmacyLocation(ApiModel):
    """The coordinates lie within Vietnam's bounding box."""

    address: Annotated[str, StringConstraints(min_length=1, max_length=200), SINGLE_LINE]
    province_code: Annotated[str, StringConstraints(pattern=_PROVINCE_CODE_PATTERN)]
    lat: Annotated[float, Field(ge=7, le=24)]
    lng: Annotated[float, Field(ge=102, le=118)]


class ReceivingAccountInput(ApiModel):
    """The holder's name is asked of the bank."""

    bank_bin: BankBin
    account_no: AccountNo


class DocumentsInput(ApiModel):
    biz_reg_image_id: UUID
    licence_image_id: UUID


class PharmacyRegistration(ApiModel):
    details: PharmacyDetails
    location: PharmacyLocation
    receiving_account: ReceivingAccountInput
    documents: DocumentsInput


class ProfileChange(ApiModel):
    """An absent section is kept. `receivingAccount` needs an owner's `confirmation`."""

    details: PharmacyDetails | None = None
    location: PharmacyLocation | None = None
    receiving_account: ReceivingAccountInput | None = None
    documents: DocumentsInput | None = None
    confirmation: Confirmation | None = None


class ReceivingAccount(ApiModel):
    bank_bin: str
    bank_name: str
    account_no: str
    holder_name: str


class PharmacyDocuments(ApiModel):
    biz_reg_image_id: UUID | None
    licence_image_id: UUID | None


class ProfileReview(ApiModel):
    """`pendingSections` are those that differ from the approved profile."""

    status: Literal[RevisionStatus.PENDING, RevisionStatus.REJECTED]
    rejection_reason: str | None
    pending_sections: list[ProfileSection]
    created_at: datetime


class PharmacyProfile(ApiModel):
    """The four sections hold the pending revision if there is one, else the current profile."""

    id: UUID
    code: str
    status: PharmacyStatus
    suspension_reason: str | None
    role: StaffRole
    qr_payload: str
    approved_name: str | None
    approved_account: ReceivingAccount | None
    review: ProfileReview | None
    details: PharmacyDetails
    location: PharmacyLocation
    receiving_account: ReceivingAccount
    documents: PharmacyDocuments


class StaffPharmacy(ApiModel):
    id: UUID
    code: str
    name: str
    address: str
    status: PharmacyStatus


class StaffPharmacyList(ApiModel):
    items: list[StaffPharmacy]


class NewStaffMember(ConfirmedRequest):
    phone: Phone
    role: StaffRole


class StaffMember(ApiModel):
    id: UUID
    phone: str
    role: StaffRole
    is_current_user: bool


class StaffList(ApiModel):
    items: list[StaffMember]
