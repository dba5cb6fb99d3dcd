from medivi.errors import ApiError
from medivi.localization import LocalizedText


class InvalidNationalIdError(ApiError):
    code = "invalid_national_id"
    message = LocalizedText(en="An ID number has 12 digits.", vi="Số CCCD gồm 12 chữ số.")


class ObsoleteNationalIdError(ApiError):
    code = "obsolete_national_id"
    message = LocalizedText(
        en="Nine-digit ID cards are no longer valid. Use the 12-digit number on the new card.",
        vi="CMND 9 số đã hết giá trị sử dụng. Vui lòng dùng số CCCD gồm 12 chữ số.",
    )


class NationalIdAlreadyVerifiedError(ApiError):
    code = "national_id_already_verified"
    status = 409
    message = LocalizedText(en="Your ID is already verified.", vi="CCCD của bạn đã được xác thực.")
