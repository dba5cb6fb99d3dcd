from medivi.errors import ApiError
from medivi.localization import LocalizedText


class OwnerRequiredError(ApiError):
    code = "owner_required"
    status = 403
    message = LocalizedText(
        en="Only the pharmacy's owner can change its receiving account or staff.",
        vi="Chỉ chủ nhà thuốc mới được thay đổi tài khoản nhận tiền hoặc nhân viên.",
    )


class ProfileUnchangedError(ApiError):
    code = "profile_unchanged"
    message = LocalizedText(
        en="Nothing has changed, so there is nothing to review.",
        vi="Bạn chưa thay đổi thông tin nào nên không cần xét duyệt.",
    )


class StaffExistsError(ApiError):
    code = "staff_exists"
    message = LocalizedText(
        en="This number is already on the staff list.",
        vi="Số điện thoại này đã có trong danh sách nhân viên.",
    )


class StaffLimitError(ApiError):
    code = "staff_limit_reached"
    message = LocalizedText(
        en="A pharmacy can have up to {limit} staff. Remove someone first.",
        vi="Mỗi nhà thuốc có tối đa {limit} nhân viên. Vui lòng xóa bớt trước khi thêm.",
    )


class SelfRemovalError(ApiError):
    code = "staff_self_removal"
    message = LocalizedText(
        en="You can't remove yourself. Ask another owner to do it.",
        vi="Bạn không thể tự xóa mình. Hãy nhờ một chủ nhà thuốc khác thực hiện.",
    )
