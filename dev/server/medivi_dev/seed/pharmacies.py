"""The sample pharmacy's documents, a busy morning, payouts, complaints and a pending change."""

from functools import partial

from medivi.complaints.commands import progress_complaint, resolve_complaint
from medivi.complaints.schemas import NewComplaint
from medivi.complaints.service import file_complaint
from medivi.localization import Language
from medivi.pharmacies.revisions import revise_profile
from medivi.pharmacies.schemas import PharmacyDetails, ProfileChange
from medivi.pharmacy_payouts.job import pay_out_pharmacies
from medivi_dev.customers import create_customer, top_up_wallet
from medivi_dev.seed.logins import OWNER
from medivi_dev.seed.payments import pay_pharmacy
from medivi_dev.seed.pharmacy_records import HONG_PHUC, HONG_PHUC_BRANCH, SUSPENDED
from medivi_dev.seed.sample_uploads import create_sample_upload
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event

_HISTORY_DAY_COUNT = 45

_MORNING_PAYMENTS = [
    ("06:31", "+84905000101", "Đỗ Thanh Sơn", 27_500),
    ("06:58", "+84905000102", "Vũ Ngọc Mai", 412_000),
    ("07:04", "+84905000103", "Phan Tiến Dũng", 86_000),
    ("07:26", "+84905000104", "Bùi Thị Lan", 1_240_000),
]


def _complete_profiles(data: SeedData) -> None:
    upload = partial(create_sample_upload, data.context, data.customers[OWNER].user.id)
    for sample in (HONG_PHUC, HONG_PHUC_BRANCH):
        pharmacy = data.pharmacies_by_code[sample.code]
        pharmacy.contact_phone = "02438281234"
        pharmacy.opening_hours = "06:30 – 22:00"
        pharmacy.biz_reg_image_id = upload("Giấy đăng ký kinh doanh")
        pharmacy.licence_image_id = upload("Chứng chỉ hành nghề dược")
    data.pharmacies_by_code[SUSPENDED.code].suspension_reason = "Chứng chỉ hành nghề đã hết hạn."


def _pay_as_new_customer(data: SeedData, phone: str, name: str, amount: int) -> None:
    customer = create_customer(data.context, phone, name, Language.VIETNAMESE)
    top_up_wallet(data.context, customer.user, amount)
    pay_pharmacy(data.context, customer, HONG_PHUC.code, amount)


def _file_complaint(data: SeedData, text: str, reply: str | None = None) -> None:
    pharmacy = data.pharmacies_by_code[HONG_PHUC.code]
    owner = data.customers[OWNER].user
    complaint = file_complaint(data.context, owner, pharmacy, NewComplaint(text=text))
    if reply:
        resolve_complaint(data.context, complaint.sequence_number, reply)
    else:
        progress_complaint(data.context, complaint.sequence_number)


def _request_longer_hours(data: SeedData) -> None:
    pharmacy = data.pharmacies_by_code[HONG_PHUC_BRANCH.code]
    details = PharmacyDetails(
        name=pharmacy.name, contact_phone=pharmacy.contact_phone, opening_hours="06:00 – 23:00"
    )
    owner = data.customers[OWNER].user
    revise_profile(data.context, owner, pharmacy.id, ProfileChange(details=details))


def list_events(data: SeedData) -> list[SeedEvent]:
    resolved_complaint = partial(
        _file_complaint,
        data,
        "Tiền quyết toán hôm qua chưa về tài khoản Vietcombank của nhà thuốc.",
        "Ngân hàng xác nhận tiền đã vào tài khoản lúc 09:40. Medivi xin lỗi vì sự chậm trễ.",
    )
    recent_complaint = partial(
        _file_complaint, data, "Khách thanh toán nhầm số tiền, nhờ Medivi hoàn lại cho khách."
    )
    return [
        schedule_event(_HISTORY_DAY_COUNT + 1, "09:00", partial(_complete_profiles, data)),
        schedule_event(12, "08:05", resolved_complaint),
        schedule_event(1, "18:02", recent_complaint),
        schedule_event(1, "20:30", partial(_request_longer_hours, data)),
        *(
            schedule_event(days_ago, "00:20", partial(pay_out_pharmacies, data.context))
            for days_ago in range(_HISTORY_DAY_COUNT)
        ),
        *(
            schedule_event(0, time, partial(_pay_as_new_customer, data, phone, name, amount))
            for time, phone, name, amount in _MORNING_PAYMENTS
        ),
    ]
