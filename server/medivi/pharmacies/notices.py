"""Tells a pharmacy's staff about changes, by notification and on their open screens."""

from sqlalchemy import select

from medivi.context import Context
from medivi.ledger.announcements import PHARMACY_EVENT_CHANNEL
from medivi.ledger.models import account_members
from medivi.localization import LocalizedText
from medivi.notifications.records import NotificationTemplate, notify_users
from medivi.pharmacies.models import Pharmacy

REGISTRATION_APPROVED = NotificationTemplate(
    LocalizedText(en="Pharmacy approved", vi="Nhà thuốc đã được duyệt"),
    LocalizedText(
        en="{name} can now take Medivi payments.",
        vi="{name} đã có thể nhận thanh toán qua Medivi.",
    ),
)
CHANGE_APPROVED = NotificationTemplate(
    LocalizedText(en="Profile changes approved", vi="Thay đổi hồ sơ đã được duyệt"),
    LocalizedText(
        en="The new profile of {name} is now in use.", vi="Hồ sơ mới của {name} đã được áp dụng."
    ),
)
PROFILE_REJECTED = NotificationTemplate(
    LocalizedText(en="Profile not approved", vi="Hồ sơ chưa được duyệt"),
    LocalizedText(en="{name}. Reason: {reason}", vi="{name}. Lý do: {reason}"),
)
ACCOUNT_CHANGE_REQUESTED = NotificationTemplate(
    LocalizedText(en="Receiving account change requested", vi="Yêu cầu đổi tài khoản nhận tiền"),
    LocalizedText(
        en="{actor} asked to send the payouts of {name} to {account}. "
        "If this is unexpected, send a complaint now.",
        vi="{actor} đã yêu cầu chuyển tiền của {name} về {account}. "
        "Nếu thấy bất thường, hãy gửi khiếu nại ngay.",
    ),
)
STAFF_ADDED = NotificationTemplate(
    LocalizedText(en="Staff added", vi="Đã thêm nhân viên"),
    LocalizedText(
        en="{actor} added {member} to {name}.", vi="{actor} đã thêm {member} vào {name}."
    ),
)
STAFF_REMOVED = NotificationTemplate(
    LocalizedText(en="Staff removed", vi="Đã xóa nhân viên"),
    LocalizedText(
        en="{actor} removed {member} from {name}.", vi="{actor} đã xóa {member} khỏi {name}."
    ),
)
PHARMACY_SUSPENDED = NotificationTemplate(
    LocalizedText(en="Pharmacy suspended", vi="Nhà thuốc bị tạm ngưng"),
    LocalizedText(
        en="{name} can't take payments. Reason: {reason}",
        vi="{name} tạm thời không thể nhận thanh toán. Lý do: {reason}",
    ),
)
PHARMACY_REINSTATED = NotificationTemplate(
    LocalizedText(en="Pharmacy reinstated", vi="Nhà thuốc hoạt động trở lại"),
    LocalizedText(
        en="{name} can take payments again.", vi="{name} đã có thể nhận thanh toán trở lại."
    ),
)


def publish_change(context: Context, pharmacy: Pharmacy) -> None:
    context.publish_after_commit(PHARMACY_EVENT_CHANNEL, str(pharmacy.id))


def notify_staff(
    context: Context, pharmacy: Pharmacy, template: NotificationTemplate, **values: object
) -> None:
    """Render `template` with the pharmacy's `name` and `values`."""
    context.session.flush()
    user_ids = context.session.scalars(
        select(account_members.c.user_id).where(account_members.c.account_id == pharmacy.account_id)
    ).all()
    notify_users(context, user_ids, template, pharmacy_id=pharmacy.id, name=pharmacy.name, **values)
    publish_change(context, pharmacy)
