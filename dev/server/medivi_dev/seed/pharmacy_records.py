"""The pharmacies of the sample history. Names and account numbers are invented."""

from dataclasses import asdict, dataclass

from medivi.context import Context
from medivi.pharmacies.models import Pharmacy, PharmacyStaff, PharmacyStatus, StaffRole
from medivi.pharmacies.records import insert_pharmacy
from medivi.text import convert_to_ascii
from medivi_dev.seed.logins import ACCOUNTANT, OWNER


@dataclass(frozen=True)
class SamplePharmacy:
    code: str
    name: str
    address: str
    lat: float
    lng: float
    bank_account_no: str
    bank_bin: str = "970436"
    province_code: str = "01"
    status: PharmacyStatus = PharmacyStatus.APPROVED


HONG_PHUC = SamplePharmacy(
    "10000008", "Nhà thuốc Hồng Phúc", "42 Hàng Bông, Hoàn Kiếm, Hà Nội",
    21.0303, 105.8478, "0011002345678",
)  # fmt: skip
HONG_PHUC_BRANCH = SamplePharmacy(
    "10000016", "Nhà thuốc Hồng Phúc 2", "215 Đội Cấn, Ngọc Hà, Hà Nội",
    21.0352, 105.8231, "0011002345678",
)  # fmt: skip
TAM_DUC = SamplePharmacy(
    "10000024", "Nhà thuốc Tâm Đức", "118 Lê Duẩn, Cửa Nam, Hà Nội",
    21.0221, 105.8414, "0451000778899",
)  # fmt: skip
SO_CHIN = SamplePharmacy(
    "10000032", "Nhà thuốc Số 9", "9 Lò Đúc, Hai Bà Trưng, Hà Nội",
    21.0176, 105.8556, "0021000556677",
)  # fmt: skip
SUSPENDED = SamplePharmacy(
    "10000040", "Nhà thuốc Bình Minh", "77 Khâm Thiên, Văn Miếu, Hà Nội",
    21.0193, 105.8366, "0031000112233", status=PharmacyStatus.SUSPENDED,
)  # fmt: skip


def create_sample_pharmacy(context: Context, sample: SamplePharmacy) -> Pharmacy:
    values = asdict(sample)
    code = values.pop("code")
    holder = convert_to_ascii(sample.name).upper()
    pharmacy = insert_pharmacy(context, bank_account_holder=holder, **values)
    pharmacy.code = code
    context.session.flush()
    return pharmacy


def create_pharmacies(context: Context) -> dict[str, Pharmacy]:
    pharmacies = {
        sample.code: create_sample_pharmacy(context, sample)
        for sample in (HONG_PHUC, HONG_PHUC_BRANCH, TAM_DUC, SO_CHIN, SUSPENDED)
    }
    context.session.add_all(
        PharmacyStaff(pharmacy_id=pharmacies[sample.code].id, phone=login.phone, role=role)
        for sample, login, role in (
            (HONG_PHUC, OWNER, StaffRole.OWNER),
            (HONG_PHUC_BRANCH, OWNER, StaffRole.OWNER),
            (HONG_PHUC, ACCOUNTANT, StaffRole.ACCOUNTANT),
        )
    )
    return pharmacies
