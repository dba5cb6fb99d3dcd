from medivi.errors import ApiError
from medivi.localization import LocalizedText


class InvalidImageError(ApiError):
    code = "invalid_image"
    message = LocalizedText(
        en="This file is not a photo, or it is damaged. Choose a JPEG, PNG or WebP image.",
        vi="Tệp này không phải là ảnh hoặc đã bị hỏng. Vui lòng chọn ảnh JPEG, PNG hoặc WebP.",
    )


class ImageTooLargeError(ApiError):
    code = "image_too_large"
    message = LocalizedText(
        en="This image has more than {limit} megapixels. Choose a smaller one.",
        vi="Ảnh lớn hơn {limit} megapixel. Vui lòng chọn ảnh nhỏ hơn.",
    )


class UploadNotFoundError(ApiError):
    code = "upload_not_found"
    message = LocalizedText(
        en="The photo is no longer available. Add it again.",
        vi="Ảnh không còn trên hệ thống. Vui lòng thêm lại ảnh.",
    )


class UploadLinkExpiredError(ApiError):
    code = "upload_link_expired"
    status = 410
    message = LocalizedText(
        en="This link has expired. Request a new one with operator.mail_upload_link.",
        vi="Liên kết đã hết hạn. Hãy lấy liên kết mới bằng operator.mail_upload_link.",
    )
