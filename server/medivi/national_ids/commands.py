"""The operator's decisions on national ID submissions."""

from medivi.auth.models import User
from medivi.auth.service import lock_user
from medivi.context import Context
from medivi.localization import LocalizedText
from medivi.national_ids.models import NationalIdSubmission, SubmissionStatus
from medivi.notifications.records import NotificationTemplate, notify_users
from medivi.operator.errors import CommandRefusedError
from medivi.text import normalize_line
from medivi.wallets.holders import find_holder

_VERIFIED = NotificationTemplate(
    LocalizedText(en="Your ID is verified", vi="Đã xác thực CCCD"),
    LocalizedText(
        en="Money sent to your ID number now goes straight to your wallet.",
        vi="Từ nay, tiền chuyển đến số CCCD của bạn sẽ vào thẳng ví.",
    ),
)
_REJECTED = NotificationTemplate(
    LocalizedText(en="We couldn't verify your ID", vi="Không thể xác thực CCCD"),
    LocalizedText(
        en="Reason: {reason}\nYou can send it again from your profile.",
        vi="Lý do: {reason}\nBạn có thể gửi lại trong Hồ sơ cá nhân.",
    ),
)
_REVOKED = NotificationTemplate(
    LocalizedText(en="Your ID is no longer verified", vi="Đã hủy xác thực CCCD"), _REJECTED.body
)


def _lock_submission(
    context: Context, submission_id: int, expected_status: SubmissionStatus
) -> tuple[NationalIdSubmission, User]:
    submission = context.session.get(NationalIdSubmission, submission_id)
    if submission is None:
        raise CommandRefusedError(f"no submission has submission_id={submission_id}")
    user = lock_user(context, submission.user_id)
    context.session.refresh(submission)
    if submission.status is not expected_status:
        raise CommandRefusedError(
            f"submission {submission_id} has status={submission.status}, expected {expected_status}"
        )
    return submission, user


def verify_national_id(context: Context, submission_id: int) -> str:
    """`release_held_transfers` then credits the money that is held for the number."""
    submission, user = _lock_submission(context, submission_id, SubmissionStatus.PENDING)
    if holder := find_holder(context, User.national_id == submission.national_id):
        raise CommandRefusedError(f"this number is already verified for phone={holder.phone}")
    submission.status = SubmissionStatus.VERIFIED
    user.national_id = submission.national_id
    # The user may have edited the name since submitting it.
    user.full_name = submission.full_name
    notify_users(context, [user.id], _VERIFIED)
    return f"verified submission {submission_id}"


def _record_rejection(
    context: Context, submission: NationalIdSubmission, reason: str, template: NotificationTemplate
) -> None:
    submission.status = SubmissionStatus.REJECTED
    submission.rejection_reason = normalize_line(reason)
    notify_users(context, [submission.user_id], template, reason=submission.rejection_reason)


def reject_national_id(context: Context, submission_id: int, reason: str) -> str:
    submission, _ = _lock_submission(context, submission_id, SubmissionStatus.PENDING)
    _record_rejection(context, submission, reason, _REJECTED)
    return f"rejected submission {submission_id}"


def revoke_national_id(context: Context, submission_id: int, reason: str) -> str:
    """Later transfers to the number are held again. Those already credited are not reversed."""
    submission, user = _lock_submission(context, submission_id, SubmissionStatus.VERIFIED)
    user.national_id = None
    _record_rejection(context, submission, reason, _REVOKED)
    return f"revoked submission {submission_id}"
